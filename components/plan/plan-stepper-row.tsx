import type { ReactElement } from "react";

import type { ListRowProps } from "@/components/ui/list-row";
import { StepperRow } from "@/components/ui/stepper-row";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_MINUTES_PER_DAY } from "@/schemas/limits";
import { formatDuration } from "@/utils/common/duration";

const STEP_MINUTES = 30;

interface PlanStepperRowProps extends Pick<ListRowProps, "title" | "subtitle"> {
  minutes: number;
  /** Receives the signed number of minutes of one step. */
  onStep: (difference: number) => unknown;
  testID: string;
}

/** Planned time in half hours. A step from a value in between goes to the next half hour. */
export function PlanStepperRow({ minutes, onStep, ...rowProps }: PlanStepperRowProps): ReactElement {
  const { t } = useTranslator();
  return (
    <StepperRow
      {...rowProps}
      label={rowProps.title}
      count={minutes}
      scale={{
        step: STEP_MINUTES,
        max: MAX_MINUTES_PER_DAY,
        text: minutes === 0 ? t("plan.off") : formatDuration(minutes),
        incrementLabel: t("plan.moreTime", { name: rowProps.title }),
        decrementLabel: t("plan.lessTime", { name: rowProps.title }),
      }}
      onChange={(nextMinutes) => void onStep(nextMinutes - minutes)}
    />
  );
}
