import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { argon2idAsync } from "@noble/hashes/argon2.js";
import { toByteArray } from "base64-js";
import { z } from "zod";

import { MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";
import type { LockedBackup } from "@/schemas/witnesswork";
import type { Failure } from "@/types/result";
import type { TaskOptions } from "@/types/task";
import { decompressGzip } from "@/utils/backup/compression";
import { CancellationError, reportProgress } from "@/utils/common/task-progress";

import { parseWitnessWorkFile, type WitnessWorkResult } from "./backup-file";

const KEY_BYTES = 32;
const DATA_VERSION = 1;
const NONCE_END_OFFSET = 25;
const TAG_BYTES = 16;
const BASE64_GROUP_LENGTH = 4;
/** The longest time for which the key derivation blocks rendering and input. */
const ASYNC_TICK_MS = 50;

const plaintextSchema = z.object({ payload: z.unknown() });

/** Returns undefined when `text` is not unpadded base64url. */
function decodeBase64Url(text: string): Uint8Array | undefined {
  if (/[^\w-]/.test(text) || text.length % BASE64_GROUP_LENGTH === 1) return undefined;
  return toByteArray(text.padEnd(Math.ceil(text.length / BASE64_GROUP_LENGTH) * BASE64_GROUP_LENGTH, "="));
}

/** Returns undefined when the authentication tag does not match. */
function decryptData({ lock, kdf }: LockedBackup, data: Uint8Array, key: Uint8Array): Uint8Array | undefined {
  const associatedData = ["ww-backup-file/v1", lock, kdf.alg, kdf.m, kdf.t, kdf.p, kdf.salt].join("\n");
  const cipher = xchacha20poly1305(key, data.subarray(1, NONCE_END_OFFSET), new TextEncoder().encode(associatedData));
  try {
    return cipher.decrypt(data.subarray(NONCE_END_OFFSET));
  } catch {
    return undefined;
  }
}

/** Decrypts `backup`. Altered ciphertext is indistinguishable from a wrong `password`. */
export async function unlockBackup(
  backup: LockedBackup,
  password: string,
  options: TaskOptions = {},
): Promise<WitnessWorkResult | Failure<"wrongPassword">> {
  const { m, t, p } = backup.kdf;
  const salt = decodeBase64Url(backup.kdf.salt);
  const data = decodeBase64Url(backup.data);
  if (!salt || data?.[0] !== DATA_VERSION || data.length < NONCE_END_OFFSET + TAG_BYTES) {
    return { ok: false, reason: "corrupt" };
  }

  const key = await argon2idAsync(password.normalize("NFKC"), salt, {
    m,
    t,
    p,
    dkLen: KEY_BYTES,
    asyncTick: ASYNC_TICK_MS,
    onProgress: (fraction) => reportProgress(options, fraction),
  });
  const compressedBytes = decryptData(backup, data, key);
  if (!compressedBytes) return { ok: false, reason: "wrongPassword" };
  try {
    const bytes = await decompressGzip(compressedBytes, MAX_SNAPSHOT_BYTES, { signal: options.signal });
    return parseWitnessWorkFile(plaintextSchema.parse(JSON.parse(new TextDecoder().decode(bytes))).payload);
  } catch (error) {
    if (error instanceof CancellationError) throw error;
    return { ok: false, reason: "corrupt" };
  }
}
