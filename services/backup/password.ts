import { bytesToHex } from "@noble/hashes/utils.js";

import type { BackupMeta } from "@/schemas/backup-api";
import { backupKeySchema, SALT_BYTES, type BackupKey, type EncryptedSnapshot } from "@/schemas/encrypted-snapshot";
import { loadSnapshotEncryption } from "@/services/lazy-modules";
import type { ServiceContext } from "@/services/service-context";

import type { BackupContext, BackupResult } from "./backup-context";
import { updateStateOrCancel } from "./backup-state";
import { deleteSecret, readSecret, writeSecret } from "./secrets";

/** Returns the key of the password that the user chose, or null when there is none or the keychain withholds it. */
export async function readBackupKey(context: ServiceContext): Promise<BackupKey | null> {
  if (context.recordStore.getState().device.backupProtection !== "password") return null;
  const json = await readSecret(context, "backupKey");
  return json === null ? null : backupKeySchema.parse(JSON.parse(json));
}

export function writeBackupKey(context: ServiceContext, key: BackupKey): Promise<void> {
  return writeSecret(context, "backupKey", JSON.stringify(key));
}

export function createBackupKey({ adapters, prompts }: BackupContext, password: string): Promise<BackupKey> {
  const salt = bytesToHex(adapters.cryptography.generateRandomBytes(SALT_BYTES));
  return loadSnapshotEncryption().deriveBackupKey(password, salt, prompts.startStage("derivingKey"));
}

/** Sets the password of later backups, or removes it when `password` is null. Earlier backups keep theirs. */
async function storePassword(context: BackupContext, password: string | null): Promise<void> {
  if (password !== null) await writeBackupKey(context, await createBackupKey(context, password));
  await updateStateOrCancel(context, { backupProtection: password === null ? "none" : "password" });
  if (password === null) await deleteSecret(context, "backupKey");
}

/** Asks for a password or the choice of none, when an upload has no usable key. */
export async function chooseProtection(context: BackupContext): Promise<void> {
  const isFirstOffer = context.recordStore.getState().device.backupProtection === undefined;
  await storePassword(context, await context.prompts.offerPassword(isFirstOffer ? "offer" : "renewal"));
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
    key = await loadSnapshotEncryption().deriveBackupKey(password, salt, prompts.startStage("derivingKey"));
    isRetry = true;
  }
  return key;
}

export async function setBackupPassword(context: BackupContext): Promise<BackupResult> {
  await storePassword(context, await context.prompts.choosePassword("backups"));
  return { ok: true, outcome: "passwordSet" };
}

export async function removeBackupPassword(context: BackupContext): Promise<BackupResult> {
  await storePassword(context, null);
  return { ok: true, outcome: "passwordRemoved" };
}
