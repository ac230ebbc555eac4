import type { Coordinates } from "@/schemas/call";
import { calculateDistanceMeters } from "@/utils/common/distance";

/** Returns undefined when no point is within `maxDistanceMeters` of `origin`. */
export function findNearest<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
  maxDistanceMeters = Infinity,
): Point | undefined {
  let nearestPoint: Point | undefined;
  let nearestMeters = maxDistanceMeters;
  for (const point of points) {
    const distanceMeters = calculateDistanceMeters(origin, point);
    if (distanceMeters < nearestMeters) {
      nearestPoint = point;
      nearestMeters = distanceMeters;
    }
  }
  return nearestPoint;
}
