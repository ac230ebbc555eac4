/** Controls a long operation. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, in `[0, 1]`. */
  onProgress?: (fraction: number) => void;
}
