import { CALL_ID, createCallFixture, createNoteFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { createTestContext, getStoredFigures, restartContext, TODAY } from "@/__tests__/support/test-context";
import { setTimeZone } from "@/__tests__/support/time-zones";
import { deleteCall, purgeDeletedCalls } from "@/services/calls";
import { adjustDays, clearDay, saveDay } from "@/services/days";
import { saveNote } from "@/services/notes";
import { addTimerMinutes } from "@/services/timer";
import { deleteVisit } from "@/services/visits";
import { getDayDraft } from "@/utils/day-editor/day-draft";
import { ZERO_FIGURES } from "@/utils/day-editor/day-figures";
import { findCallLink } from "@/utils/records/call-links";
import { getCallRecord } from "@/utils/records/call-records";
import { listGroup } from "@/utils/records/collections";

const VISIT_KEY = { id: "visit-1", callId: CALL_ID };

const getDraft = (context, date = TODAY) => getDayDraft(context.recordStore.getState(), date);
const adjustToday = (context, delta) => adjustDays(context, [{ date: TODAY, delta }]);

test("keeps a logged date when the time zone changes", async () => {
  setTimeZone("Europe/Lisbon");
  const context = await createTestContext({ now: "2027-03-10T00:30" });
  await addTimerMinutes(context, 120);
  setTimeZone("Pacific/Honolulu");
  expect(getStoredFigures(await restartContext(context), "2027-03-10").minutes).toBe(120);
});

describe("adjustDays", () => {
  test("undoes only its own change", async () => {
    const context = await createTestContext();
    const { undo } = await adjustToday(context, { minutes: 120 });
    await adjustToday(context, { minutes: 15 });
    await undo();
    expect(getStoredFigures(context).minutes).toBe(15);
  });

  test.each([{ minutes: 1440 }, { studies: 999 }, { placements: { "other-tract": 999, "book-bible": 999 } }])(
    "accepts the limit %j",
    async (delta) => {
      expect((await adjustToday(await createTestContext(), delta)).ok).toBe(true);
    },
  );

  test.each([
    [{ minutes: 1441 }, "minutes"],
    [{ creditMinutes: 1441 }, "creditMinutes"],
    [{ studies: 1000 }, "studies"],
    [{ placements: { "other-tract": 999, "tract-prayers": 1 } }, "tract"],
  ])("rejects %j", async (delta, figure) => {
    expect(await adjustToday(await createTestContext(), delta)).toEqual({
      ok: false,
      reason: "dayLimit",
      date: TODAY,
      figure,
    });
  });
});

describe("saveDay", () => {
  test("keeps time that the timer wrote while the editor was open", async () => {
    const context = await createTestContext();
    const initialDraft = getDraft(context);
    await addTimerMinutes(context, 40);
    await saveDay(context, TODAY, initialDraft, {
      ...initialDraft,
      figures: { ...initialDraft.figures, placements: { "other-tract": 2 } },
    });
    expect(getStoredFigures(context)).toMatchObject({ minutes: 40, placements: { "other-tract": 2 } });
  });

  test("writes nothing for an unchanged draft", async () => {
    const context = await createTestContext();
    await saveDay(context, TODAY, getDraft(context), getDraft(context));
    expect(context.adapters.storage.writeCount).toBe(0);
  });

  test("moves a note to another month", async () => {
    const context = await createTestContext({ records: createRecordsFixture({ notes: [createNoteFixture()] }) });
    const movedNote = createNoteFixture({ date: "2027-02-03" });
    await saveDay(context, TODAY, getDraft(context), { ...getDraft(context), notes: [movedNote] });
    expect([getDraft(context).notes, getDraft(context, "2027-02-03").notes]).toEqual([[], [movedNote]]);
  });

  test("removes only the deleted note", async () => {
    const notes = [createNoteFixture(), createNoteFixture({ id: "note-2" })];
    const context = await createTestContext({ records: createRecordsFixture({ notes }) });
    await saveDay(context, TODAY, getDraft(context), { ...getDraft(context), notes: [notes[1]] });
    expect(getDraft(context).notes).toEqual([notes[1]]);
  });

  test("keeps a change to a note that was stored while the editor was open", async () => {
    const notes = [createNoteFixture(), createNoteFixture({ id: "note-2" })];
    const context = await createTestContext({ records: createRecordsFixture({ notes }) });
    const initialDraft = getDraft(context);
    await saveNote(context, createNoteFixture({ text: "Changed" }));
    await saveDay(context, TODAY, initialDraft, initialDraft);
    expect(getDraft(context).notes.map(({ text }) => text)).toEqual(["Changed", "Study with Nadia"]);
  });

  test("links a call without counting it", async () => {
    const context = await createTestContext({ records: createRecordsFixture({ calls: [createCallFixture()] }) });
    await saveDay(context, TODAY, getDraft(context), { ...getDraft(context), linkedCallIds: [CALL_ID] });
    expect(getDraft(context)).toEqual({ figures: ZERO_FIGURES, notes: [], linkedCallIds: [CALL_ID] });
  });

  test.each([
    ["marks a link that the user adds as manual", [], true],
    ["does not mark the link of a visit as manual", [{}], false],
  ])("%s", async (_title, visits, expectedIsManual) => {
    const context = await createTestContext({
      records: createRecordsFixture({ calls: [createCallFixture()], visits }),
    });
    await saveDay(context, TODAY, getDraft(context), { ...getDraft(context), linkedCallIds: [CALL_ID] });
    expect(findCallLink(context.recordStore.getState(), { date: TODAY, callId: CALL_ID }).isManual).toBe(
      expectedIsManual,
    );
  });

  test("does not link a call that no longer exists", async () => {
    const context = await createTestContext();
    await saveDay(context, TODAY, getDraft(context), { ...getDraft(context), linkedCallIds: [CALL_ID] });
    expect(getDraft(context).linkedCallIds).toEqual([]);
  });

  test("unlinks only the removed call", async () => {
    const calls = [createCallFixture(), createCallFixture({ id: "call-2" })];
    const context = await createTestContext({
      records: createRecordsFixture({ calls, visits: [{}, { callId: "call-2" }] }),
    });
    await saveDay(context, TODAY, getDraft(context), { ...getDraft(context), linkedCallIds: ["call-2"] });
    expect(getDraft(context).linkedCallIds).toEqual(["call-2"]);
  });
});

describe("clearDay", () => {
  const records = createRecordsFixture({
    days: { [TODAY]: { minutes: 150, creditMinutes: 60, videos: 1 } },
    notes: [createNoteFixture()],
    calls: [createCallFixture()],
    visits: [{ outcome: "study", placements: { "tract-prayers": 2 } }],
  });

  test("zeroes every figure and keeps notes and links", async () => {
    const context = await createTestContext({ records });
    await clearDay(context, TODAY);
    expect(getDraft(context)).toEqual({
      figures: ZERO_FIGURES,
      notes: [createNoteFixture()],
      linkedCallIds: [CALL_ID],
    });
  });

  test("clears what visits stored, so deleting one later subtracts nothing", async () => {
    const context = await createTestContext({ records });
    await clearDay(context, TODAY);
    await adjustToday(context, { returnVisits: 3 });
    await deleteVisit(context, VISIT_KEY);
    expect(getStoredFigures(context).returnVisits).toBe(3);
  });

  test("undo restores every record", async () => {
    const context = await createTestContext({ records });
    await (await clearDay(context, TODAY)).undo();
    expect(context.recordStore.getState()).toEqual(records);
  });

  test("undo keeps a write made in between", async () => {
    const context = await createTestContext({ records });
    const { undo } = await clearDay(context, TODAY);
    await adjustToday(context, { minutes: 10 });
    await undo();
    expect(getStoredFigures(context).minutes).toBe(160);
  });

  test("undo omits the contribution of a visit deleted in between", async () => {
    const context = await createTestContext({ records });
    const { undo } = await clearDay(context, TODAY);
    await deleteVisit(context, VISIT_KEY);
    await undo();
    expect(getStoredFigures(context)).toMatchObject({ minutes: 150, returnVisits: 0, studies: 0 });
  });
});

describe("clearDay with studies on two days", () => {
  const records = createRecordsFixture({
    calls: [createCallFixture(), createCallFixture({ id: "call-2" })],
    visits: [{ outcome: "study", date: "2027-01-05" }, { outcome: "study" }, { outcome: "study", callId: "call-2" }],
  });

  const listStudyVisitIds = ({ recordStore }) =>
    listGroup(recordStore.getState(), "studiedCalls", "2027-01").map(({ visitId }) => visitId);

  test("keeps the study of the other day", async () => {
    const context = await createTestContext({ records });
    await clearDay(context, TODAY);
    expect(listStudyVisitIds(context)).toEqual(["visit-1"]);
  });

  test("keeps the contribution of the other day's visit", async () => {
    const context = await createTestContext({ records });
    await clearDay(context, TODAY);
    const { visits } = getCallRecord(context.recordStore.getState(), CALL_ID);
    expect(visits.map(({ dayEntryDate }) => dayEntryDate)).toEqual(["2027-01-05", undefined]);
  });

  test("undo omits only the study of a call purged in between", async () => {
    const context = await createTestContext({ records });
    const { undo } = await clearDay(context, TODAY);
    await deleteCall(context, "call-2");
    await purgeDeletedCalls(context);
    await undo();
    expect(listStudyVisitIds(context)).toEqual(["visit-1", "visit-2"]);
  });
});
