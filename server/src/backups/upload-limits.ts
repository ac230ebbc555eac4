import { finished } from "node:stream";

import type { onRequestHookHandler } from "fastify";

import { MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";

import { ApiError } from "../http/api-error";

const ENVELOPE_OVERHEAD_BYTES = 64 * 1024;
/** The largest snapshot, encrypted on the phone and therefore in base64. */
export const MAX_UPLOAD_BYTES = Math.ceil((MAX_SNAPSHOT_BYTES * 4) / 3) + ENVELOPE_OVERHEAD_BYTES;

/** Limits on the total size of the uploads in progress. One account cannot use an instance's whole capacity. */
const MAX_ACCOUNT_BYTES = MAX_UPLOAD_BYTES;
const MAX_INSTANCE_BYTES = 3 * MAX_UPLOAD_BYTES;
const RETRY_AFTER_SECONDS = 60;

interface Upload {
  accountId: string;
  byteCount: number;
}

function sumBytes(uploads: readonly Upload[]): number {
  return uploads.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Returns an `onRequest` hook that bounds the memory of concurrent uploads. It must follow authentication. */
export function createUploadCapacityHook(): onRequestHookHandler {
  const activeUploads = new Set<Upload>();
  return ({ accountId, headers }, reply, done) => {
    // A chunked body has no `Content-Length`, and Fastify reads no body past `MAX_UPLOAD_BYTES`.
    const upload = { accountId, byteCount: Math.min(Number(headers["content-length"] ?? Infinity), MAX_UPLOAD_BYTES) };
    const uploads = [...activeUploads, upload];
    const accountUploads = uploads.filter((other) => other.accountId === accountId);
    if (sumBytes(uploads) > MAX_INSTANCE_BYTES || sumBytes(accountUploads) > MAX_ACCOUNT_BYTES) {
      done(new ApiError("tooManyRequests", { "retry-after": RETRY_AFTER_SECONDS }));
      return;
    }

    activeUploads.add(upload);
    // Unlike a "close" listener, this also runs if the client disconnected during an earlier hook.
    finished(reply.raw, () => activeUploads.delete(upload));
    done();
  };
}
