import { LRUCache } from "lru-cache";
import pLimit from "p-limit";

import { BYTES_PER_MEGABYTE } from "@/schemas/limits";
import { AREA_ZOOM, type MapArea } from "@/schemas/map-areas-api";
import { MAX_REGION_NAME_LENGTH, REGION_MAX_ZOOM, REGION_MIN_ZOOM } from "@/schemas/tile-pack";
import { formatAreaId } from "@/utils/map-regions/area-tiles";

import { unprojectBox } from "./geometry";
import type { CacheEntry, MapCacheRepository } from "./map-repository";
import type { PackDescription } from "./render/write-tile-pack";
import { getTileBox } from "./tile-grid";
import { ApiError } from "../http/api-error";

/** Per instance, with the square that is being rendered. */
export const MAX_QUEUED_RENDER_COUNT = 8;
export const BUSY_HEADERS = { "retry-after": 5 };
/** With the two connections of a render, this leaves most of the database pool to backups. */
const MAX_CONCURRENT_READ_COUNT = 2;
const MEMORY_CACHE_BYTES = 64 * BYTES_PER_MEGABYTE;

export interface AreaRenderer {
  /** Changes whenever the pack of any square can have changed. */
  getVersion: () => Promise<string>;
  hasData: (area: MapArea) => Promise<boolean>;
  renderPack: (area: MapArea, version: string) => Promise<CacheEntry>;
}

/** Returns the pack of `area`. `authorizeRender` runs only if this call would start a render, and can reject it. */
type GetAreaPack = (area: MapArea, authorizeRender: () => Promise<void>) => Promise<CacheEntry>;

export function describeAreaPack(area: MapArea, name: string, attribution: string): PackDescription {
  const bounds = unprojectBox(getTileBox({ ...area, z: AREA_ZOOM }));
  const regionId = formatAreaId(area);
  const shortName = name.slice(0, MAX_REGION_NAME_LENGTH) || regionId;
  return { regionId, name: shortName, attribution, bounds, minZoom: REGION_MIN_ZOOM, maxZoom: REGION_MAX_ZOOM };
}

/** Takes a pack from memory, else from the shared cache, else from `renderer`, which renders one square at a time. */
export function createAreaPackSource(renderer: AreaRenderer, sharedCache: MapCacheRepository): GetAreaPack {
  const limitReads = pLimit(MAX_CONCURRENT_READ_COUNT);
  const limitRenders = pLimit(1);
  const rendersByKey = new Map<string, Promise<CacheEntry>>();
  const memoryCache = new LRUCache<string, CacheEntry>({
    maxSize: MEMORY_CACHE_BYTES,
    sizeCalculation: ({ content }) => content.length,
    fetchMethod: (key) => limitReads(() => sharedCache.findEntry(key)),
    // Otherwise a read is rejected when a render stores its key, or when another key evicts it.
    ignoreFetchAbort: true,
  });

  async function renderUnlessCached(area: MapArea, version: string, key: string): Promise<CacheEntry> {
    const cachedPack = await sharedCache.findEntry(key);
    if (cachedPack) return cachedPack;
    const pack = await renderer.renderPack(area, version);
    await sharedCache.storeEntry(key, pack);
    memoryCache.set(key, pack);
    return pack;
  }

  function assertQueueCapacity(): void {
    if (rendersByKey.size >= MAX_QUEUED_RENDER_COUNT) throw new ApiError("serverBusy", BUSY_HEADERS);
  }

  function enqueueRender(area: MapArea, version: string, key: string): Promise<CacheEntry> {
    assertQueueCapacity();
    const render = limitRenders(() =>
      sharedCache.runExclusively(key, () => renderUnlessCached(area, version, key)),
    ).finally(() => rendersByKey.delete(key));
    rendersByKey.set(key, render);
    return render;
  }

  return async (area, authorizeRender) => {
    const version = await renderer.getVersion();
    const key = `${version}/${formatAreaId(area)}`;
    const cachedPack = await memoryCache.fetch(key);
    if (cachedPack) return cachedPack;
    if (!(await renderer.hasData(area))) throw new ApiError("notFound");
    if (!rendersByKey.has(key)) {
      // A client that waits for a full queue must not use up its rate limit.
      assertQueueCapacity();
      await authorizeRender();
    }
    return rendersByKey.get(key) ?? enqueueRender(area, version, key);
  };
}
