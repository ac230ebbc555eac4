import { useState, type ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import type { PlacementKind } from "@/schemas/publication";
import type { ReportPeriod } from "@/types/report-period";
import { getMonthKey, listMonthDates } from "@/utils/common/local-date";
import { getMonthPeriod, listPeriodMonths } from "@/utils/common/report-period";
import { canApplyFigureEdit, canApplyTotalEdit, distributeEdit, type TotalEdit } from "@/utils/reports/report-edit";
import { describeDifference, describePeriod } from "@/utils/reports/report-text";

import { DayTargets, DistributionPreview } from "./day-targets";
import { KindTargets, MonthTargets } from "./edit-targets";
import { useSaveDayEdits } from "./use-save-day-edits";

interface EditTargetSheetProps {
  period: ReportPeriod;
  edit: TotalEdit;
  onDone: () => void;
}

/** Asks, in turn, for the month, the placement kind and the day that `edit` leaves open, then saves it. */
export function EditTargetSheet({ period, edit, onDone }: EditTargetSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  // A snapshot, so that the saved edit does not change the sheet during its exit animation.
  const [records] = useState(useServiceContext().recordStore.getState);
  const closeSheet = useCloseSheet();
  const saveDayEdits = useSaveDayEdits(() => {
    closeSheet();
    onDone();
  });
  const [selectedMonth, setSelectedMonth] = useState<MonthKey>();
  const [selectedKind, setSelectedKind] = useState<PlacementKind>();

  const { totalName, difference } = edit;
  const targetPeriod = selectedMonth ? getMonthPeriod(selectedMonth) : period;
  const subtitle = [
    describeDifference(translator, selectedKind ?? totalName, difference),
    describePeriod(translator, targetPeriod),
  ].join(" · ");
  const backButton = (selectedKind ?? selectedMonth) !== undefined && (
    <Button
      label={t("common.back")}
      variant="tonal"
      icon="chevron-left"
      onPress={() => (selectedKind ? setSelectedKind(undefined) : setSelectedMonth(undefined))}
      testID="edit-target-back"
    />
  );

  const renderRejection = (message: string): ReactElement => (
    <Sheet
      title={t("reports.edit.rejectedTitle")}
      subtitle={subtitle}
      footer={<Button label={t("common.close")} variant="tonal" isFlexible onPress={closeSheet} />}
    >
      <Banner tone="error" message={message} />
    </Sheet>
  );

  if (targetPeriod.unit === "year") {
    const months = listPeriodMonths(period);
    const availableMonths = months.filter((month) => canApplyTotalEdit(records, listMonthDates(month), edit));
    if (availableMonths.length === 0) return renderRejection(t("reports.edit.noMonthFits"));
    return (
      <Sheet title={t("reports.edit.whichMonth")} subtitle={subtitle}>
        <MonthTargets
          records={records}
          months={months}
          availableMonths={availableMonths}
          edit={edit}
          onSelect={setSelectedMonth}
        />
      </Sheet>
    );
  }

  const month = getMonthKey(targetPeriod.date);
  const dates = period.unit === "day" ? [period.date] : listMonthDates(month);
  const figure = totalName === "placements" ? selectedKind : totalName;
  if (!figure) {
    if (!canApplyTotalEdit(records, dates, edit)) return renderRejection(t("reports.edit.noKindFits"));
    const selectKind = (kind: PlacementKind): unknown =>
      period.unit === "day" ? saveDayEdits([{ date: period.date, figure: kind, difference }]) : setSelectedKind(kind);
    return (
      <Sheet title={t("reports.edit.whichKind")} subtitle={subtitle} footer={backButton}>
        <KindTargets records={records} dates={dates} edit={edit} onSelect={selectKind} />
      </Sheet>
    );
  }

  const figureEdit = { figure, difference };
  const availableDates = dates.filter((date) => canApplyFigureEdit(records, [date], figureEdit));
  const dayEdits = availableDates.length === 0 ? distributeEdit(records, dates, figureEdit, today) : undefined;
  if (dayEdits) {
    const footer = (
      <>
        {backButton}
        <Button
          label={t("reports.edit.spreadAction", { count: dayEdits.length })}
          isFlexible
          onPress={() => saveDayEdits(dayEdits)}
          testID="distribution-confirm"
        />
      </>
    );
    return (
      <Sheet title={t("reports.edit.spreadTitle")} subtitle={subtitle} footer={footer}>
        <Banner tone="accent" message={t("reports.edit.spreadMessage")} />
        <DistributionPreview month={month} dayEdits={dayEdits} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t("reports.edit.whichDay")} subtitle={subtitle} footer={backButton}>
      <DayTargets
        records={records}
        month={month}
        figure={figure}
        availableDates={availableDates}
        onSelect={(date) => saveDayEdits([{ ...figureEdit, date }])}
      />
      {availableDates.length < dates.length && (
        <Banner tone="neutral" message={t("reports.edit.someDaysUnavailable")} />
      )}
    </Sheet>
  );
}
