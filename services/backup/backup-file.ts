import { z } from "zod";

import { backupSchema, MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";
import { encryptedVersionSchema } from "@/schemas/encrypted-snapshot";
import { packetVersionSchema } from "@/schemas/share-packet";
import { readJsonFile } from "@/services/json-file";
import { updateDeviceState } from "@/services/settings";
import type { Undo } from "@/types/result";
import { toLocalDate } from "@/utils/common/local-date";

import { collectBackupContent, createBackup, createBackupCopy } from "./backup-content";
import type { BackupContext, BackupResult } from "./backup-context";
import { updateStateInBackground } from "./backup-state";
import { createBackupKey, readBackupKey } from "./password";
import { restoreBackup } from "./restore";

const READ_FAILURE_REASONS = { unreadable: "unreadableFile", tooLarge: "tooLarge", malformed: "notBackup" } as const;

/** Matches a backup file even when its metadata is invalid. */
const fileSignatureSchema = z.object({ body: encryptedVersionSchema });

/** Opens the share sheet with an encrypted backup. Without a backup password, it asks for one for this file. */
export async function saveBackupFile(context: BackupContext, dialogTitle: string): Promise<BackupResult> {
  const { adapters, prompts } = context;
  const { hasQuarantinedData, lastFileBackup } = context.recordStore.getState().device;
  if (hasQuarantinedData) await prompts.confirmIncompleteBackup();
  const key = (await readBackupKey(context)) ?? (await createBackupKey(context, await prompts.choosePassword("file")));
  const content = await collectBackupContent(context);
  if (!content.ok) return content;
  const backup = await createBackup(context, content, {
    id: adapters.generateId(),
    key,
    startStage: prompts.startStage,
  });

  const fileName = `doorleaf-backup-${toLocalDate(adapters.clock.getNow())}.json`;
  const uri = await adapters.files.writeTemporaryFile(fileName, JSON.stringify(backup));
  prompts.endStage();
  await adapters.sharing.shareFile({ uri, mimeType: "application/json", dialogTitle });
  await updateStateInBackground(context, (records) => ({ lastFileBackup: createBackupCopy(content, records) }));
  // The share sheet does not report a cancellation, so the user can take the claim back.
  const undo: Undo = () => updateDeviceState(context, { lastFileBackup });
  return { ok: true, outcome: "fileCreated", undo };
}

export async function restoreBackupFile(context: BackupContext): Promise<BackupResult> {
  const { files } = context.adapters;
  const pickedFile = await files.pickFile();
  if (!pickedFile) return { ok: true };
  context.prompts.startStage("reading");
  const file = await readJsonFile(context.adapters, pickedFile.uri, MAX_SNAPSHOT_BYTES);
  if (!file.ok) return { ok: false, reason: READ_FAILURE_REASONS[file.reason] };
  if (packetVersionSchema.safeParse(file.value).success) return { ok: true, callFileUri: pickedFile.uri };
  return restoreFileContent(context, file.value);
}

/** Returns whether `value`, the parsed JSON of a file, is a backup, valid or not. */
export function isBackupFile(value: unknown): boolean {
  return fileSignatureSchema.safeParse(value).success || backupSchema.safeParse(value).success;
}

/** Restores `value`, the parsed JSON of a file. */
export async function restoreFileContent(context: BackupContext, value: unknown): Promise<BackupResult> {
  const backup = backupSchema.safeParse(value);
  if (backup.success) return restoreBackup(context, backup.data);
  return { ok: false, reason: isBackupFile(value) ? "corrupt" : "notBackup" };
}
