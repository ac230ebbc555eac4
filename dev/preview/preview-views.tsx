import type { FakeAdapters } from "@/dev/fakes/fake-adapters";
import type { NativeViews } from "@/types/adapters";

import { BrowserDateTimePicker } from "./browser-date-time-picker";
import { LeafletTileMap } from "./leaflet-map";

/** Returns browser implementations of the native views. `mapsKey=missing` shows an Android build without the key. */
export function createPreviewViews({ mapFiles }: FakeAdapters, parameters: URLSearchParams): NativeViews {
  return {
    DateTimePicker: BrowserDateTimePicker,
    TileMap:
      parameters.get("mapsKey") === "missing" ? null : (props) => <LeafletTileMap {...props} mapFiles={mapFiles} />,
  };
}
