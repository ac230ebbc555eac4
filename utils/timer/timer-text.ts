import { formatDuration } from "@/utils/common/duration";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import type { Translator } from "@/utils/common/translator";

import { sumTimerParts, type TimerPart } from "./timer-split";

/** Returns the message that confirms what a stopped timer stored. */
export function describeTimerParts({ t, formatDate }: Translator, parts: readonly TimerPart[]): string {
  const storedParts = parts.filter((part) => part.minutes > 0);
  const [firstPart] = storedParts;
  if (!firstPart) return t("timer.nothingAdded");
  const duration = formatDuration(sumTimerParts(storedParts));
  return storedParts.length === 1
    ? t("calendar.timeAdded", { duration, date: formatDate(firstPart.date, "shortDate") })
    : t("timer.addedOverDays", { duration, dayCount: storedParts.length });
}

export function describeTimerPartDate({ formatDate }: Translator, { date }: TimerPart): string {
  return capitalizeFirstLetter(formatDate(date, "shortWeekdayDate"));
}
