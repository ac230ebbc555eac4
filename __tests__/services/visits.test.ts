import * as fc from "fast-check";

import { CALL_ID, createCallFixture, createRecordsFixture, createVisitInput } from "@/__tests__/support/fixtures";
import { createTestContext, getStoredFigures, TODAY } from "@/__tests__/support/test-context";
import { VISIT_OUTCOMES } from "@/schemas/visit";
import { deleteCall, purgeDeletedCalls } from "@/services/calls";
import { adjustDays } from "@/services/days";
import { addVisit, deleteVisit, recordNotAtHome, updateVisit } from "@/services/visits";
import { ZERO_FIGURES } from "@/utils/day-editor/day-figures";
import { calculateTotals } from "@/utils/day-editor/totals";
import { putCallLink } from "@/utils/records/call-links";
import { getCallRecord } from "@/utils/records/call-records";
import { listGroup } from "@/utils/records/collections";

function createCallContext({ days = {}, ...callFields } = {}) {
  return createTestContext({ records: createRecordsFixture({ days, calls: [createCallFixture(callFields)] }) });
}

const addTestVisit = (context, overrides = {}) => addVisit(context, CALL_ID, createVisitInput(overrides));
const getCall = (context) => getCallRecord(context.recordStore.getState(), CALL_ID).call;
const getJanuaryRecords = (context) =>
  Object.fromEntries(
    ["days", "callLinks", "studiedCalls"].map((name) => [
      name,
      listGroup(context.recordStore.getState(), name, "2027-01"),
    ]),
  );

describe("day figures", () => {
  test.each([
    [{}, { returnVisits: 1 }],
    [{ outcome: "study" }, { returnVisits: 1, studies: 1 }],
    [
      { outcome: "study", countAsReturnVisit: false, placements: { "tract-prayers": 2 } },
      { studies: 1, placements: 2 },
    ],
    [{ outcome: "firstCall", placements: { "video-why-study": 1 } }, { videos: 1 }],
    [{ outcome: "notAtHome" }, {}],
  ])("visit %j adds %j", async (input, expectedTotals) => {
    const context = await createCallContext();
    await addTestVisit(context, input);
    expect(calculateTotals([getStoredFigures(context)])).toEqual({ ...calculateTotals([]), ...expectedTotals });
  });

  test("counts one return visit for three attempts with one answered", async () => {
    const context = await createCallContext();
    await recordNotAtHome(context, CALL_ID);
    await recordNotAtHome(context, CALL_ID);
    await addTestVisit(context);
    expect(getStoredFigures(context).returnVisits).toBe(1);
  });

  test("moves its amounts when it is re-dated", async () => {
    const context = await createCallContext();
    const placements = { "other-tract": 2 };
    const { key } = await addTestVisit(context, { date: "2027-01-05", placements });
    await updateVisit(context, key, createVisitInput({ date: "2027-01-06", placements }));
    expect(getStoredFigures(context, "2027-01-05")).toEqual(ZERO_FIGURES);
    expect(getStoredFigures(context, "2027-01-06")).toMatchObject({ placements, returnVisits: 1 });
  });

  test("does not change a corrected day when only the notes are edited", async () => {
    const context = await createCallContext();
    const { key } = await addTestVisit(context);
    await adjustDays(context, [{ date: TODAY, delta: { returnVisits: -1 } }]);
    await updateVisit(context, key, createVisitInput({ notes: "Asked about prayer" }));
    expect(getStoredFigures(context).returnVisits).toBe(0);
  });

  test("never subtracts below zero", async () => {
    const context = await createCallContext();
    const { key } = await addTestVisit(context, { placements: { "other-tract": 3 } });
    await adjustDays(context, [{ date: TODAY, delta: { placements: { "other-tract": -2 } } }]);
    await deleteVisit(context, key);
    expect(getStoredFigures(context)).toEqual(ZERO_FIGURES);
  });

  test("stores nothing when a count would exceed 999", async () => {
    const context = await createCallContext({ days: { [TODAY]: { returnVisits: 999 } } });
    const previousRecords = context.recordStore.getState();
    expect(await addTestVisit(context)).toMatchObject({ reason: "dayLimit", figure: "returnVisits" });
    expect(context.recordStore.getState()).toBe(previousRecords);
  });

  test("rejects a future date", async () => {
    expect(await addTestVisit(await createCallContext(), { date: "2027-01-22" })).toEqual({
      ok: false,
      reason: "futureDate",
    });
  });

  test("undoing a deletion restores every record", async () => {
    const context = await createCallContext();
    const { key } = await addTestVisit(context, { outcome: "study", placements: { "book-bible": 1 } });
    const expectedRecords = context.recordStore.getState();
    await (await deleteVisit(context, key)).undo();
    expect(context.recordStore.getState()).toEqual(expectedRecords);
  });

  test("returns every day to its starting figures after any visits are added, edited and deleted", async () => {
    const inputArbitrary = fc.record({
      date: fc.constantFrom("2027-01-05", "2027-01-06", TODAY),
      outcome: fc.constantFrom(...VISIT_OUTCOMES),
      notes: fc.constant(""),
      placements: fc.dictionary(fc.constantFrom("other-tract", "book-bible", "video-why-study"), fc.nat(5)),
      countAsReturnVisit: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(inputArbitrary, fc.array(inputArbitrary, { maxLength: 3 }))),
        async (histories) => {
          const context = await createCallContext({
            days: { "2027-01-05": { minutes: 90, returnVisits: 2, placements: { "other-tract": 1 } } },
          });
          const expectedMonth = getJanuaryRecords(context);
          const keys = [];
          for (const [input] of histories) keys.push((await addVisit(context, CALL_ID, input)).key);
          for (const [index, [, edits]] of histories.entries()) {
            for (const edit of edits) await updateVisit(context, keys[index], edit);
          }
          for (const key of keys) await deleteVisit(context, key);
          expect(getJanuaryRecords(context)).toEqual(expectedMonth);
        },
      ),
      { seed: 4 },
    );
  });
});

