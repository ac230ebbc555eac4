import { act, render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import MapView, { Marker, UrlTile } from "react-native-maps";

import { THEMES } from "@/constants/theme";
import { NativeTileMap } from "@/lib/tile-map";

// The library requires this native module at import. Its JavaScript components run unchanged.
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));

const createMarker = (key, overrides = {}) => ({
  key,
  coordinates: { lat: 1, lng: 2 },
  element: <Text>{key}</Text>,
  size: { width: 48, height: 50 },
  anchor: "bottom",
  label: key,
  testID: key,
  ...overrides,
});

const getMapView = () => screen.UNSAFE_getByType(MapView);
const spyOnAnimation = () =>
  jest
    .spyOn(getMapView().instance, Platform.select({ ios: "animateToRegion", android: "animateCamera" }))
    .mockImplementation();
const listProps = (type) => screen.UNSAFE_getAllByType(type).map(({ props }) => props);

const reportMapReady = () => act(() => screen.UNSAFE_getByType(MapView).children[0].props.onMapReady());

function renderTileMap({ isReady = true, ...overrides } = {}) {
  const props = {
    size: { width: 256, height: 512 },
    bottomInset: 0,
    camera: { center: { lat: 1, lng: 2 }, zoom: 3 },
    isMotionReduced: false,
    tileLayers: [
      { directoryPath: "/map/world/dark", minZoom: 0, maxZoom: 5, isEnlarged: true },
      { directoryPath: "/map/town/dark", minZoom: 6, maxZoom: 17, isEnlarged: true },
    ],
    theme: THEMES.dark,
    markers: [],
    path: [],
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<NativeTileMap {...props} />);
  if (isReady) reportMapReady();
  return { ...props, updateProps: (changes) => screen.rerender(<NativeTileMap {...props} {...changes} />) };
}

test("draws each layer offline from its directory, the world map first", () => {
  renderTileMap();
  const sharedProps = { offlineMode: true, tileSize: 512, urlTemplate: expect.stringMatching(/^file:/) };
  expect(listProps(UrlTile).filter(({ tileCachePath }) => tileCachePath)).toMatchObject([
    { ...sharedProps, tileCachePath: "/map/world/dark", maximumNativeZ: 5, zIndex: 0, shouldReplaceMapContent: true },
    { ...sharedProps, tileCachePath: "/map/town/dark", minimumZ: 6, maximumNativeZ: 17, zIndex: 2 },
  ]);
});

test("repeats the land tile under the regions from zoom 15", () => {
  renderTileMap();
  expect(listProps(UrlTile)[1]).toMatchObject({
    urlTemplate: "file:///map/world/dark/5/22/28",
    minimumZ: 15,
    zIndex: 1,
  });
});

test("turns off the base map on Android only", () => {
  renderTileMap();
  expect(getMapView().props.mapType).toBe(Platform.select({ android: "none" }));
});

test("pads the map symmetrically by the covered height", () => {
  renderTileMap({ bottomInset: 180 });
  expect(getMapView().props.mapPadding).toEqual({ top: 180, bottom: 180, left: 0, right: 0 });
});

test("leaves a fifth of the height between the paddings", () => {
  renderTileMap({ size: { width: 256, height: 500 }, bottomInset: 275 });
  expect(getMapView().props.mapPadding).toMatchObject({ top: 200, bottom: 200 });
});

test("defers a change of the padding until the map is ready", () => {
  const { updateProps } = renderTileMap({ isReady: false, bottomInset: 180 });
  updateProps({ bottomInset: 100 });
  expect(getMapView().props.mapPadding.bottom).toBe(180);
  reportMapReady();
  expect(getMapView().props.mapPadding.bottom).toBe(100);
});

test("covers the platform's map until the overlays are drawn", () => {
  renderTileMap({ isReady: false });
  expect(screen.getByTestId("map-cover")).toBeOnTheScreen();
  reportMapReady();
  expect(screen.queryByTestId("map-cover")).toBeNull();
});

test("draws a layer that is not enlarged only up to its highest zoom", () => {
  renderTileMap({ tileLayers: [{ directoryPath: "/map/overview", minZoom: 6, maxZoom: 12, isEnlarged: false }] });
  expect(listProps(UrlTile)).toMatchObject([{ urlTemplate: "file:///map/overview/{z}/{x}/{y}", maximumZ: 12 }]);
});

test("opens at the camera", () => {
  renderTileMap();
  expect(getMapView().props).toMatchObject(
    Platform.select({
      ios: { initialRegion: { latitude: 1, longitude: 2, longitudeDelta: 45 } },
      android: { initialCamera: { center: { latitude: 1, longitude: 2 }, zoom: 3 } },
    }),
  );
});

test("animates to a new camera", () => {
  const { updateProps } = renderTileMap();
  const animate = spyOnAnimation();
  updateProps({ camera: { center: { lat: 3, lng: 4 }, zoom: 4 } });
  expect(animate.mock.calls).toMatchObject([
    Platform.select({
      ios: [{ latitude: 3, longitude: 4, longitudeDelta: 22.5 }, 350],
      android: [{ center: { latitude: 3, longitude: 4 }, zoom: 4 }, { duration: 350 }],
    }),
  ]);
});

test("does not animate to the camera that a gesture reported", () => {
  const { updateProps, onCameraChange } = renderTileMap();
  const animate = spyOnAnimation();
  getMapView().props.onRegionChangeComplete({ latitude: 3, longitude: 4, longitudeDelta: 22.5 });
  updateProps({ camera: onCameraChange.mock.lastCall[0] });
  expect(animate).not.toHaveBeenCalled();
});

test.each([22.5, -337.5])("reports a longitude span of %d as zoom 4", (longitudeDelta) => {
  const { onCameraChange } = renderTileMap();
  getMapView().props.onRegionChangeComplete({ latitude: 3, longitude: 179, longitudeDelta });
  expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 3, lng: 179 }, zoom: 4 });
});

test("puts a pin's tip on its coordinates", () => {
  renderTileMap({ markers: [createMarker("pin")] });
  expect(listProps(Marker)).toMatchObject([
    { coordinate: { latitude: 1, longitude: 2 }, anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -25 } },
  ]);
});

test("mounts new markers after the existing ones", () => {
  const { updateProps } = renderTileMap({ markers: [createMarker("b"), createMarker("c")] });
  updateProps({ markers: [createMarker("a"), createMarker("c"), createMarker("b")] });
  expect(listProps(Marker).map(({ testID }) => testID)).toEqual(["b", "c", "a"]);
});

test.each([
  [350, 0],
  [2000, 1],
])("reports a map tap %i ms after a marker's tap %i times", (delayMs, expectedCallCount) => {
  const { onPress } = renderTileMap({ markers: [createMarker("pin")] });
  listProps(Marker)[0].onPress({ timeStamp: 1000 });
  getMapView().props.onPress({ timeStamp: 1000 + delayMs, nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
