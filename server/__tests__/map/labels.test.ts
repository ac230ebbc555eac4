import { parsePath, TEST_BOUNDS } from "@/__tests__/support/map-extracts";
import { createFeature } from "@/server/src/map/features";
import {
  containsBox,
  getBoxCenter,
  getPixelsPerUnit,
  projectBounds,
  projectCoordinates,
  scaleBox,
} from "@/server/src/map/geometry";
import { getLabelText } from "@/server/src/map/import/osm-tags";
import { registerFonts } from "@/server/src/map/render/fonts";
import { layOutLabels } from "@/server/src/map/render/label-layout";
import { generateTileScenes } from "@/server/src/map/render/tile-scenes";
import { getTileBox } from "@/server/src/map/tile-grid";

const REGION_BOX = projectBounds(TEST_BOUNDS);
const BLOCK_BOX = getTileBox({ z: 14, x: 3686, y: 6261 });

const createNamedFeature = (kind, name, vertices) =>
  createFeature(kind, [parsePath(vertices).map(projectCoordinates)], name);
const listLabelTexts = (features, zoom = 17) =>
  layOutLabels(features, REGION_BOX, zoom).map(({ runs }) => runs.map(({ text }) => text).join(""));

beforeAll(registerFonts);

test.each(["10,50 90,50", "90,50 10,50"])("the name of the street %s is upright", (vertices) => {
  const [{ runs }] = layOutLabels([createNamedFeature("street", "Elm", vertices)], REGION_BOX, 17);
  expect(runs.map(({ angle }) => angle)).toEqual([0]);
});

test("a street that is shorter than its name has no label", () => {
  expect(listLabelTexts([createNamedFeature("street", "Broadway", "42,50 50,50")])).toEqual([]);
});

test("the short ways of one street share a label", () => {
  const ways = ["42,50 50,50", "50,50 58,50"].map((vertices) => createNamedFeature("street", "Broadway", vertices));
  expect(listLabelTexts(ways)).toEqual(["Broadway"]);
});

test("a name does not bend around a right angle", () => {
  expect(listLabelTexts([createNamedFeature("street", "Broadway", "42,50 50,50 50,58")])).toEqual([]);
});

test("a street name displaces a house number that overlaps it", () => {
  const features = [
    createNamedFeature("houseNumber", "7", "50,50"),
    createNamedFeature("street", "Broadway", "30,50 70,50"),
  ];
  expect(listLabelTexts(features)).toEqual(["Broadway"]);
});

test.each([
  [16, []],
  [17, ["7", "7"]],
])("at zoom %i, two nearby houses numbered 7 have the labels %j", (zoom, expectedTexts) => {
  const houses = ["50,40", "50,60"].map((vertex) => createNamedFeature("houseNumber", "7", vertex));
  expect(listLabelTexts(houses, zoom)).toEqual(expectedTexts);
});

test("a label on a tile corner is in the scenes of all four tiles", () => {
  const tileCorner = getBoxCenter(REGION_BOX).map((value) => Math.round(value * 2 ** 17) / 2 ** 17);
  const features = [createFeature("landmark", [[tileCorner]], "Library")];
  const scenes = [
    ...generateTileScenes(features, { rootTile: { z: 0, x: 0, y: 0 }, box: REGION_BOX, minZoom: 17, maxZoom: 17 }),
  ];
  expect(scenes.filter(({ labels }) => labels.length > 0)).toHaveLength(4);
});

describe("at the edge of a block", () => {
  const [minX, minY, maxX, maxY] = BLOCK_BOX;
  const edgeY = (minY + maxY) / 2;
  const pixel = 1 / getPixelsPerUnit(17);
  const blockPixels = scaleBox(BLOCK_BOX, getPixelsPerUnit(17));
  const listContainment = (feature) =>
    layOutLabels([feature], BLOCK_BOX, 17).map(({ box }) => containsBox(blockPixels, box));

  test("the label of a point just inside moves inwards", () => {
    expect(listContainment(createFeature("landmark", [[[maxX - pixel, edgeY]]], "Library"))).toEqual([true]);
  });

  test("a point just outside is left to the next block", () => {
    expect(listContainment(createFeature("landmark", [[[minX - pixel, edgeY]]], "Library"))).toEqual([]);
  });

  test("a street that crosses it is named on the part inside", () => {
    const path = [-150, 150].map((offset) => [maxX + offset * pixel, edgeY]);
    expect(listContainment(createFeature("street", [path], "Broadway"))).toEqual([true]);
  });
});

test.each([
  [{ name: "Αθήνα", "name:en": "Athens" }, "Αθήνα"],
  [{ name: "東京", "name:en": "Tokyo" }, "Tokyo"],
  [{ name: "東京" }, undefined],
])("the label for the tags %j is %s", (tags, expectedText) => {
  expect(getLabelText(tags)).toBe(expectedText);
});
