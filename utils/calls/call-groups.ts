import { DAYS_PER_WEEK } from "@/constants/time";
import type { Call, Coordinates } from "@/schemas/call";
import type { CallSortOrder } from "@/schemas/call-list-view";
import type { LocalDate } from "@/schemas/primitives";
import { getCallDistanceMeters } from "@/utils/common/distance";
import { groupItems, type ListSection } from "@/utils/common/list-sections";
import { shiftDate } from "@/utils/common/local-date";
import type { Translator } from "@/utils/common/translator";

import { createSearchRanker, type SearchRank } from "./call-search";
import { getNameSortKey } from "./call-sort";

const RECENT_DAY_COUNT = 30;
const WALKING_DISTANCE_METERS = 1000;
const SHORT_DRIVE_METERS = 8000;

type GroupKey =
  | Call["priority"]
  | ("overdue" | "today" | "nextWeek" | "later" | "noNextVisit")
  | ("pastWeek" | "pastMonth" | "earlier" | "notVisited")
  | ("walking" | "shortDrive" | "far" | "notOnMap" | "unknownDistance");

interface GroupingOptions {
  sortOrder: CallSortOrder;
  today: LocalDate;
  origin: Coordinates | undefined;
}

function getNameInitial(call: Call): string {
  const [initial = ""] = getNameSortKey(call);
  return /\p{L}/u.test(initial) || initial === "" ? initial.toUpperCase() : "#";
}

/** Splits `sortedCalls` under the headings that suit `sortOrder`. */
export function groupCalls(
  { t }: Translator,
  sortedCalls: readonly Call[],
  { sortOrder, today, origin }: GroupingOptions,
): ListSection<Call>[] {
  if (sortOrder === "name")
    return groupItems(sortedCalls, getNameInitial, (initial) => initial || t("calls.group.noName"));

  const nextWeekEnd = shiftDate(today, DAYS_PER_WEEK);
  const pastWeekStart = shiftDate(today, -DAYS_PER_WEEK);
  const pastMonthStart = shiftDate(today, -RECENT_DAY_COUNT);

  const groupKeyGetters: Record<typeof sortOrder, (call: Call) => GroupKey> = {
    priority: (call) => call.priority,
    nextVisit: ({ nextVisit }) => {
      if (nextVisit === undefined) return "noNextVisit";
      if (nextVisit < today) return "overdue";
      if (nextVisit === today) return "today";
      return nextVisit <= nextWeekEnd ? "nextWeek" : "later";
    },
    lastVisit: ({ lastVisit }) => {
      if (lastVisit === undefined) return "notVisited";
      if (lastVisit >= pastWeekStart) return "pastWeek";
      return lastVisit >= pastMonthStart ? "pastMonth" : "earlier";
    },
    distance: (call) => {
      const meters = getCallDistanceMeters(call, origin);
      if (meters === undefined) return origin ? "notOnMap" : "unknownDistance";
      if (meters <= WALKING_DISTANCE_METERS) return "walking";
      return meters <= SHORT_DRIVE_METERS ? "shortDrive" : "far";
    },
  };
  return groupItems(sortedCalls, groupKeyGetters[sortOrder], (groupKey) => t(`calls.group.${groupKey}`));
}

/** Splits the matches of `query`, which are sorted by rank, into names, other matches and archived calls. */
export function groupSearchResults(
  { t }: Translator,
  rankedCalls: readonly Call[],
  query: string,
): ListSection<Call>[] {
  const getRank = createSearchRanker(query);
  function getGroupKey(call: Call): Exclude<SearchRank, "nameStart"> {
    const rank = getRank(call);
    return rank === "nameStart" ? "name" : rank;
  }
  return groupItems(rankedCalls, getGroupKey, (groupKey) => t(`calls.group.${groupKey}`));
}
