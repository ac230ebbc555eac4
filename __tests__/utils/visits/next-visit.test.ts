import { createCallFixture } from "@/__tests__/support/fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { findUsualInterval, getPresetDate, getUsualOutcome, proposeSchedule } from "@/utils/visits/next-visit";

function createCallRecord(callFields, visitDates = [], outcome = "returnVisit") {
  return { call: createCallFixture(callFields), visits: visitDates.map((date) => ({ date, outcome })) };
}

test.each([
  ["a study", { study: {} }, "returnVisit", "study"],
  ["a paused study", { study: { pausedSchedule: {} } }, "study", "returnVisit"],
  ["a call whose last visit was a study", {}, "study", "study"],
  ["a call whose last visit was the first", {}, "firstCall", "returnVisit"],
])("finds the usual outcome of %s", (_description, callFields, lastOutcome, expectedOutcome) => {
  expect(getUsualOutcome(createCallRecord(callFields, ["2027-01-14"], lastOutcome))).toBe(expectedOutcome);
});

test.each([
  ["the gap that was planned", TODAY, ["2026-12-31", "2027-01-07"], 2],
  ["the last gap when nothing is planned", undefined, ["2026-12-10", "2027-01-07"], 4],
  ["nothing after a plan for the next day", TODAY, ["2027-01-20"], undefined],
  ["nothing after months", undefined, ["2026-06-01", "2027-01-07"], undefined],
  ["nothing after a single visit", undefined, ["2027-01-07"], undefined],
])("takes as the usual interval %s", (_description, nextVisit, visitDates, expectedWeeks) => {
  expect(findUsualInterval(createCallRecord({ nextVisit }, visitDates))).toBe(expectedWeeks);
});

test("proposes the usual interval at the same time, without the old topic", () => {
  const callRecord = createCallRecord({ nextVisit: TODAY, appointment: { time: "10:00", topic: "Prayer" } }, [
    "2027-01-07",
  ]);
  expect(proposeSchedule(callRecord, { date: TODAY, outcome: "returnVisit" }, TODAY)).toEqual({
    nextVisit: "2027-02-04",
    appointment: { time: "10:00" },
  });
});

test("proposes nothing while a study is paused", () => {
  const callRecord = createCallRecord({ study: { pausedSchedule: {} } }, ["2027-01-07", "2027-01-14"], "study");
  expect(proposeSchedule(callRecord, { date: TODAY, outcome: "returnVisit" }, TODAY).nextVisit).toBeUndefined();
});

test("proposes a next visit that is not due yet", () => {
  const callRecord = createCallRecord({ nextVisit: "2027-01-23" }, ["2027-01-16"]);
  expect(proposeSchedule(callRecord, { date: TODAY, outcome: "returnVisit" }, TODAY).nextVisit).toBe("2027-01-23");
});

test.each([
  [1, "2027-01-28"],
  [2, "2027-01-25"],
])("never puts the preset of %i weeks after an old visit in the past", (weekCount, expectedDate) => {
  expect(getPresetDate("2027-01-11", weekCount, TODAY)).toBe(expectedDate);
});
