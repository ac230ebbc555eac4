/** Records `error` on the phone, without its message. `source` is a constant that names the failed operation. */
export type LogError = (source: string, error: unknown) => void;

export interface ErrorLog {
  logError: LogError;
  /** Resolves to the latest entries, oldest first. */
  readErrorLog: () => Promise<string[]>;
}
