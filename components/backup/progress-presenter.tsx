import { createStore } from "zustand";

import { isCancellableStage, type BackupPrompts, type BackupStage } from "@/services/backup/backup-context";
import { findTopSheet, type SheetStore } from "@/stores/sheet-store";
import type { TaskOptions } from "@/types/task";

import { ProgressSheet, type Progress } from "./progress-sheet";

/** Work that ends sooner shows no sheet, which would only flicker. */
const SHEET_DELAY_MS = 250;

/** Shows consecutive stages in one sheet, whose Cancel aborts `controller`. */
export function createProgressPresenter(
  sheetStore: SheetStore,
  controller: AbortController,
): Pick<BackupPrompts, "startStage" | "endStage"> {
  const progressStore = createStore<Progress>(() => ({ stage: "connecting", percent: 0 }));
  const getTopSheetId = (): number | undefined => findTopSheet(sheetStore.getState().sheets)?.id;
  let openTimeout: ReturnType<typeof setTimeout> | undefined;
  let sheetId: number | undefined;

  function endStage(): void {
    clearTimeout(openTimeout);
    if (sheetId !== undefined) sheetStore.getState().closeSheet(sheetId);
    openTimeout = undefined;
    sheetId = undefined;
  }

  function scheduleSheet(): void {
    const initialTopSheetId = getTopSheetId();
    openTimeout = setTimeout(() => {
      // The stage can be waiting for the Retry sheet of a failed write, which must stay on top.
      if (getTopSheetId() !== initialTopSheetId) return;
      sheetStore
        .getState()
        .openSheet(<ProgressSheet progressStore={progressStore} onCancel={() => controller.abort()} />);
      sheetId = getTopSheetId();
    }, SHEET_DELAY_MS);
  }

  function startStage(stage: BackupStage): TaskOptions {
    progressStore.setState({ stage, percent: 0 });
    if (openTimeout === undefined) scheduleSheet();
    return {
      signal: isCancellableStage(stage) ? controller.signal : undefined,
      onProgress: (fraction) => progressStore.setState({ percent: Math.round(fraction * 100) }),
    };
  }

  return { startStage, endStage };
}
