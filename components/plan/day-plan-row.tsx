import type { ReactElement } from "react";

import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";
import { adjustDayPlan } from "@/services/plan";
import { getPlannedMinutes, isPlanningDate } from "@/utils/plan/day-plan";
import { describeUsualDay } from "@/utils/plan/plan-text";

import { PlanStepperRow } from "./plan-stepper-row";

/** The plan of one future day. It renders nothing for a user who has neither a goal nor a plan. */
export function DayPlanRow({ date }: { date: LocalDate }): ReactElement | null {
  const translator = useTranslator();
  const context = useServiceContext();
  const settings = useRecords((records) => records.settings);
  if (!isPlanningDate(settings, date)) return null;
  return (
    <PlanStepperRow
      title={translator.t("plan.planned")}
      subtitle={describeUsualDay(translator, settings, date)}
      minutes={getPlannedMinutes(settings, date)}
      onStep={(difference) => adjustDayPlan(context, date, difference)}
      testID="day-plan"
    />
  );
}
