import type { Call, Coordinates } from "@/schemas/call";
import type { CallSortOrder } from "@/schemas/call-list-view";
import type { CallRecord } from "@/schemas/records";
import { searchCalls } from "@/utils/calls/call-search";
import { sortCalls } from "@/utils/calls/call-sort";
import { getCallRecord, listActiveCallRecords, listActiveCalls } from "@/utils/records/call-records";

import { useRecords } from "./use-records";

/** Returns the calls that are not deleted, in no particular order. */
export function useActiveCalls(): readonly Call[] {
  return useRecords((records) => listActiveCalls(records));
}

/** Returns the record of `callId` until it is purged. */
export function useCallRecord(callId: string | undefined): CallRecord | undefined {
  return useRecords((records) => (callId === undefined ? undefined : getCallRecord(records, callId)));
}

/**
 * Returns the active calls that match `query`, in `sortOrder`. A new `query` does not sort them again.
 * Pass a deferred `query`, so that the search never delays a keystroke.
 */
export function useSearchedCalls(query: string, sortOrder: CallSortOrder, origin?: Coordinates): readonly Call[] {
  const calls = useActiveCalls();
  const callRecords = useRecords((records) => listActiveCallRecords(records));
  const sortedCalls = sortCalls(calls, sortOrder, origin);
  if (query === "") return sortedCalls;
  const matchingCalls = new Set(searchCalls(callRecords, query).map(({ call }) => call));
  return sortedCalls.filter((call) => matchingCalls.has(call));
}
