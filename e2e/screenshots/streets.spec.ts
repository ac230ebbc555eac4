import { SAMPLE_TOWN_CENTER } from "@/dev/sample-data/sample-town";

import { test } from "../support/api-server";
import { expect } from "../support/app-page";
import { openMap, saveCallAt } from "../support/map-page";
import { captureScreen } from "../support/screenshot";

const { lat, lng } = SAMPLE_TOWN_CENTER;

test("getting the streets", async ({ app, devServer }) => {
  await openMap(app, { seed: "empty", api: devServer.url });
  await captureScreen(app, "streets-first-use");
  await saveCallAt(app, "Marta Blum", { lat: lat + 0.002, lng: lng - 0.002 });
  await saveCallAt(app, "Ines Carrasco", { lat, lng });
  await app.tapElements("tab-map");
  await expect(app.getElement("snackbar")).toBeHidden();
  await captureScreen(app, "streets-offer");

  await app.page.evaluate(() => (window.doorleaf.network.isOffline = true));
  await app.tapElements("get-streets-button");
  await expect(app.getElement("streets-failure")).toBeVisible();
  await captureScreen(app, "streets-offline");
  await app.tapElements("route-button");
  await captureScreen(app, "streets-route");

  await app.page.evaluate(() => (window.doorleaf.network.isOffline = false));
  await app.page.route("**/map/areas/**", () => {}, { times: 1 });
  await app.tapElements("back-button", "get-streets-button");
  await captureScreen(app, "streets-progress");
  await app.tapElements("cancel-streets-button", "get-streets-button");
  await expect(app.getElement("snackbar")).toBeVisible({ timeout: 60_000 });
  await captureScreen(app, "streets-saved");
  await app.tapElements("tab-settings", "map-regions-link");
  await captureScreen(app, "streets-settings");
});

test("the pin question", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.tapElements("tab-calls", "call-row", "edit-call-button");
  await app.fillField("call-address-input", "41 Orchard Lane");
  await app.getElement("call-address-input").press("Enter");
  await captureScreen(app, "pin-unconfirmed");
  await app.tapElements("save-button");
  await expect(app.getElement("pin-question")).toBeVisible();
  await captureScreen(app, "pin-question");
  await app.tapElements("pin-question-map");
  await expect(app.getElement("tile-map")).toBeVisible({ timeout: 60_000 });
  await captureScreen(app, "pin-editor");
});

test("a started route", async ({ app }) => {
  await openMap(app);
  await app.tapElements("route-button", "start-route-button");
  await captureScreen(app, "route-started", { height: 1100 });
});