describe("editing", () => {
  test("stores an edit of the notes alone", async () => {
    const context = await createCallContext();
    const { key } = await addTestVisit(context);
    await updateVisit(context, key, createVisitInput({ notes: "Asked about prayer" }));
    expect(getCallRecord(context.recordStore.getState(), CALL_ID).visits).toMatchObject([
      { notes: "Asked about prayer" },
    ]);
  });

  test("accepts the visit's own date after the clock was set back", async () => {
    const context = await createCallContext();
    const { key } = await addTestVisit(context);
    context.adapters.clock.setNow("2027-01-20T23:00");
    expect((await updateVisit(context, key, createVisitInput({ outcome: "study" }))).ok).toBe(true);
  });

  test("removes only its own study from the month when the outcome changes", async () => {
    const context = await createCallContext();
    await addTestVisit(context, { outcome: "study", date: "2027-01-05" });
    const { key } = await addTestVisit(context, { outcome: "study" });
    await updateVisit(context, key, createVisitInput({ outcome: "returnVisit" }));
    expect(getJanuaryRecords(context).studiedCalls).toMatchObject([{ date: "2027-01-05" }]);
  });
});

describe("missing records", () => {
  const NOT_FOUND = { ok: false, reason: "notFound" };

  test("rejects to add a visit to a missing call", async () => {
    expect(await addTestVisit(await createTestContext())).toEqual(NOT_FOUND);
  });

  test.each([CALL_ID, "missing-call"])("rejects to delete a missing visit of %s", async (callId) => {
    expect(await deleteVisit(await createCallContext(), { id: "missing-visit", callId })).toEqual(NOT_FOUND);
  });

  test("rejects to undo a deletion after the call was purged", async () => {
    const context = await createCallContext();
    const { undo } = await deleteVisit(context, (await addTestVisit(context)).key);
    await deleteCall(context, CALL_ID);
    await purgeDeletedCalls(context);
    expect(await undo()).toEqual(NOT_FOUND);
  });
});

