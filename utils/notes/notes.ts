import type { CalendarNote } from "@/schemas/calendar-note";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { compareValues } from "@/utils/common/compare-values";
import { listRecords, putRecord, removeRecord } from "@/utils/records/collections";

/** Returns timed notes first, by time, then the others in their given order. */
export function sortNotes(notes: readonly CalendarNote[]): CalendarNote[] {
  return [...notes].sort((left, right) => compareValues(left.time, right.time));
}

/** Returns the notes dated `startDate` or later. */
export function listNotesFrom(records: Pick<Records, "notes">, startDate: LocalDate): CalendarNote[] {
  return listRecords(records.notes).filter((note) => note.date >= startDate);
}

export function listDayNotes(notes: readonly CalendarNote[], date: LocalDate): CalendarNote[] {
  return sortNotes(notes.filter((note) => note.date === date));
}

/** Adds `note` to the month of its date, or replaces the note with its id in that month. */
export function putNote(records: Records, note: CalendarNote): Records {
  return putRecord(records, "notes", note);
}

/** Removes the note with the id of `note` from the month of its date. */
export function removeNote(records: Records, note: CalendarNote): Records {
  return removeRecord(records, "notes", note);
}
