import { MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";

import { createBackupFixture } from "./support/api-client";
import { describeContract, getRejection, runConcurrently } from "./support/contract";

describeContract((openApi) => {
  let api;
  let headers;

  beforeEach(async () => {
    api = await openApi();
    headers = await api.signIn();
  });

  test("answers an upload with its metadata", async () => {
    const backup = createBackupFixture();
    const response = await api.uploadBackup(headers, backup);
    expect([response.statusCode, response.json()]).toEqual([201, { meta: backup.meta }]);
  });

  test("has no latest backup before the first upload", async () => {
    expect(getRejection(await api.server.inject({ url: "/backups/latest", headers }))).toEqual([404, "notFound"]);
  });

  test("preserves NUL characters, lone surrogates and emoji", async () => {
    const text = "a\u0000b\ud800c🏠";
    const backup = createBackupFixture({ notes: [text] }, { deviceLabel: text });
    await api.uploadBackup(headers, backup);
    expect(await api.getJson("/backups/latest", headers)).toEqual(backup);
    expect(await api.getJson("/backups", headers)).toEqual({ backups: [backup.meta] });
  });

  test("accepts a body above Fastify's default limit", async () => {
    const backup = createBackupFixture({ text: "x".repeat(2 * 1024 * 1024) });
    expect((await api.uploadBackup(headers, backup)).statusCode).toBe(201);
  });

  test("takes the last received backup as the latest, whatever its createdAt", async () => {
    const lastBackup = createBackupFixture({}, { createdAt: "2020-01-01T00:00:00.000Z" });
    await api.uploadBackup(headers, createBackupFixture());
    await api.uploadBackup(headers, lastBackup);
    expect(await api.getJson("/backups/latest", headers)).toEqual(lastBackup);
  });

  test("returns an earlier backup by id", async () => {
    const backup = createBackupFixture({ calls: ["earlier"] });
    await api.uploadBackup(headers, backup);
    await api.uploadBackup(headers, createBackupFixture());
    expect(await api.getJson(`/backups/${backup.meta.id}`, headers)).toEqual(backup);
  });

  test("answers 500 for a backup whose stored content is corrupt", async () => {
    await api.uploadBackup(headers, createBackupFixture());
    jest
      .spyOn(api.repositories.backups, "readContent")
      .mockImplementation(async (_account, _id, _offset, byteCount) => Buffer.alloc(byteCount));
    expect(getRejection(await api.server.inject({ url: "/backups/latest", headers }))).toEqual([500, "serverError"]);
  });

  test("stores one backup when an upload is retried concurrently", async () => {
    const backup = createBackupFixture();
    const responses = await runConcurrently(3, () => api.uploadBackup(headers, backup));
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([201, 201, 201]);
    expect(await api.getJson("/backups", headers)).toEqual({ backups: [backup.meta] });
  });

  test("does not replace a stored backup that has the same id", async () => {
    const backup = createBackupFixture({ calls: ["first"] });
    await api.uploadBackup(headers, backup);
    await api.uploadBackup(headers, createBackupFixture({ calls: ["second"] }, { id: backup.meta.id }));
    expect(await api.getJson("/backups/latest", headers)).toEqual(backup);
  });

  test("keeps the last 10 backups, newest first", async () => {
    const backups = Array.from({ length: 12 }, () => createBackupFixture());
    for (const backup of backups) await api.uploadBackup(headers, backup);
    const expectedMetas = backups.slice(2).map(({ meta }) => meta);
    expect(await api.getJson("/backups", headers)).toEqual({ backups: expectedMetas.reverse() });
  });

  test("keeps 10 backups under concurrent uploads", async () => {
    await runConcurrently(20, () => api.uploadBackup(headers, createBackupFixture()));
    expect((await api.getJson("/backups", headers)).backups).toHaveLength(10);
  });

  test("does not show a backup to another account", async () => {
    const backup = createBackupFixture();
    await api.uploadBackup(headers, backup);
    const otherHeaders = await api.signIn("other@example.org");
    expect(await api.getJson("/backups", otherHeaders)).toEqual({ backups: [] });
    expect(await api.getJson(`/backups/${backup.meta.id}`, otherHeaders)).toEqual({ error: "notFound" });
  });

  test("keeps the backups of two accounts apart when they use the same id", async () => {
    const backup = createBackupFixture({ calls: ["mine"] });
    const otherBackup = createBackupFixture({ calls: ["theirs"] }, { id: backup.meta.id });
    const otherHeaders = await api.signIn("other@example.org");
    await api.uploadBackup(headers, backup);
    await api.uploadBackup(otherHeaders, otherBackup);
    expect(await api.getJson("/backups/latest", headers)).toEqual(backup);
    expect(await api.getJson("/backups/latest", otherHeaders)).toEqual(otherBackup);
  });

  test("deleting an account deletes its backups and no others", async () => {
    const otherHeaders = await api.signIn("other@example.org");
    await api.uploadBackup(headers, createBackupFixture());
    await api.uploadBackup(otherHeaders, createBackupFixture());
    await api.server.inject({ method: "DELETE", url: "/account", headers });
    expect(await api.getJson("/backups", await api.signIn())).toEqual({ backups: [] });
    expect((await api.getJson("/backups", otherHeaders)).backups).toHaveLength(1);
  });

  test("rejects an upload whose account was deleted after authentication", async () => {
    jest.spyOn(api.repositories.auth, "findAccountId").mockResolvedValue("deleted-account");
    expect(getRejection(await api.uploadBackup(headers, createBackupFixture()))).toEqual([401, "unauthorized"]);
  });

  test.each([
    ["an empty body", ""],
    ["truncated JSON", JSON.stringify(createBackupFixture()).slice(0, -1)],
    ["missing metadata", '{"body":{}}'],
    ["a snapshot that is not an object", JSON.stringify(createBackupFixture([]))],
    ["an id that is not a UUID", JSON.stringify(createBackupFixture({}, { id: "latest" }))],
    ["a size above the limit", JSON.stringify(createBackupFixture({}, { sizeBytes: MAX_SNAPSHOT_BYTES + 1 }))],
  ])("rejects %s", async (_description, payload) => {
    const response = await api.uploadBackup({ ...headers, "content-type": "application/json" }, payload);
    expect(getRejection(response)).toEqual([400, "invalidRequest"]);
  });

  test("rejects an account's transfers after 120 in an hour", async () => {
    await runConcurrently(120, () => api.getJson("/backups/latest", headers));
    expect(getRejection(await api.uploadBackup(headers, createBackupFixture()))).toEqual([429, "tooManyRequests"]);
  });
});
