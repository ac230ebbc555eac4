import { sum } from "es-toolkit/math/sum";

import type { Call, Coordinates } from "@/schemas/call";
import { getCallCoordinates, getCallDistanceMeters, isPinned } from "@/utils/common/distance";

import { orderRoute } from "./route-order";

export interface RouteStop {
  call: Call;
  /** Starts at 1. */
  stopNumber: number;
  /** The great-circle distance from the previous open stop or the origin. Undefined when either end is unknown. */
  distanceMeters: number | undefined;
  isFinished: boolean;
}

/** Returns whether a navigation app can be sent to `call`. */
export function isNavigable(call: Call): boolean {
  return isPinned(call) || call.address !== "";
}

export function numberStops(
  orderedCalls: readonly Call[],
  origin: Coordinates | undefined,
  finishedIds: readonly string[] = [],
): RouteStop[] {
  const finishedIdSet = new Set(finishedIds);
  let previous = origin;
  return orderedCalls.map((call, index) => {
    const isFinished = finishedIdSet.has(call.id);
    const distanceMeters = isFinished ? undefined : getCallDistanceMeters(call, previous);
    if (!isFinished) previous = getCallCoordinates(call);
    return { call, stopNumber: index + 1, distanceMeters, isFinished };
  });
}

/** Orders the pinned `calls` from `origin`, or from the first of them. Those with only an address follow. */
export function planRoute(calls: readonly Call[], origin: Coordinates | undefined): RouteStop[] {
  const pinnedCalls = calls.filter(isPinned);
  const start = origin ?? pinnedCalls[0];
  const orderedCalls = start ? orderRoute(start, pinnedCalls) : [];
  return numberStops([...orderedCalls, ...calls.filter((call) => !isPinned(call))], origin);
}

export function calculateRouteMeters(stops: readonly RouteStop[]): number {
  return sum(stops.map(({ distanceMeters = 0 }) => distanceMeters));
}

/** The stops that the navigation app gets next. `legIndex` equals `legCount` when every stop is finished. */
export interface RouteLeg {
  legStops: RouteStop[];
  legIndex: number;
  legCount: number;
}

/** Returns the first `maxStopCount` open stops, so that no change to the route repeats a finished one. */
export function getCurrentLeg(stops: readonly RouteStop[], maxStopCount: number): RouteLeg {
  const openStops = stops.filter(({ isFinished }) => !isFinished);
  const legIndex = Math.ceil((stops.length - openStops.length) / maxStopCount);
  return {
    legStops: openStops.slice(0, maxStopCount),
    legIndex,
    legCount: legIndex + Math.ceil(openStops.length / maxStopCount),
  };
}
