import { Platform } from "react-native";

import { getNavigationApp } from "@/lib/navigation-app";

test.each([
  ["17.7.1", "appleSingleStop"],
  ["18.3", "appleSingleStop"],
  ["18.4", "apple"],
  ["18.10", "apple"],
  ["26.0", "apple"],
])("chooses the navigation app for system version %s", (version, expectedIosApp) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  expect(getNavigationApp()).toBe(Platform.select({ ios: expectedIosApp, android: "google" }));
});
