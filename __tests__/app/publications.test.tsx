import { screen } from "@testing-library/react-native";

import { CALL_FILE_TEXT } from "@/__tests__/support/call-files";
import { openFileWithApp } from "@/__tests__/support/device-files";
import { createPublicationFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { fillField, pressElements, renderApp } from "@/__tests__/support/render-app";

test("the picker's search finds a hidden title instead of offering to add it", async () => {
  const publication = createPublicationFixture({ hidden: true });
  await renderApp({ records: createRecordsFixture({ publications: [publication] }) });
  await pressElements("edit-day-button", "choose-titles-button");
  await fillField("picker-search", publication.title);
  expect(screen.getByTestId(`placement-${publication.id}`)).toHaveTextContent(/Hidden/);
});

test("the library marks a title that came with a call", async () => {
  await renderApp({ arrangeAdapters: (adapters) => openFileWithApp(adapters, CALL_FILE_TEXT) });
  await pressElements("receive-import", "back-button", "tab-settings", "library-link");
  expect(screen.getByText("Received with a call")).toBeOnTheScreen();
});
