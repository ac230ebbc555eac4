import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfWeek } from "date-fns/startOfWeek";

import { DAYS_PER_WEEK } from "@/constants/time";
import type { LocalDate, LocalTime, MonthKey } from "@/schemas/primitives";
import type { Weekday } from "@/types/adapters/device";

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: "date" });
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toLocalTime(instant: Date): LocalTime {
  return lightFormat(instant, "HH:mm");
}

/** Returns the instant of `date` at `time` in the device's time zone. No daylight saving change skips noon. */
export function parseLocalDate(date: LocalDate, time: LocalTime = "12:00"): Date {
  return parseISO(`${date}T${time}`);
}

export function getMonthKey(date: LocalDate): MonthKey {
  return date.slice(0, 7);
}

export function getYearKey(dateOrMonth: string): string {
  return dateOrMonth.slice(0, 4);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getFirstDateOfMonth(month: MonthKey): LocalDate {
  return `${month}-01`;
}

export function getFirstDateOfWeek(date: LocalDate, firstWeekday: Weekday): LocalDate {
  return toLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn: firstWeekday }));
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  return getMonthKey(toLocalDate(addMonths(parseLocalDate(getFirstDateOfMonth(month)), monthCount)));
}

/** Returns the signed number of days from `startDate` to `endDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(startDate, index));
}

/** Returns the seven dates of the week that contains `date`. */
export function listWeekDates(date: LocalDate, firstWeekday: Weekday): LocalDate[] {
  return listDates(getFirstDateOfWeek(date, firstWeekday), DAYS_PER_WEEK);
}

export function listMonthDates(month: MonthKey): LocalDate[] {
  const dayCount = getDaysInMonth(parseLocalDate(getFirstDateOfMonth(month)));
  return Array.from({ length: dayCount }, (_, index) => `${month}-${String(index + 1).padStart(2, "0")}`);
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}
