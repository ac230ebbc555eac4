import { Paths } from "expo-file-system";

import { nativeMapFiles } from "@/lib/map-files";

afterEach(() => nativeMapFiles.deletePath("town"));

test("lists no directory before the first extraction", () => {
  expect(nativeMapFiles.listDirectory("")).toEqual([]);
});

test("creates the parent directories of a file", () => {
  nativeMapFiles.writeFile("town/light/6/10/0", Uint8Array.of(1));
  expect(nativeMapFiles.listDirectory("")).toEqual(["town"]);
});

test("reads a file back until its directory is deleted", () => {
  nativeMapFiles.writeFile("town/region.json", "{}");
  expect(nativeMapFiles.readText("town/region.json")).toBe("{}");
  nativeMapFiles.deletePath("town");
  expect(nativeMapFiles.readText("town/region.json")).toBeNull();
});

test("returns a plain path, as tileCachePath requires", () => {
  expect(`file://${nativeMapFiles.getAbsolutePath("town/light")}`).toBe(`${Paths.document.uri}map/town/light`);
});

test.each([
  [1, 1, [2]],
  [1, 9, [2, 3]],
  [9, 1, []],
])("reads from offset %i with length %i", async (offset, length, expectedBytes) => {
  nativeMapFiles.writeFile("town/pack", Uint8Array.of(1, 2, 3));
  const file = await nativeMapFiles.openPackFile(`${Paths.document.uri}map/town/pack`);
  expect([...(await file.readRange(offset, length))]).toEqual(expectedBytes);
});

test("moves a file over another", () => {
  nativeMapFiles.writeFile("town/new", "new");
  nativeMapFiles.writeFile("town/light/old", "old");
  nativeMapFiles.moveFile("town/new", "town/light/old");
  expect(["town/new", "town/light/old"].map(nativeMapFiles.readText)).toEqual([null, "new"]);
});

test("ignores the move of a missing file", () => {
  nativeMapFiles.moveFile("town/missing", "town/light/target");
  expect(nativeMapFiles.listDirectory("town")).toEqual([]);
});
