import { z } from "zod";

import { scheduleSchema, type Schedule, type Slot } from "@/schemas/appointment";
import type { LocalDate } from "@/schemas/primitives";

import { getStoredOccurrence } from "./occurrences";
import { moveOccurrence, restartSchedule, updateAppointment } from "./schedule-changes";

/** Whether a new date or time applies to the next visit alone, or to its whole series. */
export const MOVE_SCOPES = ["single", "series"] as const;
export type MoveScope = (typeof MOVE_SCOPES)[number];

/** Validates a schedule as one field. `ScheduleFields` shows the errors of its parts. */
export const scheduleFieldSchema = z.custom<Schedule>((value) => scheduleSchema.safeParse(value).success);

function isSameSeries(schedule: Schedule, initialSchedule: Schedule): boolean {
  const intervalWeeks = initialSchedule.appointment?.intervalWeeks;
  return intervalWeeks !== undefined && schedule.appointment?.intervalWeeks === intervalWeeks;
}

/** Returns whether the next visit of the series in `initialSchedule` has another date or time in `schedule`. */
export function isSeriesMoved(schedule: Schedule, initialSchedule: Schedule): boolean {
  return (
    isSameSeries(schedule, initialSchedule) &&
    (schedule.nextVisit !== initialSchedule.nextVisit ||
      schedule.appointment?.time !== initialSchedule.appointment?.time)
  );
}

interface SlotChange {
  schedule: Schedule;
  initialSchedule: Schedule;
  slot: Slot;
  scope: MoveScope;
  today: LocalDate;
}

/** Returns the edited `schedule` with its next visit at `slot`. A series that the edit created always moves whole. */
export function changeSlot({ schedule, initialSchedule, slot, scope, today }: SlotChange): Schedule {
  const occurrence = getStoredOccurrence(initialSchedule);
  if (scope === "series" || !occurrence || !isSameSeries(schedule, initialSchedule))
    return restartSchedule(schedule, slot);
  const { topic, remind } = schedule.appointment ?? {};
  return updateAppointment(moveOccurrence(initialSchedule, occurrence, slot, today), { topic, remind });
}
