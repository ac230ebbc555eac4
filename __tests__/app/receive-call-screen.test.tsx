import { fireEvent, screen } from "@testing-library/react-native";

import backupFile from "@/__tests__/fixtures/v1/backup-file.json";
import { CALL_FILE_TEXT, createCallFileText } from "@/__tests__/support/call-files";
import { openFileWithApp, setPickedFile } from "@/__tests__/support/device-files";
import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { advanceTimers, emitDeviceEvent, fillField, pressElements, renderApp } from "@/__tests__/support/render-app";
import { listRetainedCallRecords } from "@/utils/records/call-records";

function launchWithFile(content = CALL_FILE_TEXT) {
  return renderApp({ arrangeAdapters: (adapters) => openFileWithApp(adapters, content) });
}

async function loadCallRecords({ loadStoredRecords }) {
  return listRetainedCallRecords(await loadStoredRecords());
}

test("previews the person, visits and placements of the file that launched the app", async () => {
  await launchWithFile();
  expect(screen.getByTestId("receive-call-screen")).toHaveTextContent(
    /Zoë Marchetti.*Bible study.*Bible in Italian.*Not at home.*First call.*Why Study the Bible\?/,
  );
});

test("stores nothing on Discard", async () => {
  const app = await launchWithFile();
  await pressElements("receive-discard");
  expect(await loadCallRecords(app)).toEqual([]);
});

test("shows one screen for a file that is delivered twice", async () => {
  const { adapters } = await launchWithFile();
  await emitDeviceEvent(() => openFileWithApp(adapters, CALL_FILE_TEXT));
  await pressElements("receive-discard");
  expect(screen.queryByTestId("receive-call-screen")).toBeNull();
});

test("imports once on a double tap", async () => {
  const app = await launchWithFile();
  fireEvent.press(screen.getByTestId("receive-import"));
  fireEvent.press(screen.getByTestId("receive-import"));
  await advanceTimers();
  expect(await loadCallRecords(app)).toMatchObject([{ call: { name: "Zoë Marchetti" } }]);
});

test("matches a shared title to the built-in publication that has it in the app's language", async () => {
  const content = createCallFileText(({ publications }) =>
    Object.assign(publications[2], { kind: "magazine", title: "La Atalaya" }),
  );
  const app = await renderApp({
    records: createRecordsFixture({ settings: { language: "es" } }),
    arrangeAdapters: (adapters) => openFileWithApp(adapters, content),
  });
  await pressElements("receive-import");
  const [{ visits }] = await loadCallRecords(app);
  expect(visits[2].placements).toEqual({ "magazine-watchtower": 1 });
});

test("warns before a repeat import", async () => {
  const { adapters } = await launchWithFile();
  expect(screen.queryByTestId("duplicate-warning")).toBeNull();
  await pressElements("receive-import");
  await emitDeviceEvent(() => openFileWithApp(adapters, CALL_FILE_TEXT));
  expect(screen.getByTestId("duplicate-warning")).toHaveTextContent(/Zoë Marchetti is already in your calls/);
});

test("keeps the preview when the write fails", async () => {
  const { adapters } = await launchWithFile();
  adapters.storage.shouldFailWrite = () => true;
  await pressElements("receive-import", "sheet-close");
  expect(screen.getByTestId("receive-import")).toBeOnTheScreen();
});

test("keeps an unsaved form when a file is opened", async () => {
  const { adapters } = await renderApp();
  await pressElements("tab-calls", "new-call-button");
  await fillField("call-name-input", "Walter");
  await emitDeviceEvent(() => openFileWithApp(adapters, CALL_FILE_TEXT));
  await pressElements("receive-discard");
  expect(screen.getByTestId("call-name-input")).toHaveDisplayValue("Walter");
});

test.each([
  ["malformed", "Shopping list", /isn't a valid call.*damaged/],
  ["invalidField", CALL_FILE_TEXT.replace("39.37412", '"north"'), /isn't a valid call.*A detail of the person/],
  ["tooLarge", " ".repeat(1_100_000), /isn't a valid call.*larger than 1 MB/],
  ["newerFormat", '{ "format": "call-share/2" }', /isn't a valid call.*newer version/],
])("names the cause %s", async (reason, content, expectedText) => {
  await launchWithFile(content);
  expect(screen.getByTestId(`call-file-${reason}`)).toHaveTextContent(expectedText);
});

test("replaces an unreadable file with a picked one", async () => {
  const { adapters } = await renderApp({
    arrangeAdapters: ({ incomingFiles }) => incomingFiles.openFile("content://mail/expired"),
  });
  expect(screen.getByTestId("call-file-unreadable")).toHaveTextContent(/isn't a valid call.*couldn't read it/);
  setPickedFile(adapters, "call.json.txt", CALL_FILE_TEXT);
  await pressElements("choose-file-button");
  expect(screen.getByText("Zoë Marchetti")).toBeOnTheScreen();
});

test("stays on Calls when the picker is cancelled", async () => {
  await renderApp();
  await pressElements("tab-calls", "import-call-button");
  expect(screen.getByTestId("calls-screen")).toBeOnTheScreen();
});

test("reports a failed picker", async () => {
  await renderApp({
    arrangeAdapters: ({ files }) => jest.spyOn(files, "pickFile").mockRejectedValue(new Error("copy failed")),
  });
  await pressElements("tab-calls", "import-call-button");
  expect(screen.getByText("That file couldn't be opened. Try again.")).toBeOnTheScreen();
});

test("deletes the temporary files at launch, except the one being opened", async () => {
  const { adapters } = await renderApp({
    arrangeAdapters: async ({ files, incomingFiles }) => {
      await files.writeTemporaryFile("sent.json", CALL_FILE_TEXT);
      incomingFiles.openFile(await files.writeTemporaryFile("opened.json", CALL_FILE_TEXT));
    },
  });
  expect([...adapters.files.contentsByUri.keys()]).toEqual(["file:///cache/opened.json"]);
});

test("asks for the password of a backup that is opened with the app", async () => {
  await launchWithFile(JSON.stringify(backupFile));
  await advanceTimers();
  expect(screen.getByTestId("backup-unlock-input")).toBeOnTheScreen();
});
