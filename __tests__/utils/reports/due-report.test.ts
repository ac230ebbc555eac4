import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { changeReport, markSent } from "@/__tests__/support/report-fixtures";
import { findDueReportMonth, findPendingReportMonth } from "@/utils/reports/due-report";

const records = createRecordsFixture({ settings: { firstUseMonth: "2027-02" } });

test.each([
  ["2027-02-28", undefined],
  ["2027-03-01", "2027-02"],
  ["2027-03-31", "2027-02"],
])("after a first use in February with nothing logged, the report due on %s is %s", (today, expectedMonth) => {
  expect(findDueReportMonth(records, today)).toBe(expectedMonth);
});

test("the earliest day of version 1.0 records stands for the first use", () => {
  const oldRecords = createRecordsFixture({ days: { "2026-11-05": { minutes: 60 } } });
  expect(findDueReportMonth(oldRecords, "2027-03-01")).toBe("2027-02");
});

test("a number entered for an earlier month does not move the first use of version 1.0 records", () => {
  const oldRecords = createRecordsFixture({ days: { "2027-03-01": { minutes: 60 } } });
  expect(findDueReportMonth(changeReport(oldRecords, "2027-02", { bibleStudies: 3 }), "2027-03-02")).toBeUndefined();
});

test("a sent report is not due", () => {
  expect(findDueReportMonth(markSent(records, "2027-02"), "2027-03-01")).toBeUndefined();
});

test("a report that was sent early is due again once it has changed", () => {
  const changedRecords = changeReport(markSent(records, "2027-02", "2027-02-02T12:00"), "2027-02", {
    hasParticipated: true,
  });
  expect(findDueReportMonth(changedRecords, "2027-03-01")).toBe("2027-02");
});

test("a dismissed report is pending but not due", () => {
  const dismissedRecords = changeReport(records, "2027-02", { isDismissed: true });
  const months = [findPendingReportMonth, findDueReportMonth].map((findMonth) =>
    findMonth(dismissedRecords, "2027-03-01"),
  );
  expect(months).toEqual(["2027-02", undefined]);
});

test("an imported month is not pending", () => {
  expect(findPendingReportMonth(changeReport(records, "2027-02", { isImported: true }), "2027-03-01")).toBeUndefined();
});
