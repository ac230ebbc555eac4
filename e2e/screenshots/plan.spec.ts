import { test } from "../support/app-page";
import { captureScreen } from "../support/screenshot";

test("a pioneer's plan", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("month-goal-link");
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
