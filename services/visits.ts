import type { Success, Undo, WriteFailure } from "@/types/result";
import { toLocalDate } from "@/utils/common/local-date";
import type { VisitInput } from "@/utils/visits/visit-contribution";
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
  const date = toLocalDate(context.adapters.clock.getNow());
  const result = await addVisit(context, callId, {
    date,
    outcome: "notAtHome",
    notes: "",
    placements: {},
    countAsReturnVisit: false,
  });
  return result.ok ? { ok: true, undo: () => deleteVisit(context, result.key) } : result;
}
