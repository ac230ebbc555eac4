import { defineConfig, type PlaywrightTestOptions } from "@playwright/test";

import { findChromium } from "./scripts/find-chromium";

const STATIC_PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
/** The address of a preview that is already running, such as that of `npm run dev`. By default `dist/preview` is served. */
const runningPreviewUrl = process.env.PREVIEW_URL;

const NARROW_VIEWPORT = { width: 320, height: 568 };
/** The heights of the status bar and the home indicator on a phone of each viewport's size. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const NARROW_SAFE_AREA_INSETS = { top: 20, bottom: 0 };
const SCREENSHOT_VARIANTS: Record<string, Partial<PlaywrightTestOptions> & { fontScale?: number }> = {
  light: {},
  dark: { colorScheme: "dark" },
  narrow: { viewport: NARROW_VIEWPORT },
  "large-text": { fontScale: 2 },
  french: { locale: "fr-FR", viewport: NARROW_VIEWPORT },
  german: { locale: "de-DE", viewport: NARROW_VIEWPORT },
  italian: { locale: "it-IT", viewport: NARROW_VIEWPORT },
  portuguese: { locale: "pt-BR", viewport: NARROW_VIEWPORT },
  spanish: { locale: "es-ES", viewport: NARROW_VIEWPORT },
};

export default defineConfig({
  outputDir: "dist/test-results",
  fullyParallel: true,
  forbidOnly: true,
  workers: "100%",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${STATIC_PREVIEW_PORT}`,
    // The headless shell rounds glyph positions unless hinting is off. A phone does not.
    launchOptions: { executablePath: findChromium(), args: ["--font-render-hinting=none"] },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/Los_Angeles",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, { fontScale, ...options }]) => ({
      name: `screenshots-${variant}`,
      testDir: "e2e/screenshots",
      metadata: { fontScale, safeAreaInsets: options.viewport ? NARROW_SAFE_AREA_INSETS : SAFE_AREA_INSETS },
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" as const }, ...options },
    })),
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `sirv dist/preview --quiet --host 127.0.0.1 --port ${STATIC_PREVIEW_PORT}`,
        port: STATIC_PREVIEW_PORT,
      },
});
