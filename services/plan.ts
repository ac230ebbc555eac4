import { clamp } from "es-toolkit/math/clamp";

import { MAX_MINUTES_PER_DAY } from "@/schemas/limits";
import type { AwayRange, Plan } from "@/schemas/plan";
import type { LocalDate } from "@/schemas/primitives";
import type { Success, Undo, WriteFailure } from "@/types/result";
import { toLocalDate } from "@/utils/common/local-date";
import { applyDayDraft, type DayDraft } from "@/utils/day-editor/day-draft";
import type { DayLimitFailure } from "@/utils/day-editor/day-entries";
import { getPlannedMinutes } from "@/utils/plan/day-plan";
import { applyPlanChanges, createAwayChanges, createDayPlanChanges, type PlanChanges } from "@/utils/plan/plan-changes";

import type { ServiceContext } from "./service-context";

type PlanChangeResult = Success<{ undo: Undo }> | WriteFailure;

function addMinutes(minutes: number, difference: number): number {
  return clamp(minutes + difference, 0, MAX_MINUTES_PER_DAY);
}

async function updatePlan(
  context: ServiceContext,
  createChanges: (plan: Plan) => PlanChanges,
): Promise<PlanChangeResult> {
  const today = toLocalDate(context.adapters.clock.getNow());
  const result = await context.recordStore.commitChange((records) => {
    const { plan, inverseChanges } = applyPlanChanges(records.settings, createChanges(records.settings), today);
    return { ok: true as const, records: { ...records, settings: { ...records.settings, ...plan } }, inverseChanges };
  });
  return result.ok ? { ok: true, undo: () => updatePlan(context, () => result.inverseChanges) } : result;
}

/** Sets the usual minutes of the weekdays whose indexes `weekdayMinutes` has. */
export function setWeekdayPlans(
  context: ServiceContext,
  weekdayMinutes: Record<number, number>,
): Promise<PlanChangeResult> {
  return updatePlan(context, () => ({ weekdayMinutes }));
}

/** Adds `difference` to the stored minutes, so that each of several quick taps counts. */
export function adjustWeekdayPlan(
  context: ServiceContext,
  weekdayIndex: number,
  difference: number,
): Promise<PlanChangeResult> {
  return updatePlan(context, ({ weekPlanMinutes }) => {
    const minutes = addMinutes(weekPlanMinutes[weekdayIndex] ?? 0, difference);
    return { weekdayMinutes: { [weekdayIndex]: minutes } };
  });
}

/** Stores `edited` as `saveDay` does, except that its field time becomes the plan of `date`. */
export function saveDayAsPlan(
  { adapters, recordStore }: ServiceContext,
  date: LocalDate,
  initial: DayDraft,
  edited: DayDraft,
): Promise<Success | DayLimitFailure | WriteFailure> {
  const now = adapters.clock.getNow();
  return recordStore.commitChange((records) => {
    const changes = createDayPlanChanges(records.settings, date, edited.figures.minutes);
    const { plan } = applyPlanChanges(records.settings, changes, toLocalDate(now));
    const plannedRecords = { ...records, settings: { ...records.settings, ...plan } };
    return applyDayDraft(plannedRecords, date, initial, { ...edited, figures: { ...edited.figures, minutes: 0 } }, now);
  });
}

/** Adds `difference` to the stored plan of `date`. */
export function adjustDayPlan(context: ServiceContext, date: LocalDate, difference: number): Promise<PlanChangeResult> {
  return updatePlan(context, (plan) =>
    createDayPlanChanges(plan, date, addMinutes(getPlannedMinutes(plan, date), difference)),
  );
}

export function saveAwayRange(
  context: ServiceContext,
  range: AwayRange,
  replacedRange?: AwayRange,
): Promise<PlanChangeResult> {
  return updatePlan(context, (plan) => createAwayChanges(plan, range, replacedRange));
}

export function deleteAwayRange(context: ServiceContext, range: AwayRange): Promise<PlanChangeResult> {
  return updatePlan(context, () => ({ removedRange: range }));
}
