import { MIN_TOUCH_SIZE } from "@/constants/theme";
import type { Coordinates } from "@/schemas/call";
import type { MapMarker } from "@/types/adapters/map";
import { getCallTitle } from "@/utils/calls/call-text";
import { isPinned, type PinnedCall } from "@/utils/common/distance";
import type { Translator } from "@/utils/common/translator";
import type { PinCluster } from "@/utils/map/pin-clusters";
import type { RouteStop } from "@/utils/route/route-plan";

import { CallPin, ClusterPin, PIN_SIZE, PositionDot, SELECTED_PIN_SIZE, StopPin } from "./map-pins";

const ROUND_MARKER = { anchor: "center", size: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } } as const;

export function createCallMarker(
  translator: Translator,
  call: PinnedCall,
  { isSelected }: { isSelected: boolean },
): MapMarker {
  return {
    key: [call.id, call.name, call.priority, call.isPinApproximate, isSelected].join("/"),
    coordinates: call,
    element: <CallPin call={call} isSelected={isSelected} />,
    size: isSelected ? SELECTED_PIN_SIZE : PIN_SIZE,
    anchor: "bottom",
    label: [
      getCallTitle(translator, call),
      translator.t(`calls.group.${call.priority}`),
      ...(call.isPinApproximate ? [translator.t("location.approximatePin")] : []),
    ].join(", "),
    testID: isSelected ? "map-selected-pin" : "map-pin",
  };
}

export function createClusterMarker(
  translator: Translator,
  { id, coordinates, callCount, onlyCall }: PinCluster,
): MapMarker {
  if (onlyCall) return createCallMarker(translator, onlyCall, { isSelected: false });
  return {
    ...ROUND_MARKER,
    key: `${id}/${callCount}`,
    coordinates,
    element: <ClusterPin callCount={callCount} />,
    label: translator.t("calls.callCount", { count: callCount }),
    testID: "map-cluster",
  };
}

/** Returns no marker for a stop without a pin. */
export function createStopMarkers(
  translator: Translator,
  { call, stopNumber }: RouteStop,
  isInLeg: boolean,
): MapMarker[] {
  if (!isPinned(call)) return [];
  return [
    {
      ...ROUND_MARKER,
      key: [call.id, stopNumber, isInLeg].join("/"),
      coordinates: call,
      element: <StopPin stopNumber={stopNumber} isInLeg={isInLeg} />,
      label: translator.t("route.stopLabel", { stopNumber, name: getCallTitle(translator, call) }),
      testID: "map-stop",
    },
  ];
}

/** Returns no marker when `position` is unknown. */
export function createPositionMarkers({ t }: Translator, position: Coordinates | undefined): MapMarker[] {
  if (!position) return [];
  return [
    {
      ...ROUND_MARKER,
      key: "position",
      coordinates: position,
      element: <PositionDot />,
      label: t("map.yourPosition"),
      testID: "map-position",
    },
  ];
}
