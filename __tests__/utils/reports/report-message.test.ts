import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { changeReport, createRoleChange } from "@/__tests__/support/report-fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { applyRoleChange } from "@/utils/goals/roles";
import { buildSubmissionMessage, buildTotalsMessage } from "@/utils/reports/report-message";
import { buildSubmissionReport } from "@/utils/reports/submission-report";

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
const settings = { publisherName: "Ana Costa", roleChanges: [createRoleChange("2027-01")] };

const buildSubmission = (records, month = "2027-01") =>
  buildSubmissionMessage(ENGLISH_TRANSLATOR, records, buildSubmissionReport(records, month));

describe("the report to submit", () => {
  test("of a pioneer has her role and whole hours, and no totals", () => {
    expect(buildSubmission(createRecordsFixture({ days, settings })).body.split("\n")).toEqual([
      "Field service report: January 2027",
      "Name: Ana Costa",
      "",
      "Regular pioneer",
      "Shared in the ministry: Yes",
      "Bible studies: 1",
      "Hours: 3",
      "Credit hours: 1:30",
    ]);
  });

  test("of a publisher has no hours", () => {
    expect(buildSubmission(createRecordsFixture({ days })).body.split("\n")).toEqual([
      "Field service report: January 2027",
      "",
      "Shared in the ministry: Yes",
      "Bible studies: 1",
    ]);
  });

  test("has hours only in an auxiliary pioneer's one month", () => {
    const roleChanges = applyRoleChange([], createRoleChange("2027-03", "auxiliaryPioneer", 30), "singleMonth");
    const records = createRecordsFixture({ settings: { roleChanges } });
    const hasHours = (month) => buildSubmission(records, month).body.includes("Hours");
    expect(["2027-02", "2027-03", "2027-04"].filter(hasHours)).toEqual(["2027-03"]);
  });

  test("has the credit labels before the user's comments", () => {
    const changes = { creditLabels: { [TODAY]: "LDC" }, comments: "Ill for a week" };
    const { body } = buildSubmission(changeReport(createRecordsFixture({ days, settings }), "2027-01", changes));
    expect(body).toContain("Comments: LDC 1 hour 30 minutes. Ill for a week");
  });

  test("of a month without activity reports no participation", () => {
    expect(buildSubmission(createRecordsFixture()).body).toContain("Shared in the ministry: No");
  });

  test.each([
    ["Ana Costa", "Field service report: January 2027 (Ana Costa)"],
    ["Ana\r\nCosta", "Field service report: January 2027 (Ana Costa)"],
    ["", "Field service report: January 2027"],
  ])("for the name %j has the subject %j", (publisherName, expectedSubject) => {
    expect(buildSubmission(createRecordsFixture({ settings: { publisherName } })).subject).toBe(expectedSubject);
  });
});

test.each([
  ["day", "Field service totals: Thu, Jan 21, 2027"],
  ["month", "Field service totals: January 2027"],
  ["year", "Field service totals: Sep 2026 – Aug 2027"],
])("the totals of a %s list every figure", (unit, expectedTitle) => {
  const { body } = buildTotalsMessage(ENGLISH_TRANSLATOR, createRecordsFixture({ days }), { unit, date: TODAY });
  expect(body.split("\n")).toEqual([
    expectedTitle,
    "",
    "Hours: 3:20",
    "Credit: 1:30",
    "Total with credit: 4:50",
    "Placements: 4",
    "Videos: 3",
    "Return visits: 2",
    "Studies: 1",
  ]);
});
