import { sum } from "es-toolkit/math/sum";

import type { Backup, BackupMeta } from "@/schemas/backup-api";
import type { DeviceState } from "@/schemas/device-state";
import {
  ENCRYPTED_FORMAT_VERSION,
  encryptedSnapshotSchema,
  encryptedVersionSchema,
  type BackupKey,
} from "@/schemas/encrypted-snapshot";
import { SCHEMA_VERSION, type Records } from "@/schemas/records";
import type { Snapshot } from "@/schemas/snapshot";
import { loadSnapshotEncryption } from "@/services/lazy-modules";
import type { ServiceContext } from "@/services/service-context";
import type { Success, Undo, WriteFailure } from "@/types/result";
import { getChangeTimes, hasBackedUpChanges, markOutdated } from "@/utils/backup/backup-changes";
import { findFullerBackup, isMuchSmaller } from "@/utils/backup/backup-conflict";
import { convertSnapshotToRecords, countRecords, type BackedUpRecords } from "@/utils/backup/snapshot";
import { mergeRecords } from "@/utils/backup/snapshot-merge";
import { parseSnapshot, type SnapshotFailure } from "@/utils/backup/snapshot-validation";

import { signOut } from "./account";
import type { BackupContext, BackupFailure, BackupResult } from "./backup-context";
import { readBackupKey, resolveDecryptionKey, writeBackupKey } from "./password";
import { sendAuthorizedRequest, signInAndListBackups } from "./session";

const NO_BACKUP: BackupFailure = { ok: false, reason: "noBackup" };

/** Returns to the `previous` records, and keeps every change that was made to the `restored` ones. */
function revertRestore(
  { adapters, recordStore }: ServiceContext,
  previous: Records,
  restored: Records,
): ReturnType<Undo> {
  const { hasQuarantinedData, isWelcomeDismissed } = previous.device;
  const { lastBackup, lastFileBackup } = getChangeTimes(previous);
  return recordStore.commitChange((current) => {
    const now = adapters.clock.getNow();
    const changedAt = hasBackedUpChanges(restored, current) ? now.toISOString() : undefined;
    const device = {
      ...current.device,
      hasQuarantinedData,
      isWelcomeDismissed,
      lastBackup: markOutdated(lastBackup, changedAt),
      lastFileBackup: markOutdated(lastFileBackup, changedAt),
    };
    return mergeRecords({ base: restored, edited: { ...current, device }, target: previous }, now);
  });
}

/** Replaces everything that a backup holds, and applies `deviceChanges`, in one commit. The timer stays. */
export async function replaceRecords(
  context: ServiceContext,
  replacement: BackedUpRecords,
  deviceChanges: Partial<DeviceState>,
): Promise<Success<{ undo: Undo }> | WriteFailure> {
  const result = await context.recordStore.commitChange((previous) => ({
    ok: true,
    previous,
    records: { ...replacement, timer: previous.timer, device: { ...previous.device, ...deviceChanges } },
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
  const decryption = await loadSnapshotEncryption().decryptSnapshot(
    context.adapters.cryptography,
    envelope.data,
    key,
    context.prompts.startStage("reading"),
  );
  if (!decryption.ok) return decryption;
  const result = parseSnapshot(decryption.value);
  return result.ok ? { ...result, key } : result;
}

/**
 * Returns the protection of later backups after a restore of one that `key` encrypts, or undefined to keep it.
 * Only the account's latest backup shows which password the user chose last.
 */
async function decideProtection(
  context: ServiceContext,
  key: BackupKey,
  meta: BackupMeta,
  isLatest: boolean,
): Promise<DeviceState["backupProtection"]> {
  const { backupProtection, installId } = context.recordStore.getState().device;
  if (backupProtection === undefined && isLatest) return "password";
  if (backupProtection !== "password") return "unconfirmed";
  const isChangedElsewhere = isLatest && meta.installId !== installId;
  return isChangedElsewhere && (await readBackupKey(context))?.keyId !== key.keyId ? "unconfirmed" : undefined;
}

/**
 * Validates `backup`, asks for confirmation, and replaces the records.
 * `serverBackups` lists the account that holds it, most recent first, and is absent for a file.
 */
export async function restoreBackup(
  context: BackupContext,
  backup: Backup,
  serverBackups?: readonly BackupMeta[],
): Promise<BackupResult> {
  const { recordStore, prompts } = context;
  const { meta } = backup;
  const opened = await openBackup(context, backup);
  if (!opened.ok) return opened;
  const { snapshot, key } = opened;
  const records = convertSnapshotToRecords(snapshot);
  const counts = countRecords(records);
  const localCounts = countRecords(recordStore.getState());
  const latestId = serverBackups?.[0]?.id;
  const backupProtection = key && (await decideProtection(context, key, meta, meta.id === latestId));
  const fullerBackup = serverBackups && findFullerBackup(serverBackups, meta);
  const choice = await prompts.confirmRestore({
    meta,
    backupCounts: counts,
    localCounts,
    isMuchSmaller: isMuchSmaller(sum(Object.values(counts)), sum(Object.values(localCounts))),
    fullerBackup,
    isPasswordReused: backupProtection === "password",
  });
  if (fullerBackup && choice === "openFuller") return restoreFromServer(context, fullerBackup.id, serverBackups);

  prompts.startStage("restoring");
  if (key && backupProtection === "password") await writeBackupKey(context, key);
  const copy = { createdAt: meta.createdAt, counts };
  const email = recordStore.getState().device.backupEmail;
  const result = await replaceRecords(context, records, {
    ...(serverBackups
      ? { lastBackup: { ...copy, id: meta.id, email, keyId: key?.keyId, latestIdAtRestore: latestId } }
      : { lastFileBackup: copy }),
    ...(backupProtection && { backupProtection }),
    automaticFailure: undefined,
    hasQuarantinedData: false,
    isWelcomeDismissed: true,
  });
  if (!result.ok) return result;
  prompts.endStage();
  await prompts.enableReminders();
  return { ...result, outcome: "restored" };
}

async function restoreFromServer(
  context: BackupContext,
  backupId: string,
  backups: readonly BackupMeta[],
): Promise<BackupResult> {
  const download = await sendAuthorizedRequest(context, "downloading", (token, options) =>
    context.adapters.backupApi.downloadBackup(token, backupId, options),
  );
  return download.ok ? restoreBackup(context, download, backups) : download;
}

export async function restoreLatestBackup(context: BackupContext): Promise<BackupResult> {
  const list = await signInAndListBackups(context);
  if (!list.ok) return list;
  return list.backups.length === 0 ? NO_BACKUP : restoreFromServer(context, "latest", list.backups);
}

/** Lists the account's backups and restores the one that the user chooses. */
export async function restoreEarlierBackup(context: BackupContext): Promise<BackupResult> {
  const list = await signInAndListBackups(context);
  if (!list.ok) return list;
  if (list.backups.length === 0) return NO_BACKUP;
  const { id } = await context.prompts.chooseBackup(list.backups);
  return restoreFromServer(context, id, list.backups);
}

export async function restoreFromOtherAccount(context: BackupContext): Promise<BackupResult> {
  const result = await signOut(context);
  return result.ok ? restoreLatestBackup(context) : result;
}
