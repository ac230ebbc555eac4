import type { Call } from "@/schemas/call";
import type { CallRecord, Records } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import type { Failure } from "@/types/result";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";

import { listGroup, listRecords, putGroup, putRecord } from "./collections";

type CallCollections = Pick<Records, "calls" | "visits">;

/** The record no longer exists. */
export const NOT_FOUND: Failure<"notFound"> = { ok: false, reason: "notFound" };

// These are cached by reference, so that store selectors can return them.
const joinVisits = memoizeByReference((call: Call) =>
  memoizeByReference((visits: readonly Visit[]): CallRecord => ({ call, visits })),
);
const filterRetainedCalls = memoizeByReference((calls: Records["calls"]): readonly Call[] =>
  listRecords(calls).filter(({ deleted }) => !deleted),
);
const filterActiveCalls = memoizeByReference((calls: Records["calls"]): readonly Call[] =>
  filterRetainedCalls(calls).filter(({ isArchived }) => !isArchived),
);
const joinRetainedCalls = memoizeByReference((calls: Records["calls"]) =>
  memoizeByReference((visits: Records["visits"]): readonly CallRecord[] =>
    filterRetainedCalls(calls).map((call) => joinVisits(call)(listGroup({ visits }, "visits", call.id))),
  ),
);

/** Returns the record of `callId`, even when it is marked deleted. */
export function getCallRecord(records: CallCollections, callId: string): CallRecord | undefined {
  const [call] = listGroup(records, "calls", callId);
  return call && joinVisits(call)(listGroup(records, "visits", callId));
}

export function putCallRecord(records: Records, { call, visits }: CallRecord): Records {
  const recordsWithCall = putRecord(records, "calls", call);
  const areVisitsStored = visits === listGroup(records, "visits", call.id);
  return areVisitsStored ? recordsWithCall : putGroup(recordsWithCall, "visits", call.id, visits);
}

export function removeCallRecord(records: Records, callId: string): Records {
  return putGroup(putGroup(records, "calls", callId, []), "visits", callId, []);
}

/** Returns the records of `listRetainedCalls`. The array is stable until a call or a visit changes. */
export function listRetainedCallRecords({ calls, visits }: CallCollections): readonly CallRecord[] {
  return joinRetainedCalls(calls)(visits);
}

/** Returns the calls that are not marked deleted, archived ones included. The array is stable until a call changes. */
export function listRetainedCalls({ calls }: Pick<Records, "calls">): readonly Call[] {
  return filterRetainedCalls(calls);
}

/** Returns the calls of the list, the map, routes and reminders: those that are neither deleted nor archived. */
export function listActiveCalls({ calls }: Pick<Records, "calls">): readonly Call[] {
  return filterActiveCalls(calls);
}

/** Returns the calls of `callIds` that exist and are not marked deleted. */
export function findActiveCalls(records: Pick<Records, "calls">, callIds: readonly string[]): Call[] {
  return callIds.flatMap((callId) => listGroup(records, "calls", callId)).filter((call) => !call.deleted);
}
