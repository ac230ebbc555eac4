import { createCallFixture } from "@/__tests__/support/fixtures";
import { countCalls, EMPTY_CALL_FILTER, filterCalls } from "@/utils/calls/call-filter";

const calls = [
  createCallFixture({ id: "high-route", priority: "high", magazineRoute: true }),
  createCallFixture({ id: "medium-pinned", priority: "medium", lat: 0, lng: 0 }),
  createCallFixture({ id: "low-route", priority: "low", magazineRoute: true }),
];

test.each([
  [{}, ["high-route", "medium-pinned", "low-route"]],
  [{ priorities: ["high"] }, ["high-route"]],
  [{ priorities: ["high", "medium"] }, ["high-route", "medium-pinned"]],
  [{ priorities: ["high", "medium"], magazineRoute: "on" }, ["high-route"]],
  [{ magazineRoute: "off" }, ["medium-pinned"]],
  [{ hasCoordinates: true }, ["medium-pinned"]],
])("filter %j keeps %j", (filter, expectedIds) => {
  expect(filterCalls(calls, { ...EMPTY_CALL_FILTER, ...filter }).map(({ id }) => id)).toEqual(expectedIds);
});

test("counts the calls that each chip matches", () => {
  expect(countCalls(calls)).toEqual({
    high: 1,
    medium: 1,
    low: 1,
    onRoute: 2,
    offRoute: 1,
    hasCoordinates: 1,
    studying: 0,
  });
});

test("keeps only the studies that are not paused", () => {
  const studies = [{ id: "active", study: {} }, { id: "paused", study: { pausedSchedule: {} } }, { id: "none" }].map(
    createCallFixture,
  );
  expect(filterCalls(studies, { ...EMPTY_CALL_FILTER, isStudying: true })).toMatchObject([{ id: "active" }]);
});
