import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import { pipeline, Readable } from "node:stream";
import { createGunzip, createGzip } from "node:zlib";

const ALGORITHM = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** zlib returns to the event loop after each chunk, and its default of 16 KiB makes that the main cost. */
const ZLIB_OPTIONS = { chunkSize: 256 * 1024 };
const READ_BYTES = 512 * 1024;

/** Authenticated with the content, so that content copied to another row does not decrypt. */
interface BackupIdentity {
  accountId: string;
  backupId: string;
}

/** The result of `encodeBackup`, which is too large to read at once. */
export interface EncodedContent {
  byteCount: number;
  readRange: (offset: number, byteCount: number) => Promise<Buffer>;
}

function getAssociatedData({ accountId, backupId }: BackupIdentity): Buffer {
  return Buffer.from(`${accountId}:${backupId}`);
}

/** Compresses and encrypts `json`. The result is the nonce, the ciphertext and the authentication tag. */
export async function encodeBackup(key: Buffer, identity: BackupIdentity, json: Buffer): Promise<Buffer> {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(getAssociatedData(identity));
  const chunks: Buffer[] = [nonce];
  // Chunk by chunk, so that other requests are answered in between.
  for await (const chunk of createGzip(ZLIB_OPTIONS).end(json)) chunks.push(cipher.update(chunk as Buffer));
  return Buffer.concat([...chunks, cipher.final(), cipher.getAuthTag()]);
}

/** Throws instead of yielding the last chunk when the content is not authentic. */
async function* decryptChunks(key: Buffer, identity: BackupIdentity, content: EncodedContent): AsyncGenerator<Buffer> {
  const tagOffset = content.byteCount - TAG_BYTES;
  const decipher = createDecipheriv(ALGORITHM, key, await content.readRange(0, NONCE_BYTES))
    .setAAD(getAssociatedData(identity))
    .setAuthTag(await content.readRange(tagOffset, TAG_BYTES));
  for (let offset = NONCE_BYTES; offset < tagOffset; offset += READ_BYTES) {
    const chunk = decipher.update(await content.readRange(offset, Math.min(READ_BYTES, tagOffset - offset)));
    if (offset + READ_BYTES >= tagOffset) decipher.final();
    yield chunk;
  }
}

/** Reverses `encodeBackup` in constant memory. The stream fails before its end if `key`, `identity` or `content` has changed. */
export function decodeBackup(key: Buffer, identity: BackupIdentity, content: EncodedContent): Readable {
  const compressed = Readable.from(decryptChunks(key, identity, content), { objectMode: false });
  // `pipeline` destroys the returned stream with any error, so its consumer receives it.
  return pipeline(compressed, createGunzip(ZLIB_OPTIONS), () => undefined);
}
