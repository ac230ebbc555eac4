import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

import type { SystemUi } from "@/types/adapters/device";

export function createNativeSystemUi(): SystemUi {
  void preventAutoHideAsync();
  return {
    hideSplashScreen: hide,
    applyAppearance: (appearance, backgroundColor) => {
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
      void setBackgroundColorAsync(backgroundColor);
    },
  };
}
