import { getWeeksInMonth } from "date-fns/getWeeksInMonth";

import { DAYS_PER_WEEK } from "@/constants/time";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import type { Weekday } from "@/types/adapters/device";
import {
  getFirstDateOfMonth,
  getFirstDateOfWeek,
  listDates,
  parseLocalDate,
  shiftDate,
} from "@/utils/common/local-date";

export const GRID_WEEK_COUNT = 6;

/** Returns the number of cells that precede the first day of `month` in its grid. */
export function countLeadingCells(month: MonthKey, firstWeekday: Weekday): number {
  return (parseLocalDate(getFirstDateOfMonth(month)).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns the whole weeks of the following month that pad the grid of `month` to six rows. */
export function listPaddingWeeks(month: MonthKey, firstWeekday: Weekday): LocalDate[][] {
  const firstDate = getFirstDateOfMonth(month);
  const gridStartDate = getFirstDateOfWeek(firstDate, firstWeekday);
  const weekCount = getWeeksInMonth(parseLocalDate(firstDate), { weekStartsOn: firstWeekday });
  return Array.from({ length: GRID_WEEK_COUNT - weekCount }, (_, index) =>
    listDates(shiftDate(gridStartDate, (weekCount + index) * DAYS_PER_WEEK), DAYS_PER_WEEK),
  );
}

/** Returns the shade of an active day: 1 under 2:00, 2 under 3:30, otherwise 3. */
export function getShadeLevel(minutes: number): 1 | 2 | 3 {
  if (minutes < 120) return 1;
  return minutes < 210 ? 2 : 3;
}
