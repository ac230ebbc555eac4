import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { useTranslator } from "@/hooks/use-translator";
import { MINUTES_PER_HOUR } from "@/schemas/limits";
import { formatDuration } from "@/utils/common/duration";
import { calculateCountedMinutes, type GoalMonth, type GoalProgress } from "@/utils/goals/goal-progress";
import { describeGoalProgress } from "@/utils/goals/goal-text";

function sumLoggedMinutes({ fieldMinutes, carriedMinutes, creditMinutes }: GoalMonth | GoalProgress): number {
  return fieldMinutes + carriedMinutes + creditMinutes;
}

interface GoalNotesProps {
  progress: GoalProgress;
  /** True when the period has field time in a month without a goal. */
  hasTimeWithoutGoal: boolean;
}

/** Explains each reason for which the time that counts toward the goal differs from the logged time. */
export function GoalNotes({ progress, hasTimeWithoutGoal }: GoalNotesProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { goalMonths, carriedMinutes, countedMinutes, futureMinutes } = progress;
  const cappedMonth = goalMonths.find((goalMonth) => calculateCountedMinutes(goalMonth) < sumLoggedMinutes(goalMonth));
  return (
    <>
      {carriedMinutes > 0 && (
        <AppText variant="secondary" color="textSecondary" testID="goal-carry-note">
          {t("goals.carryNote", { duration: formatDuration(carriedMinutes) })}
        </AppText>
      )}
      {hasTimeWithoutGoal && (
        <Banner
          tone="accent"
          message={t("goals.goalMonthsOnly", { progress: describeGoalProgress(translator, progress) })}
          testID="goal-months-note"
        />
      )}
      {futureMinutes > 0 && (
        <Banner
          tone="accent"
          message={t("goals.futureNote", { duration: formatDuration(futureMinutes) })}
          testID="goal-future-note"
        />
      )}
      {cappedMonth && (
        <Banner
          tone="accent"
          message={t("goals.cap.applied", {
            counted: formatDuration(countedMinutes),
            total: formatDuration(sumLoggedMinutes(progress)),
            count: cappedMonth.capMinutes / MINUTES_PER_HOUR,
          })}
          testID="credit-cap-note"
        />
      )}
    </>
  );
}
