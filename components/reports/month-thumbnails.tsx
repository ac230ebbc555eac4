import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { Card } from "@/components/ui/card";
import { CompactText } from "@/components/ui/compact-text";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { SPACING, type ColorName } from "@/constants/theme";
import { useRecords } from "@/hooks/use-records";
import { useTheme } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import type { ReportPeriod } from "@/types/report-period";
import { formatDuration } from "@/utils/common/duration";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { getMonthKey } from "@/utils/common/local-date";
import { getMonthPeriod } from "@/utils/common/report-period";
import { describeDuration } from "@/utils/day-editor/day-text";
import { calculateMonthTotals } from "@/utils/day-editor/totals";
import { listGroup } from "@/utils/records/collections";
import {
  buildMonthThumbnailPaths,
  CELL_STROKE_WIDTH,
  MONTH_THUMBNAIL_HEIGHT,
  MONTH_THUMBNAIL_WIDTH,
  type CellShade,
} from "@/utils/reports/month-thumbnail";

const SHADE_COLORS: Record<CellShade, ColorName> = { 0: "background", 1: "accentTint2", 2: "accentTint3", 3: "accent" };

interface MonthThumbnailProps {
  month: MonthKey;
  onSelect: (period: ReportPeriod) => void;
}

/** One month shaded by field time. It is at most four SVG paths, so a year mounts quickly. */
function MonthThumbnail({ month, onSelect }: MonthThumbnailProps): ReactElement {
  const translator = useTranslator();
  const { formatMonth, locale } = translator;
  const { colors } = useTheme();
  const isCurrentMonth = getMonthKey(useToday()) === month;
  const dayEntries = useRecords((records) => listGroup(records, "days", month));
  const minutes = useRecords((records) => calculateMonthTotals(records, month).minutes);
  return (
    <Touchable
      label={`${formatMonth(month, "monthYear")}, ${describeDuration(translator, minutes)}`}
      onPress={() => onSelect(getMonthPeriod(month))}
      testID={`small-month-${month}`}
      style={styles.month}
    >
      <Row isWrapping style={styles.heading}>
        <CompactText variant="caption" weight="bold" color={isCurrentMonth ? "accent" : "text"}>
          {capitalizeFirstLetter(formatMonth(month, "shortMonth"))}
        </CompactText>
        {minutes > 0 && (
          <CompactText variant="caption" color="textSecondary">
            {formatDuration(minutes)}
          </CompactText>
        )}
      </Row>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${MONTH_THUMBNAIL_WIDTH} ${MONTH_THUMBNAIL_HEIGHT}`}>
          {[...buildMonthThumbnailPaths(month, dayEntries, locale.firstWeekday)].map(([shade, pathData]) => (
            <Path
              key={shade}
              d={pathData}
              fill={colors[SHADE_COLORS[shade]]}
              stroke={colors[SHADE_COLORS[shade]]}
              strokeWidth={CELL_STROKE_WIDTH}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
}

export function MonthThumbnails({
  months,
  onSelect,
}: Pick<MonthThumbnailProps, "onSelect"> & { months: readonly MonthKey[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {months.map((month) => (
        <MonthThumbnail key={month} month={month} onSelect={onSelect} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: 10 },
  // Four columns, or three where a column would be narrower than its heading.
  month: { flexGrow: 1, width: "25%", minWidth: 78, gap: SPACING.xs, padding: 6 },
  heading: { columnGap: SPACING.xs },
  drawing: { aspectRatio: MONTH_THUMBNAIL_WIDTH / MONTH_THUMBNAIL_HEIGHT },
});
