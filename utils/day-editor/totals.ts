import type { DayFigures } from "@/schemas/day-entry";
import type { Totals } from "@/schemas/monthly-report";
import type { MonthKey } from "@/schemas/primitives";
import type { MonthRecords, Records } from "@/schemas/records";
import type { ReportPeriod } from "@/types/report-period";
import { getMonthKey } from "@/utils/common/local-date";
import { listServiceYearMonths } from "@/utils/common/report-period";
import { sumPlacements } from "@/utils/publications/placements";
import { getMonthRecords } from "@/utils/records/month-records";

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
function listMonthFigures({ dayEntries, report }: MonthRecords): DayFigures[] {
  return [...Object.values(dayEntries), report?.undatedFigures ?? ZERO_FIGURES];
}

export function calculateMonthTotals(monthRecords: MonthRecords): Totals {
  return calculateTotals(listMonthFigures(monthRecords));
}

export function listDayEntries(records: Pick<Records, "years">, months: readonly MonthKey[]): DayFigures[] {
  return months.flatMap((month) => Object.values(getMonthRecords(records, month).dayEntries));
}

/** Returns the totals of the service year that contains `month`. */
export function calculateYearTotals(records: Pick<Records, "years">, month: MonthKey): Totals {
  return calculateTotals(
    listServiceYearMonths(month).flatMap((yearMonth) => listMonthFigures(getMonthRecords(records, yearMonth))),
  );
}

export function calculatePeriodTotals(records: Pick<Records, "years">, { unit, date }: ReportPeriod): Totals {
  switch (unit) {
    case "day":
      return calculateTotals([getDayFigures(records, date)]);
    case "month":
      return calculateMonthTotals(getMonthRecords(records, getMonthKey(date)));
    case "year":
      return calculateYearTotals(records, getMonthKey(date));
  }
}
