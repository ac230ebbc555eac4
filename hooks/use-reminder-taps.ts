import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import type { LocalDate } from "@/schemas/primitives";

import { useAdapters } from "./use-adapters";
import { useOverlayStores } from "./use-overlays";

/** Opens the day of a tapped reminder. It waits for open sheets, whose input may belong to the screen under them. */
export function useReminderTaps(): void {
  const { notifications } = useAdapters();
  const { sheetStore } = useOverlayStores();
  const navigation = useNavigation();

  useEffect(() => {
    let pendingDate: LocalDate | undefined;

    function openPendingDate(): void {
      const date = pendingDate;
      if (date === undefined || sheetStore.getState().sheets.length > 0) return;
      pendingDate = undefined;
      navigation.navigate("Tabs", { screen: "Calendar", params: { date } }, { pop: true });
    }

    const removeSheetListener = sheetStore.subscribe(openPendingDate);
    const removeTapListener = notifications.subscribeToTaps((date) => {
      pendingDate = date;
      openPendingDate();
    });
    return () => {
      removeSheetListener();
      removeTapListener();
    };
  }, [navigation, notifications, sheetStore]);
}
