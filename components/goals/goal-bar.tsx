import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING, TONES } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { getCountedCreditMinutes, type GoalProgress } from "@/utils/goals/goal-progress";
import { describeGoalProgress, type TonedText } from "@/utils/goals/goal-text";
import type { GoalForecast } from "@/utils/plan/goal-forecast";

export function GoalStatus({
  status,
  testID,
}: {
  status: TonedText | undefined;
  testID?: string;
}): ReactElement | null {
  if (!status) return null;
  return (
    <AppText variant="secondary" weight="bold" color={TONES[status.tone].foreground} testID={testID}>
      {status.text}
    </AppText>
  );
}

interface GoalBarProps {
  progress: GoalProgress;
  forecast: GoalForecast | undefined;
  caption: string;
  testID: string;
}

/** Field time, counted credit and the plan as parts of the goal. `children` are rendered beside `caption`. */
export function GoalBar({
  progress,
  forecast,
  caption,
  testID,
  children,
}: PropsWithChildren<GoalBarProps>): ReactElement {
  const translator = useTranslator();
  const { goalMinutes, countedMinutes } = progress;
  const creditMinutes = getCountedCreditMinutes(progress);
  return (
    <Column testID={testID} style={styles.container}>
      <ProgressBar
        label={describeGoalProgress(translator, progress)}
        fraction={(countedMinutes - creditMinutes) / goalMinutes}
        secondaryFraction={creditMinutes / goalMinutes}
        plannedFraction={forecast && (forecast.projectedMinutes - countedMinutes) / goalMinutes}
      />
      <Row isJustified isWrapping style={styles.captions}>
        <Row gap="xs">
          {countedMinutes >= goalMinutes && <Icon name="check-circle" size={16} color="success" />}
          <AppText variant="secondary" color="textSecondary">
            {caption}
          </AppText>
        </Row>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  captions: { columnGap: SPACING.sm },
});
