import { useEffect, useState } from "react";

import { MS_PER_SECOND } from "@/constants/time";
import type { LocalDate } from "@/schemas/primitives";
import { toLocalDate } from "@/utils/common/local-date";

import { createRequiredContext } from "./create-required-context";
import { useAdapters } from "./use-adapters";
import { useForegroundEffect } from "./use-foreground-effect";

const POLL_INTERVAL_MS = 5 * MS_PER_SECOND;

export const [TodayContext, useToday] = createRequiredContext<LocalDate>("TodayContext");

/** Returns the value for `TodayContext`. Polling covers midnight as well as clock and time zone changes. */
export function useClockDate(): LocalDate {
  const { clock } = useAdapters();
  const [today, setToday] = useState(() => toLocalDate(clock.getNow()));

  useForegroundEffect(() => setToday(toLocalDate(clock.getNow())));
  useEffect(() => {
    const interval = setInterval(() => setToday(toLocalDate(clock.getNow())), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return today;
}
