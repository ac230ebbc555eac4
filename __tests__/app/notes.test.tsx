import { screen } from "@testing-library/react-native";

import { createNoteFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import {
  advanceTimers,
  emitDeviceEvent,
  fillField,
  pickDateTime,
  pressElements,
  pressText,
  renderApp,
} from "@/__tests__/support/render-app";
import { renderWithReminder } from "@/__tests__/support/render-reminder";
import { TODAY } from "@/__tests__/support/test-context";
import { APP_SETTINGS_URL } from "@/dev/fakes/fake-device";

async function enterReminderNote(addButtonId = "add-note-button", time = "16:00") {
  await pressElements(addButtonId);
  await fillField("note-text-input", "Study with Nadia");
  await pressElements("note-add-time");
  await pickDateTime("note-time", `${TODAY}T${time}`);
  await pressElements("note-remind");
}

async function saveReminderWithoutPermission() {
  const { adapters } = await renderApp({
    arrangeAdapters: ({ notifications }) => (notifications.permission.promptResponse = "blocked"),
  });
  await enterReminderNote();
  await pressElements("note-save");
  return adapters;
}

const listFireTimes = ({ notifications }) =>
  [...notifications.pending.values()].map(({ fireAtMs }) => new Date(fireAtMs));

test("asks for permission at the first reminder, not at launch", async () => {
  const { permission } = (await renderApp()).adapters.notifications;
  expect(permission.promptCount).toBe(0);
  await enterReminderNote();
  expect(permission.promptCount).toBe(1);
});

test.each([
  ["16:00", /Jan 21, 3:30\sPM/],
  ["08:00", /That time has passed/],
])("says when a reminder for %s fires", async (time, expectedText) => {
  await renderApp();
  await enterReminderNote("add-note-button", time);
  expect(screen.getByTestId("note-remind")).toHaveTextContent(expectedText);
});

test("lists timed notes first", async () => {
  const notes = [
    { id: "a", text: "Untimed" },
    { id: "b", text: "Late", time: "16:00" },
    { id: "c", text: "Early", time: "08:00" },
  ].map(createNoteFixture);
  await renderApp({ records: createRecordsFixture({ notes }) });
  expect(screen.getByTestId("selected-day")).toHaveTextContent(/Early.*Late.*Untimed/);
});

test("schedules nothing for a discarded draft", async () => {
  const { adapters } = await renderApp();
  await pressElements("edit-day-button");
  await enterReminderNote("add-draft-note-button");
  await pressElements("note-save", "cancel-button", "confirm-accept");
  expect(listFireTimes(adapters)).toEqual([]);
});

test("moves the reminder with its note", async () => {
  const { adapters } = await renderWithReminder();
  await pressElements("sticky-note");
  await pickDateTime("note-date", "2027-02-03T12:00");
  await pressElements("note-save");
  expect(listFireTimes(adapters)).toEqual([new Date("2027-02-03T15:30")]);
});

test("restores a deleted note's reminder on Undo", async () => {
  const { adapters } = await renderWithReminder();
  await pressElements("sticky-note", "note-delete");
  expect(listFireTimes(adapters)).toEqual([]);
  await pressElements("undo-button");
  expect(listFireTimes(adapters)).toEqual([new Date(`${TODAY}T15:30`)]);
});

test("reschedules when the lead time changes", async () => {
  const { adapters } = await renderWithReminder();
  await pressElements("tab-settings", "lead-time-row", "option-60");
  expect(listFireTimes(adapters)).toEqual([new Date(`${TODAY}T15:00`)]);
});

test("saves the note when permission is denied", async () => {
  await saveReminderWithoutPermission();
  expect(screen.getByTestId("sticky-note")).toHaveTextContent(/Study with Nadia/);
});

test("offers the phone's settings when permission is denied", async () => {
  const { linking } = await saveReminderWithoutPermission();
  await pressText("Open settings");
  expect(linking.openedUrls).toEqual([APP_SETTINGS_URL]);
});

test("schedules the reminder when the app returns with permission", async () => {
  const adapters = await saveReminderWithoutPermission();
  adapters.notifications.permission.status = "granted";
  await emitDeviceEvent(adapters.lifecycle.enterForeground);
  expect(listFireTimes(adapters)).toEqual([new Date(`${TODAY}T15:30`)]);
});

test("explains the exact-alarm setting once", async () => {
  await renderApp({ arrangeAdapters: ({ notifications }) => (notifications.openExactAlarmSettings = jest.fn()) });
  await enterReminderNote();
  expect(screen.getByText("Get reminders on time")).toBeOnTheScreen();
  await pressElements("confirm-cancel", "note-remind", "note-remind");
  expect(screen.queryByText("Get reminders on time")).toBeNull();
});

test("opens the day of the notification that launched the app", async () => {
  await renderApp({ arrangeAdapters: ({ notifications }) => notifications.tapNotification("2027-03-04") });
  expect(screen.getByTestId("day-cell-2027-03-04")).toBeSelected();
});

test("asks before a notification tap discards an edited day", async () => {
  const { adapters } = await renderApp();
  await pressElements("edit-day-button", "tract-increment");
  await emitDeviceEvent(() => adapters.notifications.tapNotification("2027-03-04"));
  await pressElements("confirm-accept");
  expect(screen.getByTestId("day-cell-2027-03-04")).toBeSelected();
});

test("keeps a draft note that was being typed when a notification is tapped", async () => {
  const { adapters } = await renderApp();
  await pressElements("edit-day-button", "add-draft-note-button");
  await fillField("note-text-input", "Study with Nadia");
  await emitDeviceEvent(() => adapters.notifications.tapNotification("2027-03-04"));
  await pressElements("note-save");
  // The sheet's exit animation starts only after its asynchronous save.
  await advanceTimers();
  await pressElements("confirm-cancel");
  expect(screen.getByTestId("sticky-note")).toHaveTextContent("Study with Nadia");
});

test("opens the day of a tapped notification once the open sheet is closed", async () => {
  const { adapters } = await renderApp();
  await pressElements("tab-settings", "lead-time-row");
  await emitDeviceEvent(() => adapters.notifications.tapNotification("2027-03-04"));
  await pressElements("sheet-close");
  expect(screen.getByTestId("day-cell-2027-03-04")).toBeSelected();
});

test("shows no prompt when storing notification ids fails at launch", async () => {
  await renderWithReminder(({ storage }) => (storage.shouldFailWrite = () => true));
  await advanceTimers();
  expect(screen.queryByText("That couldn't be saved")).toBeNull();
});

test("schedules a lost alarm again on foreground", async () => {
  const { notifications, lifecycle } = (await renderWithReminder()).adapters;
  notifications.setExactAlarmsAllowed(false);
  await emitDeviceEvent(lifecycle.enterForeground);
  expect(notifications.alarms.size).toBe(1);
});

describe("after a reminder's fire time", () => {
  async function passFireTime({ adapters }) {
    adapters.clock.setNow(`${TODAY}T15:35`);
    await advanceTimers(1000);
  }

  test("its note has no bell", async () => {
    await passFireTime(await renderWithReminder());
    expect(screen.getByTestId("sticky-note")).not.toHaveAccessibleName(/has a reminder/);
  });

  test("its note says when it was set for, and claims no delivery", async () => {
    await passFireTime(await renderWithReminder());
    await pressElements("sticky-note");
    expect(screen.getByTestId("note-remind")).toHaveTextContent(/The reminder was set for .*3:30\sPM/);
  });

  test("it leaves the open list of upcoming reminders", async () => {
    const app = await renderWithReminder();
    await pressElements("tab-settings", "reminders-link");
    await passFireTime(app);
    expect(screen.getByText(/No reminders coming up/)).toBeOnTheScreen();
  });
});
