import { MINUTES_PER_HOUR } from "@/schemas/limits";
import type { SubmissionFigures } from "@/schemas/monthly-report";
import type { MonthKey } from "@/schemas/primitives";
import { formatDuration } from "@/utils/common/duration";
import { getServiceYearBounds } from "@/utils/common/report-period";
import type { Translator } from "@/utils/common/translator";

import type { SubmissionReport, ReportedHours } from "./submission-report";

export function formatYesNo({ t }: Translator, value: boolean): string {
  return value ? t("reports.submission.yes") : t("reports.submission.no");
}

interface SubmissionLine {
  name: Exclude<keyof SubmissionFigures, "comments" | "labelledCredits">;
  text: string;
}

/** Returns the formatted figures that a report shows, in order. */
export function listSubmissionLines(translator: Translator, figures: SubmissionFigures): SubmissionLine[] {
  const { hasParticipated, bibleStudies, hours, creditMinutes = 0 } = figures;
  const lines: SubmissionLine[] = [
    { name: "hasParticipated", text: formatYesNo(translator, hasParticipated) },
    { name: "bibleStudies", text: String(bibleStudies) },
  ];
  if (hours !== undefined) lines.push({ name: "hours", text: String(hours) });
  if (creditMinutes > 0) {
    const creditHours = creditMinutes / MINUTES_PER_HOUR;
    const text = Number.isInteger(creditHours) ? String(creditHours) : formatDuration(creditMinutes);
    lines.push({ name: "creditMinutes", text });
  }
  return lines;
}

/** Returns a phrase for the minutes carried into `month` and one for its remainder, omitting an amount of 0. */
function describeCarriedMinutes(
  { t, formatMonth }: Translator,
  month: MonthKey,
  { carriedMinutes, sourceMonth, remainderMinutes, targetMonth }: ReportedHours,
): string[] {
  const phrases: string[] = [];
  if (sourceMonth && carriedMinutes > 0) {
    phrases.push(t("reports.carry.from", { count: carriedMinutes, month: formatMonth(sourceMonth, "month") }));
  }
  if (remainderMinutes === 0) return phrases;
  if (targetMonth) {
    phrases.push(t("reports.carry.to", { count: remainderMinutes, month: formatMonth(targetMonth, "month") }));
  } else if (month === getServiceYearBounds(month).lastMonth) {
    phrases.push(t("reports.carry.yearEnd", { count: remainderMinutes }));
  } else {
    phrases.push(t("reports.carry.pending", { count: remainderMinutes }));
  }
  return phrases;
}

/** Returns the remarks under a report's figures: its carried minutes, its comments and when it was sent. */
export function listSubmissionNotes(translator: Translator, month: MonthKey, report: SubmissionReport): string[] {
  const { t, formatInstant } = translator;
  const { figures, reportedHours, status, submission } = report;
  const notes: string[] = [];
  const carryPhrases = reportedHours ? describeCarriedMinutes(translator, month, reportedHours) : [];
  if (carryPhrases.length > 0) notes.push(carryPhrases.join(" · "));
  if (figures.comments) notes.push(t("reports.message.comments", { value: figures.comments }));
  if (!submission) return notes;

  const date = formatInstant(new Date(submission.sentAt));
  if (status === "sent") return [...notes, t("reports.submission.sentAt", { date })];
  const sentFigures = listSubmissionLines(translator, submission.figures).map(({ name, text }) =>
    t("reports.labelledValue", { label: t(`reports.submission.${name}`), value: text }),
  );
  return [...notes, t("reports.submission.sentFigures", { date, figures: sentFigures.join(" · ") })];
}
