import { noop } from "es-toolkit/function/noop";
import { z } from "zod";

import { createArraySchema } from "@/schemas/fail-fast";
import { SCHEMA_VERSION, type Records } from "@/schemas/records";
import type { LogError } from "@/types/adapters/error-log";
import type { KeyValueStorage } from "@/types/adapters/storage";
import { parseJson } from "@/utils/common/parse-json";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";

import { NO_GENERATION, readManifest, VERSION_MARKER, writeManifest, type Manifest } from "./manifest";
import { diffShards, type ShardChange } from "./shard-changes";
import { parseShards, type ValidationLevel } from "./shard-parser";
import {
  quarantineValue,
  readGeneration,
  removeStaleGenerations,
  serializeJournal,
  writeShards,
} from "./shard-storage";
import { getStorageKey, JOURNAL_NAME, listSplitShardNames, parseVersionName } from "./storage-keys";

interface LoadedRecords {
  records: Records;
  /** The values that `records` lacks wholly or in part. They must be quarantined before any save. */
  corruptNames: string[];
  /** True when a release with a higher `SCHEMA_VERSION` wrote the storage. Nothing may then be saved. */
  isNewerVersion: boolean;
}

/** Reads and atomically writes the records. Calls must not overlap, and `loadRecords` must succeed first. */
export interface RecordRepository {
  /** Never writes. An older version is migrated in memory, and stored as a new generation by the first save. */
  loadRecords: (level?: ValidationLevel) => Promise<LoadedRecords>;
  /** Preserves the values of `corruptNames` outside the generations, then stores `records` as a new generation. */
  quarantineShards: (corruptNames: readonly string[], records: Records) => Promise<void>;
  /** Resolves once the change is durable. After a rejection, storage still holds `previous`. */
  saveRecords: (previous: Records, next: Records) => Promise<void>;
}

const journalSchema = createArraySchema(z.tuple([z.string(), z.string().nullable()]));

export function createRecordRepository(storage: KeyValueStorage, logError: LogError = noop): RecordRepository {
  let manifest: Manifest = { schemaVersion: SCHEMA_VERSION, generation: NO_GENERATION };
  /** Changes that are in the stored journal and may be missing from their shards. */
  let journaledChanges: readonly ShardChange[] = [];
  /** True when the manifest could not be loaded, or after a rejected write of it, which iOS may still flush later. */
  let isManifestInDoubt = false;
  let unreadNames: string[] = [];
  /** The shards that are stored in several parts. Only a new generation leaves no stale part of them. */
  let splitShardNames = new Set<string>();

  const loadRecords: RecordRepository["loadRecords"] = async (level = "shape") => {
    const keys = await storage.getAllKeys();
    ({ manifest, isInferred: isManifestInDoubt } = await readManifest(storage, keys));
    const { values, unreadableNames } = await readGeneration(storage, keys, manifest.generation, logError);
    // iOS treats a key as absent after one failed read, so a repeated load must remember the failure.
    unreadNames = [...new Set([...unreadNames, ...unreadableNames])].filter((name) => !values.has(name));

    const journal = journalSchema.safeParse(parseJson(values.get(JOURNAL_NAME) ?? "[]"));
    journaledChanges = journal.data ?? [];
    for (const [name, json] of journaledChanges) {
      if (json === null) values.delete(name);
      else values.set(name, json);
    }
    splitShardNames = listSplitShardNames([...values.keys()]);

    const shards = new Map([...values].filter(([name]) => name !== JOURNAL_NAME && !parseVersionName(name)));
    const { records, malformedNames } = parseShards(shards, manifest.schemaVersion, level);
    return {
      records,
      corruptNames: [...unreadNames, ...malformedNames, ...(journal.success ? [] : [JOURNAL_NAME])],
      isNewerVersion: manifest.schemaVersion > SCHEMA_VERSION,
    };
  };

  /** Handles the failure of a step after the commit point. The change is durable, and a later save repeats the step. */
  function deferCleanup(error: unknown): void {
    logError("cleanUpStorage", error);
  }

  async function repairManifest(): Promise<void> {
    if (isManifestInDoubt) await writeManifest(storage, manifest);
    isManifestInDoubt = false;
  }

  async function checkpointJournal(): Promise<void> {
    if (journaledChanges.length === 0) return;
    await writeShards(storage, manifest.generation, journaledChanges);
    await storage.multiRemove([getStorageKey(manifest.generation, JOURNAL_NAME)]);
    journaledChanges = [];
  }

  async function commitThroughJournal(changes: readonly ShardChange[], journal: string): Promise<void> {
    await checkpointJournal();
    await storage.setItem(getStorageKey(manifest.generation, JOURNAL_NAME), journal); // Commit point.
    journaledChanges = changes;
    await checkpointJournal().catch(deferCleanup);
  }

  async function commitNewGeneration(records: Records): Promise<void> {
    const shards = diffShards(EMPTY_RECORDS, records);
    const nextManifest = { schemaVersion: SCHEMA_VERSION, generation: manifest.generation + 1 };
    await removeStaleGenerations(storage, manifest.generation);
    await writeShards(storage, nextManifest.generation, [VERSION_MARKER, ...shards]);
    isManifestInDoubt = true;
    await writeManifest(storage, nextManifest); // Commit point.
    isManifestInDoubt = false;
    manifest = nextManifest;
    journaledChanges = [];
    splitShardNames = listSplitShardNames(shards.map(([name]) => name));
    await removeStaleGenerations(storage, manifest.generation).catch(deferCleanup);
  }

  async function saveRecords(previous: Records, next: Records): Promise<void> {
    const changes = diffShards(previous, next);
    if (changes.length === 0) return;
    await repairManifest();
    const isCurrentFormat = manifest.generation !== NO_GENERATION && manifest.schemaVersion === SCHEMA_VERSION;
    const canUseJournal = isCurrentFormat && !changes.some(([name]) => splitShardNames.has(name));
    const journal = canUseJournal ? serializeJournal(changes) : undefined;
    await (journal === undefined ? commitNewGeneration(next) : commitThroughJournal(changes, journal));
  }

  async function quarantineShards(corruptNames: readonly string[], records: Records): Promise<void> {
    await repairManifest();
    for (const name of corruptNames) await quarantineValue(storage, getStorageKey(manifest.generation, name));
    await commitNewGeneration(records);
  }

  return { loadRecords, saveRecords, quarantineShards };
}
