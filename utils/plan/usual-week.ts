import { sumBy } from "es-toolkit/math/sumBy";

import { DAYS_PER_WEEK } from "@/constants/time";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { listDates, shiftDate } from "@/utils/common/local-date";
import { getDayFigures } from "@/utils/day-editor/day-entries";

import { getWeekdayIndex, isAwayOn } from "./day-plan";

const SAMPLE_DAY_COUNT = 8 * DAYS_PER_WEEK;
const ROUNDING_STEP_MINUTES = 15;

/**
 * Returns each weekday's mean field time over the eight weeks before `today`, Sunday first, or undefined when they
 * have none. Days away, and days before the first one with field time, are not sampled.
 */
export function calculateUsualWeek(records: Records, today: LocalDate): number[] | undefined {
  const getMinutes = (date: LocalDate): number => getDayFigures(records, date).minutes;
  const dates = listDates(shiftDate(today, -SAMPLE_DAY_COUNT), SAMPLE_DAY_COUNT).filter(
    (date) => !isAwayOn(records.settings, date),
  );
  const firstIndex = dates.findIndex((date) => getMinutes(date) > 0);
  if (firstIndex === -1) return undefined;

  return Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => {
    const weekdayDates = dates.slice(firstIndex).filter((date) => getWeekdayIndex(date) === weekdayIndex);
    const meanMinutes = sumBy(weekdayDates, getMinutes) / Math.max(1, weekdayDates.length);
    return Math.round(meanMinutes / ROUNDING_STEP_MINUTES) * ROUNDING_STEP_MINUTES;
  });
}
