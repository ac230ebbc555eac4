import type { FastifyInstance, FastifyReply } from "fastify";

import { backupMetaSchema, backupSchema, type BackupMeta } from "@/schemas/backup-api";

import { createAuthenticationHook } from "../auth/sessions";
import { HOUR_MS } from "../durations";
import { ApiError, parseInput } from "../http/api-error";
import { createRateLimiter, type RateLimit } from "../http/rate-limits";
import type { ServerContext } from "../server-context";
import { decodeBackup, encodeBackup } from "./backup-encoding";
import { createUploadCapacity, MAX_UPLOAD_BYTES } from "./upload-limits";

const TRANSFER_LIMIT: RateLimit = {
  name: "transfersPerAccount",
  maxCount: 120,
  windowMs: HOUR_MS,
  getSubject: (request) => request.accountId,
};

const backupParamsSchema = backupMetaSchema.pick({ id: true });

/** Validates a whole upload and returns its metadata. */
function parseUpload(json: Buffer): BackupMeta {
  try {
    return backupSchema.parse(JSON.parse(json.toString())).meta;
  } catch {
    throw new ApiError("invalidRequest");
  }
}

function addRoutes(scope: FastifyInstance, context: ServerContext): void {
  const { backups } = context.repositories;
  const { backupKey } = context.keys;
  const authenticateRequest = createAuthenticationHook(context);
  const transferHooks = [authenticateRequest, createRateLimiter(scope, [TRANSFER_LIMIT]).consumeQuota];
  const { reserveCapacity, extendReservation } = createUploadCapacity();

  async function storeUpload(accountId: string, body: Buffer): Promise<BackupMeta> {
    const meta = parseUpload(body);
    const content = await encodeBackup(backupKey, { accountId, backupId: meta.id }, body);
    const storedMeta = await backups.saveBackup(accountId, meta, content);
    // The account was deleted during the upload.
    if (!storedMeta) throw new ApiError("unauthorized");
    return storedMeta;
  }

  async function sendBackup(response: FastifyReply, accountId: string, backupId?: string): Promise<FastifyReply> {
    const backup = await backups.findBackup(accountId, backupId);
    if (!backup) throw new ApiError("notFound");
    const json = await decodeBackup(backupKey, { accountId, backupId: backup.id }, backup.content);
    return response.type("application/json; charset=utf-8").send(json);
  }

  scope.post<{ Body: Buffer }>(
    "/backups",
    { bodyLimit: MAX_UPLOAD_BYTES, onRequest: [...transferHooks, reserveCapacity] },
    async (request, response) => {
      const processing = storeUpload(request.accountId, request.body);
      extendReservation(request, processing);
      const meta = await processing;
      return response.code(201).send({ meta });
    },
  );

  scope.get("/backups", { onRequest: authenticateRequest }, async ({ accountId }) => ({
    backups: await backups.listBackups(accountId),
  }));

  scope.get("/backups/latest", { onRequest: transferHooks }, async ({ accountId }, response) =>
    sendBackup(response, accountId),
  );

  scope.get("/backups/:id", { onRequest: transferHooks }, async ({ accountId, params }, response) =>
    sendBackup(response, accountId, parseInput(backupParamsSchema, params).id),
  );
}

export function registerBackupRoutes(server: FastifyInstance, context: ServerContext): void {
  server.register((scope, _options, done) => {
    // An upload is stored and returned byte for byte, so it is never serialized again.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser("application/json", { parseAs: "buffer" }, (_request, body, onParsed) =>
      onParsed(null, body),
    );
    addRoutes(scope, context);
    done();
  });
}
