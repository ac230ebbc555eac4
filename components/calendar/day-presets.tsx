import type { ReactElement } from "react";

import { useShowSnackbar } from "@/hooks/use-overlays";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";
import { adjustDays } from "@/services/days";
import { formatDuration } from "@/utils/common/duration";
import { describeDayLimit } from "@/utils/day-editor/day-text";
import { getRemainingPlanMinutes } from "@/utils/plan/day-plan";

import { TimePresets } from "./time-presets";

/** Time presets that write to `date` at once and offer Undo. */
export function DayPresets({ date, onTimeAdded }: { date: LocalDate; onTimeAdded: () => void }): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const context = useServiceContext();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const plannedMinutes = useRecords((records) => getRemainingPlanMinutes(records, date, today));

  async function addMinutes(minutes: number): Promise<void> {
    const result = await adjustDays(context, [{ date, delta: { minutes } }]);
    if (result.ok) {
      const message = t("calendar.timeAdded", {
        duration: formatDuration(minutes),
        date: formatDate(date, "shortDate"),
      });
      showSnackbar({ message, undo: result.undo });
      onTimeAdded();
    } else if (result.reason === "dayLimit") {
      showSnackbar({ message: describeDayLimit(translator, result) });
    }
  }

  // A preset is not a submission: another preset can follow before its write ends.
  return (
    <TimePresets plannedMinutes={plannedMinutes} onAdd={(minutes) => void addMinutes(minutes)} testID="day-preset" />
  );
}
