import * as fc from "fast-check";

import { CALL_ID, createCallFixture, createRecordsFixture, createVisitInput } from "@/__tests__/support/fixtures";
import { createTestContext, getStoredFigures, NOW, restartContext, TODAY } from "@/__tests__/support/test-context";
import { VISIT_OUTCOMES } from "@/schemas/visit";
import { adjustDays, clearDay, saveDay } from "@/services/days";
import { applyFigureEdits } from "@/services/reports";
import { addVisit, deleteVisit, updateVisit } from "@/services/visits";
import { sumVisitContributions } from "@/utils/day-editor/day-contributions";
import { getDayDraft } from "@/utils/day-editor/day-draft";
import { applyDayDeltas } from "@/utils/day-editor/day-entries";
import { subtractFigures, ZERO_FIGURES } from "@/utils/day-editor/day-figures";
import { listRecords } from "@/utils/records/collections";

const toKey = (id) => ({ id, callId: CALL_ID });
const getReturnVisits = (context) => getStoredFigures(context).returnVisits;

function createVisitContext(visits, callFields = {}) {
  return createTestContext({ records: createRecordsFixture({ calls: [createCallFixture(callFields)], visits }) });
}

function saveFigures(context, figures, date = TODAY) {
  const draft = getDayDraft(context.recordStore.getState(), date);
  return saveDay(context, date, draft, { ...draft, figures: { ...draft.figures, ...figures } });
}

describe("two return visits lowered to 1 by hand", () => {
  async function createCorrectedContext() {
    const context = await createVisitContext([{}, {}]);
    await saveFigures(context, { returnVisits: 1 });
    return restartContext(context);
  }

  test("are recorded to have added 1", async () => {
    const { recordStore } = await createCorrectedContext();
    expect(sumVisitContributions(recordStore.getState(), TODAY).returnVisits).toBe(1);
  });

  test.each(["visit-1", "visit-2"])("leave 1 when %s is deleted", async (id) => {
    const context = await createCorrectedContext();
    await deleteVisit(context, toKey(id));
    expect(getReturnVisits(context)).toBe(1);
  });

  test("leave 1 when one becomes a Not at home", async () => {
    const context = await createCorrectedContext();
    await updateVisit(context, toKey("visit-1"), createVisitInput({ outcome: "notAtHome" }));
    expect(getReturnVisits(context)).toBe(1);
  });

  test.each(["visit-1", "visit-2"])("leave 1 when a placement is added to %s", async (id) => {
    const context = await createCorrectedContext();
    await updateVisit(context, toKey(id), createVisitInput({ placements: { "other-tract": 1 } }));
    expect(getReturnVisits(context)).toBe(1);
  });

  test("leave 0 when both are deleted", async () => {
    const context = await createCorrectedContext();
    await deleteVisit(context, toKey("visit-1"));
    await deleteVisit(context, toKey("visit-2"));
    expect(getReturnVisits(context)).toBe(0);
  });

  test("return whole when a deletion is undone", async () => {
    const context = await createCorrectedContext();
    const { visits, days } = context.recordStore.getState();
    await (await deleteVisit(context, toKey("visit-1"))).undo();
    expect(context.recordStore.getState()).toMatchObject({ visits, days });
  });
});

describe("two return visits that version 1.0 lowered to 1", () => {
  function createVersion1Context() {
    const records = createRecordsFixture({ calls: [createCallFixture()], visits: [{}, {}] });
    const deltas = [{ date: TODAY, delta: { returnVisits: -1 } }];
    return createTestContext({ records: applyDayDeltas(records, deltas, new Date(NOW)).records });
  }

  test.each(["visit-1", "visit-2"])("leave 1 when %s is deleted", async (id) => {
    const context = await createVersion1Context();
    await deleteVisit(context, toKey(id));
    expect(getReturnVisits(context)).toBe(1);
  });

  test("leave 1 when one becomes a Not at home", async () => {
    const context = await createVersion1Context();
    await updateVisit(context, toKey("visit-1"), createVisitInput({ outcome: "notAtHome" }));
    expect(getReturnVisits(context)).toBe(1);
  });

  test("leave 1 when a third is added and deleted", async () => {
    const context = await createVersion1Context();
    const { key } = await addVisit(context, CALL_ID, createVisitInput());
    await deleteVisit(context, key);
    expect(getReturnVisits(context)).toBe(1);
  });
});

