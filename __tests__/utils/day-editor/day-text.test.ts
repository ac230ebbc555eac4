import { TODAY } from "@/__tests__/support/test-context";
import { createTranslateFunction } from "@/config/i18n";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { describeDayLimit, describeDuration, describeFigures, describeRelativeDate } from "@/utils/day-editor/day-text";

test.each([
  [0, "0 minutes"],
  [60, "1 hour"],
  [150, "2 hours 30 minutes"],
])("describes %i minutes as %j", (totalMinutes, expectedText) => {
  expect(describeDuration(ENGLISH_TRANSLATOR, totalMinutes)).toBe(expectedText);
});

test.each([
  [{}, []],
  [{ minutes: 105, placements: { "other-tract": 2 }, videos: 1 }, ["1:45", "2\u00A0placements", "1\u00A0video"]],
  [{ creditMinutes: 60, returnVisits: 3, studies: 1 }, ["3\u00A0return visits", "1\u00A0study", "1:00 credit"]],
])("describes only the figures above 0 of %j", (figures, expectedPhrases) => {
  expect(describeFigures(ENGLISH_TRANSLATOR, figures)).toEqual(expectedPhrases);
});

test.each([
  ["minutes", "Jan 21 can't have more than 24 hours."],
  ["creditMinutes", "Jan 21 can't have more than 24 hours."],
  ["tract", "Tracts on Jan 21 can't be more than 999."],
])("names the daily limit of %s", (figure, expectedText) => {
  expect(describeDayLimit(ENGLISH_TRANSLATOR, { date: TODAY, figure })).toBe(expectedText);
});

test.each([
  ["2027-01-23", "Sat, Jan 23"],
  ["2027-01-22", "Tomorrow"],
  ["2027-01-21", "Today"],
  ["2027-01-20", "Yesterday"],
  ["2027-01-19", "2 days ago"],
  ["2026-12-22", "30 days ago"],
  ["2026-12-21", "Dec 21, 2026"],
])("on 21 January 2027, describes %s as %j", (date, expectedText) => {
  expect(describeRelativeDate(ENGLISH_TRANSLATOR, date, TODAY)).toBe(expectedText);
});

test("keeps the capital of the noun in a German relative date", () => {
  expect(describeRelativeDate({ t: createTranslateFunction("de") }, "2027-01-19", TODAY)).toBe("Vor 2 Tagen");
});
