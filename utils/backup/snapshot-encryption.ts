import { scryptAsync } from "@noble/hashes/scrypt.js";
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";

import { MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";
import {
  ENCRYPTED_FORMAT,
  ENCRYPTED_FORMAT_VERSION,
  KEY_ID_BYTES,
  NONCE_BYTES,
  SECRET_BYTES,
  type BackupKey,
  type EncryptedSnapshot,
} from "@/schemas/encrypted-snapshot";
import type { Cryptography } from "@/types/adapters/security";
import type { Failure, Success } from "@/types/result";
import type { TaskOptions } from "@/types/task";
import { CancellationError, reportProgress } from "@/utils/common/task-progress";

import { compressSnappy, decompressGzip, decompressSnappy } from "./compression";

/** Part of the format. It takes about 5 s without a JIT compiler. */
const SCRYPT_COST = { N: 2 ** 14, r: 8, p: 1 };

/** `salt` is hexadecimal. `password` is normalized, because keyboards differ in how they compose accents. */
export async function deriveBackupKey(password: string, salt: string, options: TaskOptions = {}): Promise<BackupKey> {
  const output = await scryptAsync(password.normalize("NFKC"), hexToBytes(salt), {
    ...SCRYPT_COST,
    dkLen: SECRET_BYTES + KEY_ID_BYTES,
    asyncTick: 50,
    onProgress: (fraction) => reportProgress(options, fraction),
  });
  return {
    salt,
    secret: bytesToHex(output.subarray(0, SECRET_BYTES)),
    keyId: bytesToHex(output.subarray(SECRET_BYTES)),
  };
}

/** `jsonBytes` is the snapshot's JSON in UTF-8. */
export async function encryptSnapshot(
  cryptography: Cryptography,
  jsonBytes: Uint8Array,
  { salt, keyId, secret }: BackupKey,
  options: TaskOptions = {},
): Promise<EncryptedSnapshot> {
  const nonce = cryptography.generateRandomBytes(NONCE_BYTES);
  const compressedBytes = await compressSnappy(jsonBytes, options);
  return {
    format: ENCRYPTED_FORMAT,
    formatVersion: ENCRYPTED_FORMAT_VERSION,
    salt,
    keyId,
    nonce: bytesToHex(nonce),
    ciphertext: await cryptography.encryptBytes(compressedBytes, hexToBytes(secret), nonce),
  };
}

/** Returns the decrypted JSON value, which is not validated yet. */
export async function decryptSnapshot(
  cryptography: Cryptography,
  { formatVersion, nonce, ciphertext }: EncryptedSnapshot,
  { secret }: BackupKey,
  options: TaskOptions = {},
): Promise<Success<{ value: unknown }> | Failure<"corrupt">> {
  const decompressBytes = formatVersion === 1 ? decompressGzip : decompressSnappy;
  try {
    const compressedBytes = await cryptography.decryptBytes(ciphertext, hexToBytes(secret), hexToBytes(nonce));
    const jsonBytes = await decompressBytes(compressedBytes, MAX_SNAPSHOT_BYTES, options);
    return { ok: true, value: JSON.parse(new TextDecoder().decode(jsonBytes)) };
  } catch (error) {
    if (error instanceof CancellationError) throw error;
    return { ok: false, reason: "corrupt" };
  }
}
