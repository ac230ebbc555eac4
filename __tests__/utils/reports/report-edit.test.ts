import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { listMonthDates } from "@/utils/common/local-date";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";
import { canApplyTotalEdit, distributeEdit } from "@/utils/reports/report-edit";

const JANUARY_DATES = listMonthDates("2027-01");

test.each([
  ["minutes", 1320, true],
  ["minutes", 1321, false],
  ["minutes", -120, true],
  ["minutes", -121, false],
  ["videos", 999, true],
  ["videos", 1000, false],
  ["placements", -2, true],
  ["placements", -3, false],
])("a day of 2:00, 2 tracts and 1 book accepts a change of %s by %i: %s", (totalName, difference, expected) => {
  const days = { [TODAY]: { minutes: 120, placements: { "other-tract": 2, "book-bible": 1 } } };
  expect(canApplyTotalEdit(createRecordsFixture({ days }), [TODAY], { totalName, difference })).toBe(expected);
});

test("distributes 52:00 over an empty September in even quarter hours", () => {
  const edits = distributeEdit(
    EMPTY_RECORDS,
    listMonthDates("2026-09"),
    { figure: "minutes", difference: 3120 },
    "2027-02-10",
  );
  expect(edits.map(({ difference }) => difference)).toEqual([...Array(28).fill(105), 90, 90]);
});

test("leaves future days out when the elapsed days suffice", () => {
  const edits = distributeEdit(EMPTY_RECORDS, JANUARY_DATES, { figure: "minutes", difference: 3120 }, TODAY);
  expect(edits.at(-1).date).toBe(TODAY);
});

test("uses the whole month when the elapsed days do not suffice", () => {
  const edits = distributeEdit(EMPTY_RECORDS, JANUARY_DATES, { figure: "minutes", difference: 3120 }, "2027-01-02");
  expect(edits).toHaveLength(31);
});

test("takes a decrease only from days that have the figure", () => {
  const records = createRecordsFixture({
    days: { "2027-01-05": { videos: 1 }, "2027-01-09": { videos: 4 }, "2027-01-12": { videos: 4 } },
  });
  expect(distributeEdit(records, JANUARY_DATES, { figure: "videos", difference: -6 }, TODAY)).toMatchObject([
    { date: "2027-01-05", difference: -1 },
    { date: "2027-01-09", difference: -3 },
    { date: "2027-01-12", difference: -2 },
  ]);
});

test("rejects a difference above the month's capacity", () => {
  expect(
    distributeEdit(EMPTY_RECORDS, JANUARY_DATES, { figure: "minutes", difference: 31 * 1440 + 1 }, TODAY),
  ).toBeUndefined();
});
