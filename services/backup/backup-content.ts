import { sum } from "es-toolkit/math/sum";

import { MAX_SNAPSHOT_BYTES, type Backup, type BackupMeta } from "@/schemas/backup-api";
import type { BackupCopy } from "@/schemas/backup-state";
import { COLLECTION_NAMES } from "@/schemas/collections";
import type { BackupKey } from "@/schemas/encrypted-snapshot";
import type { Records } from "@/schemas/records";
import type { Snapshot } from "@/schemas/snapshot";
import { loadSnapshotEncryption } from "@/services/lazy-modules";
import type { ServiceContext } from "@/services/service-context";
import type { Failure, Success } from "@/types/result";
import { hasBackedUpChanges } from "@/utils/backup/backup-changes";
import { countRecords, createSnapshot } from "@/utils/backup/snapshot";
import { yieldToEventLoop } from "@/utils/common/task-progress";

import type { StartStage } from "./backup-context";

export interface BackupContent {
  /** The state from which `snapshot` was made, at `createdAt`. */
  records: Records;
  createdAt: string;
  snapshot: Snapshot;
  json: string;
  jsonBytes: Uint8Array;
  sizeBytes: number;
  recordCount: number;
}

/** Serializes the current records. Rendering and input run between its passes over them. */
export async function collectBackupContent({
  adapters,
  recordStore,
}: ServiceContext): Promise<Success<BackupContent> | Failure<"tooLarge">> {
  const records = recordStore.getState();
  const createdAt = adapters.clock.getNow().toISOString();
  const snapshot = createSnapshot(records);
  await yieldToEventLoop();
  const json = JSON.stringify(snapshot);
  await yieldToEventLoop();
  const jsonBytes = new TextEncoder().encode(json);
  if (jsonBytes.length > MAX_SNAPSHOT_BYTES) return { ok: false, reason: "tooLarge" };
  const recordCount = sum(COLLECTION_NAMES.map((name) => snapshot[name].length));
  return { ok: true, records, createdAt, snapshot, json, jsonBytes, sizeBytes: jsonBytes.length, recordCount };
}

/** Returns what is uploaded or saved to a file. With a `key`, its body is encrypted. */
export async function createBackup(
  { adapters, recordStore }: ServiceContext,
  { snapshot, jsonBytes, createdAt, sizeBytes, recordCount }: BackupContent,
  {
    key,
    startStage,
    ...identity
  }: Pick<BackupMeta, "id" | "contentDigest"> & { key: BackupKey | null; startStage: StartStage },
): Promise<Backup> {
  const meta = {
    ...identity,
    // An install has no id before its first secret, and a file must not depend on a write to a full storage.
    installId: recordStore.getState().device.installId ?? adapters.generateId(),
    deviceLabel: adapters.deviceLabel,
    createdAt,
    sizeBytes,
    recordCount,
    schemaVersion: snapshot.schemaVersion,
  };
  if (!key) return { meta, body: snapshot };
  return {
    meta,
    body: await loadSnapshotEncryption().encryptSnapshot(
      adapters.cryptography,
      jsonBytes,
      key,
      startStage("encrypting"),
    ),
  };
}

/** Describes a finished copy of `content`, which is outdated at once if `current` changed while it was made. */
export function createBackupCopy({ records, createdAt }: BackupContent, current: Records): BackupCopy {
  const outdatedAt = hasBackedUpChanges(records, current) ? createdAt : undefined;
  return { createdAt, counts: countRecords(records), outdatedAt };
}
