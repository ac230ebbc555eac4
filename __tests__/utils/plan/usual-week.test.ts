import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { calculateUsualWeek } from "@/utils/plan/usual-week";

const TUESDAY = 2;
const calculateWeek = (days, settings) => calculateUsualWeek(createRecordsFixture({ days, settings }), TODAY);

test("averages each weekday since the first day with field time, to a quarter hour", () => {
  const days = { "2027-01-12": { minutes: 120 }, "2027-01-16": { minutes: 240 }, "2027-01-19": { minutes: 170 } };
  expect(calculateWeek(days)).toEqual([0, 0, 150, 0, 0, 0, 240]);
});

test("counts a missed weekday as 0", () => {
  expect(calculateWeek({ "2027-01-12": { minutes: 120 } })[TUESDAY]).toBe(60);
});

test("leaves out the days away", () => {
  const awayRanges = [{ startDate: "2027-01-18", endDate: "2027-01-20" }];
  expect(calculateWeek({ "2027-01-12": { minutes: 120 } }, { awayRanges })[TUESDAY]).toBe(120);
});

test("uses neither today nor a day more than eight weeks ago", () => {
  expect(calculateWeek({ "2026-11-25": { minutes: 120 }, [TODAY]: { minutes: 120 } })).toBeUndefined();
});
