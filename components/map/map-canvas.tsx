import type { ComponentType, ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { ExtractionProgress } from "@/components/map-regions/extraction-progress";
import { Button } from "@/components/ui/button";
import { useAdapters, useNativeViews } from "@/hooks/use-adapters";
import { useMapLibrary, useRegionLoading, useStreetCoverage } from "@/hooks/use-map-library";
import { useTheme } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { getAreaTileLayers } from "@/services/area-files";
import { getTileLayer } from "@/services/region-files";
import type { MapCamera, TileMapProps } from "@/types/adapters/map";
import { isSameCamera, type Viewport } from "@/utils/map/map-camera";

import { MapPlaceholder } from "./map-placeholder";

const EMPTY_PATH: TileMapProps["path"] = [];

interface MapCanvasProps
  extends Pick<TileMapProps, "camera" | "markers">, Partial<Pick<TileMapProps, "path" | "onPress">> {
  viewport: Viewport;
  /** Called when the map comes to rest anywhere other than at `camera`. */
  onCameraChange: (camera: MapCamera) => void;
}

/** Mounts `TileMap` only once the tiles exist: without them, iOS would download Apple's map instead. */
function ExtractedMap({
  TileMap,
  viewport,
  camera,
  markers,
  path = EMPTY_PATH,
  onCameraChange,
  onPress,
}: MapCanvasProps & { TileMap: ComponentType<TileMapProps> }): ReactElement {
  const { t } = useTranslator();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const { mapFiles } = useAdapters();
  const { loadRegions } = useMapLibrary();
  const status = useRegionLoading();
  const { regions, areas } = useStreetCoverage();

  if (status === "loading") {
    return (
      <MapPlaceholder
        viewport={viewport}
        illustration="map"
        title={t("map.preparing")}
        message={t("map.preparingHint")}
        testID="map-preparing"
      >
        <ExtractionProgress />
      </MapPlaceholder>
    );
  }
  if (status === "failed") {
    return (
      <MapPlaceholder
        viewport={viewport}
        illustration="warning"
        title={t("map.prepareFailed")}
        message={t("map.prepareFailedHint")}
        testID="map-failed"
      >
        <Button label={t("common.retry")} onPress={() => void loadRegions()} testID="map-retry-button" />
      </MapPlaceholder>
    );
  }

  const tileLayers = [
    ...regions.map((region) => getTileLayer(mapFiles, region, theme.name)),
    ...(areas.length > 0 ? getAreaTileLayers(mapFiles, theme.name) : []),
  ];
  // A native map caches its tiles, missing ones included, so it is mounted again when the files change.
  const tileVersion = [theme.name, ...[...regions, ...areas].map(({ contentHash }) => contentHash)].join();
  return (
    <TileMap
      key={tileVersion}
      size={viewport}
      bottomInset={viewport.insets.bottom}
      camera={camera}
      isMotionReduced={isMotionReduced}
      tileLayers={tileLayers}
      theme={theme}
      markers={markers}
      path={path}
      onCameraChange={(shownCamera) => {
        if (!isSameCamera(shownCamera, camera)) onCameraChange(shownCamera);
      }}
      onPress={(coordinates) => onPress?.(coordinates)}
    />
  );
}

/** The map on the installed regions and squares, or the reason why there is none. Render it in a `MapFrame`. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { t } = useTranslator();
  const { TileMap } = useNativeViews();
  return TileMap ? (
    <ExtractedMap {...props} TileMap={TileMap} />
  ) : (
    <MapPlaceholder
      viewport={props.viewport}
      illustration="map"
      title={t("map.noKey")}
      message={t("map.noKeyHint")}
      testID="map-unavailable"
    />
  );
}
