import { screen } from "@testing-library/react-native";

import { createPinnedCall } from "@/__tests__/support/map-fixtures";
import { createAreaPackBytes } from "@/__tests__/support/pack-bytes";
import { advanceTimers, pressElements } from "@/__tests__/support/render-app";
import { getMapProps, layOutMaps, renderMap } from "@/__tests__/support/render-map";

/** The last two lie in the squares that are 9 and 18 km north of the first. */
const CALLS = [createPinnedCall("Ana", 0), createPinnedCall("Ben", 40), createPinnedCall("Cleo", 80)];

const servePack = async (area) => ({ ok: true, packBytes: await createAreaPackBytes(area) });

async function openMap({ respond = servePack, calls = CALLS, arrangeAdapters = () => {} } = {}) {
  const downloadMapArea = jest.fn(respond);
  const { adapters } = await renderMap({
    calls,
    arrangeAdapters: (fakeAdapters) => {
      Object.assign(fakeAdapters.placesApi, { downloadMapArea });
      arrangeAdapters(fakeAdapters);
    },
  });
  return { ...adapters, downloadMapArea };
}

async function getStreets(testId = "get-streets-button") {
  await pressElements(testId);
  await advanceTimers();
}

test("shows the calls without streets and the size, and requests nothing", async () => {
  const { downloadMapArea } = await openMap();
  expect(screen.getByTestId("coverage-notice")).toHaveTextContent(/3 calls have no streets yet.*About \d+–\d+\sMB/);
  expect(downloadMapArea).not.toHaveBeenCalled();
});

test("draws any number of squares with two layers", async () => {
  await openMap();
  await getStreets();
  expect(getMapProps().tileLayers).toHaveLength(2);
});

test("leaves the far calls without streets when only the view is chosen", async () => {
  await openMap();
  await getStreets("get-view-streets-button");
  expect(screen.getByTestId("coverage-notice")).toHaveTextContent(/2 calls have no streets yet/);
});

test("shows a scale bar until the view has streets", async () => {
  await openMap();
  expect(screen.getByTestId("scale-bar")).toBeOnTheScreen();
  await getStreets();
  expect(screen.queryByTestId("scale-bar")).toBeNull();
});

test("finds the user when the map has nothing to show", async () => {
  const { downloadMapArea } = await openMap({
    calls: [],
    arrangeAdapters: ({ location }) => (location.permission.status = "undetermined"),
  });
  await getStreets();
  expect(downloadMapArea.mock.calls).toEqual([[{ x: 1386, y: 3075 }, expect.anything()]]);
});

test.each([
  ["offline", /need a connection/],
  ["noData", /No street data for this place/],
  ["tooManyRequests", /server is busy/],
  ["interrupted", /was interrupted/],
])("explains the failure %s", async (reason, expectedText) => {
  await openMap({ respond: async () => ({ ok: false, reason }) });
  await getStreets();
  expect(screen.getByTestId("streets-failure")).toHaveTextContent(expectedText);
});

test("explains a full disk", async () => {
  const { mapFiles } = await openMap();
  mapFiles.remainingWriteCount = 1;
  await getStreets();
  expect(screen.getByTestId("streets-failure")).toHaveTextContent(/Not enough space/);
});

test("returns to the offer after Cancel", async () => {
  const respond = (_area, { signal }) =>
    new Promise((resolve) => signal.addEventListener("abort", () => resolve({ ok: false, reason: "cancelled" })));
  await openMap({ respond });
  await pressElements("get-streets-button", "cancel-streets-button");
  expect(screen.getByTestId("get-streets-button")).toHaveTextContent(/Get the streets/);
});

test("offers the streets of a route", async () => {
  await openMap();
  await pressElements("route-button");
  await layOutMaps();
  await getStreets();
  expect(getMapProps().tileLayers).toHaveLength(2);
});

describe("Settings", () => {
  async function openSettings() {
    const adapters = await openMap();
    await getStreets();
    await pressElements("tab-settings", "map-regions-link");
    return adapters;
  }

  test("reports that a download is up to date", async () => {
    const { downloadMapArea } = await openSettings();
    downloadMapArea.mockResolvedValue({ ok: true, packBytes: null });
    await pressElements("update-streets-button");
    expect(screen.getByTestId("snackbar")).toHaveTextContent("Utrecht is already up to date.");
  });

  test("deletes every file of a removed download", async () => {
    const { mapFiles } = await openSettings();
    await pressElements("remove-streets-button", "confirm-accept");
    await advanceTimers();
    expect(mapFiles.contentsByPath.size).toBe(0);
  });
});
