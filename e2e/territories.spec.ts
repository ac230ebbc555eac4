import { test } from "./support/api-server";
import { expect } from "./support/app-page";

async function openNewStreet(app, parameters = {}) {
  await app.openApp(parameters);
  await app.tapElements("tab-calls", "territories-tab", "new-territory-button");
  await app.fillField("territory-name-input", "14");
  await app.tapElements("sheet-save", "add-street-button");
}

test("a street typed offline takes one tap a door, and continues after a restart", async ({ app }) => {
  await openNewStreet(app);
  await app.page.evaluate(() => (window.doorleaf.network.isOffline = true));
  await app.fillField("street-name-input", "Mill Road");
  await app.fillField("door-first-input", "1");
  await app.fillField("door-last-input", "23");
  await app.tapElements("door-side-odd", "save-button", "door-not-at-home-button", "door-spoke-button");
  await app.doubleTapElement("door-not-at-home-button", 150);
  await expect(app.getElement("current-door")).toHaveText("7 Mill Road");
  await app.restartApp();
  await app.tapElements("tab-calls", "territories-tab", "territory-row", "street-row");
  await expect(app.getElement("current-door")).toHaveText("7 Mill Road");
});

test("the street I am on gives real houses, whose pins reach a new call", async ({ app, devServer }) => {
  await openNewStreet(app, { api: devServer.url });
  await app.page.evaluate(() =>
    window.doorleaf.location.setPosition({ lat: 40.87026, lng: -119.06857, accuracyMeters: 8 }),
  );
  await app.tapElements("street-lookup-switch", "street-here-button");
  await app.fillField("door-first-input", "3");
  await expect(app.getElement("new-doors")).toContainText("1 new door: 3");
  await app.tapElements("save-button", "door-interested-button");
  await expect(app.getElement("call-address-input")).toHaveValue("3 Mill Road, Wrenfield");
  await expect(app.getElement("call-coordinates")).toContainText("40.870");
});
