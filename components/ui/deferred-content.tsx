import { useDeferredValue, type PropsWithChildren, type ReactNode } from "react";

/** Mounts `children` after its screen's first render. It is for the last cards of a scroll view. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
