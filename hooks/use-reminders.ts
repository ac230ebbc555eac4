import pLimit from "p-limit";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import type { CalendarNote } from "@/schemas/calendar-note";
import { reconcileReminders } from "@/services/reminders";
import type { PermissionStatus } from "@/types/adapters/device";
import { listNotesFrom } from "@/utils/notes/reminder-plan";

import { createRequiredContext } from "./create-required-context";
import { useForegroundEffect } from "./use-foreground-effect";
import { useRecords, useServiceContext, useSetting } from "./use-records";
import { useToday } from "./use-today";
import { useTranslator } from "./use-translator";

interface ReminderScheduler {
  /** The notification permission, or `failed` when the system rejected the last reconciliation. */
  status: PermissionStatus | "loading" | "failed";
  /** Prompts if the system still allows it, then reconciles. */
  requestPermission: () => Promise<PermissionStatus>;
}

export const [ReminderSchedulerContext, useReminderScheduler] =
  createRequiredContext<ReminderScheduler>("ReminderSchedulerContext");

/** Returns the notes of today and later. The array is stable until one of them changes. */
export function useUpcomingNotes(): CalendarNote[] {
  const today = useToday();
  return useRecords(useShallow((records) => listNotesFrom(records, today)));
}

/**
 * Returns the value for `ReminderSchedulerContext`. Reconciles at launch, on foreground, and when a note,
 * the lead time, the language or the permission changes.
 */
export function useReminderReconciliation(): ReminderScheduler {
  const context = useServiceContext();
  const { notifications } = context.adapters;
  const translator = useTranslator();
  const notes = useUpcomingNotes();
  const [leadMinutes] = useSetting("reminderLeadMinutes");
  const [enqueue] = useState(() => pLimit(1));
  const [status, setStatus] = useState<ReminderScheduler["status"]>("loading");

  function enqueueReconciliation(options?: { shouldReschedule: boolean }): void {
    enqueue(() => reconcileReminders(context, translator, options).then(notifications.getPermission)).then(
      setStatus,
      () => setStatus("failed"),
    );
  }

  const isLaunch = useRef(true);
  const handlePlanChange = useEffectEvent(() => {
    enqueueReconciliation({ shouldReschedule: isLaunch.current });
    isLaunch.current = false;
  });
  useEffect(() => handlePlanChange(), [notes, leadMinutes, translator]);
  useForegroundEffect(() => enqueueReconciliation({ shouldReschedule: true }));

  const requestPermission = (): Promise<PermissionStatus> =>
    notifications.requestPermission().finally(enqueueReconciliation);
  return { status, requestPermission };
}
