import { createPackBytes } from "@/__tests__/support/pack-bytes";

import { expect, test } from "../support/app-page";
import { addRegionFile, openMap } from "../support/map-page";
import { captureScreen } from "../support/screenshot";

test("map, list and card", async ({ app }) => {
  await openMap(app);
  await captureScreen(app, "map");
  await app.tapElements("nearby-header");
  await expect(async () => {
    await app.getElement("nearby-list").evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(app.getElement("unpinned-call-row")).toBeInViewport({ ratio: 0.9, timeout: 500 });
  }).toPass();
  await captureScreen(app, "map-list");
  await app.tapElements("unpinned-call-row");
  await captureScreen(app, "map-set-pin");
  await app.tapElements("sheet-close", "map-mode-highOnly", "map-call-row");
  await captureScreen(app, "map-card");
});

test("route", async ({ app }) => {
  await openMap(app);
  await app.tapElements("route-button");
  await captureScreen(app, "route");
  await app.tapElements("route-scope-due", "travel-mode-walking");
  await captureScreen(app, "route-due", { height: 1100 });
  await app.tapElements("route-scope-chosen");
  await captureScreen(app, "route-choose");
});

test("map without calls, then with two at one position", async ({ app }) => {
  await openMap(app, { seed: "empty" });
  await captureScreen(app, "map-empty");
  await app.tapElements("tab-calls");
  for (const name of ["Ana Costa, flat 2", "Ben Ito, flat 5"]) {
    await app.tapElements("new-call-button");
    await app.fillField("call-name-input", name);
    await app.tapElements("save-button");
  }
  await app.tapElements("tab-map", "map-cluster");
  await captureScreen(app, "map-same-position");
});

test("map actions of a call", async ({ app }) => {
  await openMap(app);
  await app.tapElements("tab-calls", "call-row", "call-route-button");
  await captureScreen(app, "route-one-call");
  await app.tapElements("back-button", "locate-on-map-button", "pin-move-button");
  await captureScreen(app, "map-move-pin");
});

test("map with many calls", async ({ app }) => {
  await openMap(app, { seed: "large" });
  await app.tapElements("zoom-out-button", "zoom-out-button");
  await captureScreen(app, "map-clusters");
});

test("map without a position, and outside every region", async ({ app }) => {
  await openMap(app, {}, () => (window.doorleaf.location.permission.status = "blocked"));
  await captureScreen(app, "map-location-denied");
  await app.page.evaluate(() => {
    window.doorleaf.location.permission.status = "granted";
    window.doorleaf.location.setPosition({ lat: 41.07, lng: -118.77, accuracyMeters: 8 });
    window.doorleaf.lifecycle.enterForeground();
  });
  await expect(app.getElement("coverage-notice")).toBeVisible();
  await captureScreen(app, "map-outside-regions");
});

test("failed and running extraction", async ({ app }) => {
  await app.openApp({ seed: "sample" });
  await app.page.evaluate(() => (window.doorleaf.mapFiles.remainingWriteCount = 0));
  await app.tapElements("tab-map");
  await expect(app.getElement("map-failed")).toBeVisible();
  await captureScreen(app, "map-extraction-failed");

  await app.page.evaluate(() => {
    const { mapFiles } = window.doorleaf;
    const { openPackFile } = mapFiles;
    mapFiles.remainingWriteCount = Infinity;
    // Reads hang after 1,000 files, which holds the progress bar for the capture.
    mapFiles.openPackFile = async (uri) => {
      const file = await openPackFile(uri);
      const readRange = (offset, length) =>
        mapFiles.contentsByPath.size < 1000 ? file.readRange(offset, length) : new Promise(() => {});
      return { ...file, readRange };
    };
  });
  await app.tapElements("map-retry-button");
  await app.page.waitForFunction(() => window.doorleaf.mapFiles.contentsByPath.size >= 1000);
  await captureScreen(app, "map-extraction");
});

test("map without a Maps key", async ({ app }) => {
  await app.openApp({ seed: "sample", mapsKey: "missing" });
  await app.tapElements("tab-map");
  await expect(app.getElement("nearby-header")).toBeInViewport();
  await captureScreen(app, "map-no-key");
  await app.tapElements("route-button");
  await captureScreen(app, "route-no-key");
});

test("map and route without pins", async ({ app }) => {
  await openMap(app, { seed: "empty" });
  await app.tapElements("tab-calls", "new-call-button", "remove-location-button");
  await app.fillField("call-name-input", "Ana Costa");
  await app.tapElements("save-button", "tab-map", "map-mode-highOnly");
  await captureScreen(app, "map-no-match");
  await app.tapElements("route-button");
  await captureScreen(app, "route-empty");
});

test("map regions", async ({ app }) => {
  await app.openApp();
  await app.tapElements("tab-settings", "map-regions-link");
  await addRegionFile(app, new TextEncoder().encode("not a pack"));
  await expect(app.getElement("region-error")).toBeVisible();
  await captureScreen(app, "map-regions-invalid-file");
  await addRegionFile(app, await createPackBytes({ name: "North Valley" }));
  await expect(app.getElement("remove-region-button")).toBeVisible();
  await captureScreen(app, "map-regions");
  await app.tapElements("remove-region-button");
  await captureScreen(app, "map-regions-remove");
});
