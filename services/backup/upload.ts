import pLimit, { type LimitFunction } from "p-limit";

import type { BackupMeta } from "@/schemas/backup-api";
import type { BackupKey } from "@/schemas/encrypted-snapshot";
import type { ServiceContext } from "@/services/service-context";
import type { RecordStore } from "@/stores/record-store";
import type { ApiFailure } from "@/types/adapters/backup-api";
import type { Failure, Success } from "@/types/result";
import { getChangeTimes } from "@/utils/backup/backup-changes";
import { findConflictCause } from "@/utils/backup/backup-conflict";
import { isAutomaticBackupDue } from "@/utils/backup/backup-schedule";
import { countRecords } from "@/utils/backup/snapshot";
import { toLocalDate } from "@/utils/common/local-date";
import { CancellationError } from "@/utils/common/task-progress";

import { collectBackupContent, createBackup, createBackupCopy, type BackupContent } from "./backup-content";
import type { BackupConflict, Session, StartStage } from "./backup-context";
import { updateStateInBackground } from "./backup-state";
import { readBackupKey } from "./password";
import { listBackups, readSession, recordAuthorization } from "./session";

export interface UploadOptions {
  startStage?: StartStage;
  /** Uploads only if an automatic backup is due once this call holds the lock. */
  isAutomatic?: boolean;
  /** The latest backup that the user agreed to supersede. It does not apply to an empty phone. */
  supersededId?: string;
  /** True when the user agreed to a backup without the quarantined records. */
  isIncompleteAccepted?: boolean;
}

export type UploadResult =
  | Success<{ outcome: "backedUp" | "upToDate" | "finishedBeforeCancel" | "notDue" }>
  // `rejectedEmail` is the account whose token the server rejected.
  | Failure<"needsSignIn", { rejectedEmail?: string }>
  | Failure<"conflict", { conflict: BackupConflict }>
  | Failure<"needsPassword">
  | Failure<"incomplete">
  // The upload was cancelled, and the server could not be asked whether it had arrived.
  | Failure<"unconfirmedCancel">
  | ApiFailure;

interface Upload {
  session: Session;
  /** The server's backups before the upload, most recent first. */
  backups: readonly BackupMeta[];
  content: BackupContent;
  key: BackupKey | null;
  contentDigest: string;
}

const locksByStore = new WeakMap<RecordStore, LimitFunction>();

function toUploadFailure({ email }: Session, failure: ApiFailure): UploadResult {
  return failure.reason === "unauthorized" ? { ok: false, reason: "needsSignIn", rejectedEmail: email } : failure;
}

function isAlreadyStored(latest: BackupMeta, { content, key, contentDigest }: Upload): boolean {
  if (latest.contentDigest === contentDigest) return true;
  // A restore keeps the size of the JSON, but not the order of its fields, so the digest changes.
  const { lastBackup } = getChangeTimes(content.records);
  return (
    lastBackup?.id === latest.id &&
    lastBackup.outdatedAt === undefined &&
    lastBackup.keyId === key?.keyId &&
    latest.sizeBytes === content.sizeBytes
  );
}

/** A repeat of an unconfirmed upload gets the same id, unless the server has it and it is no longer the latest. */
async function reserveUploadId(context: ServiceContext, { backups, contentDigest }: Upload): Promise<string> {
  const { unconfirmedUpload } = context.recordStore.getState().device;
  if (unconfirmedUpload?.digest === contentDigest && !backups.some(({ id }) => id === unconfirmedUpload.id)) {
    return unconfirmedUpload.id;
  }
  const id = context.adapters.generateId();
  await updateStateInBackground(context, () => ({ unconfirmedUpload: { id, digest: contentDigest } }));
  return id;
}

function recordUpload(context: ServiceContext, upload: Upload, { id, createdAt }: BackupMeta): Promise<void> {
  const { session, content, key } = upload;
  return updateStateInBackground(context, (records) => {
    // The user signed out, or deleted the account, during the upload.
    if (records.device.backupEmail !== session.email) return undefined;
    return {
      lastBackup: { ...createBackupCopy(content, records), id, createdAt, email: session.email, keyId: key?.keyId },
      unconfirmedUpload: undefined,
      automaticFailure: undefined,
      hasQuarantinedData: false,
    };
  });
}

