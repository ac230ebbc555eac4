import pLimit from "p-limit";

import type { Clock } from "@/types/adapters/device";
import type { ErrorLog } from "@/types/adapters/error-log";
import type { KeyValueStorage } from "@/types/adapters/storage";

const STORAGE_KEY = "doorleaf/error-log";
const ENTRY_SEPARATOR = "\n\n";
const MAX_ENTRY_COUNT = 20;
const MAX_ENTRY_LENGTH = 2000;
const MAX_FRAME_COUNT = 8;
const MAX_CAUSE_DEPTH = 3;

/** Matches codes such as `SQLITE_FULL`, `ERR_NETWORK` and `ENOSPC`. */
const ERROR_CODE_PATTERN = /\b(?:(?:SQLITE|ERR|E)_[A-Z_]+|E(?:NO[A-Z]{2,4}|ACCES|CONN[A-Z]+))\b/g;

/** A message can quote a record, an address or a file name, so only its error codes are kept. */
function describeError(error: unknown, depth = 0): string[] {
  if (!(error instanceof Error)) return [`thrown ${typeof error}`];
  const code = "code" in error && typeof error.code === "string" ? error.code : "";
  const codes = new Set(`${code} ${error.message}`.match(ERROR_CODE_PATTERN));
  const frames = (error.stack ?? "").replace(error.message, "").match(/^ +at .+$/gm) ?? [];
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return [
    [error.name, ...codes].join(" "),
    ...frames.slice(0, MAX_FRAME_COUNT),
    ...(hasCause ? ["caused by", ...describeError(error.cause, depth + 1)] : []),
  ];
}

/** Returns a bounded log. Entries stay in memory while `storage` fails, since that failure is often the one logged. */
export function createErrorLog(storage: KeyValueStorage, clock: Clock): ErrorLog {
  const enqueue = pLimit(1);
  let unsavedEntries: string[] = [];

  async function readEntries(): Promise<string[]> {
    const storedText = await storage.getItem(STORAGE_KEY).catch(() => null);
    return [...(storedText?.split(ENTRY_SEPARATOR) ?? []), ...unsavedEntries].slice(-MAX_ENTRY_COUNT);
  }

  async function appendEntry(entry: string): Promise<void> {
    unsavedEntries = [...unsavedEntries, entry].slice(-MAX_ENTRY_COUNT);
    await storage.setItem(STORAGE_KEY, (await readEntries()).join(ENTRY_SEPARATOR));
    unsavedEntries = [];
  }

  return {
    logError: (source, error) => {
      const lines = [`${clock.getNow().toISOString()} ${source}`, ...describeError(error)];
      // After a rejected write, the entry is still in `unsavedEntries`.
      enqueue(appendEntry, lines.join("\n").slice(0, MAX_ENTRY_LENGTH)).catch(() => {});
    },
    readErrorLog: () => enqueue(readEntries),
  };
}
