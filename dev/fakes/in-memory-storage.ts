import type { KeyValueStorage, StorageEntry } from "@/types/adapters/storage";

const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;
/** iOS stores a longer value in a file of its own, and a shorter one in its manifest. */
const IOS_MAX_INLINE_LENGTH = 1024;

/** A key with its new value, or with null when it is removed. */
export type StorageWrite = readonly [key: string, value: string | null];

export interface InMemoryStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** Keys whose read is rejected. After the first rejection, iOS treats the key as absent. */
  readonly unreadableKeys: Set<string>;
  /** While true, listing the keys is rejected, as when the database cannot be opened. */
  isUnavailable: boolean;
  /** The number of atomic writes attempted so far. */
  writeCount: number;
  writtenLength: number;
  /** Rejects the atomic write with this zero-based index. Rejecting all later ones simulates a killed process. */
  shouldFailWrite: (writeIndex: number) => boolean;
}

interface InMemoryStorageOptions {
  /** Android writes a batch in one transaction. iOS writes it key by key. */
  platform?: "android" | "ios";
  entries?: Iterable<StorageEntry>;
  /** Mirrors each successful batch to durable storage. */
  persistWrites?: (writes: readonly StorageWrite[]) => Promise<void>;
}

/** Returns a storage with AsyncStorage's limits and atomicity on `platform`. */
export function createInMemoryStorage({
  platform = "android",
  entries,
  persistWrites,
}: InMemoryStorageOptions = {}): InMemoryStorage {
  const values = new Map(entries);
  const rejectedKeys = new Set<string>();

  const isDropped = (key: string): boolean =>
    platform === "ios" && rejectedKeys.has(key) && storage.unreadableKeys.has(key);

  function readValue(key: string): string | null {
    if (isDropped(key)) return null;
    const value = values.get(key) ?? null;
    const mayBeOversized = platform === "android" && value !== null && value.length * 3 > ANDROID_MAX_READABLE_BYTES;
    if (
      storage.unreadableKeys.has(key) ||
      (mayBeOversized && new TextEncoder().encode(value).length > ANDROID_MAX_READABLE_BYTES)
    ) {
      rejectedKeys.add(key);
      throw new Error(`value of key ${key} is unreadable`);
    }
    return value;
  }

  function applyAtomicWrite(writes: readonly StorageWrite[]): void {
    const writeIndex = storage.writeCount++;
    if (storage.shouldFailWrite(writeIndex)) throw new Error(`write ${writeIndex} failed`);
    for (const [key, value] of writes) {
      if (value === null) values.delete(key);
      else values.set(key, value);
      storage.writtenLength += value?.length ?? 0;
    }
  }

  async function writeBatch(writes: readonly StorageWrite[]): Promise<void> {
    if (writes.length === 0) throw new Error("batch must not be empty");
    if (platform === "android") {
      applyAtomicWrite(writes);
    } else {
      for (const [key, value] of writes) {
        const isMovedInline =
          value !== null &&
          value.length <= IOS_MAX_INLINE_LENGTH &&
          (values.get(key)?.length ?? 0) > IOS_MAX_INLINE_LENGTH;
        // iOS deletes the file of the previous value before it writes the manifest.
        if (isMovedInline) applyAtomicWrite([[key, null]]);
        applyAtomicWrite([[key, value]]);
      }
    }
    await persistWrites?.(writes);
  }

  const storage: InMemoryStorage = {
    values,
    unreadableKeys: new Set(),
    isUnavailable: false,
    writeCount: 0,
    writtenLength: 0,
    shouldFailWrite: () => false,
    getAllKeys: async () => {
      if (storage.isUnavailable) throw new Error("storage is unavailable");
      return [...values.keys()].filter((key) => !isDropped(key));
    },
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    setItem: (key, value) => writeBatch([[key, value]]),
    multiSet: writeBatch,
    multiRemove: (keys) => writeBatch(keys.map((key) => [key, null])),
  };
  return storage;
}
