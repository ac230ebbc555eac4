import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { PUBLICATION_ICONS } from "@/components/publications/publication-icons";
import { Banner } from "@/components/ui/banner";
import { RuledList } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import { PLACEMENT_KINDS, type PlacementKind } from "@/schemas/publication";
import type { Records } from "@/schemas/records";
import { capitalizeFirstLetter } from "@/utils/formatter";
import { listMonthDates } from "@/utils/local-date";
import { getMonthRecords } from "@/utils/month-records";
import { canApplyFigureEdit, canApplyTotalEdit, getFigureValue, type TotalEdit } from "@/utils/report-edit";
import { describeFigureValue, formatFigure } from "@/utils/report-text";
import { sumValues } from "@/utils/sum-values";
import { calculateMonthTotals } from "@/utils/totals";

import { TargetCell } from "./target-cell";

interface TargetsProps<Target> {
  records: Records;
  edit: TotalEdit;
  onSelect: (target: Target) => void;
}

/** `months` with their totals. Those that cannot take `edit` are disabled. */
export function MonthTargets({
  records,
  months,
  edit,
  onSelect,
}: TargetsProps<MonthKey> & { months: readonly MonthKey[] }): ReactElement {
  const translator = useTranslator();
  const { t, formatMonth } = translator;
  const availableMonths = months.filter((month) => canApplyTotalEdit(records, listMonthDates(month), edit));
  if (availableMonths.length === 0) return <Banner tone="error" message={t("reports.edit.noMonthFits")} />;
  return (
    <Row isWrapping>
      {months.map((month) => {
        const total = calculateMonthTotals(getMonthRecords(records, month))[edit.totalName];
        const isAvailable = availableMonths.includes(month);
        return (
          <Touchable
            key={month}
            label={`${formatMonth(month, "monthYear")}, ${describeFigureValue(translator, edit.totalName, total)}`}
            disabled={!isAvailable}
            onPress={() => onSelect(month)}
            testID={`edit-month-${month}`}
            style={styles.month}
          >
            <TargetCell
              title={capitalizeFirstLetter(formatMonth(month, "shortMonth"))}
              value={total > 0 ? formatFigure(edit.totalName, total) : undefined}
              isHighlighted={isAvailable}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

/** The placement kinds with their counts over `dates`. Those that cannot take `edit` are disabled. */
export function KindTargets({
  records,
  dates,
  edit,
  onSelect,
}: TargetsProps<PlacementKind> & { dates: readonly LocalDate[] }): ReactElement {
  const { t } = useTranslator();
  if (!canApplyTotalEdit(records, dates, edit)) return <Banner tone="error" message={t("reports.edit.noKindFits")} />;
  return (
    <RuledList>
      {PLACEMENT_KINDS.map((kind) => (
        <ListRow
          key={kind}
          icon={PUBLICATION_ICONS[kind]}
          title={t(`figures.name.${kind}`)}
          value={String(sumValues(dates.map((date) => getFigureValue(records, date, kind))))}
          disabled={!canApplyFigureEdit(records, dates, { figure: kind, difference: edit.difference })}
          onPress={() => onSelect(kind)}
          testID={`edit-kind-${kind}`}
        />
      ))}
    </RuledList>
  );
}

const styles = StyleSheet.create({
  month: { width: "25%" },
});
