import type { TileCoordinates } from "@/schemas/tile-pack";

import type { Box } from "./geometry";

export function getTileBox({ z, x, y }: TileCoordinates): Box {
  return [x / 2 ** z, y / 2 ** z, (x + 1) / 2 ** z, (y + 1) / 2 ** z];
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
