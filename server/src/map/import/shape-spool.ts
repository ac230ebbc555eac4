// Holds shapes on disk by location, because an extract is ordered by id and can exceed memory.
import { appendFile, readFile } from "node:fs/promises";
import path from "node:path";

import type { TileCoordinates } from "@/schemas/tile-pack";

import { calculateBox, padBoxByMeters } from "../geometry";
import { formatTileKey, listTilesInBox } from "../tile-grid";
import { isNamedStreet, LOCALITY_RADIUS_METERS } from "./addresses";
import { isSettlement } from "./osm-tags";
import { getShapeCenter, type Shape } from "./shape";

/** A partition is 20 km wide at the equator. */
export const PARTITION_ZOOM = 11;
/** A partition also gets the houses around it, for duplicates, interpolation and localities across its edge. */
const HOUSE_MARGIN_METERS = 500;
const MAX_PENDING_CHARACTER_COUNT = 16_000_000;

export interface ShapeSpool {
  /** Keeps `shape` if addresses or the coast need it. */
  addShape: (shape: Shape) => void;
  /** Writes the shapes that were added since the last call. */
  flushBuffer: () => Promise<void>;
  flushIfFull: () => Promise<void>;
  readPartition: (partition: TileCoordinates) => Promise<Shape[]>;
}

export function isCoastline({ geometryType, tags }: Shape): boolean {
  return geometryType === "line" && tags.natural === "coastline";
}

/** Returns the part of `shape` that is needed, and the distance over which it is needed. */
function selectShape(shape: Shape): { shape: Shape; marginMeters: number } | undefined {
  const { geometryType, tags } = shape;
  if (geometryType === "point" && isSettlement(tags)) return { shape, marginMeters: LOCALITY_RADIUS_METERS };
  if (isCoastline(shape) || isNamedStreet(shape) || tags["addr:interpolation"]) return { shape, marginMeters: 0 };
  if (!tags["addr:housenumber"]) return undefined;
  return {
    shape: { geometryType: "point", tags, paths: [[getShapeCenter(shape)]] },
    marginMeters: HOUSE_MARGIN_METERS,
  };
}

export function createShapeSpool(directory: string): ShapeSpool {
  const pendingLinesByKey = new Map<string, string[]>();
  const getFilePath = (key: string): string => path.join(directory, `${key}.jsonl`);
  let pendingCharacterCount = 0;

  async function flushBuffer(): Promise<void> {
    for (const [key, lines] of pendingLinesByKey) await appendFile(getFilePath(key), lines.join(""));
    pendingLinesByKey.clear();
    pendingCharacterCount = 0;
  }

  return {
    addShape(shape) {
      const selection = selectShape(shape);
      if (!selection) return;
      const line = `${JSON.stringify(selection.shape)}\n`;
      pendingCharacterCount += line.length;
      const box = padBoxByMeters(calculateBox(selection.shape.paths), selection.marginMeters);
      for (const key of listTilesInBox(box, PARTITION_ZOOM).map(formatTileKey)) {
        const lines = pendingLinesByKey.get(key) ?? [];
        lines.push(line);
        pendingLinesByKey.set(key, lines);
      }
    },

    flushBuffer,

    async flushIfFull() {
      if (pendingCharacterCount >= MAX_PENDING_CHARACTER_COUNT) await flushBuffer();
    },

    async readPartition(partition) {
      // "a+" creates the file of a partition without shapes.
      const text = await readFile(getFilePath(formatTileKey(partition)), { encoding: "utf8", flag: "a+" });
      return text
        .split("\n")
        .filter(Boolean)
        .map((line) => JSON.parse(line) as Shape);
    },
  };
}
