import { useConfirm } from "@/components/ui/use-confirm";
import { useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { deliverReport } from "@/services/report-delivery";
import { markReportNotSent, markReportSent } from "@/services/submission";
import { getMonthKey } from "@/utils/common/local-date";
import { getReportDestination, type ReportDestination } from "@/utils/reports/report-destination";
import { buildSubmissionMessage } from "@/utils/reports/report-message";
import { buildSubmissionReport, type SubmissionReport } from "@/utils/reports/submission-report";

import { DestinationSheet } from "./destination-sheet";

/** Returns a function that resolves to true when `month` has ended, or the user hands it in regardless. */
function useConfirmUnfinishedMonth(month: MonthKey): () => Promise<boolean> {
  const { t, formatMonth } = useTranslator();
  const confirm = useConfirm();
  const today = useToday();
  return async () =>
    month < getMonthKey(today) ||
    confirm({
      title: t("submission.unfinished.title", { month: formatMonth(month, "monthYear") }),
      message: t("submission.unfinished.message"),
      confirmLabel: t("submission.unfinished.confirm"),
    });
}

/** Returns a function that records `report` as sent, calls `onMarked` and offers Undo. */
function useMarkSent(onMarked?: () => void): (report: SubmissionReport) => Promise<void> {
  const { t } = useTranslator();
  const context = useServiceContext();
  const showSnackbar = useShowSnackbar();
  return async ({ month, figures }) => {
    const result = await markReportSent(context, month, figures);
    if (!result.ok) return;
    onMarked?.();
    showSnackbar({ message: t("reports.submission.markedSent"), undo: result.undo });
  };
}

/** Returns a function that resolves to the saved destination. It first asks when that or the user's name is missing. */
function useRequestDestination(): () => Promise<ReportDestination | undefined> {
  const { recordStore } = useServiceContext();
  const openSheet = useOpenSheet();
  const getDestination = (): ReportDestination | undefined => getReportDestination(recordStore.getState().settings);
  return async () => {
    if (getDestination() && recordStore.getState().settings.publisherName) return getDestination();
    return new Promise((resolve) => {
      openSheet(<DestinationSheet onSend={() => resolve(getDestination())} />, () => resolve(undefined));
    });
  };
}

/** Returns a function that marks the report of `month` as sent or, if it is, as not sent. */
export function useToggleReportSent(month: MonthKey, onMarked?: () => void): () => Promise<void> {
  const { t } = useTranslator();
  const context = useServiceContext();
  const showSnackbar = useShowSnackbar();
  const confirmUnfinishedMonth = useConfirmUnfinishedMonth(month);
  const markSent = useMarkSent(onMarked);
  return async () => {
    const report = buildSubmissionReport(context.recordStore.getState(), month);
    if (report.status === "sent") {
      const result = await markReportNotSent(context, month);
      if (!result.ok) return;
      onMarked?.();
      showSnackbar({ message: t("reports.submission.markedNotSent"), undo: result.undo });
    } else if (await confirmUnfinishedMonth()) {
      await markSent(report);
    }
  };
}

/**
 * Returns a function that opens the report of `month` in the user's messaging app. Where the system does not tell
 * whether the message was sent, it asks her afterwards.
 */
export function useSendReport(month: MonthKey, onMarked?: () => void): () => Promise<void> {
  const translator = useTranslator();
  const { t, formatMonth } = translator;
  const context = useServiceContext();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();
  const confirmUnfinishedMonth = useConfirmUnfinishedMonth(month);
  const requestDestination = useRequestDestination();
  const markSent = useMarkSent(onMarked);

  const confirmNotShared = (): Promise<boolean> =>
    confirm({
      title: t("submission.notShared.title"),
      message: t("submission.notShared.message"),
      confirmLabel: t("submission.notShared.confirm"),
    });
  const confirmSent = (): Promise<boolean> =>
    confirm({
      title: t("reports.submission.confirmTitle"),
      message: t("reports.submission.confirmMessage", { month: formatMonth(month, "monthYear") }),
      confirmLabel: t("reports.submission.markSent"),
      cancelLabel: t("reports.submission.confirmCancel"),
    });

  return async () => {
    const report = buildSubmissionReport(context.recordStore.getState(), month);
    if (!(await confirmUnfinishedMonth())) return;
    if (report.isContradictory && !(await confirmNotShared())) return;
    const destination = await requestDestination();
    if (!destination) return;

    const message = buildSubmissionMessage(translator, context.recordStore.getState(), report);
    const result = await deliverReport(context, destination, message);
    if (!result.ok) {
      showSnackbar({ message: t("reports.shareFailed") });
    } else if (result.outcome === "sent" || (result.outcome === "unknown" && (await confirmSent()))) {
      await markSent(report);
    }
  };
}
