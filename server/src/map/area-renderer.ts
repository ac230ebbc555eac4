import pLimit from "p-limit";

import { AREA_ZOOM, type MapArea } from "@/schemas/map-areas-api";
import { OSM_ATTRIBUTION, type TileCoordinates } from "@/schemas/tile-pack";
import { listAreaTiles } from "@/utils/map-regions/area-tiles";

import { describeAreaPack, type AreaRenderer } from "./area-packs";
import { getDataCell } from "./data-levels";
import type { CacheEntry, MapCacheRepository, MapDataRepository } from "./map-repository";
import { listTileBlocks, type RenderPool } from "./render/render-pool";
import { encodeTilePack, type RenderedTile } from "./render/write-tile-pack";
import { formatTileKey } from "./tile-grid";

/** Increment it with any change to what tiles look like, so that cached packs are rendered again. */
const STYLE_VERSION = 1;

/** Renders squares from imported data. The lower zooms, which many squares share, are cached tile by tile. */
export function createAreaRenderer(data: MapDataRepository, cache: MapCacheRepository, pool: RenderPool): AreaRenderer {
  /** A render uses one database connection for all of its queries. */
  const limitQueries = pLimit(1);

  async function renderTiles(tile: TileCoordinates): Promise<RenderedTile[]> {
    const chunks = await limitQueries(() => data.findChunks(getDataCell(tile)));
    return (await Promise.all(listTileBlocks(tile).map((block) => pool.renderBlock({ block, chunks })))).flat();
  }

  async function getSharedTiles(tile: TileCoordinates, version: string): Promise<RenderedTile[]> {
    const key = `${version}/tile-${formatTileKey(tile)}`;
    const cachedTile = await limitQueries(() => cache.findEntry(key));
    if (cachedTile) return [{ tile, png: cachedTile.content }];
    const tiles = await renderTiles(tile);
    for (const { png } of tiles)
      await limitQueries(() => cache.storeEntry(key, { content: Buffer.from(png), contentHash: "" }));
    return tiles;
  }

  async function renderPack(area: MapArea, version: string): Promise<CacheEntry> {
    const { name = "" } = (await data.findArea(area)) ?? {};
    const sharedTiles = listAreaTiles(area).filter(({ z }) => z < AREA_ZOOM);
    const tileGroups = await Promise.all([
      renderTiles({ ...area, z: AREA_ZOOM }),
      ...sharedTiles.map((tile) => getSharedTiles(tile, version)),
    ]);
    return encodeTilePack(describeAreaPack(area, name, OSM_ATTRIBUTION), tileGroups.flat());
  }

  return {
    getVersion: async () => `${STYLE_VERSION}-${await data.getDataVersion()}`,
    hasData: async (area) => (await data.findArea(area)) !== undefined,
    renderPack,
  };
}
