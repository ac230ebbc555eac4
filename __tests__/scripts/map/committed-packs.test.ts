import { decode } from "fast-png";

import { openPackFile, readJsonLines, readPixelColor } from "@/__tests__/support/map-extracts";
import { MAP_PALETTE } from "@/constants/map-palette";
import { createSeededRandom } from "@/dev/sample-data/random";
import { SAMPLE_CALLS } from "@/dev/sample-data/sample-calls";
import { LAND_TILE } from "@/schemas/tile-pack";
import { containsPoint, projectBounds, projectCoordinates } from "@/server/src/map/geometry";
import { PALETTE } from "@/server/src/map/render/indexed-png";

const WORLD_PACK_PATH = "assets/map/world.pmtiles";
const TOWN_PACK_PATH = "dev/sample-town/town.pmtiles";

test.each([WORLD_PACK_PATH, TOWN_PACK_PATH])("%s was built with the current palette", async (packPath) => {
  const pack = await openPackFile(packPath);
  for (const themeName of ["light", "dark"]) {
    const { palette } = decode(await pack.readTile(pack.listTiles()[0], themeName));
    expect(palette).toEqual(PALETTE.map((entry) => entry[themeName]));
  }
});

test.each([
  ["the Sahara", "land", 25, 5],
  ["the Atlantic", "water", 35, -40],
  ["Lake Michigan", "water", 43, -87.3],
  ["Chukotka, east of the antimeridian,", "land", 67, -177],
  ["the Norwegian Sea, at Chukotka's latitude,", "water", 67, 0],
  ["Antarctica", "land", -82, 60],
])("the world pack shows %s as %s", async (_name, colorName, lat, lng) => {
  expect(await readPixelColor(await openPackFile(WORLD_PACK_PATH), { lat, lng }, 5)).toBe(MAP_PALETTE.light[colorName]);
});

test("the world pack's LAND_TILE has only the colour of land", async () => {
  const pack = await openPackFile(WORLD_PACK_PATH);
  const { data, palette } = decode(await pack.readTile(LAND_TILE, "light"));
  const colors = [...new Set(data)].map((index) => `#${Buffer.from(palette[index]).toString("hex").toUpperCase()}`);
  expect(colors).toEqual([MAP_PALETTE.light.land]);
});

test.each(SAMPLE_CALLS.filter(({ address }) => address))(
  "the sample call at $address is on its house",
  ({ address, lat, lng }) => {
    const rows = readJsonLines("dev/sample-town/addresses.jsonl");
    expect(rows.find(({ houseNumber, street }) => `${houseNumber} ${street}` === address)).toMatchObject({ lat, lng });
  },
);

test("generated coordinates are inside the town's pack", async () => {
  const townBox = projectBounds((await openPackFile(TOWN_PACK_PATH)).metadata.bounds);
  const positions = Array.from({ length: 500 }, createSeededRandom(1).drawTownCoordinates);
  expect(positions.filter((position) => !containsPoint(townBox, projectCoordinates(position)))).toEqual([]);
});
