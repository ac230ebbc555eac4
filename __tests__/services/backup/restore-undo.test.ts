import {
  CALL_ID,
  createCallFixture,
  createNoteFixture,
  createPublicationFixture,
  createRecordsFixture,
  createVisitInput,
} from "@/__tests__/support/fixtures";
import { createTestContext, TODAY } from "@/__tests__/support/test-context";
import { replaceRecords } from "@/services/backup/restore";
import { updateCall } from "@/services/calls";
import { adjustDays } from "@/services/days";
import { deleteNote, saveNote } from "@/services/notes";
import { updateSettings } from "@/services/settings";
import { markReportSent } from "@/services/submission";
import { startTimer, stopTimer } from "@/services/timer";
import { addVisit } from "@/services/visits";
import { createSnapshot } from "@/utils/backup/snapshot";
import { getMonthKey } from "@/utils/common/local-date";
import { putRecord } from "@/utils/records/collections";

/** Restores `backupRecords` over `localRecords`, runs `changeRecords`, undoes the restore and returns a snapshot. */
async function undoAfterChange(
  { localRecords = createRecordsFixture(), backupRecords = createRecordsFixture() },
  changeRecords,
) {
  const context = await createTestContext({ records: localRecords });
  const { undo } = await replaceRecords(context, backupRecords, backupRecords.device);
  await changeRecords(context);
  await undo();
  return createSnapshot(context.recordStore.getState());
}

const createDayRecords = (minutes) => createRecordsFixture({ days: { [TODAY]: { minutes } } });

describe("undo of a restore", () => {
  test("adds the time of a later timer run to the previous day entry", async () => {
    const { days } = await undoAfterChange(
      { localRecords: createDayRecords(30), backupRecords: createDayRecords(120) },
      async (context) => {
        await startTimer(context);
        context.adapters.clock.advanceMinutes(45);
        await stopTimer(context);
      },
    );
    expect(days).toMatchObject([{ minutes: 75 }]);
  });

  test("keeps a later note and removes the restored one", async () => {
    const backupRecords = createRecordsFixture({ notes: [createNoteFixture({ id: "restored" })] });
    const { notes } = await undoAfterChange({ backupRecords }, (context) => saveNote(context, createNoteFixture()));
    expect(notes).toEqual([createNoteFixture()]);
  });

  test("keeps a later deletion", async () => {
    const records = createRecordsFixture({ notes: [createNoteFixture()] });
    const { notes } = await undoAfterChange({ localRecords: records, backupRecords: records }, (context) =>
      deleteNote(context, createNoteFixture()),
    );
    expect(notes).toEqual([]);
  });

  test("keeps a later edit of a call and reverts its other fields", async () => {
    const localRecords = createRecordsFixture({ calls: [createCallFixture({ notes: "Has moved upstairs" })] });
    const backupRecords = createRecordsFixture({ calls: [createCallFixture()] });
    const { calls } = await undoAfterChange({ localRecords, backupRecords }, (context) =>
      updateCall(context, CALL_ID, { priority: "high" }),
    );
    expect(calls).toMatchObject([{ notes: "Has moved upstairs", priority: "high" }]);
  });

  test("keeps a later visit with its restored call", async () => {
    const backupRecords = createRecordsFixture({ calls: [createCallFixture(), createCallFixture({ id: "call-2" })] });
    const snapshot = await undoAfterChange({ backupRecords }, (context) =>
      addVisit(context, CALL_ID, createVisitInput()),
    );
    expect(snapshot).toMatchObject({
      calls: [{ id: CALL_ID }],
      visits: [{ callId: CALL_ID }],
      days: [{ returnVisits: 1 }],
    });
  });

  test("derives lastVisit from the merged visits", async () => {
    const localRecords = createRecordsFixture({ calls: [createCallFixture()], visits: [{ date: TODAY }] });
    const backupRecords = createRecordsFixture({ calls: [createCallFixture()] });
    const { calls } = await undoAfterChange({ localRecords, backupRecords }, (context) =>
      addVisit(context, CALL_ID, createVisitInput({ date: "2026-12-05" })),
    );
    expect(calls).toMatchObject([{ lastVisit: TODAY }]);
  });

  test("keeps a later placement with its restored publication", async () => {
    const publications = [createPublicationFixture()];
    const placements = { [publications[0].id]: 2 };
    const snapshot = await undoAfterChange({ backupRecords: createRecordsFixture({ publications }) }, (context) =>
      adjustDays(context, [{ date: TODAY, delta: { placements } }]),
    );
    expect(snapshot).toMatchObject({ publications, days: [{ placements }] });
  });

  test("keeps a later submission with the report's previous comments", async () => {
    const month = getMonthKey(TODAY);
    const localRecords = putRecord(createRecordsFixture(), "monthlyReports", { month, comments: "Away" });
    const { monthlyReports } = await undoAfterChange({ localRecords }, (context) =>
      markReportSent(context, month, { hasParticipated: true, bibleStudies: 0, comments: "" }),
    );
    expect(monthlyReports).toMatchObject([{ comments: "Away", submission: expect.anything() }]);
  });

  test("keeps a later setting and reverts the others", async () => {
    const localRecords = createRecordsFixture({ settings: { appearance: "dark" } });
    const { settings } = await undoAfterChange({ localRecords }, (context) =>
      updateSettings(context, { reminderLeadMinutes: 60 }),
    );
    expect(settings).toMatchObject({ appearance: "dark", reminderLeadMinutes: 60 });
  });

  test("changes nothing when a day would exceed 24 hours", async () => {
    const { days } = await undoAfterChange({ localRecords: createDayRecords(1400) }, (context) =>
      adjustDays(context, [{ date: TODAY, delta: { minutes: 60 } }]),
    );
    expect(days).toMatchObject([{ minutes: 60 }]);
  });
});
