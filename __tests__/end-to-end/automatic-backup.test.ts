import {
  changeRecords,
  downloadLatestBackup,
  getDeviceState,
  getUserRecords,
  restartBackupContext,
} from "@/__tests__/support/backup-context";
import { advanceDays, countUploads, setUpProductionServer } from "@/__tests__/support/production-backup";
import { backUpAutomatically, setAutomaticBackup } from "@/services/backup/automatic-backup";
import { backUpToServer } from "@/services/backup/manual-backup";
import { restoreLatestBackup } from "@/services/backup/restore";
import { deleteSecret } from "@/services/backup/secrets";
import { uploadBackup } from "@/services/backup/upload";
import { createCall } from "@/services/calls";
import { findBackupPrompt } from "@/utils/backup/backup-schedule";
import { toLocalDate } from "@/utils/common/local-date";

const { createPhone, createBackedUpPhone } = setUpProductionServer();

const findPrompt = ({ recordStore, adapters }) =>
  findBackupPrompt(recordStore.getState(), toLocalDate(adapters.clock.getNow()));

/** Returns a phone with automatic backups on, one day after a change. */
async function createDuePhone(options = {}) {
  const phone = await createBackedUpPhone(options);
  await setAutomaticBackup(phone, true);
  await changeRecords(phone);
  advanceDays(phone);
  return phone;
}

test("returns everything up to the last launch after a month of use and the loss of the phone", async () => {
  let phone = await createDuePhone({ hasPassword: true });
  let expectedRecords;
  for (let day = 1; day <= 30; day++) {
    phone.adapters.network.isOffline = day % 7 === 0;
    phone = await restartBackupContext(phone);
    await backUpAutomatically(phone);
    expectedRecords = getUserRecords(phone);
    await changeRecords(phone, `Day ${day}`);
    await createCall(phone, { name: `Call ${day}`, address: "", priority: "medium", magazineRoute: false, notes: "" });
    await backUpAutomatically(phone);
    advanceDays(phone);
  }

  const newPhone = await createPhone();
  await restoreLatestBackup(newPhone);
  expect(getUserRecords(newPhone)).toEqual(expectedRecords);
});

test("sends nothing until the user turns it on", async () => {
  const phone = await createBackedUpPhone();
  await changeRecords(phone);
  advanceDays(phone, 30);
  await backUpAutomatically(phone);
  expect(phone.adapters.network.requests).toEqual([]);
});

test("sends nothing without a change", async () => {
  const phone = await createBackedUpPhone();
  await setAutomaticBackup(phone, true);
  advanceDays(phone);
  await backUpAutomatically(phone);
  expect(phone.adapters.network.requests).toEqual([]);
});

test("uploads at most once a day", async () => {
  const phone = await createDuePhone();
  await backUpAutomatically(phone);
  await changeRecords(phone);
  await backUpAutomatically(phone);
  expect(countUploads(phone)).toBe(1);
});

test("uploads once when two automatic backups and a manual one start together", async () => {
  const phone = await createDuePhone();
  await Promise.all([backUpAutomatically(phone), backUpAutomatically(phone), backUpToServer(phone)]);
  expect(countUploads(phone)).toBe(1);
});

test("uploads on the next day a change that was made during the upload", async () => {
  const phone = await createDuePhone();
  const { backupApi } = phone.adapters;
  const sendBackup = backupApi.uploadBackup;
  jest.spyOn(backupApi, "uploadBackup").mockImplementationOnce(async (...request) => {
    await changeRecords(phone, "During the upload");
    return sendBackup(...request);
  });
  await backUpAutomatically(phone);
  advanceDays(phone);
  await backUpAutomatically(phone);
  expect((await downloadLatestBackup(phone)).body.notes.at(-1).text).toBe("During the upload");
});

test("is off after a restore on a new phone, and offered again", async () => {
  await backUpAutomatically(await createDuePhone());
  const newPhone = await createPhone();
  await restoreLatestBackup(newPhone);
  expect(findPrompt(newPhone)).toBe("automaticOffer");
});

test("keeps the password while the keychain is locked", async () => {
  const phone = await createDuePhone({ hasPassword: true });
  phone.adapters.secureStorage.isLocked = true;
  await backUpAutomatically(phone);
  phone.adapters.secureStorage.isLocked = false;
  await backUpAutomatically(phone);
  expect((await downloadLatestBackup(phone)).body).toHaveProperty("ciphertext");
});

describe.each([
  ["needsSignIn", (phone) => phone.adapters.secureStorage.setItem("doorleaf.session-token", "revoked")],
  ["needsPassword", (phone) => deleteSecret(phone, "backupKey")],
  ["conflict", () => createBackedUpPhone()],
])("with the obstacle %s", (cause, arrangeObstacle) => {
  let phone;
  beforeEach(async () => {
    phone = await createDuePhone({ hasPassword: true });
    await arrangeObstacle(phone);
  });

  test("returns it without a prompt or an upload", async () => {
    expect(await uploadBackup(phone)).toMatchObject({ ok: false, reason: cause });
    expect(Object.values(phone.prompts).flatMap(({ mock }) => mock.calls)).toEqual([]);
    expect(countUploads(phone)).toBe(0);
  });

  test("shows the row with that cause", async () => {
    await backUpAutomatically(phone);
    expect([findPrompt(phone), getDeviceState(phone).automaticFailure.cause]).toEqual(["automaticFailure", cause]);
  });
});

describe("without a connection", () => {
  let phone;
  beforeEach(async () => {
    phone = await createDuePhone();
    phone.adapters.network.isOffline = true;
    await backUpAutomatically(phone);
    await backUpAutomatically(phone);
  });

  test("shows no row on the first day", () => {
    expect(findPrompt(phone)).toBeUndefined();
  });

  test("shows the row on the second day", async () => {
    advanceDays(phone);
    await backUpAutomatically(phone);
    expect(findPrompt(phone)).toBe("automaticFailure");
  });

  test("uploads on the same day once it is back", async () => {
    phone.adapters.network.isOffline = false;
    await backUpAutomatically(phone);
    expect(countUploads(phone)).toBe(1);
  });
});
