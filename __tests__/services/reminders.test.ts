import * as fc from "fast-check";

import { createNoteFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { createTestContext, TODAY } from "@/__tests__/support/test-context";
import { setTimeZone, TIME_ZONES } from "@/__tests__/support/time-zones";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { deleteNote, saveNote } from "@/services/notes";
import { reconcileReminders } from "@/services/reminders";
import { updateSettings } from "@/services/settings";
import { listDates, shiftDate } from "@/utils/common/local-date";
import { listNotesFrom } from "@/utils/notes/notes";
import { planReminders } from "@/utils/reminders/reminder-plan";
import { listReminderEvents } from "@/utils/reminders/reminder-sources";

const note = createNoteFixture({ time: "16:00", remind: true });

const runReconciliation = (context) => reconcileReminders(context, ENGLISH_TRANSLATOR);
const listPending = (context) => [...context.adapters.notifications.pending.values()];
const listFireTimes = (context) => listPending(context).map(({ fireAtMs }) => new Date(fireAtMs));

async function createReconciledContext(notes = [note], permission = "granted") {
  const context = await createTestContext({ records: createRecordsFixture({ notes }) });
  context.adapters.notifications.permission.status = permission;
  await runReconciliation(context);
  return context;
}

test("schedules a note's text at its time minus the lead time", async () => {
  expect(listPending(await createReconciledContext())).toMatchObject([
    { body: note.text, date: TODAY, fireAtMs: Date.parse(`${TODAY}T15:30`) },
  ]);
});

test("changes nothing when run again", async () => {
  const context = await createReconciledContext();
  const { notifications, storage } = context.adapters;
  const spies = [
    jest.spyOn(notifications, "scheduleNotification"),
    jest.spyOn(notifications, "cancelNotification"),
    jest.spyOn(storage, "setItem"),
  ];
  await runReconciliation(context);
  for (const spy of spies) expect(spy).not.toHaveBeenCalled();
});

test("replaces the notification when the text changes", async () => {
  const context = await createReconciledContext();
  await saveNote(context, { ...note, text: "Bring the tablet" }, note);
  await runReconciliation(context);
  expect(listPending(context).map(({ body }) => body)).toEqual(["Bring the tablet"]);
});

test("keeps the wall-clock time when the time zone changes", async () => {
  setTimeZone("America/New_York");
  const context = await createReconciledContext([{ ...note, date: "2027-01-25", time: "09:00" }]);
  setTimeZone("Europe/Dublin");
  await runReconciliation(context);
  expect(listFireTimes(context)).toEqual([new Date("2027-01-25T08:30Z")]);
});

test("does not schedule a delivered reminder again at the note's time", async () => {
  const context = await createReconciledContext();
  context.adapters.clock.setNow(`${TODAY}T15:35`);
  context.adapters.notifications.deliverDueNotifications();
  await runReconciliation(context);
  expect(listPending(context)).toEqual([]);
});

test("keeps a notification that the system is late to deliver", async () => {
  const context = await createReconciledContext();
  context.adapters.clock.setNow(`${TODAY}T15:35`);
  await runReconciliation(context);
  expect(listFireTimes(context)).toEqual([new Date(`${TODAY}T15:30`)]);
});

describe("with shouldReschedule", () => {
  const rescheduleReminders = (context) => reconcileReminders(context, ENGLISH_TRANSLATOR, { shouldReschedule: true });
  const listAlarms = (context) => [...context.adapters.notifications.alarms.values()];

  test("sets the alarm again that revoking exact alarms deleted", async () => {
    const context = await createReconciledContext();
    context.adapters.notifications.setExactAlarmsAllowed(false);
    await rescheduleReminders(context);
    expect(listAlarms(context)).toEqual(["inexact"]);
  });

  test("makes an inexact alarm exact once that is allowed", async () => {
    const context = await createReconciledContext();
    context.adapters.notifications.setExactAlarmsAllowed(false);
    await rescheduleReminders(context);
    context.adapters.notifications.setExactAlarmsAllowed(true);
    await rescheduleReminders(context);
    expect(listAlarms(context)).toEqual(["exact"]);
  });

  test("delivers a reminder that missed its fire time while its note is still ahead", async () => {
    const context = await createReconciledContext();
    const { clock, notifications } = context.adapters;
    notifications.setExactAlarmsAllowed(false);
    clock.setNow(`${TODAY}T15:35`);
    await rescheduleReminders(context);
    clock.advanceMinutes(1);
    expect(notifications.deliverDueNotifications()).toMatchObject([{ body: note.text }]);
  });

  test("does not repeat a delivered reminder", async () => {
    const context = await createReconciledContext();
    context.adapters.clock.setNow(`${TODAY}T15:35`);
    context.adapters.notifications.deliverDueNotifications();
    await rescheduleReminders(context);
    expect(listPending(context)).toEqual([]);
  });
});

test("schedules pending reminders once permission is granted", async () => {
  const context = await createReconciledContext([note], "blocked");
  expect(listPending(context)).toEqual([]);
  context.adapters.notifications.permission.status = "granted";
  await runReconciliation(context);
  expect(listPending(context)).toHaveLength(1);
});

test("schedules the 61st reminder after the first has fired", async () => {
  const dates = listDates(TODAY, 100);
  const context = await createReconciledContext(dates.map((date) => ({ ...note, id: date, date })));
  context.adapters.clock.setNow(`${TODAY}T17:00`);
  context.adapters.notifications.deliverDueNotifications();
  await runReconciliation(context);
  expect(listPending(context).map(({ date }) => date)).toEqual(dates.slice(1, 61));
});

test("makes the scheduled set equal the plan after any edits, clock changes and permission changes", async () => {
  const listNotes = (context) => listNotesFrom(context.recordStore.getState(), "2000-01-01");
  const findNote = (context, id) => listNotes(context).find((storedNote) => storedNote.id === id);
  const idArbitrary = fc.constantFrom("note-1", "note-2", "note-3");
  const noteArbitrary = fc.record({
    id: idArbitrary,
    date: fc.constantFrom(-1, 0, 1, 2, 15).map((offset) => shiftDate(TODAY, offset)),
    time: fc.constantFrom(undefined, "00:10", "10:00", "23:50"),
    text: fc.constantFrom("first text", "second text"),
    remind: fc.boolean(),
  });
  const stepArbitrary = fc.oneof(
    noteArbitrary.map((edited) => (context) => saveNote(context, edited, findNote(context, edited.id))),
    idArbitrary.map((id) => (context) => findNote(context, id) && deleteNote(context, findNote(context, id))),
    fc.integer({ min: -600, max: 2000 }).map((minutes) => (context) => context.adapters.clock.advanceMinutes(minutes)),
    fc.constantFrom(...TIME_ZONES).map((timeZone) => () => setTimeZone(timeZone)),
    fc
      .constantFrom(0, 30, 1440)
      .map((reminderLeadMinutes) => (context) => updateSettings(context, { reminderLeadMinutes })),
    fc
      .constantFrom("granted", "blocked")
      .map((status) => (context) => (context.adapters.notifications.permission.status = status)),
  );
  const initialNotes = listDates(TODAY, 66).map((date) => ({ ...note, id: date, date }));

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }), async (steps) => {
      setTimeZone("UTC");
      const context = await createReconciledContext(initialNotes);
      const { notifications, clock } = context.adapters;
      for (const runStep of steps) {
        await runStep(context);
        notifications.deliverDueNotifications();
        await runReconciliation(context);
        const events =
          notifications.permission.status === "granted"
            ? listReminderEvents(context.recordStore.getState(), "2000-01-01")
            : [];
        const plan = planReminders(events, context.recordStore.getState().settings.reminderLeadMinutes, clock.getNow());
        expect(
          listPending(context)
            .map(({ id, body }) => id + body)
            .sort(),
        ).toEqual(plan.map((reminder) => reminder.notificationId + reminder.target.note.text).sort());
      }
    }),
    { seed: 3, numRuns: 40 },
  );
});
