import { createCallFixture } from "@/__tests__/support/fixtures";
import { calculateRouteMeters, planRoute, splitIntoLegs } from "@/utils/route/route-plan";

const CALLS = [
  createCallFixture({ id: "far", lat: 0.03, lng: 0 }),
  createCallFixture({ id: "near", lat: 0.01, lng: 0 }),
];
const ORIGIN = { lat: 0, lng: 0 };

test("measures each stop from the one before it", () => {
  expect(planRoute(CALLS, ORIGIN)).toMatchObject([
    { call: { id: "near" }, stopNumber: 1, distanceMeters: expect.closeTo(1112, 0) },
    { call: { id: "far" }, stopNumber: 2, distanceMeters: expect.closeTo(2224, 0) },
  ]);
});

test("starts at the first call when the origin is unknown", () => {
  expect(planRoute(CALLS, undefined)[0]).toMatchObject({ call: { id: "far" }, distanceMeters: undefined });
});

test("adds up the distances of the stops", () => {
  expect(calculateRouteMeters(planRoute(CALLS, ORIGIN))).toBeCloseTo(3336, 0);
});

test("puts the remaining stops in a shorter last leg", () => {
  expect(splitIntoLegs([1, 2, 3, 4, 5], 2)).toEqual([[1, 2], [3, 4], [5]]);
});
