import { test } from "../support/api-server";
import { expect } from "../support/app-page";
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
  await expect(app.getElement("call-row")).toHaveCount(0);
  await captureScreen(app, "calls-no-match");
  await app.fillField("call-search-input", "");
  await expect(app.getElement("call-row")).toHaveCount(4);
  await app.page.evaluate(() => (window.doorleaf.location.permission.status = "blocked"));
  await app.tapElements("clear-filter-button", "sort-button", "option-distance");
  await expect(app.getElement("location-banner")).toBeVisible();
  await captureScreen(app, "calls-distance-unknown");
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
  await app.tapElements("save-button", "visit-row");
  await captureScreen(app, "visit-edit", { height: 1000 });
  await app.tapElements("add-placement-button");
  await app.fillField("picker-search", "zebra");
  await captureScreen(app, "visit-placement-no-match");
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
  await app.tapElements("save-button", "pin-question-yes");
  await captureScreen(app, "calls-long-text");
  await app.tapElements("call-row");
  await captureScreen(app, "call-long-text");
});

test("address autofill", async ({ app, devServer }) => {
  await app.openApp({ seed: "sample", api: devServer.url });
  await app.tapElements("tab-calls", "new-call-button", "address-lookup-accept");
  await expect(app.getElement("call-address-input")).toHaveValue(/Wrenfield/);
  await captureScreen(app, "call-address-filled");
  await app.fillField("call-address-input", "2 Orch");
  await expect(app.getElement("address-suggestion").last()).toContainText("Wrenfield");
  await captureScreen(app, "call-address-suggestions");
  await app.page.evaluate(() => (window.doorleaf.network.isOffline = true));
  await app.fillField("call-address-input", "Orchard");
  await expect(app.getElement("address-suggestion")).toHaveCount(2);
  await captureScreen(app, "call-address-offline");
});

/** Each state takes precedence over those before it, so they are applied cumulatively. */
const LOCATION_STATES = {
  approximate: () => window.doorleaf.location.setPosition({ lat: 40.87, lng: -119.07, accuracyMeters: 2000 }),
  denied: () => void Object.assign(window.doorleaf.location.permission, { status: "denied", promptResponse: "denied" }),
  blocked: () => (window.doorleaf.location.permission.status = "blocked"),
  "services-off": () => (window.doorleaf.location.areServicesEnabled = false),
};

test("new call without a precise position", async ({ app }) => {
  await app.openApp();
  await app.tapElements("tab-calls");
  for (const [stateName, arrangeState] of Object.entries(LOCATION_STATES)) {
    await app.page.evaluate(arrangeState);
    await app.tapElements("new-call-button");
    await captureScreen(app, `call-location-${stateName}`);
    await app.tapElements("cancel-button");
  }
});

test("new call without a position fix", async ({ app }) => {
  await app.openApp();
  await app.page.evaluate(() => window.doorleaf.location.setPosition(null));
  await app.tapElements("tab-calls", "new-call-button", "save-button");
  await captureScreen(app, "call-location-pending");
  await app.page.clock.fastForward(10_000);
  await expect(app.getElement("location-banner")).toBeVisible();
  await captureScreen(app, "call-location-timeout");
});
