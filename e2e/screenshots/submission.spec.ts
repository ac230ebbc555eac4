import { expect, test } from "../support/app-page";
import { submitFigure } from "../support/reports";
import { captureScreen } from "../support/screenshot";

test("a pioneer submits her report", async ({ app }) => {
  await app.openApp({ seed: "sample", now: "2027-01-06T09:41:00-08:00" });
  await captureScreen(app, "calendar-report-due");
  await app.tapElements("report-card-open");
  await captureScreen(app, "hand-in-sheet");
  await app.tapElements("report-comments-row");
  await app.fillField("report-comments-input", "Ill for a week.");
  await captureScreen(app, "hand-in-comments");
  await app.tapElements("sheet-save", "participation-switch");
  await captureScreen(app, "hand-in-not-shared");
  await app.tapElements("participation-switch", "sheet-close", "tab-reports");
  await captureScreen(app, "reports-pending");
  await app.tapElements("due-report", "hand-in-edit", "hand-in-send");
  await captureScreen(app, "reports-confirm-sent");
  await app.tapElements("confirm-accept");
  await captureScreen(app, "reports-sent");
  await submitFigure(app, "report-credit", "20");
  await app.tapElements("edit-day-2026-12-07");
  await captureScreen(app, "reports-changed-and-capped", { height: 1200 });
});

test("a publisher sets up and submits her report", async ({ app, page }) => {
  await app.openApp();
  await app.tapElements("welcome-publisher");
  await captureScreen(app, "setup-publisher");
  await app.tapElements("sheet-save");
  await page.clock.setSystemTime(new Date("2027-02-02T09:41:00-08:00"));
  await app.restartApp();
  await app.tapElements(
    "report-card-shared",
    "report-card-studies-increment",
    "report-card-send",
    "report-channel-text",
  );
  await app.fillField("recipient-name-input", "Daniel Lee");
  await app.tapElements("sheet-save");
  await captureScreen(app, "hand-in-destination");
  await app.fillField("publisher-name-input", "Ruth Adeyemi");
  await app.tapElements("sheet-save", "confirm-cancel");
  await captureScreen(app, "calendar-report-publisher");
  await app.tapElements("tab-reports", "hand-in-mark");
  await captureScreen(app, "hand-in-unfinished");
});

test("a pioneer sets up in January", async ({ app }) => {
  await app.openApp();
  await app.tapElements("welcome-goal", "setup-role-auxiliaryPioneer");
  await captureScreen(app, "setup-auxiliary");
  await app.tapElements("setup-role-regularPioneer");
  await app.fillField("publisher-name-input", "Ruth Adeyemi");
  await app.fillField("month-total-2026-09-minutes", "52");
  await app.fillField("month-total-2026-10-minutes", "48:30");
  await captureScreen(app, "setup-pioneer");
  await app.tapElements("sheet-save");
  await captureScreen(app, "calendar-pioneer-unplanned");
  await app.tapElements("tab-reports", "report-unit-year");
  await captureScreen(app, "reports-year-undated");
  await app.tapElements("empty-month-open");
  await app.fillField("month-total-2026-11-minutes", "50:75");
  await app.tapElements("sheet-save");
  await expect(app.getElement("month-total-2026-11-minutes")).toBeFocused();
  await captureScreen(app, "earlier-months-invalid");
});
