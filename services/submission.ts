import { clamp } from "es-toolkit/math/clamp";

import { MAX_COUNT } from "@/schemas/limits";
import type { SubmissionFigures } from "@/schemas/monthly-report";
import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Success, Undo, WriteFailure } from "@/types/result";
import { getMonthKey, toLocalDate } from "@/utils/common/local-date";
import { applyReportChanges, getMonthlyReport, type ReportChanges } from "@/utils/records/monthly-reports";
import { findFirstUseMonth } from "@/utils/reports/due-report";
import {
  buildSubmissionReport,
  createAnswerChanges,
  createSubmissionChanges,
  type ReportAnswers,
} from "@/utils/reports/submission-report";

import type { ServiceContext } from "./service-context";

type ReportChangeResult = Success<{ undo: Undo }> | WriteFailure;

async function updateReport(
  context: ServiceContext,
  month: MonthKey,
  createChanges: (records: Records) => ReportChanges,
): Promise<ReportChangeResult> {
  const result = await context.recordStore.commitChange((records) => ({
    ok: true as const,
    ...applyReportChanges(records, month, createChanges(records)),
  }));
  return result.ok ? { ok: true, undo: () => updateReport(context, month, () => result.inverseChanges) } : result;
}

export function saveReportAnswers(
  context: ServiceContext,
  month: MonthKey,
  answers: Partial<ReportAnswers>,
): Promise<ReportChangeResult> {
  return updateReport(context, month, (records) => createAnswerChanges(records, month, answers));
}

/** Adds `difference` to the stored number, so that each of several quick taps counts. */
export function adjustBibleStudies(
  context: ServiceContext,
  month: MonthKey,
  difference: number,
): Promise<ReportChangeResult> {
  return updateReport(context, month, (records) => {
    const bibleStudies = clamp(buildSubmissionReport(records, month).figures.bibleStudies + difference, 0, MAX_COUNT);
    return createAnswerChanges(records, month, { bibleStudies });
  });
}

/** Records `figures` as submitted. They are a parameter because the month can change while the message is open. */
export function markReportSent(
  context: ServiceContext,
  month: MonthKey,
  figures: SubmissionFigures,
): Promise<ReportChangeResult> {
  return updateReport(context, month, (records) =>
    createSubmissionChanges(figures, context.adapters.clock.getNow(), getMonthlyReport(records, month).submission),
  );
}

export function markReportNotSent(context: ServiceContext, month: MonthKey): Promise<ReportChangeResult> {
  return updateReport(context, month, () => ({ submission: undefined }));
}

export function dismissReport(context: ServiceContext, month: MonthKey): Promise<ReportChangeResult> {
  return updateReport(context, month, () => ({ isDismissed: true }));
}

/** Stores the current month as that of the first use, unless the records show one that is no later. */
export async function recordFirstUse({ adapters, recordStore }: ServiceContext): Promise<void> {
  const month = getMonthKey(toLocalDate(adapters.clock.getNow()));
  await recordStore.commitChange(
    (records) => {
      const knownMonth = findFirstUseMonth(records);
      if (knownMonth && knownMonth <= month) return { ok: false, reason: "alreadyKnown" };
      return { ok: true, records: { ...records, settings: { ...records.settings, firstUseMonth: month } } };
    },
    { isBackground: true },
  );
}
