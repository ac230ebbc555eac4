import type { Records } from "@/schemas/records";
import { getFirstDateOfMonth, getMonthKey, parseLocalDate, shiftMonth, toLocalDate } from "@/utils/common/local-date";
import { DEFAULT_GOAL_HOURS } from "@/utils/goals/roles";
import { listRecords } from "@/utils/records/collections";
import { applyReportChanges, createSubmissionChanges, findDueReportMonth } from "@/utils/reports/submission-report";

/** Makes the publisher a regular pioneer who has sent every earlier report, except one that is still due. */
export function addSampleReports(records: Records, now: Date): Records {
  const today = toLocalDate(now);
  const currentMonth = getMonthKey(today);
  const pioneerRecords: Records = {
    ...records,
    settings: {
      ...records.settings,
      publisherName: "Miriam Castell",
      reportRecipient: "secretary@example.org",
      roleChanges: [
        { month: shiftMonth(currentMonth, -12), role: "regularPioneer", goalHours: DEFAULT_GOAL_HOURS.regularPioneer },
      ],
    },
  };
  const firstUnsentMonth = findDueReportMonth(records, today) ?? currentMonth;
  const months = new Set(listRecords(records.days).map(({ date }) => getMonthKey(date)));
  return [...months]
    .filter((month) => month < firstUnsentMonth)
    .reduce((updated, month) => {
      const sentAt = parseLocalDate(getFirstDateOfMonth(shiftMonth(month, 1)), "19:30");
      return applyReportChanges(updated, month, createSubmissionChanges(updated, month, sentAt)).records;
    }, pioneerRecords);
}
