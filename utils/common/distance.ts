import type { Call, Coordinates } from "@/schemas/call";

const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** A position with a larger error radius is approximate: it does not identify a house. */
export const MAX_PRECISE_ACCURACY_METERS = 100;

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(start: Coordinates, end: Coordinates): number {
  const latSine = Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((end.lng - start.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(start.lat * RADIANS_PER_DEGREE) * Math.cos(end.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(latSine ** 2 + cosineProduct * lngSine ** 2)));
}

export function getCallCoordinates({ lat, lng }: Pick<Call, "lat" | "lng">): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

export type PinnedCall = Call & Coordinates;

export function isPinned<Item extends Partial<Coordinates>>(item: Item): item is Item & Coordinates {
  return getCallCoordinates(item) !== undefined;
}

/** Returns undefined when `origin` is unknown or `call` has no coordinates. */
export function getCallDistanceMeters(
  call: Pick<Call, "lat" | "lng">,
  origin: Coordinates | undefined,
): number | undefined {
  const coordinates = getCallCoordinates(call);
  return origin && coordinates && calculateDistanceMeters(origin, coordinates);
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
