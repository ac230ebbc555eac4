import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { buffer } from "node:stream/consumers";

import { decodeBackup, encodeBackup } from "@/server/src/backups/backup-encoding";

const KEY = Buffer.alloc(32, 1);
const IDENTITY = { accountId: "account", backupId: "backup" };
const JSON_BYTES = Buffer.from(JSON.stringify({ calls: Array(1000).fill("Maria Alvarez") }));

const createReader = (content) => ({
  byteCount: content.length,
  readRange: async (offset, byteCount) => content.subarray(offset, offset + byteCount),
});

test("decodes content that is read in several ranges", async () => {
  const original = randomBytes(1_500_000);
  const content = await encodeBackup(KEY, IDENTITY, original);
  expect(original.equals(await buffer(decodeBackup(KEY, IDENTITY, createReader(content))))).toBe(true);
});

test("fails before the last byte of content that is not authentic", async () => {
  const original = randomBytes(1_500_000);
  const content = await encodeBackup(KEY, { ...IDENTITY, accountId: "other" }, original);
  let byteCount = 0;
  const json = decodeBackup(KEY, IDENTITY, createReader(content)).on("data", (chunk) => (byteCount += chunk.length));
  await once(json, "error");
  expect(byteCount).toBeLessThan(original.length);
});

test("compresses the content", async () => {
  expect((await encodeBackup(KEY, IDENTITY, JSON_BYTES)).length).toBeLessThan(JSON_BYTES.length / 10);
});

test("uses a new nonce for each backup", async () => {
  expect(await encodeBackup(KEY, IDENTITY, JSON_BYTES)).not.toEqual(await encodeBackup(KEY, IDENTITY, JSON_BYTES));
});

test.each([
  ["key", Buffer.alloc(32, 2), IDENTITY],
  ["account", KEY, { ...IDENTITY, accountId: "other" }],
  ["backup id", KEY, { ...IDENTITY, backupId: "other" }],
])("does not decode with another %s", async (_description, key, identity) => {
  const content = await encodeBackup(KEY, IDENTITY, JSON_BYTES);
  await expect(buffer(decodeBackup(key, identity, createReader(content)))).rejects.toThrow(
    "unable to authenticate data",
  );
});
