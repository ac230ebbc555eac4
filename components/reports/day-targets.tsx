import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/touchable";
import { WeekdayLabel } from "@/components/ui/weekday-label";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { countLeadingCells } from "@/utils/calendar/month-grid";
import { getDayOfMonth, getFirstDateOfMonth, listMonthDates, listWeekDates } from "@/utils/common/local-date";
import type { FigureName } from "@/utils/day-editor/day-figures";
import { getFigureValue, type DayEdit } from "@/utils/reports/report-edit";
import { describeFigureValue, formatDifference, formatFigure } from "@/utils/reports/report-text";

import { TargetCell } from "./target-cell";

/** Slightly under a seventh, so that rounding never wraps the last column. */
const COLUMN_WIDTH_PERCENT = 14.28;

function DayGrid({
  month,
  renderDay,
}: {
  month: MonthKey;
  renderDay: (date: LocalDate) => ReactElement;
}): ReactElement {
  const { locale } = useTranslator();
  const { isNarrow } = useWidthClass();
  const firstWeekDates = listWeekDates(getFirstDateOfMonth(month), locale.firstWeekday);
  return (
    <View style={[styles.grid, isNarrow && styles.narrowGrid]}>
      {firstWeekDates.map((date) => (
        <View key={date} aria-hidden style={[styles.column, styles.weekday]}>
          <WeekdayLabel date={date} />
        </View>
      ))}
      <View style={{ width: `${countLeadingCells(month, locale.firstWeekday) * COLUMN_WIDTH_PERCENT}%` }} />
      {listMonthDates(month).map((date) => (
        <View key={date} style={styles.column}>
          {renderDay(date)}
        </View>
      ))}
    </View>
  );
}

interface DayTargetsProps {
  records: Records;
  month: MonthKey;
  figure: FigureName;
  availableDates: readonly LocalDate[];
  onSelect: (date: LocalDate) => unknown;
}

/** The days of `month` with their values of `figure`. Only `availableDates` are enabled. */
export function DayTargets({ records, month, figure, availableDates, onSelect }: DayTargetsProps): ReactElement {
  const translator = useTranslator();

  function renderDay(date: LocalDate): ReactElement {
    const value = getFigureValue(records, date, figure);
    const isAvailable = availableDates.includes(date);
    return (
      <Touchable
        label={`${translator.formatDate(date, "weekdayDate")}, ${describeFigureValue(translator, figure, value)}`}
        disabled={!isAvailable}
        onPress={() => onSelect(date)}
        testID={`edit-day-${date}`}
      >
        <TargetCell
          title={String(getDayOfMonth(date))}
          value={value > 0 ? formatFigure(figure, value) : undefined}
          isHighlighted={isAvailable}
        />
      </Touchable>
    );
  }

  return <DayGrid month={month} renderDay={renderDay} />;
}

/** The days of `month` with the difference that `dayEdits` gives each. */
export function DistributionPreview({
  month,
  dayEdits,
}: {
  month: MonthKey;
  dayEdits: readonly DayEdit[];
}): ReactElement {
  function renderDay(date: LocalDate): ReactElement {
    const edit = dayEdits.find((dayEdit) => dayEdit.date === date);
    return (
      <View accessible testID={`distribution-day-${date}`}>
        <TargetCell
          title={String(getDayOfMonth(date))}
          value={edit && formatDifference(edit.figure, edit.difference)}
          isHighlighted={edit !== undefined}
        />
      </View>
    );
  }

  return <DayGrid month={month} renderDay={renderDay} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  // The negative margin keeps a column 44 points wide on a screen of 320.
  narrowGrid: { marginHorizontal: -11 },
  column: { width: `${COLUMN_WIDTH_PERCENT}%` },
  weekday: { paddingBottom: SPACING.xs },
});
