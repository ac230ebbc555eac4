import { useEffect, useState } from "react";

import { MS_PER_SECOND } from "@/constants/time";

/**
 * Returns the seconds that remain of `initialSeconds`, and a function that starts a new countdown.
 * It reads the wall clock, because timers are suspended while the app is in the background.
 */
export function useCountdown(initialSeconds: number): [number, (seconds: number) => void] {
  const [countdown, setCountdown] = useState({ seconds: initialSeconds });
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const endMs = Date.now() + countdown.seconds * MS_PER_SECOND;
    const interval = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((endMs - Date.now()) / MS_PER_SECOND))),
      MS_PER_SECOND,
    );
    return () => clearInterval(interval);
  }, [countdown]);

  function startCountdown(seconds: number): void {
    setCountdown({ seconds });
    setRemainingSeconds(seconds);
  }

  return [remainingSeconds, startCountdown];
}
