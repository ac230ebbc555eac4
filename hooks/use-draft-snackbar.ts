import { useEffect, useRef } from "react";

import type { Undo } from "@/types/result";

import { useOverlayStores } from "./use-overlays";

/** Returns a function that offers Undo for a change to unsaved state. The offer ends when the caller unmounts. */
export function useDraftSnackbar(): (message: string, revertChange: () => void) => void {
  const { snackbarStore } = useOverlayStores();
  const offeredUndo = useRef<Undo>(null);

  useEffect(
    () => () => {
      const { snackbar, expireSnackbar } = snackbarStore.getState();
      if (snackbar?.undo === offeredUndo.current) expireSnackbar();
    },
    [snackbarStore],
  );

  return (message, revertChange) => {
    offeredUndo.current = () => {
      revertChange();
      return Promise.resolve({ ok: true });
    };
    snackbarStore.getState().showSnackbar({ message, undo: offeredUndo.current });
  };
}
