import { Platform } from "react-native";

import type { EmbeddedSettings } from "@/config/build-settings";
import type { NativeViews } from "@/types/adapters";

import { NativeDateTimePicker } from "./date-time-picker";
import { NativeTileMap } from "./tile-map";

export function createNativeViews({ hasMapsKey }: EmbeddedSettings): NativeViews {
  return {
    DateTimePicker: NativeDateTimePicker,
    // Google's Maps SDK crashes without a key, even when it draws only local tiles.
    TileMap: Platform.OS === "android" && !hasMapsKey ? null : NativeTileMap,
  };
}
