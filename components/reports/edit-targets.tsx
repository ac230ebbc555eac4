import { sum } from "es-toolkit/math/sum";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { PUBLICATION_ICONS } from "@/components/publications/publication-icons";
import { RuledList } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { PLACEMENT_KINDS, type PlacementKind } from "@/schemas/publication";
import type { Records } from "@/schemas/records";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { calculateMonthTotals } from "@/utils/day-editor/totals";
import { canApplyDifference, getFigureValue, type EditTarget, type TotalEdit } from "@/utils/reports/report-edit";
import { describeFigureValue, formatFigure } from "@/utils/reports/report-text";

import { TargetCell } from "./target-cell";

/** The largest font scale at which a month's name fits a quarter of the width. */
const MAX_MONTH_FONT_SCALE = 1.6;

interface TargetsProps<Target> {
  records: Records;
  edit: TotalEdit;
  onSelect: (target: Target) => unknown;
}

/** `months` with their totals. Only `availableMonths` are enabled. */
export function MonthTargets({
  records,
  months,
  availableMonths,
  edit,
  onSelect,
}: TargetsProps<MonthKey> & { months: readonly MonthKey[]; availableMonths: readonly MonthKey[] }): ReactElement {
  const translator = useTranslator();
  const { formatMonth } = translator;

  return (
    <Row isWrapping>
      {months.map((month) => {
        const total = calculateMonthTotals(records, month)[edit.totalName];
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
              maxFontScale={MAX_MONTH_FONT_SCALE}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

/** The placement kinds with their counts over `targets`. Those that cannot take `edit` are disabled. */
export function KindTargets({
  records,
  targets,
  edit,
  onSelect,
}: TargetsProps<PlacementKind> & { targets: readonly EditTarget[] }): ReactElement {
  const { t } = useTranslator();

  return (
    <RuledList>
      {PLACEMENT_KINDS.map((kind) => (
        <ListRow
          key={kind}
          icon={PUBLICATION_ICONS[kind]}
          title={t(`figures.name.${kind}`)}
          value={String(sum(targets.map((target) => getFigureValue(records, target, kind))))}
          disabled={!canApplyDifference(records, targets, [kind], edit.difference)}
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
