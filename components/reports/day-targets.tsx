import { sumBy } from "es-toolkit/math/sumBy";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { RuledList } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import { WeekdayLabel } from "@/components/ui/weekday-label";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import { PLACEMENT_KINDS } from "@/schemas/publication";
import type { Records } from "@/schemas/records";
import { countLeadingCells } from "@/utils/calendar/month-grid";
import { getDayOfMonth, getFirstDateOfMonth, listMonthDates, listWeekDates } from "@/utils/common/local-date";
import type { FigureName } from "@/utils/day-editor/day-figures";
import {
  canApplyDifference,
  getFigureValue,
  type EditTarget,
  type FigureEdit,
  type TotalName,
} from "@/utils/reports/report-edit";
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
  difference: number;
  onSelect: (target: EditTarget) => unknown;
}

/** "No particular day" and the days of `month`, with their values. Those that cannot take `difference` are disabled. */
export function DayTargets({ records, month, figure, difference, onSelect }: DayTargetsProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const isAvailable = (target: EditTarget): boolean => canApplyDifference(records, [target], [figure], difference);
  const undatedValue = getFigureValue(records, { month }, figure);

  function renderDay(date: LocalDate): ReactElement {
    const value = getFigureValue(records, { date }, figure);
    return (
      <Touchable
        label={`${translator.formatDate(date, "weekdayDate")}, ${describeFigureValue(translator, figure, value)}`}
        disabled={!isAvailable({ date })}
        onPress={() => onSelect({ date })}
        testID={`edit-day-${date}`}
      >
        <TargetCell
          title={String(getDayOfMonth(date))}
          value={value > 0 ? formatFigure(figure, value) : undefined}
          isHighlighted={isAvailable({ date })}
        />
      </Touchable>
    );
  }

  const hasAvailableDay = listMonthDates(month).some((date) => isAvailable({ date }));
  return (
    <>
      {isAvailable({ month }) && (
        <Button
          label={[t("reports.undated.title"), undatedValue > 0 && formatFigure(figure, undatedValue)]
            .filter(Boolean)
            .join(" · ")}
          icon="calendar-month-outline"
          variant={hasAvailableDay ? "tonal" : "filled"}
          onPress={() => onSelect({ month })}
          testID="edit-day-none"
        />
      )}
      <DayGrid month={month} renderDay={renderDay} />
      {!listMonthDates(month).every((date) => isAvailable({ date })) && (
        <Banner
          tone="neutral"
          message={hasAvailableDay ? t("reports.edit.someDaysUnavailable") : t("reports.edit.noDayFits")}
        />
      )}
    </>
  );
}

interface DistributionPreviewProps {
  month: MonthKey;
  totalName: TotalName;
  edits: readonly FigureEdit[];
}

/** The difference that `edits` give each kind of placement, the undated figures and each day of `month`. */
export function DistributionPreview({ month, totalName, edits }: DistributionPreviewProps): ReactElement {
  const { t } = useTranslator();

  function formatSum(isIncluded: (edit: FigureEdit) => boolean): string | undefined {
    const difference = sumBy(edits.filter(isIncluded), (edit) => edit.difference);
    return difference === 0 ? undefined : formatDifference(totalName, difference);
  }

  function renderDay(date: LocalDate): ReactElement {
    const value = formatSum((edit) => "date" in edit && edit.date === date);
    return (
      <View accessible testID={`distribution-day-${date}`}>
        <TargetCell title={String(getDayOfMonth(date))} value={value} isHighlighted={value !== undefined} />
      </View>
    );
  }

  const rows = [
    ...PLACEMENT_KINDS.map((kind) => ({
      title: t(`figures.name.${kind}`),
      value: formatSum(({ figure }) => figure === kind),
    })),
    { title: t("reports.undated.title"), value: formatSum((edit) => "month" in edit) },
  ].filter(({ value }) => value !== undefined);
  return (
    <>
      {rows.length > 0 && (
        <RuledList>
          {rows.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </RuledList>
      )}
      <DayGrid month={month} renderDay={renderDay} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  // The negative margin keeps a column 44 points wide on a screen of 320.
  narrowGrid: { marginHorizontal: -11 },
  column: { width: `${COLUMN_WIDTH_PERCENT}%` },
  weekday: { paddingBottom: SPACING.xs },
});
