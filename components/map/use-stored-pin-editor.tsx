import { useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Call, Coordinates } from "@/schemas/call";
import { updateCall } from "@/services/calls";

import { PinSheet } from "./pin-sheet";

/** Returns a function that opens the pin sheet for a stored call and writes the chosen position, with Undo. */
export function useStoredPinEditor(): (call: Call) => void {
  const { t } = useTranslator();
  const context = useServiceContext();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();

  return (call) => {
    async function savePin(coordinates: Coordinates): Promise<void> {
      if (!(await updateCall(context, call.id, coordinates)).ok) return;
      context.adapters.haptics.playFeedback("success");
      showSnackbar({
        message: t("map.pin.saved"),
        undo: () => updateCall(context, call.id, { lat: call.lat, lng: call.lng }),
      });
    }
    openSheet(<PinSheet call={call} onConfirm={(coordinates) => void savePin(coordinates)} />);
  };
}
