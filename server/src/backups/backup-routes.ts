import type { FastifyInstance, FastifyReply } from "fastify";

import { backupMetaSchema } from "@/schemas/backup-api";

import { createAuthenticationHook } from "../auth/sessions";
import { HOUR_MS } from "../durations";
import { ApiError, parseInput } from "../http/api-error";
import { createRateLimiter, getClientIp, type RateLimit } from "../http/rate-limits";
import type { ServerContext } from "../server-context";
import { decodeBackup } from "./backup-encoding";
import { createDownloadLimitHook } from "./download-limits";
import { storeUpload } from "./store-upload";
import { createUploadCapacity, MAX_UPLOAD_BYTES } from "./upload-limits";

const TRANSFER_LIMIT: RateLimit = {
  name: "transfersPerAccount",
  maxCount: 120,
  windowMs: HOUR_MS,
  getSubject: (request) => request.accountId,
};

const backupParamsSchema = backupMetaSchema.pick({ id: true });

function addRoutes(scope: FastifyInstance, context: ServerContext): void {
  const { backups } = context.repositories;
  const { backupKey } = context.keys;
  const authenticateRequest = createAuthenticationHook(context);
  const transferHooks = [authenticateRequest, createRateLimiter(scope, [TRANSFER_LIMIT]).consumeQuota];
  const downloadHooks = [...transferHooks, createDownloadLimitHook()];
  const { meterUpload, holdUpload } = createUploadCapacity(context.uploadLimits);

  /** Without `requestedId`, sends the most recently received backup. */
  async function sendBackup(response: FastifyReply, accountId: string, requestedId?: string): Promise<FastifyReply> {
    const backup = (await backups.listBackups(accountId)).find(({ meta }) => !requestedId || meta.id === requestedId);
    if (!backup) throw new ApiError("notFound");
    const backupId = backup.meta.id;

    async function readRange(offset: number, byteCount: number): Promise<Buffer> {
      const range = await backups.readContent(accountId, backupId, offset, byteCount);
      // The backup was deleted during the download.
      if (!range) throw new ApiError("notFound");
      return range;
    }

    const json = decodeBackup(backupKey, { accountId, backupId }, { byteCount: backup.storedBytes, readRange });
    if (backup.uploadBytes !== null) response.header("content-length", backup.uploadBytes);
    return response.type("application/json; charset=utf-8").send(json);
  }

  scope.post<{ Body: Buffer }>(
    "/backups",
    { bodyLimit: MAX_UPLOAD_BYTES, onRequest: transferHooks, preParsing: meterUpload },
    async (request, response) => {
      const uploader = {
        accountId: request.accountId,
        ip: getClientIp(request),
        isDisconnected: () => request.socket.destroyed,
      };
      const processing = storeUpload(context, uploader, request.body);
      holdUpload(request, processing);
      const meta = await processing;
      return response.code(201).send({ meta });
    },
  );

  scope.get("/backups", { onRequest: authenticateRequest }, async ({ accountId }) => ({
    backups: (await backups.listBackups(accountId)).map(({ meta }) => meta),
  }));

  scope.get("/backups/latest", { onRequest: downloadHooks }, async ({ accountId }, response) =>
    sendBackup(response, accountId),
  );

  scope.get("/backups/:id", { onRequest: downloadHooks }, async ({ accountId, params }, response) =>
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
