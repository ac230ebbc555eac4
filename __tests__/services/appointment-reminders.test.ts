import { CALL_ID, createNoteFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { createStudyContext, createStudyFixture } from "@/__tests__/support/study-fixtures";
import { createTestContext, TODAY } from "@/__tests__/support/test-context";
import { setTimeZone } from "@/__tests__/support/time-zones";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { setCallArchived, setStudyPaused } from "@/services/appointments";
import { deleteCall } from "@/services/calls";
import { saveNote } from "@/services/notes";
import { reconcileReminders } from "@/services/reminders";
import { recordStudy } from "@/services/visits";

/** Reconciles, and returns the pending notifications by fire time. */
async function listReconciled(context) {
  context.adapters.notifications.permission.status = "granted";
  await reconcileReminders(context, ENGLISH_TRANSLATOR);
  return [...context.adapters.notifications.pending.values()].sort((left, right) => left.fireAtMs - right.fireAtMs);
}

test("reminds of next week's study at 15:30 after Studied", async () => {
  const context = await createStudyContext();
  await listReconciled(context);
  await recordStudy(context, CALL_ID);
  expect((await listReconciled(context))[0]).toMatchObject({
    fireAtMs: Date.parse("2027-01-28T15:30"),
    callId: CALL_ID,
  });
});

test("delivers each week's reminder while the app stays closed", async () => {
  const context = await createStudyContext();
  await listReconciled(context);
  context.adapters.clock.setNow("2027-02-12T09:00");
  const deliveredDates = context.adapters.notifications.deliverDueNotifications().map(({ date }) => date);
  expect(deliveredDates).toEqual([TODAY, "2027-01-28", "2027-02-04", "2027-02-11"]);
});

test("keeps the local time across the start of daylight saving", async () => {
  setTimeZone("Europe/Berlin");
  const appointment = { time: "10:00", remind: true, intervalWeeks: 1 };
  const [before, after] = await listReconciled(await createStudyContext({ nextVisit: "2027-03-25", appointment }));
  expect([before.fireAtMs, after.fireAtMs]).toEqual(
    ["2027-03-25T09:30+01:00", "2027-04-01T09:30+02:00"].map(Date.parse),
  );
});

test("does not remind again at the time of the visit", async () => {
  const context = await createStudyContext();
  await listReconciled(context);
  context.adapters.clock.setNow(`${TODAY}T15:35`);
  context.adapters.notifications.deliverDueNotifications();
  await listReconciled(context);
  expect((await listReconciled(context))[0].date).toBe("2027-01-28");
});

test("gives 15 weekly studies four weeks of reminders each", async () => {
  const calls = Array.from({ length: 15 }, (_, index) => createStudyFixture({ id: `study-${index}` }));
  const notifications = await listReconciled(await createTestContext({ records: createRecordsFixture({ calls }) }));
  expect(notifications.filter(({ date }) => date === "2027-02-11")).toHaveLength(15);
});

test("gives a series the share of overdue single visits", async () => {
  const overdueFields = { nextVisit: "2027-01-07", appointment: { time: "10:00", remind: true } };
  const overdueCalls = Array.from({ length: 20 }, (_, index) =>
    createStudyFixture({ id: `overdue-${index}`, ...overdueFields }),
  );
  const records = createRecordsFixture({ calls: [createStudyFixture(), ...overdueCalls] });
  expect(await listReconciled(await createTestContext({ records }))).toHaveLength(60);
});

test("shares the limit of 60 with notes, nearest first", async () => {
  const context = await createStudyContext();
  await saveNote(context, createNoteFixture({ date: "2027-01-22", time: "10:00", remind: true, text: "Cart" }));
  const notifications = await listReconciled(context);
  expect([notifications.length, notifications[1].body]).toEqual([60, "Cart"]);
});

test.each([
  ["Nadia Haddad", "Bible study · Nadia Haddad"],
  ["", "Bible study"],
])("shows no address for the name %j", async (name, expectedBody) => {
  expect((await listReconciled(await createStudyContext({ name })))[0].body).toBe(expectedBody);
});

test.each([
  ["deleted", (context) => deleteCall(context, CALL_ID)],
  ["archived", (context) => setCallArchived(context, CALL_ID, true)],
  ["paused", (context) => setStudyPaused(context, CALL_ID, true)],
])("leaves no reminder for a call that is %s", async (_description, changeCall) => {
  const context = await createStudyContext();
  await listReconciled(context);
  await changeCall(context);
  expect(await listReconciled(context)).toEqual([]);
});
