import type { Records } from "@/schemas/records";
import type { SharedText } from "@/types/adapters/sharing";
import type { ReportPeriod } from "@/types/report-period";
import { formatDuration } from "@/utils/common/duration";
import { getMonthPeriod } from "@/utils/common/report-period";
import { toSingleLine } from "@/utils/common/single-line";
import type { Translator } from "@/utils/common/translator";
import { calculatePeriodTotals } from "@/utils/day-editor/totals";
import { getMonthRole, isPioneerRole } from "@/utils/goals/roles";

import type { TotalName } from "./report-edit";
import { describePeriod, formatFigure } from "./report-text";
import type { SubmissionReport } from "./submission-report";
import { describeComments, listSubmissionLines } from "./submission-text";

function buildMessage({ t }: Translator, { settings }: Records, title: string, lines: readonly string[]): SharedText {
  // Version 1.0 stored a pasted name with its line breaks.
  const name = toSingleLine(settings.publisherName);
  const headerLines = name ? [title, t("reports.message.name", { value: name })] : [title];
  return { subject: name ? `${title} (${name})` : title, body: [...headerLines, "", ...lines].join("\n") };
}

/** Returns the report to submit as plain text. It holds only the lines that the report's sheet shows. */
export function buildSubmissionMessage(
  translator: Translator,
  records: Records,
  { month, figures }: SubmissionReport,
): SharedText {
  const { t } = translator;
  const { role } = getMonthRole(records.settings.roleChanges, month);
  const comments = describeComments(translator, figures);
  const lines: string[] = listSubmissionLines(translator, figures).map(({ name, text }) =>
    t(`reports.message.${name}`, { value: text }),
  );
  if (isPioneerRole(role)) lines.unshift(t(`goals.role.${role}`));
  if (comments) lines.push(t("reports.message.comments", { value: comments }));
  const title = t("reports.message.title", { period: describePeriod(translator, getMonthPeriod(month)) });
  return buildMessage(translator, records, title, lines);
}

/** Returns the totals of `period` as plain text. */
export function buildTotalsMessage(translator: Translator, records: Records, period: ReportPeriod): SharedText {
  const { t } = translator;
  const totals = calculatePeriodTotals(records, period);
  const formatTotal = (name: TotalName): string =>
    t("reports.labelledValue", { label: t(`figures.name.${name}`), value: formatFigure(name, totals[name]) });
  const totalWithCredit = formatDuration(totals.minutes + totals.creditMinutes);
  const title = t("reports.message.totalsTitle", { period: describePeriod(translator, period) });
  return buildMessage(translator, records, title, [
    formatTotal("minutes"),
    formatTotal("creditMinutes"),
    t("reports.labelledValue", { label: t("reports.totalWithCredit"), value: totalWithCredit }),
    formatTotal("placements"),
    formatTotal("videos"),
    formatTotal("returnVisits"),
    formatTotal("studies"),
  ]);
}
