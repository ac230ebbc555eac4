import {
  CALLS_CSV,
  createConversation,
  createTimeEntry,
  createWitnessWorkBackup,
  DAYS_CSV,
  lockWitnessWorkBackup,
} from "../../__tests__/support/transfer-files";
import { expect, test } from "../support/app-page";
import { openFileWithApp } from "../support/call-files";
import { captureScreen } from "../support/screenshot";

const BACKUP = createWitnessWorkBackup({
  entries: [
    ...Array.from({ length: 20 }, (_, index) =>
      createTimeEntry(new Date(Date.UTC(2025, index, 9, 12)).toISOString(), 4, index),
    ),
    createTimeEntry("2026-08-15", 6, 0, { credit: true, categoryId: "hall", note: "Roof" }),
    createTimeEntry("2026-07-31", 0, -18, { rollover: true }),
  ],
  conversations: [createConversation("2026-08-08", { isBibleStudy: true })],
  preferencesStore: { role: "regularPioneer" },
  profileStore: { name: "Ruth Adeyemi" },
});

test("bring in a locked backup", async ({ app }) => {
  await app.openApp();
  await captureScreen(app, "import-welcome");
  await app.tapElements("welcome-import");
  await captureScreen(app, "import-start");
  await app.tapElements("import-paste-button");
  await captureScreen(app, "import-paste");
  await app.restartApp();
  await openFileWithApp(app, JSON.stringify(lockWitnessWorkBackup(BACKUP, "olive")));
  await app.fillField("import-password-input", "fig");
  await app.tapElements("import-unlock-submit");
  await expect(app.getElement("import-wrong-password")).toBeVisible();
  await captureScreen(app, "import-wrong-password");
  await app.fillField("import-password-input", "olive");
  await app.tapElements("import-unlock-submit");
  await expect(app.getElement("import-summary")).toBeVisible();
  await captureScreen(app, "import-witnesswork");
  await app.tapElements("import-months-show-all");
  await captureScreen(app, "import-all-months");
});

test("bring in spreadsheets", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await openFileWithApp(app, `${DAYS_CSV}2026-12-32,1\n2026-12-20,a while\nTotal,6:45`);
  await expect(app.getElement("import-summary")).toBeVisible();
  await captureScreen(app, "import-days", { height: 1500 });
  await app.tapElements("import-column-5");
  await captureScreen(app, "import-column");
  await app.restartApp();
  await app.tapElements("tab-settings", "address-lookup-switch");
  await openFileWithApp(app, "Date,Hours\n03/04/2026,1.5");
  await captureScreen(app, "import-date-order");
  await openFileWithApp(app, "Ana Ruiz,3 Mill Road\nBao Chen,5 Mill Road");
  await captureScreen(app, "import-no-headers");
  await openFileWithApp(app, "PK\x03\x04");
  await captureScreen(app, "import-workbook");
  await openFileWithApp(app, CALLS_CSV);
  await app.tapElements("import-confirm");
  await expect(app.getElement("import-result")).toBeVisible();
  await captureScreen(app, "import-result");
  await app.page.evaluate(() => (window.doorleaf.network.isOffline = true));
  await app.tapElements("import-pins-start");
  await captureScreen(app, "import-pins-failed");
  await app.page.evaluate(() => void (window.doorleaf.files.readBytes = () => new Promise(() => {})));
  await app.tapElements("import-done", "tab-settings", "import-records-link");
  await app.chooseFile("import-file-button", "calls.csv", CALLS_CSV);
  await captureScreen(app, "import-reading");
});

test("export", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("tab-settings");
  await captureScreen(app, "export-settings");
  await app.page.evaluate(() => {
    window.doorleaf.sharing.shareFile = () => Promise.reject(new Error("share sheet is unavailable"));
  });
  await app.tapElements("export-link", "export-days");
  await captureScreen(app, "export-failed");
});

test("nothing to export", async ({ app }) => {
  await app.openApp();
  await app.tapElements("tab-settings", "export-link");
  await captureScreen(app, "export-empty");
});