test("a report edit lowers what the visits added", async () => {
  const context = await createVisitContext([{}, {}]);
  await applyFigureEdits(context, [{ date: TODAY, figure: "returnVisits", difference: -1 }]);
  await deleteVisit(context, toKey("visit-1"));
  expect(getReturnVisits(context)).toBe(1);
});

test("a correction takes from the figures entered by hand before it takes from visits", async () => {
  const context = await createVisitContext([{}]);
  await saveFigures(context, { returnVisits: 4 });
  await saveFigures(context, { returnVisits: 2 });
  await deleteVisit(context, toKey("visit-1"));
  expect(getReturnVisits(context)).toBe(1);
});

test("a study lowered to 0 no longer names its call", async () => {
  const context = await createVisitContext([{ outcome: "study" }]);
  await saveFigures(context, { studies: 0 });
  expect(context.recordStore.getState().studiedCalls).toEqual({});
});

test("a visit edited to agree with a correction is not lowered twice", async () => {
  const context = await createVisitContext([{ placements: { "other-tract": 3 } }]);
  await saveFigures(context, { placements: { "other-tract": 1 } });
  await updateVisit(context, toKey("visit-1"), createVisitInput({ placements: { "other-tract": 1 } }));
  expect(getStoredFigures(context).placements).toEqual({ "other-tract": 1 });
});

describe("after any visits, edits, deletions and corrections by hand", () => {
  const DATES = ["2027-01-20", TODAY];
  const dateArbitrary = fc.constantFrom(...DATES);
  const inputArbitrary = fc.record({
    date: dateArbitrary,
    outcome: fc.constantFrom(...VISIT_OUTCOMES),
    notes: fc.constant(""),
    placements: fc.dictionary(fc.constantFrom("other-tract", "video-why-study"), fc.nat(3)),
    countAsReturnVisit: fc.boolean(),
    nextVisit: fc.constantFrom(undefined, null, "2027-02-18"),
  });
  const differenceArbitrary = fc.integer({ min: -2, max: 1 });
  const deltaArbitrary = fc.record({
    returnVisits: differenceArbitrary,
    studies: differenceArbitrary,
    videos: differenceArbitrary,
    placements: fc.record({ "other-tract": differenceArbitrary }),
  });

  function pickVisit({ recordStore }, index) {
    const visits = listRecords(recordStore.getState().visits);
    return visits[index % visits.length] ?? toKey("missing");
  }

  const stepArbitrary = fc.oneof(
    { weight: 3, arbitrary: inputArbitrary.map((input) => (context) => addVisit(context, CALL_ID, input)) },
    fc.tuple(fc.nat(), inputArbitrary).map(
      ([index, input]) =>
        (context) =>
          updateVisit(context, pickVisit(context, index), input),
    ),
    fc.nat().map((index) => (context) => deleteVisit(context, pickVisit(context, index))),
    fc.tuple(dateArbitrary, deltaArbitrary).map(
      ([date, delta]) =>
        (context) =>
          adjustDays(context, [{ date, delta }]),
    ),
    fc.tuple(dateArbitrary, fc.nat(2)).map(
      ([date, count]) =>
        (context) =>
          saveFigures(context, { returnVisits: count }, date),
    ),
    dateArbitrary.map((date) => (context) => clearDay(context, date)),
    fc.constant((_context, lastUndo) => lastUndo?.()),
  );

  function assertAfterSteps(assertProperty) {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { size: "medium", maxLength: 25 }),
      inputArbitrary,
      async (steps, input) => {
        const context = await createVisitContext([], { nextVisit: TODAY, updatedAt: new Date(NOW).toISOString() });
        let lastUndo;
        for (const runStep of steps) lastUndo = (await runStep(context, lastUndo))?.undo;
        await assertProperty(context, input);
      },
    );
    return fc.assert(property, { seed: 17, numRuns: 150 });
  }

  test("visits claim no more than their day holds", () =>
    assertAfterSteps((context) => {
      for (const date of DATES) {
        const claimedFigures = sumVisitContributions(context.recordStore.getState(), date);
        expect(subtractFigures(claimedFigures, getStoredFigures(context, date))).toEqual(ZERO_FIGURES);
      }
    }));

  test("adding a visit and then deleting it restores both its call and its day", () =>
    assertAfterSteps(async (context, input) => {
      const expectedRecords = context.recordStore.getState();
      await deleteVisit(context, (await addVisit(context, CALL_ID, input)).key);
      expect(context.recordStore.getState()).toEqual(expectedRecords);
    }));
});
