import { useState } from "react";

import { useNavigationApp } from "@/hooks/use-navigation-app";
import type { PressAction } from "@/hooks/use-press";
import { useToday } from "@/hooks/use-today";
import type { Coordinates } from "@/schemas/call";
import { listDueCalls } from "@/utils/calls/due-calls";
import type { PinnedCall } from "@/utils/common/distance";
import { numberStops, planRoute, splitIntoLegs, type RouteStop } from "@/utils/route/route-plan";

export const ROUTE_SCOPES = ["all", "due", "chosen"] as const;
type RouteScope = (typeof ROUTE_SCOPES)[number];

export interface RoutePlanner {
  origin: Coordinates | undefined;
  stops: readonly RouteStop[];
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
  startLeg: PressAction;
}

interface RouteDraft {
  scope: RouteScope;
  /** The stops of the `chosen` scope, or those of a started route in their order. */
  callIds: readonly string[];
  /** A started route keeps its order: a new position or a recorded visit would move stops into finished legs. */
  progress?: { origin: Coordinates | undefined; finishedIds: readonly string[] };
}

const NO_STOPS: readonly RouteStop[] = [];

export function useRoutePlanner(candidates: readonly PinnedCall[], position: Coordinates | undefined): RoutePlanner {
  const today = useToday();
  const { maxStopCount, openDirections } = useNavigationApp();
  const [{ scope, callIds, progress }, setDraft] = useState<RouteDraft>({ scope: "all", callIds: [] });
  const origin = progress ? progress.origin : position;

  const dueIds = listDueCalls(candidates, today, today).map(({ id }) => id);
  const callsById = new Map(candidates.map((call) => [call.id, call]));
  const findCalls = (ids: readonly string[]): PinnedCall[] => ids.flatMap((id) => callsById.get(id) ?? []);
  const stops = progress
    ? numberStops(findCalls(callIds), origin)
    : planRoute(scope === "all" ? candidates : findCalls(scope === "due" ? dueIds : callIds), origin);

  const stopIds = stops.map(({ call }) => call.id);
  const stopIdSet = new Set(stopIds);
  const finishedCount = progress?.finishedIds.filter((id) => stopIdSet.has(id)).length ?? 0;
  const legs = splitIntoLegs(stops, maxStopCount);
  const legIndex = Math.min(Math.floor(finishedCount / maxStopCount), legs.length - 1);
  const legStops = legs[legIndex] ?? NO_STOPS;

  function selectLeg(index: number): void {
    setDraft({ scope, callIds: stopIds, progress: { origin, finishedIds: stopIds.slice(0, index * maxStopCount) } });
  }

  function toggleCall(callId: string): void {
    const isOtherId = (id: string): boolean => id !== callId;
    setDraft({
      scope: "chosen",
      callIds: stopIdSet.has(callId) ? stopIds.filter(isOtherId) : [...stopIds, callId],
      progress: progress && { ...progress, finishedIds: progress.finishedIds.filter(isOtherId) },
    });
  }

  async function startLeg(): Promise<void> {
    const isOpened = await openDirections(legStops.map(({ call }) => call));
    if (isOpened && legIndex < legs.length - 1) selectLeg(legIndex + 1);
  }

  return {
    origin,
    stops,
    scope,
    changeScope: (nextScope) => setDraft({ scope: nextScope, callIds: nextScope === scope ? callIds : [] }),
    callCounts: { all: candidates.length, due: dueIds.length },
    otherCalls: candidates.filter(({ id }) => !stopIdSet.has(id)),
    toggleCall,
    legStops,
    legIndex,
    legCount: legs.length,
    selectLeg,
    startLeg,
  };
}
