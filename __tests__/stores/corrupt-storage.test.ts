import {
  CALL_ID,
  createCallFixture,
  createNoteFixture,
  createPublicationFixture,
  createRecordsFixture,
} from "@/__tests__/support/fixtures";
import { rejectWritesAfter } from "@/__tests__/support/storage-faults";
import { createTestContext, getStoredFigures, restartContext, TODAY } from "@/__tests__/support/test-context";
import { describeShard } from "@/components/startup/shard-text";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { COLLECTIONS } from "@/schemas/collections";
import { adjustDays } from "@/services/days";
import { getQuarantineKey, getStorageKey, MANIFEST_KEY } from "@/stores/persistence/storage-keys";
import { openRecordStore } from "@/stores/record-store";
import { listRecords } from "@/utils/records/collections";

const JANUARY_NAME = "month/2027-01";
const JANUARY_KEY = getStorageKey(1, JANUARY_NAME);
const TRUNCATED_JSON = '{"dayEntr';
const publication = createPublicationFixture();
const records = createRecordsFixture({
  days: { "2026-12-01": { minutes: 30 } },
  calls: [createCallFixture()],
  visits: [{ placements: { [publication.id]: 2 } }],
  publications: [publication],
});

async function openCorruptStorage(corruptStorage, platform) {
  const { adapters } = await createTestContext({ records, platform });
  corruptStorage(adapters.storage);
  return { adapters, storage: adapters.storage, result: await openRecordStore(adapters, async () => false) };
}

const openWithValue = (name, value = TRUNCATED_JSON) =>
  openCorruptStorage((storage) => storage.values.set(getStorageKey(1, name), value));
const openWithUnreadableMonth = (platform) =>
  openCorruptStorage((storage) => storage.unreadableKeys.add(JANUARY_KEY), platform);

test.each([
  [JANUARY_NAME, TRUNCATED_JSON],
  [JANUARY_NAME, ""],
  [JANUARY_NAME, "null"],
  [JANUARY_NAME, "{}"],
  [JANUARY_NAME, '{"days":{}}'],
  [JANUARY_NAME, '{"notes":[null]}'],
  ["calls/3", '{"call-9":[]}'],
  ["calls/3", '{"calls":[7]}'],
  ["settings", '{"appearance":5}'],
  ["timer", TRUNCATED_JSON],
  ["journal", TRUNCATED_JSON],
])("names %s when it holds %j", async (name, value) => {
  expect((await openWithValue(name, value)).result).toMatchObject({ reason: "corrupt", corruptNames: [name] });
});

test.each(["android", "ios"])("names only the key whose read is rejected on %s", async (platform) => {
  expect((await openWithUnreadableMonth(platform)).result.corruptNames).toEqual([JANUARY_NAME]);
});

test.each([
  [JANUARY_NAME, "Days and notes of January 2027"],
  ["calls/3", "Some calls and their visits"],
  ["settings", "Your settings"],
  ["unknown/3", "Other records"],
  ["journal", "Your most recent change"],
])("describes %s to the user as %j", (name, expectedText) => {
  expect(describeShard(ENGLISH_TRANSLATOR, name)).toBe(expectedText);
});

test("opens the remaining records, marked incomplete, after quarantine", async () => {
  const { adapters, result } = await openWithValue(JANUARY_NAME);
  await result.quarantineCorruption();
  const context = await restartContext({ adapters });
  expect(getStoredFigures(context, "2026-12-01").minutes).toBe(30);
  expect(context.recordStore.getState().device.hasQuarantinedData).toBe(true);
});

test("keeps the valid records of a shard that has an invalid one", async () => {
  const note = createNoteFixture();
  const { result } = await openWithValue("month/2027-01", JSON.stringify({ notes: [null, { id: 5 }, note] }));
  const { recordStore } = await result.quarantineCorruption();
  expect(listRecords(recordStore.getState().notes)).toEqual([note]);
});

test("keeps a malformed value when its month is written again", async () => {
  const { adapters, storage, result } = await openWithValue(JANUARY_NAME);
  const { recordStore } = await result.quarantineCorruption();
  await adjustDays({ adapters, recordStore }, [{ date: TODAY, delta: { minutes: 5 } }]);
  expect(storage.values.get(getQuarantineKey(JANUARY_KEY))).toBe(TRUNCATED_JSON);
});

test("keeps an unreadable value when its month is written again", async () => {
  const { adapters, storage, result } = await openWithUnreadableMonth();
  const expectedValue = storage.values.get(JANUARY_KEY);
  const { recordStore } = await result.quarantineCorruption();
  await adjustDays({ adapters, recordStore }, [{ date: TODAY, delta: { minutes: 5 } }]);
  expect(storage.values.get(JANUARY_KEY)).toBe(expectedValue);
});

test.each([0, 1, 2, 3])("keeps the corrupt value when quarantine stops after %i writes", async (writeCount) => {
  const { storage, result } = await openWithValue(JANUARY_NAME);
  rejectWritesAfter(storage, writeCount);
  await result.quarantineCorruption();
  expect([...storage.values.values()]).toContain(TRUNCATED_JSON);
});

test("reports a quarantine whose write fails", async () => {
  const { storage, result } = await openWithValue(JANUARY_NAME);
  storage.shouldFailWrite = () => true;
  expect(await result.quarantineCorruption()).toEqual({ ok: false, reason: "writeFailed" });
});

test("keeps intact links and publications when another shard is lost", async () => {
  const { recordStore } = await (await openWithValue("timer")).result.quarantineCorruption();
  expect(recordStore.getState()).toMatchObject({ callLinks: records.callLinks, publications: records.publications });
});

test("removes the links to lost calls", async () => {
  const { result } = await openWithValue(COLLECTIONS.calls.getShardName(CALL_ID));
  const { recordStore } = await result.quarantineCorruption();
  expect(listRecords(recordStore.getState().callLinks)).toEqual([]);
});

test("replaces a lost publication that history references", async () => {
  const { recordStore } = await (await openWithValue("publications")).result.quarantineCorruption();
  expect(listRecords(recordStore.getState().publications)).toEqual([
    { id: publication.id, kind: "brochure", title: "#1", builtIn: false, hidden: true },
  ]);
});

test("reports an unreadable shard again when the load is retried on iOS", async () => {
  const { result } = await openWithUnreadableMonth("ios");
  expect((await result.retryLoad()).corruptNames).toEqual([JANUARY_NAME]);
});

test("loads every record when a retry can read the shard", async () => {
  const { storage, result } = await openWithUnreadableMonth("android");
  storage.unreadableKeys.clear();
  expect((await result.retryLoad()).recordStore.getState()).toEqual(records);
});

test.each([
  ["malformed", (storage) => storage.values.set(MANIFEST_KEY, TRUNCATED_JSON)],
  ["missing", (storage) => storage.values.delete(MANIFEST_KEY)],
  ["unreadable", (storage) => storage.unreadableKeys.add(MANIFEST_KEY)],
])("loads every record when only the manifest is %s", async (_state, corruptStorage) => {
  const { result } = await openCorruptStorage(corruptStorage);
  expect(result.recordStore.getState()).toEqual(records);
});
