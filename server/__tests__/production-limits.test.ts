// Tests the default limits in the output of `npm run build:server`, on PostgreSQL and SMTP.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";
import { BYTES_PER_MEGABYTE } from "@/schemas/limits";
import { MAX_UPLOAD_BYTES } from "@/server/src/backups/upload-limits";

import {
  createBackupFixture,
  createIncompressibleBackup,
  postJson,
  signInOverHttp,
  startUpload,
} from "./support/api-client";
import { getWrongCode, runConcurrently } from "./support/contract";
import { countDownloadedBytes, readPeakBytes } from "./support/process-load";
import { startProductionServer } from "./support/production-server";
import { buildServer } from "./support/server-process";
import { queryRows } from "./support/temporary-database";

const LARGEST_TRANSFER_TIMEOUT_MS = 180_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "doorleaf-server-"));
let server;

beforeAll(async () => {
  server = await startProductionServer(buildServer(outputDirectory), { TRUSTED_PROXIES: "127.0.0.1" });
});

afterAll(async () => {
  await server.stop();
  rmSync(outputDirectory, { recursive: true });
});

const createIpHeaders = (ip) => ({ "x-forwarded-for": ip });
const requestCode = (email, headers) => postJson(`${server.url}/auth/codes`, { email }, headers);
const submitCode = (email, code, headers) => postJson(`${server.url}/auth/sessions`, { email, code }, headers);
const uploadBackup = (headers, backup, url = server.url) => postJson(`${url}/backups`, backup, headers);
const listBackups = async (headers) => (await (await fetch(`${server.url}/backups`, { headers })).json()).backups;

describe("sign-in", () => {
  test("the owner signs in after another IP address has used all its codes and attempts", async () => {
    const email = "owner@example.org";
    const otherHeaders = createIpHeaders("192.0.2.1");
    await requestCode(email);
    const code = server.smtp.getSignInCode(email);
    await runConcurrently(10, () => requestCode(email, otherHeaders));
    await runConcurrently(25, () => submitCode(email, getWrongCode(code), otherHeaders));
    expect([(await submitCode(email, code)).status, (await requestCode(email)).status]).toEqual([201, 202]);
  });

  test("a slow SMTP server delivers five working codes and no more", async () => {
    const email = "slow@example.org";
    server.smtp.delayConfirmation(email, 10_500);
    const responses = await runConcurrently(6, () => requestCode(email));
    expect(responses.map(({ status }) => status).sort()).toEqual([202, 202, 202, 202, 202, 429]);
    expect((await submitCode(email, server.smtp.getSignInCode(email))).status).toBe(201);
  });

  test("an SMTP outage leaves the IP address unblocked", async () => {
    const headers = createIpHeaders("192.0.2.2");
    server.smtp.setAvailable(false);
    await runConcurrently(300, (index) => requestCode(`outage${index}@example.org`, headers));
    server.smtp.setAvailable(true);
    expect((await requestCode("outage0@example.org", headers)).status).toBe(202);
  });

  test("100 people behind one IP address sign in together, each after a typo", async () => {
    const headers = createIpHeaders("192.0.2.3");
    const statuses = await runConcurrently(100, async (index) => {
      const email = `member${index}@example.org`;
      await requestCode(email, headers);
      const code = server.smtp.getSignInCode(email);
      await submitCode(email, getWrongCode(code), headers);
      return (await submitCode(email, code, headers)).status;
    });
    expect(statuses).toEqual(Array(100).fill(201));
  });

  test("signing out other phones revokes the lost phone's token", async () => {
    const [lostHeaders, headers] = [
      await signInOverHttp(server, "lost@example.org"),
      await signInOverHttp(server, "lost@example.org"),
    ];
    await fetch(`${server.url}/auth/sessions/others`, { method: "DELETE", headers });
    expect((await fetch(`${server.url}/backups`, { headers: lostHeaders })).status).toBe(401);
  });
});

