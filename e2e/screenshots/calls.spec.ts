import { expect, test } from "../support/app-page";
import { captureScreen } from "../support/screenshot";

test("call list", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("tab-calls");
  await captureScreen(app, "calls");
  await app.longPressElement("call-row");
  await captureScreen(app, "calls-actions");
  await app.tapElements("sheet-close", "sort-button");
  await captureScreen(app, "calls-sort");
  await app.tapElements("option-distance", "priority-filter-high");
  await expect(app.getElement("call-row")).toHaveCount(4);
  await app.swipeElement("call-row", -200);
  await captureScreen(app, "calls-filtered-swiped");
  await app.fillField("call-search-input", "zebra");
  await captureScreen(app, "calls-no-match");
});

test("call and visit", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("tab-calls");
  await app.getElement("call-row").filter({ hasText: "Nadia" }).tap();
  await captureScreen(app, "call");
  await app.tapElements("next-visit");
  await captureScreen(app, "call-reschedule");
  await app.tapElements("sheet-close", "edit-call-button");
  await captureScreen(app, "call-edit");
  await app.tapElements("cancel-button", "add-visit-button", "add-placement-button", "placement-book-bible");
  await captureScreen(app, "visit-placement-picker");
  await app.tapElements("picker-done", "next-visit-weeks-1");
  await captureScreen(app, "visit", { height: 1000 });
});

test("first call", async ({ app }) => {
  await app.openApp();
  await app.tapElements("tab-calls");
  await captureScreen(app, "calls-empty");
  await app.tapElements("new-call-button");
  await captureScreen(app, "call-new", { height: 1100 });
  await app.fillField(
    "call-name-input",
    "The retired schoolteacher in the yellow house behind the bakery, and her brother",
  );
  await app.fillField(
    "call-address-input",
    "Apartment 14B, The Old Granary, 1280 North Station Terrace, second entrance",
  );
  await app.tapElements("save-button");
  await captureScreen(app, "calls-long-text");
  await app.tapElements("call-row");
  await captureScreen(app, "call-long-text");
});

const LOCATION_STATES = {
  denied: () => (window.doorleaf.location.permission.promptResponse = "denied"),
  blocked: () => (window.doorleaf.location.permission.status = "blocked"),
  "services-off": () => (window.doorleaf.location.areServicesEnabled = false),
  approximate: () => window.doorleaf.location.setPosition({ lat: 40.87, lng: -119.07, accuracyMeters: 2000 }),
};

for (const [stateName, arrangeState] of Object.entries(LOCATION_STATES)) {
  test(`new call with location ${stateName}`, async ({ app }) => {
    await app.openApp();
    await app.page.evaluate(arrangeState);
    await app.tapElements("tab-calls", "new-call-button");
    await captureScreen(app, `call-location-${stateName}`);
  });
}

test("new call without a position fix", async ({ app }) => {
  await app.openApp();
  await app.page.evaluate(() => window.doorleaf.location.setPosition(null));
  await app.tapElements("tab-calls", "new-call-button", "save-button");
  await captureScreen(app, "call-location-pending");
  await app.page.clock.fastForward(10_000);
  await expect(app.getElement("location-banner")).toBeVisible();
  await captureScreen(app, "call-location-timeout");
});
