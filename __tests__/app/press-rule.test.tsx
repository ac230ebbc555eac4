import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTimers, fillField, pressElements, renderApp } from "@/__tests__/support/render-app";

const WRITE_DURATION_MS = 2000;

async function renderWithSlowStorage() {
  const app = await renderApp();
  const { storage } = app.adapters;
  const { setItem } = storage;
  storage.setItem = (...args) =>
    new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS)).then(() => setItem(...args));
  return app;
}

const finishWrites = () => advanceTimers(4 * WRITE_DURATION_MS);

test("a sheet takes no other press while it submits", async () => {
  const { loadStoredFigures } = await renderWithSlowStorage();
  await pressElements("timer-add", "timer-preset-5", "timer-preset-10");
  await finishWrites();
  expect((await loadStoredFigures()).minutes).toBe(5);
});

test("the return key and the button submit once between them", async () => {
  const { loadStoredFigures } = await renderWithSlowStorage();
  await pressElements("timer-add");
  await fillField("add-minutes-input", "25");
  fireEvent(screen.getByTestId("add-minutes-input"), "submitEditing");
  await pressElements("add-minutes-submit");
  await finishWrites();
  expect((await loadStoredFigures()).minutes).toBe(25);
});

test("a sheet can be closed while it submits", async () => {
  await renderWithSlowStorage();
  await pressElements("timer-add", "timer-preset-5", "sheet-close");
  expect(screen.queryByTestId("add-minutes-input")).toBeNull();
});

test("a day preset counts while the write of another is pending", async () => {
  const { loadStoredFigures } = await renderWithSlowStorage();
  await pressElements("day-preset-120", "day-preset-30");
  await finishWrites();
  expect((await loadStoredFigures()).minutes).toBe(150);
});
