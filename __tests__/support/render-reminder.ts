import { createNoteFixture, createRecordsFixture } from "./fixtures";
import { renderApp } from "./render-app";

/** Renders the app with the notification permission and a note at 16:00 today that has a reminder. */
export function renderWithReminder(arrangeAdapters = () => {}) {
  return renderApp({
    records: createRecordsFixture({ notes: [createNoteFixture({ time: "16:00", remind: true })] }),
    arrangeAdapters: (adapters) => {
      adapters.notifications.permission.status = "granted";
      return arrangeAdapters(adapters);
    },
  });
}
