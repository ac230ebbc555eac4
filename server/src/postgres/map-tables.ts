import type { Generated } from "kysely";

import type { MapArea } from "@/schemas/map-areas-api";
import type { TileCoordinates } from "@/schemas/tile-pack";

import type { CacheEntry } from "../map/map-repository";

export interface MapTables {
  mapImports: { id: Generated<number>; name: string; bounds: string | null };
  mapAreas: MapArea & { importId: number; name: string };
  mapChunks: TileCoordinates & { id: Generated<string>; importId: number; content: Buffer };
  mapCache: CacheEntry & { id: Generated<string>; key: string };
}
