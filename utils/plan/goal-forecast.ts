import { DAYS_PER_WEEK } from "@/constants/time";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { listMonthDates } from "@/utils/common/local-date";
import { calculateCountedMinutes, type GoalProgress } from "@/utils/goals/goal-progress";

import { getRemainingPlanMinutes, isAwayOn } from "./day-plan";

const WEEKLY_STEP_MINUTES = 5;

/** Where the plan leads from today until the end of the goal's last month. */
export interface GoalForecast {
  /** False when no remaining day has planned time. */
  hasPlan: boolean;
  /** The counted minutes after every remaining planned day. */
  projectedMinutes: number;
  /** The date on which the plan reaches the goal. Undefined when it never does, or the goal is already reached. */
  reachDate: LocalDate | undefined;
  /** 0 when the goal is reached. */
  neededMinutes: number;
  /** `neededMinutes` per week of the days after today that are not away. Undefined when they are under a week. */
  weeklyNeededMinutes: number | undefined;
  lastDate: LocalDate;
}

function projectPlan(
  records: Records,
  { goalMonths, goalMinutes, countedMinutes }: GoalProgress,
  today: LocalDate,
): Pick<GoalForecast, "hasPlan" | "projectedMinutes" | "reachDate"> {
  let hasPlan = false;
  let projectedMinutes = countedMinutes;
  let reachDate: LocalDate | undefined;
  for (const goalMonth of goalMonths) {
    const otherMonthsMinutes = projectedMinutes - calculateCountedMinutes(goalMonth);
    let plannedMinutes = 0;
    for (const date of listMonthDates(goalMonth.month)) {
      plannedMinutes += getRemainingPlanMinutes(records, date, today);
      projectedMinutes = otherMonthsMinutes + calculateCountedMinutes(goalMonth, plannedMinutes);
      if (countedMinutes < goalMinutes && projectedMinutes >= goalMinutes) reachDate ??= date;
    }
    hasPlan ||= plannedMinutes > 0;
  }
  return { hasPlan, projectedMinutes, reachDate };
}

/** Returns undefined when the last month of `progress` has ended. */
export function calculateGoalForecast(
  records: Records,
  progress: GoalProgress,
  today: LocalDate,
): GoalForecast | undefined {
  const dates = progress.goalMonths.flatMap(({ month }) => listMonthDates(month)).filter((date) => date >= today);
  const lastDate = dates.at(-1);
  if (!lastDate) return undefined;

  const neededMinutes = Math.max(0, progress.goalMinutes - progress.countedMinutes);
  const weekCount = dates.filter((date) => date > today && !isAwayOn(records.settings, date)).length / DAYS_PER_WEEK;
  const weeklyNeededMinutes =
    weekCount >= 1 ? Math.ceil(neededMinutes / weekCount / WEEKLY_STEP_MINUTES) * WEEKLY_STEP_MINUTES : undefined;
  return { ...projectPlan(records, progress, today), neededMinutes, weeklyNeededMinutes, lastDate };
}
