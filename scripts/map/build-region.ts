import { createHash } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import type { AddressFileHeader } from "@/schemas/address-file";
import {
  type Bounds,
  MAX_TILE_COUNT,
  REGION_MAX_ZOOM,
  REGION_MIN_ZOOM,
  type TilePackMetadata,
} from "@/schemas/tile-pack";

import { isHouseNumberFirst } from "./address-order";
import { generateAddressRows } from "./addresses";
import { buildTiles, type BuildTilesOptions } from "./build-tiles";
import { projectBounds } from "./geometry";
import { MapBuildError } from "./map-build-error";
import { type Extract, formatBounds, readExtract, type ReadExtractOptions } from "./read-extract";
import { createRegionFeatures } from "./region-features";
import { countTiles, getCoveredBox } from "./tile-grid";
import { clipFeatures } from "./tile-scenes";
import { loadWorldFeatures } from "./world-features";
import type { PackDescription } from "./write-tile-pack";

const OSM_ATTRIBUTION = "© OpenStreetMap contributors";
const REGION_HASH_LENGTH = 12;

export interface BuildRegionOptions extends ReadExtractOptions, Pick<BuildTilesOptions, "packPath" | "workerCount"> {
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

function* generateAddressLines(extract: Extract, { regionId, attribution }: PackDescription): Generator<string> {
  const isNumberFirst = isHouseNumberFirst(extract.bounds);
  const header: AddressFileHeader = { format: "doorleaf-addresses/1", regionId, attribution, isNumberFirst };
  yield `${JSON.stringify(header)}\n`;
  for (const row of generateAddressRows(extract)) yield `${JSON.stringify(row)}\n`;
}

/** Writes the address file and returns the input of the tile build. The extract is not retained, to save memory. */
async function prepareRegion(
  options: BuildRegionOptions,
): Promise<Pick<BuildTilesOptions, "features" | "description">> {
  const { name, attribution = OSM_ATTRIBUTION, addressPath } = options;
  if (options.bounds) assertTileCount(options.bounds);
  const extract = await readExtract(options);
  const { bounds } = extract;
  assertTileCount(bounds);

  const regionId = createRegionId(bounds);
  const description = { regionId, name, attribution, bounds, minZoom: REGION_MIN_ZOOM, maxZoom: REGION_MAX_ZOOM };
  await pipeline(generateAddressLines(extract, description), createWriteStream(addressPath));
  const surroundings = clipFeatures(loadWorldFeatures("fine"), getCoveredBox(projectBounds(bounds), REGION_MIN_ZOOM));
  return { description, features: [...surroundings, ...createRegionFeatures(extract, name)] };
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
