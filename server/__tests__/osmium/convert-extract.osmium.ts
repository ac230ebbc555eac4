import { readFileSync, writeFileSync } from "node:fs";

import { getCoordinates, parsePath, TEST_BOUNDS, writeExtract } from "@/__tests__/support/map-extracts";
import { createExtractBuilder } from "@/dev/sample-town/extract-builder";
import { decodeChunks } from "@/server/src/map/feature-chunks";
import { convertExtract } from "@/server/src/map/import/convert-extract";

// Natural Earth takes a second to load, and no test here looks at it.
jest.mock("@/server/src/map/import/world-features", () => ({ loadWorldFeatures: () => [], loadCountries: () => [] }));

const DISTANT_COORDINATES = { lat: 39.5, lng: -98.5 };
const MISSING_NODE_ID = 999;
const MISSING_WAY_ID = 998;

const addStreet = ({ addWay }) => addWay(parsePath("0,0 50,50 100,100"), { highway: "residential" });

async function convertFile(extractPath, options) {
  const result = { contents: [], rows: [] };
  for await (const batch of convertExtract({ extractPath, reportProgress() {}, ...options })) {
    if (batch.type === "bounds") result.bounds = batch.bounds;
    if (batch.type === "partition") result.rows.push(...batch.addressRows);
    if (batch.type === "chunks")
      result.contents.push(...batch.chunks.filter(({ cell }) => cell.z === 13).map(({ content }) => content));
  }
  return { ...result, listFeatures: (kind) => decodeChunks(result.contents, (feature) => feature.kind === kind) };
}

test("requested bounds crop the header's bounds", async () => {
  const bounds = { west: -100, south: 38, east: -99, north: 40 };
  expect((await convertFile(writeExtract(addStreet, TEST_BOUNDS), { bounds })).bounds).toEqual({
    ...TEST_BOUNDS,
    east: -99,
  });
});

describe("without bounds in the header", () => {
  test("a way that runs far outside the data does not extend the bounds", async () => {
    const extractPath = writeExtract((builder) => {
      addStreet(builder);
      builder.addWay([getCoordinates(0, 0), DISTANT_COORDINATES], { railway: "rail" });
    });
    expect((await convertFile(extractPath)).bounds.north).toBeCloseTo(TEST_BOUNDS.north, 3);
  });

  test("an outlying house extends the bounds", async () => {
    const extractPath = writeExtract((builder) => {
      addStreet(builder);
      builder.addNode(DISTANT_COORDINATES, { "addr:housenumber": "1" });
    });
    expect((await convertFile(extractPath)).bounds.north).toBeGreaterThan(DISTANT_COORDINATES.lat);
  });
});

test("a house takes its street from an associatedStreet relation", async () => {
  const extractPath = writeExtract(({ addWay, addRelation }) => {
    const houseId = addWay(parsePath("48,48 52,48 52,52 48,52 48,48"), { "addr:housenumber": "3" });
    addRelation([houseId], { type: "associatedStreet", name: "Rue de l'Église, 2=%" });
  }, TEST_BOUNDS);
  expect((await convertFile(extractPath)).rows).toMatchObject([{ street: "Rue de l'Église, 2=%", houseNumber: "3" }]);
});

test("an interpolation way between two partitions gives each number once", async () => {
  const partitionEdgeLng = -98.96484375;
  const extractPath = writeExtract(({ addNode, addWayOfNodes }) => {
    const addHouse = (houseNumber, offset) =>
      addNode(
        { lat: 39, lng: partitionEdgeLng + offset },
        { "addr:street": "Elm Street", "addr:housenumber": houseNumber },
      );
    addWayOfNodes([addHouse("1", -0.001), addHouse("7", 0.001)], { "addr:interpolation": "odd" });
  });
  const { rows } = await convertFile(extractPath);
  expect(rows.map(({ houseNumber }) => houseNumber).sort()).toEqual(["1", "3", "5", "7"]);
});

test("splits a way at a node that the extract lacks", async () => {
  const extractPath = writeExtract(({ addNode, addWayOfNodes }) => {
    const nodeIds = parsePath("0,0 10,10 90,10 100,0").map((coordinates) => addNode(coordinates));
    addWayOfNodes(nodeIds.toSpliced(2, 0, MISSING_NODE_ID), { highway: "primary", name: "Elm Street" });
  }, TEST_BOUNDS);
  const [{ paths }] = (await convertFile(extractPath)).listFeatures("primary");
  expect(paths.map((path) => path.length)).toEqual([2, 2]);
});

describe("a named multipolygon", () => {
  async function listWarnings(otherMemberIds) {
    const extractPath = writeExtract((builder) => {
      addStreet(builder);
      const ringId = builder.addWay(parsePath("10,10 40,10 40,40 10,10"));
      builder.addRelation([ringId, ...otherMemberIds], { type: "multipolygon", natural: "water", name: "Long Lake" });
    }, TEST_BOUNDS);
    const warnings = [];
    await convertFile(extractPath, { reportWarning: (message) => warnings.push(message) });
    return warnings;
  }

  test("is named in a warning when the extract lacks a member", async () => {
    expect(await listWarnings([MISSING_WAY_ID])).toEqual([expect.stringContaining("(1 with a name): Long Lake.")]);
  });

  test("causes no warning when it is complete", async () => {
    expect(await listWarnings([])).toEqual([]);
  });
});

test("sorts an extract whose elements are out of order", async () => {
  const extractPath = writeExtract(addStreet, TEST_BOUNDS);
  const laterBuilder = createExtractBuilder(100);
  addStreet(laterBuilder);
  const headerLength = createExtractBuilder().encodeExtract().length;
  writeFileSync(extractPath, laterBuilder.encodeExtract().subarray(headerLength), { flag: "a" });
  expect((await convertFile(extractPath)).listFeatures("street")).toHaveLength(2);
});

test.each([
  ["an empty file", () => ""],
  ["an XML file", () => '<?xml version="1.0"?><osm></osm>'],
  ["a truncated file", (bytes) => bytes.subarray(0, -10)],
  ["a corrupt block", (bytes) => bytes.fill(0xff, bytes.length - 20)],
])("rejects %s with osmium's reason", async (_description, transformBytes) => {
  const extractPath = writeExtract(addStreet);
  writeFileSync(extractPath, transformBytes(readFileSync(extractPath)));
  await expect(convertFile(extractPath)).rejects.toThrow(/^osmium fileinfo failed: \w+/);
});

test("rejects bounds without data and names the area that the file covers", async () => {
  const bounds = { west: 1, south: 2, east: 3, north: 4 };
  await expect(convertFile(writeExtract(addStreet, TEST_BOUNDS), { bounds })).rejects.toThrow(
    "has no map data within --bounds 1,2,3,4; it covers -99.002,38.999,-98.998,39.002",
  );
});
