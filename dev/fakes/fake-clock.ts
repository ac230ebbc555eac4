import { MS_PER_MINUTE } from "@/constants/time";
import type { Clock } from "@/types/adapters/device";

interface FakeClock extends Clock {
  /** `dateTime` is an ISO 8601 string. Without an offset it is local time. */
  setNow: (dateTime: string) => void;
  advanceMinutes: (minutes: number) => void;
}

export function createFakeClock(initialDateTime: string): FakeClock {
  let nowMs = Date.parse(initialDateTime);
  return {
    getNow: () => new Date(nowMs),
    setNow: (dateTime) => {
      nowMs = Date.parse(dateTime);
    },
    advanceMinutes: (minutes) => {
      nowMs += minutes * MS_PER_MINUTE;
    },
  };
}
