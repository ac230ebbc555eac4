import { sum } from "es-toolkit/math/sum";

import { MS_PER_MINUTE } from "@/constants/time";
import type { LocalDate } from "@/schemas/primitives";
import type { RunningTimer } from "@/schemas/timer-state";
import { parseLocalDate, shiftDate, toLocalDate } from "@/utils/common/local-date";

export interface TimerPart {
  date: LocalDate;
  minutes: number;
}

/** Returns the displayed time of `timer`. A clock set before `startedAt` contributes 0. */
export function calculateElapsedMs(timer: RunningTimer, now: Date): number {
  return Math.max(0, now.getTime() - Date.parse(timer.startedAt)) + timer.accumulatedMs;
}

/**
 * Splits the time of `timer` over the local dates that it spans, omitting dates with 0 minutes.
 * Each part is the difference of two rounded running totals, so the parts add up to the rounded total.
 */
export function splitTimerByDate(timer: RunningTimer, now: Date): TimerPart[] {
  const getMinutesAt = (instant: Date): number => Math.round(calculateElapsedMs(timer, instant) / MS_PER_MINUTE);
  const totalMinutes = getMinutesAt(now);
  const parts: TimerPart[] = [];
  let date = toLocalDate(new Date(timer.startedAt));
  let assignedMinutes = 0;
  while (assignedMinutes < totalMinutes) {
    const nextDate = shiftDate(date, 1);
    const minutes = Math.min(totalMinutes, getMinutesAt(parseLocalDate(nextDate, "00:00"))) - assignedMinutes;
    if (minutes > 0) parts.push({ date, minutes });
    assignedMinutes += minutes;
    date = nextDate;
  }
  return parts;
}

export function sumTimerParts(parts: readonly TimerPart[]): number {
  return sum(parts.map((part) => part.minutes));
}
