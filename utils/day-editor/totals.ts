import type { DayFigures } from "@/schemas/day-entry";
import type { Totals } from "@/schemas/monthly-report";
import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { ReportPeriod } from "@/types/report-period";
import { getMonthKey } from "@/utils/common/local-date";
import { listServiceYearMonths } from "@/utils/common/report-period";
import { sumPlacements } from "@/utils/publications/placements";
import { listGroup } from "@/utils/records/collections";

import { getDayFigures } from "./day-entries";
import { ZERO_FIGURES } from "./day-figures";

export function calculateTotals(days: readonly DayFigures[]): Totals {
  const totals: Totals = { minutes: 0, creditMinutes: 0, placements: 0, videos: 0, returnVisits: 0, studies: 0 };
  for (const day of days) {
    totals.minutes += day.minutes;
    totals.creditMinutes += day.creditMinutes;
    totals.placements += sumPlacements(day.placements);
    totals.videos += day.videos;
    totals.returnVisits += day.returnVisits;
    totals.studies += day.studies;
  }
  return totals;
}

/** Returns a month's day entries and its undated figures. */
function listMonthFigures(records: Records, month: MonthKey): DayFigures[] {
  const [report] = listGroup(records, "monthlyReports", month);
  return [...listGroup(records, "days", month), report?.undatedFigures ?? ZERO_FIGURES];
}

export function calculateMonthTotals(records: Records, month: MonthKey): Totals {
  return calculateTotals(listMonthFigures(records, month));
}

export function listDayEntries(records: Records, months: readonly MonthKey[]): DayFigures[] {
  return months.flatMap((month) => listGroup(records, "days", month));
}

/** Returns the totals of the service year that contains `month`. */
export function calculateYearTotals(records: Records, month: MonthKey): Totals {
  return calculateTotals(listServiceYearMonths(month).flatMap((yearMonth) => listMonthFigures(records, yearMonth)));
}

export function calculatePeriodTotals(records: Records, { unit, date }: ReportPeriod): Totals {
  switch (unit) {
    case "day":
      return calculateTotals([getDayFigures(records, date)]);
    case "month":
      return calculateMonthTotals(records, getMonthKey(date));
    case "year":
      return calculateYearTotals(records, getMonthKey(date));
  }
}
