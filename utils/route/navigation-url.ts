import type { Call } from "@/schemas/call";
import type { TravelMode } from "@/schemas/map";
import type { NavigationApp } from "@/types/adapters/map";
import { getCallCoordinates } from "@/utils/common/distance";

/**
 * The stops that one URL can hold, the destination included. Without the Google Maps app, its URL opens in a
 * mobile browser, which keeps only 3 waypoints. The limits for Apple Maps are conservative choices, because
 * its limit for waypoints and its support for them in walking directions are unverified.
 */
export const MAX_STOPS_PER_URL: Record<NavigationApp, Record<TravelMode, number>> = {
  google: { walking: 4, driving: 4 },
  apple: { walking: 1, driving: 10 },
  appleSingleStop: { walking: 1, driving: 1 },
};

export type Destination = Pick<Call, "lat" | "lng" | "isPinApproximate"> & Partial<Pick<Call, "address">>;

/** Returns whether the navigation app gets the address of `stop`, which it finds better than an approximate pin. */
export function isNavigatedByAddress(stop: Destination): boolean {
  return Boolean(stop.address) && (stop.isPinApproximate === true || !getCallCoordinates(stop));
}

function formatWaypoint(stop: Destination): string {
  const { lat, lng, address = "" } = stop;
  if (lat !== undefined && lng !== undefined && !isNavigatedByAddress(stop))
    return `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // Google separates waypoints by "|", and `encodeURIComponent` throws for a lone surrogate.
  return encodeURIComponent(address.replace(/[|\s\p{Surrogate}]+/gu, " "));
}

/** Returns the URL of directions from the current position through `stops`. It never contains a name. */
export function buildNavigationUrl(app: NavigationApp, stops: readonly Destination[], travelMode: TravelMode): string {
  const maxStopCount = MAX_STOPS_PER_URL[app][travelMode];
  const waypoints = stops.map(formatWaypoint);
  const destination = waypoints.pop();
  if (destination === undefined || stops.length > maxStopCount)
    throw new RangeError(`stops.length must be in [1, ${maxStopCount}] for ${app}, got ${stops.length}`);

  switch (app) {
    case "google": {
      const waypointQuery = waypoints.length > 0 ? `&waypoints=${waypoints.join("%7C")}` : "";
      return `https://www.google.com/maps/dir/?api=1&destination=${destination}${waypointQuery}&travelmode=${travelMode}`;
    }
    case "apple": {
      const waypointQuery = waypoints.map((waypoint) => `waypoint=${waypoint}&`).join("");
      return `https://maps.apple.com/directions?${waypointQuery}destination=${destination}&mode=${travelMode}`;
    }
    case "appleSingleStop":
      return `https://maps.apple.com/?daddr=${destination}&dirflg=${travelMode === "walking" ? "w" : "d"}`;
  }
}
