// The stored form of features: Protocol Buffers varints, with each point as an offset on a grid.
import Pbf from "pbf";

import type { TileCoordinates } from "@/schemas/tile-pack";

import { createFeature, FEATURE_KINDS, type Feature } from "./features";
import { type Box, getPixelsPerUnit, intersectsBox, type Path, type Point } from "./geometry";

const GRID_STEPS_PER_PIXEL = 2;
const NO_ELEMENT_ID = 0;

/** Some of the features of one cell. */
export interface Chunk {
  cell: TileCoordinates;
  content: Buffer;
}

export function getGridSize(maxZoom: number): number {
  return getPixelsPerUnit(maxZoom) * GRID_STEPS_PER_PIXEL;
}

/** Rounds each point to half a pixel of `maxZoom`. */
export function encodeChunk(features: readonly Feature[], maxZoom: number): Buffer {
  const gridSize = getGridSize(maxZoom);
  const writer = new Pbf();
  let [previousX, previousY] = [0, 0];

  function writePath(path: Path): void {
    writer.writeVarint(path.length);
    for (const point of path) {
      const x = Math.round(point[0] * gridSize);
      const y = Math.round(point[1] * gridSize);
      writer.writeSVarint(x - previousX);
      writer.writeSVarint(y - previousY);
      previousX = x;
      previousY = y;
    }
  }

  writer.writeVarint(gridSize);
  for (const { kind, elementId = NO_ELEMENT_ID, name = "", anchor, paths } of features) {
    writer.writeVarint(FEATURE_KINDS.indexOf(kind));
    writer.writeVarint(elementId);
    writer.writeString(name);
    writePath(anchor ? [anchor] : []);
    writer.writeVarint(paths.length);
    paths.forEach(writePath);
  }
  return Buffer.from(writer.finish());
}

function* decodeChunk(content: Uint8Array): Generator<Feature> {
  const reader = new Pbf(content);
  const gridSize = reader.readVarint();
  let [x, y] = [0, 0];

  function readList<Item>(readItem: () => Item): Item[] {
    const items: Item[] = [];
    for (let count = reader.readVarint(); count > 0; count--) items.push(readItem());
    return items;
  }

  function readPoint(): Point {
    x += reader.readSVarint();
    y += reader.readSVarint();
    return [x / gridSize, y / gridSize];
  }

  const readPath = (): Path => readList(readPoint);
  while (reader.pos < reader.length) {
    const kind = FEATURE_KINDS[reader.readVarint()];
    const elementId = reader.readVarint() || undefined;
    const name = reader.readString() || undefined;
    const [anchor] = readPath();
    const paths = readList(readPath);
    // A newer version of the importer can have stored a kind that this version cannot draw.
    if (!kind) continue;
    const feature = createFeature(kind, paths, name, elementId);
    yield anchor ? { ...feature, anchor } : feature;
  }
}

/** Returns the needed features of one cell. Of an element that overlapping extracts share, the first copy is kept. */
export function decodeChunks(contents: readonly Uint8Array[], isNeeded: (feature: Feature) => boolean): Feature[] {
  const boxesByKey = new Map<number, Box>();

  function isFirstCopy({ kind, elementId, box }: Feature): boolean {
    if (elementId === undefined) return true;
    const key = elementId * FEATURE_KINDS.length + FEATURE_KINDS.indexOf(kind);
    const firstBox = boxesByKey.get(key);
    if (!firstBox) boxesByKey.set(key, box);
    // Renumbered extracts use the same ids for different elements.
    return !firstBox || !intersectsBox(firstBox, box);
  }

  const features: Feature[] = [];
  for (const content of contents) {
    for (const feature of decodeChunk(content)) if (isNeeded(feature) && isFirstCopy(feature)) features.push(feature);
  }
  return features;
}
