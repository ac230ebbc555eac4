import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useReportRecords } from "@/hooks/use-report-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { calculateGoalProgress } from "@/utils/goals/goal-progress";
import { describeGoalProgress } from "@/utils/goals/goal-text";

import { GoalBar } from "./goal-bar";

/** The goal progress under Calendar's month strip. It renders nothing for a month without a goal. */
export function MonthGoal({ month }: { month: MonthKey }): ReactElement | null {
  const translator = useTranslator();
  const progress = calculateGoalProgress(useReportRecords(), [month], useToday());
  if (!progress) return null;
  const progressText = describeGoalProgress(translator, progress);
  const hasCredit = progress.countedMinutes > progress.fieldMinutes;
  const caption = hasCredit ? translator.t("goals.progressWithCredit", { progress: progressText }) : progressText;
  return (
    <View style={styles.container}>
      <GoalBar progress={progress} caption={caption} testID="month-goal" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: 6 },
});
