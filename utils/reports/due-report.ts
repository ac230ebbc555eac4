import type { LocalDate, MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { getMonthKey, shiftMonth } from "@/utils/common/local-date";
import { listRecords } from "@/utils/records/collections";
import { getMonthlyReport } from "@/utils/records/monthly-reports";

import { buildSubmissionReport } from "./submission-report";

/** Returns the month of the first launch. Version 1.0 did not store it, so it is inferred from the earliest records. */
export function findFirstUseMonth({ settings, days, monthlyReports }: Records): MonthKey | undefined {
  if (settings.firstUseMonth) return settings.firstUseMonth;
  const [firstDay] = listRecords(days);
  // The totals entered for earlier months create reports from before the first launch.
  const firstReport = listRecords(monthlyReports).find(
    ({ submission, hasParticipated }) => submission !== undefined || hasParticipated !== undefined,
  );
  return [firstDay && getMonthKey(firstDay.date), firstReport?.month].sort()[0];
}

/** Returns false for a month that was imported or precedes the first use: its report was submitted by other means. */
export function isReportTracked(records: Records, month: MonthKey): boolean {
  const firstUseMonth = findFirstUseMonth(records);
  return firstUseMonth !== undefined && firstUseMonth <= month && !getMonthlyReport(records, month).isImported;
}

/** Returns whether the report of `month` is still to be submitted, or has changed since it was. */
export function isReportPending(records: Records, month: MonthKey): boolean {
  return isReportTracked(records, month) && buildSubmissionReport(records, month).status !== "sent";
}

/** Returns the previous month while its report is pending. */
export function findPendingReportMonth(records: Records, today: LocalDate): MonthKey | undefined {
  const month = shiftMonth(getMonthKey(today), -1);
  return isReportPending(records, month) ? month : undefined;
}

/** Returns the previous month while its report is pending and its card has not been dismissed. */
export function findDueReportMonth(records: Records, today: LocalDate): MonthKey | undefined {
  const month = findPendingReportMonth(records, today);
  return month && !getMonthlyReport(records, month).isDismissed ? month : undefined;
}
