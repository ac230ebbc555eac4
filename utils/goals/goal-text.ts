import type { Tone } from "@/constants/theme";
import { MINUTES_PER_HOUR } from "@/schemas/limits";
import type { Role } from "@/schemas/report-settings";
import { formatDuration } from "@/utils/common/duration";
import type { Translator } from "@/utils/common/translator";

import { getCountedCreditMinutes, type GoalProgress } from "./goal-progress";
import { DEFAULT_GOAL_HOURS, REDUCED_AUXILIARY_GOAL_HOURS } from "./roles";

export interface TonedText {
  text: string;
  tone: Tone;
}

/** Returns a phrase such as "35:45 of 50 hours". */
export function describeGoalProgress({ t }: Translator, { countedMinutes, goalMinutes }: GoalProgress): string {
  return t("goals.progress", { duration: formatDuration(countedMinutes), count: goalMinutes / MINUTES_PER_HOUR });
}

/** Returns a phrase such as "35:45 of 50, with credit", which names what counts besides the logged field time. */
export function describeCountedTime(translator: Translator, progress: GoalProgress): string {
  const { t } = translator;
  const values = { duration: formatDuration(progress.countedMinutes), hours: progress.goalMinutes / MINUTES_PER_HOUR };
  const hasCredit = getCountedCreditMinutes(progress) > 0;
  if (progress.carriedMinutes > 0) return t(hasCredit ? "goals.counted.withBoth" : "goals.counted.withCarry", values);
  return hasCredit ? t("goals.counted.withCredit", values) : describeGoalProgress(translator, progress);
}

/** Returns a phrase such as "14:15 to go, counting 4:00 credit". */
export function describeRemainingTime({ t }: Translator, progress: GoalProgress): string {
  const { goalMinutes, countedMinutes, isFinished } = progress;
  const creditMinutes = getCountedCreditMinutes(progress);
  const remainingMinutes = Math.max(0, goalMinutes - countedMinutes);
  const unreachedState = isFinished ? "short" : "remaining";
  const state = remainingMinutes === 0 ? "reached" : unreachedState;
  const values = { duration: formatDuration(remainingMinutes), credit: formatDuration(creditMinutes) };
  return creditMinutes > 0 ? t(`goals.${state}WithCredit`, values) : t(`goals.${state}`, values);
}

/** Returns a phrase such as "1:53 ahead", or undefined before and after the months with a goal. */
export function describePace(
  { t }: Translator,
  { countedMinutes, expectedMinutes, isFinished }: GoalProgress,
): TonedText | undefined {
  if (expectedMinutes === 0 || isFinished) return undefined;
  if (countedMinutes === expectedMinutes) return { text: t("goals.onPace"), tone: "success" };
  const duration = formatDuration(Math.abs(countedMinutes - expectedMinutes));
  return countedMinutes > expectedMinutes
    ? { text: t("goals.ahead", { duration }), tone: "success" }
    : { text: t("goals.behind", { duration }), tone: "warning" };
}

export function describeMonthlyGoal({ t }: Translator, goalHours: number): string {
  return goalHours === 0 ? t("goals.noGoal") : t("goals.monthlyGoal", { count: goalHours });
}

/** Returns the goals that `role` can have. */
export function describeRoleGoal(translator: Translator, role: Role): string {
  const { t } = translator;
  const hours = DEFAULT_GOAL_HOURS[role];
  if (role === "personalGoal") return t("goals.personalGoalHint");
  if (role === "auxiliaryPioneer")
    return t("goals.auxiliaryGoal", { hours, reducedHours: REDUCED_AUXILIARY_GOAL_HOURS });
  return describeMonthlyGoal(translator, hours);
}
