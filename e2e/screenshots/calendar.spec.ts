import { expect, test } from "../support/app-page";
import { captureScreen } from "../support/screenshot";

test("calendar with records", async ({ app }) => {
  await app.openApp({ seed: "sample", now: "2027-01-21T08:59:00-08:00" });
  await app.tapElements("timer-start");
  await app.page.clock.setSystemTime(new Date("2027-01-21T09:41:20-08:00"));
  await expect(app.getElement("timer-elapsed")).toContainText("0:4");
  await captureScreen(app, "calendar");
  await captureScreen(app, "calendar-whole", { height: 1200 });
  await app.tapElements("previous-month", "day-cell-2026-12-11", "day-preset-120");
  await captureScreen(app, "calendar-undo");
});

test("empty calendar and timer", async ({ app }) => {
  await app.openApp();
  await captureScreen(app, "calendar-welcome");
  await app.tapElements("welcome-dismiss");
  await captureScreen(app, "calendar-empty");
  await app.tapElements("timer-start", "timer-add");
  await app.fillField("add-minutes-input", "601");
  await app.tapElements("add-minutes-submit");
  await captureScreen(app, "timer-add-invalid");
  await app.tapElements("sheet-close");
  await app.page.clock.setSystemTime(new Date("2027-02-11T07:15:00-08:00"));
  await app.tapElements("timer-stop");
  await captureScreen(app, "timer-review");
  await app.tapElements("timer-correct");
  await captureScreen(app, "timer-correct");
});

test("day editor with records", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("day-cell-2027-01-07", "edit-day-button");
  await captureScreen(app, "day-editor");
  await app.tapElements("credit-toggle");
  await captureScreen(app, "day-editor-whole", { height: 1300 });
  await app.tapElements("link-call-button");
  await captureScreen(app, "day-editor-link-call");
  await app.tapElements("sheet-close", "clear-day-button");
  await captureScreen(app, "day-editor-clear");
});

test("empty day editor", async ({ app }) => {
  await app.openApp();
  await app.tapElements("edit-day-button");
  await captureScreen(app, "day-editor-empty");
  await app.fillField("book-input", "1000");
  await app.fillField("hours-input", "25");
  await captureScreen(app, "day-editor-invalid");
  await app.tapElements("cancel-button");
  await captureScreen(app, "day-editor-discard");
});

test("storage failures", async ({ app }) => {
  await app.openApp({ unavailableStorage: "true" });
  await captureScreen(app, "load-failure");
  await app.page.evaluate(() => {
    window.doorleaf.storage.isUnavailable = false;
    window.doorleaf.storage.shouldFailWrite = () => true;
  });
  await app.tapElements("retry-button", "timer-start");
  await captureScreen(app, "write-failure");
});

test("corrupt shard", async ({ app }) => {
  await app.openApp({ seed: "sample", unreadableKey: "doorleaf/generation/1/month/2026-11" });
  await captureScreen(app, "load-damaged");
});
