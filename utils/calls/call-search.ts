import { groupBy } from "es-toolkit/array/groupBy";

import type { Call } from "@/schemas/call";
import type { CallRecord } from "@/schemas/records";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";
import { filterBySearchQuery, normalizeSearchText } from "@/utils/common/search-text";

import { getNameSortKey } from "./call-sort";

/** From the best match to the worst. Archived calls come last, however they match. */
export const SEARCH_RANKS = ["nameStart", "name", "details", "archived"] as const;
export type SearchRank = (typeof SEARCH_RANKS)[number];

const PHONE_QUERY_PATTERN = /^\s*[+(]*\d[\d\s().\u2010-\u2015-]*$/;

const keepDigits = (text: string): string => text.replace(/\D/g, "");

const getSearchText = memoizeByReference(({ call, visits }: CallRecord) =>
  normalizeSearchText(
    [
      call.name,
      call.address,
      call.phoneNote,
      call.notes,
      call.appointment?.topic,
      ...visits.map((visit) => visit.notes),
    ].join("\n"),
  ),
);

/**
 * Returns the calls whose name, address or notes contain every word of `query`, ignoring case and accents.
 * A phone number matches whatever its punctuation.
 */
export function searchCalls(callRecords: readonly CallRecord[], query: string): readonly CallRecord[] {
  const textMatches = filterBySearchQuery(callRecords, query, getSearchText);
  if (!PHONE_QUERY_PATTERN.test(query)) return textMatches;
  const digits = keepDigits(query);
  const phoneMatches = callRecords.filter(({ call }) => keepDigits(call.phoneNote ?? "").includes(digits));
  return [...new Set([...textMatches, ...phoneMatches])];
}

/** Returns a function that says how well a call that `searchCalls` found matches `query`. */
export function createSearchRanker(query: string): (call: Call) => SearchRank {
  const normalizedQuery = normalizeSearchText(query).trim();
  const words = normalizedQuery.split(/\s+/);
  return (call) => {
    if (call.isArchived) return "archived";
    const name = getNameSortKey(call);
    if (name.startsWith(normalizedQuery)) return "nameStart";
    return words.every((word) => name.includes(word)) ? "name" : "details";
  };
}

/** Returns `calls` by rank, and in their given order within a rank. */
export function sortByRank(calls: readonly Call[], query: string): Call[] {
  const getRank = createSearchRanker(query);
  const callsByRank = groupBy(calls, getRank);
  return SEARCH_RANKS.flatMap((rank) => callsByRank[rank] ?? []);
}
