import { sum } from "es-toolkit/math/sum";

import type { LogError } from "@/types/adapters/error-log";
import type { KeyValueStorage, StorageEntry } from "@/types/adapters/storage";

import type { ShardChange } from "./shard-changes";
import { getQuarantineKey, getRetentionKey, getStorageKey, listStaleKeys } from "./storage-keys";
import { fitsInOneValue, MAX_VALUE_BYTES } from "./value-size";

/** Returns `changes` as one value, or undefined when that would be too large to store. */
export function serializeJournal(changes: readonly ShardChange[]): string | undefined {
  if (sum(changes.map(([, json]) => json?.length ?? 0)) > MAX_VALUE_BYTES) return undefined;
  const journal = JSON.stringify(changes);
  return fitsInOneValue(journal) ? journal : undefined;
}

/** Returns the values of `generation` by name, the journal included, and the names whose read is rejected. */
export async function readGeneration(
  storage: KeyValueStorage,
  allKeys: readonly string[],
  generation: number,
  logError: LogError,
): Promise<{ values: Map<string, string>; unreadableNames: string[] }> {
  const keyPrefix = getStorageKey(generation, "");
  const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
  const unreadableNames: string[] = [];

  async function readEntry(key: string): Promise<readonly [string, string | null]> {
    // iOS rejects only the first read of an unreadable value, and resolves later reads to null.
    const value = await storage.getItem(key).catch((error: unknown) => {
      logError("readShard", error);
      return null;
    });
    if (value === null) unreadableNames.push(key.slice(keyPrefix.length));
    return [key, value];
  }

  // One bad key rejects a whole `multiGet`, so the keys are then read one by one.
  const entries = await storage.multiGet(keys).catch(() => Promise.all(keys.map(readEntry)));
  const values = new Map<string, string>();
  for (const [key, value] of entries) {
    if (value !== null) values.set(key.slice(keyPrefix.length), value);
  }
  return { values, unreadableNames };
}

/** Copies the value of `key` to its quarantine key or, when it cannot be read, protects `key` from removal. */
export async function quarantineValue(storage: KeyValueStorage, key: string): Promise<void> {
  const value = await storage.getItem(key).catch(() => null);
  await (value === null ? storage.setItem(getRetentionKey(key), key) : storage.setItem(getQuarantineKey(key), value));
}

/** Writes and removes shards. It is idempotent but not atomic. AsyncStorage rejects empty batches. */
export async function writeShards(
  storage: KeyValueStorage,
  generation: number,
  changes: readonly ShardChange[],
): Promise<void> {
  const entries: StorageEntry[] = [];
  const removedKeys: string[] = [];
  for (const [name, json] of changes) {
    const key = getStorageKey(generation, name);
    if (json === null) removedKeys.push(key);
    else entries.push([key, json]);
  }
  if (entries.length > 0) await storage.multiSet(entries);
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
}

export async function removeStaleGenerations(storage: KeyValueStorage, currentGeneration: number): Promise<void> {
  const staleKeys = listStaleKeys(await storage.getAllKeys(), currentGeneration);
  if (staleKeys.length > 0) await storage.multiRemove(staleKeys);
}
