import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTimers, pressElements, renderApp } from "@/__tests__/support/render-app";

async function pressBackdrop() {
  fireEvent.press(screen.getByTestId("sheet-backdrop", { includeHiddenElements: true }));
  await advanceTimers();
}

test("stays open when the second tap of a double tap lands on the backdrop", async () => {
  await renderApp();
  await pressElements("timer-add");
  await pressBackdrop();
  expect(screen.getByTestId("add-minutes-input")).toBeOnTheScreen();
});

test("closes on a later tap on the backdrop", async () => {
  await renderApp();
  await pressElements("timer-add");
  await advanceTimers(1000);
  await pressBackdrop();
  expect(screen.queryByTestId("add-minutes-input")).toBeNull();
});
