import { isEqual } from "es-toolkit/predicate/isEqual";

import type { Appointment, Schedule } from "@/schemas/appointment";
import type { Call } from "@/schemas/call";
import type { CallRecord } from "@/schemas/records";
import type { CallPlan, Visit } from "@/schemas/visit";
import { pickSchedule, updateAppointment } from "@/utils/appointments/schedule-changes";
import { upsertById } from "@/utils/common/upsert-by-id";

import { resolveSchedule } from "./next-visit";
import type { VisitInput } from "./visit-contribution";
import { isNewestVisit, sortVisitsNewestFirst } from "./visit-dates";

type PlanChange = NonNullable<Visit["planChange"]>;

function getCallPlan(call: Call): CallPlan {
  return { ...pickSchedule(call), lesson: call.study?.lesson };
}

function putCallPlan(call: Call, { nextVisit, appointment, lesson }: CallPlan): Call {
  return { ...call, nextVisit, appointment, ...(call.study && { study: { ...call.study, lesson } }) };
}

/** A stored record has no undefined keys after a restart, so plans are compared as they are stored. */
function isSameValue(left: unknown, right: unknown): boolean {
  return isEqual(JSON.parse(JSON.stringify([left])), JSON.parse(JSON.stringify([right])));
}

/** Applies `change` to each field of `plan` that still has its `before` value. A moved visit keeps its details. */
function applyPlanChange(plan: CallPlan, { before, after }: PlanChange): CallPlan {
  const lesson = plan.lesson === before.lesson ? after.lesson : plan.lesson;
  const isMoved =
    plan.nextVisit !== before.nextVisit || !isSameValue(plan.appointment?.movedFrom, before.appointment?.movedFrom);
  if (isMoved) return { ...plan, lesson };
  if (after.nextVisit === undefined) return { lesson };

  const fieldNames = Object.keys({ ...before.appointment, ...after.appointment }) as (keyof Appointment)[];
  const changes = fieldNames
    .filter((name) => isSameValue(plan.appointment?.[name], before.appointment?.[name]))
    .map((name) => [name, after.appointment?.[name]] as const);
  return { ...updateAppointment({ ...plan, nextVisit: after.nextVisit }, Object.fromEntries(changes)), lesson };
}

/** Applies `change` to what followed `visit`: the starting point of the next visit that changed the plan, or the call. */
function applyAfterVisit({ call, visits }: CallRecord, visit: Visit, change: PlanChange): CallRecord {
  const newestFirst = sortVisitsNewestFirst(visits);
  const visitIndex = newestFirst.findIndex(({ id }) => id === visit.id);
  const successor = newestFirst.slice(0, visitIndex).findLast(({ planChange }) => planChange);
  if (!successor?.planChange) return { call: putCallPlan(call, applyPlanChange(getCallPlan(call), change)), visits };

  const planChange = { ...successor.planChange, before: applyPlanChange(successor.planChange.before, change) };
  return { call, visits: upsertById(visits, { ...successor, planChange }) };
}

/** Reverses the `planChange` of `visit`, which must be in `callRecord`. What was changed since then survives. */
export function revertPlanChange(callRecord: CallRecord, visit: Visit): CallRecord {
  const { planChange } = visit;
  if (!planChange) return callRecord;
  return applyAfterVisit(callRecord, visit, { before: planChange.after, after: planChange.before });
}

/** Reverses `revertPlanChange`. */
export function reapplyPlanChange(callRecord: CallRecord, visit: Visit): CallRecord {
  return visit.planChange ? applyAfterVisit(callRecord, visit, visit.planChange) : callRecord;
}

/**
 * Returns the schedule after the edit `input` of the newest visit. `baseCall` is `call` without that visit's change.
 * A schedule that only followed from the visit follows the edit. One that the user chose stays, unless it is now past.
 */
function resolveEditedSchedule(call: Call, baseCall: Call, input: VisitInput, storedVisit: Visit): Schedule {
  const schedule = pickSchedule(call);
  if (isSameValue(schedule, resolveSchedule(baseCall, storedVisit))) return resolveSchedule(baseCall, input);
  const isPast = input.date !== storedVisit.date && (call.nextVisit ?? input.date) < input.date;
  return isPast ? resolveSchedule(call, input) : schedule;
}

function calculatePlan(callRecord: CallRecord, baseCall: Call, input: VisitInput, storedVisit?: Visit): CallPlan {
  const { call } = callRecord;
  const isStudy = input.outcome === "study" && call.study !== undefined;
  const lesson = isStudy ? (input.nextLesson ?? call.study?.lesson) : baseCall.study?.lesson;
  if (input.nextVisit === null) return { lesson };
  if (input.nextVisit !== undefined) return { nextVisit: input.nextVisit, appointment: input.appointment, lesson };

  const schedule =
    storedVisit && isNewestVisit(callRecord, storedVisit.id, storedVisit)
      ? resolveEditedSchedule(call, baseCall, input, storedVisit)
      : resolveSchedule(call, input);
  return { ...schedule, lesson };
}

/** Stores `visit`, made from `input`, and updates the call's plan. Only the newest answered visit sets that plan. */
export function putVisitWithPlan(callRecord: CallRecord, visit: Visit, input: VisitInput): CallRecord {
  const storedVisit = callRecord.visits.find(({ id }) => id === visit.id);
  const baseRecord = storedVisit ? revertPlanChange(callRecord, storedVisit) : callRecord;
  const withVisit = ({ call, visits }: CallRecord, planChange: PlanChange | undefined): CallRecord => ({
    call,
    visits: upsertById(visits, { ...visit, planChange }),
  });

  if (!isNewestVisit(callRecord, visit.id, visit)) {
    const wasNewest = storedVisit !== undefined && isNewestVisit(callRecord, storedVisit.id, storedVisit);
    const isReverted = wasNewest || visit.outcome === "notAtHome";
    return isReverted ? withVisit(baseRecord, undefined) : withVisit(callRecord, storedVisit?.planChange);
  }

  const after = calculatePlan(callRecord, baseRecord.call, input, storedVisit);
  if (isSameValue(after, getCallPlan(callRecord.call))) return withVisit(callRecord, storedVisit?.planChange);
  const call = putCallPlan(callRecord.call, after);
  return withVisit({ ...baseRecord, call }, { before: getCallPlan(baseRecord.call), after });
}
