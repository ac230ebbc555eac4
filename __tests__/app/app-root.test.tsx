import { screen } from "@testing-library/react-native";

import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { pressElements, pressText, renderApp } from "@/__tests__/support/render-app";
import { TODAY } from "@/__tests__/support/test-context";
import { THEMES } from "@/constants/theme";
import { getStorageKey, MANIFEST_KEY } from "@/stores/persistence/storage-keys";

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

test("offers the choices for a corrupt month when one of its records crashes a screen", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const month = JSON.stringify({
    days: [{ id: TODAY, date: TODAY, placements: 5, minutes: { hours: 1 } }, { date: 5 }],
  });
  await renderApp({
    records: createRecordsFixture({ days: { [TODAY]: { minutes: 90 } } }),
    arrangeAdapters: ({ storage }) => storage.values.set(getStorageKey(1, "month/2027-01"), month),
  });
  expect(await screen.findByText("Days and notes of January 2027")).toBeOnTheScreen();
  await pressElements("damage-continue");
  expect(screen.getByTestId("calendar-screen")).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("shows a failed load in the language that the user chose", async () => {
  await renderApp({
    records: createRecordsFixture({ settings: { language: "es" } }),
    arrangeAdapters: ({ storage }) => storage.values.set(MANIFEST_KEY, '{"schemaVersion":99,"generation":1}'),
  });
  expect(screen.getByRole("button", { name: "Reintentar" })).toBeOnTheScreen();
});

test("shares the error log from About", async () => {
  const { adapters } = await renderApp();
  const shareText = jest.spyOn(adapters.sharing, "shareText");
  adapters.logError("saveRecords", new RangeError("failed"));
  await pressElements("tab-settings", "about-link", "error-log-button");
  expect(shareText.mock.calls[0][0].body).toContain("saveRecords\nRangeError");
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
