import { useAdapters } from "@/hooks/use-adapters";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import type { MapMarker } from "@/types/adapters/map";
import { centerCamera, fitCamera, MAX_ZOOM, type Viewport } from "@/utils/map/map-camera";
import { listVisibleClusters, type PinCluster } from "@/utils/map/pin-clusters";

import { ClusterSheet } from "./cluster-sheet";
import { createCallMarker, createClusterMarker, createPositionMarkers } from "./map-markers";
import type { CallMap } from "./use-call-map";
import { usePinIndex } from "./use-pin-index";

/** Returns the markers in view: the user's position, the pins and clusters, and the selected pin. */
export function useCallMarkers(calls: readonly Call[], callMap: CallMap, viewport: Viewport): MapMarker[] {
  const { camera, displayMode, location, selectedCall, selectCall, setCamera } = callMap;
  const translator = useTranslator();
  const { haptics } = useAdapters();
  const openSheet = useOpenSheet();
  const pinIndex = usePinIndex(calls, displayMode);

  function openCluster({ onlyCall, coordinates, listCalls, getExpansionZoom }: PinCluster): void {
    haptics.playFeedback("selection");
    const expansionZoom = Math.max(getExpansionZoom(), Math.round(camera.zoom) + 1);
    if (expansionZoom <= MAX_ZOOM) {
      const fittedCamera = fitCamera(listCalls(), viewport);
      setCamera(
        fittedCamera && fittedCamera.zoom >= expansionZoom
          ? fittedCamera
          : centerCamera(coordinates, expansionZoom, viewport),
      );
      return;
    }
    setCamera(centerCamera(coordinates, camera.zoom, viewport));
    if (onlyCall) selectCall(onlyCall.id);
    else openSheet(<ClusterSheet calls={listCalls()} onSelect={selectCall} />);
  }

  const clusterMarkers = listVisibleClusters(pinIndex, camera, viewport)
    .filter(({ id }) => id !== selectedCall?.id)
    .map((cluster) => ({ ...createClusterMarker(translator, cluster), onPress: () => openCluster(cluster) }));
  return [
    ...createPositionMarkers(translator, location.position),
    ...clusterMarkers,
    ...(selectedCall ? [createCallMarker(translator, selectedCall, { isSelected: true })] : []),
  ];
}
