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

/** Returns whether a notification for the note's current date and time was scheduled and has fired. */
export function isReminderDelivered(note: CalendarNote, now: Date): boolean {
  const prefix = getNotificationIdPrefix(note);
  return (
    note.notificationId?.startsWith(prefix) === true &&
    Number(note.notificationId.slice(prefix.length)) <= now.getTime()
  );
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
    if (fireAtMs !== undefined && !isReminderDelivered(note, now)) {
      plan.push({ note, fireAtMs, notificationId: getNotificationIdPrefix(note) + fireAtMs });
    }
  }
  return plan;
}
