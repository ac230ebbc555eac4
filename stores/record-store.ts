import { createStore, type StoreApi } from "zustand/vanilla";

import type { Records } from "@/schemas/records";
import type { KeyValueStorage } from "@/types/adapters/storage";
import type { Failure, Success, WriteFailure } from "@/types/result";
import { createSerialQueue } from "@/utils/common/serial-queue";
import { repairReferences } from "@/utils/records/reference-repair";

import { NewerSchemaError } from "./persistence/manifest";
import { createRecordRepository, type RecordRepository } from "./persistence/record-repository";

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
export type ShouldRetryWrite = (error: unknown) => Promise<boolean>;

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

export type LoadFailure = Failure<"newerVersion"> | Failure<"unreadable"> | CorruptionFailure;
export type LoadResult = OpenedStore | LoadFailure;

function createRecordStore(
  repository: RecordRepository,
  initialRecords: Records,
  shouldRetryWrite: ShouldRetryWrite,
): RecordStore {
  const { setState, ...readonlyStore } = createStore<Records>(() => initialRecords);
  const enqueue = createSerialQueue();

  async function saveWithRetry(previous: Records, next: Records, canRetry: boolean): Promise<boolean> {
    try {
      await repository.saveRecords(previous, next);
      return true;
    } catch (error) {
      return canRetry && (await shouldRetryWrite(error)) && saveWithRetry(previous, next, canRetry);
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
        if (!isSaved) return { ok: false, reason: "writeFailed" };
        setState(result.records, true);
        return result;
      }),
  };
}

async function loadRecordStore(repository: RecordRepository, shouldRetryWrite: ShouldRetryWrite): Promise<LoadResult> {
  const openStore = (records: Records): OpenedStore => ({
    ok: true,
    recordStore: createRecordStore(repository, records, shouldRetryWrite),
  });

  try {
    const { records, corruptNames } = await repository.loadRecords();
    if (corruptNames.length === 0) return openStore(records);

    const remainingRecords = { ...repairReferences(records), device: { ...records.device, hasQuarantinedData: true } };
    const quarantineCorruption: CorruptionFailure["quarantineCorruption"] = () =>
      repository.quarantineShards(corruptNames, remainingRecords).then(
        () => openStore(remainingRecords),
        () => ({ ok: false, reason: "writeFailed" }),
      );
    return {
      ok: false,
      reason: "corrupt",
      corruptNames,
      quarantineCorruption,
      retryLoad: () => loadRecordStore(repository, shouldRetryWrite),
    };
  } catch (error) {
    return error instanceof NewerSchemaError
      ? { ok: false, reason: "newerVersion" }
      : { ok: false, reason: "unreadable" };
  }
}

/** Loads the records. A store exists only after a successful load, so unreadable data is never overwritten. */
export function openRecordStore(storage: KeyValueStorage, shouldRetryWrite: ShouldRetryWrite): Promise<LoadResult> {
  return loadRecordStore(createRecordRepository(storage), shouldRetryWrite);
}
