import { isEqual } from "es-toolkit/predicate/isEqual";

import type { AwayRange, Plan } from "@/schemas/plan";
import type { LocalDate } from "@/schemas/primitives";
import { compareValues } from "@/utils/common/compare-values";
import { countDaysBetween, shiftDate } from "@/utils/common/local-date";

import { getUsualMinutes, isDateInRange } from "./day-plan";

/** A change to some parts of a plan. An override of `undefined` is removed. */
export interface PlanChanges {
  /** Minutes by weekday index. */
  weekdayMinutes?: Record<number, number>;
  overrides?: Record<LocalDate, number | undefined>;
  addedRange?: AwayRange;
  removedRange?: AwayRange;
}

/** Returns the changes that plan `minutes` for `date`. The usual minutes need no override. */
export function createDayPlanChanges(plan: Plan, date: LocalDate, minutes: number): PlanChanges {
  return { overrides: { [date]: minutes === getUsualMinutes(plan, date) ? undefined : minutes } };
}

/** Returns the changes that add `range` in place of `replacedRange`, and remove the overrides of its dates. */
export function createAwayChanges(plan: Plan, range: AwayRange, replacedRange?: AwayRange): PlanChanges {
  const coveredDates = Object.keys(plan.planOverrides).filter((date) => isDateInRange(date, range));
  const overrides = Object.fromEntries(coveredDates.map((date) => [date, undefined]));
  return { addedRange: range, removedRange: replacedRange, overrides };
}

/** Moves the start of `range` to `startDate`. A start after the end moves the whole range. */
export function setRangeStart(range: AwayRange, startDate: LocalDate): AwayRange {
  if (startDate <= range.endDate) return { ...range, startDate };
  return { startDate, endDate: shiftDate(startDate, countDaysBetween(range.startDate, range.endDate)) };
}

/** Moves the end of `range` to `endDate`, but not before its start. */
export function setRangeEnd({ startDate }: AwayRange, endDate: LocalDate): AwayRange {
  return { startDate, endDate: endDate < startDate ? startDate : endDate };
}

function updateRanges(ranges: readonly AwayRange[], { addedRange, removedRange }: PlanChanges): AwayRange[] {
  const keptRanges = ranges.filter((range) => !isEqual(range, removedRange) && !isEqual(range, addedRange));
  if (!addedRange) return keptRanges;
  return [...keptRanges, addedRange].sort((left, right) => compareValues(left.startDate, right.startDate));
}

/** Applies `changes`, and drops the overrides before `today`. `inverseChanges` restores only what `changes` names. */
export function applyPlanChanges(
  plan: Plan,
  changes: PlanChanges,
  today: LocalDate,
): { plan: Plan; inverseChanges: PlanChanges } {
  const { weekdayMinutes = {}, overrides = {}, addedRange, removedRange } = changes;
  const overrideEntries = Object.entries({ ...plan.planOverrides, ...overrides }).flatMap(([date, minutes]) =>
    minutes === undefined || date < today ? [] : [[date, minutes] as const],
  );
  const wasRangeStored = plan.awayRanges.some((range) => isEqual(range, addedRange));
  return {
    plan: {
      weekPlanMinutes: plan.weekPlanMinutes.map((minutes, index) => weekdayMinutes[index] ?? minutes),
      awayRanges: updateRanges(plan.awayRanges, changes),
      planOverrides: Object.fromEntries(overrideEntries),
    },
    inverseChanges: {
      weekdayMinutes: Object.fromEntries(
        [...plan.weekPlanMinutes.entries()].filter(([index]) => index in weekdayMinutes),
      ),
      overrides: Object.fromEntries(Object.keys(overrides).map((date) => [date, plan.planOverrides[date]])),
      addedRange: removedRange,
      removedRange: wasRangeStored ? undefined : addedRange,
    },
  };
}
