import { screen, within } from "@testing-library/react-native";

import { createCallFixture } from "@/__tests__/support/fixtures";
import { createPinnedCall } from "@/__tests__/support/map-fixtures";
import { emitDeviceEvent, fillField, pressElements, pressText, renderApp } from "@/__tests__/support/render-app";
import { layOutMaps, listLabels, renderMap } from "@/__tests__/support/render-map";
import { TODAY } from "@/__tests__/support/test-context";

const CALLS = [
  createPinnedCall("Eve", 1),
  createPinnedCall("Dan", 2, { nextVisit: TODAY }),
  createPinnedCall("Cleo", 3, { priority: "high" }),
  createPinnedCall("Ben", 4, { nextVisit: "2027-01-02" }),
  createPinnedCall("Ana", 5, { nextVisit: "2027-03-01" }),
];

async function openRoute(options = {}, ...testIds) {
  const { adapters } = await renderMap({ calls: CALLS, ...options });
  await pressElements(...testIds, "route-button");
  return adapters;
}

/** Returns the names of the stops in each opened Google Maps URL. */
function listOpenedLegs({ linking }) {
  return linking.openedUrls.map((url) => {
    const { searchParams } = new URL(url);
    const stops = [...(searchParams.get("waypoints")?.split("|") ?? []), searchParams.get("destination")];
    return stops.map((stop) => CALLS.find(({ lat }) => stop.startsWith(lat.toFixed(6))).name);
  });
}

test("opens a long route in legs, nearest stop first", async () => {
  const adapters = await openRoute();
  await pressElements("start-route-button", "start-route-button");
  expect(listOpenedLegs(adapters)).toEqual([["Eve", "Dan", "Cleo", "Ben"], ["Ana"]]);
});

test("keeps the order of a started route when the position changes", async () => {
  const adapters = await openRoute();
  await pressElements("start-route-button");
  adapters.location.setPosition({ ...CALLS[4], accuracyMeters: 8 });
  await emitDeviceEvent(adapters.lifecycle.enterForeground);
  await pressElements("start-route-button");
  expect(listOpenedLegs(adapters)[1]).toEqual(["Ana"]);
});

test("skips no remaining stop when a finished one is removed", async () => {
  const adapters = await openRoute({ arrangeAdapters: (adapters) => (adapters.navigationApp = "appleSingleStop") });
  await pressElements("start-route-button", "start-route-button", "drop-stop-button", "start-route-button");
  expect(adapters.linking.openedUrls[2]).toContain(CALLS[2].lat.toFixed(6));
});

test.each([
  ["the due and overdue calls", ["route-scope-due"], ["Dan", "Ben"]],
  ["the calls that remain after one is removed", ["drop-stop-button"], ["Dan", "Cleo", "Ben", "Ana"]],
])("routes %s", async (_description, testIds, expectedNames) => {
  const adapters = await openRoute();
  await pressElements(...testIds, "start-route-button");
  expect(listOpenedLegs(adapters)).toEqual([expectedNames]);
});

test("starts a chosen route without stops", async () => {
  await openRoute();
  await pressElements("route-scope-chosen", "add-stop-button");
  expect(screen.getByTestId("route-summary")).toHaveTextContent(/^1 stop/);
});

test("routes only the calls of the display mode", async () => {
  const adapters = await openRoute({}, "map-mode-highOnly");
  await pressElements("start-route-button");
  expect(listOpenedLegs(adapters)).toEqual([["Cleo"]]);
});

test("routes one call from its page", async () => {
  const { adapters } = await renderMap({ calls: CALLS });
  await pressText("Eve");
  await pressElements("pin-open-button", "call-route-button", "start-route-button");
  expect(listOpenedLegs(adapters)).toEqual([["Eve"]]);
});

test("routes a new call that has a description and a pin but no address", async () => {
  const { adapters } = await renderMap();
  await pressElements("tab-calls", "new-call-button");
  await fillField("call-name-input", "Green gate past the well");
  await pressElements("save-button", "tab-map");
  expect(listLabels("map-pin")).toEqual(["Green gate past the well"]);
  await pressElements("route-button", "start-route-button");
  expect(adapters.linking.openedUrls).toEqual([expect.stringContaining("destination=40.870000,-119.070000")]);
});

test("passes the travel mode to the navigation app", async () => {
  const { linking } = await openRoute();
  await pressElements("travel-mode-walking", "start-route-button");
  expect(linking.openedUrls).toEqual([expect.stringContaining("travelmode=walking")]);
});

