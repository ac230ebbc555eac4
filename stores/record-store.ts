import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Records } from "@/schemas/records";
import type { Settings } from "@/schemas/settings";
import type { Adapters } from "@/types/adapters";
import type { LogError } from "@/types/adapters/error-log";
import type { Failure, Success, WriteFailure } from "@/types/result";
import { createCollections, listCollections } from "@/utils/records/collections";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";
import { repairReferences } from "@/utils/records/references";

import { createRecordRepository, type RecordRepository } from "./persistence/record-repository";
import type { ValidationLevel } from "./persistence/shard-parser";

export type ChangeResult = Success<{ records: Records }> | Failure<string>;

export interface RecordStore extends Omit<StoreApi<Records>, "setState"> {
  /**
   * The only write path. Runs `change` on the current records after all earlier commits, stores the records
   * that it returns, and only then publishes them. A failure that `change` returns is passed through unwritten.
   * `isBackground` is for a change that the user did not make and that the app repeats later: it is not retried.
   */
  commitChange: <Result extends ChangeResult>(
    change: (records: Records) => Result,
    options?: { isBackground: boolean },
  ) => Promise<Result | WriteFailure>;
}

/** Called after each rejected write. Resolving to true repeats the write. */
export type ShouldRetryWrite = () => Promise<boolean>;

interface StoreDependencies {
  repository: RecordRepository;
  shouldRetryWrite: ShouldRetryWrite;
  logError: LogError;
}

type OpenedStore = Success<{ recordStore: RecordStore }>;

export type CorruptionFailure = Failure<
  "corrupt",
  {
    corruptNames: string[];
    retryLoad: () => Promise<LoadResult>;
    /** Moves the corrupt values to quarantine and opens the remaining records. */
    quarantineCorruption: () => Promise<OpenedStore | WriteFailure>;
  }
>;

/** `settings` are the stored ones if they could be read, so that the failure is shown in the user's language. */
export type LoadFailure = (Failure<"newerVersion"> | Failure<"unreadable"> | CorruptionFailure) & {
  settings: Settings;
};
export type LoadResult = OpenedStore | LoadFailure;

function createRecordStore(
  { repository, shouldRetryWrite, logError }: StoreDependencies,
  initialRecords: Records,
): RecordStore {
  const { setState, ...readonlyStore } = createStore<Records>(() => initialRecords);
  const enqueue = pLimit(1);

  async function saveWithRetry(previous: Records, next: Records, canRetry: boolean): Promise<boolean> {
    try {
      await repository.saveRecords(previous, next);
      return true;
    } catch (error) {
      logError("saveRecords", error);
      return canRetry && (await shouldRetryWrite()) && saveWithRetry(previous, next, canRetry);
    }
  }

  return {
    ...readonlyStore,
    commitChange: (change, options) =>
      enqueue(async () => {
        const previous = readonlyStore.getState();
        const result = change(previous);
        if (!result.ok) return result;
        const isSaved = await saveWithRetry(previous, result.records, !options?.isBackground);
        if (!isSaved) return { ok: false, reason: "writeFailed" } as const;
        setState(result.records, true);
        return result;
      }),
  };
}

async function quarantineCorruption(
  dependencies: StoreDependencies,
  records: Records,
  corruptNames: readonly string[],
): Promise<OpenedStore | WriteFailure> {
  try {
    const remainingRecords: Records = {
      ...records,
      ...createCollections(repairReferences(listCollections(records))),
      device: { ...records.device, hasQuarantinedData: true },
    };
    await dependencies.repository.quarantineShards(corruptNames, remainingRecords);
    return { ok: true, recordStore: createRecordStore(dependencies, remainingRecords) };
  } catch (error) {
    dependencies.logError("quarantineShards", error);
    return { ok: false, reason: "writeFailed" };
  }
}

async function loadRecordStore(dependencies: StoreDependencies, level: ValidationLevel): Promise<LoadResult> {
  try {
    const { records, corruptNames, isNewerVersion } = await dependencies.repository.loadRecords(level);
    const { settings } = records;
    if (isNewerVersion) return { ok: false, reason: "newerVersion", settings };
    if (corruptNames.length === 0) return { ok: true, recordStore: createRecordStore(dependencies, records) };
    // Repairing references reads the fields of every remaining record, so all of them must be valid.
    if (level === "shape") return await loadRecordStore(dependencies, "schema");
    return {
      ok: false,
      reason: "corrupt",
      settings,
      corruptNames,
      quarantineCorruption: () => quarantineCorruption(dependencies, records, corruptNames),
      retryLoad: () => loadRecordStore(dependencies, level),
    };
  } catch (error) {
    dependencies.logError("loadRecords", error);
    return { ok: false, reason: "unreadable", settings: EMPTY_RECORDS.settings };
  }
}

/** Loads the records. A store exists only after a successful load, so unreadable data is never overwritten. */
export function openRecordStore(
  { storage, logError }: Pick<Adapters, "storage" | "logError">,
  shouldRetryWrite: ShouldRetryWrite,
  level: ValidationLevel = "shape",
): Promise<LoadResult> {
  return loadRecordStore({ repository: createRecordRepository(storage, logError), shouldRetryWrite, logError }, level);
}
