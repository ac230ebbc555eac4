import "leaflet/dist/leaflet.css";

import { divIcon, map as createMap, marker as createMarker, polyline, type Map as LeafletMap } from "leaflet";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { createPortal } from "react-dom";

import { MAP_PALETTE } from "@/constants/map-palette";
import type { FakeMapFiles } from "@/dev/fakes/fake-map-files";
import type { MapCamera, MapMarker, TileMapProps } from "@/types/adapters/map";
import { isSameCamera, MAX_ZOOM, MIN_ZOOM } from "@/utils/map/map-camera";

import { ExtractedTileLayer } from "./leaflet-tile-layer";

function getShownCamera(map: LeafletMap): MapCamera {
  const { lat, lng } = map.getCenter().wrap();
  return { center: { lat, lng }, zoom: map.getZoom() };
}

function LeafletMarker({ map, marker }: { map: LeafletMap; marker: MapMarker }): ReactElement {
  const [container] = useState(() => document.createElement("div"));
  const { anchor } = marker;
  const { lat, lng } = marker.coordinates;
  const { width, height } = marker.size;
  const handleClick = useEffectEvent(() => marker.onPress?.());

  useEffect(() => {
    const iconAnchor: [number, number] = [width / 2, anchor === "bottom" ? height : height / 2];
    const icon = divIcon({ html: container, className: "", iconSize: [width, height], iconAnchor });
    const layer = createMarker({ lat, lng }, { icon, keyboard: false });
    layer.on("click", () => handleClick()).addTo(map);
    return () => void layer.remove();
  }, [map, container, anchor, lat, lng, width, height]);

  return createPortal(
    <div
      role={marker.onPress ? "button" : "img"}
      aria-label={marker.label}
      data-testid={marker.testID}
      style={{ display: "flex", width, height }}
    >
      {marker.element}
    </div>,
    container,
  );
}

/** The preview's implementation of `TileMap`. It draws the tiles that the app extracted into `mapFiles`. */
export function LeafletTileMap({ mapFiles, ...props }: TileMapProps & { mapFiles: FakeMapFiles }): ReactElement {
  const { size, camera, isMotionReduced, theme, markers, path } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap>();
  const onCameraChange = useEffectEvent(props.onCameraChange);
  const onPress = useEffectEvent(props.onPress);

  const mountMap = useEffectEvent((container: HTMLElement) => {
    const newMap = createMap(container, {
      ...camera,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      // Leaflet ignores `setView` during a zoom animation.
      zoomAnimation: false,
      fadeAnimation: false,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
    });
    for (const tileLayer of props.tileLayers) new ExtractedTileLayer(mapFiles, tileLayer).addTo(newMap);
    newMap.on("moveend", () => onCameraChange(getShownCamera(newMap)));
    newMap.on("click", ({ latlng }) => onPress({ lat: latlng.lat, lng: latlng.wrap().lng }));
    setMap(newMap);
    return () => void newMap.remove();
  });
  useEffect(() => (containerRef.current ? mountMap(containerRef.current) : undefined), []);

  useEffect(() => {
    if (!map) return;
    map.invalidateSize({ debounceMoveend: true });
    if (!isSameCamera(camera, getShownCamera(map)))
      map.setView(camera.center, camera.zoom, { animate: !isMotionReduced });
  }, [map, camera, isMotionReduced, size.width, size.height]);

  useEffect(() => {
    if (!map) return undefined;
    const line = polyline([...path], { color: theme.colors.accent, weight: 3, dashArray: "6 8", interactive: false });
    line.addTo(map);
    return () => void line.remove();
  }, [map, path, theme]);

  return (
    <>
      <div
        ref={containerRef}
        data-testid="tile-map"
        style={{ position: "absolute", inset: 0, zIndex: 0, background: MAP_PALETTE[theme.name].land }}
      />
      {map && markers.map((marker) => <LeafletMarker key={marker.key} map={map} marker={marker} />)}
    </>
  );
}
