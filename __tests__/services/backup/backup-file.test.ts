import backupFile from "@/__tests__/fixtures/v1/backup-file.json";
import snapshot from "@/__tests__/fixtures/v1/snapshot.json";
import { createBackupContext, getUserRecords, RECORDS } from "@/__tests__/support/backup-context";
import { readFileText, setPickedFile } from "@/__tests__/support/device-files";
import { MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";
import { SCHEMA_VERSION } from "@/schemas/records";
import { restoreBackupFile, saveBackupFile } from "@/services/backup/backup-file";
import { readBackupKey, setBackupPassword } from "@/services/backup/password";
import { createSnapshot } from "@/utils/backup/snapshot";

const FILE_JSON = JSON.stringify(backupFile, null, 2);

async function saveFile(context) {
  await saveBackupFile(context, "Save");
  return readFileText(context.adapters, context.adapters.sharing.sharedFiles[0].uri);
}

async function restoreFile(content) {
  const context = await createBackupContext();
  setPickedFile(context.adapters, "backup.json", content);
  return { context, result: await restoreBackupFile(context) };
}

test("opens the version 1 backup file", async () => {
  const { context } = await restoreFile(FILE_JSON);
  expect(createSnapshot(context.recordStore.getState())).toMatchObject({ ...snapshot, schemaVersion: SCHEMA_VERSION });
});

test("opens a file with a byte order mark and CRLF", async () => {
  const { result } = await restoreFile(`\uFEFF${FILE_JSON.replaceAll("\n", "\r\n")}`);
  expect(result).toMatchObject({ outcome: "restored" });
});

test("restores a saved file on another phone", async () => {
  const sourceContext = await createBackupContext(undefined, { records: RECORDS });
  const { context } = await restoreFile(await saveFile(sourceContext));
  expect(getUserRecords(context)).toEqual(getUserRecords(sourceContext));
});

test("encrypts a file with the backup password when one is set", async () => {
  const context = await createBackupContext();
  await setBackupPassword(context);
  expect(JSON.parse(await saveFile(context)).body.keyId).toBe((await readBackupKey(context)).keyId);
});

test("does not count a restored file as a backup on the server", async () => {
  const { context, result } = await restoreFile(FILE_JSON);
  expect(result).toMatchObject({ outcome: "restored" });
  expect(context.recordStore.getState().device.lastBackup).toBeUndefined();
});

test("saves a file while the storage is full", async () => {
  const context = await createBackupContext(undefined, { records: RECORDS });
  context.adapters.storage.shouldFailWrite = () => true;
  expect(JSON.parse(await saveFile(context)).body).toHaveProperty("ciphertext");
});

test("hands a call file on to its own flow", async () => {
  expect((await restoreFile('{"format":"call-share/1"}')).result).toEqual({
    ok: true,
    callFileUri: expect.any(String),
  });
});

test("reports nothing when the picker is cancelled", async () => {
  expect(await restoreBackupFile(await createBackupContext())).toEqual({ ok: true });
});

test.each([
  ["an empty file", "", "notBackup"],
  ["a truncated file", FILE_JSON.slice(0, 900), "notBackup"],
  ["other JSON", '{"name":"Ana"}', "notBackup"],
  ["invalid metadata", JSON.stringify({ ...backupFile, meta: {} }), "corrupt"],
  ["a modified ciphertext", FILE_JSON.replace('"ciphertext": "', '"ciphertext": "AAAA'), "corrupt"],
  ["a file over the limit", new Uint8Array(MAX_SNAPSHOT_BYTES + 1), "tooLarge"],
])("rejects %s", async (_name, content, reason) => {
  expect((await restoreFile(content)).result).toEqual({ ok: false, reason });
});
