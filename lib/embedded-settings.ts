import Constants from "expo-constants";

import type { EmbeddedSettings } from "@/config/build-settings";

/** Returns the settings that `app.config.ts` embedded in this build. */
export function getEmbeddedSettings(): EmbeddedSettings {
  return Constants.expoConfig?.extra as EmbeddedSettings;
}
