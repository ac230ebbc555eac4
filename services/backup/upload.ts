import type { BackupMeta } from "@/schemas/backup-api";
import { updateDeviceState } from "@/services/settings";
import type { ApiResult } from "@/types/adapters/backup-api";
import { findConflictCause } from "@/utils/backup/backup-conflict";

import { collectBackupContent, createBackup, type BackupContent } from "./backup-content";
import type { BackupContext, BackupResult } from "./backup-context";
import { resolveUploadKey } from "./password";
import { restoreLatestBackup } from "./restore";
import { checkConnection, ensureSession, sendAuthorizedRequest } from "./session";

/** Like `ensureSession`, but before the first backup of an install it also explains what is sent. */
async function ensureExplainedSession(context: BackupContext): Promise<ApiResult> {
  if (context.recordStore.getState().device.isBackupExplained) return ensureSession(context, "backup");
  const connection = await checkConnection(context);
  if (!connection.ok) return connection;
  await context.prompts.explainBackup();
  const session = await ensureSession(context, "backup");
  if (session.ok) await updateDeviceState(context, { isBackupExplained: true });
  return session;
}

/** Asks before `content` supersedes a `latest` backup that may be the better one. */
async function shouldRestoreInstead(
  { recordStore, prompts }: BackupContext,
  latest: BackupMeta,
  { counts, jsonBytes }: BackupContent,
): Promise<boolean> {
  const cause = findConflictCause(latest, jsonBytes.length, recordStore.getState().device);
  if (!cause) return false;
  const conflict = { cause, latest, localCounts: counts, localSizeBytes: jsonBytes.length };
  return (await prompts.resolveConflict(conflict)) === "restore";
}

/**
 * Returns the id for an upload of the content with `digest`. A repeat of an unconfirmed upload gets the same id, so
 * that the server stores it once, unless it is among `supersededBackups` and so would not become the latest.
 */
async function reserveUploadId(
  context: BackupContext,
  digest: string,
  supersededBackups: readonly BackupMeta[],
): Promise<string> {
  const { unconfirmedUpload } = context.recordStore.getState().device;
  if (unconfirmedUpload?.digest === digest && !supersededBackups.some(({ id }) => id === unconfirmedUpload.id)) {
    return unconfirmedUpload.id;
  }
  const id = context.adapters.generateId();
  await updateDeviceState(context, { unconfirmedUpload: { id, digest } });
  return id;
}

export async function backUpToServer(context: BackupContext): Promise<BackupResult> {
  const { backupApi, cryptography } = context.adapters;
  const session = await ensureExplainedSession(context);
  if (!session.ok) return session;
  const list = await sendAuthorizedRequest(context, "connecting", backupApi.listBackups);
  if (!list.ok) return list;
  const content = await collectBackupContent(context);
  if (!content.ok) return content;

  const [latest, ...supersededBackups] = list.backups;
  if (latest && (await shouldRestoreInstead(context, latest, content))) return restoreLatestBackup(context);

  const key = await resolveUploadKey(context);
  const digest = await cryptography.calculateDigest((key?.keyId ?? "") + content.json);
  const id = await reserveUploadId(context, digest, supersededBackups);
  const backup = await createBackup(context, id, content, key);
  const upload = await sendAuthorizedRequest(context, "uploading", (token, options) =>
    backupApi.uploadBackup(token, backup, options),
  );
  if (!upload.ok) return upload;

  await updateDeviceState(context, {
    lastBackup: { id, createdAt: upload.meta.createdAt, counts: content.counts },
    unconfirmedUpload: undefined,
    hasQuarantinedData: false,
  });
  return { ok: true, outcome: "backedUp" };
}
