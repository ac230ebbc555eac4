import { sum } from "es-toolkit/math/sum";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { EmptyMonthPrompt } from "@/components/goals/empty-month-prompt";
import { GoalBar, GoalStatus } from "@/components/goals/goal-bar";
import { GoalNotes } from "@/components/goals/goal-notes";
import { ForecastLink } from "@/components/plan/forecast-link";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { RuledPage } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useReportRecords } from "@/hooks/use-report-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { MINUTES_PER_HOUR } from "@/schemas/limits";
import type { ReportPeriod } from "@/types/report-period";
import { formatDuration } from "@/utils/common/duration";
import { listPeriodMonths } from "@/utils/common/report-period";
import { describeDuration } from "@/utils/day-editor/day-text";
import { calculateMonthTotals, listDayEntries } from "@/utils/day-editor/totals";
import { calculateGoalProgress, findEmptyGoalMonth } from "@/utils/goals/goal-progress";
import { describePace, describeRemainingTime } from "@/utils/goals/goal-text";
import { calculateGoalForecast } from "@/utils/plan/goal-forecast";
import { listChartBars } from "@/utils/reports/report-chart";

import { ChartLegend } from "./chart-legend";
import { EarlierMonthsSheet } from "./earlier-months-sheet";
import { EditableValue } from "./editable-value";
import { HoursChart } from "./hours-chart";
import { TOTAL_TEST_IDS } from "./total-editor";
import { UndatedNote } from "./undated-note";

const MIN_MESSAGE_WIDTH = 140;

function NoHoursMessage({ unit, onEdit }: { unit: "month" | "year"; onEdit: () => void }): ReactElement {
  const { t } = useTranslator();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" isWrapping testID="report-empty" style={styles.empty}>
      <Illustration name="page" />
      <Column gap="sm" style={[styles.emptyText, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <AppText color="textSecondary" align="center">
          {t(`reports.empty.${unit}`)}
        </AppText>
        <Button label={t("reports.empty.action")} variant="tonal" onPress={onEdit} testID="report-enter-hours" />
      </Column>
    </Row>
  );
}

interface HoursPageProps {
  period: ReportPeriod;
  minutes: number;
  /** Replaces the main figure while it is being edited. */
  editor: ReactNode;
  onEdit: () => void;
  onSelectPeriod: (period: ReportPeriod) => void;
}

/** The field time of a period: the main figure, the progress toward any goal, and the chart. */
export function HoursPage({ period, minutes, editor, onEdit, onSelectPeriod }: HoursPageProps): ReactElement {
  const translator = useTranslator();
  const { t, locale } = translator;
  const records = useReportRecords();
  const today = useToday();
  const openSheet = useOpenSheet();
  const months = listPeriodMonths(period);
  const progress = calculateGoalProgress(records, months, today);
  const forecast = progress && calculateGoalForecast(records, progress, today);
  const emptyMonth = period.unit === "year" ? findEmptyGoalMonth(records, months, today) : undefined;
  const bars = listChartBars(records, period, locale.firstWeekday, today);
  const hasBars = period.unit === "day" || bars.some((bar) => bar.minutes + bar.plannedMinutes > 0);
  const goalMonthMinutes = sum(
    progress?.goalMonths.map(({ month }) => calculateMonthTotals(records, month).minutes) ?? [],
  );
  // The goal stands beside the figure only when all of that time counts toward it.
  const goalText =
    progress?.fieldMinutes === minutes
      ? t("goals.ofGoal", { count: progress.goalMinutes / MINUTES_PER_HOUR })
      : undefined;

  function describeActivity(): string | undefined {
    if (period.unit === "day") {
      return t("reports.weekTotal", { duration: formatDuration(sum(bars.map((bar) => bar.minutes))) });
    }
    const dayCount = listDayEntries(records, months).filter((entry) => entry.minutes > 0).length;
    return dayCount > 0 ? t("reports.activeDays", { count: dayCount }) : undefined;
  }
  const activityText = progress ? undefined : describeActivity();

  return (
    <RuledPage>
      {editor || (
        <Touchable
          label={[t("figures.name.minutes"), describeDuration(translator, minutes), goalText]
            .filter(Boolean)
            .join(", ")}
          accessibilityHint={t("reports.edit.hint")}
          onPress={onEdit}
          style={styles.figure}
        >
          <EditableValue variant="figure" numberOfLines={1} adjustsFontSizeToFit testID={TOTAL_TEST_IDS.minutes}>
            {formatDuration(minutes)}
          </EditableValue>
          <AppText color="textSecondary" style={styles.unit}>
            {goalText ?? t("figures.unit.hours")}
          </AppText>
        </Touchable>
      )}
      {progress && (
        <GoalBar
          progress={progress}
          forecast={forecast}
          caption={describeRemainingTime(translator, progress)}
          testID="report-goal"
        >
          <GoalStatus status={describePace(translator, progress)} />
        </GoalBar>
      )}
      {progress && <GoalNotes progress={progress} hasTimeWithoutGoal={goalMonthMinutes < minutes} />}
      <UndatedNote months={months} />
      {emptyMonth && (
        <EmptyMonthPrompt month={emptyMonth} onOpen={() => openSheet(<EarlierMonthsSheet date={period.date} />)} />
      )}
      {progress && forecast && (
        <ForecastLink progress={progress} forecast={forecast} testID={`${period.unit}-forecast`} />
      )}
      {activityText !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {activityText}
        </AppText>
      )}
      {hasBars && <HoursChart period={period} bars={bars} onSelect={onSelectPeriod} />}
      <ChartLegend bars={bars} />
      {period.unit !== "day" && !hasBars && minutes === 0 && !editor && !emptyMonth && (
        <NoHoursMessage unit={period.unit} onEdit={onEdit} />
      )}
    </RuledPage>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: SPACING.sm,
    marginTop: -SPACING.xs,
  },
  unit: { paddingVertical: 5 },
  empty: { justifyContent: "center" },
  emptyText: { flexGrow: 1 },
});
