import type { DayDelta, DayFigures } from "@/schemas/day-entry";
import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { addFigures, diffFigures, hasNonZeroFigure, ZERO_FIGURES } from "@/utils/day-editor/day-figures";
import { applyReportChanges, getMonthlyReport } from "@/utils/records/monthly-reports";

export interface UndatedDelta {
  month: MonthKey;
  delta: DayDelta;
}

export function getUndatedFigures(records: Records, month: MonthKey): DayFigures {
  return getMonthlyReport(records, month).undatedFigures ?? ZERO_FIGURES;
}

/** Adds each delta to its month's undated figures, clamping at 0. `inverseDeltas` reverses what was applied. */
export function applyUndatedDeltas(
  records: Records,
  deltas: readonly UndatedDelta[],
): { records: Records; inverseDeltas: UndatedDelta[] } {
  const inverseDeltas: UndatedDelta[] = [];
  let updatedRecords = records;
  for (const { month, delta } of deltas) {
    const before = getUndatedFigures(updatedRecords, month);
    const after = addFigures(before, delta);
    const inverseDelta = diffFigures(after, before);
    if (!hasNonZeroFigure(inverseDelta)) continue;
    inverseDeltas.unshift({ month, delta: inverseDelta });
    const undatedFigures = hasNonZeroFigure(after) ? after : undefined;
    updatedRecords = applyReportChanges(updatedRecords, month, { undatedFigures }).records;
  }
  return { records: updatedRecords, inverseDeltas };
}
