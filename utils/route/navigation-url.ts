import type { Coordinates } from "@/schemas/call";
import type { TravelMode } from "@/schemas/map";
import type { NavigationApp } from "@/types/adapters/map";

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

/** Returns the URL of directions from the current position through `stops`. It contains only their coordinates. */
export function buildNavigationUrl(app: NavigationApp, stops: readonly Coordinates[], travelMode: TravelMode): string {
  const maxStopCount = MAX_STOPS_PER_URL[app][travelMode];
  const waypoints = stops.map(({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`);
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
