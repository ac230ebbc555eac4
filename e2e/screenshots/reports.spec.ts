import { test } from "../support/app-page";
import { submitFigure } from "../support/reports";
import { captureScreen } from "../support/screenshot";

test("a pioneer's reports", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("tab-reports");
  await captureScreen(app, "reports-month");
  await app.tapElements("report-unit-year");
  await captureScreen(app, "reports-year");
  await app.tapElements("report-unit-day");
  await captureScreen(app, "reports-day");
  await submitFigure(app, "report-credit", "25");
  await captureScreen(app, "reports-edit-invalid");
});

test("editing a total", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("tab-reports", "report-hours");
  await app.fillField("report-hours-input", "40,5");
  await captureScreen(app, "reports-edit-hours");
  await app.tapElements("report-unit-year");
  const placementCount = Number(await app.getElement("report-placements").textContent());
  await submitFigure(app, "report-placements", String(placementCount - 2));
  await captureScreen(app, "reports-edit-month");
  await app.tapElements("edit-month-2026-12");
  await captureScreen(app, "reports-edit-kind");
  await app.tapElements("edit-kind-tract");
  await captureScreen(app, "reports-edit-day");
  await app.tapElements("sheet-close");
  await submitFigure(app, "report-hours", "0");
  await captureScreen(app, "reports-edit-refused");
  await app.tapElements("sheet-close", "report-unit-month");
  await submitFigure(app, "report-placements", "0");
  await captureScreen(app, "reports-edit-decrease");
});

test("a publisher's reports", async ({ app }) => {
  await app.openApp();
  await app.tapElements("tab-reports");
  await captureScreen(app, "reports-month-empty");
  await app.tapElements("report-unit-day");
  await captureScreen(app, "reports-day-empty");
  await app.tapElements("report-unit-year");
  await captureScreen(app, "reports-year-empty");
  await submitFigure(app, "report-hours", "26");
  await app.tapElements("edit-month-2026-09");
  await captureScreen(app, "reports-edit-undated");
  await app.tapElements("edit-day-none");
  await captureScreen(app, "reports-year-publisher", { height: 1100 });
  await app.tapElements("small-month-2026-09");
  await captureScreen(app, "reports-month-publisher");
});

test("name and goal", async ({ app }) => {
  await app.openApp();
  await app.tapElements("tab-settings", "name-and-goal-link");
  await captureScreen(app, "name-and-goal-empty");
  await app.tapElements("report-recipient-row");
  await app.fillField("setting-input", "secretary@");
  await app.tapElements("sheet-save");
  await captureScreen(app, "name-and-goal-invalid");
  await app.fillField("setting-input", "secretary@example.org");
  await app.tapElements("sheet-save", "change-role", "option-auxiliaryPioneer");
  await captureScreen(app, "role-editor");
  await app.tapElements("option-personalGoal");
  await captureScreen(app, "role-editor-personal-goal");
  await app.tapElements("role-month-previous", "option-regularPioneer");
  await captureScreen(app, "role-editor-regular-pioneer");
  await app.tapElements("sheet-save");
  await captureScreen(app, "name-and-goal", { height: 1500 });
  await app.tapElements("back-button", "tab-reports");
  await captureScreen(app, "reports-month-pioneer-empty");
  await app.tapElements("report-unit-year");
  await captureScreen(app, "reports-year-pioneer-empty");
  await submitFigure(app, "report-hours", "8");
  await app.tapElements("edit-month-2026-10", "edit-day-2026-10-03");
  await captureScreen(app, "reports-year-partial-goal");
});
