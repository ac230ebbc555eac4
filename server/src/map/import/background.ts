// The land and sea that the other features are drawn on.
import { AREA_ZOOM } from "@/schemas/map-areas-api";
import type { TileCoordinates } from "@/schemas/tile-pack";

import { createFeature, type Feature } from "../features";
import { type Box, getBoxCorners, padBox, type Path } from "../geometry";
import { formatTileKey, getAncestorTile, getTileBox, listTilesInBox } from "../tile-grid";
import { traceSeaRings } from "./coastline";

/** Returns the land and sea in `box`, or nothing where Natural Earth has to decide. */
export function createGroundFeatures(box: Box, coastlines: Path[], hasLand: boolean): Feature[] {
  const seaRings = traceSeaRings(coastlines, box);
  if (!seaRings) return hasLand ? [createFeature("land", [getBoxCorners(box)])] : [];
  // The land excludes the sea, or else the anti-aliased edge of `box` would leave a line of land across the water.
  return [createFeature("land", [getBoxCorners(box), ...seaRings]), createFeature("sea", seaRings)];
}

/** Returns a test for the tiles that cover one of `squares` or a neighbour of one, which are those that packs contain. */
export function createSurroundingsTest(squares: readonly TileCoordinates[]): (tile: TileCoordinates) => boolean {
  const tileKeys = new Set<string>();
  for (const square of squares) {
    for (const neighbor of listTilesInBox(padBox(getTileBox(square), 0.5 / 2 ** AREA_ZOOM), AREA_ZOOM)) {
      for (let zoom = 0; zoom <= AREA_ZOOM; zoom++) tileKeys.add(formatTileKey(getAncestorTile(neighbor, zoom)));
    }
  }
  return (tile) => tileKeys.has(formatTileKey(tile));
}
