import { MONTHS_PER_YEAR } from "@/constants/time";
import type { LocalDate, LocalTime, MonthKey } from "@/schemas/primitives";
import { getMonthKey, shiftDate, toLocalDate } from "@/utils/common/local-date";
import { normalizeSearchText } from "@/utils/common/search-text";

import { isMonthKey, type DateOrMonth } from "../import-batch";
import { findMonthNumber } from "./terms";

export const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
/** Two-digit years from this one on are in the 1900s. */
const TWO_DIGIT_YEAR_PIVOT = 70;
const HOURS_PER_HALF_DAY = 12;
/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH_DATE = "1899-12-30";

const ISO_DATE_PATTERN = /^(\d{4})-(\d\d)-(\d\d)$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:\d\d)$/;
const SERIAL_PATTERN = /^(\d{5})(?:[.,]\d+)?$/;
const SHORT_MONTH_PATTERN = /^(\D+)(\d\d)$/;
const TIME_PATTERN = /(?:^|[\sT])(\d{1,2})[:h]([0-5]\d)(?::[\d.]+)?\s*(?:([ap])\.?\s?m\.?)?$/i;

const padNumber = (value: number): string => String(value).padStart(2, "0");

function createMonthKey(yearText: string, monthNumber: number): MonthKey | undefined {
  const century = Number(yearText) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const isValid = year >= MIN_YEAR && year <= MAX_YEAR && monthNumber >= 1 && monthNumber <= MONTHS_PER_YEAR;
  return isValid ? `${year}-${padNumber(monthNumber)}` : undefined;
}

function createDate(yearText = "", monthNumber: number, day: number): LocalDate | undefined {
  const month = createMonthKey(yearText, monthNumber);
  if (!month) return undefined;
  const isValid = new Date(Date.UTC(Number(month.slice(0, 4)), monthNumber - 1, day)).getUTCDate() === day;
  return isValid ? `${month}-${padNumber(day)}` : undefined;
}

function parseNumericPeriod(numbers: readonly string[], order: DateOrder): DateOrMonth | undefined {
  const [first = "", second = "", third] = numbers;
  const isYearFirst = first.length === 4;
  if (third === undefined) {
    if (isYearFirst) return createMonthKey(first, Number(second));
    return second.length === 4 ? createMonthKey(second, Number(first)) : undefined;
  }
  if (isYearFirst) return createDate(first, Number(second), Number(third));
  const [day, monthNumber] = order === "dayFirst" ? [first, second] : [second, first];
  return createDate(third, Number(monthNumber), Number(day));
}

function parseNamedPeriod(monthNumber: number, numbers: readonly string[]): DateOrMonth | undefined {
  const [first = "", second] = numbers;
  if (second === undefined) return first.length === 4 ? createMonthKey(first, monthNumber) : undefined;
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return createDate(year, monthNumber, Number(day));
}

/**
 * Parses a date or a month: "2026-03-04", "4/3/26", "Wed, 4 March 2026", a serial date, "2026-03" or "March 2026".
 * `order` applies only where the day and the month are both numbers before the year.
 */
export function parsePeriod(cell: string, order: DateOrder): DateOrMonth | undefined {
  const [, isoYear, isoMonth, isoDay] = ISO_DATE_PATTERN.exec(cell) ?? [];
  if (isoYear) return createDate(isoYear, Number(isoMonth), Number(isoDay));
  if (INSTANT_PATTERN.test(cell)) return Number.isNaN(Date.parse(cell)) ? undefined : toLocalDate(new Date(cell));

  const text = normalizeSearchText(cell.normalize("NFKC").replace(TIME_PATTERN, "")).replace(/\(.*\)/, "");
  const [, serial] = SERIAL_PATTERN.exec(text) ?? [];
  if (serial) return shiftDate(SERIAL_EPOCH_DATE, Number(serial));

  const numbers: string[] = text.match(/\d+/g) ?? [];
  if (numbers.length > 3) return undefined;
  // A weekday precedes the month, and "mar" is also Tuesday.
  const monthNumber = (text.match(/[a-z]+/g) ?? []).map(findMonthNumber).findLast(Boolean);
  return monthNumber && numbers.length < 3
    ? parseNamedPeriod(monthNumber, numbers)
    : parseNumericPeriod(numbers, order);
}

/** Like `parsePeriod`, for a column of months. A spreadsheet saves a month as "Mar-26" or as its first day. */
export function parseMonthCell(cell: string, order: DateOrder): DateOrMonth | undefined {
  const [, monthName = "", year] = SHORT_MONTH_PATTERN.exec(cell) ?? [];
  const monthNumber = findMonthNumber(monthName);
  if (year && monthNumber) return createMonthKey(year, monthNumber);
  const period = parsePeriod(cell, order);
  return period && !isMonthKey(period) && period.endsWith("-01") ? getMonthKey(period) : period;
}

/** Parses the time of day at the end of `cell`: "16:30", "16h30" or "4:30:00 PM". */
export function parseTime(cell: string): LocalTime | undefined {
  const [, hourText, minutes, meridiem] = TIME_PATTERN.exec(cell) ?? [];
  if (hourText === undefined) return undefined;
  const offset = meridiem?.toLowerCase() === "p" ? HOURS_PER_HALF_DAY : 0;
  const hour = meridiem ? (Number(hourText) % HOURS_PER_HALF_DAY) + offset : Number(hourText);
  return hour < 2 * HOURS_PER_HALF_DAY ? `${padNumber(hour)}:${minutes}` : undefined;
}

export interface DateOrderDetector {
  addCell: (cell: string) => void;
  /** Has `ambiguousCell` when that cell can be two dates and the other cells do not settle which. */
  getResult: () => { order: DateOrder; ambiguousCell?: string };
}

export function createDateOrderDetector(): DateOrderDetector {
  const requiredOrders = new Set<DateOrder>();
  let ambiguousCell: string | undefined;
  return {
    addCell: (cell) => {
      if (cell === "" || ISO_DATE_PATTERN.test(cell)) return;
      const dayFirstDate = parsePeriod(cell, "dayFirst");
      const monthFirstDate = parsePeriod(cell, "monthFirst");
      if (dayFirstDate === monthFirstDate) return;
      if (dayFirstDate && monthFirstDate) ambiguousCell ??= cell;
      else requiredOrders.add(dayFirstDate ? "dayFirst" : "monthFirst");
    },
    getResult: () => {
      const [order = "dayFirst"] = requiredOrders;
      return requiredOrders.size === 1 ? { order } : { order, ambiguousCell };
    },
  };
}
