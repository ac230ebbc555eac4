import { useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { applyDayEdits } from "@/services/reports";
import { describeDayLimit } from "@/utils/day-editor/day-text";
import type { DayEdit } from "@/utils/reports/report-edit";
import { describeDayEdits } from "@/utils/reports/report-text";

/** Returns a function that saves edits and shows the outcome. After a failed write it does not call `onDone`. */
export function useSaveDayEdits(onDone: () => void): (edits: readonly DayEdit[]) => Promise<void> {
  const translator = useTranslator();
  const context = useServiceContext();
  const showSnackbar = useShowSnackbar();

  return async (edits) => {
    const result = await applyDayEdits(context, edits);
    if (result.ok) {
      onDone();
      showSnackbar({ message: describeDayEdits(translator, edits), undo: result.undo });
    } else if (result.reason === "dayLimit") {
      onDone();
      showSnackbar({ message: describeDayLimit(translator, result) });
    }
  };
}
