import { AREA_ZOOM } from "@/schemas/map-areas-api";
import { REGION_MAX_ZOOM, REGION_MIN_ZOOM, type TileCoordinates } from "@/schemas/tile-pack";

import { getAncestorTile } from "./tile-grid";

/** Features are stored once per level, in the tiles of its `minZoom`, called cells, with the detail of its `maxZoom`. */
export interface DataLevel {
  minZoom: number;
  maxZoom: number;
}

export const DATA_LEVELS: DataLevel[] = [
  { minZoom: REGION_MIN_ZOOM, maxZoom: 7 },
  { minZoom: 8, maxZoom: 9 },
  { minZoom: 10, maxZoom: 11 },
  { minZoom: 12, maxZoom: 12 },
  { minZoom: AREA_ZOOM, maxZoom: REGION_MAX_ZOOM },
];

/** Returns the cell whose features `tile` is drawn from. */
export function getDataCell(tile: TileCoordinates): TileCoordinates {
  const level = DATA_LEVELS.findLast(({ minZoom }) => minZoom <= tile.z);
  if (!level) throw new RangeError(`tile.z must be at least ${REGION_MIN_ZOOM}, got ${tile.z}`);
  return getAncestorTile(tile, level.minZoom);
}
