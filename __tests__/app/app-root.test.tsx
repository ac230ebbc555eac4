import { screen } from "@testing-library/react-native";

import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { pressElements, pressText, renderApp } from "@/__tests__/support/render-app";
import { TODAY } from "@/__tests__/support/test-context";
import { THEMES } from "@/constants/theme";
import { getStorageKey } from "@/stores/persistence/storage-keys";

test("opens the records when a failed load is retried", async () => {
  const { adapters } = await renderApp({
    records: createRecordsFixture({ days: { [TODAY]: { minutes: 90 } } }),
    arrangeAdapters: ({ storage }) => (storage.isUnavailable = true),
  });
  adapters.storage.isUnavailable = false;
  await pressElements("retry-button");
  expect(screen.getByTestId("month-minutes")).toHaveTextContent("1:30");
});

test("names a corrupt month and continues with the other records", async () => {
  await renderApp({
    records: createRecordsFixture({ days: { [TODAY]: { minutes: 90 } } }),
    arrangeAdapters: ({ storage }) => storage.values.set(getStorageKey(1, "month/2026-11"), "{"),
  });
  expect(screen.getByText("Days and notes of November 2026")).toBeOnTheScreen();
  await pressElements("damage-continue");
  expect(screen.getByTestId("month-minutes")).toHaveTextContent("1:30");
});

test("restarts on Calendar after a render error", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  function ThrowingPicker() {
    throw new Error("render failed");
  }
  await renderApp({ views: { DateTimePicker: ThrowingPicker } });
  await pressElements("add-note-button");
  await pressText("Restart Doorleaf");
  expect(screen.getByTestId("calendar-screen")).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("applies the chosen appearance", async () => {
  await renderApp();
  await pressElements("tab-settings", "appearance-row", "option-dark");
  expect(screen.getByTestId("settings-screen")).toHaveStyle({ backgroundColor: THEMES.dark.colors.background });
});

test("starts a restore when it is chosen after a corrupt load", async () => {
  await renderApp({
    records: createRecordsFixture({ days: { [TODAY]: { minutes: 90 } } }),
    arrangeAdapters: ({ storage }) => storage.values.set(getStorageKey(1, "month/2026-11"), "{"),
  });
  await pressElements("damage-restore");
  expect(await screen.findByText("Backup needs a connection")).toBeOnTheScreen();
});

test("remembers that the welcome card was dismissed", async () => {
  const { loadStoredRecords } = await renderApp();
  await pressElements("welcome-dismiss");
  expect(screen.queryByTestId("welcome-card")).toBeNull();
  expect((await loadStoredRecords()).device.isWelcomeDismissed).toBe(true);
});
