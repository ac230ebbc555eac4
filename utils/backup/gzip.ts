import { concatBytes } from "@noble/hashes/utils.js";
import { Gunzip, Gzip } from "fflate";

import type { TaskOptions } from "@/types/task";
import { reportProgress, yieldToEventLoop } from "@/utils/common/task-progress";

const COMPRESSION_CHUNK_BYTES = 128 * 1024;
const DECOMPRESSION_CHUNK_BYTES = 64 * 1024;

async function pushChunks(
  stream: Gzip | Gunzip,
  bytes: Uint8Array,
  chunkBytes: number,
  options: TaskOptions,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    await yieldToEventLoop();
    reportProgress(options, offset / bytes.length);
    const endOffset = offset + chunkBytes;
    stream.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
}

export async function compressBytes(bytes: Uint8Array, options: TaskOptions): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const stream = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk));
  await pushChunks(stream, bytes, COMPRESSION_CHUNK_BYTES, options);
  return concatBytes(...chunks);
}

/** Throws when `bytes` is not gzip data, and as soon as the output exceeds `maxBytes`. */
export async function decompressBytes(bytes: Uint8Array, maxBytes: number, options: TaskOptions): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const stream = new Gunzip((chunk) => {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new RangeError(`output must be at most ${maxBytes} bytes, got ${byteCount}`);
    chunks.push(chunk);
  });
  await pushChunks(stream, bytes, DECOMPRESSION_CHUNK_BYTES, options);
  return concatBytes(...chunks);
}
