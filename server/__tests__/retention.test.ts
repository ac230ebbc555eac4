import { randomUUID } from "node:crypto";

import { createBackupFixture } from "./support/api-client";
import { describeContract } from "./support/contract";

const MINUTES_PER_DAY = 1440;
const INSTALL_ID = randomUUID();

describeContract((openApi) => {
  let api;
  let headers;

  beforeEach(async () => {
    api = await openApi();
    headers = await api.signIn();
  });

  /** Returns the id. By default the content is new and the size constant. */
  async function uploadBackup(meta = {}, body = { note: randomUUID() }) {
    const backup = createBackupFixture(body, { installId: INSTALL_ID, sizeBytes: 1000, ...meta });
    expect((await api.uploadBackup(headers, backup)).statusCode).toBe(201);
    return backup.meta.id;
  }

  async function uploadBackups(count, meta = {}) {
    const ids = [];
    for (let index = 0; index < count; index += 1) ids.unshift(await uploadBackup(meta));
    return ids;
  }

  async function advanceOneMonth() {
    api.clock.advanceMinutes(31 * MINUTES_PER_DAY);
    headers = await api.signIn();
  }

  const listIds = async () => (await api.getJson("/backups", headers)).backups.map(({ id }) => id);

  describe("by month", () => {
    test("keeps the last backup of each of twelve months beside the last ten", async () => {
      const monthEndIds = [];
      for (let month = 0; month < 13; month += 1) {
        monthEndIds.unshift((await uploadBackups(2))[0]);
        await advanceOneMonth();
      }
      const recentIds = await uploadBackups(10);
      expect(await listIds()).toEqual([...recentIds, ...monthEndIds.slice(0, 11)]);
    });

    test("takes the month from the server's clock", async () => {
      await uploadBackup({ createdAt: "2026-01-09T10:00:00.000Z" });
      const recentIds = await uploadBackups(10);
      expect(await listIds()).toEqual(recentIds);
    });

    test("keeps a month's last content when it was uploaded again in the next month", async () => {
      await uploadBackup({ contentDigest: "january" });
      await advanceOneMonth();
      const repeatedId = await uploadBackup({ contentDigest: "january" });
      await uploadBackups(10);
      expect(await listIds()).toContain(repeatedId);
    });
  });

  describe("before a large drop in size", () => {
    test.each([
      [2001, true],
      [2000, false],
    ])("a backup of %i bytes before one of 1000 is kept: %s", async (sizeBytes, isKept) => {
      const id = await uploadBackup({ sizeBytes });
      await uploadBackups(11);
      expect((await listIds()).includes(id)).toBe(isKept);
    });

    test("keeps the backup after the size has recovered", async () => {
      const id = await uploadBackup();
      await uploadBackup({ sizeBytes: 10 });
      await uploadBackups(12);
      expect(await listIds()).toContain(id);
    });

    test("keeps the largest and the newest of several such backups", async () => {
      const ids = [];
      for (const sizeBytes of [9000, 5000, 3000]) {
        ids.push(await uploadBackup({ sizeBytes }));
        await uploadBackup();
      }
      const recentIds = await uploadBackups(10);
      expect(await listIds()).toEqual([...recentIds, ids[2], ids[0]]);
    });
  });

  describe("unchanged content", () => {
    test("replaces the latest backup when the body is equal", async () => {
      await uploadBackup({}, { calls: ["Maria"] });
      const id = await uploadBackup({}, { calls: ["Maria"] });
      expect(await listIds()).toEqual([id]);
    });

    test("replaces the latest backup when an encrypted body has the same digest", async () => {
      await uploadBackup({ contentDigest: "digest" }, { ciphertext: "first" });
      const id = await uploadBackup({ contentDigest: "digest" }, { ciphertext: "second" });
      expect(await listIds()).toEqual([id]);
    });

    test("is not assumed for encrypted bodies without a digest", async () => {
      await uploadBackup({}, { format: "doorleaf-encrypted", ciphertext: "first" });
      await uploadBackup({}, { format: "doorleaf-encrypted", ciphertext: "second" });
      expect(await listIds()).toHaveLength(2);
    });

    test("displaces no earlier backup", async () => {
      const earlierIds = await uploadBackups(9);
      const [latestId] = await uploadBackups(3, { contentDigest: "digest" });
      expect(await listIds()).toEqual([latestId, ...earlierIds]);
    });

    test("does not replace the backup of another install, whose phone refers to its id", async () => {
      await uploadBackup({ contentDigest: "digest" });
      await uploadBackup({ contentDigest: "digest", installId: randomUUID() });
      expect(await listIds()).toHaveLength(2);
    });
  });
});
