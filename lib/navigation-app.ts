import { Platform } from "react-native";

import type { NavigationApp } from "@/types/adapters/map";

export function getNavigationApp(): NavigationApp {
  if (Platform.OS !== "ios") return "google";
  const [major = 0, minor = 0] = String(Platform.Version).split(".").map(Number);
  return major > 18 || (major === 18 && minor >= 4) ? "apple" : "appleSingleStop";
}
