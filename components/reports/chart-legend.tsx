import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/layout";
import { RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { ChartBar } from "@/utils/reports/report-chart";

/** Names the kinds of bar segment. It renders nothing while every bar is dated time that was done. */
export function ChartLegend({ bars }: { bars: readonly ChartBar[] }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslator();
  const otherNames = (["undatedMinutes", "plannedMinutes"] as const).filter((name) =>
    bars.some((bar) => bar[name] > 0),
  );
  if (otherNames.length === 0) return null;
  return (
    <Row aria-hidden isWrapping testID="chart-legend" style={styles.legend}>
      {(["minutes", ...otherNames] as const).map((name) => (
        <Row key={name} gap="xs">
          <View style={[styles.swatch, styles[name]]} />
          <AppText variant="caption" color="textSecondary">
            {t(`reports.legend.${name}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { justifyContent: "center", columnGap: SPACING.lg, marginVertical: -SPACING.xs },
  swatch: { width: 11, height: 11, borderRadius: RADII.note },
  minutes: { backgroundColor: colors.accent },
  undatedMinutes: { backgroundColor: colors.accentTint3 },
  plannedMinutes: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.accent },
}));
