import { calculateDistanceMeters } from "@/utils/common/distance";

test.each([
  [{ lat: 0, lng: 0 }, { lat: 1, lng: 0 }, 111_195],
  [{ lat: 60, lng: 5 }, { lat: 60, lng: 6 }, 55_597],
  [{ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
])("the distance from %j to %j is %i m", (start, end, expectedMeters) => {
  expect(calculateDistanceMeters(start, end)).toBeCloseTo(expectedMeters, 0);
});
