import { test } from "./support/api-server";
import { expect } from "./support/app-page";
import { openFileWithApp } from "./support/call-files";
import { CALLS_CSV, DAYS_CSV } from "../__tests__/support/transfer-files";

test("a spreadsheet of days is previewed, imported and kept after a restart", async ({ app }) => {
  await app.openApp({ now: "2026-12-10T09:00:00" });
  await app.tapElements("welcome-import");
  await app.chooseFile("import-file-button", "hours.csv", DAYS_CSV);
  await expect(app.getElement("import-months")).toContainText("3:45");
  await app.tapElements("import-confirm", "import-done");
  await app.restartApp();
  await expect(app.getElement("month-summary")).toContainText("3:00");
});

test("pasted cells without headers are imported once their columns are named, and undone", async ({ app }) => {
  await app.openApp();
  await app.tapElements("welcome-import", "import-paste-button");
  await app.fillField("import-paste-input", "Ana Ruiz\t3 Mill Road\nBao Chen\t5 Mill Road");
  await app.page.getByRole("button", { name: "Continue" }).tap();
  await app.tapElements("import-column-0", "option-name", "import-confirm", "import-undo");
  await expect(app.getElement("import-count-calls")).toHaveText("2Calls");
});

test("calls opened from another app are placed by address", async ({ app, devServer }) => {
  await app.openApp({ api: devServer.url });
  await app.tapElements("tab-settings", "address-lookup-switch");
  await openFileWithApp(app, CALLS_CSV);
  await app.tapElements("import-confirm", "import-pins-start");
  await expect(app.getElement("import-pins-result")).toContainText("1 of 2 placed on the map");
});

test("imported calls are exported with their phone numbers as text", async ({ app }) => {
  await app.openApp();
  await openFileWithApp(app, "Name,Phone\nAna,+31 6 1234 5678\nBao,0612345678");
  await app.tapElements("import-confirm", "import-done", "tab-settings", "export-link", "export-calls");
  await app.page.waitForFunction(() => window.doorleaf.sharing.sharedFiles.length > 0);
  const text = await app.page.evaluate(async () => {
    const { files, sharing } = window.doorleaf;
    return new TextDecoder().decode(await files.readBytes(sharing.sharedFiles[0].uri));
  });
  expect(text).toMatch(/,'\+31 6 1234 5678,.*\r\n.*,'0612345678,/);
});
