// Divides features among the cells of each data level, with only the detail that the level shows.
import type { TileCoordinates } from "@/schemas/tile-pack";

import { clipFeatures, FILLED_KINDS } from "../clip-features";
import { DATA_LEVELS, type DataLevel } from "../data-levels";
import { type Chunk, encodeChunk, getGridSize } from "../feature-chunks";
import type { Feature } from "../features";
import { getPixelsPerUnit, padBox, type Path } from "../geometry";
import { listVisibleKinds } from "../render/style";
import { formatTileKey, getBufferedTileBox, getTileBuffer, listChildTiles, listTilesInBox } from "../tile-grid";

/** A smaller area is left out of a level. A square is 8 pixels wide in the lowest level, whose land must stay. */
const MIN_AREA_SIZE_PIXELS = 6;
/** A larger feature is clipped zoom by zoom, because clipping all of it for each cell would take quadratic time. */
const MAX_DIRECT_CLIP_SPAN = 2;
const WORLD_TILE = { z: 0, x: 0, y: 0 };

export interface ChunkBuffer {
  /** With `isTileIncluded`, only a cell that passes it, as all of its ancestors do, gets the feature. */
  addFeature: (feature: Feature, isTileIncluded?: (tile: TileCoordinates) => boolean) => void;
  /** The number of points in the buffer, which measures its memory. */
  getPointCount: () => number;
  /** Empties the buffer and returns one chunk per cell. */
  takeChunks: () => Chunk[];
}

const LEVELS = DATA_LEVELS.map((level) => ({ ...level, kinds: listVisibleKinds(level) }));

/** Drops each point that rounds to the same grid point as the previous one. Connected lines stay connected. */
function simplifyPath(path: Path, gridSize: number): Path {
  const isSameStep = (value: number, other = NaN): boolean =>
    Math.round(value * gridSize) === Math.round(other * gridSize);
  return path.filter(([x, y], index) => !isSameStep(x, path[index - 1]?.[0]) || !isSameStep(y, path[index - 1]?.[1]));
}

function simplifyFeature(feature: Feature, { maxZoom }: DataLevel): Feature {
  const isPoint = feature.paths[0]?.length === 1;
  if (isPoint) return feature;
  const paths = feature.paths.map((path) => simplifyPath(path, getGridSize(maxZoom)));
  return { ...feature, paths: paths.filter((path) => path.length > 1) };
}

function getFeatureSize({ box: [minX, minY, maxX, maxY] }: Feature): number {
  return Math.max(maxX - minX, maxY - minY);
}

export function createChunkBuffer(): ChunkBuffer {
  const cellsByKey = new Map<string, { cell: TileCoordinates; level: DataLevel; features: Feature[] }>();
  let pointCount = 0;

  function addToCell(feature: Feature, cell: TileCoordinates, level: DataLevel): void {
    const simplifiedFeature = simplifyFeature(feature, level);
    if (simplifiedFeature.paths.length === 0) return;
    const key = formatTileKey(cell);
    const entry = cellsByKey.get(key) ?? { cell, level, features: [] };
    cellsByKey.set(key, entry);
    entry.features.push(simplifiedFeature);
    for (const path of simplifiedFeature.paths) pointCount += path.length;
  }

  const addFeature: ChunkBuffer["addFeature"] = (feature, isTileIncluded = () => true) => {
    function addToTile(part: Feature, tile: TileCoordinates, level: DataLevel): void {
      const [clippedPart] = isTileIncluded(tile) ? clipFeatures([part], getBufferedTileBox(tile)) : [];
      if (!clippedPart) return;
      if (tile.z === level.minZoom) addToCell(clippedPart, tile, level);
      else for (const childTile of listChildTiles(tile)) addToTile(clippedPart, childTile, level);
    }

    const size = getFeatureSize(feature);
    for (const level of LEVELS) {
      if (!level.kinds.has(feature.kind)) continue;
      const isTooSmall =
        FILLED_KINDS.has(feature.kind) && size * getPixelsPerUnit(level.maxZoom) < MIN_AREA_SIZE_PIXELS;
      if (isTooSmall) continue;
      const isLarge = size * 2 ** level.minZoom > MAX_DIRECT_CLIP_SPAN;
      const tiles = isLarge
        ? [WORLD_TILE]
        : listTilesInBox(padBox(feature.box, getTileBuffer(level.minZoom)), level.minZoom);
      for (const tile of tiles) addToTile(feature, tile, level);
    }
  };

  function takeChunks(): Chunk[] {
    const cells = [...cellsByKey.values()];
    cellsByKey.clear();
    pointCount = 0;
    return cells.map(({ cell, level, features }) => ({ cell, content: encodeChunk(features, level.maxZoom) }));
  }

  return { addFeature, getPointCount: () => pointCount, takeChunks };
}
