import { PRIORITIES, type Call, type Coordinates } from "@/schemas/call";
import type { CallSortOrder } from "@/schemas/call-list-view";

import { compareValues } from "./compare-values";
import { getCallDistanceMeters } from "./distance";
import { memoizeByReference } from "./memoize-by-reference";
import { normalizeSearchText } from "./search-text";

/** Compared by code unit, because each `Intl.Collator` comparison crosses into native code in Hermes. */
export const getNameSortKey = memoizeByReference((call: Call) => normalizeSearchText(call.name));

const SORT_KEY_GETTERS: Record<
  CallSortOrder,
  (call: Call, origin: Coordinates | undefined) => string | number | undefined
> = {
  nextVisit: (call) => call.nextVisit,
  lastVisit: (call) => (call.lastVisit === undefined ? undefined : -Date.parse(call.lastVisit)),
  name: (call) => getNameSortKey(call) || undefined,
  priority: (call) => PRIORITIES.indexOf(call.priority),
  distance: getCallDistanceMeters,
};

/** Sorts soonest, most recent, A to Z, highest or nearest first. Missing values sort last, and ties by name. */
export function sortCalls(calls: readonly Call[], sortOrder: CallSortOrder, origin?: Coordinates): Call[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  return calls
    .map((call) => ({ call, sortKey: getSortKey(call, origin), nameKey: getNameSortKey(call) || call.address }))
    .sort((left, right) => compareValues(left.sortKey, right.sortKey) || compareValues(left.nameKey, right.nameKey))
    .map(({ call }) => call);
}
