import { expect, test, type AppPage } from "./support/app-page";
import { submitFigure } from "./support/reports";

async function tapChartBar({ page }: AppPage, barIndex: number) {
  const box = await page.getByTestId(new RegExp(`^bar-chart-bar.hours.${barIndex}$`)).boundingBox();
  await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
}

test("a Month edit from 10:00 to 12:00 adds 2 hours to the chosen day", { tag: "@acceptance" }, async ({ app }) => {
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

test("September entered as 52:00, then 2:00 logged on the 5th, is 54:00 with one day filled", async ({ app }) => {
  await app.openApp({ now: "2026-10-15T09:00:00-07:00" });
  await app.tapElements("tab-reports", "report-period-previous");
  await submitFigure(app, "report-hours", "52:00");
  await app.tapElements("edit-day-none", "tab-calendar", "previous-month", "day-cell-2026-09-05", "day-preset-120");
  await expect(app.getElement("month-minutes")).toHaveText("54:00");
  await expect(app.getElement("day-cell-2026-09-06")).toHaveText("6");
});

test("a tap on a bar opens its month, then its day", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("tab-reports", "report-unit-year");
  await tapChartBar(app, 1);
  await expect(app.getElement("report-period-label")).toHaveText("October 2026");
  await tapChartBar(app, 13);
  await expect(app.getElement("report-period-label")).toHaveText("Wed, Oct 14, 2026");
});

test("a publisher with an empty February ticks and sends, and March then takes two taps", async ({ app, page }) => {
  await app.openApp({ now: "2027-02-10T09:00:00-08:00" });
  await app.tapElements("welcome-publisher");
  await app.fillField("publisher-name-input", "Ruth Abara");
  await app.tapElements("sheet-save");
  await expect(app.getElement("month-shared")).toBeVisible();

  await page.clock.setSystemTime(new Date("2027-03-01T09:00:00-08:00"));
  await app.restartApp();
  await app.tapElements("report-card-shared", "report-card-send", "report-channel-text");
  await app.fillField("recipient-phone-input", "555 0142");
  await app.tapElements("sheet-save", "confirm-accept");
  await expect(page.getByTestId("report-card")).toHaveCount(0);

  await page.clock.setSystemTime(new Date("2027-04-01T09:00:00-07:00"));
  await app.restartApp();
  await app.tapElements("report-card-shared", "report-card-send");
  await expect
    .poll(() => page.evaluate(() => window.doorleaf.textMessages.drafts))
    .toEqual([
      {
        recipients: ["555 0142"],
        body: "Field service report: March 2027\nName: Ruth Abara\n\nShared in the ministry: Yes\nBible studies: 0",
      },
    ]);
});

test("a week planned from the goal bar shows where the month leads", async ({ app }) => {
  await app.openApp();
  await app.tapElements("welcome-goal", "sheet-save", "month-goal-link");
  await app.tapElements("week-plan-6-increment", "week-plan-6-increment", "back-button");
  await expect(app.getElement("month-forecast")).toHaveText("Plan reaches 2:00");
});

test("a planned day keeps the five usual presets on the line of the plan's preset", async ({ app }) => {
  await app.openApp({ seed: "sample", now: "2027-01-21T09:00:00-08:00" });
  const getTop = async (testId: string) => (await app.getElement(testId).boundingBox()).y;
  const planTop = await getTop("day-preset-plan");
  expect([await getTop("day-preset-90"), await getTop("day-preset-180")]).toEqual([planTop, planTop]);
});

test("the welcome card is in the first view of a 320×568 screen", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp();
  await expect(app.getElement("welcome-card")).toBeInViewport({ ratio: 1 });
});

test("a pioneer who starts in January submits her hours with the minutes carried from 2026", async ({ app, page }) => {
  await app.openApp({ now: "2027-01-24T19:00:00-08:00" });
  await app.tapElements("welcome-goal");
  await app.fillField("publisher-name-input", "Ruth Abara");
  const monthTotals = { "2026-09": "52", "2026-10": "48:30", "2026-11": "50", "2026-12": "51:15" };
  for (const [month, total] of Object.entries(monthTotals)) await app.fillField(`month-total-${month}-minutes`, total);
  await app.tapElements("sheet-save", "day-preset-90");
  await expect(app.getElement("month-minutes")).toHaveText("1:30");

  await page.clock.setSystemTime(new Date("2027-02-01T08:00:00-08:00"));
  await app.restartApp();
  await expect(app.getElement("report-card-hours")).toHaveText("2");
  await app.tapElements("report-card-send", "sheet-save", "confirm-accept");
  const [draft] = await page.evaluate(() => window.doorleaf.mail.drafts);
  expect(draft.body).toMatch(/Regular pioneer\nShared in the ministry: Yes\nBible studies: 0\nHours: 2$/);
});
