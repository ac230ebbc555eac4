import type { DayDelta } from "@/schemas/day-entry";
import { MAX_COUNT } from "@/schemas/limits";
import type { LocalDate } from "@/schemas/primitives";
import { formatDuration, splitMinutes } from "@/utils/common/duration";
import { capitalizeFirstLetter, lowercaseFirstLetter } from "@/utils/common/formatter";
import { countDaysBetween, getYearKey } from "@/utils/common/local-date";
import type { Translator } from "@/utils/common/translator";

import type { DayLimitFailure } from "./day-entries";
import { ZERO_FIGURES } from "./day-figures";
import { calculateTotals } from "./totals";

const COUNT_NAMES = ["placements", "videos", "returnVisits", "studies"] as const;
/** An older date is shown as a date instead of "N days ago". */
const MAX_RELATIVE_DAY_COUNT = 30;

/** Returns `totalMinutes` in words, such as "2 hours 30 minutes". */
export function describeDuration({ t }: Translator, totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  const hoursText = t("figures.hourCount", { count: hours });
  const minutesText = t("figures.minuteCount", { count: minutes });
  if (hours === 0) return minutesText;
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** Returns one phrase for each figure above 0, such as `["1:45", "2 placements"]`. */
export function describeFigures(
  { t }: Translator,
  figures: DayDelta,
  formatMinutes: (minutes: number) => string = formatDuration,
): string[] {
  const totals = calculateTotals([{ ...ZERO_FIGURES, ...figures }]);
  const phrases: string[] = [];
  if (totals.minutes > 0) phrases.push(formatMinutes(totals.minutes));
  for (const name of COUNT_NAMES) {
    if (totals[name] > 0) phrases.push(t(`figures.count.${name}`, { count: totals[name] }));
  }
  if (totals.creditMinutes > 0)
    phrases.push(t("figures.creditAmount", { duration: formatMinutes(totals.creditMinutes) }));
  return phrases;
}

export function describeDayLimit({ t, formatDate }: Translator, { date, figure }: DayLimitFailure): string {
  const values = { date: formatDate(date, "shortDate"), figure: t(`figures.name.${figure}`), max: MAX_COUNT };
  return figure === "minutes" || figure === "creditMinutes"
    ? t("figures.limit.minutes", values)
    : t("figures.limit.count", values);
}

/** Returns "today", "tomorrow", "yesterday", "3 days ago" or the date, for use inside a sentence. */
export function describeDateInSentence({ t, formatDate }: Translator, date: LocalDate, today: LocalDate): string {
  const elapsedDayCount = countDaysBetween(date, today);
  if (elapsedDayCount === -1) return lowercaseFirstLetter(t("common.tomorrow"));
  if (elapsedDayCount === 0) return lowercaseFirstLetter(t("common.today"));
  if (elapsedDayCount === 1) return lowercaseFirstLetter(t("common.yesterday"));
  if (elapsedDayCount > 1 && elapsedDayCount <= MAX_RELATIVE_DAY_COUNT) {
    return lowercaseFirstLetter(t("common.daysAgo", { count: elapsedDayCount }));
  }
  return formatDate(date, getYearKey(date) === getYearKey(today) ? "shortWeekdayDate" : "shortDateYear");
}

/** Returns the same as `describeDateInSentence`, for use on its own. */
export function describeRelativeDate(translator: Translator, date: LocalDate, today: LocalDate): string {
  return capitalizeFirstLetter(describeDateInSentence(translator, date, today));
}
