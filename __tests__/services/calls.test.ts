import { CALL_ID, createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { createTestContext, getStoredFigures, TODAY } from "@/__tests__/support/test-context";
import { createCall, deleteCall, purgeDeletedCalls } from "@/services/calls";
import { getCallRecord, listActiveCalls } from "@/utils/records/call-records";

const records = createRecordsFixture({
  calls: [createCallFixture(), createCallFixture({ id: "call-2", lat: 1, lng: 2 })],
  visits: [{ outcome: "study" }],
});

const getStoredCallRecord = (context, callId = CALL_ID) => getCallRecord(context.recordStore.getState(), callId);

test("records the first call together with a new call", async () => {
  const context = await createTestContext();
  const input = {
    name: "Ana",
    address: "",
    priority: "high",
    magazineRoute: false,
    notes: "",
    nextVisit: "2027-01-28",
  };
  const { callId } = await createCall(context, input, { "tract-prayers": 1 });
  expect(getStoredCallRecord(context, callId)).toMatchObject({
    call: { ...input, lastVisit: TODAY },
    visits: [{ outcome: "firstCall", date: TODAY }],
  });
  expect(getStoredFigures(context)).toMatchObject({ placements: { "tract-prayers": 1 }, returnVisits: 0 });
});

test("omits a deleted call from the active calls", async () => {
  const context = await createTestContext({ records });
  await deleteCall(context, CALL_ID);
  expect(listActiveCalls(context.recordStore.getState()).map(({ id }) => id)).toEqual(["call-2"]);
});

test("purges a call with its links and leaves the month's figures", async () => {
  const context = await createTestContext({ records });
  await deleteCall(context, CALL_ID);
  await purgeDeletedCalls(context);
  expect(getStoredCallRecord(context)).toBeUndefined();
  const { days, studiedCalls } = records;
  expect(context.recordStore.getState()).toEqual(expect.objectContaining({ days, studiedCalls, callLinks: {} }));
});

test("can undo one deletion after another call is purged", async () => {
  const context = await createTestContext({ records });
  await deleteCall(context, "call-2");
  const { undo } = await deleteCall(context, CALL_ID);
  await purgeDeletedCalls(context, "call-2");
  await undo();
  expect(getStoredCallRecord(context)).toMatchObject({ call: { deleted: false }, visits: [{ outcome: "study" }] });
});
