import type { CalendarNote } from "@/schemas/calendar-note";
import type { DayDelta, DayFigures } from "@/schemas/day-entry";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Success } from "@/types/result";
import { getMonthKey } from "@/utils/common/local-date";
import { listDayNotes, putNote, removeNote } from "@/utils/notes/notes";
import { listLinkedCallIds, putCallLink, removeCallLink } from "@/utils/records/call-links";
import { getCallRecord } from "@/utils/records/call-records";
import { listGroup } from "@/utils/records/collections";

import { applyDayDeltas, getDayFigures, type DayLimitFailure } from "./day-entries";
import { diffFigures, maskDelta } from "./day-figures";

/** Everything that the Day Editor edits. */
export interface DayDraft {
  figures: DayFigures;
  /** A note whose `date` differs from the edited day is moved there. */
  notes: readonly CalendarNote[];
  linkedCallIds: readonly string[];
}

export function getDayDraft(records: Records, date: LocalDate): DayDraft {
  const month = getMonthKey(date);
  return {
    figures: getDayFigures(records, date),
    notes: listDayNotes(listGroup(records, "notes", month), date),
    linkedCallIds: listLinkedCallIds(listGroup(records, "callLinks", month), date),
  };
}

/** Returns the notes of `notes` that have no equal in `otherNotes`. */
function subtractNotes(notes: readonly CalendarNote[], otherNotes: readonly CalendarNote[]): CalendarNote[] {
  const fields = ["id", "date", "time", "text", "remind"] as const;
  return notes.filter((note) => !otherNotes.some((other) => fields.every((field) => other[field] === note[field])));
}

function applyNoteChanges(records: Records, initial: DayDraft, edited: DayDraft): Records {
  const withoutOldNotes = subtractNotes(initial.notes, edited.notes).reduce(removeNote, records);
  return subtractNotes(edited.notes, initial.notes).reduce(putNote, withoutOldNotes);
}

function applyLinkChanges(records: Records, date: LocalDate, initial: DayDraft, edited: DayDraft): Records {
  let updatedRecords = records;
  for (const callId of initial.linkedCallIds) {
    if (!edited.linkedCallIds.includes(callId)) updatedRecords = removeCallLink(updatedRecords, { date, callId });
  }
  for (const callId of edited.linkedCallIds) {
    if (!initial.linkedCallIds.includes(callId) && getCallRecord(records, callId)) {
      updatedRecords = putCallLink(updatedRecords, { date, callId, isManual: true });
    }
  }
  return updatedRecords;
}

/** Sets each figure, note and link in which `edited` differs from `initial`. All others keep their stored value. */
export function applyDayDraft(
  records: Records,
  date: LocalDate,
  initial: DayDraft,
  edited: DayDraft,
  now: Date,
): Success<{ records: Records }> | DayLimitFailure {
  const delta: DayDelta = maskDelta(
    diffFigures(getDayFigures(records, date), edited.figures),
    diffFigures(initial.figures, edited.figures),
  );
  const updatedRecords = applyLinkChanges(applyNoteChanges(records, initial, edited), date, initial, edited);
  return applyDayDeltas(updatedRecords, [{ date, delta }], now);
}
