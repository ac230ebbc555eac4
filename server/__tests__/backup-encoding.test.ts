import { decodeBackup, encodeBackup } from "@/server/src/backups/backup-encoding";

const KEY = Buffer.alloc(32, 1);
const IDENTITY = { accountId: "account", backupId: "backup" };
const JSON_BYTES = Buffer.from(JSON.stringify({ calls: Array(1000).fill("Maria Alvarez") }));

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
  await expect(decodeBackup(key, identity, content)).rejects.toThrow("unable to authenticate data");
});
