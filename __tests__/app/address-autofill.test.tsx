import { screen } from "@testing-library/react-native";
import { create } from "axios";

import { advanceTimers, fillField, pressElements, renderApp } from "@/__tests__/support/render-app";

const PLACE = { label: "7 Orchard Lane, Fernhollow", lat: 1, lng: 2, isExact: true };

async function openNewCall({ replyDelayMs = 0, body = { place: PLACE, places: [PLACE] }, arrangeAdapters } = {}) {
  const adapter = (config) =>
    new Promise((resolve) => setTimeout(() => resolve({ status: 200, data: body, config }), replyDelayMs));
  const { adapters } = await renderApp({ httpClient: create({ adapter }), arrangeAdapters });
  await pressElements("tab-calls", "new-call-button");
  return adapters;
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

test("keeps typed text when the reply arrives late", async () => {
  await openNewCall({ replyDelayMs: 3000 });
  await pressElements("address-lookup-accept");
  await fillField("call-address-input", "Behind the bakery");
  await advanceTimers(3000);
  expect(getAddressInput()).toHaveDisplayValue("Behind the bakery");
});

test("replaces the address and the position with a chosen suggestion", async () => {
  await openNewCall();
  await pressElements("address-lookup-accept");
  await fillField("call-address-input", "7 Orch");
  await pressElements("address-suggestion");
  expect(getAddressInput()).toHaveDisplayValue(PLACE.label);
  expect(screen.getByTestId("call-coordinates")).toHaveTextContent("1.00000, 2.00000");
});
