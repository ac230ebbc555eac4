import { clamp } from "es-toolkit/math/clamp";

import type { Coordinates } from "@/schemas/call";
import { RADIANS_PER_DEGREE } from "@/utils/common/distance";

/** The latitude at which the Web Mercator square ends. */
const MAX_LATITUDE = 85.051129;

/** Web Mercator coordinates in `[0, 1]`, from the north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectToWorld({ lat, lng }: Coordinates): WorldPoint {
  const latRadians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

/** The inverse of `projectToWorld`. An `x` outside `[0, 1]` is not wrapped. */
export function unprojectFromWorld({ x, y }: WorldPoint): Coordinates {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE, lng: (x - 0.5) * 360 };
}
