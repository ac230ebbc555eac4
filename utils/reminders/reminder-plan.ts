import { MS_PER_MINUTE } from "@/constants/time";
import type { CalendarNote } from "@/schemas/calendar-note";
import type { LocalDate, LocalTime } from "@/schemas/primitives";
import { compareValues } from "@/utils/common/compare-values";
import { parseLocalDate } from "@/utils/common/local-date";

/** iOS keeps 64 pending notifications and drops the rest. */
export const MAX_SCHEDULED_REMINDERS = 60;

/** Something to be reminded of, at a wall-clock time. */
export interface ReminderTarget {
  /** Unique together with `date` and `time`. */
  id: string;
  date: LocalDate;
  time: LocalTime;
  /** Replaces the lead time of the settings. */
  leadMinutes?: number;
  /** The id of the notification last scheduled for it on this phone. */
  notificationId?: string;
}

export interface PlannedReminder<Target> {
  target: Target;
  fireAtMs: number;
  notificationId: string;
}

/** Returns `time` on `date` minus the lead time, else that time itself, or undefined when both have passed. */
export function calculateFireAtMs(
  date: LocalDate,
  time: LocalTime,
  leadMinutes: number,
  now: Date,
): number | undefined {
  const targetMs = parseLocalDate(date, time).getTime();
  return [targetMs - leadMinutes * MS_PER_MINUTE, targetMs].find((instantMs) => instantMs > now.getTime());
}

/** A notification id is this prefix followed by the fire time in milliseconds. */
export function getNotificationIdPrefix({ id, date, time }: ReminderTarget): string {
  return `${id}_${date}T${time}_`;
}

/**
 * Returns the fire time of the notification scheduled for the target's current date and time, once it has passed.
 * The system does not report whether it showed that notification.
 */
export function getElapsedFireAtMs(target: ReminderTarget, now: Date): number | undefined {
  const prefix = getNotificationIdPrefix(target);
  if (!target.notificationId?.startsWith(prefix)) return undefined;
  const fireAtMs = Number(target.notificationId.slice(prefix.length));
  return fireAtMs <= now.getTime() ? fireAtMs : undefined;
}

/** Returns whether the reminder of `note` is still to fire. */
export function hasUpcomingReminder({ remind, time, ...note }: CalendarNote, now: Date): boolean {
  if (!remind || time === undefined) return false;
  return parseLocalDate(note.date, time) > now && getElapsedFireAtMs({ ...note, time }, now) === undefined;
}

/** Returns the reminders whose scheduled fire time has passed. */
export function listElapsedReminders<Target extends ReminderTarget>(
  targets: readonly Target[],
  now: Date,
): PlannedReminder<Target>[] {
  return targets.flatMap((target) => {
    const fireAtMs = getElapsedFireAtMs(target, now);
    return fireAtMs === undefined
      ? []
      : [{ target, fireAtMs, notificationId: getNotificationIdPrefix(target) + fireAtMs }];
  });
}

/** Returns the nearest `limit` reminders of `targets` that are still to fire. */
export function planReminders<Target extends ReminderTarget>(
  targets: readonly Target[],
  leadMinutes: number,
  now: Date,
  limit = MAX_SCHEDULED_REMINDERS,
): PlannedReminder<Target>[] {
  const sortedTargets = [...targets].sort(
    (left, right) => compareValues(left.date, right.date) || compareValues(left.time, right.time),
  );
  const plan: PlannedReminder<Target>[] = [];
  for (const target of sortedTargets) {
    if (plan.length === limit) break;
    const fireAtMs = calculateFireAtMs(target.date, target.time, target.leadMinutes ?? leadMinutes, now);
    if (fireAtMs !== undefined && getElapsedFireAtMs(target, now) === undefined) {
      plan.push({ target, fireAtMs, notificationId: getNotificationIdPrefix(target) + fireAtMs });
    }
  }
  return plan;
}
