// Runs the built importer and server as processes, in a directory outside the checkout.
import { spawnSync } from "node:child_process";
import { writeFileSync } from "node:fs";

import {
  createTemporaryDirectory,
  openPackBytes,
  readPixelColor,
  writeExtract,
} from "@/__tests__/support/map-extracts";
import { MAP_PALETTE } from "@/constants/map-palette";
import { listAreaTiles } from "@/utils/map-regions/area-tiles";

import { startProductionServer } from "../support/production-server";
import { buildServer } from "../support/server-process";
import { queryRows } from "../support/temporary-database";

const AREA = { x: 1843, y: 3130 };
/** The eastern edge of `AREA`. */
const SEAM_LNG = -98.96484375;
const LAT = 39.02;

const outputDirectory = createTemporaryDirectory();
let server;

const getPosition = (eastOffset, northOffset = 0) => ({ lat: LAT + northOffset, lng: SEAM_LNG + eastOffset });
const getLabels = async (q) =>
  (await (await fetch(`${server.url}/places/suggest?${new URLSearchParams({ q })}`)).json()).places.map(
    ({ label }) => label,
  );
const fetchArea = ({ x, y }) => fetch(`${server.url}/map/areas/${x}/${y}`);
const fetchPack = async (area) =>
  (await openPackBytes(new Uint8Array(await (await fetchArea(area)).arrayBuffer()))).pack;

/** Both extracts have Elm Street and its number 1, as neighbouring extracts do along their border. */
function writeTown(fileName, ownHouseNumber, ownOffset) {
  const addElements = ({ addNode, addWay }) => {
    const addHouse = (houseNumber, position) =>
      addNode(position, { "addr:street": "Elm Street", "addr:housenumber": houseNumber, "addr:city": "Hays" });
    addWay([getPosition(-0.002), getPosition(0.002)], { highway: "residential", name: "Elm Street" });
    addHouse("1", getPosition(-0.001, 0.0002));
    addHouse(ownHouseNumber, getPosition(ownOffset, 0.0002));
  };
  return writeExtract(addElements, undefined, fileName);
}

function runImporter(args, environment) {
  return spawnSync(process.execPath, ["import-map.cjs", ...args], {
    cwd: outputDirectory,
    env: { ...process.env, DATABASE_URL: server.database.url, ...environment },
    encoding: "utf8",
  });
}

let firstImport;

beforeAll(async () => {
  server = await startProductionServer(buildServer(outputDirectory));
  firstImport = runImporter([writeTown("west-latest.osm.pbf", "3", -0.003)]);
  runImporter([writeTown("east-latest.osm.pbf", "5", 0.003)]);
});

afterAll(() => server.stop());

test("prints a summary", () => {
  expect(firstImport).toMatchObject({
    status: 0,
    stdout: "Imported West (squares: 2, addresses: 2, imports replaced: 0)\n",
  });
});

test("shows its progress", () => {
  expect(firstImport.stderr).toContain("Reading the extract: 100%");
});

test("a house that two extracts share is suggested once", async () => {
  expect(await getLabels("1 elm street")).toEqual(["1 Elm Street, Hays"]);
});

test("a street lists the houses of both extracts", async () => {
  const { houses } = await (await fetch(`${server.url}/places/houses?street=Elm Street`)).json();
  expect(houses.map(({ houseNumber }) => houseNumber)).toEqual(["1", "3", "5"]);
});

test("a square outside the extracts has no data", async () => {
  expect((await fetchArea({ ...AREA, y: AREA.y + 1 })).status).toBe(404);
});

describe("a square's pack", () => {
  let pack;

  beforeAll(async () => {
    pack = await fetchPack(AREA);
  });

  test("has the square's tiles and the lower zooms around it", () => {
    expect(new Set(pack.listTiles())).toEqual(new Set(listAreaTiles(AREA)));
  });

  test("is named after its locality", () => {
    expect(pack.metadata).toMatchObject({ regionId: "area-1843-3130", name: "Hays" });
  });

  test("draws a street up to its edge", async () => {
    expect(await readPixelColor(pack, getPosition(-0.000001), 17)).toBe(MAP_PALETTE.light.street);
  });

  test("draws land where the extracts have nothing", async () => {
    expect(await readPixelColor(pack, getPosition(-0.04), 17)).toBe(MAP_PALETTE.light.land);
  });
});

test("a corrupt extract leaves the earlier import", async () => {
  const extractPath = writeTown("west-latest.osm.pbf", "7", -0.003);
  writeFileSync(extractPath, "corrupt");
  expect(runImporter([extractPath])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("Nothing was imported"),
  });
  expect(await getLabels("3 elm street")).toEqual(["3 Elm Street, Hays"]);
});

test("names the package to install when osmium is missing", () => {
  const { stderr } = runImporter([writeTown("west-latest.osm.pbf", "7", -0.003)], { PATH: outputDirectory });
  expect(stderr).toContain("install osmium-tool");
});

test("a newer copy of an extract replaces only its own import", async () => {
  runImporter([writeTown("west-270109.osm.pbf", "9", -0.004)]);
  const rows = await queryRows(server.database.url, "select distinct house_number from addresses order by 1");
  expect(rows.map((row) => row.house_number)).toEqual(["", "1", "5", "9"]);
});
