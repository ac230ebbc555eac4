import { minBy } from "es-toolkit/array/minBy";

import { DAYS_PER_WEEK } from "@/constants/time";
import { INTERVAL_WEEK_COUNTS, type IntervalWeeks, type Schedule } from "@/schemas/appointment";
import type { Call } from "@/schemas/call";
import type { LocalDate } from "@/schemas/primitives";
import type { CallRecord } from "@/schemas/records";
import type { Visit, VisitOutcome } from "@/schemas/visit";
import {
  advanceSchedule,
  EMPTY_SCHEDULE,
  pickSchedule,
  updateAppointment,
} from "@/utils/appointments/schedule-changes";
import { isStudying } from "@/utils/appointments/studies";
import { countDaysBetween, getLaterDate, shiftDate } from "@/utils/common/local-date";

import { listAnsweredVisits } from "./visit-dates";

/** A gap outside this range of days is not a habit. */
const MIN_USUAL_GAP_DAYS = 4;
const MAX_USUAL_GAP_DAYS = 35;

type HeldVisit = Pick<Visit, "date" | "outcome">;

/**
 * Returns whether `visit` replaces the call's next visit: that was due, or is at most half an interval away, counted
 * from its date or from the one that it was moved from. An earlier visit is an extra one.
 */
function isNextVisitFulfilled(call: Call, { date, outcome }: HeldVisit, intervalWeeks: number | undefined): boolean {
  if (call.nextVisit === undefined || call.nextVisit <= date) return true;
  if (intervalWeeks === undefined || (isStudying(call) && outcome !== "study")) return false;
  const seriesDate = call.appointment?.movedFrom?.date ?? call.nextVisit;
  return [call.nextVisit, seriesDate].some(
    (plannedDate) => Math.abs(countDaysBetween(date, plannedDate)) <= (intervalWeeks * DAYS_PER_WEEK) / 2,
  );
}

/** Returns the call's schedule after the answered `visit`: a series advances, and a single due date is cleared. */
export function resolveSchedule(call: Call, visit: HeldVisit): Schedule {
  if (!isNextVisitFulfilled(call, visit, call.appointment?.intervalWeeks)) return pickSchedule(call);
  const startDate = shiftDate(getLaterDate(visit.date, call.nextVisit ?? visit.date), 1);
  return advanceSchedule(updateAppointment(call, { topic: undefined }), startDate);
}

/** Returns the date `weekCount` weeks after `baseDate`, or after `today` when that would be in the past. */
export function getPresetDate(baseDate: LocalDate, weekCount: number, today: LocalDate): LocalDate {
  const date = shiftDate(baseDate, weekCount * DAYS_PER_WEEK);
  return date < today ? shiftDate(today, weekCount * DAYS_PER_WEEK) : date;
}

export function getUsualOutcome({ call, visits }: CallRecord): VisitOutcome {
  const isStudy = call.study ? isStudying(call) : listAnsweredVisits(visits)[0]?.outcome === "study";
  return isStudy ? "study" : "returnVisit";
}

/** Returns the preset nearest to the gap that was planned after the last visit or, without a plan, that preceded it. */
export function findUsualInterval({ call, visits }: CallRecord): IntervalWeeks | undefined {
  const [endDate, startDate] = [call.nextVisit ?? [], listAnsweredVisits(visits).map(({ date }) => date)].flat();
  if (startDate === undefined || endDate === undefined) return undefined;
  const gapDays = countDaysBetween(startDate, endDate);
  if (gapDays < MIN_USUAL_GAP_DAYS || gapDays > MAX_USUAL_GAP_DAYS) return undefined;
  return minBy(INTERVAL_WEEK_COUNTS, (weekCount) => Math.abs(weekCount * DAYS_PER_WEEK - gapDays));
}

/**
 * Returns the schedule to offer with a new `visit`. Without a series or a paused study, it books the usual interval,
 * unless that is past.
 */
export function proposeSchedule(callRecord: CallRecord, visit: HeldVisit, today: LocalDate): Schedule {
  const { call } = callRecord;
  if (call.appointment?.intervalWeeks !== undefined || call.study?.pausedSchedule) return resolveSchedule(call, visit);

  const isStudy = visit.outcome === "study";
  const weekCount = findUsualInterval(callRecord) ?? (isStudy ? 1 : undefined);
  if (!isNextVisitFulfilled(call, visit, isStudy ? weekCount : undefined)) return pickSchedule(call);
  if (weekCount === undefined) return EMPTY_SCHEDULE;
  const nextVisit = shiftDate(getLaterDate(visit.date, call.nextVisit ?? visit.date), weekCount * DAYS_PER_WEEK);
  if (nextVisit < today) return EMPTY_SCHEDULE;
  return updateAppointment({ ...call, nextVisit }, { topic: undefined });
}
