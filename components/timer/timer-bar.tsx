import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import { startTimer, stopTimer } from "@/services/timer";
import { describeTimerParts } from "@/utils/timer/timer-text";

import { AddTimeSheet } from "./add-time-sheet";
import { TimerDisplay } from "./timer-display";
import { TimerReviewSheet } from "./timer-review-sheet";

export function TimerBar(): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();
  const { isNarrow, isLargeText } = useWidthClass();
  const timer = useRecords((records) => records.timer);

  async function handleStart(): Promise<void> {
    context.adapters.haptics.playFeedback("selection");
    await startTimer(context);
  }

  async function handleStop(): Promise<void> {
    const result = await stopTimer(context);
    if (result.ok) {
      context.adapters.haptics.playFeedback("success");
      showSnackbar({ message: describeTimerParts(translator, result.parts), undo: result.undo });
    } else if (result.reason === "needsReview") {
      openSheet(<TimerReviewSheet parts={result.parts} isClockSetBack={result.isClockSetBack} />);
    }
  }

  const toggleIcon = timer.running ? "stop" : "play";
  const toggleName = timer.running ? "stop" : "start";

  return (
    <Row gap="sm" isWrapping isJustified testID="timer-bar" style={styles.bar}>
      <TimerDisplay timer={timer} />
      <Row gap="sm" isWrapping style={styles.actions}>
        <Button
          label={t("timer.add")}
          accessibilityLabel={t("timer.addTitle")}
          variant="tonal"
          icon={isNarrow ? "plus" : undefined}
          isLabelHidden={isNarrow}
          onPress={() => openSheet(<AddTimeSheet />)}
          testID="timer-add"
        />
        <Button
          label={t(`timer.${toggleName}`)}
          icon={isLargeText ? undefined : toggleIcon}
          onPress={timer.running ? handleStop : handleStart}
          testID={`timer-${toggleName}`}
        />
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { marginLeft: "auto" },
}));
