import { MS_PER_MINUTE } from "@/constants/time";
import type { CalendarNote } from "@/schemas/calendar-note";
import type { LocalDate, LocalTime } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { compareValues } from "@/utils/common/compare-values";
import { parseLocalDate } from "@/utils/common/local-date";
import { listRecords } from "@/utils/records/collections";

/** iOS keeps 64 pending notifications and drops the rest. */
const MAX_SCHEDULED_REMINDERS = 60;

type ReminderNote = CalendarNote & { time: LocalTime };

export interface PlannedReminder {
  note: ReminderNote;
  fireAtMs: number;
  notificationId: string;
}

function hasReminder(note: CalendarNote): note is ReminderNote {
  return note.remind && note.time !== undefined;
}

/** Returns the notes dated `startDate` or later. */
export function listNotesFrom(records: Pick<Records, "notes">, startDate: LocalDate): CalendarNote[] {
  return listRecords(records.notes).filter((note) => note.date >= startDate);
}

/** Returns the note's time minus the lead time, else the note's time, or undefined when both have passed. */
export function calculateFireAtMs(
  date: LocalDate,
  time: LocalTime,
  leadMinutes: number,
  now: Date,
): number | undefined {
  const noteMs = parseLocalDate(date, time).getTime();
  return [noteMs - leadMinutes * MS_PER_MINUTE, noteMs].find((instantMs) => instantMs > now.getTime());
}

/** A notification id is this prefix followed by the fire time in milliseconds. */
function getNotificationIdPrefix({ id, date, time }: CalendarNote): string {
  return `${id}_${date}T${time}_`;
}

/**
 * Returns the fire time of the notification scheduled for the note's current date and time, once it has passed.
 * The system does not report whether it showed that notification.
 */
export function getElapsedFireAtMs(note: CalendarNote, now: Date): number | undefined {
  const prefix = getNotificationIdPrefix(note);
  if (!note.notificationId?.startsWith(prefix)) return undefined;
  const fireAtMs = Number(note.notificationId.slice(prefix.length));
  return fireAtMs <= now.getTime() ? fireAtMs : undefined;
}

export function isReminderElapsed(note: CalendarNote, now: Date): boolean {
  return getElapsedFireAtMs(note, now) !== undefined;
}

/** Returns whether the reminder of `note` is still to fire. */
export function hasUpcomingReminder(note: CalendarNote, now: Date): boolean {
  return hasReminder(note) && parseLocalDate(note.date, note.time) > now && !isReminderElapsed(note, now);
}

/** Returns the reminders whose fire time has passed while the time of their note is still ahead. */
export function listElapsedReminders(notes: readonly CalendarNote[], now: Date): PlannedReminder[] {
  return notes.filter(hasReminder).flatMap((note) => {
    const fireAtMs = getElapsedFireAtMs(note, now);
    if (fireAtMs === undefined || parseLocalDate(note.date, note.time) <= now) return [];
    return [{ note, fireAtMs, notificationId: getNotificationIdPrefix(note) + fireAtMs }];
  });
}

/** Returns the nearest `limit` reminders of `notes` that are still to fire. */
export function planReminders(
  notes: readonly CalendarNote[],
  leadMinutes: number,
  now: Date,
  limit = MAX_SCHEDULED_REMINDERS,
): PlannedReminder[] {
  const sortedNotes = notes
    .filter(hasReminder)
    .sort((left, right) => compareValues(left.date, right.date) || compareValues(left.time, right.time));
  const plan: PlannedReminder[] = [];
  for (const note of sortedNotes) {
    if (plan.length === limit) break;
    const fireAtMs = calculateFireAtMs(note.date, note.time, leadMinutes, now);
    if (fireAtMs !== undefined && !isReminderElapsed(note, now)) {
      plan.push({ note, fireAtMs, notificationId: getNotificationIdPrefix(note) + fireAtMs });
    }
  }
  return plan;
}
