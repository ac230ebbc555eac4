import type { Records } from "@/schemas/records";
import type { Weekday } from "@/types/adapters/device";
import type { ReportPeriod } from "@/types/report-period";
import { getMonthKey, listMonthDates, listWeekDates } from "@/utils/common/local-date";
import { getMonthPeriod, listPeriodMonths } from "@/utils/common/report-period";
import { calculatePeriodTotals } from "@/utils/day-editor/totals";

export interface ChartBar {
  period: ReportPeriod;
  minutes: number;
}

function listBarPeriods(period: ReportPeriod, firstWeekday: Weekday): ReportPeriod[] {
  if (period.unit === "year") return listPeriodMonths(period).map(getMonthPeriod);
  const dates =
    period.unit === "month" ? listMonthDates(getMonthKey(period.date)) : listWeekDates(period.date, firstWeekday);
  return dates.map((date) => ({ unit: "day", date }));
}

/** Returns the field time of each month of a year, each day of a month, or each day of a day's week. */
export function listChartBars(records: Records, period: ReportPeriod, firstWeekday: Weekday): ChartBar[] {
  return listBarPeriods(period, firstWeekday).map((barPeriod) => ({
    period: barPeriod,
    minutes: calculatePeriodTotals(records, barPeriod).minutes,
  }));
}
