import { useState } from "react";

import { useFallbackCamera } from "@/hooks/use-map-library";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { usePositionOnFocus, type FocusedPosition } from "@/hooks/use-position-on-focus";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { useValueWhileFocused } from "@/hooks/use-value-while-focused";
import type { Call, Coordinates } from "@/schemas/call";
import type { MapDisplayMode } from "@/schemas/map";
import type { MapCamera } from "@/types/adapters/map";
import type { TabParamList } from "@/types/navigation";
import { isPinned, type PinnedCall } from "@/utils/common/distance";
import { findMovedCall, listOverviewPositions, selectMapCalls, type MapCalls } from "@/utils/map/map-calls";
import { centerCamera, fitCamera, isInView, snapCameraZoom, STREET_ZOOM, type Viewport } from "@/utils/map/map-camera";

const MIN_LOCATE_ZOOM = STREET_ZOOM - 1;

export interface CallMap extends MapCalls {
  location: FocusedPosition;
  displayMode: MapDisplayMode;
  changeDisplayMode: (displayMode: MapDisplayMode) => void;
  camera: MapCamera;
  setCamera: (camera: MapCamera) => void;
  /** It is shown even when the display mode excludes it. */
  selectedCall: PinnedCall | undefined;
  selectCall: (callId: string) => void;
  clearSelection: () => void;
  /** Selects `call` and zooms in on it. */
  showCall: (call: PinnedCall) => void;
  /** Resolves to the position, if it was found. */
  moveToUser: () => Promise<Coordinates | undefined>;
}

/** In a hook of its own, React Compiler keeps the sorted calls while the camera moves. */
function useMapCalls(calls: readonly Call[], position: Coordinates | undefined): MapCalls {
  const [displayMode] = useSetting("mapDisplayMode");
  return selectMapCalls(calls, displayMode, position);
}

/** The state of the Map tab. Until the camera is first moved, it follows the user's position and the nearest calls. */
export function useCallMap(calls: readonly Call[], viewport: Viewport, routeParams: TabParamList["Map"]): CallMap {
  const { t } = useTranslator();
  const showSnackbar = useShowSnackbar();
  const fallbackCamera = useFallbackCamera();
  const location = usePositionOnFocus();
  const position = useValueWhileFocused(location.position);
  const [displayMode, setDisplayMode] = useSetting("mapDisplayMode");
  const mapCalls = useMapCalls(calls, position);
  const [selectedCallId, setSelectedCallId] = useState<string>();
  const [movedCamera, setCamera] = useState<MapCamera>();

  const fittedCamera = fitCamera(listOverviewPositions(mapCalls.pinnedCalls, position), viewport);
  const overviewCamera = fittedCamera ? snapCameraZoom(fittedCamera, viewport) : fallbackCamera;
  const camera = movedCamera ?? overviewCamera;

  const findPinnedCall = (callId: string | undefined): PinnedCall | undefined =>
    calls.filter(({ id }) => id === callId).find(isPinned);
  const clearSelection = (): void => setSelectedCallId(undefined);
  const showCall = (call: PinnedCall): void => {
    setSelectedCallId(call.id);
    setCamera(centerCamera(call, STREET_ZOOM, viewport));
  };

  // A moved pin must stay in view, and the first pin must come into view wherever the empty map was left.
  const [shownCalls, setShownCalls] = useState(calls);
  if (calls !== shownCalls) {
    setShownCalls(calls);
    const movedCall = findMovedCall(shownCalls, calls);
    if (shownCalls.some(isPinned) !== calls.some(isPinned)) setCamera(undefined);
    else if (movedCall && !isInView(movedCall, { camera, viewport }))
      setCamera(centerCamera(movedCall, camera.zoom, viewport));
  }

  const [appliedParams, setAppliedParams] = useState<typeof routeParams>();
  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    const requestedCall = findPinnedCall(routeParams?.callId);
    if (requestedCall) showCall(requestedCall);
  }

  function changeDisplayMode(nextDisplayMode: MapDisplayMode): void {
    clearSelection();
    setCamera(undefined);
    setDisplayMode(nextDisplayMode);
  }

  async function moveToUser(): Promise<Coordinates | undefined> {
    const result = await location.locateUser();
    if (result.ok) setCamera(centerCamera(result.position, Math.max(camera.zoom, MIN_LOCATE_ZOOM), viewport));
    else showSnackbar({ message: t(`location.failure.${result.reason}`) });
    return result.ok ? result.position : undefined;
  }

  return {
    ...mapCalls,
    location,
    displayMode,
    changeDisplayMode,
    camera,
    setCamera,
    selectedCall: findPinnedCall(selectedCallId),
    selectCall: setSelectedCallId,
    clearSelection,
    showCall,
    moveToUser,
  };
}
