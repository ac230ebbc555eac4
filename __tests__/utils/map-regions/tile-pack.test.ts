import { bytesToHeader, tileIdToZxy, TileType } from "pmtiles";

import { openPackBytes, TEST_BOUNDS } from "@/__tests__/support/map-extracts";
import { encodePack } from "@/__tests__/support/pack-bytes";

const DESCRIPTION = { regionId: "test", name: "Zürich", attribution: "", bounds: TEST_BOUNDS, minZoom: 0, maxZoom: 7 };

function createTiles(tileCount, getContent = String) {
  return Array.from({ length: tileCount }, (_, tileId) => {
    const [z, x, y] = tileIdToZxy(tileId);
    return { tile: { z, x, y }, png: new TextEncoder().encode(getContent(tileId)) };
  });
}

const replaceText = (bytes, text, replacement) =>
  Buffer.from(Buffer.from(bytes).toString("latin1").replace(text, replacement), "latin1");

test("exposes the pack's metadata", async () => {
  const { pack } = await openPackBytes(await encodePack(DESCRIPTION, createTiles(5)));
  expect(pack.metadata).toEqual({ ...DESCRIPTION, tileCount: 5, contentHash: expect.stringMatching(/^[0-9a-f]{16}$/) });
});

test("lists and reads tiles across several leaf directories", async () => {
  const tiles = createTiles(4100, (tileId) => String(tileId % 7));
  const { pack } = await openPackBytes(await encodePack(DESCRIPTION, tiles.toReversed()));
  expect(pack.listTiles()).toEqual(tiles.map(({ tile }) => tile));
  for (const { tile, png } of tiles.slice(-8)) expect([...(await pack.readTile(tile, "light"))]).toEqual([...png]);
});

test("resolves to undefined for a tile that the pack lacks", async () => {
  const { pack } = await openPackBytes(await encodePack(DESCRIPTION, createTiles(5)));
  expect(await pack.readTile({ z: 3, x: 1, y: 1 }, "dark")).toBeUndefined();
});

test("stores identical tiles once", async () => {
  const bytes = await encodePack(
    DESCRIPTION,
    createTiles(20, () => "sea"),
  );
  expect(bytesToHeader(bytes.buffer)).toMatchObject({ numAddressedTiles: 20, tileDataLength: 3 });
});

test("the PMTiles header describes the pack to other tools", async () => {
  const header = bytesToHeader((await encodePack(DESCRIPTION, createTiles(5))).buffer);
  expect(header).toMatchObject({
    specVersion: 3,
    tileType: TileType.Png,
    maxZoom: 7,
    minLon: -99.002,
    centerLat: 39.0005,
  });
});

test.each([
  ["an empty file", "invalidPack", () => Buffer.alloc(0)],
  ["a text file", "invalidPack", () => Buffer.from("not a pack")],
  ["a truncated pack", "invalidPack", (bytes) => bytes.subarray(0, -1)],
  ["another tool's archive", "invalidPack", (bytes) => replaceText(bytes, "doorleaf-tiles", "external-tiles")],
  ["a region id that is a path", "invalidPack", (bytes) => replaceText(bytes, '"test"', '"../a"')],
  ["a wrong tile count", "invalidPack", (bytes) => replaceText(bytes, '"tileCount":5', '"tileCount":6')],
  ["a later format version", "newerFormat", (bytes) => replaceText(bytes, '"formatVersion":1', '"formatVersion":2')],
])("rejects %s with reason %s", async (_description, reason, transformBytes) => {
  expect(await openPackBytes(transformBytes(await encodePack(DESCRIPTION, createTiles(5))))).toEqual({
    ok: false,
    reason,
  });
});
