import { sum } from "es-toolkit/math/sum";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { GoalBar, GoalStatus } from "@/components/goals/goal-bar";
import { AppText } from "@/components/ui/app-text";
import { RuledPage } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useReportRecords } from "@/hooks/use-report-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { formatDuration } from "@/utils/common/duration";
import { calculateCurrentGoalProgress } from "@/utils/goals/goal-progress";
import { describeRemainingTime } from "@/utils/goals/goal-text";
import { calculateGoalForecast } from "@/utils/plan/goal-forecast";
import { describeNeededTime, describeReachDate } from "@/utils/plan/plan-text";

/** The hours of the usual week, and where they lead. */
export function WeekSummaryPage(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const records = useReportRecords();
  const today = useToday();
  const progress = calculateCurrentGoalProgress(records, today);
  const forecast = progress && calculateGoalForecast(records, progress, today);
  const noteText =
    progress && forecast
      ? (describeNeededTime(translator, forecast) ?? describeRemainingTime(translator, progress))
      : t("plan.noGoalHint");

  return (
    <RuledPage testID="week-summary" style={styles.page}>
      <Row accessible isWrapping style={styles.figure}>
        <AppText variant="figure" testID="week-total">
          {formatDuration(sum(records.settings.weekPlanMinutes))}
        </AppText>
        <AppText color="textSecondary" style={styles.unit}>
          {t("plan.hoursAWeek")}
        </AppText>
      </Row>
      {progress && forecast && (
        <GoalBar
          progress={progress}
          forecast={forecast}
          caption={t("plan.soFar", { duration: formatDuration(progress.countedMinutes) })}
          testID="week-goal"
        >
          <GoalStatus status={describeReachDate(translator, progress, forecast)} testID="week-forecast" />
        </GoalBar>
      )}
      <AppText variant="secondary" color="textSecondary" testID="week-needed">
        {noteText}
      </AppText>
    </RuledPage>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.sm, paddingVertical: SPACING.md },
  figure: { alignItems: "flex-end", columnGap: SPACING.sm },
  unit: { paddingVertical: 6 },
});
