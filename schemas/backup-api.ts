import { z } from "zod";

import { BYTES_PER_MEGABYTE, MAX_EMAIL_LENGTH } from "./limits";
import { timestampSchema } from "./primitives";

export const SIGN_IN_CODE_LENGTH = 8;
export const MAX_SNAPSHOT_BYTES = 64 * BYTES_PER_MEGABYTE;
export const MAX_DEVICE_LABEL_LENGTH = 80;
const MAX_DIGEST_LENGTH = 128;
/** A snapshot is much smaller than another when the other's `sizeBytes` exceeds its own by more than this factor. */
export const LARGE_DROP_RATIO = 2;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** `POST /auth/codes`, answered with 202 and `{}`. */
export const codeRequestSchema = z.object({ email: emailSchema, language: z.string().max(8).optional() });

/**
 * `POST /auth/sessions`, answered with 201. `DELETE /auth/sessions/current` revokes the request's token, and
 * `DELETE /auth/sessions/others` every other token of its account. Both are answered with 204.
 */
export const sessionRequestSchema = z.object({
  email: emailSchema,
  code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
});
export const sessionResponseSchema = z.object({ token: z.string().min(1) });

export const backupMetaSchema = z.object({
  id: z.uuid(),
  installId: z.uuid(),
  deviceLabel: z.string().max(MAX_DEVICE_LABEL_LENGTH),
  createdAt: timestampSchema,
  /** The size of the snapshot's JSON in UTF-8, before any compression or encryption. */
  sizeBytes: z.int().min(0).max(MAX_SNAPSHOT_BYTES),
  schemaVersion: z.int32().min(1),
  /** The total number of records, of all kinds. Doorleaf 1.0 does not send it. */
  recordCount: z.int().min(0).optional(),
  /**
   * Equal for two backups of the same snapshot under the same key, or under none. For an encrypted backup it must
   * depend on the key's secret, so that the server cannot confirm a guessed snapshot. Doorleaf 1.0 does not send it.
   */
  contentDigest: z.string().min(1).max(MAX_DIGEST_LENGTH).optional(),
});
export type BackupMeta = z.infer<typeof backupMetaSchema>;

/**
 * The request of `POST /backups`, and the response of `GET /backups/latest` and `GET /backups/:id`.
 * `body` is a snapshot or an encrypted envelope. The server does not interpret it.
 */
export const backupSchema = z.object({ meta: backupMetaSchema, body: z.looseObject({}) });
export type Backup = z.infer<typeof backupSchema>;

/** The response of `POST /backups`. An upload with the latest backup's install and content replaces that backup. */
export const uploadResponseSchema = z.object({ meta: backupMetaSchema });

/** The response of `GET /backups`, most recently received first. */
export const backupListSchema = z.object({ backups: z.array(backupMetaSchema) });

/** The body of every 4xx and 5xx response. */
export const apiErrorSchema = z.object({
  error: z.enum([
    "invalidRequest", // 400
    "wrongCode", // 400
    "expiredCode", // 400: expired, already used or never sent
    "unauthorized", // 401
    "notFound", // 404
    "tooLarge", // 413
    "quotaExceeded", // 413: the account's backups would exceed its storage quota
    "tooManyAttempts", // 429: this code is no longer usable
    "tooManyRequests", // 429, with Retry-After: a rate limit, or the server is busy
    "serverError", // 5xx
  ]),
});
export type ApiErrorCode = z.infer<typeof apiErrorSchema>["error"];
