import { clamp } from "es-toolkit/math/clamp";

import type { TileCoordinates } from "@/schemas/tile-pack";

import { type Box, getPixelsPerUnit, padBox } from "./geometry";

/** Exceeds half of the widest line, and the overhang of a label's glyphs and halo. */
const TILE_BUFFER_PIXELS = 32;

export function formatTileKey({ z, x, y }: TileCoordinates): string {
  return `${z}-${x}-${y}`;
}

export function getTileBuffer(zoom: number): number {
  return TILE_BUFFER_PIXELS / getPixelsPerUnit(zoom);
}

export function getTileBox({ z, x, y }: TileCoordinates): Box {
  const gridSize = 1 << z;
  return [x / gridSize, y / gridSize, (x + 1) / gridSize, (y + 1) / gridSize];
}

/** Returns the box of everything that can affect the tile's pixels. */
export function getBufferedTileBox(tile: TileCoordinates): Box {
  return padBox(getTileBox(tile), getTileBuffer(tile.z));
}

export function getAncestorTile({ z, x, y }: TileCoordinates, zoom: number): TileCoordinates {
  return { z: zoom, x: x >> (z - zoom), y: y >> (z - zoom) };
}

/** Returns the tiles at zoom `z` that contain a point of `box`. */
export function listTilesInBox([minX, minY, maxX, maxY]: Box, z: number): TileCoordinates[] {
  const gridSize = 1 << z;
  const getIndex = (value: number): number => clamp(Math.floor(value * gridSize), 0, gridSize - 1);
  const tiles: TileCoordinates[] = [];
  for (let y = getIndex(minY); y <= getIndex(maxY); y++) {
    for (let x = getIndex(minX); x <= getIndex(maxX); x++) tiles.push({ z, x, y });
  }
  return tiles;
}

export function listChildTiles({ z, x, y }: TileCoordinates): TileCoordinates[] {
  return [0, 1].flatMap((row) => [0, 1].map((column) => ({ z: z + 1, x: 2 * x + column, y: 2 * y + row })));
}

/** Expands a box to the edges of the tiles that cover it at `zoom`. */
export function getCoveredBox([minX, minY, maxX, maxY]: Box, zoom: number): Box {
  const roundDown = (value: number): number => Math.floor(value * 2 ** zoom) / 2 ** zoom;
  const roundUp = (value: number): number => Math.ceil(value * 2 ** zoom) / 2 ** zoom;
  return [roundDown(minX), roundDown(minY), roundUp(maxX), roundUp(maxY)];
}

export function countTiles(box: Box, minZoom: number, maxZoom: number): number {
  let tileCount = 0;
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const [minX, minY, maxX, maxY] = getCoveredBox(box, zoom);
    tileCount += (maxX - minX) * (maxY - minY) * 4 ** zoom;
  }
  return tileCount;
}
