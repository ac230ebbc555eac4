import { useIsMapDrawn } from "@/hooks/use-map-library";
import type { Call } from "@/schemas/call";
import type { MapDisplayMode } from "@/schemas/map";
import { isPinned } from "@/utils/common/distance";
import { filterByDisplayMode } from "@/utils/map/map-calls";
import { createPinIndex, type PinIndex } from "@/utils/map/pin-clusters";

/**
 * Clusters the pins of `calls`, once the map can show the result. It is the main cost of a map, and in a hook of its
 * own React Compiler keeps it while the camera moves.
 */
export function usePinIndex(calls: readonly Call[], displayMode: MapDisplayMode, omittedCallId?: string): PinIndex {
  const isMapDrawn = useIsMapDrawn();
  const shownCalls = isMapDrawn ? filterByDisplayMode(calls, displayMode) : [];
  return createPinIndex(shownCalls.filter(isPinned).filter(({ id }) => id !== omittedCallId));
}
