import { PRIORITIES, type Call, type Coordinates } from "@/schemas/call";
import type { CallSortOrder } from "@/schemas/call-list-view";
import { getCallDistanceMeters } from "@/utils/common/distance";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";
import { normalizeSearchText } from "@/utils/common/search-text";
import { padNumbers, sortByKey, type SortKey } from "@/utils/common/sort-by-key";

/** Compared by code unit, because each `Intl.Collator` comparison crosses into native code in Hermes. */
export const getNameSortKey = memoizeByReference((call: Call) => normalizeSearchText(call.name));

/** Returns a key that orders by name or else by street, and numbers by value: 2, 9, 10. */
const getTitleSortKey = memoizeByReference((call: Call) => {
  const title = getNameSortKey(call) || normalizeSearchText(call.address).replace(/^(\d\S*)\s+(.+)/, "$2 $1");
  return padNumbers(title);
});

const SORT_KEY_GETTERS: Record<CallSortOrder, (call: Call, origin: Coordinates | undefined) => SortKey> = {
  // Within a date, a visit without a time follows the timed ones.
  nextVisit: ({ nextVisit, appointment }) => nextVisit && `${nextVisit} ${appointment?.time ?? "24:00"}`,
  lastVisit: (call) => (call.lastVisit === undefined ? undefined : -Date.parse(call.lastVisit)),
  name: (call) => (call.name === "" ? undefined : 0),
  priority: (call) => PRIORITIES.indexOf(call.priority),
  distance: getCallDistanceMeters,
};

const sortByName = memoizeByReference((calls: readonly Call[]) => sortByKey(calls, getTitleSortKey));

/** Sorts soonest, most recent, A to Z, highest or nearest first. Missing values sort last, and ties by name. */
export function sortCalls(calls: readonly Call[], sortOrder: CallSortOrder, origin?: Coordinates): Call[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  return sortByKey(sortByName(calls), (call) => getSortKey(call, origin));
}
