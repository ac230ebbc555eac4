import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { decode } from "fast-png";

import { createExtractBuilder } from "@/dev/sample-town/extract-builder";
import { TILE_SIZE_PIXELS } from "@/schemas/tile-pack";
import { getPixelsPerUnit, projectCoordinates } from "@/server/src/map/geometry";
import { openTilePack } from "@/utils/map-regions/tile-pack";

/** About 350 by 330 metres of Kansas. */
export const TEST_BOUNDS = { west: -99.002, south: 38.999, east: -98.998, north: 39.002 };

const rootDirectory = mkdtempSync(path.join(tmpdir(), "doorleaf-map-"));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export const createTemporaryDirectory = () => mkdtempSync(path.join(rootDirectory, "test-"));

/** Converts percentages of `TEST_BOUNDS`, measured from its south-west corner. */
export function getCoordinates(eastPercent, northPercent) {
  const { west, south, east, north } = TEST_BOUNDS;
  return { lat: south + ((north - south) * northPercent) / 100, lng: west + ((east - west) * eastPercent) / 100 };
}

/** Parses space-separated "east,north" percentages. */
export const parsePath = (vertices) =>
  vertices.split(" ").map((vertex) => getCoordinates(...vertex.split(",").map(Number)));

export function writeExtract(addElements, headerBounds, fileName = "test-town.osm.pbf") {
  const builder = createExtractBuilder();
  addElements(builder);
  const extractPath = path.join(createTemporaryDirectory(), fileName);
  writeFileSync(extractPath, builder.encodeExtract(headerBounds));
  return extractPath;
}

export const readJsonLines = (filePath) =>
  readFileSync(filePath, "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

export const openPackBytes = (bytes) => openTilePack(async (offset, length) => bytes.subarray(offset, offset + length));

export const openPackFile = async (packPath) => (await openPackBytes(readFileSync(packPath))).pack;

export async function readPixelColor(pack, coordinates, zoom, themeName = "light") {
  const [x, y] = projectCoordinates(coordinates).map((value) => Math.floor(value * getPixelsPerUnit(zoom)));
  const tile = { z: zoom, x: Math.floor(x / TILE_SIZE_PIXELS), y: Math.floor(y / TILE_SIZE_PIXELS) };
  const { data, palette } = decode(await pack.readTile(tile, themeName), { checkCrc: true });
  const color = palette[data[(y % TILE_SIZE_PIXELS) * TILE_SIZE_PIXELS + (x % TILE_SIZE_PIXELS)]];
  return `#${Buffer.from(color).toString("hex").toUpperCase()}`;
}
