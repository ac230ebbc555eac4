import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { formatDuration } from "@/utils/common/duration";
import type { GoalProgress } from "@/utils/goals/goal-progress";
import { describeGoalProgress } from "@/utils/goals/goal-text";

interface GoalNotesProps {
  progress: GoalProgress;
  /** The field time of the whole period, including months without a goal. */
  periodMinutes: number;
}

/** Explains each reason for which logged time does not count toward the goal. */
export function GoalNotes({ progress, periodMinutes }: GoalNotesProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const [creditCapHours] = useSetting("creditCapHours");
  const { fieldMinutes, creditMinutes, countedMinutes } = progress;
  const totalMinutes = fieldMinutes + creditMinutes;
  return (
    <>
      {fieldMinutes < periodMinutes && (
        <Banner
          tone="accent"
          message={t("goals.goalMonthsOnly", { progress: describeGoalProgress(translator, progress) })}
          testID="goal-months-note"
        />
      )}
      {creditCapHours !== null && countedMinutes < totalMinutes && (
        <Banner
          tone="accent"
          message={t("goals.cap.applied", {
            counted: formatDuration(countedMinutes),
            total: formatDuration(totalMinutes),
            count: creditCapHours,
          })}
          testID="credit-cap-note"
        />
      )}
    </>
  );
}
