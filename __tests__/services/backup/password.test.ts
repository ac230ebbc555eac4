import {
  changeRecords,
  createBackupContext,
  downloadLatestBackup,
  getUserRecords,
  RECORDS,
} from "@/__tests__/support/backup-context";
import { createBackupServer, PASSWORD } from "@/__tests__/support/backup-server";
import { backUpToServer } from "@/services/backup/manual-backup";
import { removeBackupPassword, setBackupPassword } from "@/services/backup/password";
import { restoreLatestBackup } from "@/services/backup/restore";
import { deleteSecret } from "@/services/backup/secrets";

let server;
let context;

beforeEach(async () => {
  server = await createBackupServer();
  context = await createBackupContext(server, { records: RECORDS });
  context.prompts.offerPassword.mockResolvedValue(PASSWORD);
  await backUpToServer(context);
});

const downloadLatestBody = async () => (await downloadLatestBackup(context)).body;

test("sends the server only the encrypted envelope", async () => {
  const fieldNames = Object.keys(await downloadLatestBody());
  expect(fieldNames).toEqual(["format", "formatVersion", "salt", "keyId", "nonce", "ciphertext"]);
});

test("encrypts a later backup with the stored key and a new nonce", async () => {
  const firstBody = await downloadLatestBody();
  await changeRecords(context);
  await backUpToServer(context);
  const secondBody = await downloadLatestBody();
  expect(secondBody.keyId).toBe(firstBody.keyId);
  expect(secondBody.nonce).not.toBe(firstBody.nonce);
});

test("restores on the same phone without asking for the password", async () => {
  expect(await restoreLatestBackup(context)).toMatchObject({ outcome: "restored" });
  expect(context.prompts.askPassword).not.toHaveBeenCalled();
});

test("asks a new phone for the password until it is right", async () => {
  const newContext = await createBackupContext(server);
  newContext.prompts.askPassword.mockResolvedValueOnce("another password");
  await restoreLatestBackup(newContext);
  expect(newContext.prompts.askPassword.mock.calls.map(([, isRetry]) => isRetry)).toEqual([false, true]);
  expect(getUserRecords(newContext)).toEqual(getUserRecords(context));
});

test("keeps encrypting on a new phone after a restore", async () => {
  const { keyId } = await downloadLatestBody();
  const newContext = await createBackupContext(server);
  await restoreLatestBackup(newContext);
  await changeRecords(newContext);
  expect(await backUpToServer(newContext)).toMatchObject({ outcome: "backedUp" });
  expect(await downloadLatestBody()).toMatchObject({ keyId });
});

test("offers a password again when the keychain has lost the key", async () => {
  await deleteSecret(context, "backupKey");
  await backUpToServer(context);
  expect(context.prompts.offerPassword).toHaveBeenCalledTimes(2);
});

test("opens an earlier backup with its own password after a change", async () => {
  context.prompts.choosePassword.mockResolvedValue("another password");
  await setBackupPassword(context);
  expect(await restoreLatestBackup(context)).toMatchObject({ outcome: "restored" });
  expect(context.prompts.askPassword).toHaveBeenCalledTimes(1);
});

test("uploads a plain snapshot once the password is removed", async () => {
  await removeBackupPassword(context);
  await backUpToServer(context);
  expect((await downloadLatestBody()).calls).toHaveLength(1);
});
