import { useState } from "react";

import { toLocalDate, toLocalTime } from "@/utils/common/local-date";
import type { WallClockTime } from "@/utils/territories/time-of-week";

import { useAdapters } from "./use-adapters";
import { useForegroundEffect } from "./use-foreground-effect";

/** Returns the local time at mount, at the last return to the foreground, or at the last call of the returned function. */
export function useWallClockTime(): [WallClockTime, () => void] {
  const { clock } = useAdapters();
  const [now, setNow] = useState(clock.getNow);
  const refreshTime = (): void => setNow(clock.getNow());
  useForegroundEffect(refreshTime);
  return [{ date: toLocalDate(now), time: toLocalTime(now) }, refreshTime];
}
