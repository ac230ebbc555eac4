import type { Coordinates } from "@/schemas/call";

import { expect, type AppPage } from "./app-page";

const EXTRACTION_TIMEOUT_MS = 60_000;

export function waitForTiles(app: AppPage) {
  return expect(app.getElement("tile-map")).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
}

/** Opens the Map tab and waits for the extraction of its tiles. `arrangeAdapters` runs in the page before that. */
export async function openMap(app: AppPage, parameters = {}, arrangeAdapters: () => unknown = () => {}) {
  await app.openApp({ seed: "sample", ...parameters });
  await app.page.evaluate(arrangeAdapters);
  await app.tapElements("tab-map");
  await waitForTiles(app);
  await expect(app.page.getByTestId(/^(nearby-header|map-empty)$/)).toBeInViewport();
}

export async function saveCallAt(app: AppPage, name: string, coordinates: Coordinates) {
  await setPosition(app, coordinates);
  await app.tapElements("tab-calls", "new-call-button");
  await app.fillField("call-name-input", name);
  await expect(app.getElement("call-coordinates")).toBeVisible();
  await app.tapElements("save-button");
}

export function setPosition(app: AppPage, coordinates: Coordinates) {
  return app.page.evaluate((position) => window.doorleaf.location.setPosition(position), {
    ...coordinates,
    accuracyMeters: 8,
  });
}

export async function addRegionFile(app: AppPage, content: Uint8Array) {
  await app.chooseFile("add-region-button", "region.pmtiles", content);
}
