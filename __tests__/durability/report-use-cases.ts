import { createRoleChange } from "@/__tests__/support/report-fixtures";
import { createFakeClock } from "@/dev/fakes/fake-clock";
import { markGestureHintShown } from "@/services/gesture-hints";
import {
  adjustDayPlan,
  adjustWeekdayPlan,
  deleteAwayRange,
  saveAwayRange,
  saveDayAsPlan,
  setWeekdayPlans,
} from "@/services/plan";
import { completeReportSetup } from "@/services/report-setup";
import { applyFigureEdits, saveMonthTotals } from "@/services/reports";
import { changeRole, setCreditCapEnabled } from "@/services/roles";
import {
  adjustBibleStudies,
  dismissReport,
  markReportNotSent,
  markReportSent,
  recordFirstUse,
  saveReportAnswers,
} from "@/services/submission";
import { getMonthKey, shiftDate } from "@/utils/common/local-date";
import { getDayDraft } from "@/utils/day-editor/day-draft";
import { buildSubmissionReport } from "@/utils/reports/submission-report";

const createRange = (startDate) => ({ startDate, endDate: shiftDate(startDate, 3) });

/** The use cases of reports, goals and the plan, in the form of `USE_CASES`. */
export const REPORT_USE_CASES = {
  applyFigureEdits: (context, { date, otherDate, amount, flag }) =>
    applyFigureEdits(context, [
      { date, figure: "minutes", difference: amount },
      { date: otherDate, figure: "tract", difference: 1 },
      { month: getMonthKey(otherDate), figure: "book", difference: flag ? amount : -amount },
    ]),
  saveMonthTotals: (context, { date, amount }) =>
    saveMonthTotals(context, [{ month: getMonthKey(date), minutes: amount * 10, bibleStudies: amount }]),
  saveReportAnswers: (context, { date, amount, flag }) =>
    saveReportAnswers(context, getMonthKey(date), { hasParticipated: flag, bibleStudies: amount, comments: "" }),
  adjustBibleStudies: (context, { date, amount, flag }) =>
    adjustBibleStudies(context, getMonthKey(date), flag ? amount : -amount),
  markReportSent: (context, { records, date }) =>
    markReportSent(context, getMonthKey(date), buildSubmissionReport(records, getMonthKey(date)).figures),
  markReportNotSent: (context, { date }) => markReportNotSent(context, getMonthKey(date)),
  dismissReport: (context, { date }) => dismissReport(context, getMonthKey(date)),
  // It writes only when no record is older than the clock.
  recordFirstUse: (context) =>
    recordFirstUse({ ...context, adapters: { ...context.adapters, clock: createFakeClock("2020-01-01T12:00") } }),
  changeRole: (context, { date, flag }) =>
    changeRole(context, createRoleChange(getMonthKey(date)), flag ? "onward" : "singleMonth"),
  setCreditCapEnabled: (context, { flag }) => setCreditCapEnabled(context, flag),
  completeReportSetup: (context, { date, otherDate, amount, flag }) =>
    completeReportSetup(context, {
      settings: { publisherName: "Ana", isReportReminderEnabled: flag },
      roleChange: createRoleChange(getMonthKey(date)),
      scope: "onward",
      monthEdits: [{ month: getMonthKey(otherDate), creditMinutes: amount }],
    }),
  setWeekdayPlans: (context, { amount }) => setWeekdayPlans(context, { 2: amount, 6: amount }),
  adjustWeekdayPlan: (context, { amount, flag }) => adjustWeekdayPlan(context, 2, flag ? amount : -amount),
  saveDayAsPlan: (context, { records, date, amount, flag }) => {
    const draft = getDayDraft(records, shiftDate(date, 2));
    const figures = { ...draft.figures, minutes: amount, creditMinutes: amount };
    return saveDayAsPlan(context, shiftDate(date, 2), draft, { ...draft, figures, creditLabel: flag ? "LDC" : "" });
  },
  adjustDayPlan: (context, { date, amount, flag }) =>
    adjustDayPlan(context, shiftDate(date, 2), flag ? amount : -amount),
  saveAwayRange: (context, { date, otherDate }) => saveAwayRange(context, createRange(date), createRange(otherDate)),
  deleteAwayRange: (context, { date }) => deleteAwayRange(context, createRange(date)),
  markGestureHintShown: (context, { flag }) => markGestureHintShown(context, flag ? "swipe" : "doubleTap"),
};
