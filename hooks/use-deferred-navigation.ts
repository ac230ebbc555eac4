import { useEffect, useEffectEvent, useRef } from "react";

import { useOverlayStores } from "./use-overlays";

/**
 * Returns a function that runs `navigate` once no sheet is open, for events from outside the app.
 * A sheet's input may belong to the screen under it. Only the latest `navigate` is kept.
 */
export function useDeferredNavigation(): (navigate: () => void) => void {
  const { sheetStore } = useOverlayStores();
  const pendingNavigation = useRef<() => void>(null);

  const runPendingNavigation = (): void => {
    if (sheetStore.getState().sheets.length > 0) return;
    const navigate = pendingNavigation.current;
    pendingNavigation.current = null;
    navigate?.();
  };

  const handleSheetChange = useEffectEvent(runPendingNavigation);
  useEffect(() => sheetStore.subscribe(() => handleSheetChange()), [sheetStore]);

  return (navigate) => {
    pendingNavigation.current = navigate;
    runPendingNavigation();
  };
}
