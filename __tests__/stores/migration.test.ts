import storedValues from "@/__tests__/fixtures/v1/storage.json";
import { rejectWritesAfter } from "@/__tests__/support/storage-faults";
import { createInMemoryStorage } from "@/dev/fakes/in-memory-storage";
import { SCHEMA_VERSION } from "@/schemas/records";
import { createRecordRepository } from "@/stores/persistence/record-repository";
import { getStorageKey, MANIFEST_KEY } from "@/stores/persistence/storage-keys";
import { MIGRATIONS } from "@/utils/records/migrations";

const createVersion1Storage = (platform) => createInMemoryStorage({ platform, entries: Object.entries(storedValues) });
const loadStorage = (storage) => createRecordRepository(storage).loadRecords("schema");
const changeAppearance = (records) => ({ ...records, settings: { ...records.settings, appearance: "dark" } });

/** Resolves to whether the change was stored. */
async function saveFirstChange(storage) {
  const repository = createRecordRepository(storage);
  const { records } = await repository.loadRecords();
  return repository.saveRecords(records, changeAppearance(records)).then(
    () => true,
    () => false,
  );
}

test("has one migration for each version after 1, in order", () => {
  const expectedVersions = Array.from({ length: SCHEMA_VERSION - 1 }, (_, index) => index + 2);
  expect(MIGRATIONS.map(({ version }) => version)).toEqual(expectedVersions);
});

test("loading version 1 writes nothing", async () => {
  const storage = createVersion1Storage();
  await loadStorage(storage);
  expect(storage.writeCount).toBe(0);
});

test("the first change stores the current version in the manifest", async () => {
  const storage = createVersion1Storage();
  await saveFirstChange(storage);
  expect(JSON.parse(storage.values.get(MANIFEST_KEY)).schemaVersion).toBe(SCHEMA_VERSION);
});

test.each(["android", "ios"])("a migration interrupted at any write on %s loses no record", async (platform) => {
  const completeStorage = createVersion1Storage(platform);
  const { records } = await loadStorage(completeStorage);
  await saveFirstChange(completeStorage);

  for (let writeCount = 0; writeCount <= completeStorage.writeCount; writeCount++) {
    const storage = createVersion1Storage(platform);
    rejectWritesAfter(storage, writeCount);
    const expectedRecords = (await saveFirstChange(storage)) ? changeAppearance(records) : records;
    expect(await loadStorage(storage)).toEqual({ records: expectedRecords, corruptNames: [], isNewerVersion: false });
  }
});

test("a migration completes after an interrupted one", async () => {
  const storage = createVersion1Storage("ios");
  const { records } = await loadStorage(storage);
  rejectWritesAfter(storage, 3);
  await saveFirstChange(storage);
  storage.shouldFailWrite = () => false;
  await saveFirstChange(storage);
  expect((await loadStorage(storage)).records).toEqual(changeAppearance(records));
});

test("opens version 1 without its manifest", async () => {
  const storage = createVersion1Storage();
  const expectedResult = await loadStorage(storage);
  storage.values.delete(MANIFEST_KEY);
  expect(await loadStorage(storage)).toEqual(expectedResult);
});

test.each([
  ["month/2027-01", "{}"],
  ["month/2027-01", '{"dayEntries":{},"notes":[],"callLinks":[]}'],
  ["month/2027-01", '{"dayEntries":{},"notes":[null],"callLinks":[],"studiedCalls":[]}'],
  ["calls/3", '{"call-9":7}'],
  ["calls/3", '{"call-9":{"visits":[]}}'],
  ["calls/3", '{"call-9":{"call":{}}}'],
  ["publications", "{"],
])("names the version 1 shard %s when it holds %j", async (name, value) => {
  const storage = createVersion1Storage();
  storage.values.set(getStorageKey(1, name), value);
  expect((await createRecordRepository(storage).loadRecords()).corruptNames).toEqual([name]);
});

test("opens a version 1 bucket whose calls were all deleted", async () => {
  const storage = createVersion1Storage();
  storage.values.set(getStorageKey(1, "calls/3"), "{}");
  expect((await loadStorage(storage)).corruptNames).toEqual([]);
});
