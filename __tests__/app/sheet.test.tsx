import { screen } from "@testing-library/react-native";

import { doubleTapElement, pressElements, renderApp } from "@/__tests__/support/render-app";

test("stays open when the second tap of a double tap lands on the backdrop", async () => {
  await renderApp();
  await doubleTapElement("timer-add", "sheet-backdrop");
  expect(screen.getByTestId("add-minutes-input")).toBeOnTheScreen();
});

test("closes on a later tap on the backdrop", async () => {
  await renderApp();
  await pressElements("timer-add", "sheet-backdrop");
  expect(screen.queryByTestId("add-minutes-input")).toBeNull();
});
