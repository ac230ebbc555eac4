import type { LocalDate, LocalTime, MonthKey } from "@/schemas/primitives";

import type { AppLocale } from "./app-locale";
import { getFirstDateOfMonth, toLocalDate, toLocalTime } from "./local-date";

const DATE_STYLES = {
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
  month: { month: "long" },
  shortMonth: { month: "short" },
  narrowMonth: { month: "narrow" },
  monthYear: { month: "long", year: "numeric" },
  shortMonthYear: { month: "short", year: "numeric" },
  monthDate: { month: "long", day: "numeric" },
  shortDate: { month: "short", day: "numeric" },
  shortDateYear: { month: "short", day: "numeric", year: "numeric" },
  shortWeekdayDate: { weekday: "short", month: "short", day: "numeric" },
  shortFullDate: { weekday: "short", month: "short", day: "numeric", year: "numeric" },
  weekdayDate: { weekday: "long", month: "long", day: "numeric" },
  fullDate: { weekday: "long", month: "long", day: "numeric", year: "numeric" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const METERS_PER_KILOMETER = 1000;
export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;
/** From this many metres or feet on, a distance is shown in kilometres or miles. */
const MAX_SHORT_DISTANCE = 1000;

export interface Formatter {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  formatMonth: (month: MonthKey, style: DateStyle) => string;
  formatTime: (time: LocalTime) => string;
  /** Formats `instant` as a short date and time in the device's time zone. */
  formatInstant: (instant: Date) => string;
  /** Formats `value` with at most one decimal. */
  formatNumber: (value: number) => string;
  formatDistance: (meters: number) => string;
  usesMiles: boolean;
}

/** Returns formatters for `locale`. Each `Intl` object is created once, because construction is slow in Hermes. */
export function createFormatter({ localeTag, uses24HourClock, usesMiles }: AppLocale): Formatter {
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", minute: "2-digit", hourCycle: "h12" };
  const dateTimeFormats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  const numberFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 1 });

  // An Intl object keeps the time zone of its construction, so wall-clock values are formatted as UTC.
  function formatWallClock(date: LocalDate, time: LocalTime, options: Intl.DateTimeFormatOptions): string {
    const format = dateTimeFormats.get(options) ?? new Intl.DateTimeFormat(localeTag, { ...options, timeZone: "UTC" });
    dateTimeFormats.set(options, format);
    return format.format(new Date(`${date}T${time}:00Z`));
  }

  const formatDate: Formatter["formatDate"] = (date, style) => formatWallClock(date, "12:00", DATE_STYLES[style]);
  const formatTime: Formatter["formatTime"] = (time) =>
    preventLineBreaks(formatWallClock("2000-01-01", time, timeOptions));

  return {
    usesMiles,
    formatDate,
    formatTime,
    formatMonth: (month, style) => formatDate(getFirstDateOfMonth(month), style),
    formatInstant: (instant) => `${formatDate(toLocalDate(instant), "shortDate")}, ${formatTime(toLocalTime(instant))}`,
    formatNumber: (value) => numberFormat.format(value),
    formatDistance: (meters) => {
      const shortDistance = usesMiles ? meters / METERS_PER_FOOT : meters;
      if (shortDistance < MAX_SHORT_DISTANCE)
        return `${Math.floor(shortDistance / 10) * 10}\u00A0${usesMiles ? "ft" : "m"}`;
      const distance = meters / (usesMiles ? METERS_PER_MILE : METERS_PER_KILOMETER);
      return `${numberFormat.format(distance < 10 ? distance : Math.round(distance))}\u00A0${usesMiles ? "mi" : "km"}`;
    },
  };
}

/** The Romance languages write month and weekday names in lower case, except at the start of a heading. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Leaves the other letters, because German capitalizes nouns inside a sentence. */
export function lowercaseFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

export function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, "\u00A0");
}
