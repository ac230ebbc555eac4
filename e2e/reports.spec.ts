import { expect, test, type AppPage } from "./support/app-page";
import { submitFigure } from "./support/reports";

async function tapChartBar({ page }: AppPage, barIndex: number) {
  const box = await page.getByTestId(new RegExp(`^bar-chart-bar.hours.${barIndex}$`)).boundingBox();
  await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
}

test("acceptance 9: a Month edit from 10:00 to 12:00 adds 2 hours to the chosen day", async ({ app }) => {
  await app.openApp();
  await app.tapElements("edit-day-button");
  await app.fillField("hours-input", "10");
  await app.tapElements("save-button", "tab-reports");
  await expect(app.getElement("report-hours")).toHaveText("10:00");
  await submitFigure(app, "report-hours", "12:00");
  await app.tapElements("edit-day-2027-01-03");
  await expect(app.getElement("report-hours")).toHaveText("12:00");
  await app.tapElements("tab-calendar");
  await expect(app.getElement("day-cell-2027-01-03")).toContainText("2:00");
  await expect(app.getElement("month-minutes")).toHaveText("12:00");
});

test("September entered in February as 52:00 is previewed, then distributed over its days", async ({ app }) => {
  await app.openApp({ now: "2027-02-15T09:00:00-08:00" });
  await app.tapElements("tab-reports", "report-unit-year", "small-month-2026-09");
  await submitFigure(app, "report-hours", "52:00");
  await expect(app.getElement("distribution-day-2026-09-01")).toContainText("+1:45");
  await app.tapElements("distribution-confirm");
  await expect(app.getElement("report-hours")).toHaveText("52:00");
});

test("a tap on a bar opens its month, then its day", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("tab-reports", "report-unit-year");
  await tapChartBar(app, 1);
  await expect(app.getElement("report-period-label")).toHaveText("October 2026");
  await tapChartBar(app, 13);
  await expect(app.getElement("report-period-label")).toHaveText("Wed, Oct 14, 2026");
});

test("last month's report opens from Calendar, and is no longer offered once it is sent", async ({ app, page }) => {
  await app.openApp({ seed: "sample", now: "2027-01-03T09:00:00-08:00" });
  await app.tapElements("due-report", "report-send", "confirm-accept");
  expect(await page.evaluate(() => window.doorleaf.mail.drafts)).toMatchObject([
    { recipients: ["secretary@example.org"], subject: "Field service report: December 2026 (Miriam Castell)" },
  ]);
  await app.tapElements("tab-calendar");
  await expect(page.getByTestId("due-report")).toHaveCount(0);
});

test("a goal set in Settings shows its progress on Calendar", async ({ app }) => {
  await app.openApp();
  await app.tapElements("day-preset-120", "tab-settings", "name-and-goal-link");
  await app.tapElements("change-role", "option-regularPioneer", "sheet-save", "back-button", "tab-calendar");
  await expect(app.getElement("month-goal")).toHaveText("2:00 of 50 hours31:52 behind");
});

test("a pioneer who installs in January hands in timed hours with the minutes carried from 2026", async ({
  app,
  page,
}) => {
  await app.openApp({ now: "2027-01-24T19:00:00-08:00" });
  await app.tapElements("welcome-goal", "change-role", "option-regularPioneer", "role-backdate", "sheet-save");
  await app.tapElements("back-button", "tab-reports", "report-unit-year", "empty-month-open");
  for (const monthTotal of ["52", "48:30", "50", "51:15"]) {
    await submitFigure(app, "report-hours", monthTotal);
    await app.tapElements("distribution-confirm", "report-period-next");
  }

  await app.tapElements("tab-calendar");
  for (const date of ["2027-01-25", "2027-01-27", "2027-01-30"]) {
    await page.clock.setSystemTime(new Date(`${date}T09:00:00-08:00`));
    await app.tapElements("timer-start");
    await expect(app.getElement("timer-stop")).toBeVisible();
    await page.clock.setSystemTime(new Date(`${date}T12:30:00-08:00`));
    await app.tapElements("timer-stop");
    await expect(app.getElement("timer-start")).toBeVisible();
  }

  await page.clock.setSystemTime(new Date("2027-02-01T08:00:00-08:00"));
  await app.restartApp();
  await app.tapElements("due-report", "report-send", "confirm-accept");
  const [draft] = await page.evaluate(() => window.doorleaf.mail.drafts);
  expect(draft.body).toContain("Regular pioneer\nShared in the ministry: Yes\nBible studies: 0\nHours: 11\n");
});
