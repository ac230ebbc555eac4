import type { Totals } from "@/schemas/monthly-report";
import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { SharedText } from "@/types/adapters/sharing";
import type { ReportPeriod } from "@/types/report-period";
import { formatDuration } from "@/utils/common/duration";
import { getMonthKey } from "@/utils/common/local-date";
import type { Translator } from "@/utils/common/translator";
import { calculatePeriodTotals } from "@/utils/day-editor/totals";
import { getMonthRole, isPioneerRole } from "@/utils/goals/roles";

import type { TotalName } from "./report-edit";
import { describePeriod, formatFigure } from "./report-text";
import { buildSubmissionReport } from "./submission-report";
import { listSubmissionLines } from "./submission-text";

function buildSubmissionSection(translator: Translator, records: Records, month: MonthKey): string[] {
  const { t } = translator;
  const { figures } = buildSubmissionReport(records, month);
  const { role } = getMonthRole(records.settings.roleChanges, month);
  const lines: string[] = listSubmissionLines(translator, figures).map(({ name, text }) =>
    t(`reports.message.${name}`, { value: text }),
  );
  if (isPioneerRole(role)) lines.unshift(t(`goals.role.${role}`));
  if (figures.comments) lines.push(t("reports.message.comments", { value: figures.comments }));
  return lines;
}

function buildTotalsSection({ t }: Translator, totals: Totals): string[] {
  const formatTotal = (name: TotalName): string =>
    t("reports.labelledValue", { label: t(`figures.name.${name}`), value: formatFigure(name, totals[name]) });
  const totalWithCredit = formatDuration(totals.minutes + totals.creditMinutes);
  return [
    t("reports.message.totals"),
    formatTotal("minutes"),
    formatTotal("creditMinutes"),
    t("reports.labelledValue", { label: t("reports.totalWithCredit"), value: totalWithCredit }),
    formatTotal("placements"),
    formatTotal("videos"),
    formatTotal("returnVisits"),
    formatTotal("studies"),
  ];
}

/** Returns the report of `period` as plain text. That of a month has the submission lines before the totals. */
export function buildReportMessage(translator: Translator, records: Records, period: ReportPeriod): SharedText {
  const { t } = translator;
  const name = records.settings.publisherName;
  const title = t("reports.message.title", { period: describePeriod(translator, period) });
  const sections: string[][] = [name ? [title, t("reports.message.name", { value: name })] : [title]];
  if (period.unit === "month") sections.push(buildSubmissionSection(translator, records, getMonthKey(period.date)));
  sections.push(buildTotalsSection(translator, calculatePeriodTotals(records, period)));
  return {
    subject: name ? `${title} (${name})` : title,
    body: sections.map((lines) => lines.join("\n")).join("\n\n"),
  };
}
