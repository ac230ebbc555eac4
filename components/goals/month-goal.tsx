import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useReportRecords } from "@/hooks/use-report-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { calculateGoalProgress } from "@/utils/goals/goal-progress";
import { describeCountedTime } from "@/utils/goals/goal-text";
import { calculateGoalForecast } from "@/utils/plan/goal-forecast";
import { describeMonthOutlook } from "@/utils/plan/plan-text";

import { GoalBar, GoalStatus } from "./goal-bar";

/** The goal progress under Calendar's month strip, which opens My week. It renders nothing without a goal. */
export function MonthGoal({ month }: { month: MonthKey }): ReactElement | null {
  const translator = useTranslator();
  const navigation = useNavigation();
  const records = useReportRecords();
  const today = useToday();
  const progress = calculateGoalProgress(records, [month], today);
  if (!progress) return null;

  const forecast = calculateGoalForecast(records, progress, today);
  const outlook = forecast && describeMonthOutlook(translator, progress, forecast);
  const caption = describeCountedTime(translator, progress);
  return (
    <Touchable
      label={[caption, outlook?.text].filter(Boolean).join(", ")}
      accessibilityHint={translator.t("plan.openHint")}
      disabled={!outlook}
      isDimmed={false}
      onPress={() => navigation.navigate("MyWeek")}
      hitSlop={{ top: SPACING.sm }}
      testID="month-goal-link"
      style={styles.container}
    >
      <GoalBar progress={progress} forecast={forecast} caption={caption} testID="month-goal">
        {outlook && (
          <Row style={styles.outlook}>
            <GoalStatus status={outlook} testID="month-forecast" />
            <Icon name="chevron-right" size={16} />
          </Row>
        )}
      </GoalBar>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: 6 },
  outlook: { marginRight: -SPACING.xs },
});
