import { calculateGoalProgress } from "@/utils/goals/goal-progress";
import { applyReportChanges } from "@/utils/records/monthly-reports";
import { buildSubmissionReport, createSubmissionChanges } from "@/utils/reports/submission-report";

import { createRecordsFixture } from "./fixtures";
import { TODAY } from "./test-context";

const MINUTES_PER_DAY_ENTRY = 600;

export function createRoleChange(month, role = "regularPioneer", goalHours = 50) {
  return { month, role, goalHours };
}

/** Returns the days of `month`, ten hours each from the 1st, whose figures add up to `totals`. */
function createMonthDays(month, { minutes = 0, creditMinutes = 0 }) {
  const dayCount = Math.ceil(Math.max(minutes, creditMinutes) / MINUTES_PER_DAY_ENTRY);
  const getShare = (total, index) =>
    Math.min(MINUTES_PER_DAY_ENTRY, Math.max(0, total - index * MINUTES_PER_DAY_ENTRY));
  return Array.from({ length: dayCount }, (_, index) => [
    `${month}-${String(index + 1).padStart(2, "0")}`,
    { minutes: getShare(minutes, index), creditMinutes: getShare(creditMinutes, index) },
  ]);
}

/** Returns the records of a regular pioneer. `totalsByMonth` maps months to their `minutes` and `creditMinutes`. */
export function createPioneerRecords(totalsByMonth = {}, settings = {}) {
  return createRecordsFixture({
    days: Object.fromEntries(
      Object.entries(totalsByMonth).flatMap(([month, totals]) => createMonthDays(month, totals)),
    ),
    settings: { roleChanges: [createRoleChange("2025-09")], ...settings },
  });
}

/** Returns a regular pioneer's progress in January 2027, whose figures add up to `totals`. */
export function calculateJanuaryProgress(totals, { settings, today = TODAY } = {}) {
  return calculateGoalProgress(createPioneerRecords({ "2027-01": totals }, settings), ["2027-01"], today);
}

/** Tuesday 2:30, Wednesday 3:00, Thursday 2:00 and Saturday 4:00. */
export const WEEK_PLAN_MINUTES = [0, 0, 150, 180, 120, 0, 240];

export function changeReport(records, month, changes) {
  return applyReportChanges(records, month, changes).records;
}

export function markSent(records, month, sentAt = "2027-01-02T12:00") {
  const { figures } = buildSubmissionReport(records, month);
  return changeReport(records, month, createSubmissionChanges(figures, new Date(sentAt)));
}
