import type { MapArea } from "@/schemas/map-areas-api";
import type { TileCoordinates } from "@/schemas/tile-pack";

export interface CacheEntry {
  content: Buffer;
  contentHash: string;
}

/** Rendered packs and tiles, shared by all instances. */
export interface MapCacheRepository {
  findEntry: (key: string) => Promise<CacheEntry | undefined>;
  /** Then deletes the oldest entries that exceed the cache's capacity. */
  storeEntry: (key: string, entry: CacheEntry) => Promise<void>;
  /** Runs `runTask` once no other instance runs a task under `key`. */
  runExclusively: <Result>(key: string, runTask: () => Promise<Result>) => Promise<Result>;
}

/** What `npm run map:import` stored. */
export interface MapDataRepository {
  /** Changes with every import or removal. */
  getDataVersion: () => Promise<string>;
  /** Returns undefined when no import covers `area`. */
  findArea: (area: MapArea) => Promise<{ name: string } | undefined>;
  /** Returns the encoded features of `cell`, from the newest import first. */
  findChunks: (cell: TileCoordinates) => Promise<Buffer[]>;
}
