import type { Backup } from "@/schemas/backup-api";
import type { DeviceState } from "@/schemas/device-state";
import {
  ENCRYPTED_FORMAT_VERSION,
  encryptedSnapshotSchema,
  encryptedVersionSchema,
  type BackupKey,
} from "@/schemas/encrypted-snapshot";
import { SCHEMA_VERSION, type Records } from "@/schemas/records";
import type { Snapshot } from "@/schemas/snapshot";
import type { ServiceContext } from "@/services/service-context";
import type { Success, Undo, WriteFailure } from "@/types/result";
import { convertSnapshotToRecords, countRecords, type BackedUpRecords } from "@/utils/backup/snapshot";
import { decryptSnapshot } from "@/utils/backup/snapshot-encryption";
import { mergeRecords } from "@/utils/backup/snapshot-merge";
import { parseSnapshot, type SnapshotFailure } from "@/utils/backup/snapshot-validation";

import type { BackupContext, BackupFailure, BackupResult } from "./backup-context";
import { readBackupKey, resolveDecryptionKey, storeBackupKey } from "./password";
import { sendAuthorizedRequest, signOut } from "./session";

const NO_BACKUP: BackupFailure = { ok: false, reason: "noBackup" };

/** Returns to the `previous` records, and keeps every change that was made to the `restored` ones. */
function revertRestore(
  { adapters, recordStore }: ServiceContext,
  previous: Records,
  restored: Records,
): ReturnType<Undo> {
  const { lastBackup, hasQuarantinedData } = previous.device;
  return recordStore.commitChange((current) => {
    const edited = { ...current, device: { ...current.device, lastBackup, hasQuarantinedData } };
    return mergeRecords({ base: restored, edited, target: previous }, adapters.clock.getNow());
  });
}

/** Replaces everything that a backup holds in one commit. The timer and the rest of the device state stay. */
export async function replaceRecords(
  context: ServiceContext,
  replacement: BackedUpRecords,
  { lastBackup, hasQuarantinedData }: Pick<DeviceState, "lastBackup" | "hasQuarantinedData">,
): Promise<Success<{ undo: Undo }> | WriteFailure> {
  const result = await context.recordStore.commitChange((previous) => ({
    ok: true,
    previous,
    records: { ...replacement, timer: previous.timer, device: { ...previous.device, lastBackup, hasQuarantinedData } },
  }));
  if (!result.ok) return result;
  return { ok: true, undo: () => revertRestore(context, result.previous, result.records) };
}

/** Returns the validated snapshot of `backup`, and its key if it is encrypted. */
async function openBackup(
  context: BackupContext,
  { meta, body }: Backup,
): Promise<Success<{ snapshot: Snapshot; key?: BackupKey }> | SnapshotFailure> {
  if (meta.schemaVersion > SCHEMA_VERSION) return { ok: false, reason: "newerVersion" };
  const encryption = encryptedVersionSchema.safeParse(body);
  if (!encryption.success) return parseSnapshot(body);
  if (encryption.data.formatVersion > ENCRYPTED_FORMAT_VERSION) return { ok: false, reason: "newerVersion" };
  const envelope = encryptedSnapshotSchema.safeParse(body);
  if (!envelope.success) return { ok: false, reason: "corrupt" };

  const key = await resolveDecryptionKey(context, meta, envelope.data);
  const decryption = await decryptSnapshot(
    context.adapters.cryptography,
    envelope.data,
    key,
    context.prompts.startStage("reading"),
  );
  if (!decryption.ok) return decryption;
  const result = parseSnapshot(decryption.value);
  return result.ok ? { ...result, key } : result;
}

/** Makes a new phone protect its backups with the password of the one that it restored. */
async function storeRestoredBackupKey(context: BackupContext, key: BackupKey): Promise<void> {
  const isPasswordDeclined = context.recordStore.getState().device.backupProtection === "none";
  if (!isPasswordDeclined && !(await readBackupKey(context))) await storeBackupKey(context, key);
}

/** Validates `backup`, asks for confirmation, and replaces the records. */
export async function restoreBackup(
  context: BackupContext,
  backup: Backup,
  source: "server" | "file",
): Promise<BackupResult> {
  const { recordStore, prompts } = context;
  const { meta } = backup;
  const opened = await openBackup(context, backup);
  if (!opened.ok) return opened;
  const records = convertSnapshotToRecords(opened.snapshot);
  const counts = countRecords(records);
  await prompts.confirmRestore({ meta, backupCounts: counts, localCounts: countRecords(recordStore.getState()) });

  prompts.startStage("restoring");
  if (source === "server" && opened.key) await storeRestoredBackupKey(context, opened.key);
  const lastBackup =
    source === "server" ? { id: meta.id, createdAt: meta.createdAt, counts } : recordStore.getState().device.lastBackup;
  const result = await replaceRecords(context, records, { lastBackup, hasQuarantinedData: false });
  return result.ok ? { ...result, outcome: "restored" } : result;
}

async function restoreFromServer(context: BackupContext, backupId: string): Promise<BackupResult> {
  const download = await sendAuthorizedRequest(context, "downloading", (token, options) =>
    context.adapters.backupApi.downloadBackup(token, backupId, options),
  );
  return download.ok ? restoreBackup(context, download, "server") : download;
}

export async function restoreLatestBackup(context: BackupContext): Promise<BackupResult> {
  const result = await restoreFromServer(context, "latest");
  return !result.ok && result.reason === "notFound" ? NO_BACKUP : result;
}

/** Lists the account's backups and restores the one that the user chooses. */
export async function restoreEarlierBackup(context: BackupContext): Promise<BackupResult> {
  const list = await sendAuthorizedRequest(context, "connecting", context.adapters.backupApi.listBackups);
  if (!list.ok) return list;
  if (list.backups.length === 0) return NO_BACKUP;
  const { id } = await context.prompts.chooseBackup(list.backups);
  return restoreFromServer(context, id);
}

export async function restoreFromOtherAccount(context: BackupContext): Promise<BackupResult> {
  const result = await signOut(context);
  return result.ok ? restoreLatestBackup(context) : result;
}
