import { encodeTilePack } from "@/server/src/map/render/write-tile-pack";
import { formatAreaId } from "@/utils/map-regions/area-tiles";

export const TILE_SIZE_BYTES = 1024;
const PACK_DESCRIPTION = {
  regionId: "town",
  name: "Town",
  bounds: { west: 10, south: 50, east: 11, north: 51 },
  minZoom: 6,
  maxZoom: 17,
  attribution: "© Town surveyors",
};

export const encodePack = async (description, tiles) =>
  new Uint8Array((await encodeTilePack(description, tiles)).content);

/** Returns a pack of the tiles 6/10/0 and 6/10/1. `fillByte` determines its content hash. */
export function createPackBytes({ fillByte = 1, ...overrides } = {}) {
  const description = { ...PACK_DESCRIPTION, ...overrides };
  const tiles = [0, 1].map((y) => ({ tile: { z: 6, x: 10, y }, png: new Uint8Array(TILE_SIZE_BYTES).fill(fillByte) }));
  return encodePack(description, tiles);
}

/** Returns a pack of the square `area` with one shared tile and two of its own. */
export function createAreaPackBytes({ x, y }, { fillByte = 1, name = "Utrecht" } = {}) {
  const description = { ...PACK_DESCRIPTION, regionId: formatAreaId({ x, y }), name };
  const tiles = [6, 13, 14].map((z) => ({
    tile: { z, x: Math.floor(x * 2 ** (z - 13)), y: Math.floor(y * 2 ** (z - 13)) },
    png: new Uint8Array(TILE_SIZE_BYTES).fill(fillByte),
  }));
  return encodePack(description, tiles);
}
