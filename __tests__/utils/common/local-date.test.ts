import { setTimeZone, TIME_ZONES } from "@/__tests__/support/time-zones";
import {
  countDaysBetween,
  getFirstDateOfWeek,
  listDates,
  listMonthDates,
  parseLocalDate,
  shiftMonth,
  toLocalDate,
} from "@/utils/common/local-date";

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(["00:00", "23:59"])("keeps the local date of an instant at %s", (time) => {
    expect(toLocalDate(parseLocalDate("2027-01-21", time))).toBe("2027-01-21");
  });

  test("lists each date of a year once, across both daylight saving changes", () => {
    const expectedDates = Array.from({ length: 365 }, (_, index) =>
      new Date(Date.UTC(2026, 0, 1 + index)).toISOString().slice(0, 10),
    );
    expect(listDates("2026-01-01", 365)).toEqual(expectedDates);
  });

  test("counts whole days across a daylight saving change", () => {
    expect(countDaysBetween("2026-09-01", "2026-10-01")).toBe(30);
  });

  test("lists 29 dates for a leap February", () => {
    expect(listMonthDates("2028-02").at(-1)).toBe("2028-02-29");
  });

  test.each([
    ["2027-01", -1, "2026-12"],
    ["2026-12", 1, "2027-01"],
    ["2027-01", 1200, "2127-01"],
    ["2027-01", -1200, "1927-01"],
  ])("shifts %s by %i months to %s", (month, monthCount, expectedMonth) => {
    expect(shiftMonth(month, monthCount)).toBe(expectedMonth);
  });

  test.each([
    [0, "2027-01-17"],
    [1, "2027-01-18"],
    [6, "2027-01-16"],
  ])("starts the week on weekday %i", (firstWeekday, expectedDate) => {
    expect(getFirstDateOfWeek("2027-01-21", firstWeekday)).toBe(expectedDate);
  });
});
