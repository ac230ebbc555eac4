import { backupSchema, type Backup, type BackupMeta } from "@/schemas/backup-api";
import { ENCRYPTED_FORMAT } from "@/schemas/encrypted-snapshot";
import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from "@/schemas/limits";

import { DAY_MS, SECOND_MS } from "../durations";
import { ApiError } from "../http/api-error";
import type { ServerContext } from "../server-context";
import { encodeBackup } from "./backup-encoding";
import type { SavePlan } from "./backup-repository";

const NEW_ACCOUNT_AGE_MS = 30 * DAY_MS;

interface Uploader {
  accountId: string;
  ip: string;
  isDisconnected: () => boolean;
}

function parseBackup(json: Buffer): Backup {
  try {
    return backupSchema.parse(JSON.parse(json.toString()));
  } catch {
    throw new ApiError("invalidRequest");
  }
}

/** Validates a whole upload. The parsed body is not returned, so that its memory is released at once. */
function inspectUpload({ keys }: ServerContext, json: Buffer): { meta: BackupMeta; contentHash: string | null } {
  const { meta, body } = parseBackup(json);
  // An encrypted body differs every time, so only the phone's digest can show that its content is unchanged.
  if (!meta.contentDigest && body.format === ENCRYPTED_FORMAT) return { meta, contentHash: null };
  const contentDigest = meta.contentDigest ?? keys.hashValue("content", JSON.stringify(body));
  return { meta, contentHash: keys.hashValue("content", `${meta.installId}:${contentDigest}`) };
}

/** Runs `saveBackup`. If that adds a backup, its `storedBytes` count against the new accounts' quota of `ip`. */
async function saveWithinIpQuota(
  { repositories: { rateLimits }, keys, clock, quotas }: ServerContext,
  ip: string,
  storedBytes: number,
  saveBackup: () => Promise<SavePlan | undefined>,
): Promise<SavePlan | undefined> {
  const key = keys.hashValue("rateLimit", `newAccountKilobytesPerIp:${ip}`);
  const kilobytes = Math.ceil(storedBytes / BYTES_PER_KILOBYTE);
  const now = clock.getNow();
  // Counted before the backup is stored, so that concurrent uploads cannot exceed the quota.
  const { count, expiresAt } = await rateLimits.incrementCounter(key, now, DAY_MS, kilobytes);
  let plan: SavePlan | undefined;
  try {
    if (count * BYTES_PER_KILOBYTE > quotas.newAccountMegabytesPerIp * BYTES_PER_MEGABYTE) {
      throw new ApiError("tooManyRequests", {
        "retry-after": Math.ceil((expiresAt.getTime() - now.getTime()) / SECOND_MS),
      });
    }
    plan = await saveBackup();
    return plan;
  } finally {
    if (plan?.outcome !== "added") await rateLimits.decrementCounter(key, kilobytes);
  }
}

/** Stores `json`, the body of `POST /backups`, and returns the metadata that is stored under its id. */
export async function storeUpload(
  context: ServerContext,
  { accountId, ip, isDisconnected }: Uploader,
  json: Buffer,
): Promise<BackupMeta> {
  const { repositories, keys, clock, quotas } = context;
  const { meta, contentHash } = inspectUpload(context, json);
  const content = await encodeBackup(keys.backupKey, { accountId, backupId: meta.id }, json);
  const upload = {
    meta,
    contentHash,
    receivedAt: clock.getNow(),
    uploadBytes: json.length,
    storedBytes: content.length,
    isBeforeDrop: false,
  };
  const saveBackup = (): Promise<SavePlan | undefined> =>
    repositories.backups.saveBackup(accountId, upload, content, quotas.accountMegabytes * BYTES_PER_MEGABYTE);

  const account = await repositories.auth.findAccount(accountId);
  // The app disconnects when the user cancels the upload.
  if (isDisconnected()) throw new ApiError("invalidRequest");
  const isNewAccount = account && upload.receivedAt.getTime() - account.createdAt.getTime() < NEW_ACCOUNT_AGE_MS;
  const plan = await (isNewAccount ? saveWithinIpQuota(context, ip, content.length, saveBackup) : saveBackup());
  // The account was deleted during the upload.
  if (!plan) throw new ApiError("unauthorized");
  if (plan.outcome === "quotaExceeded") throw new ApiError("quotaExceeded");
  return plan.outcome === "repeated" ? plan.stored.meta : meta;
}
