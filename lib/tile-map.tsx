import { useEffect, useRef, useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, {
  Marker,
  Polyline,
  UrlTile,
  type Camera,
  type LatLng,
  type MapPressEvent,
  type MapUrlTileProps,
  type Region,
} from "react-native-maps";

import { MAP_PALETTE } from "@/constants/map-palette";
import type { Coordinates } from "@/schemas/call";
import { LAND_TILE, TILE_SIZE_PIXELS, WORLD_MAX_ZOOM } from "@/schemas/tile-pack";
import type { MapCamera, MapMarker, TileLayer, TileMapProps } from "@/types/adapters/map";
import { isSameCamera, MAX_ZOOM, MIN_ZOOM, toLongitudeSpan, toZoom } from "@/utils/map/map-camera";

const CAMERA_ANIMATION_MS = 350;
/** Google Maps rejects a duration of 0. */
const REDUCED_CAMERA_ANIMATION_MS = 1;
/** iOS also reports a marker's tap to the map, once the map's double tap recognizer has timed out. */
const DUPLICATE_PRESS_INTERVAL_MS = 600;
/** From this zoom, `UrlTile` would scale up less than one pixel of a world tile, and draws nothing. */
const LAND_TILE_MIN_ZOOM = WORLD_MAX_ZOOM + Math.log2(TILE_SIZE_PIXELS) + 1;

/** The largest part of the height that the top or the bottom padding takes. Google Maps needs room between them. */
const MAX_PADDING_FRACTION = 0.4;

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });
const toCoordinates = ({ latitude, longitude }: LatLng): Coordinates => ({ lat: latitude, lng: longitude });

/** For Android, where fitting a region throws while the padded view has no room. */
const toGoogleCamera = ({ center, zoom }: MapCamera): Camera => ({
  center: toLatLng(center),
  zoom,
  heading: 0,
  pitch: 0,
});

