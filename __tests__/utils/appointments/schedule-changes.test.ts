import { TODAY } from "@/__tests__/support/test-context";
import { setTimeZone, TIME_ZONES } from "@/__tests__/support/time-zones";
import { findOccurrenceFrom, getCurrentOccurrence, listOccurrences } from "@/utils/appointments/occurrences";
import {
  getMoveRange,
  moveOccurrence,
  restartSchedule,
  skipOccurrence,
  storeCurrentOccurrence,
} from "@/utils/appointments/schedule-changes";

const WEEKLY = { nextVisit: TODAY, appointment: { time: "16:00", intervalWeeks: 1 } };
const MISSED = { ...WEEKLY, nextVisit: "2026-12-31" };

function listSlots(schedule, endDate = "2027-02-04") {
  return listOccurrences(schedule, "2026-01-01", endDate).map(({ date, time }) => `${date.slice(5)} ${time}`);
}
const skipDate = (schedule, date) => skipOccurrence(schedule, findOccurrenceFrom(schedule, date), TODAY);
const moveDate = (schedule, date, slot) => moveOccurrence(schedule, findOccurrenceFrom(schedule, date), slot, TODAY);

test.each([
  [undefined, ["01-21 16:00"]],
  [2, ["01-21 16:00", "02-04 16:00", "02-18 16:00"]],
  [4, ["01-21 16:00", "02-18 16:00"]],
])("derives the occurrences of an interval of %s weeks", (intervalWeeks, expectedSlots) => {
  expect(listSlots({ nextVisit: TODAY, appointment: { time: "16:00", intervalWeeks } }, "2027-02-18")).toEqual(
    expectedSlots,
  );
});

test.each(TIME_ZONES)("keeps the weekday ten years ahead in %s", (timeZone) => {
  setTimeZone(timeZone);
  expect(findOccurrenceFrom(WEEKLY, "2037-01-02").date).toBe("2037-01-08");
});

test("skips the next occurrence", () => {
  expect(listSlots(skipDate(WEEKLY, TODAY))).toEqual(["01-28 16:00", "02-04 16:00"]);
});

test("skips a later occurrence alone", () => {
  expect(listSlots(skipDate(WEEKLY, "2027-01-28"))).toEqual(["01-21 16:00", "02-04 16:00"]);
});

test("skipping today's occurrence also drops the missed ones", () => {
  expect(skipOccurrence(MISSED, getCurrentOccurrence(MISSED, TODAY), TODAY).nextVisit).toBe("2027-01-28");
});

test("skipping an overdue occurrence books the coming one", () => {
  expect(skipOccurrence(MISSED, getCurrentOccurrence(MISSED, "2027-01-19"), "2027-01-19").nextVisit).toBe(TODAY);
});

test.each([
  ["today's occurrence", TODAY, TODAY],
  ["the first missed occurrence on another weekday", "2027-01-19", MISSED.nextVisit],
])("stores %s as the current one of a missed series", (_description, today, expectedDate) => {
  expect(storeCurrentOccurrence(MISSED, today)).toEqual({ ...MISSED, nextVisit: expectedDate });
});

test("moves the next occurrence alone", () => {
  const schedule = moveDate(WEEKLY, TODAY, { date: "2027-01-23", time: "10:00" });
  expect(listSlots(schedule)).toEqual(["01-23 10:00", "01-28 16:00", "02-04 16:00"]);
});

test("moves a later occurrence alone", () => {
  const schedule = moveDate(WEEKLY, "2027-01-28", { date: "2027-01-26", time: "10:00" });
  expect(listSlots(schedule)).toEqual(["01-21 16:00", "01-26 10:00", "02-04 16:00"]);
});

test("keeps the series when a moved occurrence becomes the next one", () => {
  const schedule = moveDate(WEEKLY, "2027-01-28", { date: "2027-01-26", time: "10:00" });
  expect(listSlots(skipDate(schedule, TODAY))).toEqual(["01-26 10:00", "02-04 16:00"]);
});

test("finds an occurrence that was moved into the next month", () => {
  const schedule = moveDate(WEEKLY, "2027-01-28", { date: "2027-02-01" });
  expect(findOccurrenceFrom(schedule, "2027-02-01").date).toBe("2027-02-01");
});

test("stores no move for an occurrence that is moved back", () => {
  const schedule = moveDate(WEEKLY, TODAY, { date: "2027-01-23" });
  expect(moveDate(schedule, "2027-01-23", { date: TODAY, time: "16:00" })).toEqual(WEEKLY);
});

test("restarts the whole series on another weekday", () => {
  const schedule = restartSchedule(skipDate(WEEKLY, "2027-01-28"), { date: "2027-01-26", time: "10:00" });
  expect(listSlots(schedule)).toEqual(["01-26 10:00", "02-02 10:00"]);
});

test("keeps a skip when the whole series gets another time", () => {
  const schedule = restartSchedule(skipDate(WEEKLY, "2027-01-28"), { date: TODAY, time: "17:00" });
  expect(listSlots(schedule)).toEqual(["01-21 17:00", "02-04 17:00"]);
});

test.each([
  [TODAY, { minimumDate: TODAY, maximumDate: "2027-01-27" }],
  ["2027-02-04", { minimumDate: "2027-01-29", maximumDate: "2027-02-10" }],
])("keeps a move of %s between its neighbours", (date, expectedRange) => {
  expect(getMoveRange(WEEKLY, findOccurrenceFrom(WEEKLY, date), TODAY)).toEqual(expectedRange);
});
