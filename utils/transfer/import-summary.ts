import { groupBy } from "es-toolkit/array/groupBy";
import { sumBy } from "es-toolkit/math/sumBy";

import type { Totals } from "@/schemas/monthly-report";
import type { MonthKey } from "@/schemas/primitives";
import { compareValues } from "@/utils/common/compare-values";
import { getMonthKey } from "@/utils/common/local-date";
import { calculateTotals } from "@/utils/day-editor/totals";

import { isMonthKey, type ImportBatch, type ImportProblem } from "./import-batch";
import { listAddedFigures, type ConflictChoice, type ImportPlan } from "./import-plan";

export const COUNTED_KINDS = ["days", "months", "calls", "visits", "notes", "doors"] as const;
export type CountedKind = (typeof COUNTED_KINDS)[number];

export const DUPLICATE_KINDS = ["days", "answers", "calls", "doors"] as const;
type DuplicateKind = (typeof DUPLICATE_KINDS)[number];

export interface ImportSummary {
  addedCounts: Record<CountedKind, number>;
  /** What the file holds and the phone already has. */
  duplicateCounts: Record<DuplicateKind, number>;
  conflictCount: number;
  hasAdditions: boolean;
  problems: ImportProblem[];
}

export function summarizeImport(plan: ImportPlan, choice: ConflictChoice): ImportSummary {
  const { batch } = plan;
  const addedPeriods = listAddedFigures(plan, choice).map(({ period }) => period);
  const addedCounts = {
    days: addedPeriods.filter((period) => !isMonthKey(period)).length,
    months: new Set([...addedPeriods.filter(isMonthKey), ...plan.answers.map(({ month }) => month)]).size,
    calls: plan.calls.length,
    visits: plan.visits.length,
    notes: plan.notes.length,
    doors: plan.doors.length,
  };
  const limitProblems = plan.figures
    .filter(({ hasConflict, exceedsLimit }) => exceedsLimit && (choice === "add" || !hasConflict))
    .map(({ period }): ImportProblem => ({ cause: "dayLimit", source: period }));
  const doorCount = sumBy(batch.territories, ({ streets }) => sumBy(streets, ({ doors }) => doors.length));
  return {
    addedCounts,
    duplicateCounts: {
      days: batch.figures.length - plan.figures.length,
      answers: batch.answers.length - plan.answers.length,
      calls: batch.calls.length - plan.calls.length,
      doors: doorCount - plan.doors.length - plan.rejectedDoorCount,
    },
    conflictCount: plan.figures.filter(({ hasConflict }) => hasConflict).length,
    hasAdditions:
      Object.values(addedCounts).some((count) => count > 0) ||
      plan.territories.length + plan.streets.length + Object.keys(plan.settings).length > 0,
    problems: [...batch.problems, ...plan.problems, ...limitProblems],
  };
}

/** Returns the totals of each month as the source has them, the latest first. */
export function listMonthTotals({ figures }: ImportBatch): { month: MonthKey; totals: Totals }[] {
  return Object.entries(groupBy(figures, ({ period }) => getMonthKey(period)))
    .sort(([leftMonth], [rightMonth]) => compareValues(rightMonth, leftMonth))
    .map(([month, entries]) => ({ month, totals: calculateTotals(entries.map((entry) => entry.figures)) }));
}
