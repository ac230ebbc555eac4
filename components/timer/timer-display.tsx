import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Column, Row } from "@/components/ui/layout";
import { RADII, SPACING } from "@/constants/theme";
import { useElapsedTime } from "@/hooks/use-elapsed-time";
import { createThemedStyles } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { TimerState } from "@/schemas/timer-state";
import { toLocalDate, toLocalTime } from "@/utils/common/local-date";

/** The only component that renders on a timer tick. */
export function TimerDisplay({ timer }: { timer: TimerState }): ReactElement {
  const styles = useStyles();
  const { t, formatTime, formatDate } = useTranslator();
  const today = useToday();
  const elapsedTime = useElapsedTime(timer);

  function describeStart(startedAt: Date): string {
    const startDate = toLocalDate(startedAt);
    return t("timer.startedAt", {
      time: startDate === today ? formatTime(toLocalTime(startedAt)) : formatDate(startDate, "shortDate"),
    });
  }

  return (
    <Row role="timer" accessible style={styles.display}>
      <View style={[styles.dot, timer.running && styles.runningDot]} />
      <Column>
        <AppText variant="subheading" color={timer.running ? "text" : "textSecondary"} isTabular testID="timer-elapsed">
          {elapsedTime}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {timer.running ? describeStart(new Date(timer.startedAt)) : t("timer.idle")}
        </AppText>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  display: { gap: 7, paddingLeft: SPACING.xs },
  dot: { width: 8, height: 8, borderRadius: RADII.full, backgroundColor: colors.switchTrack },
  runningDot: { backgroundColor: colors.success },
}));
