import { shallow } from "zustand/vanilla/shallow";

import type { SubmissionFigures, MonthlyReport, Totals } from "@/schemas/monthly-report";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { splitMinutes } from "@/utils/common/duration";
import { getDayOfMonth, getMonthKey, shiftMonth } from "@/utils/common/local-date";
import { listServiceYearMonths } from "@/utils/common/report-period";
import { hasNonZeroFigure } from "@/utils/day-editor/day-figures";
import { calculateMonthTotals, calculateTotals, listDayEntries } from "@/utils/day-editor/totals";
import { getMonthRole, isPioneerRole } from "@/utils/goals/roles";
import { listGroup, putRecord } from "@/utils/records/collections";

/** The last day of a month on which the previous month's report is offered. */
const LAST_DUE_DAY_OF_MONTH = 10;

/** The figures of a report that the user can set. */
export type ReportAnswers = Pick<SubmissionFigures, "hasParticipated" | "bibleStudies" | "comments">;

export type ReportStatus = "notSent" | "sent" | "changed";

/** A pioneer's whole hours, and the minutes carried between the months of one service year that report hours. */
export interface ReportedHours {
  hours: number;
  carriedMinutes: number;
  sourceMonth: MonthKey | undefined;
  remainderMinutes: number;
  targetMonth: MonthKey | undefined;
}

export interface SubmissionReport {
  figures: SubmissionFigures;
  totals: Totals;
  reportedHours: ReportedHours | undefined;
  status: ReportStatus;
  submission: MonthlyReport["submission"];
}

function getMonthlyReport(records: Records, month: MonthKey): MonthlyReport {
  return listGroup(records, "monthlyReports", month)[0] ?? { month, comments: "" };
}

/** Returns the answers that apply when the user has overridden none. */
export function deriveAnswers(records: Records, month: MonthKey): Omit<ReportAnswers, "comments"> {
  const entries = listGroup(records, "days", month);
  const studiedCallCount = new Set(listGroup(records, "studiedCalls", month).map(({ callId }) => callId)).size;
  return {
    hasParticipated: entries.some((entry) => hasNonZeroFigure({ ...entry, creditMinutes: 0 })),
    bibleStudies: Math.max(studiedCallCount, ...entries.map(({ studies }) => studies)),
  };
}

function calculateReportedHours(records: Records, month: MonthKey, fieldMinutes: number): ReportedHours | undefined {
  const pioneerMonths = listServiceYearMonths(month).filter((yearMonth) =>
    isPioneerRole(getMonthRole(records.settings.roleChanges, yearMonth).role),
  );
  const monthIndex = pioneerMonths.indexOf(month);
  if (monthIndex === -1) return undefined;

  const earlierMonths = pioneerMonths.slice(0, monthIndex);
  const carriedMinutes = splitMinutes(calculateTotals(listDayEntries(records, earlierMonths)).minutes).minutes;
  const { hours, minutes: remainderMinutes } = splitMinutes(carriedMinutes + fieldMinutes);
  return {
    hours,
    carriedMinutes,
    sourceMonth: earlierMonths.at(-1),
    remainderMinutes,
    targetMonth: pioneerMonths[monthIndex + 1],
  };
}

function getReportStatus(
  submission: MonthlyReport["submission"],
  figures: SubmissionFigures,
  totals: Totals,
): ReportStatus {
  if (!submission) return "notSent";
  return shallow(submission.figures, figures) && shallow(submission.totals, totals) ? "sent" : "changed";
}

export function buildSubmissionReport(records: Records, month: MonthKey): SubmissionReport {
  const { hasParticipated, bibleStudies, comments, submission } = getMonthlyReport(records, month);
  const derivedAnswers = deriveAnswers(records, month);
  const totals = calculateMonthTotals(records, month);
  const reportedHours = calculateReportedHours(records, month, totals.minutes);
  const figures: SubmissionFigures = {
    hasParticipated: hasParticipated ?? derivedAnswers.hasParticipated,
    bibleStudies: bibleStudies ?? derivedAnswers.bibleStudies,
    ...(reportedHours && { hours: reportedHours.hours, creditMinutes: totals.creditMinutes }),
    comments,
  };
  return { figures, totals, reportedHours, submission, status: getReportStatus(submission, figures, totals) };
}

export type ReportChanges = Partial<Omit<MonthlyReport, "month">>;

/** Returns the changes that store `answers`. An answer equal to the derived one keeps following the day entries. */
export function createAnswerChanges(records: Records, month: MonthKey, answers: ReportAnswers): ReportChanges {
  const { hasParticipated, bibleStudies } = deriveAnswers(records, month);
  return {
    hasParticipated: answers.hasParticipated === hasParticipated ? undefined : answers.hasParticipated,
    bibleStudies: answers.bibleStudies === bibleStudies ? undefined : answers.bibleStudies,
    comments: answers.comments,
  };
}

/** Returns the changes that mark the current figures of `month` as sent at `sentAt`. */
export function createSubmissionChanges(records: Records, month: MonthKey, sentAt: Date): ReportChanges {
  const { figures, totals } = buildSubmissionReport(records, month);
  return { submission: { sentAt: sentAt.toISOString(), figures, totals } };
}

/** Merges `changes` into the report of `month`. `inverseChanges` restores the fields that `changes` names. */
export function applyReportChanges(
  records: Records,
  month: MonthKey,
  changes: ReportChanges,
): { records: Records; inverseChanges: ReportChanges } {
  const report = getMonthlyReport(records, month);
  const fieldNames = Object.keys(changes) as (keyof ReportChanges)[];
  return {
    records: putRecord(records, "monthlyReports", { ...report, ...changes }),
    inverseChanges: Object.fromEntries(fieldNames.map((name) => [name, report[name]])),
  };
}

/** Returns the previous month during the first ten days of a month, if it has activity and its report is unsent. */
export function findDueReportMonth(records: Records, today: LocalDate): MonthKey | undefined {
  if (getDayOfMonth(today) > LAST_DUE_DAY_OF_MONTH) return undefined;
  const month = shiftMonth(getMonthKey(today), -1);
  const report = getMonthlyReport(records, month);
  const hasActivity = listGroup(records, "days", month).length > 0 || report.hasParticipated === true;
  return hasActivity && !report.submission ? month : undefined;
}
