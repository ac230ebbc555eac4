import { NavigationContainerRefContext, StackActions } from "@react-navigation/native";
import { useContext } from "react";

import { useOpenSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useReminderScheduler } from "@/hooks/use-reminders";
import { hasUpcomingReminders } from "@/services/reminders";
import type { Undo } from "@/types/result";

import { RemindersOffSheet } from "./reminders-off-sheet";

/** Returns `BackupPrompts.enableReminders`. */
export function useEnableReminders(): () => Promise<void> {
  const context = useServiceContext();
  const openSheet = useOpenSheet();
  const { requestPermission } = useReminderScheduler();
  return async () => {
    if (!hasUpcomingReminders(context)) return;
    const permission = await requestPermission().catch((error: unknown) =>
      context.adapters.logError("enableReminders", error),
    );
    if (permission !== "granted") await new Promise<void>((resolve) => openSheet(<RemindersOffSheet />, resolve));
  };
}

/** Returns a function that makes the `undo` of a restore also close the screens opened since, whose records it removes. */
export function useCloseScreensOnUndo(): (undo: Undo) => Undo {
  const navigation = useContext(NavigationContainerRefContext);
  const listRouteKeys = (): string[] => navigation?.getRootState()?.routes.map(({ key }) => key) ?? [];
  return (undo) => {
    const initialKeys = listRouteKeys();
    return async () => {
      const result = await undo();
      const openedCount = listRouteKeys().filter((key) => !initialKeys.includes(key)).length;
      if (result.ok && openedCount > 0) navigation?.dispatch(StackActions.pop(openedCount));
      return result;
    };
  };
}
