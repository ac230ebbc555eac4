import type { ReactElement } from "react";

import { ListCard } from "@/components/ui/card";
import { useServiceContext, useSetting } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { adjustWeekdayPlan } from "@/services/plan";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { listWeekDates } from "@/utils/common/local-date";
import { getWeekdayIndex } from "@/utils/plan/day-plan";

import { PlanStepperRow } from "./plan-stepper-row";

/** The usual time of each weekday, in the order of the user's week. */
export function WeekRows(): ReactElement {
  const { formatDate, locale } = useTranslator();
  const context = useServiceContext();
  const today = useToday();
  const [weekPlanMinutes] = useSetting("weekPlanMinutes");
  return (
    <ListCard>
      {listWeekDates(today, locale.firstWeekday).map((date) => {
        const weekdayIndex = getWeekdayIndex(date);
        return (
          <PlanStepperRow
            key={weekdayIndex}
            title={capitalizeFirstLetter(formatDate(date, "weekday"))}
            minutes={weekPlanMinutes[weekdayIndex] ?? 0}
            onStep={(difference) => adjustWeekdayPlan(context, weekdayIndex, difference)}
            testID={`week-plan-${weekdayIndex}`}
          />
        );
      })}
    </ListCard>
  );
}
