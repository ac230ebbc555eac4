import { test } from "../support/app-page";
import { captureScreen } from "../support/screenshot";

test("settings", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("tab-settings");
  await captureScreen(app, "settings");
  await app.tapElements("lead-time-row");
  await captureScreen(app, "settings-lead-time");
});

test("publication library", async ({ app }) => {
  await app.openApp();
  await app.tapElements("tab-settings", "library-link");
  await captureScreen(app, "library");
  await app.tapElements("publication-visibility", "new-publication-button", "sheet-save");
  await captureScreen(app, "library-new-invalid");
  await app.fillField("publication-title-input", "Sample Study Guide");
  await app.tapElements("sheet-save", "publication-actions");
  await captureScreen(app, "library-actions");
  await app.tapElements("sheet-close");
  await app.fillField("library-search", "zebra");
  await captureScreen(app, "library-no-match");
});

test("privacy and about", async ({ app }) => {
  await app.openApp();
  await app.tapElements("tab-settings");
  await captureScreen(app, "settings-whole", { height: 1150 });
  await app.tapElements("privacy-link");
  await captureScreen(app, "privacy");
  await app.tapElements("back-button", "about-link");
  await captureScreen(app, "about");
});
