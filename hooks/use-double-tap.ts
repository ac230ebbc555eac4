import { useRef } from "react";
import type { GestureResponderEvent } from "react-native";

export const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Returns a press handler. A second tap within the timeout calls `onDoubleTap`.
 * It compares the events' own timestamps, so a slow render between the taps does not split them.
 */
export function useDoubleTap(onDoubleTap: () => void): (event: GestureResponderEvent) => void {
  const lastTapMs = useRef(-Infinity);
  return ({ timeStamp }) => {
    const isDoubleTap = timeStamp - lastTapMs.current < DOUBLE_TAP_TIMEOUT_MS;
    lastTapMs.current = isDoubleTap ? -Infinity : timeStamp;
    if (isDoubleTap) onDoubleTap();
  };
}
