import { screen } from "@testing-library/react-native";

import { emitDeviceEvent, fillField, pressElements, renderApp } from "@/__tests__/support/render-app";
import { SAMPLE_TOWN_CENTER } from "@/dev/sample-data/sample-town";

async function openNewCall(arrangeLocation = () => {}) {
  const app = await renderApp({ arrangeAdapters: ({ location }) => arrangeLocation(location) });
  await pressElements("tab-calls", "new-call-button");
  return app;
}

test("saves a call that has only coordinates", async () => {
  const { loadStoredCalls } = await openNewCall();
  await pressElements("save-button");
  expect(await loadStoredCalls()).toMatchObject([{ name: "", address: "", ...SAMPLE_TOWN_CENTER }]);
});

describe("a phone note", () => {
  const PHONE_NOTE = "010-5550-0142, after 6";

  async function saveCallWithPhoneNote() {
    const app = await openNewCall();
    await fillField("call-phone-input", PHONE_NOTE);
    await pressElements("save-button");
    return app;
  }

  test("is stored as typed", async () => {
    const { loadStoredCalls } = await saveCallWithPhoneNote();
    expect(await loadStoredCalls()).toMatchObject([{ phoneNote: PHONE_NOTE }]);
  });

  test("is shown as typed", async () => {
    await saveCallWithPhoneNote();
    await pressElements("call-row");
    expect(screen.getByText(PHONE_NOTE)).toBeOnTheScreen();
  });
});

test("adds the placements of the first call to today", async () => {
  const { loadStoredFigures } = await openNewCall();
  await pressElements("add-placement-button", "placement-book-bible", "picker-done", "save-button");
  expect((await loadStoredFigures()).placements).toEqual({ "book-bible": 1 });
});

test("adds no placements once We spoke today is turned off", async () => {
  const { loadStoredFigures } = await openNewCall();
  await pressElements(
    "add-placement-button",
    "placement-book-bible",
    "picker-done",
    "first-call-switch",
    "save-button",
  );
  expect((await loadStoredFigures()).placements).toEqual({});
});

test("requires a name, an address or coordinates", async () => {
  await openNewCall();
  await pressElements("remove-location-button", "save-button");
  expect(screen.getByText("Enter a name or an address, or use your location.")).toBeOnTheScreen();
});

test.each([
  ["an address", () => fillField("call-address-input", "7 Orchard Lane")],
  ["a position", () => pressElements("use-location-button")],
])("clears the error of an empty call when it gains %s", async (_title, editForm) => {
  await openNewCall();
  await pressElements("remove-location-button", "save-button");
  await editForm();
  expect(screen.queryByText("Enter a name or an address, or use your location.")).toBeNull();
});

test("names the limit of an overlong name", async () => {
  await openNewCall();
  await fillField("call-name-input", "n".repeat(121));
  await pressElements("save-button");
  expect(screen.getByText("That's too long. The limit is 120 characters.")).toBeOnTheScreen();
});

test("does not treat the automatic position as an unsaved edit", async () => {
  await openNewCall();
  await pressElements("cancel-button");
  expect(screen.getByTestId("calls-screen")).toBeOnTheScreen();
});

test("disables Use my location with an explanation when permission is denied", async () => {
  await openNewCall((location) => (location.permission.promptResponse = "denied"));
  expect(screen.getByTestId("use-location-button")).toBeDisabled();
  expect(screen.getByTestId("location-banner")).toHaveTextContent(/doesn't have permission/);
});

test("attaches a position that arrives after Save", async () => {
  const { adapters, loadStoredCalls } = await openNewCall((location) => location.setPosition(null));
  await fillField("call-name-input", "Green gate past the well");
  await pressElements("save-button");
  await emitDeviceEvent(() => adapters.location.setPosition({ lat: 1, lng: 2, accuracyMeters: 5 }));
  expect(await loadStoredCalls()).toMatchObject([{ name: "Green gate past the well", lat: 1, lng: 2 }]);
});

test("replaces stored coordinates with a requested position that arrives after Save", async () => {
  const { adapters, loadStoredCalls } = await openNewCall();
  await pressElements("save-button", "call-row", "edit-call-button");
  adapters.location.setPosition(null);
  await pressElements("use-location-button", "save-button");
  await emitDeviceEvent(() => adapters.location.setPosition({ lat: 1, lng: 2, accuracyMeters: 5 }));
  expect(await loadStoredCalls()).toMatchObject([{ lat: 1, lng: 2 }]);
});

test("ignores a position that arrives after its request was cancelled", async () => {
  const { adapters } = await openNewCall((location) => location.setPosition(null));
  await pressElements("remove-location-button");
  await emitDeviceEvent(() => adapters.location.setPosition({ lat: 1, lng: 2, accuracyMeters: 5 }));
  expect(screen.queryByTestId("call-coordinates")).toBeNull();
});

test("keeps a position that arrives while the saved call is edited again", async () => {
  const { adapters, loadStoredCalls } = await openNewCall((location) => location.setPosition(null));
  await fillField("call-name-input", "Ana");
  await pressElements("save-button", "call-row", "edit-call-button", "priority-option-high");
  await emitDeviceEvent(() => adapters.location.setPosition({ lat: 1, lng: 2, accuracyMeters: 5 }));
  await pressElements("save-button");
  expect(await loadStoredCalls()).toMatchObject([{ priority: "high", lat: 1, lng: 2 }]);
});
