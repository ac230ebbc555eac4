import { useRef } from "react";

import { useAdapters } from "./use-adapters";
import { DOUBLE_TAP_TIMEOUT_MS } from "./use-double-tap";

/**
 * Returns a handler that starts `action` and ignores the second tap of a double tap. It is for a control that stays
 * on screen after its write, which usually ends between the taps, so that `useSingleFlight` would let both through.
 * Taps with different values of `targetId` are never a double tap.
 */
export function useDoubleTapGuard<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  targetId?: string,
): (...args: Args) => void {
  const { clock } = useAdapters();
  const lastTap = useRef({ timeMs: -Infinity, targetId });
  return (...args) => {
    const nowMs = clock.getNow().getTime();
    // The difference is negative after the clock is set back.
    const isRecent = Math.abs(nowMs - lastTap.current.timeMs) < DOUBLE_TAP_TIMEOUT_MS;
    if (isRecent && targetId === lastTap.current.targetId) return;
    lastTap.current = { timeMs: nowMs, targetId };
    void action(...args);
  };
}
