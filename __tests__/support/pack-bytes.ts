import { encodeTilePack } from "@/server/src/map/render/write-tile-pack";

export const TILE_SIZE_BYTES = 1024;

export const encodePack = async (description, tiles) =>
  new Uint8Array((await encodeTilePack(description, tiles)).content);

/** Returns a pack of the tiles 6/10/0 and 6/10/1. `fillByte` determines its content hash. */
export function createPackBytes({ fillByte = 1, ...overrides } = {}) {
  const description = {
    regionId: "town",
    name: "Town",
    bounds: { west: 10, south: 50, east: 11, north: 51 },
    minZoom: 6,
    maxZoom: 17,
    attribution: "© Town surveyors",
    ...overrides,
  };
  const tiles = [0, 1].map((y) => ({ tile: { z: 6, x: 10, y }, png: new Uint8Array(TILE_SIZE_BYTES).fill(fillByte) }));
  return encodePack(description, tiles);
}
