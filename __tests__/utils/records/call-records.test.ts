import { createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { COLLECTIONS } from "@/schemas/collections";
import { findActiveCalls, listActiveCalls, removeCallRecord } from "@/utils/records/call-records";

test.each([
  ["7c9e6679-7425-40de-944b-e07fc1f90ae7", 140],
  ["Aa", 64],
  ["BB", 64],
])("the storage format keeps the call %s in bucket %i", (callId, expectedIndex) => {
  expect(COLLECTIONS.calls.getShardName(callId)).toBe(`calls/${expectedIndex}`);
});

test("removing a call keeps another call in the same bucket", () => {
  const records = createRecordsFixture({ calls: [{ id: "Aa" }, { id: "BB" }].map(createCallFixture) });
  expect(listActiveCalls(removeCallRecord(records, "Aa"))).toMatchObject([{ id: "BB" }]);
});

test("finds neither a deleted nor a missing call", () => {
  const records = createRecordsFixture({
    calls: [{ id: "active" }, { id: "deleted", deleted: true }].map(createCallFixture),
  });
  expect(findActiveCalls(records, ["deleted", "active", "missing"])).toMatchObject([{ id: "active" }]);
});

test("omits an archived call from the active calls", () => {
  const records = createRecordsFixture({
    calls: [{ id: "active" }, { id: "archived", isArchived: true }].map(createCallFixture),
  });
  expect(listActiveCalls(records)).toMatchObject([{ id: "active" }]);
});
