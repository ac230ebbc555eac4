import { finished, Transform } from "node:stream";

import { maxBy } from "es-toolkit/array/maxBy";
import { debounce } from "es-toolkit/function/debounce";
import { sumBy } from "es-toolkit/math/sumBy";
import type { FastifyRequest, preParsingHookHandler } from "fastify";

import { MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";

import { SECOND_MS } from "../durations";
import { createBusyError } from "../http/api-error";

const ENVELOPE_OVERHEAD_BYTES = 64 * 1024;
/** The largest snapshot, encrypted on the phone and therefore in base64. */
export const MAX_UPLOAD_BYTES = Math.ceil((MAX_SNAPSHOT_BYTES * 4) / 3) + ENVELOPE_OVERHEAD_BYTES;

export interface UploadLimits {
  /** The bytes that the uploads in progress can hold, for one account and for the whole instance. */
  maxAccountBytes: number;
  maxInstanceBytes: number;
  stallTimeoutMs: number;
}

const DEFAULT_LIMITS: UploadLimits = {
  maxAccountBytes: MAX_UPLOAD_BYTES,
  maxInstanceBytes: 2 * MAX_UPLOAD_BYTES,
  // The app abandons a stalled request after 15 s.
  stallTimeoutMs: 20 * SECOND_MS,
};

interface Upload {
  request: FastifyRequest;
  body: Transform;
  receivedBytes: number;
  /** Set once the body is complete. */
  processing?: Promise<unknown>;
}

interface UploadCapacity {
  /** A `preParsing` hook that counts the body's bytes as they arrive, until the response or the connection ends. */
  meterUpload: preParsingHookHandler;
  /** Keeps counting the body of `request` until `processing`, which holds it, has settled. */
  holdUpload: (request: FastifyRequest, processing: Promise<unknown>) => void;
}

const getReceivedBytes = ({ receivedBytes }: Upload): number => receivedBytes;

/** Bounds the memory of concurrent uploads. */
export function createUploadCapacity(limits = DEFAULT_LIMITS): UploadCapacity {
  const activeUploads = new Map<FastifyRequest, Upload>();

  /** Rejects the largest incomplete upload, so that a large, slow one cannot block the small ones of other users. */
  function enforceLimit(uploads: readonly Upload[], maxBytes: number): void {
    if (sumBy(uploads, getReceivedBytes) <= maxBytes) return;
    const largestUpload = maxBy(
      uploads.filter(({ processing }) => !processing),
      getReceivedBytes,
    );
    if (!largestUpload) return;
    activeUploads.delete(largestUpload.request);
    largestUpload.body.destroy(createBusyError());
  }

  const meterUpload: preParsingHookHandler = (request, response, payload, done) => {
    const restartStallTimer = debounce(() => response.raw.destroy(), limits.stallTimeoutMs);
    restartStallTimer();
    const body = new Transform({
      transform(chunk: Buffer, _encoding, onTransformed) {
        restartStallTimer();
        upload.receivedBytes += chunk.length;
        const accountUploads = [...activeUploads.values()].filter(
          (other) => other.request.accountId === request.accountId,
        );
        enforceLimit(accountUploads, limits.maxAccountBytes);
        enforceLimit([...activeUploads.values()], limits.maxInstanceBytes);
        onTransformed(null, chunk);
      },
    });
    const upload: Upload = { request, body, receivedBytes: 0 };
    activeUploads.set(request, upload);

    finished(body, () => restartStallTimer.cancel());
    // Unlike a "close" listener, this also runs if the client disconnected during an earlier hook.
    finished(response.raw, () => {
      body.destroy();
      void Promise.allSettled([upload.processing]).then(() => activeUploads.delete(request));
    });
    done(null, payload.pipe(body));
  };

  function holdUpload(request: FastifyRequest, processing: Promise<unknown>): void {
    const upload = activeUploads.get(request);
    if (upload) upload.processing = processing;
  }

  return { meterUpload, holdUpload };
}
