import { DAYS_PER_WEEK } from "@/constants/time";
import type { Schedule, Slot } from "@/schemas/appointment";
import type { LocalDate } from "@/schemas/primitives";
import { countDaysBetween, shiftDate } from "@/utils/common/local-date";

/** One planned visit of a schedule. */
export interface Occurrence extends Slot {
  /** Where the series puts it. It differs from `date` and `time` after a move. */
  seriesSlot: Slot;
}

/** Returns the occurrence that the call stores as its `nextVisit`. */
export function getStoredOccurrence({ nextVisit, appointment }: Schedule): Occurrence | undefined {
  if (nextVisit === undefined) return undefined;
  const slot = { date: nextVisit, time: appointment?.time };
  return { ...slot, seriesSlot: appointment?.movedFrom ?? slot };
}

/** Yields the occurrences dated `startDate` or later, in order. It never ends for a repeating schedule. */
export function* generateOccurrences(schedule: Schedule, startDate: LocalDate): Generator<Occurrence, undefined> {
  const stored = getStoredOccurrence(schedule);
  if (!stored) return;
  if (stored.date >= startDate) yield stored;

  const { intervalWeeks, exceptions = [] } = schedule.appointment ?? {};
  if (intervalWeeks === undefined) return;
  const intervalDays = intervalWeeks * DAYS_PER_WEEK;
  const anchor = stored.seriesSlot;
  // An occurrence can be moved past skipped ones, so an exception before `startDate` may still be dated after it.
  const scanStartDate = exceptions.reduce((date, { seriesDate }) => (seriesDate < date ? seriesDate : date), startDate);
  const firstIndex = Math.max(1, Math.ceil(countDaysBetween(anchor.date, scanStartDate) / intervalDays));

  for (let index = firstIndex; ; index++) {
    const seriesSlot = { date: shiftDate(anchor.date, index * intervalDays), time: anchor.time };
    const exception = exceptions.find(({ seriesDate }) => seriesDate === seriesSlot.date);
    const slot = exception ? exception.movedTo : seriesSlot;
    if (slot && slot.date > stored.date && slot.date >= startDate)
      yield { date: slot.date, time: slot.time, seriesSlot };
  }
}

/** Returns the first occurrence dated `startDate` or later. */
export function findOccurrenceFrom(schedule: Schedule, startDate: LocalDate): Occurrence | undefined {
  return generateOccurrences(schedule, startDate).next().value;
}

/** Returns the occurrences from `startDate` to `endDate`, both included. */
export function listOccurrences(schedule: Schedule, startDate: LocalDate, endDate: LocalDate): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const occurrence of generateOccurrences(schedule, startDate)) {
    if (occurrence.date > endDate) break;
    occurrences.push(occurrence);
  }
  return occurrences;
}

/** Returns the occurrence to act on: today's, which stands for any missed ones, or else the stored one. */
export function getCurrentOccurrence(schedule: Schedule, today: LocalDate): Occurrence | undefined {
  return listOccurrences(schedule, today, today)[0] ?? getStoredOccurrence(schedule);
}
