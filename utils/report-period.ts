import type { LocalDate, MonthKey } from "@/schemas/primitives";
import type { ReportPeriod } from "@/types/report-period";

import { getFirstDateOfMonth, getMonthKey, shiftDate, shiftMonth } from "./local-date";

const MONTHS_PER_YEAR = 12;
/** September. */
const SERVICE_YEAR_FIRST_MONTH_NUMBER = 9;

/** Returns the September and the August of the service year that contains `month`. */
export function getServiceYearBounds(month: MonthKey): { firstMonth: MonthKey; lastMonth: MonthKey } {
  const monthNumber = Number(month.slice(-2));
  const monthIndex = (monthNumber - SERVICE_YEAR_FIRST_MONTH_NUMBER + MONTHS_PER_YEAR) % MONTHS_PER_YEAR;
  const firstMonth = shiftMonth(month, -monthIndex);
  return { firstMonth, lastMonth: shiftMonth(firstMonth, MONTHS_PER_YEAR - 1) };
}

/** Returns the months of the service year that contains `month`, September first. */
export function listServiceYearMonths(month: MonthKey): MonthKey[] {
  const { firstMonth } = getServiceYearBounds(month);
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => shiftMonth(firstMonth, index));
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
