import type { Call, Coordinates } from "@/schemas/call";
import type { CallSortOrder } from "@/schemas/call-list-view";
import type { CallRecord } from "@/schemas/records";
import { searchCalls, sortByRank } from "@/utils/calls/call-search";
import { sortCalls } from "@/utils/calls/call-sort";
import {
  getCallRecord,
  listRetainedCallRecords,
  listActiveCalls,
  listRetainedCalls,
} from "@/utils/records/call-records";

import { useRecords } from "./use-records";

/** Returns the calls that are neither deleted nor archived, in no particular order. */
export function useActiveCalls(): readonly Call[] {
  return useRecords((records) => listActiveCalls(records));
}

/** Returns the calls that are not deleted, archived ones included. */
export function useRetainedCalls(): readonly Call[] {
  return useRecords(listRetainedCalls);
}

/** Returns the record of `callId` until it is purged. */
export function useCallRecord(callId: string | undefined): CallRecord | undefined {
  return useRecords((records) => (callId === undefined ? undefined : getCallRecord(records, callId)));
}

/**
 * Returns the active calls in `sortOrder` or, for a `query`, the calls that match it, archived ones included, by rank.
 * Pass a deferred `query`, so that the search never delays a keystroke.
 */
export function useSearchedCalls(query: string, sortOrder: CallSortOrder, origin?: Coordinates): readonly Call[] {
  const calls = useRetainedCalls();
  const callRecords = useRecords((records) => listRetainedCallRecords(records));
  const sortedCalls = sortCalls(calls, sortOrder, origin);
  if (query.trim() === "") return sortedCalls.filter(({ isArchived }) => !isArchived);
  const matchingCalls = new Set(searchCalls(callRecords, query).map(({ call }) => call));
  return sortByRank(
    sortedCalls.filter((call) => matchingCalls.has(call)),
    query,
  );
}
