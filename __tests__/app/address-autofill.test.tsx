import { fireEvent, screen } from "@testing-library/react-native";
import { create } from "axios";
import { Keyboard } from "react-native";

import {
  advanceTimers,
  emitDeviceEvent,
  fillField,
  pressElements,
  pressText,
  renderApp,
} from "@/__tests__/support/render-app";

const PLACE = { label: "7 Orchard Lane, Wrenfield", lat: 1, lng: 2, isExact: true };

async function openNewCall({ responseDelayMs = 0, body = { place: PLACE, places: [PLACE] }, arrangeAdapters } = {}) {
  const adapter = (config) =>
    new Promise((resolve) => setTimeout(() => resolve({ status: 200, data: body, config }), responseDelayMs));
  const { adapters, loadStoredCalls } = await renderApp({ httpClient: create({ adapter }), arrangeAdapters });
  await pressElements("tab-calls", "new-call-button");
  return { ...adapters, loadCall: async () => (await loadStoredCalls())[0] };
}

const getAddressInput = () => screen.getByTestId("call-address-input");

test("sends nothing before the user agrees", async () => {
  const { network } = await openNewCall();
  await fillField("call-address-input", "7 Orch");
  expect(network.requests).toEqual([]);
});

test("does not ask again after the user declines", async () => {
  await openNewCall();
  await pressElements("address-lookup-decline", "cancel-button", "new-call-button");
  expect(screen.queryByTestId("address-lookup-accept")).toBeNull();
});

test("does not ask while an existing call is edited", async () => {
  await openNewCall();
  await pressElements("save-button", "call-row", "edit-call-button");
  expect(screen.queryByTestId("address-lookup-accept")).toBeNull();
});

test("fills the address from the position", async () => {
  await openNewCall();
  await pressElements("address-lookup-accept");
  await advanceTimers();
  expect(getAddressInput()).toHaveDisplayValue(PLACE.label);
});

test.each([
  ["offline", { arrangeAdapters: ({ network }) => (network.isOffline = true) }],
  [
    "for an approximate position",
    { arrangeAdapters: ({ location }) => location.setPosition({ lat: 1, lng: 2, accuracyMeters: 101 }) },
  ],
  ["when no address is near", { body: { place: null } }],
  ["behind a captive portal", { body: "<html></html>" }],
])("leaves the address blank and keeps the coordinates %s", async (_title, options) => {
  await openNewCall(options);
  await pressElements("address-lookup-accept");
  await advanceTimers();
  expect(getAddressInput()).toHaveDisplayValue("");
  expect(screen.getByTestId("call-coordinates")).toBeOnTheScreen();
});

test("keeps typed text when the response arrives late", async () => {
  await openNewCall({ responseDelayMs: 3000 });
  await pressElements("address-lookup-accept");
  await fillField("call-address-input", "Behind the bakery");
  await advanceTimers(3000);
  expect(getAddressInput()).toHaveDisplayValue("Behind the bakery");
});

test("does not fill the address while the field has the focus", async () => {
  await openNewCall({ responseDelayMs: 3000 });
  await pressElements("address-lookup-accept");
  fireEvent(getAddressInput(), "focus");
  await advanceTimers(3000);
  expect(getAddressInput()).toHaveDisplayValue("");
});

test("keeps a rendered automatic address when the field gains the focus", async () => {
  await openNewCall();
  await pressElements("address-lookup-accept");
  await advanceTimers();
  fireEvent(getAddressInput(), "focus");
  expect(getAddressInput()).toHaveDisplayValue(PLACE.label);
});

test("fills the address after the field has lost the focus", async () => {
  await openNewCall({ responseDelayMs: 3000 });
  await pressElements("address-lookup-accept");
  fireEvent(getAddressInput(), "focus");
  fireEvent(getAddressInput(), "blur");
  await advanceTimers(3000);
  expect(getAddressInput()).toHaveDisplayValue(PLACE.label);
});

test("dismisses the keyboard when the user requests the position", async () => {
  await openNewCall();
  await pressElements("remove-location-button");
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
  await pressElements("use-location-button");
  expect(dismissKeyboard).toHaveBeenCalled();
});

test("replaces the address and the position with a chosen suggestion", async () => {
  await openNewCall();
  await pressElements("address-lookup-accept");
  await fillField("call-address-input", "7 Orch");
  await pressElements("address-suggestion");
  expect(getAddressInput()).toHaveDisplayValue(PLACE.label);
  expect(screen.getByTestId("call-coordinates")).toHaveTextContent("1.00000, 2.00000");
});

