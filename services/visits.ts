import type { LocalDate } from "@/schemas/primitives";
import type { Success, Undo, WriteFailure } from "@/types/result";
import { getDayPart } from "@/utils/common/day-part";
import { toLocalDate, toLocalTime } from "@/utils/common/local-date";
import { getCallRecord, NOT_FOUND } from "@/utils/records/call-records";
import { proposeSchedule } from "@/utils/visits/next-visit";
import { isCountedAsReturnVisit, isCountedByDefault, type VisitInput } from "@/utils/visits/visit-contribution";
import { putVisit, removeVisit, restoreVisit, type VisitFailure, type VisitKey } from "@/utils/visits/visits";

import type { ServiceContext } from "./service-context";

type VisitResult<Value = unknown> = Success<Value> | VisitFailure | WriteFailure;

export function updateVisit(
  { adapters, recordStore }: ServiceContext,
  key: VisitKey,
  input: VisitInput,
): Promise<VisitResult> {
  return recordStore.commitChange((records) => putVisit(records, key, input, adapters.clock.getNow()));
}

export async function addVisit(
  context: ServiceContext,
  callId: string,
  input: VisitInput,
): Promise<VisitResult<{ key: VisitKey }>> {
  const key = { id: context.adapters.generateId(), callId };
  const result = await updateVisit(context, key, input);
  return result.ok ? { ok: true, key } : result;
}

export async function deleteVisit(
  { adapters, recordStore }: ServiceContext,
  key: VisitKey,
): Promise<VisitResult<{ undo: Undo }>> {
  const result = await recordStore.commitChange((records) => removeVisit(records, key, adapters.clock.getNow()));
  if (!result.ok) return result;
  return {
    ok: true,
    undo: () => recordStore.commitChange((records) => restoreVisit(records, result, adapters.clock.getNow())),
  };
}

export async function recordNotAtHome(context: ServiceContext, callId: string): Promise<VisitResult<{ undo: Undo }>> {
  const now = context.adapters.clock.getNow();
  const result = await addVisit(context, callId, {
    date: toLocalDate(now),
    outcome: "notAtHome",
    dayPart: getDayPart(toLocalTime(now)),
    notes: "",
    placements: {},
    countAsReturnVisit: false,
  });
  return result.ok ? { ok: true, undo: () => deleteVisit(context, result.key) } : result;
}

/** Records a study of the current lesson today, and books the next one. */
export async function recordStudy(
  context: ServiceContext,
  callId: string,
): Promise<VisitResult<{ nextVisit: LocalDate | undefined; undo: Undo }>> {
  const { adapters, recordStore } = context;
  const key = { id: adapters.generateId(), callId };
  const result = await recordStore.commitChange((records) => {
    const callRecord = getCallRecord(records, callId);
    if (!callRecord) return NOT_FOUND;
    const now = adapters.clock.getNow();
    const date = toLocalDate(now);
    const input: VisitInput = {
      date,
      outcome: "study",
      lesson: callRecord.call.study?.lesson,
      notes: "",
      placements: {},
      countAsReturnVisit: isCountedByDefault(records, date, date),
      ...proposeSchedule(callRecord, { date, outcome: "study" }, date),
    };
    return putVisit(records, key, input, now);
  });
  if (!result.ok) return result;
  const nextVisit = getCallRecord(result.records, callId)?.call.nextVisit;
  return { ok: true, nextVisit, undo: () => deleteVisit(context, key) };
}

/** Sets the lesson that follows the study `key`. It becomes part of that visit, so deleting the visit reverses it. */
export function setNextLesson(
  { adapters, recordStore }: ServiceContext,
  key: VisitKey,
  nextLesson: number,
): Promise<VisitResult> {
  return recordStore.commitChange((records) => {
    const visit = getCallRecord(records, key.callId)?.visits.find(({ id }) => id === key.id);
    if (!visit) return NOT_FOUND;
    const input = { ...visit, countAsReturnVisit: isCountedAsReturnVisit(visit), nextLesson };
    return putVisit(records, key, input, adapters.clock.getNow());
  });
}
