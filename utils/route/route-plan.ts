import { sum } from "es-toolkit/math/sum";

import type { Coordinates } from "@/schemas/call";
import { calculateDistanceMeters, type PinnedCall } from "@/utils/common/distance";

import { orderRoute } from "./route-order";

export interface RouteStop {
  call: PinnedCall;
  /** Starts at 1. */
  stopNumber: number;
  /** The great-circle distance from the previous stop. Undefined for the first stop of a route without an origin. */
  distanceMeters: number | undefined;
}

export function numberStops(orderedCalls: readonly PinnedCall[], origin: Coordinates | undefined): RouteStop[] {
  return orderedCalls.map((call, index) => {
    const previous = orderedCalls[index - 1] ?? origin;
    return { call, stopNumber: index + 1, distanceMeters: previous && calculateDistanceMeters(previous, call) };
  });
}

/** Orders and numbers `calls`. Without `origin`, the route starts at the first of them. */
export function planRoute(calls: readonly PinnedCall[], origin: Coordinates | undefined): RouteStop[] {
  const start = origin ?? calls[0];
  return start ? numberStops(orderRoute(start, calls), origin) : [];
}

export function calculateRouteMeters(stops: readonly RouteStop[]): number {
  return sum(stops.map(({ distanceMeters = 0 }) => distanceMeters));
}

/** Splits `stops` into consecutive legs of at most `maxStopCount`. */
export function splitIntoLegs<Stop>(stops: readonly Stop[], maxStopCount: number): Stop[][] {
  return Array.from({ length: Math.ceil(stops.length / maxStopCount) }, (_, legIndex) =>
    stops.slice(legIndex * maxStopCount, (legIndex + 1) * maxStopCount),
  );
}
