import { calculateScaleBar } from "@/utils/map/scale-bar";

test.each([
  [17, false, 100],
  [13, false, 2000],
  [17, true, 200 * 0.3048],
  [15.8, true, 500 * 0.3048],
  [13, true, 1609.344],
])("at zoom %d on the equator, with miles %s, is %d m long", (zoom, usesMiles, expectedMeters) => {
  expect(calculateScaleBar({ center: { lat: 0, lng: 0 }, zoom }, usesMiles).meters).toBeCloseTo(expectedMeters);
});

test("is twice as wide at 60° as on the equator for the same distance", () => {
  const [equator, north] = [0, 60].map((lat) => calculateScaleBar({ center: { lat, lng: 0 }, zoom: 17 }, false));
  expect(north.width / north.meters / (equator.width / equator.meters)).toBeCloseTo(2);
});
