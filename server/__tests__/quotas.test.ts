import { BYTES_PER_MEGABYTE } from "@/schemas/limits";

import { createBackupFixture, createIncompressibleBackup } from "./support/api-client";
import { describeContract, getRejection, runConcurrently } from "./support/contract";

const MINUTES_PER_DAY = 1440;
const QUOTAS = { accountMegabytes: 1, newAccountMegabytesPerIp: 2, newAccountsPerIp: 4 };

describeContract((openApi) => {
  let api;
  let headers;

  beforeEach(async () => {
    api = await openApi({ quotas: QUOTAS });
    headers = await api.signIn();
  });

  const uploadMegabytes = (megabytes, accountHeaders = headers, meta = {}) =>
    api.uploadBackup(accountHeaders, createIncompressibleBackup(Math.round(megabytes * BYTES_PER_MEGABYTE), meta));
  const signInUser = (index) => api.signIn(`user${index}@example.org`);

  describe("per account", () => {
    test("counts the stored bytes, not the declared size", async () => {
      expect(getRejection(await uploadMegabytes(1.1, headers, { sizeBytes: 1 }))).toEqual([413, "quotaExceeded"]);
    });

    test("counts the size after compression", async () => {
      const backup = createBackupFixture({ text: "x".repeat(2 * BYTES_PER_MEGABYTE) });
      expect((await api.uploadBackup(headers, backup)).statusCode).toBe(201);
    });

    test("deletes no backup to make room", async () => {
      const { meta } = (await uploadMegabytes(0.6)).json();
      await uploadMegabytes(0.6);
      expect(await api.getJson("/backups", headers)).toEqual({ backups: [meta] });
    });

    test("does not count the backup that the upload displaces", async () => {
      await runConcurrently(10, () => uploadMegabytes(0.095));
      expect((await uploadMegabytes(0.095)).statusCode).toBe(201);
    });

    test("holds under concurrent uploads", async () => {
      await runConcurrently(3, () => uploadMegabytes(0.6));
      expect((await api.getJson("/backups", headers)).backups).toHaveLength(1);
    });
  });

  describe("for the new accounts of an IP address", () => {
    async function fillIpQuota() {
      for (const index of [0, 1]) await uploadMegabytes(0.9, await signInUser(index));
    }

    test("rejects an upload above the day's total", async () => {
      await fillIpQuota();
      const response = await uploadMegabytes(0.5);
      expect([...getRejection(response), response.headers["retry-after"]]).toEqual([429, "tooManyRequests", "86400"]);
    });

    test("does not count a rejected upload", async () => {
      await uploadMegabytes(1.5);
      expect((await uploadMegabytes(0.9)).statusCode).toBe(201);
    });

    test("does not apply to an account that is 30 days old", async () => {
      api.clock.advanceMinutes(30 * MINUTES_PER_DAY);
      await fillIpQuota();
      expect((await uploadMegabytes(0.5)).statusCode).toBe(201);
    });

    test("rejects an account above the day's number", async () => {
      for (const index of [0, 1, 2]) await signInUser(index);
      const email = "fifth@example.org";
      expect(getRejection(await api.submitCode(await api.receiveCode(email), email))).toEqual([429, "tooManyRequests"]);
    });

    test("still signs in an existing account", async () => {
      for (const index of [0, 1, 2]) await signInUser(index);
      expect((await api.submitCode(await api.receiveCode())).statusCode).toBe(201);
    });
  });
});
