import { getServiceYearBounds, isDateInPeriod, shiftPeriod } from "@/utils/common/report-period";

test.each(["2026-09", "2026-12", "2027-01", "2027-08"])("%s is in the service year from September 2026", (month) => {
  expect(getServiceYearBounds(month)).toEqual({ firstMonth: "2026-09", lastMonth: "2027-08" });
});

test.each([
  ["day", "2026-12-31", 1, "2027-01-01"],
  ["month", "2027-01-31", 1, "2027-02-01"],
  ["year", "2028-02-29", -1, "2027-02-01"],
])("shifts the %s of %s by %i to %s", (unit, date, periodCount, expectedDate) => {
  expect(shiftPeriod({ unit, date }, periodCount)).toEqual({ unit, date: expectedDate });
});

test.each([
  ["day", "2027-01-21", true],
  ["day", "2027-01-22", false],
  ["month", "2027-01-31", true],
  ["month", "2026-01-21", false],
  ["year", "2026-09-01", true],
  ["year", "2027-09-01", false],
])("the %s of 21 January 2027 contains %s: %s", (unit, date, expected) => {
  expect(isDateInPeriod(date, { unit, date: "2027-01-21" })).toBe(expected);
});
