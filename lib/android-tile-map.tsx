import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";

import type { TileMapProps } from "@/types/adapters/map";

import { nativeLifecycle } from "./lifecycle";
import { NativeTileMap } from "./tile-map";

/**
 * Android's map view loses track of the markers that change while its screen is detached or its activity is paused,
 * and then never removes them (`MapView.savedFeatures`). This mounts a new map view after either state.
 */
export function AndroidTileMap(props: TileMapProps): ReactElement | null {
  const isFocused = useIsFocused();
  const [resumeCount, setResumeCount] = useState(0);
  useEffect(() => nativeLifecycle.subscribeToForeground(() => setResumeCount((count) => count + 1)), []);
  return isFocused ? <NativeTileMap key={resumeCount} {...props} /> : null;
}
