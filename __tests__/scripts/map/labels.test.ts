import { parsePath, TEST_BOUNDS } from "@/__tests__/support/map-extracts";
import { createFeature } from "@/scripts/map/features";
import { registerFonts } from "@/scripts/map/fonts";
import { getBoxCenter, projectBounds, projectCoordinates } from "@/scripts/map/geometry";
import { layOutLabels } from "@/scripts/map/label-layout";
import { getLabelText } from "@/scripts/map/osm-tags";
import { generateTileScenes } from "@/scripts/map/tile-scenes";

const REGION_BOX = projectBounds(TEST_BOUNDS);

const createNamedFeature = (kind, name, vertices) =>
  createFeature(kind, [parsePath(vertices).map(projectCoordinates)], name);
const listLabelTexts = (features, zoom = 17) =>
  layOutLabels(features, REGION_BOX, zoom).map(({ runs }) => runs.map(({ text }) => text).join(""));

beforeAll(registerFonts);

test.each(["10,50 90,50", "90,50 10,50"])("the name of the street %s is upright", (vertices) => {
  const [{ runs }] = layOutLabels([createNamedFeature("street", "Elm", vertices)], REGION_BOX, 17);
  expect(runs.map(({ angle }) => angle)).toEqual([0, 0, 0]);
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
  const scenes = [...generateTileScenes(features, { bounds: TEST_BOUNDS, minZoom: 17, maxZoom: 17 })];
  expect(scenes.filter(({ labels }) => labels.length > 0)).toHaveLength(4);
});

test.each([
  [{ name: "Αθήνα", "name:en": "Athens" }, "Αθήνα"],
  [{ name: "東京", "name:en": "Tokyo" }, "Tokyo"],
  [{ name: "東京" }, undefined],
])("the label for the tags %j is %s", (tags, expectedText) => {
  expect(getLabelText(tags)).toBe(expectedText);
});
