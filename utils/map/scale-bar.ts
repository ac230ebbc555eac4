import type { MapCamera } from "@/types/adapters/map";
import { calculateDistanceMeters } from "@/utils/common/distance";
import { METERS_PER_FOOT, METERS_PER_MILE } from "@/utils/common/formatter";

import { toLongitudeSpan } from "./map-camera";

const MAX_WIDTH_POINTS = 110;
/** The steps between these two would not be formatted as round numbers. */
const MAX_FEET = 500;
const MIN_MILES = 0.2;

/** Returns the largest of 1, 2, 5, 10, 20 and so on that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

/** Returns a round distance at the centre of `camera`, and its width in points. */
export function calculateScaleBar({ center, zoom }: MapCamera, usesMiles: boolean): { meters: number; width: number } {
  const metersPerPoint = calculateDistanceMeters(center, { ...center, lng: center.lng + toLongitudeSpan(zoom, 1) });
  const maxMeters = metersPerPoint * MAX_WIDTH_POINTS;
  const feet = Math.min(MAX_FEET, roundDownToStep(maxMeters / METERS_PER_FOOT));
  const miles = roundDownToStep(maxMeters / METERS_PER_MILE);
  const imperialMeters = miles < MIN_MILES ? feet * METERS_PER_FOOT : miles * METERS_PER_MILE;
  const meters = usesMiles ? imperialMeters : roundDownToStep(maxMeters);
  return { meters, width: meters / metersPerPoint };
}
