import pLimit from "p-limit";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { reconcileReminders } from "@/services/reminders";
import type { PermissionStatus } from "@/types/adapters/device";
import { REMINDER_RECORD_NAMES } from "@/utils/reminders/reminder-sources";

import { createRequiredContext } from "./create-required-context";
import { useForegroundEffect } from "./use-foreground-effect";
import { useServiceContext } from "./use-records";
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

/**
 * Returns the value for `ReminderSchedulerContext`. Reconciles at launch, on foreground, and when the records
 * of a reminder source, the date, the language or the permission change.
 */
export function useReminderReconciliation(): ReminderScheduler {
  const context = useServiceContext();
  const { notifications, logError } = context.adapters;
  const translator = useTranslator();
  const today = useToday();
  const [enqueue] = useState(() => pLimit(1));
  const [status, setStatus] = useState<ReminderScheduler["status"]>("loading");

  function enqueueReconciliation(options?: { shouldReschedule: boolean }): void {
    enqueue(() => reconcileReminders(context, translator, options).then(notifications.getPermission)).then(
      setStatus,
      (error: unknown) => {
        logError("reconcileReminders", error);
        setStatus("failed");
      },
    );
  }

  const isLaunch = useRef(true);
  const handlePlanChange = useEffectEvent(() => {
    enqueueReconciliation({ shouldReschedule: isLaunch.current });
    isLaunch.current = false;
  });
  useEffect(() => handlePlanChange(), [today, translator]);
  useEffect(
    () =>
      context.recordStore.subscribe((records, previous) => {
        if (REMINDER_RECORD_NAMES.some((name) => records[name] !== previous[name])) handlePlanChange();
      }),
    [context],
  );
  useForegroundEffect(() => enqueueReconciliation({ shouldReschedule: true }));

  const requestPermission = (): Promise<PermissionStatus> =>
    notifications.requestPermission().finally(enqueueReconciliation);
  return { status, requestPermission };
}
