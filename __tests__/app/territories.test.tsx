import { fireEvent, screen } from "@testing-library/react-native";

import { createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { advanceTimers, doubleTapElement, fillField, pressElements, renderApp } from "@/__tests__/support/render-app";
import { createTerritoryFixture } from "@/__tests__/support/territory-fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { listRecords } from "@/utils/records/collections";

async function openStreet(options) {
  const app = await renderApp({ records: createTerritoryFixture(options) });
  await pressElements("tab-calls", "territories-tab", "territory-row", "street-row");
  return app;
}

const getCurrentDoor = () => screen.getByTestId("current-door");

test("two taps 150 ms apart record one door", async () => {
  await openStreet();
  await doubleTapElement("door-not-at-home-button");
  expect(getCurrentDoor()).toHaveTextContent("3 Mill Road");
});

test("Undo returns to a door that was chosen by hand", async () => {
  await openStreet();
  fireEvent.press(screen.getByRole("radio", { name: "9, Not tried yet" }));
  await advanceTimers();
  await pressElements("door-spoke-button", "undo-button");
  expect(getCurrentDoor()).toHaveTextContent("9 Mill Road");
});

test("Interested at a flat saves a call with the building's address and pin", async () => {
  const street = { kind: "building", name: "12 Mill Road", lat: 40.8, lng: -119 };
  const { loadStoredCalls } = await openStreet({ street, labels: ["2B"] });
  await pressElements("door-interested-button", "save-button");
  expect(await loadStoredCalls()).toMatchObject([{ address: "12 Mill Road, Flat 2B", lat: 40.8, lng: -119 }]);
});

test("a door opens the call that was made from it", async () => {
  await openStreet({ doorFields: { 1: { lat: 40.8, lng: -119 } } });
  await pressElements("door-interested-button", "save-button", "door-cell");
  expect(screen.getByTestId("call-detail-screen")).toBeOnTheScreen();
});

test("cancelling Interested records nothing", async () => {
  await openStreet();
  await pressElements("door-interested-button", "cancel-button");
  expect(getCurrentDoor()).toHaveTextContent("1 Mill Road");
});

test("a placement at a door counts toward today", async () => {
  const { loadStoredFigures } = await openStreet();
  await pressElements("door-more-button", "door-placement");
  await pressElements("placement-book-bible", "picker-done");
  expect((await loadStoredFigures(TODAY)).placements).toEqual({ "book-bible": 1 });
});

test("a range past the limit names it and stores nothing", async () => {
  const { loadStoredRecords } = await openStreet({ labels: ["1"] });
  await pressElements("edit-street-button");
  await fillField("door-first-input", "1");
  await fillField("door-last-input", "100000");
  await pressElements("save-button");
  expect(screen.getByTestId("new-doors")).toHaveTextContent(/up to 2,000 doors/);
  expect(listRecords((await loadStoredRecords()).doors)).toHaveLength(1);
});

test("saving a call at a do-not-call asks first", async () => {
  const records = createTerritoryFixture({ doorFields: { 7: { doNotCallDate: TODAY } } });
  const { loadStoredCalls } = await renderApp({ records });
  await pressElements("tab-calls", "new-call-button");
  await fillField("call-address-input", "7 Mill Rd");
  await pressElements("save-button", "confirm-cancel");
  expect(await loadStoredCalls()).toEqual([]);
});

test("routing to a call at a do-not-call warns", async () => {
  const records = createRecordsFixture({
    baseRecords: createTerritoryFixture({ doorFields: { 7: { doNotCallDate: TODAY } } }),
    calls: [createCallFixture({ address: "7 Mill Road", lat: 40.8, lng: -119 })],
  });
  await renderApp({ records });
  await pressElements("tab-calls", "call-row", "call-route-button");
  expect(screen.getByTestId("do-not-call-warning")).toHaveTextContent(/7 Mill Road was marked on Jan 21, 2027/);
});
