import { MONTHS_PER_YEAR } from "@/constants/time";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import type { ReportPeriod } from "@/types/report-period";

import { getFirstDateOfMonth, getMonthKey, getYearKey, shiftDate, shiftMonth } from "./local-date";

/** The `MM` parts of a service year's months, in its first and its second calendar year. */
const FIRST_YEAR_MONTHS = ["09", "10", "11", "12"];
const SECOND_YEAR_MONTHS = ["01", "02", "03", "04", "05", "06", "07", "08"];

/** Returns the calendar year in which the service year that contains `month` starts. */
function getStartYear(month: MonthKey): number {
  const year = Number(getYearKey(month));
  return FIRST_YEAR_MONTHS.includes(month.slice(-2)) ? year : year - 1;
}

/** Returns the September and the August of the service year that contains `month`. */
export function getServiceYearBounds(month: MonthKey): { firstMonth: MonthKey; lastMonth: MonthKey } {
  const startYear = getStartYear(month);
  return { firstMonth: `${startYear}-09`, lastMonth: `${startYear + 1}-08` };
}

/** Returns the months of the service year that contains `month`, September first. */
export function listServiceYearMonths(month: MonthKey): MonthKey[] {
  const startYear = getStartYear(month);
  return [
    ...FIRST_YEAR_MONTHS.map((monthPart) => `${startYear}-${monthPart}`),
    ...SECOND_YEAR_MONTHS.map((monthPart) => `${startYear + 1}-${monthPart}`),
  ];
}

/** Returns the whole months that `period` covers, which for a day is none. */
export function listPeriodMonths({ unit, date }: ReportPeriod): MonthKey[] {
  if (unit === "day") return [];
  return unit === "month" ? [getMonthKey(date)] : listServiceYearMonths(getMonthKey(date));
}

export function isDateInPeriod(date: LocalDate, period: ReportPeriod): boolean {
  return date === period.date || listPeriodMonths(period).includes(getMonthKey(date));
}

export function getMonthPeriod(month: MonthKey): ReportPeriod {
  return { unit: "month", date: getFirstDateOfMonth(month) };
}

export function shiftPeriod({ unit, date }: ReportPeriod, periodCount: number): ReportPeriod {
  if (unit === "day") return { unit, date: shiftDate(date, periodCount) };
  const monthCount = unit === "month" ? periodCount : periodCount * MONTHS_PER_YEAR;
  return { unit, date: getFirstDateOfMonth(shiftMonth(getMonthKey(date), monthCount)) };
}
