import type { CallRecord } from "@/schemas/records";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";
import { filterBySearchQuery, normalizeSearchText } from "@/utils/common/search-text";

const getSearchText = memoizeByReference(({ call, visits }: CallRecord) =>
  normalizeSearchText(
    [call.name, call.address, call.phoneNote, call.notes, ...visits.map((visit) => visit.notes)].join("\n"),
  ),
);

/** One array of texts saves a cache lookup for each call on each keystroke. */
const listSearchTexts = memoizeByReference((callRecords: readonly CallRecord[]) => callRecords.map(getSearchText));

/** Returns the calls whose name, address or notes contain every word of `query`, ignoring case and accents. */
export function searchCalls(callRecords: readonly CallRecord[], query: string): readonly CallRecord[] {
  const searchTexts = listSearchTexts(callRecords);
  return filterBySearchQuery(callRecords, query, (_callRecord, index) => searchTexts[index] ?? "");
}

/** Computes the search text of `callRecords` ahead of the first query. */
export function prepareCallSearch(callRecords: readonly CallRecord[]): void {
  listSearchTexts(callRecords);
}
