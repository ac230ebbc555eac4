import type { Coordinates } from "@/schemas/call";
import { ESTIMATED_AREA_MEGABYTES, type MapArea } from "@/schemas/map-areas-api";
import type { Translator } from "@/utils/common/translator";

import { formatAreaId } from "./area-tiles";
import { getAreaAt, sortAreas } from "./street-coverage";

export interface StreetOffer {
  /** What "Get the streets" downloads: the view's squares, then those of the calls, nearest first. */
  areas: MapArea[];
  /** The view's part of `areas`. */
  viewAreas: MapArea[];
  /** The number of calls that `areas` give streets to. */
  callCount: number;
  /** The missing squares for which the server had no data. */
  unavailableAreas: MapArea[];
}

/** Combines the missing squares of a view with those of the `uncoveredCalls`. */
export function planStreetOffer(
  missingViewAreas: readonly MapArea[],
  uncoveredCalls: readonly Coordinates[],
  unavailableAreaIds: readonly string[],
): StreetOffer {
  const isAvailable = (area: MapArea): boolean => !unavailableAreaIds.includes(formatAreaId(area));
  const callAreas = uncoveredCalls.map(getAreaAt);
  const missingAreas = sortAreas([...missingViewAreas, ...callAreas]);
  return {
    areas: missingAreas.filter(isAvailable),
    viewAreas: missingViewAreas.filter(isAvailable),
    callCount: callAreas.filter(isAvailable).length,
    unavailableAreas: missingAreas.filter((area) => !isAvailable(area)),
  };
}

export function describeEstimatedSize({ t, formatNumber }: Translator, areaCount: number): string {
  const { min, max } = ESTIMATED_AREA_MEGABYTES;
  return t("common.size.megabytes", { size: `${formatNumber(areaCount * min)}–${formatNumber(areaCount * max)}` });
}
