import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { changeReport, createRoleChange, markSent } from "@/__tests__/support/report-fixtures";
import { findCalendarPrompt } from "@/utils/prompts/calendar-prompt";

const records = createRecordsFixture({ days: { "2027-01-05": { minutes: 60 } } });

test.each([
  ["2027-02-07", "report"],
  ["2027-02-08", "backup"],
])("with an unsent report and failing automatic backups, the prompt on %s is the %s", (today, expectedName) => {
  const automaticFailure = { cause: "offline", date: today, dayCount: 2 };
  const device = { ...records.device, isAutomaticBackupOn: true, automaticFailure };
  expect(findCalendarPrompt({ ...records, device }, today, true)).toBe(expectedName);
});

test("an unsent report stays ahead of the ordinary backup row", () => {
  expect(findCalendarPrompt(records, "2027-02-28", true)).toBe("report");
});

test.each([
  [true, "report"],
  [false, "backup"],
])(
  "for a changed report, with isCurrentMonthVisible %s, the prompt is the %s",
  (isCurrentMonthVisible, expectedName) => {
    const changedRecords = changeReport(markSent(records, "2027-01"), "2027-01", { bibleStudies: 1 });
    expect(findCalendarPrompt(changedRecords, "2027-02-10", isCurrentMonthVisible)).toBe(expectedName);
  },
);

test("the welcome card does not ask a user who has chosen a role", () => {
  const pioneerRecords = createRecordsFixture({ settings: { roleChanges: [createRoleChange("2026-09")] } });
  expect(findCalendarPrompt(pioneerRecords, "2027-01-21", true)).toBeUndefined();
});
