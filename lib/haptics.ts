import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

import type { HapticKind, Haptics } from "@/types/adapters/device";

/** On Android, these would drive the vibrator directly and bypass the phone's touch feedback setting. */
const IOS_FEEDBACK_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** `Confirm` and `Reject` are not used, because they throw before Android 11. */
const ANDROID_FEEDBACK_TYPES: Record<HapticKind, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Virtual_Key,
  warning: AndroidHaptics.Long_Press,
};

export const nativeHaptics: Haptics = {
  playFeedback: (kind) => {
    if (Platform.OS === "android") void performAndroidHapticsAsync(ANDROID_FEEDBACK_TYPES[kind]);
    else void IOS_FEEDBACK_PLAYERS[kind]();
  },
};
