import { test } from "../support/app-page";
import { captureScreen } from "../support/screenshot";

test("agenda", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("agenda-main-button");
  await app.page.waitForTimeout(500);
  await captureScreen(app, "agenda-studied");
  await app.tapElements("next-lesson-chip", "agenda-not-at-home-button");
  await captureScreen(app, "agenda-whole", { height: 1100 });
  await app.tapElements("day-cell-2027-01-28", "agenda-change-button");
  await captureScreen(app, "agenda-change");
});

test("study", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("day-call-row", "next-visit", "next-visit-tomorrow");
  await captureScreen(app, "study-reschedule");
  await app.tapElements("sheet-save", "studied-button");
  await captureScreen(app, "study-studied");
  await app.tapElements("call-menu-button");
  await captureScreen(app, "study-menu");
  await app.tapElements("study-action-pause");
  await captureScreen(app, "study-paused");
  await app.tapElements("call-menu-button", "call-action-archive");
  await captureScreen(app, "call-archived");
  await app.tapElements("back-button", "tab-calls");
  await app.fillField("call-search-input", "ad");
  await captureScreen(app, "calls-search");
  await app.tapElements("call-row");
  await captureScreen(app, "call-return-visit");
  await app.tapElements("start-study-button");
  await captureScreen(app, "study-start");
});
