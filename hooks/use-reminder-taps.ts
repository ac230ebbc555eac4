import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import type { NotificationTap } from "@/types/adapters/notifications";
import { findActiveCalls } from "@/utils/records/call-records";

import { useDeferredNavigation } from "./use-deferred-navigation";
import { useServiceContext } from "./use-records";

/** Opens the call of a tapped reminder or, when it has none, its day. */
export function useReminderTaps(): void {
  const { adapters, recordStore } = useServiceContext();
  const navigation = useNavigation();
  const deferNavigation = useDeferredNavigation();

  const handleTap = useEffectEvent(({ date, callId }: NotificationTap) =>
    deferNavigation(() => {
      const [call] = findActiveCalls(recordStore.getState(), callId ? [callId] : []);
      if (call) navigation.navigate("CallDetail", { callId: call.id });
      else navigation.navigate("Tabs", { screen: "Calendar", params: { date } }, { pop: true });
    }),
  );
  useEffect(() => adapters.notifications.subscribeToTaps((tap) => handleTap(tap)), [adapters]);
}
