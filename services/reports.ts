import type { Success, Undo, WriteFailure } from "@/types/result";
import { correctDays, revertDayCorrection } from "@/utils/day-editor/day-corrections";
import {
  applyMonthChanges,
  createMonthChange,
  type MonthChange,
  type MonthTotalsEdit,
} from "@/utils/reports/month-totals";
import { createEditDelta, type FigureEdit } from "@/utils/reports/report-edit";
import { applyUndatedDeltas } from "@/utils/reports/undated-figures";

import type { DayChangeResult } from "./days";
import type { ServiceContext } from "./service-context";

/** Writes `edits` to their day entries and undated figures in one commit. */
export async function applyFigureEdits(
  { adapters, recordStore }: ServiceContext,
  edits: readonly FigureEdit[],
): Promise<DayChangeResult> {
  const result = await recordStore.commitChange((records) => {
    const deltas = edits.map((edit) => ({ ...edit, delta: createEditDelta(records, edit) }));
    const undatedResult = applyUndatedDeltas(
      records,
      deltas.filter((delta) => "month" in delta),
    );
    const dayResult = correctDays(
      undatedResult.records,
      deltas.filter((delta) => "date" in delta),
      adapters.clock.getNow(),
    );
    return dayResult.ok ? { ...dayResult, inverseUndatedDeltas: undatedResult.inverseDeltas } : dayResult;
  });
  if (!result.ok) return result;
  const undo: Undo = () =>
    recordStore.commitChange((records) => {
      const undatedResult = applyUndatedDeltas(records, result.inverseUndatedDeltas);
      return revertDayCorrection(undatedResult.records, result.correction, adapters.clock.getNow());
    });
  return { ok: true, undo };
}

async function changeMonths(
  context: ServiceContext,
  changes: readonly MonthChange[],
): Promise<Success<{ undo: Undo }> | WriteFailure> {
  const result = await context.recordStore.commitChange((records) => ({
    ok: true as const,
    ...applyMonthChanges(records, changes),
  }));
  return result.ok ? { ok: true, undo: () => changeMonths(context, result.inverseChanges) } : result;
}

/** Gives each month the totals of its edit, in one commit. No day entry changes. */
export function saveMonthTotals(
  context: ServiceContext,
  edits: readonly MonthTotalsEdit[],
): Promise<Success<{ undo: Undo }> | WriteFailure> {
  const records = context.recordStore.getState();
  return changeMonths(
    context,
    edits.map((edit) => createMonthChange(records, edit)),
  );
}
