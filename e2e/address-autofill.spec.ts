import { test } from "./support/api-server";
import { expect } from "./support/app-page";

const POSITION_AT_3_MILL_ROAD = { lat: 40.87026, lng: -119.06857, accuracyMeters: 8 };

async function openNewCall(app, devServer, { seed = "empty", isOffline = false } = {}) {
  await app.openApp({ seed, api: devServer.url });
  await app.page.evaluate((position) => window.doorleaf.location.setPosition(position), POSITION_AT_3_MILL_ROAD);
  await app.page.evaluate((value) => (window.doorleaf.network.isOffline = value), isOffline);
  await app.tapElements("tab-calls", "new-call-button", "address-lookup-accept");
}

test("a new call is saved with the address at the current position", async ({ app, devServer }) => {
  await openNewCall(app, devServer);
  await expect(app.getElement("call-address-input")).toHaveValue("3 Mill Road, Wrenfield");
  await app.tapElements("save-button");
  await expect(app.getElement("call-row")).toContainText("3 Mill Road, Wrenfield");
});

test("one tap on a suggestion for a misspelled street sets the address and the pin", async ({ app, devServer }) => {
  await openNewCall(app, devServer);
  await app.fillField("call-address-input", "3 High Stret");
  await app.tapElements("address-suggestion");
  await expect(app.getElement("call-address-input")).toHaveValue("3 High Street, Wrenfield");
  await expect(app.getElement("call-coordinates")).toHaveText("40.86653, -119.06882");
});

test("the automatic address follows a moved pin", async ({ app, devServer }) => {
  await openNewCall(app, devServer);
  await expect(app.getElement("call-address-input")).toHaveValue("3 Mill Road, Wrenfield");
  await app.tapElements("edit-pin-button");
  await expect(app.getElement("map-position")).toBeVisible({ timeout: 60_000 });
  await app.getElement("pin-confirm-button").tap({ trial: true });
  await app.swipeElement("pin-sheet", -120);
  await app.tapElements("pin-confirm-button");
  await expect(app.getElement("call-address-input")).toHaveValue(/^(?!3 Mill Road).+, Wrenfield$/);
});

test("the streets of the user's own calls are suggested offline", async ({ app, devServer }) => {
  await openNewCall(app, devServer, { seed: "sample", isOffline: true });
  await app.fillField("call-address-input", "9 Orch");
  await expect(app.getElement("address-suggestion")).toHaveText([/9 Orchard Lane$/]);
});
