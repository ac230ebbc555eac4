import { useMemo, useState } from "react";

import { useNavigationApp } from "@/hooks/use-navigation-app";
import { useSingleFlight } from "@/hooks/use-single-flight";
import { useToday } from "@/hooks/use-today";
import type { Coordinates } from "@/schemas/call";
import type { PinnedCall } from "@/utils/distance";
import { listDueCalls } from "@/utils/due-calls";
import { planRoute, splitIntoLegs, type RouteStop } from "@/utils/route-plan";

export const ROUTE_SCOPES = ["all", "due", "chosen"] as const;
type RouteScope = (typeof ROUTE_SCOPES)[number];

interface Route {
  origin: Coordinates | undefined;
  stops: readonly RouteStop[];
}

export interface RoutePlanner extends Route {
  scope: RouteScope;
  changeScope: (scope: RouteScope) => void;
  callCounts: Partial<Record<RouteScope, number>>;
  otherCalls: readonly PinnedCall[];
  /** Adds the call to the route, or drops it. */
  toggleCall: (callId: string) => void;
  /** The stops that `startLeg` hands to the navigation app. */
  legStops: readonly RouteStop[];
  legIndex: number;
  legCount: number;
  selectLeg: (legIndex: number) => void;
  startLeg: () => void;
}

const NO_STOPS: readonly RouteStop[] = [];

export function useRoutePlanner(candidates: readonly PinnedCall[], position: Coordinates | undefined): RoutePlanner {
  const today = useToday();
  const { maxStopCount, openDirections } = useNavigationApp();
  const [selection, setSelection] = useState<{ scope: RouteScope; chosenIds: string[] }>({
    scope: "all",
    chosenIds: [],
  });
  // A started route keeps its order: a new position or a recorded visit would move stops into legs that are finished.
  const [startedRoute, setStartedRoute] = useState<Route>();
  // The length of a leg depends on the travel mode, so the progress is stored as a stop rather than as a leg.
  const [nextStopIndex, setNextStopIndex] = useState(0);

  const dueIds = useMemo(() => listDueCalls(candidates, today, today).map(({ id }) => id), [candidates, today]);
  const route = useMemo(() => {
    if (startedRoute) return startedRoute;
    const includedIds = new Set(selection.scope === "due" ? dueIds : selection.chosenIds);
    const calls = candidates.filter(({ id }) => selection.scope === "all" || includedIds.has(id));
    return { origin: position, stops: planRoute(calls, position) };
  }, [candidates, dueIds, position, selection, startedRoute]);

  const legs = useMemo(() => splitIntoLegs(route.stops, maxStopCount), [maxStopCount, route]);
  const legIndex = Math.min(Math.floor(nextStopIndex / maxStopCount), legs.length - 1);
  const legStops = legs[legIndex] ?? NO_STOPS;
  const stopIds = new Set(route.stops.map(({ call }) => call.id));
  const selectLeg = (index: number): void => setNextStopIndex(index * maxStopCount);

  function changeSelection(scope: RouteScope, chosenIds: string[]): void {
    setSelection({ scope, chosenIds });
    setStartedRoute(undefined);
    setNextStopIndex(0);
  }

  const startLeg = useSingleFlight(async () => {
    if (!(await openDirections(legStops.map(({ call }) => call))) || legIndex === legs.length - 1) return;
    setStartedRoute(route);
    selectLeg(legIndex + 1);
  });

  return {
    ...route,
    scope: selection.scope,
    changeScope: (scope) => changeSelection(scope, scope === selection.scope ? selection.chosenIds : []),
    callCounts: { all: candidates.length, due: dueIds.length },
    otherCalls: candidates.filter(({ id }) => !stopIds.has(id)),
    toggleCall: (callId) =>
      changeSelection(
        "chosen",
        stopIds.has(callId) ? [...stopIds].filter((id) => id !== callId) : [...stopIds, callId],
      ),
    legStops,
    legIndex,
    legCount: legs.length,
    selectLeg,
    startLeg,
  };
}
