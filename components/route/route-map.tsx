import { useState, type ReactElement } from "react";

import { MapCanvas } from "@/components/map/map-canvas";
import { MapAttribution } from "@/components/map/map-controls";
import { createPositionMarkers, createStopMarkers } from "@/components/map/map-markers";
import { ScaleBar } from "@/components/map/scale-bar";
import { useFallbackCamera } from "@/hooks/use-map-library";
import { useTranslator } from "@/hooks/use-translator";
import type { MapCamera, Size } from "@/types/adapters/map";
import { isPinned } from "@/utils/common/distance";
import { createViewport, fitCamera } from "@/utils/map/map-camera";

import type { RoutePlanner } from "./use-route-planner";

/** The area, in square points, that one stop needs. A route with more stops than fit shows only its current leg. */
const MIN_AREA_PER_STOP = 5500;
/** Keeps the stops below the top edge, and above the data's credit and the platform's logo. */
const FIT_INSETS = { top: 10, bottom: 20 };

/** The open stops, joined by straight lines. A change to the route fits the camera again. */
export function RouteMap({
  planner: { origin, stops, legStops },
  size,
}: {
  planner: RoutePlanner;
  size: Size;
}): ReactElement {
  const translator = useTranslator();
  const fallbackCamera = useFallbackCamera();
  const openStops = stops.filter(({ isFinished }) => !isFinished);
  const drawnStops = openStops.length * MIN_AREA_PER_STOP <= size.width * size.height ? openStops : legStops;
  const path = [...(origin ? [origin] : []), ...drawnStops.map(({ call }) => call).filter(isPinned)];
  const pathKey = path.map(({ lat, lng }) => `${lat},${lng}`).join(" ");

  const viewport = createViewport(size);
  const [userMove, setUserMove] = useState<{ pathKey: string; camera: MapCamera }>();
  const fittedCamera = fitCamera(path, createViewport(size, FIT_INSETS)) ?? fallbackCamera;
  const camera = userMove?.pathKey === pathKey ? userMove.camera : fittedCamera;
  const markers = [
    ...createPositionMarkers(translator, origin),
    ...drawnStops.flatMap((stop) => createStopMarkers(translator, stop, legStops.includes(stop))),
  ];

  return (
    <>
      <MapCanvas
        viewport={viewport}
        camera={camera}
        markers={markers}
        path={path}
        onCameraChange={(movedCamera) => setUserMove({ pathKey, camera: movedCamera })}
      />
      <ScaleBar camera={camera} viewport={viewport} />
      <MapAttribution camera={camera} viewport={viewport} />
    </>
  );
}
