import { MONTHS_PER_YEAR } from "@/constants/time";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { getFirstDateOfMonth, getMonthKey, shiftMonth } from "@/utils/common/local-date";
import { getMonthlyReport } from "@/utils/records/monthly-reports";

export const REPORT_REMINDER_TIME = "09:00";

/** Returns the 1sts from `today` on, for a year, each with the month that is then still to be submitted. */
export function listReportReminders(
  records: Pick<Records, "settings" | "monthlyReports">,
  today: LocalDate,
): { month: MonthKey; date: LocalDate }[] {
  const { isReportReminderEnabled, firstUseMonth = "" } = records.settings;
  if (!isReportReminderEnabled) return [];
  return Array.from({ length: MONTHS_PER_YEAR + 1 }, (_, index) => shiftMonth(getMonthKey(today), index - 1))
    .map((month) => ({ month, date: getFirstDateOfMonth(shiftMonth(month, 1)) }))
    .filter(({ month, date }) => {
      const { submission, isDismissed, isImported } = getMonthlyReport(records, month);
      return date >= today && month >= firstUseMonth && !submission && !isDismissed && !isImported;
    });
}
