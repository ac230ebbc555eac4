import { useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { deliverReport } from "@/services/report-delivery";
import type { ReportPeriod } from "@/types/report-period";
import { buildTotalsMessage } from "@/utils/reports/report-message";

/** Returns a function that passes the totals of `period` to another app. It marks no report as sent. */
export function useSendTotals(period: ReportPeriod): (channel: "mail" | "share") => Promise<void> {
  const translator = useTranslator();
  const context = useServiceContext();
  const showSnackbar = useShowSnackbar();

  return async (channel) => {
    const records = context.recordStore.getState();
    const message = buildTotalsMessage(translator, records, period);
    const result = await deliverReport(context, { channel, address: records.settings.reportRecipient }, message);
    if (!result.ok) showSnackbar({ message: translator.t("reports.shareFailed") });
  };
}
