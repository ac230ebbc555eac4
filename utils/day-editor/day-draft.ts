import { difference } from "es-toolkit/array/difference";
import { union } from "es-toolkit/array/union";
import { xor } from "es-toolkit/array/xor";

import type { CalendarNote } from "@/schemas/calendar-note";
import type { DayDelta, DayFigures } from "@/schemas/day-entry";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Success } from "@/types/result";
import { getMonthKey } from "@/utils/common/local-date";
import { upsertById } from "@/utils/common/upsert-by-id";
import { listDayNotes, putNote, removeNote } from "@/utils/notes/notes";
import { listLinkedCallIds, putCallLink, removeCallLink } from "@/utils/records/call-links";
import { getCallRecord } from "@/utils/records/call-records";
import { listGroup } from "@/utils/records/collections";
import { getCreditLabel, putCreditLabel } from "@/utils/records/credit-labels";

import { correctDays } from "./day-corrections";
import { getDayFigures, type DayLimitFailure } from "./day-entries";
import { diffFigures, maskDelta } from "./day-figures";

/** Everything that the Day Editor edits. */
export interface DayDraft {
  figures: DayFigures;
  /** A note whose `date` differs from the edited day is moved there. */
  notes: readonly CalendarNote[];
  linkedCallIds: readonly string[];
  /** Present once the user has chosen a label. "" removes the stored one. */
  creditLabel?: string;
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

/** Returns `stored` with the additions, edits and removals that turned `initial` into `edited`. */
export function rebaseNotes(
  stored: readonly CalendarNote[],
  initial: readonly CalendarNote[],
  edited: readonly CalendarNote[],
): CalendarNote[] {
  return subtractNotes(edited, initial).reduce<CalendarNote[]>(
    upsertById,
    subtractNotes(stored, subtractNotes(initial, edited)),
  );
}

/** Returns `stored` with the additions and removals that turned `initial` into `edited`. */
export function rebaseCallIds(
  stored: readonly string[],
  initial: readonly string[],
  edited: readonly string[],
): string[] {
  return union(difference(stored, difference(initial, edited)), difference(edited, initial));
}

/** Returns whether `edited` has other notes or linked calls than `initial`. */
export function hasListChanges(initial: Omit<DayDraft, "figures">, edited: Omit<DayDraft, "figures">): boolean {
  return (
    subtractNotes(initial.notes, edited.notes).length > 0 ||
    subtractNotes(edited.notes, initial.notes).length > 0 ||
    xor(initial.linkedCallIds, edited.linkedCallIds).length > 0
  );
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
  const { creditLabel = getCreditLabel(records, date) } = edited;
  return correctDays(putCreditLabel(updatedRecords, date, creditLabel), [{ date, delta }], now);
}
