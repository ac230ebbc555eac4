import { sum } from "es-toolkit/math/sum";
import * as fc from "fast-check";

import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { changeReport, createPioneerRecords, createRoleChange } from "@/__tests__/support/report-fixtures";
import { listServiceYearMonths } from "@/utils/common/report-period";
import { buildSubmissionReport } from "@/utils/reports/submission-report";

const buildJanuaryReport = (fixture) => buildSubmissionReport(createRecordsFixture(fixture), "2027-01");

describe("participation", () => {
  test("a publisher reports participation and no hours", () => {
    const { figures } = buildJanuaryReport({
      days: { "2027-01-05": { minutes: 200, placements: { "other-tract": 4 } } },
    });
    expect(figures).toStrictEqual({ hasParticipated: true, bibleStudies: 0, comments: "" });
  });

  test.each([{ minutes: 1 }, { placements: { "other-tract": 1 } }, { videos: 1 }, { returnVisits: 1 }, { studies: 1 }])(
    "%j sets hasParticipated",
    (figures) => {
      expect(buildJanuaryReport({ days: { "2027-01-05": figures } }).figures.hasParticipated).toBe(true);
    },
  );

  test("credit and carried minutes do not set hasParticipated", () => {
    const records = createPioneerRecords({ "2026-12": { minutes: 40 }, "2027-01": { creditMinutes: 600 } });
    expect(buildSubmissionReport(records, "2027-01").figures.hasParticipated).toBe(false);
  });
});

test.each([
  ["field time", { days: { "2027-01-05": { minutes: 60 } } }, { hasParticipated: false }, true],
  ["Bible studies", {}, { bibleStudies: 1 }, true],
  ["nothing", {}, {}, false],
])("checks no participation against %s", (_title, fixture, changes, expected) => {
  const records = changeReport(createRecordsFixture(fixture), "2027-01", changes);
  expect(buildSubmissionReport(records, "2027-01").isContradictory).toBe(expected);
});

describe("hours", () => {
  test.each([
    ["2026-12", { hours: 47, carriedMinutes: 0, remainderMinutes: 40 }],
    ["2027-01", { hours: 50, carriedMinutes: 40, remainderMinutes: 10 }],
  ])("47:40 followed by 49:30 gives %s %j", (month, expected) => {
    const records = createPioneerRecords({
      "2026-12": { minutes: 47 * 60 + 40 },
      "2027-01": { minutes: 49 * 60 + 30 },
    });
    expect(buildSubmissionReport(records, month).reportedHours).toMatchObject(expected);
  });

  test("credit is reported separately", () => {
    const records = createPioneerRecords({ "2027-01": { minutes: 30 * 60, creditMinutes: 40 * 60 } });
    expect(buildSubmissionReport(records, "2027-01").figures).toMatchObject({ hours: 30, creditMinutes: 40 * 60 });
  });

  test("a personal goal reports no hours", () => {
    const records = createPioneerRecords({}, { roleChanges: [createRoleChange("2026-09", "personalGoal", 10)] });
    expect(buildSubmissionReport(records, "2027-01").figures).not.toHaveProperty("hours");
  });

  test("the remainder does not carry into September", () => {
    const records = createPioneerRecords({ "2026-08": { minutes: 50 }, "2026-09": { minutes: 50 } });
    expect(buildSubmissionReport(records, "2026-09").reportedHours).toMatchObject({ hours: 0, carriedMinutes: 0 });
  });

  test("the remainder skips a month that reports no hours", () => {
    const roleChanges = [
      createRoleChange("2026-11"),
      createRoleChange("2026-12", "publisher", 0),
      createRoleChange("2027-01"),
    ];
    const records = createPioneerRecords({ "2026-11": { minutes: 40 }, "2026-12": { minutes: 15 } }, { roleChanges });
    expect(buildSubmissionReport(records, "2027-01").reportedHours).toMatchObject({
      carriedMinutes: 40,
      sourceMonth: "2026-11",
    });
  });

  test("over a service year, the reported hours plus the last remainder equal the field time", () => {
    const months = listServiceYearMonths("2027-01");
    const property = fc.property(fc.array(fc.nat(6000), { minLength: 12, maxLength: 12 }), (monthMinutes) => {
      const records = createPioneerRecords({
        "2026-08": { minutes: 59 },
        ...Object.fromEntries(months.map((month, index) => [month, { minutes: monthMinutes[index] }])),
      });
      const reports = months.map((month) => buildSubmissionReport(records, month));
      const reportedMinutes = sum(reports.map(({ figures }) => figures.hours * 60));
      expect(reportedMinutes + reports.at(-1).reportedHours.remainderMinutes).toBe(sum(monthMinutes));
    });
    fc.assert(property, { seed: 5, numRuns: 40 });
  });
});
