import { useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { applyFigureEdits } from "@/services/reports";
import { describeDayLimit } from "@/utils/day-editor/day-text";
import type { FigureEdit } from "@/utils/reports/report-edit";
import { describeFigureEdits } from "@/utils/reports/report-text";

/** Returns a function that saves edits, shows the outcome, and resolves to whether they were saved. */
export function useSaveEdits(): (edits: readonly FigureEdit[]) => Promise<boolean> {
  const translator = useTranslator();
  const context = useServiceContext();
  const showSnackbar = useShowSnackbar();

  return async (edits) => {
    const result = await applyFigureEdits(context, edits);
    if (result.ok) {
      showSnackbar({ message: describeFigureEdits(translator, edits), undo: result.undo });
    } else if (result.reason === "dayLimit") {
      showSnackbar({ message: describeDayLimit(translator, result) });
    }
    return result.ok;
  };
}
