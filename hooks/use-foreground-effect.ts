import { useEffect, useEffectEvent } from "react";

import { useAdapters } from "./use-adapters";

/** Calls `onForeground` each time the app returns to the foreground. */
export function useForegroundEffect(onForeground: () => void): void {
  const { lifecycle } = useAdapters();
  const handleForeground = useEffectEvent(onForeground);
  useEffect(() => lifecycle.subscribeToForeground(() => handleForeground()), [lifecycle]);
}
