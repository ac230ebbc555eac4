import * as fc from "fast-check";

import { calculateDistanceMeters } from "@/utils/common/distance";
import { orderRoute } from "@/utils/route/route-order";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const TOLERANCE_METERS = 1;

const createDegreesArbitrary = (limit) =>
  fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
const coordinatesArbitrary = fc.record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) });
const stopsArbitrary = fc.array(coordinatesArbitrary, { maxLength: 30 });

test("visits the nearest remaining stop at every step", () => {
  fc.assert(
    fc.property(coordinatesArbitrary, stopsArbitrary, (origin, stops) => {
      const route = orderRoute(origin, stops);
      return route.every((_, index) => {
        const distances = route.slice(index).map((stop) => calculateDistanceMeters(route[index - 1] ?? origin, stop));
        return distances[0] <= Math.min(...distances) + TOLERANCE_METERS;
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test("keeps every stop exactly once", () => {
  fc.assert(
    fc.property(coordinatesArbitrary, stopsArbitrary, (origin, stops) => {
      const route = orderRoute(origin, stops);
      return route.length === stops.length && stops.every((stop) => route.includes(stop));
    }),
    PROPERTY_OPTIONS,
  );
});

test("keeps stops at one position together", () => {
  const stops = [1, 2, 1].map((lat) => ({ lat, lng: 0 }));
  expect(orderRoute({ lat: 0, lng: 0 }, stops).map(({ lat }) => lat)).toEqual([1, 1, 2]);
});

test("measures across the antimeridian", () => {
  const stops = [179, -179.9].map((lng) => ({ lat: -16.8, lng }));
  expect(orderRoute({ lat: -16.8, lng: 179.9 }, stops)[0].lng).toBe(-179.9);
});
