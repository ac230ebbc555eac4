import { changeRecords, downloadLatestBackup } from "@/__tests__/support/backup-context";
import { setUpProductionServer } from "@/__tests__/support/production-backup";
import { signOut } from "@/services/backup/account";
import { backUpToServer } from "@/services/backup/manual-backup";
import { setBackupPassword } from "@/services/backup/password";
import { restoreEarlierBackup, restoreLatestBackup } from "@/services/backup/restore";
import { deleteSecret, readSecret } from "@/services/backup/secrets";
import { uploadBackup } from "@/services/backup/upload";

const { createPhone, createBackedUpPhone, switchAccount } = setUpProductionServer();

const SECOND_PASSWORD = "fig tree by the well";
const NEEDS_PASSWORD = { ok: false, reason: "needsPassword" };

async function backUpWithSecondPassword(phone) {
  phone.prompts.choosePassword.mockResolvedValue(SECOND_PASSWORD);
  await setBackupPassword(phone);
  await backUpToServer(phone);
}

test("does not adopt the password of an earlier backup on a new phone", async () => {
  await backUpWithSecondPassword(await createBackedUpPhone({ hasPassword: true }));
  const newPhone = await createPhone();
  await restoreEarlierBackup(newPhone);
  expect(await uploadBackup(newPhone)).toEqual(NEEDS_PASSWORD);
});

test("keeps the current password after restoring an earlier backup", async () => {
  const phone = await createBackedUpPhone({ hasPassword: true });
  await backUpWithSecondPassword(phone);
  const { keyId } = (await downloadLatestBackup(phone)).body;
  await restoreEarlierBackup(phone);
  expect(await uploadBackup(phone)).toMatchObject({ outcome: "backedUp" });
  expect((await downloadLatestBackup(phone)).body.keyId).toBe(keyId);
});

test("asks for the password after restoring a backup whose password another phone changed", async () => {
  const phone = await createBackedUpPhone({ hasPassword: true });
  const otherPhone = await createPhone();
  await restoreLatestBackup(otherPhone);
  await backUpWithSecondPassword(otherPhone);
  phone.prompts.askPassword.mockResolvedValue(SECOND_PASSWORD);
  await restoreLatestBackup(phone);
  expect(await uploadBackup(phone)).toEqual(NEEDS_PASSWORD);
});

test("does not upload restored protected records from a phone that chose no password", async () => {
  const phone = await createBackedUpPhone();
  await createBackedUpPhone({ hasPassword: true });
  await restoreLatestBackup(phone);
  await changeRecords(phone);
  expect(await uploadBackup(phone)).toEqual(NEEDS_PASSWORD);
});

test("deletes the key on sign-out", async () => {
  const phone = await createBackedUpPhone({ hasPassword: true });
  await signOut(phone);
  expect(await readSecret(phone, "backupKey")).toBeNull();
});

test.each([
  ["a sign-out", signOut],
  ["the loss of the token", (phone) => deleteSecret(phone, "token")],
])("offers the next account its own password after %s", async (_name, endSession) => {
  const phone = await createBackedUpPhone({ hasPassword: true });
  await endSession(phone);
  await switchAccount(phone);
  await backUpToServer(phone);
  expect(phone.prompts.offerPassword).toHaveBeenCalledWith("offer");
});
