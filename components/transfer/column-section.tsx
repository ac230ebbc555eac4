import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/badge";
import { ListCard } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip-group";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SectionHeader } from "@/components/ui/section-header";
import { SwitchRow } from "@/components/ui/switch-row";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import { listFilledColumns, type FilledColumn } from "@/utils/transfer/spreadsheet/column-samples";
import {
  assignField,
  guessFields,
  SHEET_FIELDS,
  SHEET_KINDS,
  type SheetKind,
  type SheetLayout,
} from "@/utils/transfer/spreadsheet/columns";
import type { Sheet } from "@/utils/transfer/spreadsheet/convert-sheet";
import { getFieldName, type Field } from "@/utils/transfer/spreadsheet/terms";

const NO_FIELD = "none";

/** Shows each column's first values beside the field that it fills, and lets the user correct the guess. */
export function ColumnSection({
  sheet,
  onChange,
}: {
  sheet: Sheet;
  onChange: (layout: SheetLayout) => void;
}): ReactElement {
  const { t, locale } = useTranslator();
  const openSheet = useOpenSheet();
  const { layout, rows } = sheet;

  function openFieldSheet({ index, header, sampleText }: FilledColumn): void {
    const fieldOptions = SHEET_FIELDS[layout.kind].map((field) => ({
      value: field,
      title: getFieldName(field, locale.language),
      subtitle: field === "placements" ? t("transfer.columns.placementsHint") : undefined,
    }));
    openSheet(
      <OptionSheet<Field | typeof NO_FIELD>
        title={header}
        subtitle={sampleText}
        options={[{ value: NO_FIELD, title: t("transfer.columns.ignored") }, ...fieldOptions]}
        selectedValue={layout.fields[index] ?? NO_FIELD}
        onSelect={(field) => onChange(assignField(layout, index, field === NO_FIELD ? undefined : field))}
      />,
    );
  }

  function changeKind(kind: SheetKind): void {
    if (kind !== layout.kind)
      onChange({ ...layout, kind, fields: guessFields(rows[layout.headerIndex]?.cells ?? [], kind) });
  }

  return (
    <Column gap="sm" testID="import-columns">
      <SectionHeader title={t("transfer.columns.title")} />
      <ChipGroup
        label={t("transfer.columns.kindLabel")}
        options={SHEET_KINDS.map((value) => ({ value, label: t(`transfer.kind.${value}`) }))}
        selectedValue={layout.kind}
        onSelect={changeKind}
        columnCount={3}
        testID="import-kind"
      />
      <ListCard>
        {listFilledColumns(sheet).map((column) => {
          const field = layout.fields[column.index];
          return (
            <ColumnRow
              key={column.index}
              column={column}
              fieldName={field && getFieldName(field, locale.language)}
              onPress={() => openFieldSheet(column)}
            />
          );
        })}
        {layout.headerIndex <= 0 && (
          <SwitchRow
            title={t("transfer.columns.hasHeader")}
            isOn={layout.headerIndex === 0}
            onChange={(hasHeader) => onChange({ ...layout, headerIndex: hasHeader ? 0 : -1 })}
            testID="import-header-switch"
          />
        )}
      </ListCard>
    </Column>
  );
}

interface ColumnRowProps {
  column: FilledColumn;
  fieldName: string | undefined;
  onPress: () => void;
}

function ColumnRow({ column, fieldName, onPress }: ColumnRowProps): ReactElement {
  const { t } = useTranslator();
  const { isLargeText } = useWidthClass();
  const badge = <Badge label={fieldName ?? t("transfer.columns.ignored")} tone={fieldName ? "accent" : "neutral"} />;
  return (
    <ListRow
      title={column.header}
      subtitle={column.sampleText}
      value={isLargeText ? (fieldName ?? t("transfer.columns.ignored")) : undefined}
      onPress={onPress}
      testID={`import-column-${column.index}`}
    >
      {!isLargeText && <Column style={styles.badge}>{badge}</Column>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "42%" },
});
