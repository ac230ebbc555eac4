import { createNoteFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { setTimeZone } from "@/__tests__/support/time-zones";
import { listDates } from "@/utils/common/local-date";
import { planReminders } from "@/utils/reminders/reminder-plan";
import { listReminderEvents } from "@/utils/reminders/reminder-sources";

function planFireTimes(noteFields, now) {
  const records = createRecordsFixture({ notes: [createNoteFixture({ remind: true, ...noteFields })] });
  return planReminders(listReminderEvents(records, "2000-01-01"), 30, new Date(now)).map(
    ({ fireAtMs }) => new Date(fireAtMs),
  );
}

test("fires at local time on the day that daylight saving starts", () => {
  setTimeZone("Europe/Berlin");
  expect(planFireTimes({ date: "2026-03-29", time: "10:00" }, "2026-03-28T12:00")).toEqual([
    new Date("2026-03-29T09:30+02:00"),
  ]);
});

test("fires on the previous day when the lead time crosses midnight", () => {
  expect(planFireTimes({ date: "2027-01-22", time: "00:10" }, "2027-01-21T12:00")).toEqual([
    new Date("2027-01-21T23:40"),
  ]);
});

test("fires at the note's time when the lead time has passed", () => {
  expect(planFireTimes({ time: "10:00" }, "2027-01-21T09:41")).toEqual([new Date("2027-01-21T10:00")]);
});

test.each([
  ["whose time has passed", { time: "09:41" }],
  ["without a time", {}],
  ["whose reminder is off", { time: "16:00", remind: false }],
])("plans nothing for a note %s", (_description, noteFields) => {
  expect(planFireTimes(noteFields, "2027-01-21T09:41")).toEqual([]);
});

test("plans the nearest 60 of 100 reminders", () => {
  const dates = listDates("2027-02-01", 100);
  const notes = dates.map((date) => createNoteFixture({ id: date, date, time: "10:00", remind: true })).reverse();
  expect(planReminders(notes, 30, new Date("2027-01-21")).map(({ target }) => target.date)).toEqual(dates.slice(0, 60));
});

test("plans a delivered reminder again after its note moves to a later time", () => {
  const note = createNoteFixture({ time: "10:00", remind: true });
  const [{ notificationId }] = planReminders([note], 30, new Date("2027-01-21T08:00"));
  expect(planFireTimes({ time: "16:00", notificationId }, "2027-01-21T09:41")).toEqual([new Date("2027-01-21T15:30")]);
});
