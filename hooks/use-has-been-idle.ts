import { startTransition, useEffect, useState } from "react";

import { useAdapters } from "./use-adapters";

/** Returns true once the app has been idle after the caller mounted. A tap interrupts the render that this causes. */
export function useHasBeenIdle(): boolean {
  const { lifecycle } = useAdapters();
  const [hasBeenIdle, setHasBeenIdle] = useState(false);
  useEffect(() => lifecycle.subscribeToNextIdle(() => startTransition(() => setHasBeenIdle(true))), [lifecycle]);
  return hasBeenIdle;
}
