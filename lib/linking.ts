import { canOpenURL, openSettings, openURL } from "expo-linking";

import type { Linking } from "@/types/adapters/device";

export const nativeLinking: Linking = {
  openUrl: async (url) => {
    try {
      await openURL(url);
    } catch (error) {
      // iOS also rejects when the user cancels its prompt to place the call.
      const isCancelledCall = url.startsWith("tel:") && (await canOpenURL(url));
      if (!isCancelledCall) throw error;
    }
  },
  openAppSettings: openSettings,
};
