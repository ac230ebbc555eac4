import type { Schedule, Slot } from "@/schemas/appointment";
import type { Call } from "@/schemas/call";
import type { LocalDate } from "@/schemas/primitives";
import type { Study } from "@/schemas/study";
import type { Undo } from "@/types/result";
import type { Occurrence } from "@/utils/appointments/occurrences";
import {
  advanceSchedule,
  moveOccurrence,
  pickSchedule,
  setRepeatInterval,
  skipOccurrence,
} from "@/utils/appointments/schedule-changes";
import { getPauseChanges, getResumeChanges } from "@/utils/appointments/studies";
import { toLocalDate } from "@/utils/common/local-date";

import { changeCall, type CallResult } from "./calls";
import type { ServiceContext } from "./service-context";

export type UndoableCallResult = CallResult<{ undo: Undo }>;

/** Like `changeCall`. Its `undo` restores the changed fields together, unless one of them has been written since. */
async function changeCallWithUndo(
  context: ServiceContext,
  callId: string,
  getChanges: (call: Call, today: LocalDate) => Partial<Call>,
): Promise<UndoableCallResult> {
  let getInverseChanges = (_call: Call): Partial<Call> => ({});
  const result = await changeCall(context, callId, (previousCall) => {
    const changes = getChanges(previousCall, toLocalDate(context.adapters.clock.getNow()));
    const fieldNames = Object.keys(changes) as (keyof Call)[];
    getInverseChanges = (call) =>
      fieldNames.every((name) => call[name] === changes[name])
        ? Object.fromEntries(fieldNames.map((name) => [name, previousCall[name]]))
        : {};
    return changes;
  });
  return result.ok ? { ok: true, undo: () => changeCall(context, callId, getInverseChanges) } : result;
}

export function saveSchedule(context: ServiceContext, callId: string, schedule: Schedule): Promise<UndoableCallResult> {
  return changeCallWithUndo(context, callId, () => pickSchedule(schedule));
}

export function skipVisit(
  context: ServiceContext,
  callId: string,
  occurrence: Occurrence,
): Promise<UndoableCallResult> {
  return changeCallWithUndo(context, callId, (call, today) => skipOccurrence(call, occurrence, today));
}

export function moveVisit(
  context: ServiceContext,
  callId: string,
  occurrence: Occurrence,
  slot: Slot,
): Promise<UndoableCallResult> {
  return changeCallWithUndo(context, callId, (call, today) => moveOccurrence(call, occurrence, slot, today));
}

/** Makes the call a study or edits its study. `schedule` replaces the call's own in the same commit. */
export function saveStudy(
  context: ServiceContext,
  callId: string,
  details: Pick<Study, "publicationId" | "lesson">,
  schedule?: Schedule,
): Promise<UndoableCallResult> {
  return changeCallWithUndo(context, callId, ({ study }) => ({
    study: { ...study, ...details },
    ...(schedule && pickSchedule(schedule)),
  }));
}

export function setStudyPaused(
  context: ServiceContext,
  callId: string,
  isPaused: boolean,
): Promise<UndoableCallResult> {
  return changeCallWithUndo(context, callId, isPaused ? getPauseChanges : getResumeChanges);
}

/** Makes a study an ordinary call again. Its next visit stays, and no longer repeats. */
export function endStudy(context: ServiceContext, callId: string): Promise<UndoableCallResult> {
  return changeCallWithUndo(context, callId, (call) => ({ study: undefined, ...setRepeatInterval(call, undefined) }));
}

/** A restored series continues from today, so that the weeks in the archive do not become overdue. */
export function setCallArchived(
  context: ServiceContext,
  callId: string,
  isArchived: boolean,
): Promise<UndoableCallResult> {
  return changeCallWithUndo(context, callId, (call, today) => {
    if (isArchived) return { isArchived };
    return { isArchived: undefined, ...(call.appointment?.intervalWeeks && advanceSchedule(call, today)) };
  });
}
