import { readFileSync, writeFileSync } from "node:fs";

import { getCoordinates, parsePath, TEST_BOUNDS, writeExtract } from "@/__tests__/support/map-extracts";
import { readExtract } from "@/server/src/map/import/read-extract";

const DISTANT_COORDINATES = { lat: 39.5, lng: -98.5 };

const addStreet = ({ addWay }) => addWay(parsePath("0,0 50,50 100,100"), { highway: "residential" });
const readFile = (extractPath, options) => readExtract({ extractPath, reportProgress() {}, ...options });

test("requested bounds crop the header's bounds", async () => {
  const bounds = { west: -100, south: 38, east: -99, north: 40 };
  expect((await readFile(writeExtract(addStreet, TEST_BOUNDS), { bounds })).bounds).toEqual({
    ...TEST_BOUNDS,
    east: -99,
  });
});

describe("without bounds in the header", () => {
  function addDenseStreets(builder) {
    for (let index = 0; index < 50; index++) addStreet(builder);
  }

  test("a way that runs far outside the data does not extend the bounds", async () => {
    const extractPath = writeExtract((builder) => {
      addDenseStreets(builder);
      builder.addWay([getCoordinates(0, 0), DISTANT_COORDINATES], { railway: "rail" });
    });
    expect((await readFile(extractPath)).bounds.north).toBeCloseTo(TEST_BOUNDS.north, 3);
  });

  test("an outlying house extends the bounds", async () => {
    const extractPath = writeExtract((builder) => {
      addDenseStreets(builder);
      builder.addNode(DISTANT_COORDINATES, { "addr:housenumber": "1" });
    });
    expect((await readFile(extractPath)).bounds.north).toBeGreaterThan(DISTANT_COORDINATES.lat);
  });
});

test("splits a way where it leaves the requested bounds", async () => {
  const wayPath = [...parsePath("0,0 10,10"), DISTANT_COORDINATES, ...parsePath("90,10 100,0")];
  const extractPath = writeExtract(({ addWay }) => addWay(wayPath, { highway: "primary" }));
  const { shapes } = await readFile(extractPath, { bounds: TEST_BOUNDS });
  expect(shapes[0].paths.map((path) => path.length)).toEqual([2, 2]);
});

test.each([
  ["an empty file", () => "", "is not an OpenStreetMap PBF file"],
  ["an XML file", () => '<?xml version="1.0"?><osm></osm>', "is not an OpenStreetMap PBF file"],
  ["a truncated file", (bytes) => bytes.subarray(0, -10), "is truncated or corrupt"],
  ["a corrupt block", (bytes) => bytes.fill(0xff, bytes.length - 20), "is truncated or corrupt"],
  ["nodes after ways", (bytes) => Buffer.concat([bytes, bytes]), "sort it with `osmium sort`"],
])("rejects %s", async (_description, transformBytes, expectedMessage) => {
  const extractPath = writeExtract(addStreet);
  writeFileSync(extractPath, transformBytes(readFileSync(extractPath)));
  await expect(readFile(extractPath)).rejects.toThrow(expectedMessage);
});

test("rejects bounds without data and names the area that the file covers", async () => {
  const bounds = { west: 1, south: 2, east: 3, north: 4 };
  await expect(readFile(writeExtract(addStreet, TEST_BOUNDS), { bounds })).rejects.toThrow(
    "has no map data within --bounds 1,2,3,4; it covers -99.002,38.999,-98.998,39.002",
  );
});

test.each([
  [{ nodes: 2, shapes: 1 }, "more than 2 nodes"],
  [{ nodes: 3, shapes: 0 }, "more than 0 ways and tagged nodes"],
])("rejects data that exceeds the limits %j", async (limits, expectedMessage) => {
  await expect(readFile(writeExtract(addStreet), { limits })).rejects.toThrow(expectedMessage);
});
