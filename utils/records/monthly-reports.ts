import type { MonthlyReport } from "@/schemas/monthly-report";
import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";

import { listGroup, putRecord } from "./collections";

export type ReportChanges = Partial<Omit<MonthlyReport, "month">>;

export function getMonthlyReport(records: Pick<Records, "monthlyReports">, month: MonthKey): MonthlyReport {
  return listGroup(records, "monthlyReports", month)[0] ?? { month, comments: "" };
}

/** Merges `changes` into the report of `month`. `inverseChanges` restores the fields that `changes` names. */
export function applyReportChanges(
  records: Records,
  month: MonthKey,
  changes: ReportChanges,
): { records: Records; inverseChanges: ReportChanges } {
  const report = getMonthlyReport(records, month);
  const fieldNames = Object.keys(changes) as (keyof ReportChanges)[];
  return {
    records: putRecord(records, "monthlyReports", { ...report, ...changes }),
    inverseChanges: Object.fromEntries(fieldNames.map((name) => [name, report[name]])),
  };
}
