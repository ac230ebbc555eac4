import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAdapters } from "./use-adapters";
import { useDeferredNavigation } from "./use-deferred-navigation";

/** Opens the day of a tapped reminder. */
export function useReminderTaps(): void {
  const { notifications } = useAdapters();
  const navigation = useNavigation();
  const deferNavigation = useDeferredNavigation();

  useEffect(
    () =>
      notifications.subscribeToTaps((date) =>
        deferNavigation(() => navigation.navigate("Tabs", { screen: "Calendar", params: { date } }, { pop: true })),
      ),
    [deferNavigation, navigation, notifications],
  );
}
