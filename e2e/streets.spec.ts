import { test } from "./support/api-server";
import { expect } from "./support/app-page";
import { openMap, waitForTiles } from "./support/map-page";

test("an empty install gets the streets with one tap and has them offline after a restart", async ({
  app,
  devServer,
}) => {
  await openMap(app, { seed: "empty", api: devServer.url });
  await app.tapElements("get-streets-button");
  await expect(app.getElement("snackbar")).toContainText("Streets saved", { timeout: 60_000 });

  await app.restartApp();
  await app.page.evaluate(() => (window.doorleaf.network.isOffline = true));
  await app.tapElements("tab-map");
  await waitForTiles(app);
  await expect(app.getElement("map-attribution")).toContainText("Fictional sample town");
  await expect(app.getElement("scale-bar")).toBeHidden();
});
