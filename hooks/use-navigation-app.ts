import { buildNavigationUrl, MAX_STOPS_PER_URL, type Destination } from "@/utils/route/navigation-url";

import { useAdapters } from "./use-adapters";
import { useShowSnackbar } from "./use-overlays";
import { useSetting } from "./use-records";
import { useTranslator } from "./use-translator";

interface NavigationLauncher {
  maxStopCount: number;
  /** Resolves to false, and tells the user, when no app handles the URL. */
  openDirections: (stops: readonly Destination[]) => Promise<boolean>;
}

/** Opens the phone's navigation app in the stored travel mode. */
export function useNavigationApp(): NavigationLauncher {
  const { t } = useTranslator();
  const { linking, navigationApp, logError } = useAdapters();
  const showSnackbar = useShowSnackbar();
  const [travelMode] = useSetting("travelMode");

  async function openDirections(stops: readonly Destination[]): Promise<boolean> {
    const url = buildNavigationUrl(navigationApp, stops, travelMode);
    try {
      await linking.openUrl(url);
      return true;
    } catch (error) {
      logError("openDirections", error);
      showSnackbar({ message: t("map.noNavigationApp") });
      return false;
    }
  }

  return { maxStopCount: MAX_STOPS_PER_URL[navigationApp][travelMode], openDirections };
}
