import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import type { NotificationTap } from "@/types/adapters/notifications";
import { toLocalDate } from "@/utils/common/local-date";
import { findActiveCalls } from "@/utils/records/call-records";
import { listReportReminders } from "@/utils/reports/report-reminder";

import { useDeferredNavigation } from "./use-deferred-navigation";
import { useServiceContext } from "./use-records";

/** Opens the call of a tapped reminder or, when it has none, its day. On the day of the report's reminder, its card. */
export function useReminderTaps(): void {
  const { adapters, recordStore } = useServiceContext();
  const navigation = useNavigation();
  const deferNavigation = useDeferredNavigation();

  const handleTap = useEffectEvent(({ date, callId }: NotificationTap) =>
    deferNavigation(() => {
      const records = recordStore.getState();
      const [call] = findActiveCalls(records, callId ? [callId] : []);
      const today = toLocalDate(adapters.clock.getNow());
      const isReportDate = listReportReminders(records, date).some((reminder) => reminder.date === date);
      const params = isReportDate ? { date: today, shouldShowPrompt: true } : { date };
      if (call) navigation.navigate("CallDetail", { callId: call.id });
      else navigation.navigate("Tabs", { screen: "Calendar", params }, { pop: true });
    }),
  );
  useEffect(() => adapters.notifications.subscribeToTaps((tap) => handleTap(tap)), [adapters]);
}
