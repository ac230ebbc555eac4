import type { KeyValueStorage, StorageEntry } from "@/types/adapters/storage";

import type { Shard, ShardChange } from "./shards";
import { getStorageKey, listGenerationNames, listStaleKeys } from "./storage-keys";

/** Android writes a value above about 2 MB but cannot read it back. */
const MAX_VALUE_BYTES = 1_800_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function fitsInOneValue(value: string): boolean {
  return (
    value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES ||
    (value.length <= MAX_VALUE_BYTES && new TextEncoder().encode(value).length <= MAX_VALUE_BYTES)
  );
}

export function assertShardsFit(changes: readonly ShardChange[]): void {
  for (const [name, json] of changes) {
    if (json !== null && !fitsInOneValue(json)) {
      throw new RangeError(`shard ${name} must be at most ${MAX_VALUE_BYTES} bytes, got ${json.length} code units`);
    }
  }
}

/** Returns every value of `generation` by name, the journal included. */
export async function readGeneration(storage: KeyValueStorage, generation: number): Promise<Shard[]> {
  const names = listGenerationNames(await storage.getAllKeys(), generation);
  if (names.length === 0) return [];
  const valuesByKey = new Map(await storage.multiGet(names.map((name) => getStorageKey(generation, name))));
  return names.flatMap((name) => {
    const json = valuesByKey.get(getStorageKey(generation, name));
    return typeof json === "string" ? [[name, json] as const] : [];
  });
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