/** For iOS, whose camera has no zoom. The region is so flat that its width alone sets the zoom. */
function toRegion({ center, zoom }: MapCamera, width: number): Region {
  const longitudeDelta = toLongitudeSpan(zoom, width);
  return { ...toLatLng(center), longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

function toCamera(region: Region, width: number): MapCamera {
  // Android reports a negative span across the antimeridian.
  const longitudeSpan = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return { center: toCoordinates(region), zoom: toZoom(longitudeSpan, width) };
}

/** Returns the overlays that draw one layer. The world layer has a second one, which repeats `LAND_TILE`. */
function listTileOverlays({ directoryPath, minZoom, maxZoom, isEnlarged }: TileLayer): MapUrlTileProps[] {
  const directoryUrl = `file://${encodeURI(directoryPath)}`;
  const urlTemplate = `${directoryUrl}/{z}/{x}/{y}`;
  // `offlineMode` always enlarges, and on Android it then ignores `maximumZ`.
  if (!isEnlarged) return [{ urlTemplate, minimumZ: minZoom, maximumZ: maxZoom }];
  const tileOverlay = {
    // The template is required, but `offlineMode` reads only `tileCachePath`.
    urlTemplate,
    tileCachePath: directoryPath,
    offlineMode: true,
    minimumZ: minZoom,
    maximumNativeZ: maxZoom,
  };
  if (maxZoom > WORLD_MAX_ZOOM) return [tileOverlay];
  const { z, x, y } = LAND_TILE;
  return [tileOverlay, { urlTemplate: `${directoryUrl}/${z}/${x}/${y}`, minimumZ: LAND_TILE_MIN_ZOOM }];
}

/**
 * Returns `markers` in the order in which they were mounted. On Android, a child that is inserted before another
 * overwrites it in the map's feature list (`MapView.safeAddFeature`), so new markers must be appended.
 */
function useMountOrder(markers: readonly MapMarker[]): readonly MapMarker[] {
  const [state, setState] = useState({ markers, orderedMarkers: markers });
  if (state.markers === markers) return state.orderedMarkers;

  const indexByKey = new Map(state.orderedMarkers.map(({ key }, index) => [key, index]));
  const getIndex = ({ key }: MapMarker): number => indexByKey.get(key) ?? indexByKey.size;
  const orderedMarkers = [...markers].sort((left, right) => getIndex(left) - getIndex(right));
  setState({ markers, orderedMarkers });
  return orderedMarkers;
}

export function NativeTileMap({
  size: { width, height },
  bottomInset,
  camera,
  isMotionReduced,
  tileLayers,
  theme,
  markers,
  path,
  onCameraChange,
  onPress,
}: TileMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const shownCamera = useRef(camera);
  const markerPressTimeMs = useRef(-Infinity);
  const [initialViewProps] = useState(() =>
    Platform.OS === "android" ? { initialCamera: toGoogleCamera(camera) } : { initialRegion: toRegion(camera, width) },
  );
  const [isReady, setIsReady] = useState(false);
  const requestedPadding = Math.min(bottomInset, Math.round(height * MAX_PADDING_FRACTION));
  // On Android, a change of the padding before the map is ready dereferences null (`MapView.applyBaseMapPadding`).
  const [initialPadding] = useState(requestedPadding);
  const padding = isReady ? requestedPadding : initialPadding;
  const orderedMarkers = useMountOrder(markers);
  const tileOverlays = tileLayers.flatMap(listTileOverlays);

  useEffect(() => {
    if (!isReady || isSameCamera(camera, shownCamera.current)) return;
    shownCamera.current = camera;
    const durationMs = isMotionReduced ? REDUCED_CAMERA_ANIMATION_MS : CAMERA_ANIMATION_MS;
    if (Platform.OS === "android") mapRef.current?.animateCamera(toGoogleCamera(camera), { duration: durationMs });
    else mapRef.current?.animateToRegion(toRegion(camera, width), durationMs);
  }, [camera, isMotionReduced, isReady, width]);

  function handleRegionChange(region: Region): void {
    if (!isReady) return;
    shownCamera.current = toCamera(region, width);
    onCameraChange(shownCamera.current);
  }

  function handleMapPress({ nativeEvent, timeStamp }: MapPressEvent): void {
    if (timeStamp - markerPressTimeMs.current > DUPLICATE_PRESS_INTERVAL_MS)
      onPress(toCoordinates(nativeEvent.coordinate));
  }

  return (
    <>
      <MapView
        ref={mapRef}
        {...initialViewProps}
        {...Platform.select({ android: { mapType: "none", minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM } as const })}
        // Regions are relative to the padded area. Equal padding at the top keeps its centre at that of the view.
        mapPadding={{ top: padding, bottom: padding, left: 0, right: 0 }}
        userInterfaceStyle={theme.name}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={handleRegionChange}
        onPress={handleMapPress}
        style={StyleSheet.absoluteFill}
      >
        {tileOverlays.map((overlay, index) => (
          <UrlTile
            key={overlay.urlTemplate}
            {...overlay}
            shouldReplaceMapContent={index === 0}
            tileSize={TILE_SIZE_PIXELS}
            zIndex={index}
          />
        ))}
        <Polyline
          coordinates={path.map(toLatLng)}
          strokeColor={theme.colors.accent}
          strokeWidth={3}
          lineDashPattern={[6, 8]}
          zIndex={tileOverlays.length}
        />
        {orderedMarkers.map((marker) => (
          <Marker
            key={marker.key}
            coordinate={toLatLng(marker.coordinates)}
            // Android reads `anchor`, and iOS reads `centerOffset`.
            anchor={{ x: 0.5, y: marker.anchor === "bottom" ? 1 : 0.5 }}
            centerOffset={{ x: 0, y: marker.anchor === "bottom" ? -marker.size.height / 2 : 0 }}
            // React Native sorts children by `zIndex`, so one value for all markers keeps their order.
            zIndex={tileOverlays.length + 1}
            stopPropagation
            onPress={({ timeStamp }) => {
              markerPressTimeMs.current = timeStamp;
              marker.onPress?.();
            }}
            testID={marker.testID}
          >
            <View
              accessible
              role={marker.onPress ? "button" : "img"}
              aria-label={marker.label}
              collapsable={false}
              style={marker.size}
            >
              {marker.element}
            </View>
          </Marker>
        ))}
      </MapView>
      {/* The overlays are withheld until the map is ready, and iOS draws Apple's map meanwhile. */}
      {!isReady && (
        <View testID="map-cover" style={[StyleSheet.absoluteFill, { backgroundColor: MAP_PALETTE[theme.name].land }]} />
      )}
    </>
  );
}
