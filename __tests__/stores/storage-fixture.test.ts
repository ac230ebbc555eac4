import snapshot from "@/__tests__/fixtures/v1/snapshot.json";
import storedValues from "@/__tests__/fixtures/v1/storage.json";
import { createInMemoryStorage } from "@/dev/fakes/in-memory-storage";
import { openRecordStore } from "@/stores/record-store";
import { createSnapshot } from "@/utils/backup/snapshot";
import { getCallRecord } from "@/utils/records/call-records";

async function loadFixture() {
  const { recordStore } = await openRecordStore(
    { storage: createInMemoryStorage({ entries: Object.entries(storedValues) }) },
    async () => false,
  );
  return recordStore.getState();
}

test("opens version 1 storage with every record", async () => {
  const { calls, visits, ...otherSections } = createSnapshot(await loadFixture());
  const { schemaVersion, calls: expectedCalls, visits: expectedVisits, ...expectedSections } = snapshot;
  expect(otherSections).toMatchObject(expectedSections);
  expect([new Set(calls), new Set(visits)]).toEqual([new Set(expectedCalls), new Set(expectedVisits)]);
});

test("finds each call of version 1 storage by its id", async () => {
  const records = await loadFixture();
  expect(snapshot.calls.map(({ id }) => getCallRecord(records, id)?.call)).toEqual(snapshot.calls);
});

test("replays a version 1 journal", async () => {
  expect((await loadFixture()).timer).toEqual({
    running: true,
    startedAt: "2027-01-21T09:00:00.000Z",
    accumulatedMs: 600_000,
  });
});
