import { test } from "../support/app-page";
import { captureScreen } from "../support/screenshot";

test("agenda", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await captureScreen(app, "agenda");
  await app.tapElements("agenda-main-button");
  await captureScreen(app, "agenda-studied");
  await app.tapElements("next-lesson-chip", "agenda-not-at-home-button");
  await captureScreen(app, "agenda-whole", { height: 1100 });
  await app.tapElements("day-cell-2027-01-28", "agenda-change-button");
  await captureScreen(app, "agenda-change");
});
