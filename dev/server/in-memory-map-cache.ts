import pLimit from "p-limit";

import type { CacheEntry, MapCacheRepository } from "@/server/src/map/map-repository";

/** Deletes nothing, because the sample town has only a few squares. */
export function createInMemoryMapCache(): MapCacheRepository {
  const entriesByKey = new Map<string, CacheEntry>();
  const limitTasks = pLimit(1);
  return {
    findEntry: async (key) => entriesByKey.get(key),
    storeEntry: async (key, entry) => void entriesByKey.set(key, entry),
    runExclusively: (_key, runTask) => limitTasks(runTask),
  };
}
