// Turns an OpenStreetMap extract of any size into what `map:import` and `map:build` store, in bounded memory.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { groupBy } from "es-toolkit/array/groupBy";

import type { AddressRow } from "@/schemas/address-file";
import { AREA_ZOOM, type MapArea } from "@/schemas/map-areas-api";
import { type Bounds, boundsSchema, REGION_MIN_ZOOM, type TileCoordinates } from "@/schemas/tile-pack";

import { clipFeatures } from "../clip-features";
import type { Chunk } from "../feature-chunks";
import {
  type Box,
  calculateBox,
  getBoxCenter,
  intersectBoxes,
  intersectsBox,
  padBox,
  projectBounds,
  projectCoordinates,
  unprojectBox,
} from "../geometry";
import { formatTileKey, getAncestorTile, getTileBox, listTilesInBox } from "../tile-grid";
import { isHouseNumberFirst } from "./address-order";
import { generateAddressRows } from "./addresses";
import { createGroundFeatures, createSurroundingsTest } from "./background";
import { type ChunkBuffer, createChunkBuffer } from "./chunk-buffer";
import { type Coverage, type CoveredSquare, createCoverage, getSquareKey } from "./coverage";
import { findMostFrequentName } from "./locality-names";
import { MapBuildError } from "./map-build-error";
import type { Reporters } from "./progress";
import { type Extract, openExtract } from "./read-extract";
import { createShapeFeatures } from "./shape-features";
import { createShapeSpool, isCoastline, PARTITION_ZOOM, type ShapeSpool } from "./shape-spool";
import { loadWorldFeatures } from "./world-features";

/** The buffers are emptied at this size, which is about 30 MB. */
const MAX_BUFFERED_POINT_COUNT = 100_000;

export interface NamedArea extends MapArea {
  /** The main locality, or "" when there is none. */
  name: string;
}

/** One `bounds` batch precedes every `partition` batch. */
export type ExtractBatch =
  | { type: "chunks"; chunks: Chunk[] }
  | { type: "bounds"; bounds: Bounds; hasCity: boolean }
  | { type: "partition"; areas: NamedArea[]; addressRows: AddressRow[]; isNumberFirst: boolean };

export interface ConvertExtractOptions extends Reporters {
  extractPath: string;
  /** Crops the bounds in the file's header. With neither, the bounds are the extent of the data. */
  bounds?: Bounds;
  /** Also prepares the squares within the bounds that have no data. */
  includesEmptySquares?: boolean;
  /** Called as soon as the bounds are known, and can throw to reject them. */
  validateBounds?: (bounds: Bounds) => void;
}

interface Stores {
  buffer: ChunkBuffer;
  spool: ShapeSpool;
  coverage: Coverage;
}

export function formatBounds({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].join();
}

function intersectBounds(first: Bounds, second: Bounds): Bounds | undefined {
  return boundsSchema.safeParse({
    west: Math.max(first.west, second.west),
    south: Math.max(first.south, second.south),
    east: Math.min(first.east, second.east),
    north: Math.min(first.north, second.north),
  }).data;
}

function createNoDataError({ extractPath, bounds }: ConvertExtractOptions, { headerBounds }: Extract): MapBuildError {
  const scope = bounds ? ` within --bounds ${formatBounds(bounds)}` : "";
  const coverage = headerBounds ? `; it covers ${formatBounds(headerBounds)}` : "";
  return new MapBuildError(`${extractPath} has no map data${scope}${coverage}`);
}

/** The first pass, in the order of the file. Yields the features, and returns whether one of them is a city. */
async function* convertShapes(
  extract: Extract,
  box: Box | undefined,
  { buffer, spool, coverage }: Stores,
): AsyncGenerator<ExtractBatch, boolean> {
  let hasCity = false;
  for await (const shapes of extract.readShapes()) {
    shapes.forEach(spool.addShape);
    for (const feature of shapes.flatMap(createShapeFeatures)) {
      if (box && !intersectsBox(box, feature.box)) continue;
      buffer.addFeature(feature);
      coverage.addFeature(feature);
      hasCity ||= feature.kind === "city";
    }
    if (buffer.getPointCount() >= MAX_BUFFERED_POINT_COUNT) yield { type: "chunks", chunks: buffer.takeChunks() };
    await spool.flushIfFull();
  }
  await spool.flushBuffer();
  return hasCity;
}

