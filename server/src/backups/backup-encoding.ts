import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import { promisify } from "node:util";
import { gunzip, gzip } from "node:zlib";

const ALGORITHM = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** zlib returns to the event loop after each chunk, and its default of 16 KiB makes that the main cost. */
const ZLIB_OPTIONS = { chunkSize: 1024 * 1024 };

const compressBuffer = promisify(gzip);
const decompressBuffer = promisify(gunzip);

/** Authenticated with the content, so that content copied to another row does not decrypt. */
interface BackupIdentity {
  accountId: string;
  backupId: string;
}

function getAssociatedData({ accountId, backupId }: BackupIdentity): Buffer {
  return Buffer.from(`${accountId}:${backupId}`);
}

/** Compresses and encrypts `json`. The result is the nonce, the ciphertext and the authentication tag. */
export async function encodeBackup(key: Buffer, identity: BackupIdentity, json: Buffer): Promise<Buffer> {
  const compressed = await compressBuffer(json, ZLIB_OPTIONS);
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(getAssociatedData(identity));
  return Buffer.concat([nonce, cipher.update(compressed), cipher.final(), cipher.getAuthTag()]);
}

/** Reverses `encodeBackup`. Rejects when `key`, `identity` or `content` has changed. */
export async function decodeBackup(key: Buffer, identity: BackupIdentity, content: Buffer): Promise<Buffer> {
  const decipher = createDecipheriv(ALGORITHM, key, content.subarray(0, NONCE_BYTES))
    .setAAD(getAssociatedData(identity))
    .setAuthTag(content.subarray(-TAG_BYTES));
  const compressed = Buffer.concat([decipher.update(content.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
  return decompressBuffer(compressed, ZLIB_OPTIONS);
}
