import { useNavigation } from "@react-navigation/native";
import { useSyncExternalStore } from "react";

import type { ReportRecords } from "@/schemas/records";

import { useServiceContext } from "./use-records";

/** Subscribes to the records. A hidden screen is notified when it regains focus, so a write renders no hidden chart. */
export function useReportRecords(): ReportRecords {
  const { recordStore } = useServiceContext();
  const navigation = useNavigation();
  const subscribeWhileFocused = (notifyChange: () => void) => {
    const removeFocusListener = navigation.addListener("focus", notifyChange);
    const removeStoreListener = recordStore.subscribe(() => {
      if (navigation.isFocused()) notifyChange();
    });
    return () => {
      removeFocusListener();
      removeStoreListener();
    };
  };
  return useSyncExternalStore(subscribeWhileFocused, recordStore.getState);
}
