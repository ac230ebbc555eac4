import { Platform } from "react-native";

import type { EmbeddedSettings } from "@/config/build-settings";
import type { NativeViews } from "@/types/adapters";

import { NativeDateTimePicker } from "./date-time-picker";

function loadTileMap(hasMapsKey: boolean): NativeViews["TileMap"] {
  if (Platform.OS !== "android") return (require("./tile-map") as typeof import("./tile-map")).NativeTileMap;
  // Google's Maps SDK crashes without a key, even when it draws only local tiles.
  return hasMapsKey ? (require("./android-tile-map") as typeof import("./android-tile-map")).AndroidTileMap : null;
}

export function createNativeViews({ hasMapsKey }: EmbeddedSettings): NativeViews {
  return {
    DateTimePicker: NativeDateTimePicker,
    // A getter, so that the launch does not evaluate the map library.
    get TileMap() {
      return loadTileMap(hasMapsKey);
    },
  };
}
