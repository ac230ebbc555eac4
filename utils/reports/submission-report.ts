import { isEqual } from "es-toolkit/predicate/isEqual";

import type { MonthlyReport, SubmissionFigures } from "@/schemas/monthly-report";
import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { calculateMonthTotals } from "@/utils/day-editor/totals";
import { calculateReportedHours, type ReportedHours } from "@/utils/goals/carried-minutes";
import { listLabelledCredits } from "@/utils/records/credit-labels";
import { getMonthlyReport, type ReportChanges } from "@/utils/records/monthly-reports";

import { deriveBibleStudies, type BibleStudies } from "./bible-studies";

/** The figures of a report that the user can set. */
export type ReportAnswers = Pick<SubmissionFigures, "hasParticipated" | "bibleStudies" | "comments">;

export type ReportStatus = "notSent" | "sent" | "changed";

export interface SubmissionReport {
  month: MonthKey;
  figures: SubmissionFigures;
  reportedHours: ReportedHours | undefined;
  derivedStudies: BibleStudies;
  /** True when the report denies participation although it has studies or its month has activity. */
  isContradictory: boolean;
  status: ReportStatus;
  submission: MonthlyReport["submission"];
}

/** Returns whether `month` has any figure other than credit. */
function hasActivity(records: Records, month: MonthKey): boolean {
  const { creditMinutes: _creditMinutes, ...otherTotals } = calculateMonthTotals(records, month);
  return Object.values(otherTotals).some((total) => total > 0);
}

/**
 * Returns the number of Bible studies that applies without an override. Version 1.0 derived it by another rule, so a
 * report that it sent keeps the sent number until the month's total of studies changes.
 */
function getDefaultBibleStudies(records: Records, month: MonthKey, derivedStudies: BibleStudies): number {
  const { submission } = getMonthlyReport(records, month);
  return submission?.totals?.studies === calculateMonthTotals(records, month).studies
    ? submission.figures.bibleStudies
    : derivedStudies.count;
}

function buildCreditFigures(records: Records, month: MonthKey): Partial<SubmissionFigures> {
  const labelledCredits = listLabelledCredits(records, month);
  const { creditMinutes } = calculateMonthTotals(records, month);
  return labelledCredits.length > 0 ? { creditMinutes, labelledCredits } : { creditMinutes };
}

function getReportStatus(submission: MonthlyReport["submission"], figures: SubmissionFigures): ReportStatus {
  if (!submission) return "notSent";
  return isEqual(submission.figures, figures) ? "sent" : "changed";
}

export function buildSubmissionReport(records: Records, month: MonthKey): SubmissionReport {
  const { hasParticipated, bibleStudies, comments, submission } = getMonthlyReport(records, month);
  const isActive = hasActivity(records, month);
  const derivedStudies = deriveBibleStudies(records, month);
  const reportedHours = calculateReportedHours(records, month);
  const figures: SubmissionFigures = {
    hasParticipated: hasParticipated ?? isActive,
    bibleStudies: bibleStudies ?? getDefaultBibleStudies(records, month, derivedStudies),
    ...(reportedHours && { hours: reportedHours.hours, ...buildCreditFigures(records, month) }),
    comments,
  };
  return {
    month,
    figures,
    reportedHours,
    derivedStudies,
    isContradictory: !figures.hasParticipated && (isActive || figures.bibleStudies > 0),
    submission,
    status: getReportStatus(submission, figures),
  };
}

/** Returns the changes that store `answers`. An answer equal to the derived one keeps following the records. */
export function createAnswerChanges(records: Records, month: MonthKey, answers: Partial<ReportAnswers>): ReportChanges {
  const changes: ReportChanges = { ...answers };
  if (answers.hasParticipated === hasActivity(records, month)) changes.hasParticipated = undefined;
  const defaultBibleStudies = getDefaultBibleStudies(records, month, deriveBibleStudies(records, month));
  if (answers.bibleStudies === defaultBibleStudies) changes.bibleStudies = undefined;
  return changes;
}

/** Returns the changes that mark `figures` as sent at `sentAt`. They keep the `totals` of `previousSubmission`. */
export function createSubmissionChanges(
  figures: SubmissionFigures,
  sentAt: Date,
  previousSubmission?: MonthlyReport["submission"],
): ReportChanges {
  return { submission: { ...previousSubmission, sentAt: sentAt.toISOString(), figures }, isDismissed: undefined };
}
