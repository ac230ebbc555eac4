import { expect, test } from "./support/app-page";

test(
  "a fresh install shows the current month, blank cells and zero totals",
  { tag: "@acceptance" },
  async ({ app }) => {
    await app.openApp();
    await expect(app.getElement("month-label")).toHaveText("January 2027");
    await expect(app.page.getByTestId(/^day-cell-/)).toHaveText(Array(42).fill(/^\d{1,2}$/));
    await expect(app.getElement("month-summary")).toHaveText("0:00Hours0Placements0Videos0Return visits0Studies");
  },
);

test("a double tap on the label returns to the current month", { tag: "@acceptance" }, async ({ app }) => {
  await app.openApp();
  await app.tapElements("next-month", "next-month");
  await expect(app.getElement("month-label")).toHaveText("March 2027");
  await app.doubleTapElement("month-label");
  await expect(app.getElement("month-label")).toHaveText("January 2027");
});

test("an edited day shows in its cell and in the month strip", { tag: "@acceptance" }, async ({ app }) => {
  await app.openApp();
  await app.doubleTapElement("day-cell-2027-01-05");
  await app.fillField("hours-input", "2");
  await app.fillField("minutes-input", "30");
  await app.tapElements("tract-increment", "save-button");
  await expect(app.getElement("day-cell-2027-01-05")).toContainText("2:30");
  await expect(app.getElement("month-summary")).toContainText("2:30Hours1Placements");
});

test("a confirmed shake zeroes the day and keeps its note", { tag: "@acceptance" }, async ({ app }) => {
  await app.openApp();
  await app.tapElements(
    "day-cell-2027-01-05",
    "edit-day-button",
    "editor-preset-120",
    "tract-increment",
    "add-draft-note-button",
  );
  await app.fillField("note-text-input", "Bring the large-print brochure");
  await app.tapElements("note-save", "save-button", "edit-day-button");
  await expect(app.getElement("tract-input")).toHaveValue("1");

  await app.page.evaluate(() => window.doorleaf.accelerometer.simulateShake());
  await expect(app.getText("Clear all activities for this day?")).toBeVisible();
  await app.tapElements("confirm-accept");
  await expect(app.getElement("tract-input")).toHaveValue("0");
  await expect(app.getElement("sticky-note")).toHaveText("Bring the large-print brochure");
  await app.restartApp();
  await expect(app.getElement("month-summary")).toContainText("0:00Hours0Placements");
});

test("the timer survives a restart", { tag: "@acceptance" }, async ({ app }) => {
  await app.openApp();
  await app.tapElements("timer-start");
  await expect(app.getElement("timer-stop")).toBeVisible();
  await app.page.clock.fastForward("02:00");
  await app.restartApp();
  await app.tapElements("timer-stop");
  await expect(app.getElement("day-summary")).toHaveText("0:02");
});

test("a month of logged time has the right total after a restart", async ({ app }) => {
  await app.openApp();
  for (const day of ["02", "05", "09", "12", "16", "19"])
    await app.tapElements(`day-cell-2027-01-${day}`, "day-preset-90");
  await expect(app.getElement("month-minutes")).toHaveText("9:00");
  await app.restartApp();
  await expect(app.getElement("month-minutes")).toHaveText("9:00");
});

test("Undo reverses a time preset", async ({ app }) => {
  await app.openApp();
  await app.tapElements("day-preset-120");
  await expect(app.getElement("month-minutes")).toHaveText("2:00");
  await app.tapElements("undo-button");
  await expect(app.getElement("month-minutes")).toHaveText("0:00");
});

for (const [deltaX, expectedLabel] of [
  [-220, "February 2027"],
  [220, "December 2026"],
]) {
  test(`a swipe of ${deltaX} px shows ${expectedLabel}`, async ({ app }) => {
    await app.openApp();
    await app.swipeElement("month-grid", deltaX);
    await expect(app.getElement("month-label")).toHaveText(expectedLabel);
  });
}

test("the grid has 42 cells in every commit of a month change", async ({ app }) => {
  await app.openApp();
  const cellCounts = await app.getElement("month-grid").evaluateHandle((grid) => {
    const counts = new Set();
    const observer = new MutationObserver(() => counts.add(grid.querySelectorAll("[data-testid^=day-cell-]").length));
    observer.observe(grid, { childList: true, subtree: true });
    return counts;
  });
  await app.tapElements("next-month");
  await expect(app.getElement("day-cell-2027-02-20")).toBeVisible();
  expect(await cellCounts.evaluate((counts) => [...counts])).toEqual([42]);
});

test("a reminder fires and a tap on it opens its day", async ({ app }) => {
  await app.openApp();
  await app.tapElements("add-note-button");
  await app.fillField("note-text-input", "Night shift call");
  await app.fillField("note-date-input", "2027-01-22");
  await app.tapElements("note-add-time");
  await app.fillField("note-time-input", "00:10");
  await app.tapElements("note-remind", "note-save");
  await app.page.waitForFunction(() => window.doorleaf.notifications.pending.size === 1);
  await app.page.clock.setSystemTime(new Date("2027-01-21T23:40:00-08:00"));
  await app.tapElements("system-notification");
  await expect(app.getElement("sticky-note")).toContainText("Night shift call");
});

test("the first launch shows the presets and the whole welcome card", async ({ app }) => {
  await app.openApp();
  await expect(app.getElement("day-preset-120")).toBeInViewport({ ratio: 1 });
  await expect(app.getElement("welcome-card")).toBeInViewport({ ratio: 1 });
});

test.describe("on a small phone", () => {
  test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: "reduce" } });

  test("a tap on a day scrolls its time presets into view", async ({ app }) => {
    await app.openApp();
    await app.tapElements("day-cell-2027-01-05");
    await expect(app.getElement("day-preset-120")).toBeInViewport({ ratio: 1 });
  });

  test("a tap on a reminder scrolls its note into view", async ({ app }) => {
    await app.openApp({ seed: "sample" });
    await app.page.evaluate(() => window.doorleaf.notifications.tapNotification("2027-01-21"));
    await expect(app.getElement("sticky-note")).toBeInViewport({ ratio: 0.75 });
  });

  test("the month arrows keep their position when the Today button appears", async ({ app }) => {
    await app.openApp();
    const expectedBox = await app.getElement("previous-month").boundingBox();
    await app.tapElements("previous-month");
    await expect(app.getElement("today-button")).toBeVisible();
    expect(await app.getElement("previous-month").boundingBox()).toEqual(expectedBox);
  });
});
