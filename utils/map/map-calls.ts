import type { Call, Coordinates } from "@/schemas/call";
import type { CallFilter } from "@/schemas/call-list-view";
import type { MapDisplayMode } from "@/schemas/map";
import { EMPTY_CALL_FILTER, filterCalls } from "@/utils/calls/call-filter";
import { sortCalls } from "@/utils/calls/call-sort";
import { calculateDistanceMeters, isPinned, type PinnedCall } from "@/utils/common/distance";

const DISPLAY_MODE_FILTERS: Record<MapDisplayMode, CallFilter> = {
  priority: EMPTY_CALL_FILTER,
  highOnly: { ...EMPTY_CALL_FILTER, priorities: ["high"] },
  magazineRoute: { ...EMPTY_CALL_FILTER, magazineRoute: "on" },
};

const OVERVIEW_CALL_COUNT = 9;
const OVERVIEW_RADIUS_METERS = 8000;

export interface MapCalls {
  /** Nearest first, or by name when the position is unknown. */
  pinnedCalls: PinnedCall[];
  unpinnedCalls: Call[];
}

export function filterByDisplayMode(calls: readonly Call[], displayMode: MapDisplayMode): Call[] {
  return filterCalls(calls, DISPLAY_MODE_FILTERS[displayMode]);
}

/** Returns the calls that `displayMode` shows. */
export function selectMapCalls(calls: readonly Call[], displayMode: MapDisplayMode, origin?: Coordinates): MapCalls {
  const sortedCalls = filterByDisplayMode(sortCalls(calls, "distance", origin), displayMode);
  return { pinnedCalls: sortedCalls.filter(isPinned), unpinnedCalls: sortedCalls.filter((call) => !isPinned(call)) };
}

/** Returns what the map shows as it opens: `origin` with its nearest calls, or every call when it is unknown. */
export function listOverviewPositions(
  sortedCalls: readonly PinnedCall[],
  origin?: Coordinates,
): readonly Coordinates[] {
  if (!origin) return sortedCalls;
  const nearbyCalls = sortedCalls
    .slice(0, OVERVIEW_CALL_COUNT)
    .filter((call, index) => index === 0 || calculateDistanceMeters(origin, call) <= OVERVIEW_RADIUS_METERS);
  return [origin, ...nearbyCalls];
}

/** Returns a call that is in both lists and whose pin was set or moved. */
export function findMovedCall(previousCalls: readonly Call[], calls: readonly Call[]): PinnedCall | undefined {
  const previousById = new Map(previousCalls.map((call) => [call.id, call]));
  return calls.filter(isPinned).find(({ id, lat, lng }) => {
    const previous = previousById.get(id);
    return previous !== undefined && (previous.lat !== lat || previous.lng !== lng);
  });
}
