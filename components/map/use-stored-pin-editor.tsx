import { useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Coordinates } from "@/schemas/call";
import { replacePin } from "@/services/call-pins";
import { getCallRecord } from "@/utils/records/call-records";

import { PinSheet } from "./pin-sheet";

/** Returns a function that opens the pin sheet for a stored call and writes the chosen position, with Undo. */
export function useStoredPinEditor(): (call: { id: string }) => void {
  const { t } = useTranslator();
  const context = useServiceContext();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();

  async function savePin(callId: string, coordinates: Coordinates): Promise<void> {
    const call = getCallRecord(context.recordStore.getState(), callId)?.call;
    const result = call && (await replacePin(context, call, { ...coordinates, isApproximate: false }));
    if (!result?.ok) return;
    context.adapters.haptics.playFeedback("success");
    showSnackbar({ message: t("map.pin.saved"), undo: result.undo });
  }

  return ({ id }) => {
    const call = getCallRecord(context.recordStore.getState(), id)?.call;
    if (call) openSheet(<PinSheet call={call} onConfirm={(coordinates) => void savePin(id, coordinates)} />);
  };
}
