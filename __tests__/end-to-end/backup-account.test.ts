import {
  changeRecords,
  dismissPrompt,
  getDeviceState,
  getUserRecords,
  listServerBackups,
  omitDeviceState,
  readToken,
  RECORDS,
  restartBackupContext,
} from "@/__tests__/support/backup-context";
import { setUpProductionServer } from "@/__tests__/support/production-backup";
import {
  deleteAccount,
  refreshAccount,
  revokePendingTokens,
  signIn,
  signOut,
  signOutOtherPhones,
} from "@/services/backup/account";
import { backUpToServer } from "@/services/backup/manual-backup";
import { restoreLatestBackup } from "@/services/backup/restore";
import { CancellationError } from "@/utils/common/task-progress";

const { createPhone, createBackedUpPhone, switchAccount } = setUpProductionServer();

const OFFLINE = { ok: false, reason: "offline" };
const UNAUTHORIZED = { ok: false, reason: "unauthorized" };

let phone;
beforeEach(async () => {
  phone = await createBackedUpPhone();
});

describe("the last backup", () => {
  test("stays over a sign-out and a sign-in to the same account", async () => {
    const { lastBackup } = getDeviceState(phone);
    await signOut(phone);
    await signIn(phone);
    expect(getDeviceState(phone).lastBackup).toEqual(lastBackup);
  });

  test("is forgotten on a change of account", async () => {
    await signOut(phone);
    await switchAccount(phone);
    await signIn(phone);
    expect(getDeviceState(phone).lastBackup).toBeUndefined();
  });

  test("is in doubt after a deletion from another phone", async () => {
    await deleteAccount(await createPhone());
    await refreshAccount(phone);
    expect(getDeviceState(phone).isSessionRejected).toBe(true);
  });

  test("is forgotten at the next sign-in after that deletion", async () => {
    await deleteAccount(await createPhone());
    await signIn(phone);
    expect(getDeviceState(phone).lastBackup).toBeUndefined();
  });
});

describe("signing out", () => {
  test("revokes the token of an offline sign-out after a restart with a connection", async () => {
    const { network, backupApi } = phone.adapters;
    const token = await readToken(phone);
    network.isOffline = true;
    await signOut(phone);
    await revokePendingTokens(phone);
    network.isOffline = false;
    await revokePendingTokens(await restartBackupContext(phone));
    expect(await backupApi.listBackups(token)).toEqual(UNAUTHORIZED);
  });

  test("of other phones revokes their tokens and keeps this one", async () => {
    const newPhone = await createPhone();
    await signOutOtherPhones(newPhone);
    expect(await phone.adapters.backupApi.listBackups(await readToken(phone))).toEqual(UNAUTHORIZED);
    expect(await listServerBackups(newPhone)).toHaveLength(1);
  });
});

describe("deleting the account", () => {
  test("deletes the backups and keeps the records", async () => {
    await deleteAccount(phone);
    expect(await restoreLatestBackup(phone)).toEqual({ ok: false, reason: "noBackup" });
    expect(getUserRecords(phone)).toEqual(omitDeviceState(RECORDS));
  });

  test("names the account after a signed-out user has signed in", async () => {
    const newPhone = await createPhone();
    expect(await deleteAccount(newPhone)).toEqual({ ok: true, outcome: "deleted" });
    expect(newPhone.prompts.confirmAccountDeletion).toHaveBeenCalledWith(getDeviceState(phone).backupEmail);
  });

  test("deletes nothing when the confirmation is dismissed", async () => {
    phone.prompts.confirmAccountDeletion = dismissPrompt;
    await expect(deleteAccount(phone)).rejects.toThrow(CancellationError);
    expect(await listServerBackups(phone)).toHaveLength(1);
  });

  test("reports a request that did not arrive", async () => {
    phone.adapters.backupApi.deleteAccount = async () => OFFLINE;
    expect(await deleteAccount(phone)).toEqual(OFFLINE);
  });

  test("reports a deletion whose response was lost", async () => {
    const { backupApi } = phone.adapters;
    const sendDeletion = backupApi.deleteAccount;
    backupApi.deleteAccount = (token) => sendDeletion(token).then(() => OFFLINE);
    expect(await deleteAccount(phone)).toEqual({ ok: true, outcome: "deleted" });
  });
});

describe("cancelling an upload", () => {
  /** Presses Cancel while the upload's response is pending. `transfer` does what had happened by then. */
  async function cancelUpload(transfer) {
    const controller = new AbortController();
    const { backupApi } = phone.adapters;
    const sendBackup = backupApi.uploadBackup;
    phone.prompts.startStage = (stage) => (stage === "cancelling" ? {} : { signal: controller.signal });
    backupApi.uploadBackup = async (token, backup) => {
      await transfer(() => sendBackup(token, backup));
      controller.abort();
      return OFFLINE;
    };
    await changeRecords(phone);
    return backUpToServer(phone);
  }

  test("is a cancellation when the backup had not arrived", async () => {
    await expect(cancelUpload(() => {})).rejects.toThrow(CancellationError);
  });

  test("reports a backup that had already arrived", async () => {
    expect(await cancelUpload((sendBackup) => sendBackup())).toEqual({ ok: true, outcome: "finishedBeforeCancel" });
    expect(getDeviceState(phone).lastBackup.id).toBe((await listServerBackups(phone))[0].id);
  });

  test("claims neither when the server cannot be asked", async () => {
    const result = await cancelUpload(() => (phone.adapters.network.isOffline = true));
    expect(result).toEqual({ ok: true, outcome: "unconfirmedCancel" });
  });
});
