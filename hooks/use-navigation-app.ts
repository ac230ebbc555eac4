import type { Coordinates } from "@/schemas/call";
import { buildNavigationUrl, MAX_STOPS_PER_URL } from "@/utils/route/navigation-url";

import { useAdapters } from "./use-adapters";
import { useShowSnackbar } from "./use-overlays";
import { useSetting } from "./use-records";
import { useTranslator } from "./use-translator";

interface NavigationLauncher {
  maxStopCount: number;
  /** Resolves to false, and tells the user, when no app handles the URL. */
  openDirections: (stops: readonly Coordinates[]) => Promise<boolean>;
}

/** Opens the phone's navigation app in the stored travel mode. */
export function useNavigationApp(): NavigationLauncher {
  const { t } = useTranslator();
  const { linking, navigationApp } = useAdapters();
  const showSnackbar = useShowSnackbar();
  const [travelMode] = useSetting("travelMode");

  async function openDirections(stops: readonly Coordinates[]): Promise<boolean> {
    const url = buildNavigationUrl(navigationApp, stops, travelMode);
    try {
      await linking.openUrl(url);
      return true;
    } catch {
      showSnackbar({ message: t("map.noNavigationApp") });
      return false;
    }
  }

  return { maxStopCount: MAX_STOPS_PER_URL[navigationApp][travelMode], openDirections };
}
