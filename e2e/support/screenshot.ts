import { AxeBuilder } from "@axe-core/playwright";

import { expect, test, type AppPage } from "./app-page";

const LAYOUT_DELAY_MS = 200;

/** Scales every text as a phone's font size setting does, honouring `allowFontScaling`. */
function applyFontScale(fontScale: number) {
  function getTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    const props = {};
    for (let fiber = element[fiberKey]?.return; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      Object.assign(props, fiber.memoizedProps);
    }
    return props;
  }
  const elements = [...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, input, textarea")];
  const unscaledElements = elements.filter((element) => element.dataset.scaledFontSize !== element.style.fontSize);
  const metrics = unscaledElements.map((element) => ({
    element,
    fontSize: getComputedStyle(element).fontSize,
    lineHeight: getComputedStyle(element).lineHeight,
  }));
  for (const { element, fontSize, lineHeight } of metrics) {
    const { allowFontScaling = true } = getTextProps(element);
    const scale = allowFontScaling ? fontScale : 1;

    element.style.fontSize = `${Number.parseFloat(fontSize) * scale}px`;
    element.dataset.scaledFontSize = element.style.fontSize;
    if (lineHeight !== "normal") element.style.lineHeight = `${Number.parseFloat(lineHeight) * scale}px`;
  }
}

async function assertAccessible({ page }: AppPage, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
    );
  expect.soft(seriousViolations, `axe violations on ${screenName}`).toEqual([]);
}

/**
 * Writes `dist/screenshots/<variant>/<screenName>.png`, and runs axe in the light and dark variants.
 * With `height`, the viewport is extended for the capture so that it shows a whole scrolling screen.
 */
export async function captureScreen(app: AppPage, screenName: string, { height }: { height?: number } = {}) {
  const { page, fontScale } = app;
  const variant = test.info().project.name.replace("screenshots-", "");
  const viewport = page.viewportSize();
  if (height) await page.setViewportSize({ ...viewport, height: height * fontScale });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (fontScale !== 1) {
    await page.evaluate(applyFontScale, fontScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
  await page.screenshot({ path: `dist/screenshots/${variant}/${screenName}.png` });
  if (variant === "light" || variant === "dark") await assertAccessible(app, screenName);
  if (height) await page.setViewportSize(viewport);
}
