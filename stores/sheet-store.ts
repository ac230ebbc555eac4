import type { ReactElement } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";

export interface SheetEntry {
  id: number;
  element: ReactElement;
  /** True while the exit animation runs. */
  isClosing: boolean;
  onClose?: () => void;
}

interface SheetState {
  /** Bottom to top. */
  sheets: readonly SheetEntry[];
  /** Shows `element`, which renders a `Sheet`. `onClose` runs once, however the sheet is closed. */
  openSheet: (element: ReactElement, onClose?: () => void) => void;
  closeSheet: (id: number) => void;
  removeSheet: (id: number) => void;
  removeAllSheets: () => void;
}

export type SheetStore = StoreApi<SheetState>;

export function findTopSheet(sheets: readonly SheetEntry[]): SheetEntry | undefined {
  return sheets.findLast((sheet) => !sheet.isClosing);
}

export function createSheetStore(): SheetStore {
  let nextId = 0;
  return createStore<SheetState>((set, get) => ({
    sheets: [],
    openSheet: (element, onClose) => {
      // A double tap on the opening control must not stack two copies of one sheet.
      const topSheet = findTopSheet(get().sheets);
      if (topSheet?.element.type === element.type && topSheet.element.key === element.key) {
        onClose?.();
        return;
      }
      set({ sheets: [...get().sheets, { id: nextId++, element, isClosing: false, onClose }] });
    },
    closeSheet: (id) => {
      const closedSheet = get().sheets.find((sheet) => sheet.id === id && !sheet.isClosing);
      if (!closedSheet) return;
      set({ sheets: get().sheets.map((sheet) => (sheet === closedSheet ? { ...sheet, isClosing: true } : sheet)) });
      closedSheet.onClose?.();
    },
    removeSheet: (id) => set({ sheets: get().sheets.filter((sheet) => sheet.id !== id) }),
    removeAllSheets: () => {
      for (const { id } of get().sheets) get().closeSheet(id);
      set({ sheets: [] });
    },
  }));
}
