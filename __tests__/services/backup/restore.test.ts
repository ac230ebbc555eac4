import {
  createBackupContext,
  dismissPrompt,
  downloadLatestBackup,
  getUserRecords,
  omitDeviceState,
  readToken,
  RECORDS,
} from "@/__tests__/support/backup-context";
import { createBackupServer } from "@/__tests__/support/backup-server";
import { createNoteFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { NOW, restartContext } from "@/__tests__/support/test-context";
import { generateRecords } from "@/dev/sample-data/generated-records";
import { SCHEMA_VERSION } from "@/schemas/records";
import { backUpToServer } from "@/services/backup/manual-backup";
import { restoreEarlierBackup, restoreLatestBackup } from "@/services/backup/restore";
import { saveNote } from "@/services/notes";
import { updateDeviceState } from "@/services/settings";
import { startTimer } from "@/services/timer";
import { CancellationError } from "@/utils/common/task-progress";

const LOCAL_RECORDS = createRecordsFixture({
  days: { "2025-03-10": { minutes: 30 } },
  settings: { appearance: "dark" },
});

let server;
let context;

beforeEach(async () => {
  server = await createBackupServer();
  context = await createBackupContext(server, { records: LOCAL_RECORDS });
});

async function backUpFromOtherPhone(records = RECORDS) {
  const otherContext = await createBackupContext(server, { records });
  await backUpToServer(otherContext);
  return otherContext;
}

test("replaces the records and settings", async () => {
  await backUpFromOtherPhone();
  await restoreLatestBackup(context);
  expect(getUserRecords(await restartContext(context))).toEqual(omitDeviceState(RECORDS));
});

test("returns ten years of records unchanged", async () => {
  const records = generateRecords("10y", new Date(NOW), 1);
  await backUpFromOtherPhone(records);
  await restoreLatestBackup(context);
  expect(getUserRecords(await restartContext(context))).toEqual(omitDeviceState(records));
});

test("keeps a running timer", async () => {
  await backUpFromOtherPhone();
  await startTimer(context);
  expect(await restoreLatestBackup(context)).toMatchObject({ outcome: "restored" });
  expect(context.recordStore.getState().timer.running).toBe(true);
});

test("dismisses the welcome card", async () => {
  await backUpFromOtherPhone();
  await updateDeviceState(context, { isWelcomeDismissed: false });
  await restoreLatestBackup(context);
  expect(context.recordStore.getState().device.isWelcomeDismissed).toBe(true);
});

test("resets hasQuarantinedData", async () => {
  await backUpFromOtherPhone();
  await updateDeviceState(context, { hasQuarantinedData: true });
  await restoreLatestBackup(context);
  expect(context.recordStore.getState().device.hasQuarantinedData).toBe(false);
});

test("changes nothing when the confirmation is dismissed", async () => {
  await backUpFromOtherPhone();
  context.prompts.confirmRestore = dismissPrompt;
  await expect(restoreLatestBackup(context)).rejects.toThrow(CancellationError);
  expect(getUserRecords(context)).toEqual(omitDeviceState(LOCAL_RECORDS));
});

test("returns the previous records on undo", async () => {
  await backUpFromOtherPhone();
  await (await restoreLatestBackup(context)).undo();
  expect(getUserRecords(await restartContext(context))).toEqual(omitDeviceState(LOCAL_RECORDS));
});

test("restores the earlier backup that the user chooses", async () => {
  await backUpToServer(context);
  await saveNote(context, createNoteFixture());
  await backUpToServer(context);
  await restoreEarlierBackup(context);
  expect(getUserRecords(context)).toEqual(omitDeviceState(LOCAL_RECORDS));
});

test.each([restoreLatestBackup, restoreEarlierBackup])("%p reports an account without backups", async (runRestore) => {
  expect(await runRestore(context)).toEqual({ ok: false, reason: "noBackup" });
});

test.each([
  ["an empty body", {}, {}, "notBackup"],
  ["a body of a newer version", {}, { schemaVersion: SCHEMA_VERSION + 1 }, "newerVersion"],
  ["metadata of a newer version", { schemaVersion: SCHEMA_VERSION + 1 }, {}, "newerVersion"],
  ["an encrypted format of version 3", {}, { format: "doorleaf-encrypted", formatVersion: 3 }, "newerVersion"],
  ["an envelope without a ciphertext", {}, { format: "doorleaf-encrypted", formatVersion: 1 }, "corrupt"],
])("rejects %s and changes nothing", async (_name, metaChanges, body, reason) => {
  const otherContext = await backUpFromOtherPhone();
  const meta = { ...(await downloadLatestBackup(otherContext)).meta, id: crypto.randomUUID(), ...metaChanges };
  await otherContext.adapters.backupApi.uploadBackup(await readToken(otherContext), { meta, body });
  expect(await restoreLatestBackup(context)).toEqual({ ok: false, reason });
  expect(getUserRecords(context)).toEqual(omitDeviceState(LOCAL_RECORDS));
});
