import { createViewport } from "@/utils/map/map-camera";
import { getFallbackCamera, listAttributions, sortRegions } from "@/utils/map-regions/map-regions";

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
  [IN_TOWN, 15, "Town data"],
  [{ lat: 50.5, lng: 9.999 }, 15, "Town data"],
  [OUT_OF_TOWN, 15, "World data"],
  [{ lat: 52, lng: 10.5 }, 15, "World data"],
  [{ lat: 50.5, lng: 9 }, 15, "World data"],
  [{ lat: 50.5, lng: 12 }, 15, "World data"],
  [IN_TOWN, 4, "World data"],
])("credits the view at %j and zoom %i to %s", (center, zoom, expectedAttribution) => {
  expect(listAttributions([WORLD, TOWN], { center, zoom }, VIEWPORT)).toEqual([expectedAttribution]);
});

test("falls back to the middle of the street region", () => {
  expect(getFallbackCamera([WORLD, TOWN]).center).toEqual(IN_TOWN);
});

test("falls back to the whole world without a street region", () => {
  expect(getFallbackCamera([WORLD])).toEqual({ center: { lat: 20, lng: 0 }, zoom: 2 });
});

test.each([
  [179, 180, "Town data"],
  [-180, -179, "Town data"],
  [10, 11, "World data"],
])(
  "credits a view across the antimeridian, with a region from %i° to %i°, to %s",
  (west, east, expectedAttribution) => {
    const region = { ...TOWN, bounds: { ...TOWN.bounds, west, east } };
    const camera = { center: { lat: 50.5, lng: 180 }, zoom: 15 };
    expect(listAttributions([WORLD, region], camera, VIEWPORT)).toEqual([expectedAttribution]);
  },
);

test("draws the world, then bundled regions, then added regions from oldest to newest", () => {
  const regions = [
    { name: "Newer", minZoom: 6, isBundled: false, extractedAt: "2027-01-02T12:00:00Z" },
    { name: "Older", minZoom: 6, isBundled: false, extractedAt: "2027-01-01T12:00:00Z" },
    { name: "Bundled", minZoom: 6, isBundled: true, extractedAt: "2027-01-03T12:00:00Z" },
    { name: "World", minZoom: 0, isBundled: true, extractedAt: "2027-01-04T12:00:00Z" },
  ];
  expect(sortRegions(regions).map(({ name }) => name)).toEqual(["World", "Bundled", "Older", "Newer"]);
});
