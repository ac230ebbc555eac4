import { screen } from "@testing-library/react-native";
import Supercluster from "supercluster";

import { createCallFixture } from "@/__tests__/support/fixtures";
import { bundlePack, createPinnedCall } from "@/__tests__/support/map-fixtures";
import { pressElements } from "@/__tests__/support/render-app";
import { getMapProps, layOutMaps, listLabels, moveCamera, renderMap } from "@/__tests__/support/render-map";
import { SAMPLE_TOWN_CENTER } from "@/dev/sample-data/sample-town";

const CALLS = [
  createPinnedCall("Ana", 3, { priority: "high" }),
  createPinnedCall("Ben", 1, { magazineRoute: true }),
  createPinnedCall("Cleo", 2),
];
const DISTANT_CAMERA = { center: { lat: 10, lng: 20 }, zoom: 17 };

describe("pins", () => {
  test.each([
    ["priority", ["Ana", "Ben", "Cleo"]],
    ["highOnly", ["Ana"]],
    ["magazineRoute", ["Ben"]],
  ])("in the %s mode are %j", async (displayMode, expectedNames) => {
    await renderMap({ calls: CALLS });
    await pressElements(`map-mode-${displayMode}`);
    expect(listLabels("map-pin").sort()).toEqual(expectedNames);
  });

  test.each([
    ["pin-open-button", "call-detail-screen"],
    ["pin-visit-button", "visit-editor-screen"],
  ])("open a card whose %s leads to %s", async (buttonId, screenId) => {
    await renderMap({ calls: CALLS });
    await pressElements("map-pin", buttonId);
    expect(screen.getByTestId(screenId)).toBeOnTheScreen();
  });

  test("open a card that navigates to the call", async () => {
    const { adapters } = await renderMap({ calls: [createPinnedCall("Ana", 1)] });
    await pressElements("map-pin", "pin-navigate-button");
    expect(adapters.linking.openedUrls).toEqual([expect.stringContaining("destination=40.872000,-119.070000")]);
  });

  test("open a card with the latest notes of a visit", async () => {
    const visits = [
      { callId: "Ana", date: "2026-12-01", notes: "Left a tract." },
      { callId: "Ana", date: "2026-12-08", notes: "Asked about prayer." },
      { callId: "Ana", date: "2026-12-15", notes: "" },
    ];
    await renderMap({ calls: [createPinnedCall("Ana", 1)], visits });
    await pressElements("map-pin");
    expect(screen.getByTestId("pin-card-notes")).toHaveTextContent("Asked about prayer.");
  });

  test("at one position open as a list", async () => {
    await renderMap({ calls: [createPinnedCall("Ben", 1), createPinnedCall("Ana", 1)] });
    await pressElements("map-cluster");
    expect(listLabels("cluster-call-row")).toEqual(["Ana", "Ben"]);
  });

  test("in a cluster separate when it is pressed", async () => {
    await renderMap({ calls: CALLS });
    await moveCamera({ center: SAMPLE_TOWN_CENTER, zoom: 8 });
    await pressElements("map-cluster");
    expect(listLabels("map-pin")).toHaveLength(3);
  });

  test("of 2,000 calls mount at most 150 markers at any zoom", async () => {
    const calls = Array.from({ length: 2000 }, (_, index) =>
      createPinnedCall(`call-${index}`, (index % 50) - 25, {
        lng: SAMPLE_TOWN_CENTER.lng + (Math.floor(index / 50) - 20) * 0.002,
      }),
    );
    await renderMap({ calls });
    const markerCounts = [];
    for (let zoom = 10; zoom <= 19; zoom += 0.5) {
      await moveCamera({ center: SAMPLE_TOWN_CENTER, zoom });
      markerCounts.push(screen.getByTestId("tile-map").children.length);
    }
    expect(Math.max(...markerCounts)).toBeGreaterThan(75);
    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(150);
  });
});

test("lists the calls nearest first", async () => {
  await renderMap({ calls: CALLS });
  expect(listLabels("map-call-row")).toEqual(["Ben", "Cleo", "Ana"]);
});

test("opens at an integer zoom", async () => {
  await renderMap({ calls: CALLS });
  expect(getMapProps().camera.zoom).toBe(16);
});

test("Locate me moves the camera to the position", async () => {
  await renderMap({ calls: CALLS });
  await moveCamera(DISTANT_CAMERA);
  await pressElements("locate-me-button");
  expect(getMapProps().camera.center).toEqual({ lat: expect.closeTo(40.87), lng: expect.closeTo(-119.07) });
});

test("brings the pins back into view after a change of the display mode", async () => {
  await renderMap({ calls: CALLS });
  await moveCamera(DISTANT_CAMERA);
  await pressElements("map-mode-highOnly");
  expect(listLabels("map-pin")).toEqual(["Ana"]);
});

test("moves to the first pin from wherever the empty map was left", async () => {
  await renderMap();
  await moveCamera(DISTANT_CAMERA);
  await pressElements("tab-calls", "new-call-button", "save-button", "tab-map");
  expect(listLabels("map-pin")).toHaveLength(1);
});

