import type { ReactElement } from "react";

import type { FakeAdapters } from "@/dev/fakes/fake-adapters";
import type { NativeViews } from "@/types/adapters";
import type { TileMapProps } from "@/types/adapters/map";

import { BrowserDateTimePicker } from "./browser-date-time-picker";

/** Returns browser implementations of the native views. `mapsKey=missing` shows an Android build without the key. */
export function createPreviewViews({ mapFiles }: FakeAdapters, parameters: URLSearchParams): NativeViews {
  function TileMap(props: TileMapProps): ReactElement {
    // As on a phone, the launch does not evaluate the map library.
    const { LeafletTileMap } = require("./leaflet-map") as typeof import("./leaflet-map");
    return <LeafletTileMap {...props} mapFiles={mapFiles} />;
  }
  return { DateTimePicker: BrowserDateTimePicker, TileMap: parameters.get("mapsKey") === "missing" ? null : TileMap };
}
