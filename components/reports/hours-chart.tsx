import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart, type BarChartRenderBarProps } from "react-native-chart-kit/v2";
import { Rect } from "react-native-svg";

import { FONT_FAMILY, SPACING, TEXT_VARIANTS } from "@/constants/theme";
import { DAYS_PER_WEEK } from "@/constants/time";
import { useTheme } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { MINUTES_PER_HOUR } from "@/schemas/limits";
import type { ReportPeriod } from "@/types/report-period";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { getDayOfMonth } from "@/utils/common/local-date";
import { describeDuration } from "@/utils/day-editor/day-text";
import type { ChartBar } from "@/utils/reports/report-chart";

const CHART_HEIGHT = 140;
/** Keeps the axis ticks at whole hours. */
const MIN_AXIS_HOURS = 2;
/** A longer axis ends at a multiple of this. */
const LARGE_AXIS_STEP_HOURS = 20;

/** Draws a planned segment as a dashed outline, and leaves the others to the library. */
function renderPlannedBar({ bar, fill, radius }: BarChartRenderBarProps): ReactElement | undefined {
  if (bar.seriesKey !== "plannedHours") return undefined;
  return (
    <Rect
      x={bar.x + 0.5}
      y={bar.y + 0.5}
      width={Math.max(0, bar.width - 1)}
      height={Math.max(0, bar.height - 1)}
      rx={radius}
      fill="none"
      stroke={fill}
      strokeDasharray="3 2"
      testID={`planned-bar-${bar.dataIndex}`}
    />
  );
}

/** Returns null for 0, for which the library then draws no segment. */
function toSegmentHours(minutes: number): number | null {
  return minutes > 0 ? minutes / MINUTES_PER_HOUR : null;
}

interface HoursChartProps {
  period: ReportPeriod;
  bars: readonly ChartBar[];
  onSelect: (period: ReportPeriod) => void;
}

export function HoursChart({ period, bars, onSelect }: HoursChartProps): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  // BarChart keeps a tapped bar selected and dims the others. A new key clears that state.
  const [selectionCount, setSelectionCount] = useState(0);

  const maxHours = Math.max(
    MIN_AXIS_HOURS,
    ...bars.map((bar) => (bar.minutes + bar.plannedMinutes) / MINUTES_PER_HOUR),
  );
  const axisStep = maxHours > LARGE_AXIS_STEP_HOURS ? LARGE_AXIS_STEP_HOURS : 1;
  const axisHours = Math.ceil(maxHours / axisStep) * axisStep;
  const rows = bars.map((bar, index) => {
    const isInPeriod = period.unit !== "day" || bar.period.date === period.date;
    // The other days of a day's week and a month's undated time are drawn in the lighter colour.
    const lightMinutes = isInPeriod ? bar.undatedMinutes : bar.minutes;
    return {
      index,
      hours: toSegmentHours(bar.minutes - lightMinutes),
      lightHours: toSegmentHours(lightMinutes),
      plannedHours: toSegmentHours(bar.plannedMinutes),
      // A transparent segment above each bar makes its whole column the touch target.
      padding: axisHours - (bar.minutes + bar.plannedMinutes) / MINUTES_PER_HOUR,
    };
  });
  const barDescriptions = bars
    .filter(({ minutes, plannedMinutes }) => minutes + plannedMinutes > 0)
    .map(({ period: { unit, date }, minutes, plannedMinutes }) => {
      const phrases = [
        formatDate(date, unit === "day" ? "shortDate" : "month"),
        minutes > 0 && describeDuration(translator, minutes),
        plannedMinutes > 0 && t("plan.plannedAmount", { duration: describeDuration(translator, plannedMinutes) }),
      ];
      return `${phrases.filter(Boolean).join(", ")}.`;
    });
  const axisLabels = bars.map(({ period: { date } }, index) => {
    if (period.unit === "month") return index % DAYS_PER_WEEK === 0 ? String(getDayOfMonth(date)) : "";
    return capitalizeFirstLetter(formatDate(date, period.unit === "day" ? "shortWeekday" : "narrowMonth"));
  });

  function handleSelect({ dataIndex }: { dataIndex: number }): void {
    const bar = bars[dataIndex];
    setSelectionCount(selectionCount + 1);
    if (bar) onSelect(bar.period);
  }

  return (
    <View
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      testID="report-chart"
      style={styles.chart}
    >
      {width > 0 && (
        <BarChart
          key={selectionCount}
          accessibilityLabel={t("reports.chartLabel", { values: barDescriptions.join(" ") })}
          width={width}
          height={CHART_HEIGHT}
          data={rows}
          xKey="index"
          mode="stacked"
          series={[
            { yKey: "hours", color: colors.accent },
            { yKey: "lightHours", color: colors.accentTint3 },
            { yKey: "plannedHours", color: colors.accent },
            { yKey: "padding", color: "transparent" },
          ]}
          renderBar={renderPlannedBar}
          legend={false}
          barRadius={4}
          yDomain={[0, axisHours]}
          yTickCount={2}
          labelStrategy="show"
          formatXLabel={(_value, index) => axisLabels[index] ?? ""}
          formatYLabel={(hours) => t("goals.shortHours", { hours })}
          interaction={{ mode: "tap", onSelect: handleSelect }}
          selectionAnimation={false}
          theme={{
            background: "transparent",
            plotBackground: "transparent",
            grid: colors.border,
            mutedText: colors.textSecondary,
            typography: { fontFamily: FONT_FAMILY, axisLabelSize: TEXT_VARIANTS.caption.fontSize },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the padding that BarChart draws around its plot.
  chart: { height: CHART_HEIGHT, marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
});
