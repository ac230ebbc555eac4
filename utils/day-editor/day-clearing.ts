import type { DayFigures } from "@/schemas/day-entry";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { StudiedCall, Visit } from "@/schemas/visit";
import type { Success } from "@/types/result";
import { getMonthKey } from "@/utils/common/local-date";
import { getCallRecord, putCallRecord } from "@/utils/records/call-records";
import { addRecords, listGroup, removeRecord } from "@/utils/records/collections";

import { listContributingVisits } from "./day-contributions";
import { applyDayDeltas, getDayFigures, type DayLimitFailure } from "./day-entries";
import { addFigures, negateDelta } from "./day-figures";

/** Everything that clearing a day removed. */
interface ClearedDay {
  date: LocalDate;
  figures: DayFigures;
  studiedCalls: StudiedCall[];
  visitChanges: { before: Visit; after: Visit }[];
}

/** Returns `records` with `current` replaced, or undefined when `current` has since been edited or deleted. */
function replaceVisit(records: Records, current: Visit, replacement: Visit): Records | undefined {
  const callRecord = getCallRecord(records, current.callId);
  if (!callRecord?.visits.includes(current)) return undefined;
  const visits = callRecord.visits.map((visit) => (visit === current ? replacement : visit));
  return putCallRecord(records, { ...callRecord, visits });
}

/** Zeroes the figures of `date`, and clears the contributions that visits have stored for it. */
export function clearDayFigures(
  records: Records,
  date: LocalDate,
  now: Date,
): Success<{ records: Records; clearedDay: ClearedDay }> | DayLimitFailure {
  const month = getMonthKey(date);
  const clearedDay: ClearedDay = {
    date,
    figures: getDayFigures(records, date),
    studiedCalls: listGroup(records, "studiedCalls", month).filter((studiedCall) => studiedCall.date === date),
    visitChanges: listContributingVisits(records, date).map((before) => {
      const { contribution: _contribution, dayEntryDate: _dayEntryDate, ...after } = before;
      return { before, after };
    }),
  };

  let updatedRecords = clearedDay.studiedCalls.reduce(
    (updated, studiedCall) => removeRecord(updated, "studiedCalls", studiedCall),
    records,
  );
  for (const { before, after } of clearedDay.visitChanges) {
    updatedRecords = replaceVisit(updatedRecords, before, after) ?? updatedRecords;
  }
  const result = applyDayDeltas(updatedRecords, [{ date, delta: negateDelta(clearedDay.figures) }], now);
  return result.ok ? { ok: true, records: result.records, clearedDay } : result;
}

/** Adds `clearedDay` back on top of later writes, except the share of visits that were edited or deleted since. */
export function restoreClearedDay(
  records: Records,
  clearedDay: ClearedDay,
  now: Date,
): Success<{ records: Records }> | DayLimitFailure {
  let { figures, studiedCalls } = clearedDay;
  let updatedRecords = records;
  for (const { before, after } of clearedDay.visitChanges) {
    const restoredRecords = replaceVisit(updatedRecords, after, before);
    if (restoredRecords) {
      updatedRecords = restoredRecords;
    } else {
      figures = addFigures(figures, negateDelta(before.contribution ?? {}));
      studiedCalls = studiedCalls.filter(({ visitId }) => visitId !== before.id);
    }
  }
  updatedRecords = addRecords(updatedRecords, "studiedCalls", studiedCalls);
  return applyDayDeltas(updatedRecords, [{ date: clearedDay.date, delta: figures }], now);
}
