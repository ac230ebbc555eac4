import { Platform } from "react-native";

import type { EmbeddedSettings } from "@/config/build-settings";
import type { NativeViews } from "@/types/adapters";

import { AndroidTileMap } from "./android-tile-map";
import { NativeDateTimePicker } from "./date-time-picker";
import { NativeTileMap } from "./tile-map";

export function createNativeViews({ hasMapsKey }: EmbeddedSettings): NativeViews {
  // Google's Maps SDK crashes without a key, even when it draws only local tiles.
  const androidTileMap = hasMapsKey ? AndroidTileMap : null;
  return {
    DateTimePicker: NativeDateTimePicker,
    TileMap: Platform.OS === "android" ? androidTileMap : NativeTileMap,
  };
}
