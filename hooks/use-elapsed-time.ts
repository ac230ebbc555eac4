import { useSyncExternalStore } from "react";

import type { TimerState } from "@/schemas/timer-state";
import { formatElapsedTime } from "@/utils/common/duration";
import { calculateElapsedMs } from "@/utils/timer/timer-split";

import { useAdapters } from "./use-adapters";

/** Shorter than a second, so that interval drift never skips a displayed second. */
const POLL_INTERVAL_MS = 250;

/** Returns the timer's time as `h:mm:ss`, and renders the caller only when that text changes. */
export function useElapsedTime(timer: TimerState): string {
  const { clock } = useAdapters();
  const subscribeToTicks = (onTick: () => void) => {
    const interval = timer.running ? setInterval(onTick, POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(interval);
  };
  return useSyncExternalStore(subscribeToTicks, () =>
    formatElapsedTime(timer.running ? calculateElapsedMs(timer, clock.getNow()) : 0),
  );
}
