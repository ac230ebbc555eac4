import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { FormSheet } from "@/components/ui/form-sheet";
import { useCloseSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";
import { saveMonthTotals } from "@/services/reports";
import { getMonthKey } from "@/utils/common/local-date";
import { listServiceYearMonths } from "@/utils/common/report-period";
import { describePeriod } from "@/utils/reports/report-text";

import { MonthTotalsTable } from "./month-totals-table";
import { useMonthTotalsForm } from "./use-month-totals-form";

/** Enters the totals of the months so far of the service year that contains `date`. */
export function EarlierMonthsSheet({ date }: { date: LocalDate }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const form = useMonthTotalsForm(
    listServiceYearMonths(getMonthKey(date)).filter((month) => month <= getMonthKey(today)),
  );

  async function submitForm(): Promise<void> {
    const edits = form.validateEdits();
    if (!edits) return;
    if (edits.length === 0) return closeSheet();
    const result = await saveMonthTotals(context, edits);
    if (!result.ok) return;
    closeSheet();
    showSnackbar({ message: t("reports.earlierMonths.saved", { count: edits.length }), undo: result.undo });
  }

  return (
    <FormSheet
      title={t("reports.earlierMonths.title")}
      subtitle={describePeriod(translator, { unit: "year", date })}
      hasUnsavedChanges={form.isDirty}
      onSave={submitForm}
    >
      <AppText variant="secondary" color="textSecondary">
        {t("reports.earlierMonths.hint")}
      </AppText>
      <MonthTotalsTable form={form} />
    </FormSheet>
  );
}
