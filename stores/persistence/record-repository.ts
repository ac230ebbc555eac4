import { z } from "zod";

import type { Records } from "@/schemas/records";
import type { KeyValueStorage } from "@/types/adapters/storage";
import { EMPTY_RECORDS } from "@/utils/empty-records";

import { readManifest, writeManifest } from "./manifest";
import { assertShardsFit, fitsInOneValue, readGeneration, removeStaleGenerations, writeShards } from "./shard-storage";
import { diffShards, parseShards, type ShardChange } from "./shards";
import { getStorageKey, JOURNAL_NAME } from "./storage-keys";

/** Reads and atomically writes the records. Calls must not overlap, and `loadRecords` must succeed first. */
export interface RecordRepository {
  /** Never writes. */
  loadRecords: () => Promise<Records>;
  /** Resolves once the change is durable. After a rejection, storage still holds `previous`. */
  saveRecords: (previous: Records, next: Records) => Promise<void>;
}

/** The generation of an install that has not written a manifest yet. */
const NO_GENERATION = 0;

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

/** Handles the failure of a step after the commit point. The change is durable, and a later save repeats the step. */
function deferCleanup(): void {}

export function createRecordRepository(storage: KeyValueStorage): RecordRepository {
  let generation = NO_GENERATION;
  /** Changes that are in the stored journal and may be missing from their shards. */
  let journaledChanges: readonly ShardChange[] = [];
  /** True after a rejected manifest write, which iOS keeps in memory and flushes with the next write. */
  let isManifestInDoubt = false;

  async function loadRecords(): Promise<Records> {
    generation = (await readManifest(storage))?.generation ?? NO_GENERATION;
    const shards = new Map(await readGeneration(storage, generation));
    journaledChanges = journalSchema.parse(JSON.parse(shards.get(JOURNAL_NAME) ?? "[]"));
    shards.delete(JOURNAL_NAME);
    for (const [name, json] of journaledChanges) {
      if (json === null) shards.delete(name);
      else shards.set(name, json);
    }
    return parseShards([...shards]);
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

  async function commitNewGeneration(records: Records): Promise<void> {
    await removeStaleGenerations(storage, generation);
    await writeShards(storage, generation + 1, diffShards(EMPTY_RECORDS, records));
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
    if (isManifestInDoubt) {
      await writeManifest(storage, generation);
      isManifestInDoubt = false;
    }
    const journal = JSON.stringify(changes);
    if (generation !== NO_GENERATION && fitsInOneValue(journal)) {
      await commitThroughJournal(changes, journal);
    } else {
      await commitNewGeneration(next);
    }
  }

  return { loadRecords, saveRecords };
}
