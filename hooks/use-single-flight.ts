import { useRef } from "react";

/** Returns a handler that starts `action` unless an earlier call is still pending, so a double tap writes once. */
export function useSingleFlight<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): (...parameters: Parameters) => void {
  const isPending = useRef(false);
  return (...parameters) => {
    if (isPending.current) return;
    isPending.current = true;
    void action(...parameters).finally(() => {
      isPending.current = false;
    });
  };
}
