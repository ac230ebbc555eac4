import type { Call } from "@/schemas/call";
import type { CallFilter } from "@/schemas/call-list-view";
import type { Placements } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { DoorKey } from "@/schemas/territory";
import type { Success, Undo, WriteFailure } from "@/types/result";
import { clearExcludingFilter, putCallFilter } from "@/utils/calls/call-filter";
import { toLocalDate } from "@/utils/common/local-date";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import { removeLinksToCall } from "@/utils/records/call-links";
import { getCallRecord, NOT_FOUND, putCallRecord, removeCallRecord } from "@/utils/records/call-records";
import { listRecords } from "@/utils/records/collections";
import { preserveLinkedStudies } from "@/utils/reports/bible-studies";
import { linkDoorToCall } from "@/utils/territories/door-attempts";
import type { VisitInput } from "@/utils/visits/visit-contribution";
import { putVisit, type VisitFailure } from "@/utils/visits/visits";

import type { ServiceContext } from "./service-context";

/** The fields of a call that the user edits. */
export type CallInput = Omit<Call, "id" | "lastVisit" | "createdAt" | "updatedAt" | "deleted">;

export type CallResult<Value = unknown> = Success<Value> | typeof NOT_FOUND | WriteFailure;

/**
 * Creates a call, and clears the list's filter if it would hide the call.
 * With `firstCallPlacements`, the same commit records a first call dated today. With `doorKey`, it links that door.
 */
export function createCall(
  { adapters, recordStore }: ServiceContext,
  input: CallInput,
  firstCallPlacements?: Placements,
  doorKey?: DoorKey,
): Promise<Success<{ callId: string }> | VisitFailure | WriteFailure> {
  const now = adapters.clock.getNow();
  const callId = adapters.generateId();
  const call: Call = {
    id: callId,
    ...input,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deleted: false,
  };

  return recordStore.commitChange((records): Success<{ records: Records; callId: string }> | VisitFailure => {
    const recordsWithCall = putCallRecord(clearExcludingFilter(records, call), { call, visits: [] });
    const updatedRecords = doorKey ? linkDoorToCall(recordsWithCall, doorKey, callId, now) : recordsWithCall;
    if (!firstCallPlacements) return { ok: true, records: updatedRecords, callId };
    const firstCall: VisitInput = {
      date: toLocalDate(now),
      outcome: "firstCall",
      notes: "",
      placements: firstCallPlacements,
      countAsReturnVisit: false,
      nextVisit: input.nextVisit,
      appointment: input.appointment,
    };
    const result = putVisit(updatedRecords, { id: adapters.generateId(), callId }, firstCall, now);
    return result.ok ? { ...result, callId } : result;
  });
}

/** Stores the changes that `getChanges` derives from the call as it is after all pending writes. */
export function changeCall(
  { adapters, recordStore }: ServiceContext,
  callId: string,
  getChanges: (call: Call) => Partial<Call>,
): Promise<CallResult> {
  return recordStore.commitChange((records) => {
    const callRecord = getCallRecord(records, callId);
    if (!callRecord) return NOT_FOUND;
    const call = {
      ...callRecord.call,
      ...getChanges(callRecord.call),
      updatedAt: adapters.clock.getNow().toISOString(),
    };
    // An open form or an undo can reference a custom publication that has since been deleted.
    if (call.study?.publicationId && !getPublicationCatalog(records.publications).has(call.study.publicationId)) {
      call.study = { ...call.study, publicationId: undefined };
    }
    return { ok: true, records: putCallRecord(records, { ...callRecord, call }) };
  });
}

export function updateCall(context: ServiceContext, callId: string, changes: Partial<CallInput>): Promise<CallResult> {
  return changeCall(context, callId, () => changes);
}

/** Marks the call deleted. `purgeDeletedCalls` removes it once Undo is no longer offered. */
export async function deleteCall(context: ServiceContext, callId: string): Promise<CallResult<{ undo: Undo }>> {
  const result = await changeCall(context, callId, () => ({ deleted: true }));
  return result.ok ? { ok: true, undo: () => changeCall(context, callId, () => ({ deleted: false })) } : result;
}

/** Removes the calls marked deleted, or only `onlyCallId` among them, with their visits and links. Day totals stay. */
export function purgeDeletedCalls(
  { recordStore }: ServiceContext,
  onlyCallId?: string,
): Promise<Success | WriteFailure> {
  return recordStore.commitChange(
    (records) => ({
      ok: true,
      records: listRecords(records.calls)
        .filter((call) => call.deleted && (onlyCallId === undefined || call.id === onlyCallId))
        .reduce(
          (updated, { id }) => removeLinksToCall(removeCallRecord(preserveLinkedStudies(updated, id), id), id),
          records,
        ),
    }),
    { isBackground: true },
  );
}

/** `update` receives the filter after all pending writes, so quick successive changes accumulate. */
export function updateCallFilter(
  { recordStore }: ServiceContext,
  update: (filter: CallFilter) => CallFilter,
): Promise<Success | WriteFailure> {
  return recordStore.commitChange((records) => ({
    ok: true,
    records: putCallFilter(records, update(records.settings.callFilter)),
  }));
}
