import { expect, test } from "./support/app-page";

test("the month, the presets and two agenda rows fit a 390×844 screen with safe areas", async ({ app }) => {
  const session = await app.page.context().newCDPSession(app.page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47, bottom: 34 } });
  await app.openApp({ seed: "sample" });
  await expect(app.getElement("day-cell-2026-12-27")).toBeInViewport({ ratio: 1 });
  await expect(app.getElement("agenda-row").nth(1)).toBeInViewport({ ratio: 1 });
});

test("a long day summary stays on one line while a visit is due", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  const { height } = await app.getElement("day-summary").boundingBox();
  await app.tapElements("agenda-main-button");
  await expect(app.getElement("day-summary")).toContainText("1 study");
  expect(await app.getElement("day-summary").boundingBox()).toMatchObject({ height });
});

test("a weekly study is recorded in one tap and booked again", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("agenda-main-button");
  await expect(app.getElement("snackbar")).toContainText("Thu, Jan 28");
  await app.restartApp();
  await expect(app.getElement("day-summary")).toContainText("1 study");
});
