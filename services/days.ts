import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Success, Undo, WriteFailure } from "@/types/result";
import { correctDays, revertDayCorrection } from "@/utils/day-editor/day-corrections";
import { applyDayDraft, type DayDraft } from "@/utils/day-editor/day-draft";
import { getDayFigures, type DatedDelta, type DayLimitFailure } from "@/utils/day-editor/day-entries";
import { negateDelta } from "@/utils/day-editor/day-figures";

import type { ServiceContext } from "./service-context";

export type DayChangeResult = Success<{ undo: Undo }> | DayLimitFailure | WriteFailure;

async function commitCorrection(
  { adapters, recordStore }: ServiceContext,
  listDeltas: (records: Records) => readonly DatedDelta[],
): Promise<DayChangeResult> {
  const result = await recordStore.commitChange((records) =>
    correctDays(records, listDeltas(records), adapters.clock.getNow()),
  );
  if (!result.ok) return result;
  const undo: Undo = () =>
    recordStore.commitChange((records) => revertDayCorrection(records, result.correction, adapters.clock.getNow()));
  return { ok: true, undo };
}

/** Adds `deltas` to their days in one commit, as a correction by hand. */
export function adjustDays(context: ServiceContext, deltas: readonly DatedDelta[]): Promise<DayChangeResult> {
  return commitCorrection(context, () => deltas);
}

/** Stores the fields in which `edited` differs from `initial`, so a concurrent write to another field survives. */
export function saveDay(
  { adapters, recordStore }: ServiceContext,
  date: LocalDate,
  initial: DayDraft,
  edited: DayDraft,
): Promise<Success | DayLimitFailure | WriteFailure> {
  return recordStore.commitChange((records) => applyDayDraft(records, date, initial, edited, adapters.clock.getNow()));
}

/** Zeroes the time, credit and counts of `date`. Its notes and linked calls stay. */
export function clearDay(context: ServiceContext, date: LocalDate): Promise<DayChangeResult> {
  return commitCorrection(context, (records) => [{ date, delta: negateDelta(getDayFigures(records, date)) }]);
}
