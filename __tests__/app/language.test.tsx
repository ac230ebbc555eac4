import { screen } from "@testing-library/react-native";

import { createNoteFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { pressElements, renderApp } from "@/__tests__/support/render-app";

test("switching the language translates the screen and a pending reminder", async () => {
  const { adapters } = await renderApp({
    records: createRecordsFixture({ notes: [createNoteFixture({ time: "16:00", remind: true })] }),
    arrangeAdapters: ({ notifications }) => (notifications.permission.status = "granted"),
  });
  const listPendingTitles = () => [...adapters.notifications.pending.values()].map(({ title }) => title);
  expect(listPendingTitles()).toEqual([expect.stringContaining("Reminder for Thursday")]);

  await pressElements("tab-settings", "language-row", "option-fr");

  expect(screen.getByTestId("language-row")).toHaveTextContent(/Langue/);
  expect(listPendingTitles()).toEqual([expect.stringContaining("Rappel pour jeudi")]);
});
