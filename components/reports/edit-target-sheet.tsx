import { useState, type ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { PLACEMENT_KINDS, type PlacementKind } from "@/schemas/publication";
import type { ReportPeriod } from "@/types/report-period";
import { getMonthKey } from "@/utils/common/local-date";
import { getMonthPeriod, listPeriodMonths } from "@/utils/common/report-period";
import {
  canApplyDifference,
  distributeDecrease,
  listMonthTargets,
  listTotalFigures,
  type FigureEdit,
  type TotalEdit,
} from "@/utils/reports/report-edit";
import { describeDifference, describePeriod } from "@/utils/reports/report-text";

import { DayTargets, DistributionPreview } from "./day-targets";
import { KindTargets, MonthTargets } from "./edit-targets";
import { useSaveEdits } from "./use-save-edits";

interface EditTargetSheetProps {
  period: ReportPeriod;
  edit: TotalEdit;
  onSaved: () => void;
}

/**
 * Asks, in turn, for the month, the placement kind and the day that `edit` leaves open, then saves it.
 * A decrease that no single kind or day can take is previewed and taken from several.
 */
export function EditTargetSheet({ period, edit, onSaved }: EditTargetSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  // A snapshot, so that the saved edit does not change the sheet during its exit animation.
  const [records] = useState(context.recordStore.getState);
  const closeSheet = useCloseSheet();
  const saveEdits = useSaveEdits();
  const [selectedMonth, setSelectedMonth] = useState<MonthKey>();
  const [selectedKind, setSelectedKind] = useState<PlacementKind>();

  async function submitEdits(edits: readonly FigureEdit[]): Promise<void> {
    if (await saveEdits(edits)) onSaved();
    closeSheet();
  }

  const { totalName, difference } = edit;
  const figures = selectedKind ? [selectedKind] : listTotalFigures(totalName);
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

  if (targetPeriod.unit === "year") {
    const months = listPeriodMonths(period);
    const availableMonths = months.filter((month) =>
      canApplyDifference(records, listMonthTargets(month), figures, difference),
    );
    if (availableMonths.length === 0) {
      const closeButton = <Button label={t("common.close")} variant="tonal" isFlexible onPress={closeSheet} />;
      return (
        <Sheet title={t("reports.edit.rejectedTitle")} subtitle={subtitle} footer={closeButton}>
          <Banner tone="error" message={t("reports.edit.noMonthFits")} />
        </Sheet>
      );
    }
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
  const targets = period.unit === "day" ? [{ date: period.date }] : listMonthTargets(month);
  const figure = totalName === "placements" ? selectedKind : totalName;

  if (!figure && PLACEMENT_KINDS.some((kind) => canApplyDifference(records, targets, [kind], difference))) {
    const selectKind = (kind: PlacementKind): unknown =>
      period.unit === "day" ? submitEdits([{ date: period.date, figure: kind, difference }]) : setSelectedKind(kind);
    return (
      <Sheet title={t("reports.edit.whichKind")} subtitle={subtitle} footer={backButton}>
        <KindTargets records={records} targets={targets} edit={edit} onSelect={selectKind} />
      </Sheet>
    );
  }

  if (figure && targets.some((target) => canApplyDifference(records, [target], figures, difference))) {
    return (
      <Sheet title={t("reports.edit.whichDay")} subtitle={subtitle} footer={backButton}>
        <DayTargets
          records={records}
          month={month}
          figure={figure}
          difference={difference}
          onSelect={(target) => submitEdits([{ ...target, figure, difference }])}
        />
      </Sheet>
    );
  }

  const edits = distributeDecrease(records, targets, figures, -difference);
  const footer = (
    <>
      {backButton}
      <Button
        label={t("reports.edit.decreaseAction")}
        isFlexible
        onPress={() => submitEdits(edits)}
        testID="distribution-confirm"
      />
    </>
  );
  return (
    <Sheet title={t("reports.edit.decreaseTitle")} subtitle={subtitle} footer={footer}>
      <Banner tone="accent" message={figure ? t("reports.edit.severalDays") : t("reports.edit.severalKinds")} />
      <DistributionPreview month={month} totalName={totalName} edits={edits} />
    </Sheet>
  );
}
