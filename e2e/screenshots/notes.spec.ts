import { test } from "../support/app-page";
import { captureScreen } from "../support/screenshot";

test("note with a reminder", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.page.evaluate(() => {
    window.doorleaf.notifications.openExactAlarmSettings = window.doorleaf.linking.openAppSettings;
  });
  await app.tapElements("day-cell-2027-01-23", "sticky-note");
  await captureScreen(app, "note-edit");
  await app.tapElements("note-remind", "note-remind");
  await captureScreen(app, "note-exact-alarm");
  await app.tapElements("confirm-cancel", "note-save", "tab-settings", "reminders-link");
  await captureScreen(app, "reminders");
});

test("note without notification permission", async ({ app }) => {
  await app.openApp();
  await app.page.evaluate(() => {
    window.doorleaf.notifications.permission.promptResponse = "blocked";
  });
  await app.tapElements("tab-settings", "reminders-link");
  await captureScreen(app, "reminders-empty");
  await app.tapElements("back-button", "tab-calendar", "add-note-button");
  await captureScreen(app, "note-new");
  await app.fillField("note-text-input", "Call on the family at the end of Mill Road. ".repeat(12));
  await app.tapElements("note-save");
  await captureScreen(app, "note-too-long");
  await app.fillField("note-text-input", "Call on the family at the end of Mill Road");
  await app.tapElements("note-add-time", "note-remind");
  await captureScreen(app, "note-permission-denied");
  await app.tapElements("note-save");
  await captureScreen(app, "note-saved-without-permission", { height: 1100 });
});
