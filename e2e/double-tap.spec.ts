import { expect, test, type AppPage } from "./support/app-page";

const CPU_SLOWDOWN = 4;

async function slowDownCpu({ page }: AppPage) {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setCPUThrottlingRate", { rate: CPU_SLOWDOWN });
}

for (const gapMs of [50, 500]) {
  test(`a double tap ${gapMs} ms apart on a slow phone adds typed timer minutes once`, async ({ app }) => {
    await app.openApp();
    await app.tapElements("timer-add");
    await app.fillField("add-minutes-input", "25");
    await slowDownCpu(app);
    await app.doubleTapElement("add-minutes-submit", gapMs);
    await expect(app.getElement("snackbar")).toBeVisible();
    await app.restartApp();
    await expect(app.getElement("month-minutes")).toHaveText("0:25");
  });
}

test("the second tap does not reach the tab bar under a closed sheet", async ({ app }) => {
  await app.openApp();
  await app.tapElements("add-note-button");
  await app.fillField("note-text-input", "Bring the tablet");
  await app.doubleTapElement("note-save", 450);
  await expect(app.getElement("tab-calendar")).toHaveAttribute("aria-selected", "true");
});

test("two presets 200 ms apart both count", async ({ app }) => {
  await app.openApp();
  await app.tapInQuickSuccession(["day-preset-120", "day-preset-30"], 200);
  await expect(app.getElement("month-minutes")).toHaveText("2:30");
});

test("a stepper takes both taps of a double tap", async ({ app }) => {
  await app.openApp();
  await app.tapElements("edit-day-button");
  await app.doubleTapElement("tract-increment");
  await expect(app.getElement("tract-input")).toHaveValue("2");
});
