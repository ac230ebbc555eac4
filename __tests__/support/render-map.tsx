import { fireEvent, screen } from "@testing-library/react-native";
import { Pressable, StyleSheet, View } from "react-native";

import { createRecordsFixture } from "./fixtures";
import { advanceTimers, pressElements, renderApp } from "./render-app";

function TestTileMap({ markers, onPress, ...props }) {
  return (
    <View {...props} onMapPress={onPress} testID="tile-map">
      {markers.map((marker) => (
        <Pressable key={marker.key} aria-label={marker.label} onPress={marker.onPress} testID={marker.testID} />
      ))}
    </View>
  );
}

/** Gives every map frame the size of a large phone, and waits for its tiles. */
export async function layOutMaps() {
  for (const frame of screen.getAllByTestId("map-frame")) {
    fireEvent(frame, "layout", { nativeEvent: { layout: { width: 430, height: 850 } } });
  }
  await advanceTimers();
}

/** Renders the app with `calls` and the location permission, and opens the Map tab. */
export async function renderMap({ calls = [], visits = [], arrangeAdapters = () => {}, TileMap = TestTileMap } = {}) {
  const app = await renderApp({
    records: createRecordsFixture({ calls, visits }),
    views: { TileMap },
    arrangeAdapters: (adapters) => {
      adapters.location.permission.status = "granted";
      return arrangeAdapters(adapters);
    },
  });
  await pressElements("tab-map");
  await layOutMaps();
  return app;
}

export const getMapProps = () => screen.getByTestId("tile-map").props;

export async function moveCamera(camera) {
  fireEvent(screen.getByTestId("tile-map"), "cameraChange", camera);
  await advanceTimers();
}

/** FlashList recycles its cells, so only their offsets give the order on screen. */
function getTopOffset(element) {
  return element ? (StyleSheet.flatten(element.props.style)?.top ?? getTopOffset(element.parent)) : 0;
}

/** Returns the first part of the accessibility label of each element with `testId`, from top to bottom. */
export function listLabels(testId) {
  return screen
    .queryAllByTestId(testId)
    .sort((left, right) => getTopOffset(left) - getTopOffset(right))
    .map(({ props }) => props.accessibilityLabel.split(",")[0]);
}
