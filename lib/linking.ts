import { openSettings, openURL } from "expo-linking";

import type { Linking } from "@/types/adapters/device";

export const nativeLinking: Linking = {
  openUrl: async (url) => {
    await openURL(url);
  },
  openAppSettings: openSettings,
};
