import { createCallFixture } from "@/__tests__/support/fixtures";
import { calculateRouteMeters, getCurrentLeg, numberStops, planRoute } from "@/utils/route/route-plan";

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

test("puts a call without a pin after the pinned ones", () => {
  const calls = [createCallFixture({ id: "unpinned", address: "3 Mill Road" }), ...CALLS];
  expect(planRoute(calls, ORIGIN).map(({ call }) => call.id)).toEqual(["near", "far", "unpinned"]);
});

test("measures the first open stop from the origin", () => {
  expect(numberStops(CALLS, ORIGIN, ["far"])[1].distanceMeters).toBeCloseTo(1112, 0);
});

test.each([
  [[], 2, { ids: ["a", "b"], legIndex: 0, legCount: 3 }],
  [["a", "b", "c", "d"], 2, { ids: ["e"], legIndex: 2, legCount: 3 }],
  [["a", "b"], 10, { ids: ["c", "d", "e"], legIndex: 1, legCount: 2 }],
  [["b"], 2, { ids: ["a", "c"], legIndex: 1, legCount: 3 }],
])("with %j finished and %d stops a leg, the current leg is %j", (finishedIds, maxStopCount, expectedLeg) => {
  const stops = numberStops(
    [..."abcde"].map((id) => createCallFixture({ id })),
    ORIGIN,
    finishedIds,
  );
  const { legStops, ...position } = getCurrentLeg(stops, maxStopCount);
  expect({ ids: legStops.map(({ call }) => call.id), ...position }).toEqual(expectedLeg);
});