test("starts a route in a build without a map", async () => {
  const adapters = await openRoute({ TileMap: null });
  await pressElements("start-route-button");
  expect(listOpenedLegs(adapters)).toEqual([["Eve", "Dan", "Cleo", "Ben"]]);
});

test("stays on the leg when no navigation app opens", async () => {
  await openRoute({ arrangeAdapters: ({ linking }) => (linking.hasUrlHandler = false) });
  await pressElements("start-route-button");
  expect(screen.getByTestId("snackbar")).toHaveTextContent("No navigation app could be opened.");
  expect(screen.getByTestId("start-route-button")).toHaveTextContent("Navigate stops 1–4");
});

test("shows the empty state when no call has a location", async () => {
  await openRoute({ calls: [createCallFixture()] });
  expect(within(screen.getByTestId("route-screen")).getByText("No calls with a location")).toBeOnTheScreen();
});

test("names the display mode that limits its calls", async () => {
  await renderMap({ calls: ["Ana", "Ben"].map((name, index) => createPinnedCall(name, index, { priority: "high" })) });
  await pressElements("map-mode-highOnly", "route-button");
  expect(screen.getByTestId("route-scope-all")).toHaveAccessibleName("High only, 2");
});

describe("a started route", () => {
  test("survives Back", async () => {
    const adapters = await openRoute();
    await pressElements("start-route-button", "back-button", "route-button", "start-route-button");
    expect(listOpenedLegs(adapters)[1]).toEqual(["Ana"]);
  });

  async function restartAndOpenRoute(app, now) {
    const records = await app.loadStoredRecords();
    screen.unmount();
    await renderApp({ records, now, views: { TileMap: null } });
    await pressElements("tab-map");
    await layOutMaps();
    await pressElements("route-button");
  }

  test("survives a restart a week later", async () => {
    const app = await renderMap({ calls: CALLS });
    await pressElements("route-button", "start-route-button");
    await restartAndOpenRoute(app, "2027-01-28T09:00:00");
    expect(screen.getByTestId("start-route-button")).toHaveTextContent("Navigate to stop 5");
  });

  test("ends with the day on which its last leg was opened", async () => {
    const app = await renderMap({ calls: CALLS });
    await pressElements("route-button", "start-route-button", "start-route-button");
    await restartAndOpenRoute(app, "2027-01-22T09:00:00");
    expect(screen.queryByTestId("route-progress")).toBeNull();
  });

  test("repeats no stop after a finished one is removed", async () => {
    const adapters = await openRoute();
    await pressElements("start-route-button", "drop-stop-button", "start-route-button");
    expect(listOpenedLegs(adapters)[1]).toEqual(["Ana"]);
  });

  test("repeats no stop after the travel mode changes", async () => {
    const { linking } = await openRoute({ arrangeAdapters: (adapters) => (adapters.navigationApp = "apple") });
    await pressElements("travel-mode-walking", "start-route-button", "travel-mode-driving", "start-route-button");
    expect(linking.openedUrls[1]).not.toContain(CALLS[0].lat.toFixed(6));
  });

  test("omits a stop that was ticked by hand", async () => {
    const adapters = await openRoute();
    await pressElements("route-scope-due", "start-route-button", "stop-checkbox", "start-route-button");
    expect(listOpenedLegs(adapters)[1]).toEqual(["Ben"]);
  });

  test("returns with Undo after it was ended", async () => {
    await openRoute();
    await pressElements("start-route-button", "end-route-button", "undo-button");
    expect(screen.getByTestId("route-progress")).toHaveTextContent("1 of 5 left to navigate");
  });
});

describe("Due", () => {
  test("covers the calls that the display mode hides", async () => {
    const adapters = await openRoute({}, "map-mode-highOnly");
    await pressElements("route-scope-due", "start-route-button");
    expect(listOpenedLegs(adapters)).toEqual([["Dan", "Ben"]]);
  });

  test("navigates to a call without a pin by its address", async () => {
    const { linking } = await openRoute({ calls: [createCallFixture({ address: "3 Mill Road", nextVisit: TODAY })] });
    await pressElements("start-route-button");
    expect(linking.openedUrls).toEqual([expect.stringContaining("destination=3%20Mill%20Road")]);
  });

  test("names a call that has neither a pin nor an address", async () => {
    await openRoute({ calls: [...CALLS, createCallFixture({ name: "Flo", address: "", nextVisit: TODAY })] });
    await pressElements("route-scope-due");
    expect(screen.getByTestId("route-unreachable")).toHaveTextContent(/Flo/);
  });
});
