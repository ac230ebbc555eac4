import { Platform } from "react-native";

import { AndroidTileMap } from "@/lib/android-tile-map";
import { createNativeViews } from "@/lib/native-views";
import { NativeTileMap } from "@/lib/tile-map";

// Both libraries require a native module at import.
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));

test("uses AndroidTileMap on Android only", () => {
  const expectedView = Platform.select({ android: AndroidTileMap, ios: NativeTileMap });
  expect(createNativeViews({ hasMapsKey: true }).TileMap).toBe(expectedView);
});

test("has no map without a Maps key on Android only", () => {
  const expectedView = Platform.select({ android: null, ios: NativeTileMap });
  expect(createNativeViews({ hasMapsKey: false }).TileMap).toBe(expectedView);
});
