import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Settings } from "@/schemas/settings";
import {
  getDayOfMonth,
  getFirstDateOfMonth,
  getMonthKey,
  parseLocalDate,
  shiftDate,
  shiftMonth,
  toLocalDate,
} from "@/utils/common/local-date";
import { calculateReportedHours } from "@/utils/goals/carried-minutes";
import { DEFAULT_GOAL_HOURS } from "@/utils/goals/roles";
import { listRecords } from "@/utils/records/collections";
import { putCreditLabel } from "@/utils/records/credit-labels";
import { applyReportChanges } from "@/utils/records/monthly-reports";
import { buildSubmissionReport, createSubmissionChanges } from "@/utils/reports/submission-report";
import { applyUndatedDeltas } from "@/utils/reports/undated-figures";

/** The sample publisher submits her report by this day of the month. */
const LAST_UNSENT_DAY_OF_MONTH = 10;
const UNDATED_MINUTES = 180;

function createSampleSettings(today: LocalDate): Partial<Settings> {
  const currentMonth = getMonthKey(today);
  const awayStartDate = getFirstDateOfMonth(shiftMonth(currentMonth, 6));
  return {
    publisherName: "Miriam Castell",
    reportChannel: "mail",
    reportRecipientName: "Daniel Lee",
    reportRecipient: "secretary@example.org",
    reportRecipientPhone: "202 555 0188",
    roleChanges: [
      { month: shiftMonth(currentMonth, -12), role: "regularPioneer", goalHours: DEFAULT_GOAL_HOURS.regularPioneer },
    ],
    weekPlanMinutes: [0, 0, 150, 180, 120, 0, 240],
    awayRanges: [{ startDate: awayStartDate, endDate: shiftDate(awayStartDate, 3) }],
    planOverrides: { [shiftDate(today, 24)]: 120 },
  };
}

/** Adds an undated total to the month before last. Its size leaves no minutes to carry into the current month. */
function addUndatedTotal(records: Records, today: LocalDate): Records {
  const carriedMinutes = calculateReportedHours(records, getMonthKey(today))?.carriedMinutes ?? 0;
  const month = shiftMonth(getMonthKey(today), -2);
  return applyUndatedDeltas(records, [{ month, delta: { minutes: UNDATED_MINUTES - carriedMinutes } }]).records;
}

/** Makes the publisher a regular pioneer with a plan, who has sent every earlier report except one that is just due. */
export function addSampleReports(records: Records, now: Date): Records {
  const today = toLocalDate(now);
  const days = listRecords(records.days);
  const pioneerRecords = days
    .filter(({ creditMinutes }) => creditMinutes > 0)
    .reduce(
      (updated, { date }) => putCreditLabel(updated, date, "LDC"),
      addUndatedTotal({ ...records, settings: { ...records.settings, ...createSampleSettings(today) } }, today),
    );
  const firstUnsentMonth = shiftMonth(getMonthKey(today), getDayOfMonth(today) > LAST_UNSENT_DAY_OF_MONTH ? 0 : -1);
  return [...new Set(days.map(({ date }) => getMonthKey(date)))]
    .filter((month) => month < firstUnsentMonth)
    .reduce((updated, month) => {
      const sentAt = parseLocalDate(getFirstDateOfMonth(shiftMonth(month, 1)), "19:30");
      const { figures } = buildSubmissionReport(updated, month);
      return applyReportChanges(updated, month, createSubmissionChanges(figures, sentAt)).records;
    }, pioneerRecords);
}
