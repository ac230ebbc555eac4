import { createViewport } from "@/utils/map-camera";
import { getFallbackCamera, isMissingStreets, listAttributions } from "@/utils/map-regions";

const VIEWPORT = createViewport({ width: 390, height: 800 });
const WORLD = {
  bounds: { west: -180, south: -85, east: 180, north: 85 },
  minZoom: 0,
  maxZoom: 5,
  attribution: "World data",
};
const TOWN = {
  bounds: { west: 10, south: 50, east: 11, north: 51 },
  minZoom: 6,
  maxZoom: 17,
  attribution: "Town data",
};
const IN_TOWN = { lat: 50.5, lng: 10.5 };
const OUT_OF_TOWN = { lat: 40, lng: 10.5 };

test.each([
  [IN_TOWN, 15, false],
  [OUT_OF_TOWN, 15, true],
  [OUT_OF_TOWN, 4, false],
])("reports missing streets at %j and zoom %i as %s", (center, zoom, expected) => {
  expect(isMissingStreets([WORLD, TOWN], { center, zoom }, VIEWPORT)).toBe(expected);
});

test.each([
  [IN_TOWN, 15, "Town data"],
  [{ lat: 50.5, lng: 9.999 }, 15, "Town data"],
  [OUT_OF_TOWN, 15, "World data"],
  [IN_TOWN, 4, "World data"],
])("credits the view at %j and zoom %i to %s", (center, zoom, expectedAttribution) => {
  expect(listAttributions([WORLD, TOWN], { center, zoom }, VIEWPORT)).toEqual([expectedAttribution]);
});

test("falls back to the middle of the street region", () => {
  expect(getFallbackCamera([WORLD, TOWN]).center).toEqual(IN_TOWN);
});
