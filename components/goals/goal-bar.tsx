import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING, TONES } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import type { GoalProgress } from "@/utils/goals/goal-progress";
import { describeGoalProgress, describePace } from "@/utils/goals/goal-text";

interface GoalBarProps {
  progress: GoalProgress;
  caption: string;
  testID: string;
}

/** Field time and counted credit as parts of the goal, above `caption` and the time ahead or behind. */
export function GoalBar({ progress, caption, testID }: GoalBarProps): ReactElement {
  const translator = useTranslator();
  const { goalMinutes, fieldMinutes, countedMinutes } = progress;
  const pace = describePace(translator, progress);
  return (
    <Column gap="sm" testID={testID}>
      <ProgressBar
        label={describeGoalProgress(translator, progress)}
        fraction={fieldMinutes / goalMinutes}
        secondaryFraction={(countedMinutes - fieldMinutes) / goalMinutes}
      />
      <Row isJustified isWrapping style={styles.captions}>
        <Row gap="xs">
          {countedMinutes >= goalMinutes && <Icon name="check-circle" size={16} color="success" />}
          <AppText variant="secondary" color="textSecondary">
            {caption}
          </AppText>
        </Row>
        {pace && (
          <AppText variant="secondary" weight="bold" color={TONES[pace.tone].foreground}>
            {pace.text}
          </AppText>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  captions: { columnGap: SPACING.sm },
});
