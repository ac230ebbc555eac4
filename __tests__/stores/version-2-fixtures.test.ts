import backupFile from "@/__tests__/fixtures/v2/backup-file.json";
import callFile from "@/__tests__/fixtures/v2/call-file.json";
import snapshot from "@/__tests__/fixtures/v2/snapshot.json";
import storedValues from "@/__tests__/fixtures/v2/storage.json";
import { createBackupContext } from "@/__tests__/support/backup-context";
import { setPickedFile } from "@/__tests__/support/device-files";
import { importCallFileContent } from "@/__tests__/support/import-call-file";
import { createTestContext } from "@/__tests__/support/test-context";
import { createInMemoryStorage } from "@/dev/fakes/in-memory-storage";
import { SCHEMA_VERSION } from "@/schemas/records";
import { restoreBackupFile } from "@/services/backup/backup-file";
import { createRecordRepository } from "@/stores/persistence/record-repository";
import { createSnapshot } from "@/utils/backup/snapshot";
import { parseSnapshot } from "@/utils/backup/snapshot-validation";

const EXPECTED_SNAPSHOT = { ...snapshot, schemaVersion: SCHEMA_VERSION };

function loadStorageFixture() {
  const storage = createInMemoryStorage({ entries: Object.entries(storedValues) });
  return createRecordRepository(storage).loadRecords("schema");
}

test("opens version 2 storage with every record", async () => {
  expect(createSnapshot((await loadStorageFixture()).records)).toMatchObject(EXPECTED_SNAPSHOT);
});

test("finds no invalid value in version 2 storage", async () => {
  expect((await loadStorageFixture()).corruptNames).toEqual([]);
});

test("opens the version 2 snapshot without losing a field", () => {
  expect(parseSnapshot(snapshot).snapshot).toMatchObject(EXPECTED_SNAPSHOT);
});

test("restores the encrypted version 2 backup file", async () => {
  const context = await createBackupContext();
  setPickedFile(context.adapters, "backup.json", JSON.stringify(backupFile));
  await restoreBackupFile(context);
  expect(createSnapshot(context.recordStore.getState())).toMatchObject(EXPECTED_SNAPSHOT);
});

test("imports the version 2 call file with its appointment, study and visits", async () => {
  const { name, nextVisit, appointment, study } = callFile.call;
  expect(await importCallFileContent(await createTestContext(), JSON.stringify(callFile))).toMatchObject({
    call: { name, nextVisit, appointment, study },
    visits: callFile.visits.map(({ id, callId, ...visit }) => visit),
  });
});
