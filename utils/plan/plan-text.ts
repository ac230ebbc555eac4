import { MINUTES_PER_HOUR } from "@/schemas/limits";
import type { AwayRange, Plan } from "@/schemas/plan";
import type { LocalDate } from "@/schemas/primitives";
import { formatDuration } from "@/utils/common/duration";
import { countDaysBetween, getYearKey } from "@/utils/common/local-date";
import type { Translator } from "@/utils/common/translator";
import type { GoalProgress } from "@/utils/goals/goal-progress";
import { describePace, type TonedText } from "@/utils/goals/goal-text";

import { getUsualMinutes, isAwayOn } from "./day-plan";
import type { GoalForecast } from "./goal-forecast";

/** Returns a phrase such as "Plan reaches 51:30", or undefined without a plan. */
export function describeProjection(
  { t }: Translator,
  { goalMinutes }: GoalProgress,
  { hasPlan, projectedMinutes }: GoalForecast,
): TonedText | undefined {
  if (!hasPlan) return undefined;
  const text = t("plan.forecast.projection", { duration: formatDuration(projectedMinutes) });
  return { text, tone: projectedMinutes >= goalMinutes ? "success" : "warning" };
}

/** Returns where the plan leads or, without one, the pace and an invitation to plan. */
export function describeMonthOutlook(
  translator: Translator,
  progress: GoalProgress,
  forecast: GoalForecast,
): TonedText {
  const { t } = translator;
  const projection = describeProjection(translator, progress, forecast);
  if (projection) return projection;
  if (forecast.neededMinutes === 0) return { text: t("goals.reached"), tone: "success" };
  const pace = describePace(translator, progress);
  if (!pace) return { text: t("plan.start"), tone: "accent" };
  return { text: t("plan.paceWithAction", { pace: pace.text }), tone: pace.tone };
}

/** Returns a phrase such as "Reaches 600 on August 28", or how far the plan falls short. */
export function describeReachDate(
  { t, formatDate }: Translator,
  { goalMinutes }: GoalProgress,
  { hasPlan, projectedMinutes, reachDate, neededMinutes }: GoalForecast,
): TonedText | undefined {
  if (!hasPlan || neededMinutes === 0) return undefined;
  const hours = goalMinutes / MINUTES_PER_HOUR;
  if (reachDate) {
    return { text: t("plan.forecast.reachDate", { hours, date: formatDate(reachDate, "monthDate") }), tone: "success" };
  }
  const duration = formatDuration(goalMinutes - projectedMinutes);
  return { text: t("plan.forecast.shortfall", { hours, duration }), tone: "warning" };
}

/** Returns a sentence such as "You need 11:20 a week from now on.", or undefined when the goal is reached. */
export function describeNeededTime({ t, formatDate }: Translator, forecast: GoalForecast): string | undefined {
  const { neededMinutes, weeklyNeededMinutes, lastDate } = forecast;
  if (neededMinutes === 0) return undefined;
  return weeklyNeededMinutes === undefined
    ? t("plan.forecast.neededBy", { duration: formatDuration(neededMinutes), date: formatDate(lastDate, "monthDate") })
    : t("plan.forecast.neededWeekly", { duration: formatDuration(weeklyNeededMinutes) });
}

/** Returns a phrase such as "Jul 1 – Jul 14". */
export function describeAwayRange(
  { formatDate }: Translator,
  { startDate, endDate }: AwayRange,
  today: LocalDate,
): string {
  return [...new Set([startDate, endDate])]
    .map((date) => formatDate(date, getYearKey(date) === getYearKey(today) ? "shortDate" : "shortDateYear"))
    .join(" – ");
}

export function describeAwayRanges(translator: Translator, ranges: readonly AwayRange[], today: LocalDate): string {
  const [firstRange, ...otherRanges] = ranges;
  if (!firstRange) return translator.t("plan.away.none");
  const firstText = describeAwayRange(translator, firstRange, today);
  return otherRanges.length > 0 ? `${firstText} +${otherRanges.length}` : firstText;
}

export function describeRangeLength({ t }: Translator, { startDate, endDate }: AwayRange): string {
  return t("plan.away.dayCount", { count: countDaysBetween(startDate, endDate) + 1 });
}

/** Says why the plan of `date` differs from the usual week, or returns undefined when it does not. */
export function describeUsualDay({ t }: Translator, plan: Plan, date: LocalDate): string | undefined {
  if (isAwayOn(plan, date)) return t("plan.away.title");
  const usualMinutes = getUsualMinutes(plan, date);
  if (!(date in plan.planOverrides) || usualMinutes === 0) return undefined;
  return t("plan.usually", { duration: formatDuration(usualMinutes) });
}
