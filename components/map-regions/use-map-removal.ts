import { useConfirm } from "@/components/ui/use-confirm";
import { useAdapters } from "@/hooks/use-adapters";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";

/** Returns a function that asks with `message`, runs `removeFiles` and reports the outcome for the map `name`. */
export function useMapRemoval(): (name: string, message: string, removeFiles: () => Promise<void>) => Promise<void> {
  const { t } = useTranslator();
  const { logError } = useAdapters();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();

  return async (name, message, removeFiles) => {
    const title = t("mapRegions.removeTitle", { name });
    if (!(await confirm({ title, message, confirmLabel: t("common.remove"), isDestructive: true }))) return;
    try {
      await removeFiles();
      showSnackbar({ message: t("mapRegions.removed", { name }) });
    } catch (error) {
      logError("removeMap", error);
      showSnackbar({ message: t("mapRegions.removeFailed", { name }) });
    }
  };
}
