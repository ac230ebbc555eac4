import { isEqual } from "es-toolkit/predicate/isEqual";

import type { Appointment, IntervalWeeks, Schedule, Slot } from "@/schemas/appointment";
import type { LocalDate } from "@/schemas/primitives";
import { getLaterDate, shiftDate } from "@/utils/common/local-date";

import { findOccurrenceFrom, getCurrentOccurrence, listOccurrences, type Occurrence } from "./occurrences";

/** Has both keys, so that spreading it over a call clears that call's schedule. */
export const EMPTY_SCHEDULE: Schedule = { nextVisit: undefined, appointment: undefined };

export function pickSchedule({ nextVisit, appointment }: Schedule): Schedule {
  return { nextVisit, appointment };
}

/** Returns `schedule` with `changes`. A field that is undefined, false or empty is not stored. */
export function updateAppointment({ nextVisit, appointment }: Schedule, changes: Appointment): Schedule {
  const entries = Object.entries({ ...appointment, ...changes }).filter(([, value]) => value && !isEqual(value, []));
  return { nextVisit, appointment: entries.length > 0 ? Object.fromEntries(entries) : undefined };
}

function isSameSlot(left: Slot, right: Slot): boolean {
  return left.date === right.date && left.time === right.time;
}

/** Makes `occurrence` the next visit, or clears the schedule without one. The series stays the same. */
function storeOccurrence(schedule: Schedule, occurrence: Occurrence | undefined): Schedule {
  if (!occurrence) return EMPTY_SCHEDULE;
  const { date, time, seriesSlot } = occurrence;
  const isMoved = schedule.appointment?.intervalWeeks !== undefined && !isSameSlot(occurrence, seriesSlot);
  return updateAppointment({ ...schedule, nextVisit: date }, { time, movedFrom: isMoved ? seriesSlot : undefined });
}

/** Drops every occurrence before `startDate`. */
export function advanceSchedule(schedule: Schedule, startDate: LocalDate): Schedule {
  return storeOccurrence(schedule, findOccurrenceFrom(schedule, startDate));
}

/** Makes today's occurrence, which stands for the missed ones, the next visit. Without one, nothing changes. */
export function storeCurrentOccurrence(schedule: Schedule, today: LocalDate): Schedule {
  return storeOccurrence(schedule, getCurrentOccurrence(schedule, today));
}

/** Puts the next visit at `slot`, and starts any series again from there. Exceptions apply to the dates that remain. */
export function restartSchedule(schedule: Schedule, { date, time }: Slot): Schedule {
  return updateAppointment({ ...schedule, nextVisit: date }, { time, movedFrom: undefined });
}

/** Starts a series at the next visit or, without `intervalWeeks`, ends the series with it. */
export function setRepeatInterval(schedule: Schedule, intervalWeeks: IntervalWeeks | undefined): Schedule {
  return updateAppointment(schedule, { intervalWeeks, movedFrom: undefined, exceptions: undefined });
}

/** Replaces the exception of `occurrence`. Exceptions that lie wholly in the past are dropped. */
function putException(
  schedule: Schedule,
  occurrence: Occurrence,
  movedTo: Slot | undefined,
  today: LocalDate,
): Schedule {
  if (schedule.appointment?.intervalWeeks === undefined) return pickSchedule(schedule);
  const seriesDate = occurrence.seriesSlot.date;
  const otherExceptions = (schedule.appointment?.exceptions ?? []).filter(
    (other) => other.seriesDate !== seriesDate && getLaterDate(other.seriesDate, other.movedTo?.date ?? "") >= today,
  );
  return updateAppointment(schedule, { exceptions: [...otherExceptions, { seriesDate, ...(movedTo && { movedTo }) }] });
}

/** Returns whether `occurrence` is the stored one, or today's, which stands for the missed ones before it. */
function isCurrentOccurrence(schedule: Schedule, { date }: Occurrence, today: LocalDate): boolean {
  return date === schedule.nextVisit || date <= today;
}

/** Removes one occurrence, and leaves the rest of its series. */
export function skipOccurrence(schedule: Schedule, occurrence: Occurrence, today: LocalDate): Schedule {
  return isCurrentOccurrence(schedule, occurrence, today)
    ? advanceSchedule(schedule, getLaterDate(shiftDate(occurrence.date, 1), today))
    : putException(schedule, occurrence, undefined, today);
}

/** Moves one occurrence to `slot`, which must be within `getMoveRange`, and leaves the rest of its series. */
export function moveOccurrence(schedule: Schedule, occurrence: Occurrence, slot: Slot, today: LocalDate): Schedule {
  return isCurrentOccurrence(schedule, occurrence, today)
    ? storeOccurrence(schedule, { ...slot, seriesSlot: occurrence.seriesSlot })
    : putException(schedule, occurrence, slot, today);
}

/** Returns the dates to which `occurrence` can move: none in the past, and none at or beyond its neighbours. */
export function getMoveRange(
  schedule: Schedule,
  occurrence: Occurrence,
  today: LocalDate,
): { minimumDate: LocalDate; maximumDate: LocalDate | undefined } {
  const previous = isCurrentOccurrence(schedule, occurrence, today)
    ? undefined
    : listOccurrences(schedule, today, shiftDate(occurrence.date, -1)).at(-1);
  const following = findOccurrenceFrom(schedule, shiftDate(getLaterDate(occurrence.date, today), 1));
  return {
    minimumDate: previous ? shiftDate(previous.date, 1) : today,
    maximumDate: following && shiftDate(following.date, -1),
  };
}
