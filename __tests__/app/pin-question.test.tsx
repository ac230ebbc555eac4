import { screen } from "@testing-library/react-native";
import { create } from "axios";

import { createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { advanceTimers, emitDeviceEvent, fillField, pressElements, renderApp } from "@/__tests__/support/render-app";
import { SAMPLE_TOWN_CENTER } from "@/dev/sample-data/sample-town";

const BUILDING = { label: "7 Orchard Lane, Wrenfield", lat: 40.88, lng: -119.06, isExact: true };
const STREET = { ...BUILDING, isExact: false };

/** Opens a new call. With `places`, address look-up is turned on and answers with them. */
async function openNewCall({ places, arrangeAdapters } = {}) {
  const adapter = async (config) => ({ status: 200, data: { place: null, places }, config });
  const app = await renderApp({ httpClient: create({ adapter }), arrangeAdapters });
  await pressElements("tab-calls", "new-call-button", ...(places ? ["address-lookup-accept"] : []));
  return { ...app.adapters, loadCall: async () => (await app.loadStoredCalls())[0] };
}

async function saveAddress(address, ...testIds) {
  await fillField("call-address-input", address);
  await pressElements(...testIds, "save-button");
}

describe("a new call with a typed address", () => {
  test("has no pin when the user is not there", async () => {
    const { loadCall } = await openNewCall();
    await saveAddress("7 Orchard Lane");
    await pressElements("pin-question-no");
    expect((await loadCall()).lat).toBeUndefined();
  });

  test("is pinned at the position when the user is there", async () => {
    const { loadCall } = await openNewCall();
    await saveAddress("7 Orchard Lane");
    await pressElements("pin-question-yes");
    expect(await loadCall()).toMatchObject(SAMPLE_TOWN_CENTER);
  });

  test("is pinned at the building that look-up finds", async () => {
    const { loadCall } = await openNewCall({ places: [BUILDING] });
    await saveAddress("7 Orchard Lane");
    expect(await loadCall()).toMatchObject({ lat: BUILDING.lat, lng: BUILDING.lng });
  });

  test("does not take a position that arrives after Save", async () => {
    const { location, loadCall } = await openNewCall({ arrangeAdapters: ({ location }) => location.setPosition(null) });
    await saveAddress("7 Orchard Lane");
    await emitDeviceEvent(() => location.setPosition({ lat: 1, lng: 2, accuracyMeters: 5 }));
    expect((await loadCall()).lat).toBeUndefined();
  });

  test("needs no question after Use my location", async () => {
    await openNewCall();
    await saveAddress("7 Orchard Lane", "use-location-button");
    expect(screen.queryByTestId("pin-question")).toBeNull();
  });

  test("needs no question without the location permission", async () => {
    await openNewCall({ arrangeAdapters: ({ location }) => (location.permission.promptResponse = "denied") });
    await saveAddress("7 Orchard Lane");
    expect(screen.queryByTestId("pin-question")).toBeNull();
  });
});

describe("a suggestion that matched only the street", () => {
  test("does not replace the position", async () => {
    await openNewCall({ places: [STREET] });
    await fillField("call-address-input", "7 Orch");
    await pressElements("address-suggestion");
    expect(screen.getByTestId("call-coordinates")).toHaveTextContent("40.87000, -119.07000");
  });

  test("gives an approximate pin when the user is not there", async () => {
    const { loadCall } = await openNewCall({ places: [STREET] });
    await saveAddress("7 Orch", "address-suggestion");
    await pressElements("pin-question-no");
    expect(await loadCall()).toMatchObject({ lat: STREET.lat, isPinApproximate: true });
  });
});

describe("a changed address", () => {
  async function changeAddress(address) {
    const calls = [createCallFixture({ address: "3 Mill Road", lat: 1, lng: 2 })];
    const { loadStoredCalls } = await renderApp({ records: createRecordsFixture({ calls }) });
    await pressElements("tab-calls", "call-row", "edit-call-button");
    await saveAddress(address);
    return async () => (await loadStoredCalls())[0];
  }

  test.each([
    ["pin-question-no", [undefined, undefined]],
    ["pin-question-keep", [1, undefined]],
    ["sheet-close", [1, true]],
  ])("answered with %s leaves the latitude and approximation %j", async (testId, expectedPin) => {
    const loadCall = await changeAddress("7 Orchard Lane");
    await pressElements(testId);
    const { lat, isPinApproximate } = await loadCall();
    expect([lat, isPinApproximate]).toEqual(expectedPin);
  });

  test("needs no question when only the unit differs", async () => {
    await changeAddress("3 Mill Road, Flat 2");
    expect(screen.queryByTestId("pin-question")).toBeNull();
  });
});

describe("a position after Save", () => {
  async function saveBeforePosition() {
    const app = await openNewCall({ arrangeAdapters: ({ location }) => location.setPosition(null) });
    await fillField("call-name-input", "Ana");
    await pressElements("save-button");
    return app;
  }

  test("gets a warning when it is imprecise", async () => {
    const { location } = await saveBeforePosition();
    await emitDeviceEvent(() => location.setPosition({ lat: 1, lng: 2, accuracyMeters: 2000 }));
    expect(screen.getByTestId("snackbar")).toHaveTextContent(/Ana: This position may be off by/);
  });

  test("gets a warning when it is missing", async () => {
    await saveBeforePosition();
    await advanceTimers(10_000);
    expect(screen.getByTestId("snackbar")).toHaveTextContent(/Ana: Your position couldn't be found/);
  });
});
