import { useConfirm } from "@/components/ui/use-confirm";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { mailReport, setReportSent, shareReport } from "@/services/reports";
import type { ReportPeriod } from "@/types/report-period";
import { getMonthKey } from "@/utils/common/local-date";
import { buildReportMessage } from "@/utils/reports/report-message";
import { buildSubmissionReport } from "@/utils/reports/submission-report";

type DeliveryChannel = "mail" | "share";

/** Returns a function that marks the report of `month` as sent or not sent, and offers Undo. */
export function useMarkReport(month: MonthKey): (isSent: boolean) => Promise<void> {
  const { t } = useTranslator();
  const context = useServiceContext();
  const showSnackbar = useShowSnackbar();
  return async (isSent: boolean) => {
    const result = await setReportSent(context, month, isSent);
    const message = isSent ? t("reports.submission.markedSent") : t("reports.submission.markedNotSent");
    if (result.ok) showSnackbar({ message, undo: result.undo });
  };
}

/**
 * Returns a function that passes the report of `period` to another app. The system does not tell whether the
 * message was sent, so for a month the user is asked afterwards.
 */
export function useDeliverReport(period: ReportPeriod): (channel: DeliveryChannel) => Promise<void> {
  const translator = useTranslator();
  const { t, formatMonth } = translator;
  const context = useServiceContext();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();
  const month = getMonthKey(period.date);
  const markReport = useMarkReport(month);

  return async (channel: DeliveryChannel) => {
    const records = context.recordStore.getState();
    const message = buildReportMessage(translator, records, period);
    const result = await (channel === "mail" ? mailReport(context, message) : shareReport(context, message));
    if (!result.ok) {
      showSnackbar({ message: t("reports.shareFailed") });
    } else if (period.unit === "month" && buildSubmissionReport(records, month).status !== "sent") {
      const isSent = await confirm({
        title: t("reports.submission.confirmTitle"),
        message: t("reports.submission.confirmMessage", { month: formatMonth(month, "monthYear") }),
        confirmLabel: t("reports.submission.markSent"),
        cancelLabel: t("reports.submission.confirmCancel"),
      });
      if (isSent) await markReport(true);
    }
  };
}
