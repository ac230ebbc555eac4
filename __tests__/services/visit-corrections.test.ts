import { CALL_ID, createCallFixture, createRecordsFixture, createVisitInput } from "@/__tests__/support/fixtures";
import { getStoredCall, getStoredCallRecord } from "@/__tests__/support/study-fixtures";
import { createTestContext, TODAY } from "@/__tests__/support/test-context";
import { updateCall } from "@/services/calls";
import { addVisit, deleteVisit, recordNotAtHome, updateVisit } from "@/services/visits";
import { putCallRecord } from "@/utils/records/call-records";

const IN_FOUR_WEEKS = "2027-02-18";

function createDueContext(nextVisit = TODAY, visits = []) {
  const records = putCallRecord(createRecordsFixture(), { call: createCallFixture({ nextVisit }), visits });
  return createTestContext({ records });
}

const addTestVisit = async (context, input = {}) => (await addVisit(context, CALL_ID, createVisitInput(input))).key;

describe.each([
  ["no next visit", {}],
  ["a next visit in four weeks", { nextVisit: IN_FOUR_WEEKS }],
])("a due call that got a visit with %s", (_description, input) => {
  test("is due again when the visit is deleted", async () => {
    const context = await createDueContext();
    await deleteVisit(context, await addTestVisit(context, input));
    expect(getStoredCall(context).nextVisit).toBe(TODAY);
  });

  test("is due again when the visit becomes a not-at-home", async () => {
    const context = await createDueContext();
    await updateVisit(context, await addTestVisit(context, input), createVisitInput({ outcome: "notAtHome" }));
    expect(getStoredCall(context).nextVisit).toBe(TODAY);
  });

  test("has that next visit again when the deletion is undone", async () => {
    const context = await createDueContext();
    await (await deleteVisit(context, await addTestVisit(context, input))).undo();
    expect(getStoredCall(context).nextVisit).toBe(input.nextVisit);
  });
});

test("clears the due date when a not-at-home becomes a return visit", async () => {
  const context = await createDueContext();
  await updateVisit(context, await addTestVisit(context, { outcome: "notAtHome" }), createVisitInput());
  expect(getStoredCall(context).nextVisit).toBeUndefined();
});

test("restores the first due date after the visit's next date was edited", async () => {
  const context = await createDueContext();
  const key = await addTestVisit(context, { nextVisit: "2027-01-28" });
  await updateVisit(context, key, createVisitInput({ nextVisit: IN_FOUR_WEEKS }));
  await deleteVisit(context, key);
  expect(getStoredCall(context).nextVisit).toBe(TODAY);
});

test.each([
  ["deleted", (context, key) => deleteVisit(context, key)],
  ["given notes", (context, key) => updateVisit(context, key, createVisitInput({ notes: "Asked about prayer" }))],
])("keeps a date that was set by hand before the visit is %s", async (_description, changeVisit) => {
  const context = await createDueContext();
  const key = await addTestVisit(context, { nextVisit: IN_FOUR_WEEKS });
  await updateCall(context, CALL_ID, { nextVisit: "2027-01-25" });
  await changeVisit(context, key);
  expect(getStoredCall(context).nextVisit).toBe("2027-01-25");
});

test("restores the first due date when two visits are deleted oldest first", async () => {
  const context = await createDueContext("2027-01-14");
  const firstKey = await addTestVisit(context, { date: "2027-01-14", nextVisit: TODAY });
  const secondKey = await addTestVisit(context, { nextVisit: IN_FOUR_WEEKS });
  await deleteVisit(context, firstKey);
  expect(getStoredCall(context).nextVisit).toBe(IN_FOUR_WEEKS);
  await deleteVisit(context, secondKey);
  expect(getStoredCall(context).nextVisit).toBe("2027-01-14");
});

test("puts a restored visit back at its index within its day", async () => {
  const context = await createDueContext();
  const key = await addTestVisit(context, { nextVisit: "2027-01-28" });
  await addTestVisit(context, { nextVisit: IN_FOUR_WEEKS });
  const expectedRecord = getStoredCallRecord(context);
  await (await deleteVisit(context, key)).undo();
  expect(getStoredCallRecord(context)).toEqual(expectedRecord);
});

test("rejects a next visit that precedes its visit", async () => {
  const result = await addVisit(await createDueContext(), CALL_ID, createVisitInput({ nextVisit: "2027-01-20" }));
  expect(result).toEqual({ ok: false, reason: "earlyNextVisit" });
});

test("sets both dates despite an imported visit that is dated in the future", async () => {
  const importedVisit = {
    id: "imported",
    callId: CALL_ID,
    date: "2028-01-01",
    outcome: "returnVisit",
    notes: "",
    placements: {},
    isImported: true,
  };
  const context = await createDueContext(TODAY, [importedVisit]);
  await addTestVisit(context, { nextVisit: IN_FOUR_WEEKS });
  expect(getStoredCall(context)).toMatchObject({ lastVisit: TODAY, nextVisit: IN_FOUR_WEEKS });
});

test("records the part of the day of a not-at-home", async () => {
  const context = await createDueContext();
  await recordNotAtHome(context, CALL_ID);
  expect(getStoredCallRecord(context).visits).toMatchObject([{ dayPart: "morning" }]);
});
