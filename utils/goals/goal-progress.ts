import { sumBy } from "es-toolkit/math/sumBy";

import { MINUTES_PER_HOUR } from "@/schemas/limits";
import type { Totals } from "@/schemas/monthly-report";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { DEFAULT_CREDIT_CAP_HOURS } from "@/schemas/report-settings";
import { getDayOfMonth, getMonthKey, listMonthDates } from "@/utils/common/local-date";
import { listServiceYearMonths } from "@/utils/common/report-period";
import { calculateMonthTotals, calculateTotals } from "@/utils/day-editor/totals";
import { listGroup } from "@/utils/records/collections";
import { getMonthlyReport } from "@/utils/records/monthly-reports";

import { calculateReportedHours } from "./carried-minutes";
import { getMonthRole, isFullTimeRole } from "./roles";

/** A month that has a goal, with the time logged up to today. */
export interface GoalMonth {
  month: MonthKey;
  goalMinutes: number;
  capMinutes: number;
  fieldMinutes: number;
  /** The minutes carried in from before the period. Those carried within it are already in `fieldMinutes`. */
  carriedMinutes: number;
  creditMinutes: number;
  /** The field time and credit of dates after today, which do not count yet. */
  futureMinutes: number;
}

/** Sums over the months that have a goal. */
export interface GoalProgress extends Omit<GoalMonth, "month" | "capMinutes"> {
  goalMonths: GoalMonth[];
  /** The goals of the finished months plus that of the current month, prorated by days. */
  expectedMinutes: number;
  /** The field time, the carried minutes and the credit that fits under the cap. */
  countedMinutes: number;
  /** True when the last month with a goal has ended. */
  isFinished: boolean;
}

/** Returns the cap of a month with `goalHours`. The default cap is never below the goal. */
function getCapHours(creditCapHours: number | null, goalHours: number): number {
  if (creditCapHours === null) return Infinity;
  return creditCapHours === DEFAULT_CREDIT_CAP_HOURS ? Math.max(creditCapHours, goalHours) : creditCapHours;
}

/** Returns the minutes counted after `addedMinutes` more. Credit fills up to the cap; field time is never reduced. */
export function calculateCountedMinutes(goalMonth: GoalMonth, addedMinutes = 0): number {
  const fieldMinutes = goalMonth.fieldMinutes + goalMonth.carriedMinutes + addedMinutes;
  return Math.max(fieldMinutes, Math.min(fieldMinutes + goalMonth.creditMinutes, goalMonth.capMinutes));
}

/** Returns the fraction of `month` that has elapsed at the end of `today`. */
function calculateElapsedFraction(month: MonthKey, today: LocalDate): number {
  if (month === getMonthKey(today)) return getDayOfMonth(today) / listMonthDates(month).length;
  return month < getMonthKey(today) ? 1 : 0;
}

function calculateFutureTotals(records: Records, month: MonthKey, today: LocalDate): Totals {
  if (month > getMonthKey(today)) return calculateMonthTotals(records, month);
  return calculateTotals(listGroup(records, "days", month).filter(({ date }) => date > today));
}

function listGoalMonths(records: Records, months: readonly MonthKey[], today: LocalDate): GoalMonth[] {
  const { roleChanges, creditCapHours } = records.settings;
  return months.flatMap((month, index) => {
    const { goalHours } = getMonthRole(roleChanges, month);
    if (goalHours === 0) return [];
    const totals = calculateMonthTotals(records, month);
    const futureTotals = calculateFutureTotals(records, month, today);
    // The carry into a future month is not final.
    const hasCarry = index === 0 && month <= getMonthKey(today);
    return {
      month,
      goalMinutes: goalHours * MINUTES_PER_HOUR,
      capMinutes: getCapHours(creditCapHours, goalHours) * MINUTES_PER_HOUR,
      fieldMinutes: totals.minutes - futureTotals.minutes,
      carriedMinutes: hasCarry ? (calculateReportedHours(records, month)?.carriedMinutes ?? 0) : 0,
      creditMinutes: totals.creditMinutes - futureTotals.creditMinutes,
      futureMinutes: futureTotals.minutes + futureTotals.creditMinutes,
    };
  });
}

/** Returns undefined when none of `months`, which are consecutive, has a goal. */
export function calculateGoalProgress(
  records: Records,
  months: readonly MonthKey[],
  today: LocalDate,
): GoalProgress | undefined {
  const goalMonths = listGoalMonths(records, months, today);
  if (goalMonths.length === 0) return undefined;
  return {
    goalMonths,
    goalMinutes: sumBy(goalMonths, ({ goalMinutes }) => goalMinutes),
    fieldMinutes: sumBy(goalMonths, ({ fieldMinutes }) => fieldMinutes),
    carriedMinutes: sumBy(goalMonths, ({ carriedMinutes }) => carriedMinutes),
    creditMinutes: sumBy(goalMonths, ({ creditMinutes }) => creditMinutes),
    futureMinutes: sumBy(goalMonths, ({ futureMinutes }) => futureMinutes),
    countedMinutes: sumBy(goalMonths, (goalMonth) => calculateCountedMinutes(goalMonth)),
    expectedMinutes: sumBy(goalMonths, ({ month, goalMinutes }) =>
      Math.round(goalMinutes * calculateElapsedFraction(month, today)),
    ),
    isFinished: goalMonths.every(({ month }) => month < getMonthKey(today)),
  };
}

/**
 * Returns the progress toward the goal that a week's plan serves: that of the service year for a full-time pioneer,
 * and otherwise that of this year's next month with a goal.
 */
export function calculateCurrentGoalProgress(records: Records, today: LocalDate): GoalProgress | undefined {
  const { roleChanges } = records.settings;
  const yearMonths = listServiceYearMonths(getMonthKey(today));
  const goalMonth = yearMonths.find(
    (month) => month >= getMonthKey(today) && getMonthRole(roleChanges, month).goalHours > 0,
  );
  if (!goalMonth) return undefined;
  const hasYearGoal = isFullTimeRole(getMonthRole(roleChanges, goalMonth).role);
  return calculateGoalProgress(records, hasYearGoal ? yearMonths : [goalMonth], today);
}

/** Returns the part of `countedMinutes` that is credit. */
export function getCountedCreditMinutes({ countedMinutes, fieldMinutes, carriedMinutes }: GoalProgress): number {
  return countedMinutes - fieldMinutes - carriedMinutes;
}

/** Returns the first of `months` that has ended with a goal, but with neither time nor a sent report. */
export function findEmptyGoalMonth(
  records: Records,
  months: readonly MonthKey[],
  today: LocalDate,
): MonthKey | undefined {
  return listGoalMonths(records, months, today).find(
    ({ month, fieldMinutes, creditMinutes }) =>
      month < getMonthKey(today) && fieldMinutes + creditMinutes === 0 && !getMonthlyReport(records, month).submission,
  )?.month;
}
