import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { AppTextInput, type AppTextInputProps } from "@/components/ui/app-text-input";
import { FieldError } from "@/components/ui/field-error";
import { Column, Row } from "@/components/ui/layout";
import { useFieldFrame } from "@/components/ui/use-field-frame";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { MonthKey } from "@/schemas/primitives";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { getMonthKey, shiftMonth } from "@/utils/common/local-date";
import { MONTH_TOTAL_NAMES, type MonthTotalName } from "@/utils/reports/month-totals";

import { DURATION_KEYBOARD_TYPE } from "./total-editor";
import type { MonthTotalsForm } from "./use-month-totals-form";

function CellInput({ hasError, ...inputProps }: AppTextInputProps & { hasError: boolean }): ReactElement {
  const { frameStyle, focusHandlers } = useFieldFrame(hasError);
  return (
    <AppTextInput
      {...inputProps}
      {...focusHandlers}
      placeholder="0"
      autoCorrect={false}
      selectTextOnFocus
      style={[frameStyle, styles.input]}
    />
  );
}

/** The hours, credit and Bible studies of each month of `form`. The return key moves down a column. */
export function MonthTotalsTable({ form }: { form: MonthTotalsForm }): ReactElement {
  const { t, formatMonth } = useTranslator();
  const { isNarrow, isLargeText } = useWidthClass();
  const today = useToday();
  const currentMonth = getMonthKey(today);
  const getColumnName = (name: MonthTotalName): string => t(`reports.earlierMonths.column.${name}`);

  function renderCell(month: MonthKey, name: MonthTotalName): ReactElement {
    const nextMonth = shiftMonth(month, 1);
    const hasNextRow = form.months.includes(nextMonth);
    return (
      <Row key={name} gap="sm" isFlexible={!isLargeText}>
        {isLargeText && (
          <AppText aria-hidden color="textSecondary" style={styles.column}>
            {getColumnName(name)}
          </AppText>
        )}
        <CellInput
          ref={(input) => form.registerInput(month, name, input)}
          label={`${formatMonth(month, "month")}, ${getColumnName(name)}`}
          value={form.getText(month, name)}
          onChangeText={(text) => form.setText(month, name, text)}
          hasError={form.errors[month]?.[name] !== undefined}
          keyboardType={name === "bibleStudies" ? "number-pad" : DURATION_KEYBOARD_TYPE}
          returnKeyType={hasNextRow ? "next" : "done"}
          submitBehavior={hasNextRow ? "submit" : "blurAndSubmit"}
          onSubmitEditing={() => form.focusInput(nextMonth, name)}
          testID={`month-total-${month}-${name}`}
        />
      </Row>
    );
  }

  const monthColumnStyle = isNarrow ? styles.narrowMonthColumn : styles.monthColumn;
  return (
    <Column testID="month-totals-table" style={isLargeText ? styles.stackedTable : styles.table}>
      {!isLargeText && (
        <Row aria-hidden gap="sm" style={styles.header}>
          <View style={monthColumnStyle} />
          {MONTH_TOTAL_NAMES.map((name) => (
            <AppText
              key={name}
              variant="caption"
              weight="semibold"
              color="textSecondary"
              align="center"
              style={styles.column}
            >
              {getColumnName(name)}
            </AppText>
          ))}
        </Row>
      )}
      {form.months.map((month) => (
        <Column key={month} gap="xs">
          <View style={isLargeText ? styles.stackedRow : styles.row}>
            <View style={!isLargeText && monthColumnStyle}>
              <AppText weight={isLargeText ? "semibold" : "regular"}>
                {capitalizeFirstLetter(formatMonth(month, isNarrow && !isLargeText ? "shortMonth" : "month"))}
              </AppText>
              {month === currentMonth && (
                <AppText variant="caption" color="textSecondary">
                  {t("reports.earlierMonths.soFar")}
                </AppText>
              )}
            </View>
            {MONTH_TOTAL_NAMES.map((name) => renderCell(month, name))}
          </View>
          <FieldError message={Object.values(form.errors[month] ?? {})[0]} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6 },
  stackedTable: { gap: SPACING.lg },
  header: { alignItems: "flex-end" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  stackedRow: { gap: SPACING.xs },
  monthColumn: { width: "26%" },
  narrowMonthColumn: { width: "19%" },
  column: { flex: 1 },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, textAlign: "center" },
});
