import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { PlanPreset } from "@/components/plan/plan-preset";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { LocalDate } from "@/schemas/primitives";
import { adjustDays } from "@/services/days";
import { formatDuration } from "@/utils/common/duration";
import { describeDayLimit } from "@/utils/day-editor/day-text";
import { getPlannedMinutes } from "@/utils/plan/day-plan";

import { TimePresets } from "./time-presets";

/** The window width, divided by the font scale, from which the plan's preset and the five others fit on one line. */
const MIN_FULL_ROW_WIDTH = 390;
const REDUCED_PRESET_MINUTES = [30, 60, 120, 180];

/** Time presets that write to `date` at once and offer Undo. */
export function DayPresets({ date, onTimeAdded }: { date: LocalDate; onTimeAdded: () => void }): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const context = useServiceContext();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const hasPlan = useRecords(({ settings }) => date === today && getPlannedMinutes(settings, date) > 0);
  const { width, fontScale } = useWindowDimensions();
  const { isNarrow } = useWidthClass();
  // A narrow screen has two lines of presets.
  const isRowReduced = hasPlan && !isNarrow && width / fontScale < MIN_FULL_ROW_WIDTH;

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
  const handleAdd = (minutes: number): void => void addMinutes(minutes);
  return (
    <TimePresets
      presetMinutes={isRowReduced ? REDUCED_PRESET_MINUTES : undefined}
      onAdd={handleAdd}
      testID="day-preset"
    >
      {hasPlan && <PlanPreset onAdd={handleAdd} />}
    </TimePresets>
  );
}
