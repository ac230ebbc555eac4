import { performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

import { nativeHaptics } from "@/lib/haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test("plays feedback through the API that follows the phone's haptics setting", () => {
  nativeHaptics.playFeedback("selection");
  expect(Platform.select({ android: performAndroidHapticsAsync, ios: selectionAsync })).toHaveBeenCalledTimes(1);
});
