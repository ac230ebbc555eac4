import { useRef } from "react";

import { useAdapters } from "./use-adapters";
import { DOUBLE_TAP_TIMEOUT_MS } from "./use-double-tap";

/**
 * Returns a handler that starts `action` and ignores the second tap of a double tap. It is for a control that stays
 * on screen after its write, which usually ends between the taps, so that `useSingleFlight` would let both through.
 */
export function useDoubleTapGuard<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): (...args: Args) => void {
  const { clock } = useAdapters();
  const lastTapMs = useRef(-Infinity);
  return (...args) => {
    const nowMs = clock.getNow().getTime();
    // The difference is negative after the clock is set back.
    if (Math.abs(nowMs - lastTapMs.current) < DOUBLE_TAP_TIMEOUT_MS) return;
    lastTapMs.current = nowMs;
    void action(...args);
  };
}
