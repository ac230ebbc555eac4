import type { AwayRange, Plan } from "@/schemas/plan";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Settings } from "@/schemas/settings";
import { getMonthKey, parseLocalDate } from "@/utils/common/local-date";
import { getDayFigures } from "@/utils/day-editor/day-entries";
import { getMonthRole } from "@/utils/goals/roles";

/** Returns the index of `date` in `weekPlanMinutes`. */
export function getWeekdayIndex(date: LocalDate): number {
  return parseLocalDate(date).getDay();
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: AwayRange): boolean {
  return startDate <= date && date <= endDate;
}

export function isAwayOn({ awayRanges }: Plan, date: LocalDate): boolean {
  return awayRanges.some((range) => isDateInRange(date, range));
}

/** Returns the plan of `date` without its override. */
export function getUsualMinutes(plan: Plan, date: LocalDate): number {
  return isAwayOn(plan, date) ? 0 : (plan.weekPlanMinutes[getWeekdayIndex(date)] ?? 0);
}

export function getPlannedMinutes(plan: Plan, date: LocalDate): number {
  return plan.planOverrides[date] ?? getUsualMinutes(plan, date);
}

/** Returns the part of the plan of `date` that is still ahead: none of a past day, and what today has not logged. */
export function getRemainingPlanMinutes(records: Records, date: LocalDate, today: LocalDate): number {
  if (date < today) return 0;
  const loggedMinutes = date === today ? getDayFigures(records, date).minutes : 0;
  return Math.max(0, getPlannedMinutes(records.settings, date) - loggedMinutes);
}

export function listUpcomingRanges(ranges: readonly AwayRange[], today: LocalDate): AwayRange[] {
  return ranges.filter(({ endDate }) => endDate >= today);
}

/** Returns whether planning `date` is of use: its month has a goal, or the user already plans. */
export function isPlanningDate({ roleChanges, weekPlanMinutes, planOverrides }: Settings, date: LocalDate): boolean {
  return (
    getMonthRole(roleChanges, getMonthKey(date)).goalHours > 0 ||
    weekPlanMinutes.some((minutes) => minutes > 0) ||
    date in planOverrides
  );
}
