import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { SharedText } from "@/types/adapters/sharing";
import type { Failure, Success, Undo, WriteFailure } from "@/types/result";
import { toDatedDelta, type DayEdit } from "@/utils/reports/report-edit";
import {
  applyReportChanges,
  createAnswerChanges,
  createSubmissionChanges,
  type ReportAnswers,
  type ReportChanges,
} from "@/utils/reports/submission-report";

import { adjustDays, type DayChangeResult } from "./days";
import type { ServiceContext } from "./service-context";

type ReportChangeResult = Success<{ undo: Undo }> | WriteFailure;
type DeliveryResult = Success | Failure<"shareUnavailable">;

/** Writes `edits` to their day entries in one commit. */
export function applyDayEdits(context: ServiceContext, edits: readonly DayEdit[]): Promise<DayChangeResult> {
  const records = context.recordStore.getState();
  const deltas = edits.map((edit) => toDatedDelta(records, edit));
  return adjustDays(context, deltas);
}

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
  answers: ReportAnswers,
): Promise<ReportChangeResult> {
  return updateReport(context, month, (records) => createAnswerChanges(records, month, answers));
}

export function setReportSent(context: ServiceContext, month: MonthKey, isSent: boolean): Promise<ReportChangeResult> {
  return updateReport(context, month, (records) =>
    isSent ? createSubmissionChanges(records, month, context.adapters.clock.getNow()) : { submission: undefined },
  );
}

/** Opens the share sheet. Success does not mean that the user sent `message`. */
export async function shareReport({ adapters }: ServiceContext, message: SharedText): Promise<DeliveryResult> {
  try {
    await adapters.sharing.shareText(message);
    return { ok: true };
  } catch {
    return { ok: false, reason: "shareUnavailable" };
  }
}

/** Opens a draft to the saved recipient, or the share sheet when the phone has no mail account. */
export async function mailReport(context: ServiceContext, message: SharedText): Promise<DeliveryResult> {
  const { reportRecipient } = context.recordStore.getState().settings;
  const recipients = reportRecipient ? [reportRecipient] : [];
  try {
    await context.adapters.mail.composeMail({ ...message, recipients, attachmentUris: [] });
    return { ok: true };
  } catch {
    return shareReport(context, message);
  }
}
