import type { Call } from "@/schemas/call";
import type { LocalDate } from "@/schemas/primitives";

import { advanceSchedule, EMPTY_SCHEDULE, pickSchedule } from "./schedule-changes";

/** Returns whether `call` is a Bible study that is not paused. */
export function isStudying({ study }: Pick<Call, "study">): boolean {
  return study !== undefined && study.pausedSchedule === undefined;
}

/** Returns the changes that pause the study of `call`. */
export function getPauseChanges(call: Call): Partial<Call> {
  if (!isStudying(call)) return {};
  return { ...EMPTY_SCHEDULE, study: { ...call.study, pausedSchedule: pickSchedule(call) } };
}

/** Returns the changes that resume the study of `call`. The weeks of the pause do not become overdue. */
export function getResumeChanges({ study }: Call, today: LocalDate): Partial<Call> {
  if (!study?.pausedSchedule) return {};
  const { pausedSchedule, ...resumedStudy } = study;
  const schedule = advanceSchedule(pausedSchedule, today);
  return { study: resumedStudy, ...(schedule.nextVisit !== undefined && schedule) };
}
