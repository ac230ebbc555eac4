import { useOpenSheet } from "@/hooks/use-overlays";

import { ConfirmSheet, type ConfirmOptions } from "./confirm-sheet";

/** Returns a function that asks in a sheet, and resolves to false when the user cancels or dismisses it. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const openSheet = useOpenSheet();
  return (options) =>
    new Promise((resolve) => {
      openSheet(<ConfirmSheet key={options.title} {...options} onConfirm={() => resolve(true)} />, () =>
        resolve(false),
      );
    });
}
