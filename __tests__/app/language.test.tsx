import { screen } from "@testing-library/react-native";

import { pressElements, renderApp } from "@/__tests__/support/render-app";
import { renderWithReminder } from "@/__tests__/support/render-reminder";

test("switching the language translates the screen", async () => {
  await renderApp();
  await pressElements("tab-settings", "language-row", "option-fr");
  expect(screen.getByTestId("language-row")).toHaveTextContent(/Langue/);
});

test("switching the language translates a pending reminder", async () => {
  const { notifications } = (await renderWithReminder()).adapters;
  expect(await notifications.listPending()).toMatchObject([
    { title: expect.stringContaining("Reminder for Thursday") },
  ]);
  await pressElements("tab-settings", "language-row", "option-fr");
  expect(await notifications.listPending()).toMatchObject([{ title: expect.stringContaining("Rappel pour jeudi") }]);
});
