import { setTimeout as delay } from "node:timers/promises";

import { expect, test as baseTest, type Locator, type Page } from "@playwright/test";

/** 9:41 in the configured time zone, on Thursday, 21 January 2027 or on `TEST_DAY_OF_MONTH` of that month. */
const DEFAULT_NOW = `2027-01-${(process.env.TEST_DAY_OF_MONTH ?? "21").padStart(2, "0")}T09:41:00-08:00`;
const DOUBLE_TAP_GAP_MS = 100;
const SWIPE_STEP_COUNT = 8;
const SWIPE_RELEASE_DELAY_MS = 150;
/** React Navigation puts an unfocused tab behind the focused one, where Playwright still counts it as visible. */
const OUTSIDE_UNFOCUSED_TABS_SELECTOR = ':not([style*="z-index: -1"] *)';

/** Drives the preview by test id, with touch input. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly fontScale = 1,
  ) {}

  async openApp({ seed = "empty", now = DEFAULT_NOW, ...parameters }: Record<string, string> = {}) {
    await this.page.clock.setSystemTime(new Date(now));
    await this.page.goto(`/?${new URLSearchParams({ seed, fontScale: String(this.fontScale), ...parameters })}`);
    await this.waitForLaunch();
  }

  /** Ends the page's process and starts the app again on the same storage. */
  async restartApp() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  async waitForLaunch() {
    await expect(this.page.getByTestId(/^(calendar-screen|load-failure)$/)).toBeAttached({ timeout: 60_000 });
  }

  /** Returns the visible elements with `testId`. */
  getElement(testId: string) {
    return this.filterVisible(this.page.getByTestId(testId));
  }

  getText(text: string | RegExp) {
    return this.filterVisible(this.page.getByText(text));
  }

  /** Taps the first visible element of each test id, in order. */
  async tapElements(...testIds: string[]) {
    for (const testId of testIds) await this.getElement(testId).first().tap();
  }

  fillField(testId: string, text: string) {
    return this.getElement(testId).fill(text);
  }

  /** Taps `testId` and answers the file picker that it opens. */
  async chooseFile(testId: string, name: string, content: string | Uint8Array) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent("filechooser"), this.tapElements(testId)]);
    await fileChooser.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
  }

  doubleTapElement(testId: string, gapMs = DOUBLE_TAP_GAP_MS) {
    return this.tapInQuickSuccession([testId, testId], gapMs);
  }

  /** Taps where each element is now, `gapMs` apart, without waiting for the page to handle a tap. */
  async tapInQuickSuccession(testIds: string[], gapMs: number) {
    const touches = [];
    for (const testId of testIds) touches.push(await this.prepareTouch(testId));
    const { session } = touches[0];
    const acknowledgements = [];
    for (const [index, { center }] of touches.entries()) {
      if (index > 0) await delay(gapMs);
      acknowledgements.push(
        session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [center] }),
        session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
      );
    }
    await Promise.all(acknowledgements);
  }

  /** Holds a finger on `testId` until a sheet opens. */
  async longPressElement(testId: string) {
    const { session, center } = await this.prepareTouch(testId);
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [center] });
    await expect(this.page.getByRole("dialog")).toBeVisible();
    await session.send("Input.dispatchTouchEvent", { type: "touchCancel", touchPoints: [] });
  }

  /** Drags a finger across the centre of `testId`. */
  async swipeElement(testId: string, deltaX: number, deltaY = 0) {
    const { session, center } = await this.prepareTouch(testId);
    const getTouchPoints = (fraction: number) => [
      { x: center.x + deltaX * (fraction - 0.5), y: center.y + deltaY * fraction },
    ];
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getTouchPoints(0) });
    for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
      await session.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints: getTouchPoints(step / SWIPE_STEP_COUNT),
      });
    }
    // A finger that leaves while moving starts a fling, and Chromium uses the next tap only to stop it.
    await this.page.waitForTimeout(SWIPE_RELEASE_DELAY_MS);
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  private filterVisible(locator: Locator) {
    return locator.and(this.page.locator(OUTSIDE_UNFOCUSED_TABS_SELECTOR)).filter({ visible: true });
  }

  private async prepareTouch(testId: string) {
    const element = this.getElement(testId).first();
    await this.page.getByTestId("tap-shield").waitFor({ state: "detached" });
    await element.scrollIntoViewIfNeeded();
    const box = await element.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    return { session, center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
  }
}

/** A test with an `app` fixture, which fails on any uncaught error in the page. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, runTest, { project }) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    if (project.metadata.safeAreaInsets) {
      const session = await page.context().newCDPSession(page);
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets: project.metadata.safeAreaInsets });
    }
    await runTest(new AppPage(page, project.metadata.fontScale));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