describe("transfers", () => {
  test("three stalled uploads block nobody and then time out", async () => {
    const disconnections = [];
    for (const headers of await runConcurrently(3, () => signInOverHttp(server))) {
      const upload = startUpload(server.url, { ...headers, "content-length": MAX_UPLOAD_BYTES });
      upload.write("{");
      disconnections.push(once(upload, "error"));
    }
    expect((await uploadBackup(await signInOverHttp(server), createBackupFixture())).status).toBe(201);
    expect((await Promise.all(disconnections)).map(([error]) => error.code)).toEqual(Array(3).fill("ECONNRESET"));
  });

  test(
    "eight downloads of the largest backup take less than 1 GB",
    async () => {
      const headers = await signInOverHttp(server);
      const json = Buffer.from(JSON.stringify(createIncompressibleBackup(MAX_SNAPSHOT_BYTES)));
      await uploadBackup(headers, json);
      const { url, pid } = await server.startInstance();
      expect(await runConcurrently(8, () => countDownloadedBytes(url, headers))).toEqual(Array(8).fill(json.length));
      if (process.platform === "linux") expect(readPeakBytes(pid)).toBeLessThan(1e9);
    },
    LARGEST_TRANSFER_TIMEOUT_MS,
  );
});

describe("quotas", () => {
  const createLargeBackup = () => createIncompressibleBackup(1.5 * BYTES_PER_MEGABYTE, { sizeBytes: 1 });

  test.each([
    ["ACCOUNT_QUOTA_MB", "192.0.2.4", "quotaExceeded"],
    ["NEW_ACCOUNT_QUOTA_MB_PER_IP", "192.0.2.5", "tooManyRequests"],
  ])("%s limits the stored bytes of an upload that declares one", async (name, ip, expectedError) => {
    const { url } = await server.startInstance({ [name]: "1" });
    const response = await uploadBackup(
      { ...(await signInOverHttp(server)), ...createIpHeaders(ip) },
      createLargeBackup(),
      url,
    );
    expect(await response.json()).toEqual({ error: expectedError });
  });

  test("NEW_ACCOUNTS_PER_IP limits sign-ups", async () => {
    const { url } = await server.startInstance({ NEW_ACCOUNTS_PER_IP: "1" });
    const headers = createIpHeaders("192.0.2.6");
    await signInOverHttp({ ...server, url }, "first@example.org", headers);
    await requestCode("second@example.org");
    const body = { email: "second@example.org", code: server.smtp.getSignInCode("second@example.org") };
    expect((await postJson(`${url}/auth/sessions`, body, headers)).status).toBe(429);
  });
});

describe("retention", () => {
  let headers;

  beforeEach(async () => {
    headers = await signInOverHttp(server);
  });

  const uploadTenBackups = () => runConcurrently(10, () => uploadBackup(headers, createBackupFixture()));

  test("ten small backups do not displace the full one before them", async () => {
    const fullBackup = createBackupFixture({ calls: Array(100).fill("Maria Alvarez") });
    await uploadBackup(headers, fullBackup);
    await uploadTenBackups();
    expect(await listBackups(headers)).toContainEqual(fullBackup.meta);
  });

  test("ten backups do not displace the last one of an earlier month", async () => {
    const backup = createBackupFixture();
    await uploadBackup(headers, backup);
    await queryRows(
      server.database.url,
      `update backups set received_at = now() - interval '40 days' where id = '${backup.meta.id}'`,
    );
    await uploadTenBackups();
    expect(await listBackups(headers)).toContainEqual(backup.meta);
  });

  test("unchanged encrypted records store no new copy", async () => {
    const meta = { installId: randomUUID(), contentDigest: "digest" };
    await runConcurrently(3, () => uploadBackup(headers, createIncompressibleBackup(100, meta)));
    expect(await listBackups(headers)).toHaveLength(1);
  });
});
