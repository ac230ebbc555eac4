import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { createTestContext, NOW, TODAY } from "@/__tests__/support/test-context";
import { createFakeClock } from "@/dev/fakes/fake-clock";
import { createInMemoryStorage } from "@/dev/fakes/in-memory-storage";
import { createErrorLog } from "@/lib/error-log";
import { adjustDays } from "@/services/days";
import { getStorageKey } from "@/stores/persistence/storage-keys";
import { openRecordStore } from "@/stores/record-store";

const clock = createFakeClock(NOW);

function readLoggedError(error, storage = createInMemoryStorage()) {
  const { logError, readErrorLog } = createErrorLog(storage, clock);
  logError("saveRecords", error);
  return readErrorLog();
}

test("keeps the source, type, code, stack and cause of an error", async () => {
  const cause = new RangeError("database or disk is full (code 13 SQLITE_FULL)");
  const [entry] = await readLoggedError(new Error("write failed", { cause }));
  expect(entry).toMatch(/ saveRecords\nError\n +at .+caused by\nRangeError SQLITE_FULL\n +at /s);
});

test.each([new SyntaxError('Unexpected token in "Nadia Haddad"'), new Error("Meet\n  at Nadia's"), "Nadia"])(
  "holds no text of %j",
  async (error) => {
    expect((await readLoggedError(error)).join()).not.toContain("Nadia");
  },
);

test("keeps the last 20 entries", async () => {
  const { logError, readErrorLog } = createErrorLog(createInMemoryStorage(), clock);
  for (let index = 1; index <= 25; index++) logError(`source${index}`, null);
  const entries = await readErrorLog();
  expect([entries.length, entries[0]]).toEqual([20, expect.stringContaining("source6")]);
});

test("survives a restart", async () => {
  const storage = createInMemoryStorage();
  const entries = await readLoggedError(new Error(), storage);
  expect(await createErrorLog(storage, clock).readErrorLog()).toEqual(entries);
});

test("keeps an entry while storage is full", async () => {
  const storage = Object.assign(createInMemoryStorage(), { shouldFailWrite: () => true });
  expect(await readLoggedError(new Error(), storage)).toHaveLength(1);
});

test("receives a rejected write of the records", async () => {
  const context = await createTestContext();
  context.adapters.storage.shouldFailWrite = () => true;
  await adjustDays(context, [{ date: TODAY, delta: { minutes: 5 } }]);
  expect(await context.adapters.readErrorLog()).toEqual([expect.stringContaining("saveRecords")]);
});

test("receives a rejected read of a shard", async () => {
  const { adapters } = await createTestContext({
    records: createRecordsFixture({ days: { [TODAY]: { minutes: 5 } } }),
  });
  adapters.storage.unreadableKeys.add(getStorageKey(1, "month/2027-01"));
  await openRecordStore(adapters, async () => false);
  expect(await adapters.readErrorLog()).toContainEqual(expect.stringContaining("readShard"));
});
