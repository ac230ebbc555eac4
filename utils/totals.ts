import type { DayFigures } from "@/schemas/day-entry";
import type { MonthRecords } from "@/schemas/records";

import { sumPlacements } from "./placements";

/** The summed figures of a day, month or service year. */
export interface Totals {
  minutes: number;
  creditMinutes: number;
  placements: number;
  videos: number;
  returnVisits: number;
  studies: number;
}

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

export function calculateMonthTotals(monthRecords: MonthRecords): Totals {
  return calculateTotals(Object.values(monthRecords.dayEntries));
}
