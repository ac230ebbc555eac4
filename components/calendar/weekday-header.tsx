import type { ReactElement } from "react";
import { View } from "react-native";

import { WeekdayLabel } from "@/components/ui/weekday-label";
import { RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { listWeekDates } from "@/utils/common/local-date";

/** The weekday names, each under a binder ring. Day cells read their own weekday, so screen readers skip this. */
export function WeekdayHeader(): ReactElement {
  const styles = useStyles();
  const { locale } = useTranslator();
  const weekDates = listWeekDates(useToday(), locale.firstWeekday);
  return (
    <View aria-hidden testID="weekday-header" style={styles.row}>
      {weekDates.map((date) => (
        <View key={date} style={styles.column}>
          <View style={styles.ring} />
          <WeekdayLabel date={date} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", marginTop: -7, paddingHorizontal: SPACING.xs, paddingBottom: 2 },
  column: { flex: 1, alignItems: "center", gap: 3 },
  ring: {
    width: 6,
    height: 15,
    borderRadius: RADII.note,
    borderLeftWidth: 1.5,
    borderColor: colors.binderRingHighlight,
    backgroundColor: colors.binderRing,
  },
}));
