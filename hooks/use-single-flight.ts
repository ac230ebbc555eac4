import { useRef } from "react";

/** Returns a handler that starts `action` unless an earlier call is still pending, so a double tap writes once. */
export function useSingleFlight<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): (...args: Args) => void {
  const isPending = useRef(false);
  return (...args) => {
    if (isPending.current) return;
    isPending.current = true;
    void action(...args).finally(() => {
      isPending.current = false;
    });
  };
}
