import { startOfMinute } from "date-fns/startOfMinute";
import { useSyncExternalStore } from "react";

import { MS_PER_SECOND } from "@/constants/time";

import { useAdapters } from "./use-adapters";

function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, MS_PER_SECOND);
  return () => clearInterval(interval);
}

/** Returns the start of the current minute, and renders the caller when it changes. */
export function useCurrentMinute(): Date {
  const { clock } = useAdapters();
  const minuteMs = useSyncExternalStore(subscribeToTicks, () => startOfMinute(clock.getNow()).getTime());
  return new Date(minuteMs);
}
