import { chunk } from "es-toolkit/array/chunk";

import { THEMES, type Theme } from "@/constants/theme";
import { downloadedAreaSchema, type DownloadedArea } from "@/schemas/map";
import { AREA_ZOOM, type MapArea } from "@/schemas/map-areas-api";
import { REGION_MAX_ZOOM, REGION_MIN_ZOOM, type TileCoordinates } from "@/schemas/tile-pack";
import type { Adapters } from "@/types/adapters";
import type { MapFiles, TileLayer } from "@/types/adapters/map";
import type { TaskOptions } from "@/types/task";
import { parseJson } from "@/utils/common/parse-json";
import { yieldToEventLoop } from "@/utils/common/task-progress";
import { formatAreaId, listAreaTiles } from "@/utils/map-regions/area-tiles";
import type { TilePack } from "@/utils/map-regions/tile-pack";

import { AREAS_DIRECTORY, formatTilePath, TILES_PER_BATCH, writeTiles } from "./region-files";

const MANIFESTS_PATH = `${AREAS_DIRECTORY}/manifests`;
/** A pack is extracted here first. Its manifest is written last, and from then on a restart completes the install. */
const STAGING_PATH = `${AREAS_DIRECTORY}/staging`;
const STAGED_MANIFEST_PATH = `${STAGING_PATH}/manifest.json`;
/** Holds the manifest of the square whose tiles are being deleted, so that a restart completes the removal. */
const REMOVED_MANIFEST_PATH = `${AREAS_DIRECTORY}/removed.json`;

const getManifestPath = (area: MapArea): string => `${MANIFESTS_PATH}/${formatAreaId(area)}.json`;

/** The shared lower zooms have their own directory, so that a missing square is not drawn from their enlarged tiles. */
function getLayerPath(zoom: number, themeName: Theme["name"]): string {
  return `${AREAS_DIRECTORY}/${zoom < AREA_ZOOM ? "overview" : "detail"}/${themeName}`;
}

/** Returns the two layers that draw all downloaded squares. */
export function getAreaTileLayers({ getAbsolutePath }: MapFiles, themeName: Theme["name"]): TileLayer[] {
  return [
    { minZoom: REGION_MIN_ZOOM, maxZoom: AREA_ZOOM - 1, isEnlarged: false },
    { minZoom: AREA_ZOOM, maxZoom: REGION_MAX_ZOOM, isEnlarged: true },
  ].map((layer) => ({ ...layer, directoryPath: getAbsolutePath(getLayerPath(layer.minZoom, themeName)) }));
}

function readManifest(mapFiles: MapFiles, path: string): DownloadedArea | undefined {
  return downloadedAreaSchema.safeParse(parseJson(mapFiles.readText(path) ?? "")).data;
}

export function readAreas(mapFiles: MapFiles): DownloadedArea[] {
  return mapFiles
    .listDirectory(MANIFESTS_PATH)
    .flatMap((fileName) => readManifest(mapFiles, `${MANIFESTS_PATH}/${fileName}`) ?? []);
}

async function forEachTileFile(
  tiles: readonly TileCoordinates[],
  handleFile: (paths: { installedPath: string; stagedPath: string }) => void,
): Promise<void> {
  for (const batch of chunk(tiles, TILES_PER_BATCH)) {
    await yieldToEventLoop();
    for (const tile of batch) {
      for (const { name: themeName } of Object.values(THEMES)) {
        handleFile({
          installedPath: `${getLayerPath(tile.z, themeName)}/${formatTilePath(tile)}`,
          stagedPath: `${STAGING_PATH}/${themeName}/${formatTilePath(tile)}`,
        });
      }
    }
  }
}

/** Deletes the tiles of `area` that no installed square has. */
async function deleteUnusedTiles(mapFiles: MapFiles, area: MapArea): Promise<void> {
  const usedPaths = new Set(readAreas(mapFiles).flatMap((other) => listAreaTiles(other.area).map(formatTilePath)));
  const unusedTiles = listAreaTiles(area).filter((tile) => !usedPaths.has(formatTilePath(tile)));
  await forEachTileFile(unusedTiles, ({ installedPath }) => mapFiles.deletePath(installedPath));
}

async function publishStagedArea(mapFiles: MapFiles, area: MapArea): Promise<void> {
  try {
    await forEachTileFile(listAreaTiles(area), ({ stagedPath, installedPath }) =>
      mapFiles.moveFile(stagedPath, installedPath),
    );
    mapFiles.moveFile(STAGED_MANIFEST_PATH, getManifestPath(area));
  } catch (error) {
    await deleteUnusedTiles(mapFiles, area);
    throw error;
  }
}

/** Installs `pack` as the square `area`. When it rejects, the squares that were installed before are intact. */
export async function installArea(
  { mapFiles, clock }: Adapters,
  area: MapArea,
  pack: TilePack,
  taskOptions: TaskOptions,
): Promise<void> {
  try {
    const sizeBytes = await writeTiles(mapFiles, pack, STAGING_PATH, taskOptions);
    const manifest: DownloadedArea = { ...pack.metadata, area, sizeBytes, extractedAt: clock.getNow().toISOString() };
    mapFiles.writeFile(STAGED_MANIFEST_PATH, JSON.stringify(manifest));
    await publishStagedArea(mapFiles, area);
  } finally {
    mapFiles.deletePath(STAGING_PATH);
  }
}

export async function uninstallArea(mapFiles: MapFiles, area: MapArea): Promise<void> {
  mapFiles.moveFile(getManifestPath(area), REMOVED_MANIFEST_PATH);
  await deleteUnusedTiles(mapFiles, area);
  mapFiles.deletePath(REMOVED_MANIFEST_PATH);
}

/** Completes or discards the install or removal that the end of the app's process interrupted. */
export async function recoverAreas(mapFiles: MapFiles): Promise<void> {
  const removedManifest = readManifest(mapFiles, REMOVED_MANIFEST_PATH);
  if (removedManifest) await deleteUnusedTiles(mapFiles, removedManifest.area);
  mapFiles.deletePath(REMOVED_MANIFEST_PATH);

  const stagedManifest = readManifest(mapFiles, STAGED_MANIFEST_PATH);
  if (stagedManifest) await publishStagedArea(mapFiles, stagedManifest.area);
  mapFiles.deletePath(STAGING_PATH);
}
