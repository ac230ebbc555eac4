import { CALL_FILE_TEXT, createCallFileText } from "../../__tests__/support/call-files";
import { expect, test } from "../support/app-page";
import { openFileWithApp } from "../support/call-files";
import { captureScreen } from "../support/screenshot";

test("share a call", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("tab-calls");
  await app.getElement("call-row").filter({ hasText: "Nadia" }).tap();
  await app.tapElements("share-call-button");
  await captureScreen(app, "share");
  await app.page.evaluate(() => (window.doorleaf.mail.hasAccount = false));
  await app.tapElements("share-notes-switch", "share-mail");
  await captureScreen(app, "share-no-mail");
  await app.page.evaluate(() => {
    window.doorleaf.sharing.shareFile = () => Promise.reject(new Error("share sheet is unavailable"));
  });
  await app.tapElements("share-nearby");
  await captureScreen(app, "share-sheet-failed");
  await app.page.evaluate(() => {
    window.doorleaf.files.writeTemporaryFile = () => Promise.reject(new Error("storage is full"));
  });
  await app.tapElements("share-nearby");
  await captureScreen(app, "share-file-not-written");
});

test("share a call that exceeds the file size limit", async ({ app }) => {
  // This file is below the limit, and the indented file that the app writes for the same call is above it.
  const largeFileText = createCallFileText((packet) => {
    packet.visits = Array(490).fill({ ...packet.visits[0], placements: {}, notes: "A long talk. ".repeat(150) });
  });
  await app.openApp();
  await openFileWithApp(app, largeFileText);
  await app.tapElements("receive-import", "share-call-button", "share-nearby");
  await expect(app.getElement("share-failure")).toBeVisible();
  await captureScreen(app, "share-too-large");
});

test("receive a call", async ({ app }) => {
  await app.openApp();
  await openFileWithApp(app, CALL_FILE_TEXT);
  await expect(app.getElement("visit-row").first()).toBeVisible();
  await captureScreen(app, "receive");
  await app.tapElements("receive-import");
  await expect(app.getElement("call-detail-screen")).toBeVisible();
  await captureScreen(app, "receive-imported");
  await app.restartApp();
  await openFileWithApp(app, CALL_FILE_TEXT);
  await expect(app.getElement("duplicate-warning")).toBeVisible();
  await captureScreen(app, "receive-duplicate");

  const longNameFileText = createCallFileText((packet) => {
    packet.call.name = "The older couple with the two spaniels, in the yellow house behind the community garden";
    packet.call.address = "Flat 14B, Wolfeschlegelsteinhausen Court, 1280 Old Reisterstown Turnpike North";
    packet.visits = [];
  });
  await openFileWithApp(app, longNameFileText);
  await captureScreen(app, "receive-long-name-no-visits");
});

test("files that cannot be imported", async ({ app }) => {
  await app.openApp();
  await openFileWithApp(app, "Shopping list");
  await captureScreen(app, "receive-malformed");
  await openFileWithApp(app, CALL_FILE_TEXT.replace("2027-01-09", "2026-02-30"));
  await captureScreen(app, "receive-invalid-field");
  await openFileWithApp(app, '{ "format": "call-share/2" }');
  await captureScreen(app, "receive-newer-format");
  await openFileWithApp(app, " ".repeat(1_100_000));
  await captureScreen(app, "receive-too-large");
  await app.page.evaluate(() => window.doorleaf.incomingFiles.openFile("content://mail/expired"));
  await captureScreen(app, "receive-unreadable");
  await app.page.evaluate(() => void (window.doorleaf.files.readBytes = () => new Promise(() => {})));
  await openFileWithApp(app, CALL_FILE_TEXT);
  await captureScreen(app, "receive-loading");
});
