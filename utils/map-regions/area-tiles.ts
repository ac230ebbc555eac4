import { range } from "es-toolkit/math/range";

import { AREA_GRID_SIZE, AREA_ZOOM, type MapArea } from "@/schemas/map-areas-api";
import { REGION_MAX_ZOOM, REGION_MIN_ZOOM, type TileCoordinates } from "@/schemas/tile-pack";

export function formatAreaId({ x, y }: MapArea): string {
  return `area-${x}-${y}`;
}

/** Returns the columns or rows at `zoom` that cover the squares from `firstIndex` to `lastIndex`. */
function listCoveringIndexes(firstIndex: number, lastIndex: number, zoom: number): number[] {
  const scale = 2 ** (zoom - AREA_ZOOM);
  return range(Math.floor(Math.max(0, firstIndex) * scale), Math.ceil(Math.min(AREA_GRID_SIZE, lastIndex + 1) * scale));
}

/** Returns every tile that the pack of `area` can contain, in ascending order of zoom. */
export function listAreaTiles(area: MapArea): TileCoordinates[] {
  return range(REGION_MIN_ZOOM, REGION_MAX_ZOOM + 1).flatMap((z) => {
    const margin = z < AREA_ZOOM ? 1 : 0;
    const columns = listCoveringIndexes(area.x - margin, area.x + margin, z);
    return listCoveringIndexes(area.y - margin, area.y + margin, z).flatMap((y) => columns.map((x) => ({ z, x, y })));
  });
}
