import { randomBytes, randomUUID } from "node:crypto";
import { Agent, request, type ClientRequest, type OutgoingHttpHeaders } from "node:http";

import { sessionResponseSchema, type Backup, type BackupMeta } from "@/schemas/backup-api";
import { ENCRYPTED_FORMAT } from "@/schemas/encrypted-snapshot";

import type { ProductionServer } from "./production-server";

export function createBackupFixture(body: Backup["body"] = { calls: [] }, meta: Partial<BackupMeta> = {}): Backup {
  return {
    meta: {
      id: randomUUID(),
      installId: randomUUID(),
      deviceLabel: "Pixel 8",
      createdAt: "2027-01-09T10:00:00.000Z",
      sizeBytes: Buffer.byteLength(JSON.stringify(body)),
      schemaVersion: 1,
      ...meta,
    },
    body,
  };
}

/** Returns a backup that the server stores in about `storedBytes`, because its body does not compress. */
export function createIncompressibleBackup(storedBytes: number, meta: Partial<BackupMeta> = {}): Backup {
  return createBackupFixture(
    { format: ENCRYPTED_FORMAT, ciphertext: randomBytes(storedBytes).toString("base64") },
    { sizeBytes: storedBytes, ...meta },
  );
}

export function createBearerHeaders(token: string): Record<string, string> {
  return { authorization: `Bearer ${token}` };
}

/** A `Buffer` is sent as it is, and any other `body` is serialized. */
export function postJson(url: string, body: unknown, headers: Record<string, string> = {}): Promise<Response> {
  return fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: body instanceof Buffer ? body : JSON.stringify(body),
  });
}

/** Sends the headers of an upload and none of its body. */
export function startUpload(url: string, headers: OutgoingHttpHeaders): ClientRequest {
  const upload = request(`${url}/backups`, {
    method: "POST",
    agent: new Agent({ keepAlive: true }),
    headers: { "content-type": "application/json", ...headers },
  });
  upload.flushHeaders();
  return upload;
}

/** Signs in with the code that arrives by SMTP. Returns the headers that authenticate a request. */
export async function signInOverHttp(
  { url, smtp }: ProductionServer,
  email = `${randomUUID()}@example.org`,
  headers: Record<string, string> = {},
): Promise<Record<string, string>> {
  await postJson(`${url}/auth/codes`, { email }, headers);
  const response = await postJson(`${url}/auth/sessions`, { email, code: smtp.getSignInCode(email) }, headers);
  return createBearerHeaders(sessionResponseSchema.parse(await response.json()).token);
}
