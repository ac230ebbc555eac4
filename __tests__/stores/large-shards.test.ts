import { createCallFixture, createNoteFixture, createVisitInput } from "@/__tests__/support/fixtures";
import { createTestContext, getStoredFigures, restartContext, TODAY } from "@/__tests__/support/test-context";
import { deleteCall, purgeDeletedCalls } from "@/services/calls";
import { adjustDays } from "@/services/days";
import { addVisit } from "@/services/visits";
import { getCallRecord } from "@/utils/records/call-records";
import { addRecords } from "@/utils/records/collections";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";

// These ids hash to the same bucket.
const LARGE_CALL_ID = "Aa";
const OTHER_CALL_ID = "BB";

const visits = Array.from({ length: 1000 }, (_, index) => ({
  id: `visit-${index}`,
  callId: LARGE_CALL_ID,
  date: TODAY,
  outcome: "notAtHome",
  notes: "語".repeat(2000),
  placements: {},
}));
const calls = [LARGE_CALL_ID, OTHER_CALL_ID].map((id) => createCallFixture({ id }));
const records = addRecords(addRecords(EMPTY_RECORDS, "calls", calls), "visits", visits);

const loadRecords = async (context) => (await restartContext(context)).recordStore.getState();

test("loads a call larger than one value with its visits in order", async () => {
  const context = await createTestContext({ records });
  expect(getCallRecord(await loadRecords(context), LARGE_CALL_ID).visits).toEqual(visits);
});

test("saves a visit to a call that shares its bucket with a large one", async () => {
  const context = await createTestContext({ records });
  await addVisit(context, OTHER_CALL_ID, createVisitInput({ outcome: "notAtHome" }));
  expect(getCallRecord(await loadRecords(context), OTHER_CALL_ID).visits).toHaveLength(1);
});

test("leaves no part behind when a large call is deleted", async () => {
  const context = await createTestContext({ records });
  await deleteCall(context, LARGE_CALL_ID);
  await purgeDeletedCalls(context);
  expect((await context.adapters.storage.getAllKeys()).filter((key) => key.includes("/part/"))).toEqual([]);
});

test("adds time to a month with 4,000 long notes", async () => {
  const notes = Array.from({ length: 4000 }, (_, index) =>
    createNoteFixture({ id: `note-${index}`, text: "a".repeat(500) }),
  );
  const context = await createTestContext({ records: addRecords(EMPTY_RECORDS, "notes", notes) });
  await adjustDays(context, [{ date: TODAY, delta: { minutes: 120 } }]);
  expect(getStoredFigures(await restartContext(context)).minutes).toBe(120);
});
