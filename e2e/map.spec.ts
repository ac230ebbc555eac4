import { expect, test } from "./support/app-page";
import { openMap } from "./support/map-page";

const getTopOffset = async (locator) => (await locator.boundingBox()).y;

test("a pin opens its card, and a tap on the map closes it", async ({ app }) => {
  await openMap(app);
  await app.page.getByRole("button", { name: "Daniel Osei, High priority" }).tap();
  await expect(app.getElement("pin-card")).toContainText("22 Orchard Lane");
  await app.getElement("tile-map").tap({ position: { x: 380, y: 90 } });
  await expect(app.getElement("pin-card")).toBeHidden();
});

test("the list is dragged up over the map", async ({ app }) => {
  await openMap(app);
  await app.swipeElement("nearby-header", 0, -350);
  await expect.poll(() => getTopOffset(app.getElement("nearby-header"))).toBeLessThan(100);
});

test("the list keeps its height under another screen", async ({ app }) => {
  await openMap(app);
  await app.tapElements("route-button");
  await expect(app.getElement("nearby-header")).toBeHidden();
  await app.tapElements("back-button");
  await expect(app.getElement("map-call-row").nth(1)).toBeInViewport();
});

test("dragging the map in the Call Editor moves the pin", async ({ app }) => {
  await openMap(app);
  await app.tapElements("tab-calls", "new-call-button");
  await expect(app.getElement("call-coordinates")).toHaveText("40.87000, -119.07000");
  await app.tapElements("edit-pin-button");
  await app.getElement("pin-confirm-button").tap({ trial: true });
  await app.swipeElement("pin-sheet", 0, 200);
  await app.tapElements("pin-confirm-button");
  await expect(app.getElement("call-coordinates")).toHaveText(/^40\.871\d\d, -119\.070\d\d$/);
});

test("the due calls are handed to the navigation app", async ({ app }) => {
  await openMap(app);
  await app.tapElements("route-button", "route-scope-due", "start-route-button");
  await expect(app.getElement("map-stop")).toHaveCount(3);
  expect(await app.page.evaluate(() => window.doorleaf.linking.openedUrls)).toEqual([
    expect.stringMatching(/destination=[-\d.,]+&waypoints=[-\d.,]+%7C[-\d.,]+&travelmode=driving$/),
  ]);
});

test("the list of 2,000 calls mounts only the rows near the view", async ({ app }) => {
  await openMap(app, { seed: "large" });
  await expect(app.getElement("map-call-row").first()).toBeInViewport();
  expect(await app.getElement("map-call-row").count()).toBeLessThan(40);
});