function nameAreas(squares: CoveredSquare[], addressRows: AddressRow[]): NamedArea[] {
  const findLocality = (rows: AddressRow[] = []): string =>
    findMostFrequentName(rows.flatMap(({ locality }) => locality ?? []));
  const rowsBySquareKey = groupBy(addressRows, (row) => getSquareKey(projectCoordinates(row)));
  return squares.map(({ x, y, z }) => ({
    x,
    y,
    name: findLocality(rowsBySquareKey[getSquareKey(getBoxCenter(getTileBox({ x, y, z })))]),
  }));
}

/** The second pass, by location, for what depends on neighbouring elements: addresses and the sea. */
async function convertPartition(
  squares: CoveredSquare[],
  extractBox: Box,
  { buffer, spool }: Stores,
): Promise<ExtractBatch> {
  const partition = getAncestorTile(squares[0] as TileCoordinates, PARTITION_ZOOM);
  const partitionBox = intersectBoxes(extractBox, getTileBox(partition)) ?? getTileBox(partition);
  const shapes = await spool.readPartition(partition);

  const coastlines = shapes.filter(isCoastline).flatMap(({ paths }) => paths);
  for (const square of squares) {
    const squareBox = intersectBoxes(extractBox, getTileBox(square));
    if (!squareBox) continue;
    for (const feature of createGroundFeatures(squareBox, coastlines, square.hasLand)) buffer.addFeature(feature);
  }

  const addressRows = [...generateAddressRows(shapes, partitionBox)];
  const isNumberFirst =
    addressRows.length > 0 && isHouseNumberFirst(calculateBox([addressRows.map(projectCoordinates)]));
  return { type: "partition", areas: nameAreas(squares, addressRows), addressRows, isNumberFirst };
}

async function* convertInDirectory(options: ConvertExtractOptions, directory: string): AsyncGenerator<ExtractBatch> {
  const { extractPath, includesEmptySquares, validateBounds, reportProgress } = options;
  const extract = await openExtract(extractPath, directory, options);
  const { headerBounds } = extract;
  const knownBounds =
    options.bounds && headerBounds ? intersectBounds(options.bounds, headerBounds) : (options.bounds ?? headerBounds);
  if (options.bounds && !knownBounds) throw createNoDataError(options, extract);
  if (knownBounds) validateBounds?.(knownBounds);

  const stores = { buffer: createChunkBuffer(), spool: createShapeSpool(directory), coverage: createCoverage() };
  const { buffer, coverage } = stores;
  const hasCity = yield* convertShapes(extract, knownBounds && projectBounds(knownBounds), stores);
  const inferredBox = coverage.inferBox();
  if (!inferredBox) throw createNoDataError(options, extract);
  const bounds = knownBounds ?? unprojectBox(inferredBox);
  if (!knownBounds) validateBounds?.(bounds);
  yield { type: "bounds", bounds, hasCity };

  const box = projectBounds(bounds);
  const squares = coverage.listSquares(box);
  const partitions = Object.values(
    groupBy(squares, (square) => formatTileKey(getAncestorTile(square, PARTITION_ZOOM))),
  );
  for (const [index, partitionSquares] of partitions.entries()) {
    yield await convertPartition(partitionSquares, box, stores);
    if (buffer.getPointCount() >= MAX_BUFFERED_POINT_COUNT) yield { type: "chunks", chunks: buffer.takeChunks() };
    reportProgress("Indexing addresses", index + 1, partitions.length);
  }

  const isInSurroundings = createSurroundingsTest(includesEmptySquares ? listTilesInBox(box, AREA_ZOOM) : squares);
  const surroundingsBox = padBox(box, 2 / 2 ** REGION_MIN_ZOOM);
  for (const feature of clipFeatures(loadWorldFeatures("fine"), surroundingsBox))
    buffer.addFeature(feature, isInSurroundings);
  yield { type: "chunks", chunks: buffer.takeChunks() };
}

export async function* convertExtract(options: ConvertExtractOptions): AsyncGenerator<ExtractBatch> {
  const directory = mkdtempSync(path.join(tmpdir(), "doorleaf-extract-"));
  const removeDirectory = (): void => rmSync(directory, { recursive: true, force: true });
  process.once("exit", removeDirectory);
  try {
    yield* convertInDirectory(options, directory);
  } finally {
    process.off("exit", removeDirectory);
    removeDirectory();
  }
}
