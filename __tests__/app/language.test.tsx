import { screen } from "@testing-library/react-native";

import { pressElements } from "@/__tests__/support/render-app";
import { renderWithReminder } from "@/__tests__/support/render-reminder";

test("switching the language translates the screen and a pending reminder", async () => {
  const { adapters } = await renderWithReminder();
  const listPendingTitles = () => [...adapters.notifications.pending.values()].map(({ title }) => title);
  expect(listPendingTitles()).toEqual([expect.stringContaining("Reminder for Thursday")]);

  await pressElements("tab-settings", "language-row", "option-fr");

  expect(screen.getByTestId("language-row")).toHaveTextContent(/Langue/);
  expect(listPendingTitles()).toEqual([expect.stringContaining("Rappel pour jeudi")]);
});
