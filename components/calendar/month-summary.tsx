import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/theme";
import { useRecords } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { MonthKey } from "@/schemas/primitives";
import { formatDuration } from "@/utils/common/duration";
import { calculateMonthTotals } from "@/utils/day-editor/totals";

const SUMMARY_FIGURES = ["minutes", "placements", "videos", "returnVisits", "studies"] as const;

export function MonthSummary({ month }: { month: MonthKey }): ReactElement {
  const { t } = useTranslator();
  const { isNarrow, isLargeText } = useWidthClass();
  const totals = useRecords(useShallow((records) => calculateMonthTotals(records, month)));

  // On a small phone the strip stays on one line. With large text it wraps.
  const getLabel = (name: (typeof SUMMARY_FIGURES)[number]): string =>
    isNarrow && !isLargeText && (name === "placements" || name === "returnVisits")
      ? t(`figures.shortName.${name}`)
      : t(`figures.name.${name}`);

  return (
    <View testID="month-summary" style={[styles.strip, isLargeText && styles.wrappedStrip]}>
      {SUMMARY_FIGURES.map((name) => (
        <View key={name} accessible style={styles.figure}>
          <AppText variant="subheading" color={name === "minutes" ? "accent" : "text"} testID={`month-${name}`}>
            {name === "minutes" ? formatDuration(totals.minutes) : totals[name]}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {getLabel(name)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  wrappedStrip: { columnGap: SPACING.md },
  figure: { alignItems: "center" },
});
