import {
  CALL_ID,
  createCallFixture,
  createNoteFixture,
  createRecordsFixture,
  createVisitInput,
} from "@/__tests__/support/fixtures";
import { rejectWritesAfter } from "@/__tests__/support/storage-faults";
import { createTestContext, getStoredFigures, NOW, restartContext, TODAY } from "@/__tests__/support/test-context";
import { generateRecords } from "@/dev/sample-data/generated-records";
import { SCHEMA_VERSION } from "@/schemas/records";
import { adjustDays } from "@/services/days";
import { saveNote } from "@/services/notes";
import { addVisit } from "@/services/visits";
import { MANIFEST_KEY } from "@/stores/persistence/storage-keys";
import { openRecordStore } from "@/stores/record-store";

const JANUARY_KEY = "doorleaf/generation/1/month/2027-01";
const records = createRecordsFixture({
  days: { "2026-12-01": { minutes: 30 }, [TODAY]: { minutes: 60 } },
  calls: [createCallFixture()],
});

function addMinutes(context, minutes) {
  return adjustDays(context, [{ date: TODAY, delta: { minutes } }]);
}

test("rewrites only the shard that changed", async () => {
  const context = await createTestContext({ records });
  const { values } = context.adapters.storage;
  const previousValues = new Map(values);
  await addMinutes(context, 15);
  expect([...values.keys()].filter((key) => values.get(key) !== previousValues.get(key))).toEqual([JANUARY_KEY]);
});

test("applies concurrent commits one after another", async () => {
  const context = await createTestContext();
  await Promise.all([10, 20, 30].map((minutes) => addMinutes(context, minutes)));
  expect(getStoredFigures(await restartContext(context)).minutes).toBe(60);
});

test("leaves memory unchanged when the write fails", async () => {
  const context = await createTestContext({ records });
  context.adapters.storage.shouldFailWrite = () => true;
  expect(await addMinutes(context, 15)).toEqual({ ok: false, reason: "writeFailed" });
  expect(getStoredFigures(context).minutes).toBe(60);
});

test("repeats a failed write when asked to retry", async () => {
  const { adapters } = await createTestContext({ records });
  const failingIndex = adapters.storage.writeCount;
  adapters.storage.shouldFailWrite = (writeIndex) => writeIndex === failingIndex;
  const { recordStore } = await openRecordStore(adapters, async () => true);
  await addMinutes({ adapters, recordStore }, 15);
  expect(getStoredFigures(await restartContext({ adapters })).minutes).toBe(75);
});

test.each(["android", "ios"])("replays a journal whose shards were not written on %s", async (platform) => {
  const context = await createTestContext({ records, platform });
  rejectWritesAfter(context.adapters.storage, 1);
  await addVisit(context, CALL_ID, createVisitInput());
  const restartedContext = await restartContext(context);
  expect(getStoredFigures(restartedContext).returnVisits).toBe(1);
  expect(restartedContext.recordStore.getState()).toEqual(context.recordStore.getState());
});

test("stores a change larger than one journal value as a new generation", async () => {
  const context = await createTestContext({ records });
  const largeRecords = generateRecords("10y", new Date(NOW), 1);
  await context.recordStore.commitChange(() => ({ ok: true, records: largeRecords }));
  expect(context.adapters.storage.values.has(JANUARY_KEY)).toBe(false);
  expect((await restartContext(context)).recordStore.getState()).toEqual(largeRecords);
});

test("rejects a record that Android could not read back", async () => {
  const context = await createTestContext({ records });
  expect(await saveNote(context, createNoteFixture({ text: "語".repeat(700_000) }))).toEqual({
    ok: false,
    reason: "writeFailed",
  });
});

test("reports a malformed shard without writing", async () => {
  const { adapters } = await createTestContext({ records });
  const { storage } = adapters;
  storage.values.set(JANUARY_KEY, '{"dayEntr');
  const previousValues = new Map(storage.values);
  expect(await openRecordStore(adapters, async () => false)).toMatchObject({ ok: false });
  expect(storage.values).toEqual(previousValues);
});

test("rejects storage written by a newer release", async () => {
  const { adapters } = await createTestContext({ records });
  const { storage } = adapters;
  storage.values.set(MANIFEST_KEY, JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1, generation: 1 }));
  expect(await openRecordStore(adapters, async () => false)).toMatchObject({ ok: false, reason: "newerVersion" });
});

test("opens no store when the keys cannot be listed", async () => {
  const { adapters } = await createTestContext({ records });
  const { storage } = adapters;
  jest.spyOn(storage, "getAllKeys").mockRejectedValue(new Error("database is locked"));
  expect(await openRecordStore(adapters, async () => false)).toMatchObject({ ok: false, reason: "unreadable" });
});
