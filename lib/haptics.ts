import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { HapticKind, Haptics } from "@/types/adapters/device";

const FEEDBACK_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const nativeHaptics: Haptics = {
  playFeedback: (kind) => void FEEDBACK_PLAYERS[kind](),
};
