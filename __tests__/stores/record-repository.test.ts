import { createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { rejectWritesAfter } from "@/__tests__/support/storage-faults";
import { createInMemoryStorage } from "@/dev/fakes/in-memory-storage";
import { createRecordRepository } from "@/stores/persistence/record-repository";
import { diffShards } from "@/stores/persistence/shard-changes";
import { MANIFEST_KEY } from "@/stores/persistence/storage-keys";
import { fitsInOneValue } from "@/stores/persistence/value-size";
import { putGroup } from "@/utils/records/collections";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";

const records = createRecordsFixture({
  days: { "2026-12-01": { minutes: 30 }, "2027-01-21": { minutes: 60 }, "2027-02-01": { minutes: 90 } },
  calls: [createCallFixture()],
});

async function openRepository(storage) {
  const repository = createRecordRepository(storage);
  await repository.loadRecords();
  return repository;
}

async function createSeededStorage() {
  const storage = createInMemoryStorage();
  await (await openRepository(storage)).saveRecords(EMPTY_RECORDS, records);
  return storage;
}

async function loadRecords(storage) {
  return (await createRecordRepository(storage).loadRecords()).records;
}

test("stores the records under the documented keys", async () => {
  expect(await (await createSeededStorage()).getAllKeys()).toEqual([
    "doorleaf/manifest",
    "doorleaf/generation/1/version/2",
    "doorleaf/generation/1/month/2026-12",
    "doorleaf/generation/1/month/2027-01",
    "doorleaf/generation/1/month/2027-02",
    "doorleaf/generation/1/calls/130",
    "doorleaf/generation/1/settings",
  ]);
});

test("replays a journal", async () => {
  const storage = await createSeededStorage();
  storage.values.set("doorleaf/generation/1/journal", JSON.stringify([["settings", '{"appearance":"dark"}']]));
  expect((await loadRecords(storage)).settings.appearance).toBe("dark");
});

test("does not rewrite the other months", () => {
  const nextRecords = putGroup(records, "days", "2027-02", []);
  expect(diffShards(records, nextRecords).map(([name]) => name)).toEqual(["month/2027-02"]);
});

test.each([
  [1_800_000, "a", true],
  [1_800_001, "a", false],
  [600_000, "語", true],
  [600_001, "語", false],
])("limits a value by its size in UTF-8: %i times %j fits: %s", (count, character, expected) => {
  expect(fitsInOneValue(character.repeat(count))).toBe(expected);
});

describe("removed months", () => {
  const januaryRecords = { ...records, days: { "month/2027-01": records.days["month/2027-01"] } };

  test("stay removed after a restart", async () => {
    const storage = await createSeededStorage();
    await (await openRepository(storage)).saveRecords(records, januaryRecords);
    expect(await loadRecords(storage)).toEqual(januaryRecords);
  });

  test("leave no key behind", async () => {
    const storage = await createSeededStorage();
    await (await openRepository(storage)).saveRecords(records, januaryRecords);
    const monthKeys = (await storage.getAllKeys()).filter((key) => key.includes("/month/"));
    expect(monthKeys).toEqual(["doorleaf/generation/1/month/2027-01"]);
  });

  test("are replayed when only the journal was written", async () => {
    const storage = await createSeededStorage();
    rejectWritesAfter(storage, 1);
    await (await openRepository(storage)).saveRecords(records, januaryRecords);
    expect(await createRecordRepository(storage).loadRecords()).toEqual({
      records: januaryRecords,
      corruptNames: [],
      isNewerVersion: false,
    });
  });
});

describe("generations", () => {
  test("a new one does not inherit the shards of an interrupted one", async () => {
    const storage = createInMemoryStorage({ entries: [["doorleaf/generation/1/settings", '{"appearance":"dark"}']] });
    await (await openRepository(storage)).saveRecords(EMPTY_RECORDS, records);
    expect((await loadRecords(storage)).settings.appearance).toBe("system");
  });

  test("a change too large for the journal writes a new generation with the unchanged shards", async () => {
    const storage = await createSeededStorage();
    const calls = Array.from({ length: 1000 }, (_, index) =>
      createCallFixture({ id: `call-${index}`, notes: "a".repeat(2000) }),
    );
    const nextRecords = { ...records, calls: createRecordsFixture({ calls }).calls };
    await (await openRepository(storage)).saveRecords(records, nextRecords);
    expect(JSON.parse(storage.values.get(MANIFEST_KEY)).generation).toBe(2);
    expect(await loadRecords(storage)).toEqual(nextRecords);
  });

  test("the one with the most keys is loaded when the manifest is malformed", async () => {
    const entries = [
      [MANIFEST_KEY, "{"],
      ["doorleaf/generation/9/settings", '{"publisherName":"Earlier"}'],
      ["doorleaf/generation/10/settings", '{"publisherName":"Current"}'],
      ["doorleaf/generation/10/publications", "[]"],
      ["doorleaf/generation/11/settings", '{"publisherName":"Interrupted"}'],
    ];
    expect((await loadRecords(createInMemoryStorage({ entries }))).settings.publisherName).toBe("Current");
  });

  test("the next save repairs a malformed manifest", async () => {
    const storage = await createSeededStorage();
    storage.values.set(MANIFEST_KEY, "{");
    await (await openRepository(storage)).saveRecords(records, EMPTY_RECORDS);
    expect(storage.values.get(MANIFEST_KEY)).toBe('{"schemaVersion":2,"generation":1}');
  });

  test("the next save overwrites a manifest that iOS stored although the write was rejected", async () => {
    const storage = await createSeededStorage();
    const repository = await openRepository(storage);
    jest.spyOn(storage, "setItem").mockImplementationOnce(async (key, value) => {
      storage.values.set(key, value);
      throw new Error("write failed");
    });
    await expect(repository.quarantineShards([], EMPTY_RECORDS)).rejects.toThrow("write failed");

    const nextRecords = { ...records, settings: { ...records.settings, appearance: "dark" } };
    await repository.saveRecords(records, nextRecords);
    expect(await loadRecords(storage)).toEqual(nextRecords);
  });
});
