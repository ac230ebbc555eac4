import assert from "node:assert";
import { createHash } from "node:crypto";
import { appendFile, mkdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { groupBy } from "es-toolkit/array/groupBy";
import { range } from "es-toolkit/math/range";

import type { AddressFileHeader } from "@/schemas/address-file";
import { AREA_ZOOM } from "@/schemas/map-areas-api";
import {
  type Bounds,
  MAX_TILE_COUNT,
  OSM_ATTRIBUTION,
  REGION_MAX_ZOOM,
  REGION_MIN_ZOOM,
  type TilePackMetadata,
} from "@/schemas/tile-pack";
import { getDataCell } from "@/server/src/map/data-levels";
import type { Chunk } from "@/server/src/map/feature-chunks";
import { createFeature } from "@/server/src/map/features";
import { getBoxCenter, projectBounds } from "@/server/src/map/geometry";
import { isHouseNumberFirst } from "@/server/src/map/import/address-order";
import { createChunkBuffer } from "@/server/src/map/import/chunk-buffer";
import { convertExtract, type ConvertExtractOptions, formatBounds } from "@/server/src/map/import/convert-extract";
import { MapBuildError } from "@/server/src/map/import/map-build-error";
import { getLabelText } from "@/server/src/map/import/osm-tags";
import { listTileBlocks, type RenderTask } from "@/server/src/map/render/render-pool";
import type { PackDescription } from "@/server/src/map/render/write-tile-pack";
import { countTiles, formatTileKey, listTilesInBox } from "@/server/src/map/tile-grid";

import { buildTiles, type BuildTilesOptions } from "./build-tiles";

const REGION_HASH_LENGTH = 12;

export interface BuildRegionOptions
  extends
    Pick<ConvertExtractOptions, "extractPath" | "bounds" | "reportProgress" | "reportWarning">,
    Pick<BuildTilesOptions, "packPath" | "workerCount"> {
  name: string;
  addressPath: string;
  attribution?: string;
}

function assertTileCount(bounds: Bounds): void {
  const tileCount = countTiles(projectBounds(bounds), REGION_MIN_ZOOM, REGION_MAX_ZOOM);
  if (tileCount > MAX_TILE_COUNT) {
    throw new MapBuildError(
      `the area ${formatBounds(bounds)} needs ${tileCount} tiles and the limit is ${MAX_TILE_COUNT}; ` +
        "select a smaller one with --bounds W,S,E,N",
    );
  }
}

/** Depends only on `bounds`, so that a newer build of an area replaces the older one on the phone and the server. */
function createRegionId(bounds: Bounds): string {
  return `region-${createHash("sha256").update(formatBounds(bounds)).digest("hex").slice(0, REGION_HASH_LENGTH)}`;
}

function formatJsonLines(values: object[]): string {
  return values.map((value) => `${JSON.stringify(value)}\n`).join("");
}

function createAddressHeader({ regionId, attribution, bounds }: PackDescription): AddressFileHeader {
  const isNumberFirst = isHouseNumberFirst(projectBounds(bounds));
  return { format: "doorleaf-addresses/1", regionId, attribution, isNumberFirst };
}

/** At low zooms a city's name marks the region. Without a city, the region's own name does. */
function createNameChunks({ name, bounds }: PackDescription): Chunk[] {
  const buffer = createChunkBuffer();
  buffer.addFeature(createFeature("region", [[getBoxCenter(projectBounds(bounds))]], getLabelText({ name })));
  return buffer.takeChunks();
}

function listRenderTasks(bounds: Bounds, chunks: Chunk[]): RenderTask[] {
  const box = projectBounds(bounds);
  const chunksByCellKey = groupBy(chunks, ({ cell }) => formatTileKey(cell));
  const tiles = range(REGION_MIN_ZOOM, AREA_ZOOM + 1).flatMap((zoom) => listTilesInBox(box, zoom));
  return tiles.flatMap((tile) => {
    const contents = (chunksByCellKey[formatTileKey(getDataCell(tile))] ?? []).map(({ content }) => content);
    return listTileBlocks(tile, box).map((block) => ({ block, chunks: contents }));
  });
}

/** Writes the address file and returns the input of the tile build. */
async function prepareRegion(options: BuildRegionOptions): Promise<Pick<BuildTilesOptions, "tasks" | "description">> {
  const { name, attribution = OSM_ATTRIBUTION, addressPath } = options;
  if (options.bounds) assertTileCount(options.bounds);
  const chunkGroups: Chunk[][] = [];
  let description: PackDescription | undefined;

  for await (const batch of convertExtract({
    ...options,
    includesEmptySquares: true,
    validateBounds: assertTileCount,
  })) {
    if (batch.type === "chunks") {
      chunkGroups.push(batch.chunks);
    } else if (batch.type === "bounds") {
      const { bounds, hasCity } = batch;
      const regionId = createRegionId(bounds);
      description = { regionId, name, attribution, bounds, minZoom: REGION_MIN_ZOOM, maxZoom: REGION_MAX_ZOOM };
      if (!hasCity) chunkGroups.push(createNameChunks(description));
      await writeFile(addressPath, formatJsonLines([createAddressHeader(description)]));
    } else {
      await appendFile(addressPath, formatJsonLines(batch.addressRows));
    }
  }

  assert(description, "convertExtract yielded no bounds");
  return { description, tasks: listRenderTasks(description.bounds, chunkGroups.flat()) };
}

/** Writes a region's tile pack and address file. A build that fails leaves the previous files unchanged. */
export async function buildRegion(options: BuildRegionOptions): Promise<TilePackMetadata> {
  const partialPaths = { packPath: `${options.packPath}.partial`, addressPath: `${options.addressPath}.partial` };
  for (const partialPath of Object.values(partialPaths)) await mkdir(path.dirname(partialPath), { recursive: true });
  try {
    const region = await prepareRegion({ ...options, ...partialPaths });
    const metadata = await buildTiles({ ...options, ...partialPaths, ...region });
    await rename(partialPaths.packPath, options.packPath);
    await rename(partialPaths.addressPath, options.addressPath);
    return metadata;
  } finally {
    for (const partialPath of Object.values(partialPaths)) await rm(partialPath, { force: true });
  }
}
