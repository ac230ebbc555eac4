import type { MapCamera } from "@/types/adapters/map";
import { calculateDistanceMeters } from "@/utils/common/distance";
import { METERS_PER_FOOT, METERS_PER_MILE } from "@/utils/common/formatter";

import { toLongitudeSpan } from "./map-camera";

const MAX_WIDTH_POINTS = 110;

/** Returns the largest of 1, 2, 5, 10, 20 and so on that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

/** Returns a round distance at the centre of `camera`, and its width in points. */
export function calculateScaleBar({ center, zoom }: MapCamera, usesMiles: boolean): { meters: number; width: number } {
  const metersPerPoint = calculateDistanceMeters(center, { ...center, lng: center.lng + toLongitudeSpan(zoom, 1) });
  const maxMeters = metersPerPoint * MAX_WIDTH_POINTS;
  const imperialUnitMeters = maxMeters < 1000 * METERS_PER_FOOT ? METERS_PER_FOOT : METERS_PER_MILE;
  const unitMeters = usesMiles ? imperialUnitMeters : 1;
  const meters = roundDownToStep(maxMeters / unitMeters) * unitMeters;
  return { meters, width: meters / metersPerPoint };
}
