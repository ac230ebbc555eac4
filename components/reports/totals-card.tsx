import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { Totals } from "@/schemas/monthly-report";
import { formatDuration } from "@/utils/common/duration";
import type { TotalName } from "@/utils/reports/report-edit";
import { describeFigureValue, formatFigure } from "@/utils/reports/report-text";

import { EditableValue } from "./editable-value";
import { TOTAL_TEST_IDS } from "./total-editor";

const TOTAL_ROWS: readonly (readonly TotalName[])[] = [
  ["placements", "videos"],
  ["returnVisits", "studies"],
  ["creditMinutes"],
];

interface TotalsCardProps {
  totals: Totals;
  editedTotalName: TotalName | undefined;
  /** Replaces the row of `editedTotalName`. */
  editor: ReactNode;
  onEdit: (totalName: TotalName) => void;
}

/** Every total except the field time, two to a row. */
export function TotalsCard({ totals, editedTotalName, editor, onEdit }: TotalsCardProps): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const { t } = translator;

  function renderTotal(name: TotalName, columnIndex: number): ReactElement {
    const label = t(`figures.name.${name}`);
    return (
      <Touchable
        key={name}
        label={`${label}, ${describeFigureValue(translator, name, totals[name])}`}
        accessibilityHint={t("reports.edit.hint")}
        onPress={() => onEdit(name)}
        style={[styles.rule, styles.cell, columnIndex === 0 ? styles.firstColumn : styles.secondColumn]}
      >
        <AppText color="textSecondary">{label}</AppText>
        <EditableValue variant="rowTitle" weight="bold" testID={TOTAL_TEST_IDS[name]}>
          {formatFigure(name, totals[name])}
        </EditableValue>
      </Touchable>
    );
  }

  const totalWithCredit = (
    <View accessible style={[styles.rule, styles.cell, styles.secondColumn]}>
      <AppText color="textSecondary">{t("reports.totalWithCredit")}</AppText>
      <AppText variant="rowTitle" weight="bold" testID="report-total-with-credit">
        {formatDuration(totals.minutes + totals.creditMinutes)}
      </AppText>
    </View>
  );

  return (
    <Card testID="report-totals" style={styles.card}>
      <View style={styles.rows}>
        {TOTAL_ROWS.map((names) =>
          editedTotalName && names.includes(editedTotalName) ? (
            <View key={names[0]} style={[styles.rule, styles.editor]}>
              {editor}
            </View>
          ) : (
            <Row key={names[0]} isWrapping style={styles.row}>
              {names.map(renderTotal)}
              {names.includes("creditMinutes") && totalWithCredit}
            </Row>
          ),
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: 0 },
  // Each cell draws the rule above it, and `rows` clips those of the first line.
  rows: { overflow: "hidden" },
  rule: { marginTop: -1, borderTopWidth: 1, borderColor: colors.border },
  row: { columnGap: 20 },
  cell: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    maxWidth: "100%",
    minHeight: 47,
    paddingVertical: SPACING.sm,
  },
  // The second column takes the free space, which aligns the rows. Either fills its line once the row wraps.
  firstColumn: { flexGrow: 1, minWidth: "39%" },
  secondColumn: { flexGrow: 1000, minWidth: 164 },
  editor: { paddingVertical: SPACING.md },
}));
