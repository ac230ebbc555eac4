import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { calculateMonthTotals } from "@/utils/day-editor/totals";
import { applyReportChanges, type ReportChanges } from "@/utils/records/monthly-reports";

import { buildSubmissionReport, createAnswerChanges } from "./submission-report";
import { applyUndatedDeltas, type UndatedDelta } from "./undated-figures";

export const MONTH_TOTAL_NAMES = ["minutes", "creditMinutes", "bibleStudies"] as const;
export type MonthTotalName = (typeof MONTH_TOTAL_NAMES)[number];

/** A row of the Earlier months table. */
export type MonthTotals = Record<MonthTotalName, number>;

/** New totals of one month. An omitted total is unchanged. */
export type MonthTotalsEdit = Partial<MonthTotals> & { month: MonthKey };

/** What a `MonthTotalsEdit` stores. */
export interface MonthChange extends UndatedDelta {
  reportChanges: ReportChanges;
}

export function getMonthTotals(records: Records, month: MonthKey): MonthTotals {
  const { minutes, creditMinutes } = calculateMonthTotals(records, month);
  return { minutes, creditMinutes, bibleStudies: buildSubmissionReport(records, month).figures.bibleStudies };
}

/** Returns the change that gives a month the totals of `edit`. Its undated figures take the difference. */
export function createMonthChange(records: Records, edit: MonthTotalsEdit): MonthChange {
  const totals = getMonthTotals(records, edit.month);
  const { month, minutes = totals.minutes, creditMinutes = totals.creditMinutes, bibleStudies } = edit;
  return {
    month,
    delta: { minutes: minutes - totals.minutes, creditMinutes: creditMinutes - totals.creditMinutes },
    reportChanges: bibleStudies === undefined ? {} : createAnswerChanges(records, month, { bibleStudies }),
  };
}

/** Applies `changes`, each of which has a different month. */
export function applyMonthChanges(
  records: Records,
  changes: readonly MonthChange[],
): { records: Records; inverseChanges: MonthChange[] } {
  const inverseChanges: MonthChange[] = [];
  let updatedRecords = records;
  for (const { month, delta, reportChanges } of changes) {
    const undatedResult = applyUndatedDeltas(updatedRecords, [{ month, delta }]);
    const reportResult = applyReportChanges(undatedResult.records, month, reportChanges);
    const inverseDelta = undatedResult.inverseDeltas[0]?.delta ?? {};
    inverseChanges.push({ month, delta: inverseDelta, reportChanges: reportResult.inverseChanges });
    updatedRecords = reportResult.records;
  }
  return { records: updatedRecords, inverseChanges };
}
