import { z } from "zod";

import type { Records } from "@/schemas/records";
import type { KeyValueStorage } from "@/types/adapters/storage";
import { parseJson } from "@/utils/common/parse-json";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";

import { NO_GENERATION, readCurrentGeneration, writeManifest } from "./manifest";
import {
  assertShardsFit,
  quarantineValue,
  readGeneration,
  removeStaleGenerations,
  serializeJournal,
  writeShards,
} from "./shard-storage";
import { diffShards, parseShards, type ShardChange } from "./shards";
import { getStorageKey, JOURNAL_NAME } from "./storage-keys";

/** Reads and atomically writes the records. Calls must not overlap, and `loadRecords` must succeed first. */
export interface RecordRepository {
  /** Never writes. `records` lacks the shards in `corruptNames`, which must be quarantined before any save. */
  loadRecords: () => Promise<{ records: Records; corruptNames: string[] }>;
  /** Preserves the values of `corruptNames` outside the generations, then stores `records` as a new generation. */
  quarantineShards: (corruptNames: readonly string[], records: Records) => Promise<void>;
  /** Resolves once the change is durable. After a rejection, storage still holds `previous`. */
  saveRecords: (previous: Records, next: Records) => Promise<void>;
}

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

/** Handles the failure of a step after the commit point. The change is durable, and a later save repeats the step. */
function deferCleanup(): void {}

export function createRecordRepository(storage: KeyValueStorage): RecordRepository {
  let generation = NO_GENERATION;
  /** Changes that are in the stored journal and may be missing from their shards. */
  let journaledChanges: readonly ShardChange[] = [];
  /** True when the manifest could not be loaded, or after a rejected write of it, which iOS may still flush later. */
  let isManifestInDoubt = false;
  let unreadNames: string[] = [];

  const loadRecords: RecordRepository["loadRecords"] = async () => {
    const keys = await storage.getAllKeys();
    ({ generation, isInferred: isManifestInDoubt } = await readCurrentGeneration(storage, keys));
    const { values, unreadableNames } = await readGeneration(storage, keys, generation);
    // iOS treats a key as absent after one failed read, so a repeated load must remember the failure.
    unreadNames = [...new Set([...unreadNames, ...unreadableNames])].filter((name) => !values.has(name));

    const journal = journalSchema.safeParse(parseJson(values.get(JOURNAL_NAME) ?? "[]"));
    values.delete(JOURNAL_NAME);
    journaledChanges = journal.data ?? [];
    for (const [name, json] of journaledChanges) {
      if (json === null) values.delete(name);
      else values.set(name, json);
    }

    const { records, malformedNames } = parseShards(values);
    return {
      records,
      corruptNames: [...unreadNames, ...malformedNames, ...(journal.success ? [] : [JOURNAL_NAME])],
    };
  };

  async function repairManifest(): Promise<void> {
    if (isManifestInDoubt) await writeManifest(storage, generation);
    isManifestInDoubt = false;
  }

  async function checkpointJournal(): Promise<void> {
    if (journaledChanges.length === 0) return;
    await writeShards(storage, generation, journaledChanges);
    await storage.multiRemove([getStorageKey(generation, JOURNAL_NAME)]);
    journaledChanges = [];
  }

  async function commitThroughJournal(changes: readonly ShardChange[], journal: string): Promise<void> {
    await checkpointJournal();
    await storage.setItem(getStorageKey(generation, JOURNAL_NAME), journal); // Commit point.
    journaledChanges = changes;
    await checkpointJournal().catch(deferCleanup);
  }

  async function commitNewGeneration(allShards: readonly ShardChange[]): Promise<void> {
    await removeStaleGenerations(storage, generation);
    await writeShards(storage, generation + 1, allShards);
    isManifestInDoubt = true;
    await writeManifest(storage, generation + 1); // Commit point.
    isManifestInDoubt = false;
    generation += 1;
    journaledChanges = [];
    await removeStaleGenerations(storage, generation).catch(deferCleanup);
  }

  async function saveRecords(previous: Records, next: Records): Promise<void> {
    const changes = diffShards(previous, next);
    if (changes.length === 0) return;
    assertShardsFit(changes);
    await repairManifest();
    const journal = serializeJournal(changes);
    if (generation !== NO_GENERATION && journal !== undefined) {
      await commitThroughJournal(changes, journal);
    } else {
      await commitNewGeneration(diffShards(EMPTY_RECORDS, next, changes));
    }
  }

  async function quarantineShards(corruptNames: readonly string[], records: Records): Promise<void> {
    await repairManifest();
    for (const name of corruptNames) await quarantineValue(storage, getStorageKey(generation, name));
    await commitNewGeneration(diffShards(EMPTY_RECORDS, records));
  }

  return { loadRecords, saveRecords, quarantineShards };
}
