import { fireEvent, screen } from "@testing-library/react-native";

import { readFileText } from "@/__tests__/support/device-files";
import { createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { advanceTimers, pressElements, renderApp } from "@/__tests__/support/render-app";

const RECORDS = createRecordsFixture({
  calls: [createCallFixture({ notes: "Private call note" })],
  visits: [{ notes: "Private visit note" }],
});

async function openShareSheet(options = {}) {
  const { adapters } = await renderApp({ records: RECORDS, ...options });
  await pressElements("tab-calls", "call-row", "share-call-button");
  return adapters;
}

test("opens from a row's long press", async () => {
  await renderApp({ records: RECORDS });
  await pressElements("tab-calls");
  fireEvent(screen.getByTestId("call-row"), "longPress");
  await pressElements("call-action-share");
  expect(screen.getByTestId("share-call-sheet")).toHaveTextContent(
    /Nadia Haddad.*Private call note.*Private visit note/,
  );
});

test("removes the notes from the preview, the mail and its attachment", async () => {
  const adapters = await openShareSheet();
  await pressElements("share-notes-switch");
  expect(screen.getByTestId("share-call-sheet")).not.toHaveTextContent(/Private/);
  await pressElements("share-mail");
  const [{ body, attachmentUris }] = adapters.mail.drafts;
  expect(body).not.toContain("Private");
  expect(await readFileText(adapters, attachmentUris[0])).not.toContain("Private");
});

test("shares once on a double tap", async () => {
  const { sharing } = await openShareSheet();
  fireEvent.press(screen.getByTestId("share-nearby"));
  fireEvent.press(screen.getByTestId("share-nearby"));
  await advanceTimers();
  expect(sharing.sharedFiles).toMatchObject([{ mimeType: "application/json" }]);
});

test("sends a text file over Bluetooth", async () => {
  const { sharing } = await openShareSheet();
  await pressElements("share-bluetooth");
  expect(sharing.sharedFiles).toMatchObject([{ mimeType: "text/plain" }]);
});

test("hides Bluetooth where the system's share sheet lacks it", async () => {
  await openShareSheet({ arrangeAdapters: ({ sharing }) => (sharing.supportsBluetooth = false) });
  expect(screen.queryByTestId("share-bluetooth")).toBeNull();
});

test("falls back to the system's share sheet without a mail account", async () => {
  const { sharing } = await openShareSheet({ arrangeAdapters: ({ mail }) => (mail.hasAccount = false) });
  await pressElements("share-mail", "share-text");
  expect(sharing.sharedTexts).toMatchObject([{ body: expect.stringContaining("7 Orchard Lane") }]);
});
