import { useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Slot } from "@/schemas/appointment";
import { endStudy, moveVisit, setCallArchived, setStudyPaused, skipVisit } from "@/services/appointments";
import type { UndoableCallResult } from "@/services/appointments";
import { recordStudy } from "@/services/visits";
import { describeSlot } from "@/utils/appointments/appointment-text";
import type { Occurrence } from "@/utils/appointments/occurrences";
import { describeDateInSentence, describeDayLimit } from "@/utils/day-editor/day-text";

/** Each action offers Undo, and resolves to whether it was stored. */
interface ScheduleActions {
  markStudied: () => Promise<boolean>;
  skip: (occurrence: Occurrence) => Promise<boolean>;
  move: (occurrence: Occurrence, slot: Slot) => Promise<boolean>;
  setPaused: (isPaused: boolean) => Promise<boolean>;
  end: () => Promise<boolean>;
  setArchived: (isArchived: boolean) => Promise<boolean>;
}

/** Returns the one-tap changes to the schedule and the study of the call `callId`. */
export function useScheduleActions(callId: string): ScheduleActions {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const context = useServiceContext();
  const showSnackbar = useShowSnackbar();
  const today = useToday();

  function offerUndo(result: UndoableCallResult, message: string): boolean {
    if (!result.ok) return false;
    context.adapters.haptics.playFeedback("success");
    showSnackbar({ message, undo: result.undo });
    return true;
  }

  async function markStudied(): Promise<boolean> {
    const result = await recordStudy(context, callId);
    if (result.ok) {
      const date = describeDateInSentence(translator, result.nextVisit ?? today, today);
      return offerUndo(result, t("studies.recorded", { date }));
    }
    if (result.reason === "dayLimit") showSnackbar({ message: describeDayLimit(translator, result) });
    return false;
  }

  return {
    markStudied,
    skip: async (occurrence) =>
      offerUndo(
        await skipVisit(context, callId, occurrence),
        t("agenda.skipped", { date: formatDate(occurrence.date, "shortDate") }),
      ),
    move: async (occurrence, slot) =>
      offerUndo(
        await moveVisit(context, callId, occurrence, slot),
        t("agenda.moved", { date: describeSlot(translator, slot, today) }),
      ),
    setPaused: async (isPaused) =>
      offerUndo(await setStudyPaused(context, callId, isPaused), t(isPaused ? "studies.paused" : "studies.resumed")),
    end: async () => offerUndo(await endStudy(context, callId), t("studies.ended")),
    setArchived: async (isArchived) =>
      offerUndo(
        await setCallArchived(context, callId, isArchived),
        t(isArchived ? "calls.archive.done" : "calls.archive.undone"),
      ),
  };
}
