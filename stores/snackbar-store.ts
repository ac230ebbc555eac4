import { createStore, type StoreApi } from "zustand/vanilla";

import type { Undo } from "@/types/result";

export interface SnackbarOptions {
  message: string;
  undo?: Undo;
  /** Runs when the snackbar times out or is replaced, and not after Undo. */
  onExpire?: () => void;
}

interface ActiveSnackbar extends SnackbarOptions {
  id: number;
  /** A `performance.now()` value. */
  shownAtMs: number;
}

interface SnackbarState {
  snackbar: ActiveSnackbar | null;
  showSnackbar: (options: SnackbarOptions) => void;
  expireSnackbar: () => void;
  /** Hides the snackbar and returns its `undo`, so that a second call returns undefined. */
  takeUndo: () => Undo | undefined;
}

export type SnackbarStore = StoreApi<SnackbarState>;

export function createSnackbarStore(): SnackbarStore {
  let nextId = 0;
  return createStore<SnackbarState>((set, get) => ({
    snackbar: null,
    showSnackbar: (options) => {
      get().expireSnackbar();
      set({ snackbar: { ...options, id: nextId++, shownAtMs: performance.now() } });
    },
    expireSnackbar: () => {
      get().snackbar?.onExpire?.();
      set({ snackbar: null });
    },
    takeUndo: () => {
      const undo = get().snackbar?.undo;
      set({ snackbar: null });
      return undo;
    },
  }));
}
