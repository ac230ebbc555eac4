import { THEMES, type Theme } from "@/constants/theme";
import { mapRegionSchema, type MapRegion } from "@/schemas/map";
import type { TileCoordinates } from "@/schemas/tile-pack";
import type { Adapters } from "@/types/adapters";
import type { MapFiles, TileLayer } from "@/types/adapters/map";
import type { TaskOptions } from "@/types/task";
import { parseJson } from "@/utils/common/parse-json";
import { reportProgress, yieldToEventLoop } from "@/utils/common/task-progress";
import type { TilePack } from "@/utils/map-regions/tile-pack";

/** File writes are synchronous, so the extraction yields to rendering and input after this many tiles. */
export const TILES_PER_BATCH = 24;
/** Holds the downloaded squares. Every other directory is a region. */
export const AREAS_DIRECTORY = "streets";

export const formatTilePath = ({ z, x, y }: TileCoordinates): string => `${z}/${x}/${y}`;

/** The manifest is written last and deleted first, so a directory that has one is complete. */
const getManifestPath = (directoryName: string): string => `${directoryName}/region.json`;
const getThemePath = (directoryName: string, themeName: Theme["name"]): string => `${directoryName}/${themeName}`;

export function getTileLayer(mapFiles: MapFiles, region: MapRegion, themeName: Theme["name"]): TileLayer {
  const { directoryName, minZoom, maxZoom } = region;
  const directoryPath = mapFiles.getAbsolutePath(getThemePath(directoryName, themeName));
  return { directoryPath, minZoom, maxZoom, isEnlarged: true };
}

export function deleteRegionDirectory(mapFiles: MapFiles, directoryName: string): void {
  mapFiles.deletePath(getManifestPath(directoryName));
  mapFiles.deletePath(directoryName);
}

/** Returns undefined for a manifest that is missing or whose write was interrupted. */
function parseManifest(manifestText: string | null): MapRegion | undefined {
  return mapRegionSchema.safeParse(parseJson(manifestText ?? "")).data;
}

/** Returns the complete regions, and deletes what an interrupted extraction or removal left. */
export function recoverRegions(mapFiles: MapFiles): MapRegion[] {
  const regions: MapRegion[] = [];
  for (const directoryName of mapFiles.listDirectory("").filter((name) => name !== AREAS_DIRECTORY)) {
    const region = parseManifest(mapFiles.readText(getManifestPath(directoryName)));
    if (region) regions.push(region);
    else deleteRegionDirectory(mapFiles, directoryName);
  }
  return regions;
}

/** Writes every tile in both themes and returns their total size in bytes. */
export async function writeTiles(
  mapFiles: MapFiles,
  pack: TilePack,
  directoryName: string,
  taskOptions: TaskOptions,
): Promise<number> {
  const tiles = pack.listTiles();
  let sizeBytes = 0;
  for (const [index, tile] of tiles.entries()) {
    if (index % TILES_PER_BATCH === 0) {
      reportProgress(taskOptions, index / tiles.length);
      await yieldToEventLoop();
    }
    const tilePath = formatTilePath(tile);
    for (const { name: themeName } of Object.values(THEMES)) {
      const png = await pack.readTile(tile, themeName);
      if (!png) throw new Error(`pack ${pack.metadata.regionId} lists tile ${tilePath} but does not contain it`);
      mapFiles.writeFile(`${getThemePath(directoryName, themeName)}/${tilePath}`, png);
      sizeBytes += png.length;
    }
  }
  return sizeBytes;
}

/** Extracts `pack` into a new directory. When a read or write fails, it deletes that directory and rejects. */
export async function extractRegion(
  { mapFiles, generateId, clock }: Adapters,
  pack: TilePack,
  { isBundled, onProgress }: { isBundled: boolean; onProgress: (fraction: number) => void },
): Promise<MapRegion> {
  const directoryName = generateId();
  try {
    const sizeBytes = await writeTiles(mapFiles, pack, directoryName, { onProgress });
    const region = { ...pack.metadata, directoryName, isBundled, sizeBytes, extractedAt: clock.getNow().toISOString() };
    mapFiles.writeFile(getManifestPath(directoryName), JSON.stringify(region));
    return region;
  } catch (error) {
    deleteRegionDirectory(mapFiles, directoryName);
    throw error;
  }
}
