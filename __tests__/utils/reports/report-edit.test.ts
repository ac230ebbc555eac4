import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { changeReport } from "@/__tests__/support/report-fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { ZERO_FIGURES } from "@/utils/day-editor/day-figures";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";
import {
  canApplyDifference,
  distributeDecrease,
  listMonthTargets,
  listTotalFigures,
} from "@/utils/reports/report-edit";

const JANUARY_TARGETS = listMonthTargets("2027-01");

test.each([
  ["minutes", 1320, true],
  ["minutes", 1321, false],
  ["minutes", -120, true],
  ["minutes", -121, false],
  ["videos", 999, true],
  ["videos", 1000, false],
  ["placements", -3, true],
  ["placements", -4, false],
])("a day of 2:00, 2 tracts and 1 book accepts a change of %s by %i: %s", (totalName, difference, expected) => {
  const days = { [TODAY]: { minutes: 120, placements: { "other-tract": 2, "book-bible": 1 } } };
  const records = createRecordsFixture({ days });
  expect(canApplyDifference(records, [{ date: TODAY }], listTotalFigures(totalName), difference)).toBe(expected);
});

test("only the undated total accepts 52:00", () => {
  const targets = JANUARY_TARGETS.filter((target) => canApplyDifference(EMPTY_RECORDS, [target], ["minutes"], 3120));
  expect(targets).toEqual([{ month: "2027-01" }]);
});

test("rejects an increase above the month's capacity", () => {
  expect(canApplyDifference(EMPTY_RECORDS, JANUARY_TARGETS, ["minutes"], 31 * 1440 + 1)).toBe(false);
});

describe("a distributed decrease", () => {
  const records = createRecordsFixture({
    days: {
      "2027-01-05": { videos: 1, placements: { "other-book": 2 } },
      "2027-01-09": { videos: 4, placements: { "other-magazine": 2 } },
      "2027-01-12": { videos: 4 },
    },
  });

  test("takes only from days that have the figure", () => {
    expect(distributeDecrease(records, JANUARY_TARGETS, ["videos"], 6)).toMatchObject([
      { date: "2027-01-05", difference: -1 },
      { date: "2027-01-09", difference: -3 },
      { date: "2027-01-12", difference: -2 },
    ]);
  });

  test("empties the undated total before it changes a day", () => {
    const undatedRecords = changeReport(records, "2027-01", { undatedFigures: { ...ZERO_FIGURES, videos: 5 } });
    expect(distributeDecrease(undatedRecords, JANUARY_TARGETS, ["videos"], 6)).toMatchObject([
      { month: "2027-01", difference: -5 },
      { date: "2027-01-05", difference: -1 },
    ]);
  });

  test("takes 2 books and 2 magazines to 0 placements", () => {
    expect(distributeDecrease(records, JANUARY_TARGETS, listTotalFigures("placements"), 4)).toEqual([
      { date: "2027-01-05", figure: "book", difference: -2 },
      { date: "2027-01-09", figure: "magazine", difference: -2 },
    ]);
  });
});
