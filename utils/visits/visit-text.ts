import type { Visit } from "@/schemas/visit";
import { describeLesson, joinDetails } from "@/utils/appointments/appointment-text";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import type { Translator } from "@/utils/common/translator";

/** Returns text such as "Bible study · Lesson 11" or "Not at home · Saturday morning". */
export function describeOutcome(
  translator: Translator,
  { date, outcome, dayPart, lesson }: Pick<Visit, "date" | "outcome" | "dayPart" | "lesson">,
): string {
  const { t, formatDate } = translator;
  const outcomeText = t(`visits.outcome.${outcome}`);
  if (outcome !== "notAtHome") return joinDetails([outcomeText, describeLesson(translator, lesson)]);
  const weekday = formatDate(date, "weekday");
  return joinDetails([
    outcomeText,
    capitalizeFirstLetter(dayPart ? t(`visits.weekdayPart.${dayPart}`, { weekday }) : weekday),
  ]);
}
