import backupFile from "@/__tests__/fixtures/v1/backup-file.json";
import snapshot from "@/__tests__/fixtures/v1/snapshot.json";
import { createBackupContext, getUserRecords, omitDeviceState, RECORDS } from "@/__tests__/support/backup-context";
import { createNoteFixture } from "@/__tests__/support/fixtures";
import { rejectWritesAfter } from "@/__tests__/support/storage-faults";
import { restartContext } from "@/__tests__/support/test-context";
import { restoreBackup } from "@/services/backup/restore";
import { MANIFEST_KEY } from "@/stores/persistence/storage-keys";

/** About 2 MB over six months, which is more than one journal value holds. */
const LONG_NOTES = Array.from({ length: 1320 }, (_, index) =>
  createNoteFixture({ id: `note-${index}`, date: `2026-0${(index % 6) + 1}-01`, text: "語".repeat(500) }),
);

/** Restores `body` over `RECORDS`, rejecting every storage write after the first `allowedWriteCount`. */
async function restoreWithWriteLimit(platform, body, allowedWriteCount) {
  const context = await createBackupContext(undefined, { records: RECORDS, platform });
  const { storage } = context.adapters;
  const initialWriteCount = storage.writeCount;
  rejectWritesAfter(storage, allowedWriteCount);
  const result = await restoreBackup(context, { meta: backupFile.meta, body }, [backupFile.meta]);
  return {
    isReportedComplete: result.ok,
    writeCount: storage.writeCount - initialWriteCount,
    generation: JSON.parse(storage.values.get(MANIFEST_KEY)).generation,
    reopenedRecords: getUserRecords(await restartContext(context)),
  };
}

describe.each(["android", "ios"])("on %s", (platform) => {
  test.each([
    ["through the journal", snapshot, 1],
    ["into a new generation", { ...snapshot, notes: LONG_NOTES }, 2],
  ])("a restore %s, stopped after any write, reopens with all old or all new data", async (_name, body, generation) => {
    const completeRun = await restoreWithWriteLimit(platform, body, Infinity);
    expect(completeRun).toMatchObject({ isReportedComplete: true, generation });

    for (let writeCount = 0; writeCount < completeRun.writeCount; writeCount++) {
      const { isReportedComplete, reopenedRecords } = await restoreWithWriteLimit(platform, body, writeCount);
      expect(reopenedRecords).toEqual(isReportedComplete ? completeRun.reopenedRecords : omitDeviceState(RECORDS));
    }
  });
});
