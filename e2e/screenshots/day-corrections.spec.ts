import { test } from "../support/app-page";
import { captureScreen } from "../support/screenshot";

test("a future day, a hidden title and a clock set back", async ({ app }) => {
  await app.openApp();
  await app.tapElements("timer-start", "day-cell-2027-01-26", "edit-day-button");
  await captureScreen(app, "day-editor-future");
  await app.tapElements("choose-titles-button", "picker-library");
  await app.fillField("library-search", "Bib");
  await app.tapElements("library-tab-book", "publication-visibility", "back-button", "choose-titles-button");
  await app.fillField("picker-search", "Bib");
  await captureScreen(app, "picker-hidden-title");
  await app.tapElements("picker-done", "cancel-button");
  await app.page.clock.setSystemTime(new Date("2027-01-21T08:00:00-08:00"));
  await app.tapElements("timer-stop");
  await captureScreen(app, "timer-clock-set-back");
});
