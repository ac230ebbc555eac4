import {
  changeRecords,
  getDeviceState,
  getUserRecords,
  listServerBackups,
  restartBackupContext,
} from "@/__tests__/support/backup-context";
import { createNoteFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { countUploads, setUpProductionServer } from "@/__tests__/support/production-backup";
import { backUpToServer } from "@/services/backup/manual-backup";
import { restoreLatestBackup } from "@/services/backup/restore";
import { uploadBackup } from "@/services/backup/upload";
import { updateSettings } from "@/services/settings";

const { createPhone, createBackedUpPhone } = setUpProductionServer();

const LARGE_RECORDS = createRecordsFixture({
  notes: Array.from({ length: 40 }, (_, index) => createNoteFixture({ id: `note-${index}`, text: "x".repeat(500) })),
});

test("never uploads an empty phone over a backup with records", async () => {
  await createBackedUpPhone();
  const emptyPhone = await createPhone();
  await updateSettings(emptyPhone, { appearance: "dark" });
  await backUpToServer(emptyPhone);
  expect(emptyPhone.prompts.resolveConflict).toHaveBeenCalledWith(expect.objectContaining({ cause: "emptyPhone" }));
  expect(countUploads(emptyPhone)).toBe(0);
});

test("does not accept a superseded id from an empty phone", async () => {
  const [latest] = await listServerBackups(await createBackedUpPhone());
  const emptyPhone = await createPhone();
  await backUpToServer(emptyPhone);
  expect(await uploadBackup(emptyPhone, { supersededId: latest.id })).toMatchObject({ reason: "conflict" });
});

test("stores no new copy of unchanged records after a restart", async () => {
  const phone = await createBackedUpPhone({ hasPassword: true });
  expect(await backUpToServer(await restartBackupContext(phone))).toEqual({ ok: true, outcome: "upToDate" });
  expect(await listServerBackups(phone)).toHaveLength(1);
});

test("stores no new copy of records that were just restored", async () => {
  await createBackedUpPhone({ hasPassword: true });
  const newPhone = await createPhone();
  await restoreLatestBackup(newPhone);
  expect(await backUpToServer(newPhone)).toEqual({ ok: true, outcome: "upToDate" });
});

describe("after a much smaller phone backed up", () => {
  let largePhone;
  let smallPhone;
  beforeEach(async () => {
    largePhone = await createBackedUpPhone({ records: LARGE_RECORDS });
    smallPhone = await createBackedUpPhone();
  });

  async function restoreFullerBackup() {
    const newPhone = await createPhone();
    newPhone.prompts.confirmRestore.mockResolvedValueOnce("openFuller");
    await restoreLatestBackup(newPhone);
    return newPhone;
  }

  test("does not advise the larger phone to restore", async () => {
    expect(await uploadBackup(largePhone)).toMatchObject({ conflict: { cause: "smallerOtherInstall" } });
  });

  test("warns the larger phone before it restores", async () => {
    await restoreLatestBackup(largePhone);
    expect(largePhone.prompts.confirmRestore).toHaveBeenCalledWith(expect.objectContaining({ isMuchSmaller: true }));
  });

  test("points a restore to the fuller backup after ten more uploads", async () => {
    for (let index = 0; index < 10; index++) {
      await changeRecords(smallPhone);
      await backUpToServer(smallPhone);
    }
    expect(getUserRecords(await restoreFullerBackup())).toEqual(getUserRecords(largePhone));
  });

  test("uploads the restored fuller backup without a question", async () => {
    const newPhone = await restoreFullerBackup();
    await backUpToServer(newPhone);
    expect(newPhone.prompts.resolveConflict).not.toHaveBeenCalled();
    expect((await listServerBackups(newPhone))[0].installId).toBe(getDeviceState(newPhone).installId);
  });
});
