import { useStore } from "zustand";

import type { PressStore } from "@/stores/press-store";
import { findTopSheet, type SheetEntry, type SheetStore } from "@/stores/sheet-store";
import type { SnackbarOptions, SnackbarStore } from "@/stores/snackbar-store";

import { createRequiredContext } from "./create-required-context";

interface OverlayStores {
  sheetStore: SheetStore;
  snackbarStore: SnackbarStore;
  pressStore: PressStore;
}

export const [OverlayStoresContext, useOverlayStores] = createRequiredContext<OverlayStores>("OverlayStoresContext");
export const [SheetEntryContext, useSheetEntry] = createRequiredContext<SheetEntry>("SheetEntryContext");

/** The element keeps the props that it was opened with, so a sheet owns its state and subscribes to what it shows. */
export function useOpenSheet(): (element: SheetEntry["element"], onClose?: () => void) => void {
  return useStore(useOverlayStores().sheetStore, (state) => state.openSheet);
}

/** Returns a function that closes the sheet in which the calling component is rendered. */
export function useCloseSheet(): () => void {
  const { sheetStore } = useOverlayStores();
  const { id } = useSheetEntry();
  return () => sheetStore.getState().closeSheet(id);
}

export function useHasOpenSheet(): boolean {
  return useStore(useOverlayStores().sheetStore, (state) => findTopSheet(state.sheets) !== undefined);
}

export function useShowSnackbar(): (options: SnackbarOptions) => void {
  return useStore(useOverlayStores().snackbarStore, (state) => state.showSnackbar);
}