describe("call links", () => {
  test("keeps a link that another visit needs", async () => {
    const context = await createCallContext();
    const { key } = await addTestVisit(context);
    await addTestVisit(context);
    await deleteVisit(context, key);
    expect(getJanuaryRecords(context).callLinks).toEqual([{ date: TODAY, callId: CALL_ID, isManual: false }]);
  });

  test.each([
    ["is on another date", { date: "2027-01-05" }, ["2027-01-05"]],
    ["is not counted", { outcome: "notAtHome" }, []],
  ])(
    "removes the link of a deleted visit when the call's other visit %s",
    async (_description, otherInput, expectedDates) => {
      const context = await createCallContext();
      await addTestVisit(context, otherInput);
      await deleteVisit(context, (await addTestVisit(context)).key);
      expect(getJanuaryRecords(context).callLinks.map(({ date }) => date)).toEqual(expectedDates);
    },
  );

  test("keeps a manual link", async () => {
    const link = { date: TODAY, callId: CALL_ID, isManual: true };
    const context = await createTestContext({
      records: putCallLink(createRecordsFixture({ calls: [createCallFixture()] }), link),
    });
    await deleteVisit(context, (await addTestVisit(context)).key);
    expect(getJanuaryRecords(context).callLinks).toEqual([link]);
  });

  test("adds no link for a visit that is not counted", async () => {
    const context = await createCallContext();
    await addTestVisit(context, { countAsReturnVisit: false });
    expect(getJanuaryRecords(context).callLinks).toEqual([]);
  });
});

describe("call dates", () => {
  test.each([
    ["sets the next visit", TODAY, { nextVisit: "2027-01-28" }, "2027-01-28"],
    ["clears a next visit that was due", TODAY, {}, undefined],
    ["keeps a next visit that is not due", "2027-02-01", {}, "2027-02-01"],
    ["clears a next visit that the user removed", "2027-02-01", { nextVisit: null }, undefined],
    ["keeps a due next visit when nobody is at home", TODAY, { outcome: "notAtHome" }, TODAY],
  ])("%s", async (_title, nextVisit, input, expectedNextVisit) => {
    const context = await createCallContext({ nextVisit });
    await addTestVisit(context, input);
    expect(getCall(context).nextVisit).toBe(expectedNextVisit);
  });

  test.each([
    ["a back-dated visit", { date: "2027-01-02", nextVisit: "2027-01-09" }],
    ["a not-at-home", { outcome: "notAtHome" }],
  ])("%s changes neither date", async (_title, input) => {
    const context = await createCallContext();
    await addTestVisit(context, { date: "2027-01-14", nextVisit: "2027-01-28" });
    await addTestVisit(context, input);
    expect(getCall(context)).toMatchObject({ lastVisit: "2027-01-14", nextVisit: "2027-01-28" });
  });

  test("a second visit on one date sets the next visit", async () => {
    const context = await createCallContext();
    await addTestVisit(context);
    await addTestVisit(context, { nextVisit: "2027-01-28" });
    expect(getCall(context).nextVisit).toBe("2027-01-28");
  });

  test("the only visit sets the next visit when it moves to an earlier date", async () => {
    const context = await createCallContext();
    const { key } = await addTestVisit(context);
    await updateVisit(context, key, createVisitInput({ date: "2027-01-14", nextVisit: "2027-01-28" }));
    expect(getCall(context).nextVisit).toBe("2027-01-28");
  });

  test("falls back to the previous visit when the latest is deleted", async () => {
    const context = await createCallContext();
    await addTestVisit(context, { date: "2027-01-14" });
    await deleteVisit(context, (await addTestVisit(context)).key);
    expect(getCall(context).lastVisit).toBe("2027-01-14");
  });
});
