import type { TaskOptions } from "@/types/task";

/** Ends an operation that the user cancelled. */
export class CancellationError extends Error {}

/** Reports `fraction`, or throws `CancellationError` once `signal` is aborted. */
export function reportProgress({ signal, onProgress }: TaskOptions, fraction: number): void {
  if (signal?.aborted) throw new CancellationError();
  onProgress?.(fraction);
}

/** Lets rendering and input run between two parts of a synchronous operation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
