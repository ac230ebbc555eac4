import { sumBy } from "es-toolkit/math/sumBy";

import type { LabelledCredit } from "@/schemas/monthly-report";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { compareValues } from "@/utils/common/compare-values";
import { getMonthKey } from "@/utils/common/local-date";

import { listGroup, listRecords } from "./collections";
import { applyReportChanges, getMonthlyReport } from "./monthly-reports";

/** Returns the label of the credit of `date`, or "" when it has none. */
export function getCreditLabel(records: Records, date: LocalDate): string {
  return getMonthlyReport(records, getMonthKey(date)).creditLabels?.[date] ?? "";
}

/** Returns the distinct labels in use, the one with the latest date first. */
export function listCreditLabels({ monthlyReports }: Pick<Records, "monthlyReports">): string[] {
  const entries = listRecords(monthlyReports).flatMap(({ creditLabels = {} }) => Object.entries(creditLabels));
  entries.sort(([leftDate], [rightDate]) => compareValues(rightDate, leftDate));
  return [...new Set(entries.map(([, label]) => label))];
}

/** Sets the label of the credit of `date`. A `label` of "" removes it. */
export function putCreditLabel(records: Records, date: LocalDate, label: string): Records {
  if (label === getCreditLabel(records, date)) return records;
  const month = getMonthKey(date);
  const { [date]: _previousLabel, ...otherLabels } = getMonthlyReport(records, month).creditLabels ?? {};
  const creditLabels = label ? { ...otherLabels, [date]: label } : otherLabels;
  return applyReportChanges(records, month, { creditLabels }).records;
}

/** Returns the credit of `month` for each label, in the order of the labels. */
export function listLabelledCredits(records: Records, month: MonthKey): LabelledCredit[] {
  const { creditLabels = {} } = getMonthlyReport(records, month);
  const days = listGroup(records, "days", month);
  return [...new Set(Object.values(creditLabels))]
    .sort()
    .map((label) => ({
      label,
      minutes: sumBy(days, ({ date, creditMinutes }) => (creditLabels[date] === label ? creditMinutes : 0)),
    }))
    .filter(({ minutes }) => minutes > 0);
}
