import { MINUTES_PER_HOUR } from "@/schemas/limits";
import type { LabelledCredit, SubmissionFigures } from "@/schemas/monthly-report";
import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { getCallTitle } from "@/utils/calls/call-text";
import { formatDuration } from "@/utils/common/duration";
import { shiftMonth } from "@/utils/common/local-date";
import { getServiceYearBounds } from "@/utils/common/report-period";
import type { Translator } from "@/utils/common/translator";
import { describeDuration } from "@/utils/day-editor/day-text";
import { findActiveCalls } from "@/utils/records/call-records";

import { buildSubmissionReport, type SubmissionReport } from "./submission-report";

interface SubmissionLine {
  name: Exclude<keyof SubmissionFigures, "comments" | "labelledCredits">;
  text: string;
}

/** Formats whole hours as "8", and other durations as "8:30". */
export function formatCredit(creditMinutes: number): string {
  const creditHours = creditMinutes / MINUTES_PER_HOUR;
  return Number.isInteger(creditHours) ? String(creditHours) : formatDuration(creditMinutes);
}

/** Returns the formatted figures that a report shows, in order. */
export function listSubmissionLines({ t }: Translator, figures: SubmissionFigures): SubmissionLine[] {
  const { hasParticipated, bibleStudies, hours, creditMinutes = 0 } = figures;
  const lines: SubmissionLine[] = [
    { name: "hasParticipated", text: hasParticipated ? t("reports.submission.yes") : t("reports.submission.no") },
    { name: "bibleStudies", text: String(bibleStudies) },
  ];
  if (hours !== undefined) lines.push({ name: "hours", text: String(hours) });
  if (creditMinutes > 0) lines.push({ name: "creditMinutes", text: formatCredit(creditMinutes) });
  return lines;
}

/** Returns a phrase such as "LDC 8 hours, Bethel 4 hours". */
export function describeLabelledCredits(translator: Translator, credits: readonly LabelledCredit[] = []): string {
  return credits.map(({ label, minutes }) => `${label} ${describeDuration(translator, minutes)}`).join(", ");
}

/** Returns the comments to submit: the labelled credit, then the user's own text. */
export function describeComments(translator: Translator, { labelledCredits, comments }: SubmissionFigures): string {
  return [describeLabelledCredits(translator, labelledCredits), comments].filter(Boolean).join(". ");
}

/** Returns a phrase such as "2 in January" about the month before `month`, or "" when that had no Bible study. */
function describePreviousStudies({ t, formatMonth }: Translator, records: Records, month: MonthKey): string {
  const previousMonth = shiftMonth(month, -1);
  const { bibleStudies } = buildSubmissionReport(records, previousMonth).figures;
  if (bibleStudies === 0) return "";
  return t("submission.students.previousMonth", { number: bibleStudies, month: formatMonth(previousMonth, "month") });
}

/**
 * Returns the students' names, and says when their number is an estimate or was changed by hand. For a month without
 * recorded studies, whose number starts at 0, it gives the previous month's number.
 */
export function describeStudents(
  translator: Translator,
  records: Records,
  { month, figures, derivedStudies }: SubmissionReport,
): string {
  const { t } = translator;
  if (derivedStudies.count === 0) return describePreviousStudies(translator, records, month);
  const names = findActiveCalls(records, derivedStudies.callIds).map((call) => getCallTitle(translator, call));
  const nameList =
    names.length > 1
      ? t("submission.students.list", { names: names.slice(0, -1).join(", "), lastName: names.at(-1) })
      : names.join("");
  if (figures.bibleStudies !== derivedStudies.count) return nameList && t("submission.students.recorded", { nameList });
  return [nameList, derivedStudies.isEstimate && t("submission.students.estimate")].filter(Boolean).join(" · ");
}

/** Describes the minutes carried into the report's month and its remainder, omitting an amount of 0. */
export function describeCarriedMinutes(
  { t, formatMonth }: Translator,
  { month, reportedHours }: SubmissionReport,
): string {
  if (!reportedHours) return "";
  const { carriedMinutes, sourceMonth, remainderMinutes, targetMonth } = reportedHours;
  const phrases: string[] = [];
  if (sourceMonth && carriedMinutes > 0) {
    phrases.push(t("reports.carry.from", { count: carriedMinutes, month: formatMonth(sourceMonth, "month") }));
  }
  if (remainderMinutes > 0 && targetMonth) {
    phrases.push(t("reports.carry.to", { count: remainderMinutes, month: formatMonth(targetMonth, "month") }));
  } else if (remainderMinutes > 0) {
    const isYearEnd = month === getServiceYearBounds(month).lastMonth;
    phrases.push(t(isYearEnd ? "reports.carry.yearEnd" : "reports.carry.pending", { count: remainderMinutes }));
  }
  return phrases.join(" · ");
}

/** Says when the report was sent and, if it has changed since, with which figures. It is empty for an unsent one. */
export function describeSubmission(translator: Translator, { status, submission }: SubmissionReport): string {
  if (!submission) return "";
  const { t, formatInstant } = translator;
  const date = formatInstant(new Date(submission.sentAt));
  if (status === "sent") return t("reports.submission.sentAt", { date });
  const sentFigures = listSubmissionLines(translator, submission.figures).map(({ name, text }) =>
    t("reports.labelledValue", { label: t(`reports.submission.${name}`), value: text }),
  );
  return t("reports.submission.sentFigures", { date, figures: sentFigures.join(" · ") });
}
