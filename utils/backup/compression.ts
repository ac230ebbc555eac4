import { concatBytes } from "@noble/hashes/utils.js";
import { Gunzip } from "fflate";
import { compress, uncompress } from "snappyjs";

import type { TaskOptions } from "@/types/task";
import { reportProgress, yieldToEventLoop } from "@/utils/common/task-progress";

/** Snappy's own window size, so splitting the input costs no compression. */
const BLOCK_BYTES = 64 * 1024;
const LENGTH_PREFIX_BYTES = 4;

/** Returns a sequence of raw Snappy blocks, each preceded by its length as a big-endian 32-bit integer. */
export async function compressSnappy(bytes: Uint8Array, options: TaskOptions): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTES) {
    await yieldToEventLoop();
    reportProgress(options, offset / bytes.length);
    const block = compress(bytes.subarray(offset, offset + BLOCK_BYTES));
    const lengthPrefix = new Uint8Array(LENGTH_PREFIX_BYTES);
    new DataView(lengthPrefix.buffer).setUint32(0, block.length);
    parts.push(lengthPrefix, block);
  }
  return concatBytes(...parts);
}

/** Reverses `compressSnappy`. Throws when `bytes` is malformed, and before the output exceeds `maxBytes`. */
export async function decompressSnappy(bytes: Uint8Array, maxBytes: number, options: TaskOptions): Promise<Uint8Array> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const blocks: Uint8Array[] = [];
  let outputByteCount = 0;
  let offset = 0;
  while (offset < bytes.length) {
    await yieldToEventLoop();
    reportProgress(options, offset / bytes.length);
    const blockOffset = offset + LENGTH_PREFIX_BYTES;
    offset = blockOffset + view.getUint32(offset);
    const block = uncompress(bytes.subarray(blockOffset, offset), maxBytes - outputByteCount);
    outputByteCount += block.length;
    blocks.push(block);
  }
  return concatBytes(...blocks);
}

/** Throws when `bytes` is not gzip data, and as soon as the output exceeds `maxBytes`. */
export async function decompressGzip(bytes: Uint8Array, maxBytes: number, options: TaskOptions): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const stream = new Gunzip((chunk) => {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new RangeError(`output must be at most ${maxBytes} bytes, got ${byteCount}`);
    chunks.push(chunk);
  });
  for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTES) {
    await yieldToEventLoop();
    reportProgress(options, offset / bytes.length);
    const endOffset = offset + BLOCK_BYTES;
    stream.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
  return concatBytes(...chunks);
}
