import { bytesToHex } from "@noble/hashes/utils.js";

import type { BackupMeta } from "@/schemas/backup-api";
import { backupKeySchema, SALT_BYTES, type BackupKey, type EncryptedSnapshot } from "@/schemas/encrypted-snapshot";
import { updateDeviceState } from "@/services/settings";
import { deriveBackupKey } from "@/utils/backup/snapshot-encryption";

import type { BackupContext, BackupResult } from "./backup-context";
import { deleteSecret, readSecret, writeSecret } from "./secrets";

export async function readBackupKey(context: BackupContext): Promise<BackupKey | null> {
  const json = await readSecret(context, "backupKey");
  return json === null ? null : backupKeySchema.parse(JSON.parse(json));
}

export async function storeBackupKey(context: BackupContext, key: BackupKey): Promise<void> {
  await writeSecret(context, "backupKey", JSON.stringify(key));
  await updateDeviceState(context, { backupProtection: "password" });
}

export function createBackupKey({ adapters, prompts }: BackupContext, password: string): Promise<BackupKey> {
  const salt = bytesToHex(adapters.cryptography.generateRandomBytes(SALT_BYTES));
  return deriveBackupKey(password, salt, prompts.startStage("derivingKey"));
}

/** Returns the key for an upload, or null when the user declined a password. A lost key is asked for again. */
export async function resolveUploadKey(context: BackupContext): Promise<BackupKey | null> {
  const storedKey = await readBackupKey(context);
  if (storedKey || context.recordStore.getState().device.backupProtection === "none") return storedKey;

  const password = await context.prompts.offerPassword();
  if (password === null) {
    await updateDeviceState(context, { backupProtection: "none" });
    return null;
  }
  const key = await createBackupKey(context, password);
  await storeBackupKey(context, key);
  return key;
}

/** Returns the key of an encrypted snapshot: the stored key if it matches, else one from the user's password. */
export async function resolveDecryptionKey(
  context: BackupContext,
  meta: BackupMeta,
  { salt, keyId }: EncryptedSnapshot,
): Promise<BackupKey> {
  const { prompts } = context;
  let key = await readBackupKey(context);
  let isRetry = false;
  while (key?.keyId !== keyId) {
    const password = await prompts.askPassword(meta, isRetry);
    key = await deriveBackupKey(password, salt, prompts.startStage("derivingKey"));
    isRetry = true;
  }
  return key;
}

/** Sets the password of later backups. Earlier backups keep theirs. */
export async function setBackupPassword(context: BackupContext): Promise<BackupResult> {
  const password = await context.prompts.choosePassword("backups");
  await storeBackupKey(context, await createBackupKey(context, password));
  return { ok: true, outcome: "passwordSet" };
}

export async function removeBackupPassword(context: BackupContext): Promise<BackupResult> {
  const result = await updateDeviceState(context, { backupProtection: "none" });
  if (!result.ok) return result;
  await deleteSecret(context, "backupKey");
  return { ok: true, outcome: "passwordRemoved" };
}