test("removes the automatic address with its position", async () => {
  await openNewCall();
  await pressElements("address-lookup-accept");
  await advanceTimers();
  expect(getAddressInput()).toHaveDisplayValue(PLACE.label);
  await pressElements("remove-location-button");
  expect(getAddressInput()).toHaveDisplayValue("");
});

test("keeps an edited address when the position is removed", async () => {
  await openNewCall();
  await pressElements("address-lookup-accept");
  await advanceTimers();
  await fillField("call-address-input", "7B Orchard Lane");
  await pressElements("remove-location-button");
  expect(getAddressInput()).toHaveDisplayValue("7B Orchard Lane");
});

test("does not look up an approximate position after its retry is cancelled", async () => {
  const { location, network } = await openNewCall({
    arrangeAdapters: (adapters) => adapters.location.setPosition({ lat: 1, lng: 2, accuracyMeters: 101 }),
  });
  await pressElements("address-lookup-accept");
  location.setPosition(null);
  await pressText("Retry");
  await pressElements("remove-location-button");
  expect(network.requests).toEqual([]);
});

test("keeps the automatic address when the pin is moved offline", async () => {
  const { network } = await openNewCall();
  await pressElements("address-lookup-accept");
  network.isOffline = true;
  await pressElements("edit-pin-button", "pin-confirm-button");
  expect(getAddressInput()).toHaveDisplayValue(PLACE.label);
});

test.each([
  [/offline/, { arrangeAdapters: ({ network }) => (network.isOffline = true) }],
  [/server trouble/, { body: "<html></html>" }],
  [/no addresses for this area/, { body: { place: null, places: [], hasData: false } }],
])("explains a failed look-up as %s", async (expectedText, options) => {
  await openNewCall(options);
  await pressElements("address-lookup-accept");
  await fillField("call-address-input", "7 Orch");
  expect(screen.getByTestId("address-lookup-failure")).toHaveTextContent(expectedText);
});

test("shows the distance of a far suggestion", async () => {
  await openNewCall();
  await pressElements("address-lookup-accept");
  await fillField("call-address-input", "7 Orch");
  expect(screen.getByTestId("address-suggestion")).toHaveTextContent(/\d\smi away/);
});

describe("after Save", () => {
  const clearPosition = ({ location }) => location.setPosition(null);

  test("attaches the address of a late response", async () => {
    const { loadCall } = await openNewCall({ responseDelayMs: 3000 });
    await pressElements("address-lookup-accept", "save-button");
    await advanceTimers(3000);
    expect((await loadCall()).address).toBe(PLACE.label);
  });

  test("attaches the address that was withheld from the focused field", async () => {
    const { loadCall } = await openNewCall({ responseDelayMs: 3000 });
    await pressElements("address-lookup-accept");
    fireEvent(getAddressInput(), "focus");
    await advanceTimers(3000);
    await pressElements("save-button");
    await advanceTimers(3000);
    expect((await loadCall()).address).toBe(PLACE.label);
  });

  test.each([
    [5, PLACE.label],
    [101, ""],
  ])("a late position with an accuracy of %d m gives the address %j", async (accuracyMeters, expectedAddress) => {
    const { location, loadCall } = await openNewCall({ arrangeAdapters: clearPosition });
    await fillField("call-name-input", "Ana");
    await pressElements("address-lookup-accept", "save-button");
    await emitDeviceEvent(() => location.setPosition({ lat: 1, lng: 2, accuracyMeters }));
    expect(await loadCall()).toMatchObject({ lat: 1, lng: 2, address: expectedAddress });
  });

  test("keeps an address that was typed before the late response", async () => {
    const { loadCall } = await openNewCall({ responseDelayMs: 9000 });
    await pressElements("address-lookup-accept", "save-button", "call-row", "edit-call-button");
    await fillField("call-address-input", "Behind the bakery");
    await pressElements("save-button");
    await advanceTimers(9000);
    expect((await loadCall()).address).toBe("Behind the bakery");
  });

  test("does not restore an automatic address that the user deleted", async () => {
    const { loadCall } = await openNewCall();
    await pressElements("address-lookup-accept");
    await advanceTimers();
    await fillField("call-address-input", "");
    await pressElements("save-button");
    expect((await loadCall()).address).toBe("");
  });

  test("sends nothing without the user's consent", async () => {
    const { network } = await openNewCall();
    await pressElements("save-button");
    expect(network.requests).toEqual([]);
  });
});
