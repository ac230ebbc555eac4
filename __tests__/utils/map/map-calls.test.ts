import { createCallFixture } from "@/__tests__/support/fixtures";
import { listOverviewPositions, selectMapCalls } from "@/utils/map/map-calls";

const ORIGIN = { lat: 0, lng: 0 };
const NEARBY_CALL = createCallFixture({ lat: 0.01, lng: 0 });
const DISTANT_CALL = createCallFixture({ lat: 5, lng: 0 });

test("treats a call at 0°, 0° as pinned", () => {
  expect(selectMapCalls([createCallFixture(ORIGIN)], "priority").pinnedCalls).toHaveLength(1);
});

test.each([
  ["priority", ["high"], ["route"]],
  ["highOnly", ["high"], []],
  ["magazineRoute", [], ["route"]],
])("the mode %s pins %j and lists %j as not on the map", (displayMode, expectedPinnedIds, expectedUnpinnedIds) => {
  const calls = [
    { id: "high", priority: "high", ...ORIGIN },
    { id: "route", magazineRoute: true },
  ].map(createCallFixture);
  const { pinnedCalls, unpinnedCalls } = selectMapCalls(calls, displayMode);
  expect(pinnedCalls.map(({ id }) => id)).toEqual(expectedPinnedIds);
  expect(unpinnedCalls.map(({ id }) => id)).toEqual(expectedUnpinnedIds);
});

test("includes every call in the overview when the position is unknown", () => {
  expect(listOverviewPositions([NEARBY_CALL, DISTANT_CALL])).toEqual([NEARBY_CALL, DISTANT_CALL]);
});

test("limits the overview to the position and 9 nearby calls", () => {
  expect(listOverviewPositions(Array(20).fill(NEARBY_CALL), ORIGIN)).toHaveLength(10);
});

test("leaves a distant call out of the overview", () => {
  expect(listOverviewPositions([NEARBY_CALL, DISTANT_CALL], ORIGIN)).toEqual([ORIGIN, NEARBY_CALL]);
});

test("includes the nearest call in the overview at any distance", () => {
  expect(listOverviewPositions([DISTANT_CALL], ORIGIN)).toEqual([ORIGIN, DISTANT_CALL]);
});
