import { AppState } from "react-native";

import type { AppLifecycle } from "@/types/adapters/device";

export const nativeLifecycle: AppLifecycle = {
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
  subscribeToNextIdle: (listener) => {
    const callbackId = requestIdleCallback(listener);
    return () => cancelIdleCallback(callbackId);
  },
};
