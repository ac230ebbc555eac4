// Tests the output of `npm run build:server`, as processes in a directory outside the checkout.
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import { createAddressRow, formatAddressFile } from "./support/address-fixtures";
import { createBackupFixture, postJson, signInOverHttp, startUpload } from "./support/api-client";
import { runConcurrently } from "./support/contract";
import { startProductionServer } from "./support/production-server";
import { buildServer, startServerProcess } from "./support/server-process";
import { queryRows } from "./support/temporary-database";

const outputDirectory = mkdtempSync(path.join(tmpdir(), "doorleaf-server-"));
let command;
let server;

beforeAll(async () => {
  command = buildServer(outputDirectory);
  server = await startProductionServer(command);
});

afterAll(async () => {
  await server.stop();
  rmSync(outputDirectory, { recursive: true });
});

const getJson = async (url, headers) => (await fetch(url, { headers })).json();
const getHealthStatus = async (url) => (await fetch(`${url}/health`)).status;

async function waitUntilClosing(url) {
  let status = 200;
  while (status === 200) status = await getHealthStatus(url).catch(() => undefined);
}

test("exits with the name of a missing setting", async () => {
  await expect(startServerProcess({ SECRET_KEY: undefined }, command)).rejects.toThrow(
    /code 1:.*SECRET_KEY is missing/s,
  );
});

test("serves a backup from another instance with the same token", async () => {
  const headers = await signInOverHttp(server);
  const backup = createBackupFixture();
  await postJson(`${server.url}/backups`, backup, headers);
  const otherInstance = await server.startInstance();
  expect(await getJson(`${otherInstance.url}/backups/latest`, headers)).toEqual(backup);
});

test("shares sign-in limits between instances", async () => {
  const body = { email: "limited@example.org" };
  await runConcurrently(5, () => postJson(`${server.url}/auth/codes`, body));
  const otherInstance = await server.startInstance();
  expect((await postJson(`${otherInstance.url}/auth/codes`, body)).status).toBe(429);
});

test("stores no e-mail address, IP address, code, token or snapshot in plain text", async () => {
  const email = "private@example.org";
  const headers = await signInOverHttp(server, email);
  await postJson(`${server.url}/backups`, createBackupFixture({ name: "Alvarez" }), headers);
  await postJson(`${server.url}/auth/codes`, { email });

  const selections = [
    "* from accounts",
    "* from sign_in_codes",
    "* from sessions",
    "* from rate_limits",
    "encode(content, 'escape') from backups",
  ];
  const tables = await Promise.all(
    selections.map((selection) => queryRows(server.database.url, `select ${selection}`)),
  );
  const [, token] = headers.authorization.split(" ");
  for (const value of [email, "127.0.0.1", server.smtp.getSignInCode(email), token, "Alvarez"]) {
    expect(JSON.stringify(tables)).not.toContain(value);
  }
});

test("recovers from a database outage", async () => {
  const headers = await signInOverHttp(server);
  await server.database.setAvailable(false);
  const statusDuringOutage = await getHealthStatus(server.url);
  await server.database.setAvailable(true);
  expect(statusDuringOutage).toBe(500);
  expect(await getJson(`${server.url}/backups`, headers)).toEqual({ backups: [] });
});

test("recovers from an SMTP outage", async () => {
  const requestCode = () => postJson(`${server.url}/auth/codes`, { email: "outage@example.org" });
  server.smtp.setAvailable(false);
  const responseDuringOutage = await requestCode();
  server.smtp.setAvailable(true);
  expect([responseDuringOutage.status, (await requestCode()).status]).toEqual([500, 202]);
});

test("finishes an upload in progress after SIGTERM, then exits with code 0", async () => {
  const instance = await server.startInstance();
  const upload = startUpload(instance.url, { ...(await signInOverHttp(server)), expect: "100-continue" });
  await once(upload, "continue");
  const exitCode = instance.stop();
  await waitUntilClosing(instance.url);

  upload.end(JSON.stringify(createBackupFixture()));
  const [response] = await once(upload, "response");
  expect([response.statusCode, await exitCode]).toEqual([201, 0]);
});

test("does not wait for an unused connection after SIGTERM", async () => {
  const instance = await server.startInstance();
  await once(connect(Number(new URL(instance.url).port), "127.0.0.1"), "connect");
  await getHealthStatus(instance.url);
  expect(await instance.stop()).toBe(0);
}, 30_000);

describe("the address importer", () => {
  function runImporter(rows) {
    writeFileSync(path.join(outputDirectory, "addresses.jsonl"), formatAddressFile(rows));
    return spawnSync(process.execPath, ["import-places.cjs", "addresses.jsonl"], {
      cwd: outputDirectory,
      env: { ...process.env, DATABASE_URL: server.database.url },
      encoding: "utf8",
    });
  }

  const getNearestLabel = async () => (await getJson(`${server.url}/places/reverse?lat=52&lng=5`)).place.label;

  test("adds addresses to a running server", async () => {
    const { status, stdout } = runImporter([createAddressRow("7", "Orchard Lane")]);
    expect([status, stdout]).toEqual([0, "Imported region test (streets: 1, addresses: 1)\n"]);
    expect(await getNearestLabel()).toBe("7 Orchard Lane, Wrenfield 89000");
  });

  test("changes nothing when a line is invalid", async () => {
    runImporter([createAddressRow("7", "Orchard Lane")]);
    const { status, stderr } = runImporter([createAddressRow("1", "Mill Road"), createAddressRow("2", "")]);
    expect([status, stderr]).toEqual([1, expect.stringContaining("line 3 is invalid: street")]);
    expect(await getNearestLabel()).toBe("7 Orchard Lane, Wrenfield 89000");
  });
});
