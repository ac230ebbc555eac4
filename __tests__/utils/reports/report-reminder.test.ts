import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { markSent } from "@/__tests__/support/report-fixtures";
import { listReportReminders } from "@/utils/reports/report-reminder";

const records = createRecordsFixture({ settings: { isReportReminderEnabled: true, firstUseMonth: "2027-01" } });

test.each([
  ["on the day of the first use, skips the month before it", records, "2027-01-01", "2027-02-01"],
  ["on the 1st, includes that day", records, "2027-02-01", "2027-02-01"],
  ["skips a month that was handed in early", markSent(records, "2027-01"), "2027-01-31", "2027-03-01"],
])("%s", (_title, caseRecords, today, expectedDate) => {
  expect(listReportReminders(caseRecords, today)[0].date).toBe(expectedDate);
});

test("lists none until the user turns the reminder on", () => {
  expect(listReportReminders(createRecordsFixture(), "2027-01-21")).toEqual([]);
});
