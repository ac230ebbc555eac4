import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { GoalStatus } from "@/components/goals/goal-bar";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { GoalProgress } from "@/utils/goals/goal-progress";
import type { GoalForecast } from "@/utils/plan/goal-forecast";
import { describeNeededTime, describeProjection, describeReachDate } from "@/utils/plan/plan-text";

interface ForecastLinkProps {
  progress: GoalProgress;
  forecast: GoalForecast;
  testID: string;
}

/** Where the plan leads, when it reaches the goal, and the time still needed. It opens My week. */
export function ForecastLink({ progress, forecast, testID }: ForecastLinkProps): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const { t } = translator;
  const navigation = useNavigation();
  const title = describeProjection(translator, progress, forecast)?.text ?? t("plan.start");
  const reachStatus = describeReachDate(translator, progress, forecast);
  const neededText = describeNeededTime(translator, forecast);
  return (
    <Touchable
      label={[title, reachStatus?.text, neededText].filter(Boolean).join(", ")}
      accessibilityHint={t("plan.openHint")}
      onPress={() => navigation.navigate("MyWeek")}
      testID={testID}
      style={styles.link}
    >
      <Column isFlexible>
        <AppText weight="semibold" color={forecast.hasPlan ? "text" : "accent"}>
          {title}
        </AppText>
        <GoalStatus status={reachStatus} />
        {neededText !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {neededText}
          </AppText>
        )}
      </Column>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.accent,
    borderRadius: RADII.control,
  },
}));
