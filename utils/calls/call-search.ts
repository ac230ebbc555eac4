import type { CallRecord } from "@/schemas/records";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";
import { filterBySearchQuery, normalizeSearchText } from "@/utils/common/search-text";

const getSearchText = memoizeByReference(({ call, visits }: CallRecord) =>
  normalizeSearchText(
    [call.name, call.address, call.phoneNote, call.notes, ...visits.map((visit) => visit.notes)].join("\n"),
  ),
);

/** Returns the calls whose name, address or notes contain every word of `query`, ignoring case and accents. */
export function searchCalls(callRecords: readonly CallRecord[], query: string): readonly CallRecord[] {
  return filterBySearchQuery(callRecords, query, getSearchText);
}
