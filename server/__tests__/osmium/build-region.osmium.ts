import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import {
  createTemporaryDirectory,
  getCoordinates,
  openPackFile,
  parsePath,
  readJsonLines,
  readPixelColor,
  TEST_BOUNDS,
  writeExtract,
} from "@/__tests__/support/map-extracts";
import { MAP_PALETTE } from "@/constants/map-palette";
import { buildRegion } from "@/scripts/map/build-region";

const extractPath = writeExtract(({ addWay, addRelation }) => {
  addWay(parsePath("0,10 100,10"), { highway: "primary" });
  addWay(parsePath("0,20 100,20"), { highway: "residential" });
  addWay(parsePath("0,30 100,30"), { railway: "subway", tunnel: "yes" });
  addWay(parsePath("5,40 15,40 15,50 5,50 5,40"), {
    building: "house",
    "addr:street": "Elm Street",
    "addr:housenumber": "7",
  });
  addWay(parsePath("20,40 40,40 40,60 20,60 20,40"), { leisure: "park" });
  const lakeWays = ["50,40 90,40 90,70", "50,40 50,70 90,70", "65,50 75,50 75,60 65,60 65,50"];
  addRelation(
    lakeWays.map((vertices) => addWay(parsePath(vertices))),
    { type: "multipolygon", natural: "water" },
  );
  addWay(parsePath("110,80 -10,80"), { natural: "coastline" });
}, TEST_BOUNDS);

function runCommand(...args) {
  return spawnSync(process.execPath, ["--require", "tsx/cjs", "scripts/map/build.ts", ...args], { encoding: "utf8" });
}

function createOptions(overrides) {
  const directory = createTemporaryDirectory();
  const [packPath, addressPath] = ["region.pmtiles", "addresses.jsonl"].map((name) => path.join(directory, name));
  return { name: "Test Town", extractPath, packPath, addressPath, workerCount: 1, reportProgress() {}, ...overrides };
}

describe("a successful build", () => {
  const outputDirectory = createTemporaryDirectory();
  let result;
  let pack;

  beforeAll(async () => {
    result = runCommand(extractPath, "--output", outputDirectory);
    pack = await openPackFile(path.join(outputDirectory, "region.pmtiles"));
  });

  test("exits with status 0", () => {
    expect(result.status).toBe(0);
  });

  test("reports its progress", () => {
    expect(result.stderr).toMatch(/Rendering \d+ tiles: 100%/);
  });

  test("records the region's name, bounds and credit", () => {
    expect(pack.metadata).toMatchObject({
      name: "Test Town",
      bounds: TEST_BOUNDS,
      attribution: "© OpenStreetMap contributors",
    });
  });

  test("has tiles at every zoom from 6 to 17", () => {
    expect([...new Set(pack.listTiles().map(({ z }) => z))]).toEqual([6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17]);
  });

  test.each([
    ["a primary road", "mainRoad", 50, 10],
    ["a residential street", "street", 50, 20],
    ["the ground above a tunnel", "land", 50, 30],
    ["a building", "building", 6, 41],
    ["a park", "park", 30, 50],
    ["a multipolygon lake", "water", 55, 45],
    ["the lake's island", "land", 70, 55],
    ["the right side of a coastline", "water", 50, 90],
    ["the left side of a coastline", "land", 50, 75],
  ])("draws %s in the %s colour of each theme", async (_feature, colorName, east, north) => {
    for (const themeName of ["light", "dark"]) {
      expect(await readPixelColor(pack, getCoordinates(east, north), 17, themeName)).toBe(
        MAP_PALETTE[themeName][colorName],
      );
    }
  });

  test("writes an address file for the same region", () => {
    expect(readJsonLines(path.join(outputDirectory, "addresses.jsonl"))).toMatchObject([
      { format: "doorleaf-addresses/1", regionId: pack.metadata.regionId, isNumberFirst: true },
      { street: "Elm Street", houseNumber: "7" },
    ]);
  });

  test("produces the same tiles with one worker", async () => {
    expect((await buildRegion(createOptions({ workerCount: 1 }))).contentHash).toBe(pack.metadata.contentHash);
  });

  describe("repeated with other data", () => {
    let metadata;

    beforeAll(async () => {
      const updatedPath = writeExtract(
        ({ addWay }) => addWay(parsePath("0,0 99,99"), { highway: "primary" }),
        TEST_BOUNDS,
      );
      metadata = await buildRegion(createOptions({ extractPath: updatedPath }));
    });

    test("keeps the region id", () => {
      expect(metadata.regionId).toBe(pack.metadata.regionId);
    });

    test("changes the content hash", () => {
      expect(metadata.contentHash).not.toBe(pack.metadata.contentHash);
    });
  });
});

test("draws land in a square of the bounds that has no data", async () => {
  const options = createOptions({
    extractPath: writeExtract(({ addWay }) => addWay(parsePath("90,0 99,99"), { highway: "residential" })),
    bounds: { ...TEST_BOUNDS, west: -99.012, north: 39.0005 },
  });
  await buildRegion(options);
  const pack = await openPackFile(options.packPath);
  expect(await readPixelColor(pack, { lat: 39, lng: -99.0115 }, 17)).toBe(MAP_PALETTE.light.land);
});

test("draws the world's land and sea around the region", async () => {
  const romePath = writeExtract(({ addNode }) => addNode({ lat: 41.9, lng: 12.5 }, { place: "city", name: "Roma" }));
  const options = createOptions({ extractPath: romePath });
  await buildRegion(options);
  const pack = await openPackFile(options.packPath);
  expect(await readPixelColor(pack, { lat: 43, lng: 12.5 }, 6)).toBe(MAP_PALETTE.light.land);
  expect(await readPixelColor(pack, { lat: 41.2, lng: 11.6 }, 6)).toBe(MAP_PALETTE.light.water);
});

test("rejects an oversized area with its tile count and the limit", async () => {
  const options = createOptions({ bounds: { west: -100, south: 38, east: -98, north: 40 } });
  await expect(buildRegion(options)).rejects.toThrow(/needs \d+ tiles and the limit is 50000/);
});

test("a build that fails while rendering leaves only the previous pack", async () => {
  const options = createOptions({
    reportProgress(stage) {
      if (stage.startsWith("Rendering")) throw new Error("render failed");
    },
  });
  writeFileSync(options.packPath, "previous pack");
  await expect(buildRegion(options)).rejects.toThrow("render failed");
  expect(readdirSync(path.dirname(options.packPath))).toEqual(["region.pmtiles"]);
  expect(readFileSync(options.packPath, "utf8")).toBe("previous pack");
});

test("the command prints an input error without a stack trace and exits with status 1", () => {
  expect(runCommand("missing.osm.pbf")).toMatchObject({
    status: 1,
    stderr: "error: missing.osm.pbf does not exist or is not a file\n",
  });
});

test("the command names an output directory that it cannot create", () => {
  const { stderr } = runCommand(extractPath, "--output", extractPath);
  expect(stderr).toContain(`error: EEXIST: file already exists, mkdir '${extractPath}'`);
});