async function sendUpload(context: ServiceContext, upload: Upload, startStage: StartStage): Promise<UploadResult> {
  const { backupApi } = context.adapters;
  const { session, content, key, contentDigest } = upload;
  const id = await reserveUploadId(context, upload);
  const backup = await createBackup(context, content, { id, contentDigest, key, startStage });
  const taskOptions = startStage("uploading");
  const response = await backupApi.uploadBackup(session.token, backup, taskOptions);
  await recordAuthorization(context, session, response);
  if (response.ok) {
    await recordUpload(context, upload, response.meta);
    return { ok: true, outcome: "backedUp" };
  }
  if (!taskOptions.signal?.aborted) return toUploadFailure(session, response);

  // The server may have received the whole request before the user cancelled it.
  const list = await backupApi.listBackups(session.token, startStage("cancelling"));
  if (!list.ok) return { ok: false, reason: "unconfirmedCancel" };
  if (!list.backups.some((meta) => meta.id === id)) throw new CancellationError();
  await recordUpload(context, upload, backup.meta);
  return { ok: true, outcome: "finishedBeforeCancel" };
}

async function attemptUpload(
  context: ServiceContext,
  { startStage = () => ({}), supersededId, isIncompleteAccepted, isAutomatic }: UploadOptions,
): Promise<UploadResult> {
  const today = toLocalDate(context.adapters.clock.getNow());
  if (isAutomatic && !isAutomaticBackupDue(context.recordStore.getState(), today))
    return { ok: true, outcome: "notDue" };
  const session = await readSession(context);
  if (!session) return { ok: false, reason: "needsSignIn" };
  const list = await listBackups(context, session.token, startStage("connecting"));
  await recordAuthorization(context, session, list);
  if (!list.ok) return toUploadFailure(session, list);

  const { device } = context.recordStore.getState();
  if (device.hasQuarantinedData && !isIncompleteAccepted) return { ok: false, reason: "incomplete" };
  const content = await collectBackupContent(context);
  if (!content.ok) return content;

  const { backups } = list;
  const [latest] = backups;
  const cause = findConflictCause(backups, content, device);
  if (latest && cause && (cause === "emptyPhone" || latest.id !== supersededId)) {
    const conflict = { cause, latest, localCounts: countRecords(content.records), localSizeBytes: content.sizeBytes };
    return { ok: false, reason: "conflict", conflict };
  }

  const key = await readBackupKey(context);
  if (!key && device.backupProtection !== "none") return { ok: false, reason: "needsPassword" };
  const contentDigest = await context.adapters.cryptography.calculateDigest((key?.secret ?? "") + content.json);
  const upload = { session, backups, content, key, contentDigest };
  if (!latest || !isAlreadyStored(latest, upload)) return sendUpload(context, upload, startStage);
  await recordUpload(context, upload, latest);
  return { ok: true, outcome: "upToDate" };
}

/**
 * Uploads the records, or returns what it needs from the user. It never prompts, restores or changes the password.
 * Calls run one at a time. It throws `CancellationError` when the signal of a stage stopped it in time.
 */
export function uploadBackup(context: ServiceContext, options: UploadOptions = {}): Promise<UploadResult> {
  const runExclusively = locksByStore.get(context.recordStore) ?? pLimit(1);
  locksByStore.set(context.recordStore, runExclusively);
  const signal = options.startStage?.("connecting").signal;

  return new Promise((resolve, reject) => {
    const cancelWaiting = (): void => reject(new CancellationError());
    signal?.addEventListener("abort", cancelWaiting);
    runExclusively(() => {
      signal?.removeEventListener("abort", cancelWaiting);
      return signal?.aborted ? Promise.reject(new CancellationError()) : attemptUpload(context, options);
    }).then(resolve, reject);
  });
}