test("does not cluster the calls again after a camera move", async () => {
  await renderMap({ calls: CALLS });
  const loadIndex = jest.spyOn(Supercluster.prototype, "load").mockClear();
  await moveCamera(DISTANT_CAMERA);
  expect(loadIndex).not.toHaveBeenCalled();
});

test("does not cluster the calls again while another tab is shown", async () => {
  await renderMap({ calls: CALLS });
  const loadIndex = jest.spyOn(Supercluster.prototype, "load").mockClear();
  await pressElements("tab-calls", "new-call-button", "save-button");
  expect(loadIndex).not.toHaveBeenCalled();
  await pressElements("tab-map");
  expect(loadIndex).toHaveBeenCalledTimes(1);
});

test("Locate on map shows a call that the display mode excludes", async () => {
  await renderMap({ calls: [createPinnedCall("Ben", 1)] });
  await pressElements("map-mode-highOnly", "tab-calls", "call-row", "locate-on-map-button");
  expect(listLabels("map-selected-pin")).toEqual(["Ben"]);
});

describe("the pin sheet", () => {
  async function choosePosition() {
    await layOutMaps();
    await moveCamera(DISTANT_CAMERA);
    await pressElements("pin-confirm-button");
  }

  test("pins a call that is not on the map", async () => {
    const app = await renderMap({ calls: [createCallFixture()] });
    await pressElements("unpinned-call-row");
    await choosePosition();
    expect(await app.loadStoredCalls()).toMatchObject([DISTANT_CAMERA.center]);
  });

  test("offers Undo for a moved pin", async () => {
    const app = await renderMap({ calls: [createPinnedCall("Ana", 0)] });
    await pressElements("map-pin", "pin-move-button");
    await choosePosition();
    await pressElements("undo-button");
    expect(await app.loadStoredCalls()).toMatchObject([SAMPLE_TOWN_CENTER]);
  });

  test("keeps a moved pin in view", async () => {
    await renderMap({ calls: [createPinnedCall("Ana", 0)] });
    await pressElements("map-pin", "pin-move-button");
    await choosePosition();
    expect(getMapProps().camera.center.lng).toBeCloseTo(DISTANT_CAMERA.center.lng);
  });

  test("shows the call's name and address", async () => {
    await renderMap({ calls: [createCallFixture({ name: "Ana", address: "3 Mill Road" })] });
    await pressElements("unpinned-call-row");
    expect(screen.getByTestId("pin-sheet-call")).toHaveTextContent("Ana3 Mill Road");
  });

  test("opens among the pins of the call's street", async () => {
    const neighbor = createPinnedCall("Ben", 20, { address: "9 Mill Road" });
    await renderMap({ calls: [createCallFixture({ address: "3 Mill Road" }), neighbor] });
    await pressElements("unpinned-call-row");
    await layOutMaps();
    expect(listLabels("map-pin")).toEqual(["Ben"]);
  });

  test("moves the pin of an unsaved call", async () => {
    const app = await renderMap();
    await pressElements("tab-calls", "new-call-button", "edit-pin-button");
    await choosePosition();
    await pressElements("save-button");
    expect(await app.loadStoredCalls()).toMatchObject([DISTANT_CAMERA.center]);
  });

  test("rejects a pin while zoomed out", async () => {
    await renderMap({ calls: [createCallFixture()] });
    await pressElements("unpinned-call-row");
    await layOutMaps();
    await moveCamera({ ...DISTANT_CAMERA, zoom: 5 });
    expect(screen.getByTestId("pin-confirm-button")).toBeDisabled();
  });
});

describe("states", () => {
  test("credits the data of the region in view", async () => {
    await renderMap({ arrangeAdapters: bundlePack });
    expect(screen.getByTestId("map-attribution")).toHaveTextContent("Fictional sample town");
  });

  test("explains an area outside every region", async () => {
    await renderMap({ arrangeAdapters: bundlePack });
    expect(screen.queryByTestId("coverage-notice")).toBeNull();
    await moveCamera(DISTANT_CAMERA);
    expect(screen.getByTestId("coverage-notice")).toBeOnTheScreen();
  });

  test("draws the map after Retry of a failed extraction", async () => {
    const { adapters } = await renderMap({
      arrangeAdapters: (adapters) => {
        bundlePack(adapters);
        adapters.mapFiles.remainingWriteCount = 0;
      },
    });
    adapters.mapFiles.remainingWriteCount = Infinity;
    await pressElements("map-retry-button");
    expect(getMapProps().tileLayers).toEqual([
      { directoryPath: expect.stringMatching(/\/light$/), minZoom: 6, maxZoom: 17, isEnlarged: true },
    ]);
  });

  test("keeps the pins and explains a denied location", async () => {
    await renderMap({ calls: CALLS, arrangeAdapters: ({ location }) => (location.permission.status = "blocked") });
    expect(screen.getByTestId("location-banner")).toHaveTextContent(/Location is turned off/);
    expect(listLabels("map-pin")).toHaveLength(3);
  });

  test("keeps the list in a build without a map", async () => {
    await renderMap({ calls: CALLS, TileMap: null });
    expect(screen.getByTestId("map-unavailable")).toBeOnTheScreen();
    expect(listLabels("map-call-row")).toHaveLength(3);
  });
});
