import { finished } from "node:stream";

import type { FastifyRequest, onRequestHookHandler } from "fastify";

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
  processing?: Promise<unknown>;
}

interface UploadCapacity {
  /** An `onRequest` hook, which must follow authentication. The reservation ends with the response or the connection. */
  reserveCapacity: onRequestHookHandler;
  /** Keeps the reservation of `request` until `processing`, which holds its body, has settled. */
  extendReservation: (request: FastifyRequest, processing: Promise<unknown>) => void;
}

function sumBytes(uploads: readonly Upload[]): number {
  return uploads.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Bounds the memory of concurrent uploads. */
export function createUploadCapacity(): UploadCapacity {
  const activeUploads = new Map<FastifyRequest, Upload>();

  const reserveCapacity: onRequestHookHandler = (request, response, done) => {
    const { accountId, headers } = request;
    // A chunked body has no `Content-Length`, and Fastify reads no body past `MAX_UPLOAD_BYTES`.
    const upload: Upload = {
      accountId,
      byteCount: Math.min(Number(headers["content-length"] ?? Infinity), MAX_UPLOAD_BYTES),
    };
    const uploads = [...activeUploads.values(), upload];
    const accountUploads = uploads.filter((other) => other.accountId === accountId);
    if (sumBytes(uploads) > MAX_INSTANCE_BYTES || sumBytes(accountUploads) > MAX_ACCOUNT_BYTES) {
      done(new ApiError("tooManyRequests", { "retry-after": RETRY_AFTER_SECONDS }));
      return;
    }

    activeUploads.set(request, upload);
    // Unlike a "close" listener, this also runs if the client disconnected during an earlier hook.
    finished(
      response.raw,
      () => void Promise.allSettled([upload.processing]).then(() => activeUploads.delete(request)),
    );
    done();
  };

  function extendReservation(request: FastifyRequest, processing: Promise<unknown>): void {
    const upload = activeUploads.get(request);
    if (upload) upload.processing = processing;
  }

  return { reserveCapacity, extendReservation };
}
