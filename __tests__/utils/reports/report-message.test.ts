import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { createRoleChange } from "@/__tests__/support/report-fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { buildReportMessage } from "@/utils/reports/report-message";
import { applyReportChanges } from "@/utils/reports/submission-report";

const days = {
  [TODAY]: {
    minutes: 200,
    creditMinutes: 90,
    placements: { "other-tract": 4 },
    videos: 3,
    returnVisits: 2,
    studies: 1,
  },
};
const TOTALS_LINES = [
  "Totals",
  "Hours: 3:20",
  "Credit: 1:30",
  "Total with credit: 4:50",
  "Placements: 4",
  "Videos: 3",
  "Return visits: 2",
  "Studies: 1",
];

const buildBodyLines = (records, unit) =>
  buildReportMessage(ENGLISH_TRANSLATOR, records, { unit, date: TODAY }).body.split("\n");

test("a pioneer's month has the submission lines before the totals", () => {
  const settings = { publisherName: "Ana Costa", roleChanges: [createRoleChange("2027-01")] };
  const { records } = applyReportChanges(createRecordsFixture({ days, settings }), "2027-01", {
    comments: "Ill for a week",
  });
  expect(buildBodyLines(records, "month")).toEqual([
    "Field service report: January 2027",
    "Name: Ana Costa",
    "",
    "Regular pioneer",
    "Shared in the ministry: Yes",
    "Bible studies: 1",
    "Hours: 3",
    "Credit hours: 1:30",
    "Comments: Ill for a week",
    "",
    ...TOTALS_LINES,
  ]);
});

test("a publisher's submission lines have no hours", () => {
  expect(buildBodyLines(createRecordsFixture({ days }), "month")).toEqual([
    "Field service report: January 2027",
    "",
    "Shared in the ministry: Yes",
    "Bible studies: 1",
    "",
    ...TOTALS_LINES,
  ]);
});

test.each([
  ["day", "Field service report: Thu, Jan 21, 2027"],
  ["year", "Field service report: Sep 2026 – Aug 2027"],
])("a %s has only the totals", (unit, expectedTitle) => {
  expect(buildBodyLines(createRecordsFixture({ days }), unit)).toEqual([expectedTitle, "", ...TOTALS_LINES]);
});

test("a month without activity reports no participation", () => {
  expect(buildBodyLines(createRecordsFixture(), "month")).toContain("Shared in the ministry: No");
});

test.each([
  ["Ana Costa", "Field service report: January 2027 (Ana Costa)"],
  ["", "Field service report: January 2027"],
])("the subject for the name %j is %j", (publisherName, expectedSubject) => {
  const records = createRecordsFixture({ settings: { publisherName } });
  expect(buildReportMessage(ENGLISH_TRANSLATOR, records, { unit: "month", date: TODAY }).subject).toBe(expectedSubject);
});
