import { expect, test } from "./support/app-page";
import { waitForTiles } from "./support/map-page";

async function addCall(app, name, ...optionIds) {
  await app.tapElements("tab-calls", "new-call-button");
  await app.fillField("call-name-input", name);
  await app.tapElements(...optionIds, "save-button");
}

test("a new call has its priority badge, route icon and map pin", { tag: "@acceptance" }, async ({ app }) => {
  await app.openApp();
  await addCall(app, "Ana Costa", "priority-option-high", "magazine-route-switch");
  await expect(app.getElement("call-row")).toContainText(/Ana Costa.*High/);
  await expect(app.getElement("route-icon")).toBeVisible();
  await app.tapElements("tab-map");
  await waitForTiles(app);
  await expect(app.getElement("map-pin")).toHaveAccessibleName("Ana Costa, High priority");
  await expect(app.getElement("map-pin")).toBeInViewport();
});

test("the High filter shows one of three calls", { tag: "@acceptance" }, async ({ app }) => {
  await app.openApp();
  await addCall(app, "Ana", "priority-option-high");
  await addCall(app, "Ben");
  await addCall(app, "Cleo", "priority-option-low");
  await expect(app.getElement("call-row")).toHaveCount(3);
  await app.tapElements("priority-filter-high");
  await expect(app.getElement("call-row")).toHaveText([/Ana/]);
});

test("a custom book appears in the placement picker under Books", { tag: "@acceptance" }, async ({ app }) => {
  await app.openApp();
  await app.tapElements("tab-settings", "library-link", "new-publication-button");
  await app.fillField("publication-title-input", "Sample Study Guide");
  await app.tapElements("sheet-save", "back-button");
  await addCall(app, "Ana");
  await app.tapElements("call-row", "add-visit-button", "add-placement-button");
  await expect(app.getElement("placement-picker")).toContainText(/Books.*Sample Study Guide.*Brochures/);
});

test("a due visit is recorded in two taps from Calendar", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await expect(app.getElement("day-summary")).toContainText("1 return visit");
  await app.getElement("agenda-main-button").nth(1).tap();
  await app.tapElements("save-button");
  await expect(app.getElement("day-summary")).toContainText("2 return visits");
});

test("a call is deleted from its swipe actions", async ({ app }) => {
  await app.openApp();
  await addCall(app, "Ana");
  await app.swipeElement("call-row", -220);
  await app.tapElements("call-action-delete");
  await expect(app.getText("No calls yet. Tap + to record interest.")).toBeVisible();
});

test("swiping a row closes the row that was open", async ({ app }) => {
  await app.openApp();
  await addCall(app, "Ana");
  await addCall(app, "Benjamin Okafor", "magazine-route-switch");
  await expect(app.getElement("call-row")).toHaveText([/Ana/, /Benjamin/]);
  await app.swipeElement("call-row", -220);
  await expect(app.getElement("call-action-share")).toHaveCount(1);
  await app.swipeElement("route-icon", -220);
  await expect(app.getElement("call-action-share")).toHaveCount(1);
  await app.tapElements("call-action-share");
  await expect(app.getElement("share-call-sheet")).toContainText("Benjamin Okafor");
});

test("the list of 2,000 calls mounts no more rows while a call covers it", async ({ app, page }) => {
  await app.openApp({ seed: "large" });
  await app.tapElements("tab-calls", "call-row", "back-button");
  await expect(app.getElement("call-row").first()).toBeVisible();
  expect(await page.getByTestId("call-row").count()).toBeLessThan(40);
});
