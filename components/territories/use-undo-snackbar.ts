import { useShowSnackbar } from "@/hooks/use-overlays";
import type { TerritoryResult } from "@/services/territories";

/** Returns a function that awaits `change` and, if it succeeds, shows `message` with Undo. */
export function useUndoSnackbar(): (change: Promise<TerritoryResult>, message: string) => Promise<boolean> {
  const showSnackbar = useShowSnackbar();
  return async (change, message) => {
    const result = await change;
    if (result.ok) showSnackbar({ message, undo: result.undo });
    return result.ok;
  };
}
