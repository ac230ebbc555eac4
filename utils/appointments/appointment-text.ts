import { DAYS_PER_WEEK } from "@/constants/time";
import type { IntervalWeeks, Slot } from "@/schemas/appointment";
import type { LocalDate } from "@/schemas/primitives";
import { countDaysBetween } from "@/utils/common/local-date";
import type { Translator } from "@/utils/common/translator";
import { describeDateInSentence } from "@/utils/day-editor/day-text";

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join("\u00A0· ");
}

/** Returns text such as "tomorrow, 4:00 PM", for use inside a sentence. */
export function describeSlot(translator: Translator, { date, time }: Slot, today: LocalDate): string {
  const dateText = describeDateInSentence(translator, date, today);
  return time === undefined || date < today ? dateText : `${dateText}, ${translator.formatTime(time)}`;
}

/** A shorter `describeSlot` for a row: the weekday and time within the coming week, and otherwise the date alone. */
export function describeSlotBriefly(translator: Translator, slot: Slot, today: LocalDate): string {
  const dayCount = countDaysBetween(today, slot.date);
  if (slot.time === undefined || dayCount >= DAYS_PER_WEEK) return describeDateInSentence(translator, slot.date, today);
  if (dayCount <= 0) return describeSlot(translator, slot, today);
  return `${translator.formatDate(slot.date, "shortWeekday")}, ${translator.formatTime(slot.time)}`;
}

export function describeOverdue({ t }: Translator, date: LocalDate, today: LocalDate): string {
  return t("agenda.overdue", { count: countDaysBetween(date, today) });
}

/** Returns text such as "Every Thursday", for a series that includes `seriesDate`. */
export function describeRepeat(
  { t, formatDate }: Translator,
  intervalWeeks: IntervalWeeks,
  seriesDate: LocalDate,
): string {
  return intervalWeeks === 1
    ? t("agenda.repeat.everyWeekday", { weekday: formatDate(seriesDate, "weekday") })
    : t("agenda.repeat.everyWeeks", { weekCount: intervalWeeks });
}

export function describeLesson({ t }: Translator, lesson: number | undefined): string | undefined {
  return lesson === undefined ? undefined : t("studies.lessonNumber", { lesson });
}
