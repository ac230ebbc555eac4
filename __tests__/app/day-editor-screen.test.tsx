import { screen } from "@testing-library/react-native";

import { createCallFixture, createNoteFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { doubleTapElement, emitDeviceEvent, fillField, pressElements, renderApp } from "@/__tests__/support/render-app";
import { TODAY } from "@/__tests__/support/test-context";

const CLEAR_PROMPT = "Clear all activities for this day?";

async function openEditor(fixture = {}) {
  const app = await renderApp({ records: createRecordsFixture({ days: { [TODAY]: { minutes: 150 } }, ...fixture }) });
  await pressElements("edit-day-button");
  return app;
}

test("shows 90 typed minutes as 1:30", async () => {
  await openEditor({ days: {} });
  await fillField("minutes-input", "90");
  await pressElements("save-button");
  expect(screen.getByTestId("day-summary")).toHaveTextContent("1:30");
});

test.each([
  ["24", "hours-input", "A day can't have more than 24 hours."],
  ["1.5", "minutes-input", "Use a whole number, in digits only."],
  ["-1", "minutes-input", "This can't be negative."],
  ["1000", "tract-input", "A count can't be more than 999."],
])("rejects to save %j in %s of a day of 2:30, with the message %j", async (text, testId, expectedMessage) => {
  const { loadStoredFigures } = await openEditor();
  const initialFigures = await loadStoredFigures();
  await fillField(testId, text);
  await pressElements("save-button");
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await loadStoredFigures()).toEqual(initialFigures);
});

test("leaves without a prompt when nothing changed", async () => {
  await openEditor();
  await pressElements("cancel-button");
  expect(screen.getByTestId("calendar-screen")).toBeOnTheScreen();
});

test("keeps the draft when the discard prompt is declined", async () => {
  await openEditor();
  await pressElements("tract-increment", "cancel-button", "confirm-cancel");
  expect(screen.getByTestId("tract-input")).toHaveDisplayValue("1");
});

test("saves the same time again after the day was cleared", async () => {
  const { loadStoredFigures } = await openEditor();
  await pressElements("clear-day-button", "confirm-accept");
  await fillField("hours-input", "2");
  await fillField("minutes-input", "30");
  await pressElements("save-button");
  expect((await loadStoredFigures()).minutes).toBe(150);
});

test("refills the form when clearing is undone", async () => {
  await openEditor();
  await pressElements("clear-day-button", "confirm-accept", "undo-button");
  expect(screen.getByTestId("hours-input")).toHaveDisplayValue("2");
});

test("returns typed figures when clearing is undone", async () => {
  const { loadStoredFigures } = await openEditor();
  await pressElements("tract-increment", "clear-day-button", "confirm-accept", "undo-button", "save-button");
  expect(await loadStoredFigures()).toMatchObject({ minutes: 150, placements: { "other-tract": 1 } });
});

test("shows the stored time after a preset is undone in the editor", async () => {
  await renderApp();
  await pressElements("day-preset-120", "edit-day-button", "tract-increment", "undo-button");
  expect(["hours-input", "tract-input"].map((testId) => screen.getByTestId(testId).props.value)).toEqual(["", "1"]);
});

test("adds to the time that an Undo from an earlier editor restored", async () => {
  const { loadStoredFigures } = await openEditor({ days: { [TODAY]: { minutes: 120 } } });
  await pressElements("clear-day-button", "confirm-accept", "cancel-button", "edit-day-button", "undo-button");
  await pressElements("editor-preset-30", "save-button");
  expect((await loadStoredFigures()).minutes).toBe(150);
});

test("shows a note whose deletion is undone in the editor", async () => {
  await renderApp({ records: createRecordsFixture({ notes: [createNoteFixture()] }) });
  await pressElements("sticky-note", "note-delete", "edit-day-button", "undo-button");
  expect(screen.getByTestId("sticky-note")).toBeOnTheScreen();
});

test("replaces both fields with hours typed as a fraction", async () => {
  const { loadStoredFigures } = await openEditor();
  await fillField("hours-input", "1,5");
  await pressElements("save-button");
  expect((await loadStoredFigures()).minutes).toBe(90);
});

test("says that a future day has not come", async () => {
  await renderApp();
  await doubleTapElement("day-cell-2027-01-22");
  expect(screen.getByText("This day hasn't come yet")).toBeOnTheScreen();
});

test("prompts on a shake when the setting is on", async () => {
  const { adapters } = await openEditor({ settings: { isShakeToClearEnabled: true } });
  await emitDeviceEvent(adapters.accelerometer.simulateShake);
  expect(screen.getByText(CLEAR_PROMPT)).toBeOnTheScreen();
});

test("ignores a shake when the setting is off", async () => {
  const { adapters } = await openEditor({ settings: { isShakeToClearEnabled: false } });
  await emitDeviceEvent(adapters.accelerometer.simulateShake);
  expect(screen.queryByText(CLEAR_PROMPT)).toBeNull();
});

test("ignores a shake after the editor is closed", async () => {
  const { adapters } = await openEditor();
  await pressElements("cancel-button");
  await emitDeviceEvent(adapters.accelerometer.simulateShake);
  expect(screen.queryByText(CLEAR_PROMPT)).toBeNull();
});

test("stores a placement under its chosen title", async () => {
  const { loadStoredFigures } = await openEditor();
  await pressElements("book-increment", "choose-titles-button", "placement-book-bible", "picker-done", "save-button");
  expect((await loadStoredFigures()).placements).toEqual({ "other-book": 1, "book-bible": 1 });
});

test("shows a linked call on Calendar", async () => {
  await openEditor({ calls: [createCallFixture()] });
  await pressElements("link-call-button", "call-picker-row", "save-button");
  expect(screen.getByTestId("agenda-linked-row")).toHaveTextContent(/Nadia Haddad/);
});

test("keeps the input when a failed write is not retried", async () => {
  const { adapters } = await openEditor();
  adapters.storage.shouldFailWrite = () => true;
  await pressElements("tract-increment", "save-button", "confirm-cancel");
  expect(screen.getByTestId("tract-input")).toHaveDisplayValue("1");
});

test("finishes the save when a failed write is retried", async () => {
  const { adapters } = await openEditor();
  adapters.storage.shouldFailWrite = () => true;
  await pressElements("tract-increment", "save-button");
  adapters.storage.shouldFailWrite = () => false;
  await pressElements("confirm-accept");
  expect(screen.getByTestId("month-placements")).toHaveTextContent("1");
});
