import { setTimeZone, TIME_ZONES } from "@/__tests__/support/time-zones";
import { getShadeLevel, listPaddingWeeks } from "@/utils/calendar/month-grid";

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  test.each([
    ["2026-02", 0, ["2026-03-01", "2026-03-08"]],
    ["2027-01", 1, ["2027-02-01"]],
    ["2027-08", 1, []],
  ])("pads %s with first weekday %i by the weeks that start on %j", (month, firstWeekday, expectedStartDates) => {
    setTimeZone(timeZone);
    expect(listPaddingWeeks(month, firstWeekday).map(([startDate]) => startDate)).toEqual(expectedStartDates);
  });
});

test.each([
  [119, 1],
  [120, 2],
  [209, 2],
  [210, 3],
])("shades %i minutes at level %i", (minutes, expectedLevel) => {
  expect(getShadeLevel(minutes)).toBe(expectedLevel);
});
