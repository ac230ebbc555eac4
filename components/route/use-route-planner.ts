import { union } from "es-toolkit/array/union";
import { xor } from "es-toolkit/array/xor";
import { useState } from "react";

import { useConfirmDoNotCall } from "@/components/do-not-call/do-not-call-warning";
import { useActiveCalls } from "@/hooks/use-calls";
import { useNavigationApp } from "@/hooks/use-navigation-app";
import { useShowSnackbar } from "@/hooks/use-overlays";
import type { PressAction } from "@/hooks/use-press";
import { useServiceContext, useSetting } from "@/hooks/use-records";
import { useStartedRoute } from "@/hooks/use-started-route";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Call, Coordinates } from "@/schemas/call";
import type { RouteScope, StartedRoute } from "@/schemas/started-route";
import { updateDeviceState } from "@/services/settings";
import { listDueCalls } from "@/utils/calls/due-calls";
import { selectMapCalls } from "@/utils/map/map-calls";
import {
  getCurrentLeg,
  isNavigable,
  numberStops,
  planRoute,
  type RouteLeg,
  type RouteStop,
} from "@/utils/route/route-plan";

export interface RoutePlanner extends RouteLeg {
  origin: Coordinates | undefined;
  stops: readonly RouteStop[];
  /** Undefined for the route to one call. */
  scope: RouteScope | undefined;
  changeScope: (scope: RouteScope) => void;
  callCounts: Partial<Record<RouteScope, number>>;
  otherCalls: readonly Call[];
  /** The due calls that have neither a pin nor an address, while the scope is `due`. */
  unreachableCalls: readonly Call[];
  /** Adds the call to the route, or drops it. */
  toggleCall: (callId: string) => unknown;
  isStarted: boolean;
  toggleFinished: (callId: string) => unknown;
  /** Hands `legStops` to the navigation app, and moves on to the next leg if there is one. */
  startLeg: PressAction;
  skipLeg: PressAction;
  reopenPreviousLeg: PressAction;
  endRoute: PressAction;
}

const listIds = (stops: readonly RouteStop[]): string[] => stops.map(({ call }) => call.id);

/** Plans a route from `origin`, and stores it once it is started. The route to `onlyCallId` leaves a started one alone. */
export function useRoutePlanner(onlyCallId: string | undefined, origin: Coordinates | undefined): RoutePlanner {
  const { t } = useTranslator();
  const context = useServiceContext();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const calls = useActiveCalls();
  const [displayMode] = useSetting("mapDisplayMode");
  const { maxStopCount, openDirections } = useNavigationApp();
  const confirmDoNotCall = useConfirmDoNotCall("route");
  const storedRoute = useStartedRoute();
  const [draft, setDraft] = useState<Pick<StartedRoute, "scope" | "callIds">>();

  const callsById = new Map(calls.filter(isNavigable).map((call) => [call.id, call]));
  const findCalls = (ids: readonly string[]): Call[] => ids.flatMap((id) => callsById.get(id) ?? []);
  const isSingleCall = onlyCallId !== undefined;
  const mapCalls = isSingleCall ? findCalls([onlyCallId]) : selectMapCalls(calls, displayMode, origin).pinnedCalls;
  const dueCalls = isSingleCall ? [] : listDueCalls(calls, today, today);
  const navigableDueCalls = dueCalls.filter(isNavigable);

  const route = !isSingleCall && storedRoute?.callIds.some((id) => callsById.has(id)) ? storedRoute : undefined;
  const scope = (route ?? draft)?.scope ?? (mapCalls.length === 0 ? "due" : "all");
  const callsByScope = { all: mapCalls, due: navigableDueCalls, chosen: findCalls(draft?.callIds ?? []) };
  const stops = route
    ? numberStops(findCalls(route.callIds), origin, route.finishedIds)
    : planRoute(callsByScope[scope], origin);
  const stopIds = listIds(stops);
  const stopIdSet = new Set(stopIds);
  const finishedIds = listIds(stops.filter(({ isFinished }) => isFinished));
  const leg = getCurrentLeg(stops, maxStopCount);

  function storeRoute(changes: Partial<StartedRoute>): Promise<unknown> {
    return updateDeviceState(context, { startedRoute: { scope, callIds: stopIds, finishedIds, ...changes } });
  }

  const skipLeg = (): Promise<unknown> => storeRoute({ finishedIds: [...finishedIds, ...listIds(leg.legStops)] });

  async function startLeg(): Promise<void> {
    const legCalls = leg.legStops.map(({ call }) => call);
    if (!(await confirmDoNotCall(legCalls)) || !(await openDirections(legCalls)) || isSingleCall) return;
    await (leg.legIndex < leg.legCount - 1 ? skipLeg() : storeRoute({ lastLegDate: today }));
  }

  async function endRoute(): Promise<void> {
    if (!(await updateDeviceState(context, { startedRoute: undefined })).ok) return;
    showSnackbar({ message: t("route.ended"), undo: () => updateDeviceState(context, { startedRoute: route }) });
  }

  function toggleCall(callId: string): unknown {
    const changes = { scope: "chosen" as const, callIds: xor(stopIds, [callId]) };
    return route ? storeRoute(changes) : setDraft(changes);
  }

  return {
    ...leg,
    origin,
    stops,
    scope: isSingleCall ? undefined : scope,
    changeScope: (nextScope) => setDraft({ scope: nextScope, callIds: nextScope === scope ? stopIds : [] }),
    callCounts: { all: mapCalls.length, due: dueCalls.length },
    otherCalls: union<Call>(mapCalls, navigableDueCalls).filter(({ id }) => !stopIdSet.has(id)),
    unreachableCalls: scope === "due" ? dueCalls.filter((call) => !isNavigable(call)) : [],
    toggleCall,
    isStarted: route !== undefined,
    toggleFinished: (callId) =>
      storeRoute({ finishedIds: xor(finishedIds, [callId]), lastLegDate: route?.lastLegDate }),
    startLeg,
    skipLeg,
    reopenPreviousLeg: () => storeRoute({ finishedIds: finishedIds.slice(0, (leg.legIndex - 1) * maxStopCount) }),
    endRoute,
  };
}
