import { createBackedUpContext, createBackupContext, readToken, RECORDS } from "@/__tests__/support/backup-context";
import { signOut } from "@/services/backup/account";
import { backUpToServer } from "@/services/backup/manual-backup";
import { setBackupPassword } from "@/services/backup/password";

let server;
let context;

beforeEach(async () => {
  ({ server, context } = await createBackedUpContext());
});

test("signs in once for several backups", async () => {
  await backUpToServer(context);
  expect(server.codes).toHaveLength(1);
});

test("keeps the token out of the record storage", async () => {
  expect([...context.adapters.storage.values.values()].join()).not.toContain(await readToken(context));
});

test("uses neither the token nor the key that the keychain kept over a reinstall", async () => {
  await setBackupPassword(context);
  const newContext = await createBackupContext(server, { records: RECORDS });
  newContext.adapters.secureStorage = context.adapters.secureStorage;
  await backUpToServer(newContext);
  expect(newContext.prompts.signIn).toHaveBeenCalled();
  expect(newContext.prompts.offerPassword).toHaveBeenCalled();
});

test("signs in again when the token is unreadable", async () => {
  jest.spyOn(context.adapters.secureStorage, "getItem").mockRejectedValueOnce(new Error("decryption failed"));
  expect(await backUpToServer(context)).toMatchObject({ ok: true });
  expect(context.prompts.signIn).toHaveBeenCalledTimes(2);
});

test("revokes the token on sign-out", async () => {
  const token = await readToken(context);
  const { backupApi } = context.adapters;
  const { deleteSession } = backupApi;
  const revocation = new Promise((resolve) => {
    backupApi.deleteSession = (revokedToken) => deleteSession(revokedToken).finally(resolve);
  });
  await signOut(context);
  await revocation;
  expect(await context.adapters.backupApi.listBackups(token)).toEqual({ ok: false, reason: "unauthorized" });
});

test("signs out while offline", async () => {
  context.adapters.network.isOffline = true;
  await signOut(context);
  expect(await readToken(context)).toBeNull();
});
