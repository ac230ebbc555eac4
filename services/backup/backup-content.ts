import { MAX_SNAPSHOT_BYTES, type Backup } from "@/schemas/backup-api";
import { type BackupKey } from "@/schemas/encrypted-snapshot";
import type { RecordCounts } from "@/schemas/record-counts";
import type { Snapshot } from "@/schemas/snapshot";
import type { Failure, Success } from "@/types/result";
import { countRecords, createSnapshot } from "@/utils/backup/snapshot";
import { encryptSnapshot } from "@/utils/backup/snapshot-encryption";

import type { BackupContext } from "./backup-context";
import { ensureInstallId } from "./secrets";

export interface BackupContent {
  snapshot: Snapshot;
  json: string;
  jsonBytes: Uint8Array;
  counts: RecordCounts;
}

/** Serializes the current records. If some were quarantined, the user must first accept an incomplete backup. */
export async function collectBackupContent({
  recordStore,
  prompts,
}: BackupContext): Promise<Success<BackupContent> | Failure<"tooLarge">> {
  if (recordStore.getState().device.hasQuarantinedData) await prompts.confirmIncompleteBackup();
  const records = recordStore.getState();
  const snapshot = createSnapshot(records);
  const json = JSON.stringify(snapshot);
  const jsonBytes = new TextEncoder().encode(json);
  if (jsonBytes.length > MAX_SNAPSHOT_BYTES) return { ok: false, reason: "tooLarge" };
  return { ok: true, snapshot, json, jsonBytes, counts: countRecords(records) };
}

/** Returns what is uploaded or saved to a file. With a `key`, its body is encrypted. */
export async function createBackup(
  context: BackupContext,
  id: string,
  { snapshot, jsonBytes }: BackupContent,
  key: BackupKey | null,
): Promise<Backup> {
  const { clock, cryptography, deviceLabel } = context.adapters;
  const meta = {
    id,
    installId: await ensureInstallId(context),
    deviceLabel,
    createdAt: clock.getNow().toISOString(),
    sizeBytes: jsonBytes.length,
    schemaVersion: snapshot.schemaVersion,
  };
  if (!key) return { meta, body: snapshot };
  return { meta, body: await encryptSnapshot(cryptography, jsonBytes, key, context.prompts.startStage("encrypting")) };
}
