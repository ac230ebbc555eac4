import { test } from "../support/app-page";
import { captureScreen } from "../support/screenshot";

test("a pioneer's plan", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await captureScreen(app, "calendar-plan");
  await app.tapElements("day-preset-plan");
  await captureScreen(app, "calendar-plan-met");
  await app.tapElements("undo-button", "day-cell-2027-01-23", "day-plan-increment");
  await captureScreen(app, "calendar-planned-day");
  await app.tapElements("edit-day-button", "editor-preset-120", "credit-toggle", "credit-label-LDC");
  await captureScreen(app, "day-editor-plan-and-label", { height: 1300 });
  await app.tapElements("cancel-button", "confirm-accept", "month-goal-link");
  await captureScreen(app, "my-week");
  await app.tapElements("time-away-row");
  await captureScreen(app, "time-away");
  await app.tapElements("away-add");
  await captureScreen(app, "time-away-editor");
});

test("a publisher's empty week", async ({ app }) => {
  await app.openApp();
  await app.tapElements("tab-reports", "report-my-week");
  await captureScreen(app, "my-week-empty");
});
