import type { LocalDate } from "@/schemas/primitives";
import type { Success, Undo, WriteFailure } from "@/types/result";
import { clearDayFigures, restoreClearedDay } from "@/utils/day-editor/day-clearing";
import { applyDayDraft, type DayDraft } from "@/utils/day-editor/day-draft";
import { applyDayDeltas, type DatedDelta, type DayLimitFailure } from "@/utils/day-editor/day-entries";

import type { ServiceContext } from "./service-context";

export type DayChangeResult = Success<{ undo: Undo }> | DayLimitFailure | WriteFailure;

/** Adds `deltas` to their days in one commit. `undo` applies the inverse deltas. */
export async function adjustDays(context: ServiceContext, deltas: readonly DatedDelta[]): Promise<DayChangeResult> {
  const now = context.adapters.clock.getNow();
  const result = await context.recordStore.commitChange((records) => applyDayDeltas(records, deltas, now));
  return result.ok ? { ok: true, undo: () => adjustDays(context, result.inverseDeltas) } : result;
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
export async function clearDay({ adapters, recordStore }: ServiceContext, date: LocalDate): Promise<DayChangeResult> {
  const result = await recordStore.commitChange((records) => clearDayFigures(records, date, adapters.clock.getNow()));
  if (!result.ok) return result;
  const undo: Undo = () =>
    recordStore.commitChange((records) => restoreClearedDay(records, result.clearedDay, adapters.clock.getNow()));
  return { ok: true, undo };
}
