import { createAreaPackBytes } from "@/__tests__/support/pack-bytes";
import { createTestContext } from "@/__tests__/support/test-context";
import { createMapLibrary } from "@/services/map-library";

const WEST = { x: 4212, y: 2702 };
const EAST = { x: 4213, y: 2702 };

async function launchLibrary(adapters) {
  const library = createMapLibrary(adapters);
  await library.loadRegions();
  return library.streets;
}

/** `server.results` holds the response for a square's column. Any other square gets a pack of `server.fillByte`. */
async function setUp() {
  const { adapters } = await createTestContext();
  const server = { results: {}, fillByte: 1 };
  adapters.placesApi.downloadMapArea = jest.fn(
    async (area) =>
      server.results[area.x] ?? { ok: true, packBytes: await createAreaPackBytes(area, { fillByte: server.fillByte }) },
  );
  const copyFiles = () => new Map(adapters.mapFiles.contentsByPath);
  return { adapters, server, copyFiles, streets: await launchLibrary(adapters) };
}

const listAreas = (streets) => streets.store.getState().areas.map(({ area }) => area);

test("keeps downloaded squares over a restart", async () => {
  const { adapters, streets } = await setUp();
  await streets.downloadAreas([WEST, EAST]);
  expect(listAreas(await launchLibrary(adapters))).toEqual([WEST, EAST]);
});

test("publishes the first square before it requests the second", async () => {
  const { adapters, streets } = await setUp();
  const requestCounts = [];
  streets.store.subscribe(({ areas }, previous) => {
    if (areas !== previous.areas) requestCounts.push(adapters.placesApi.downloadMapArea.mock.calls.length);
  });
  await streets.downloadAreas([WEST, EAST]);
  expect(requestCounts).toEqual([1, 2]);
});

test.each(["offline", "interrupted", "serverBusy"])(
  "keeps the earlier squares after the failure %s",
  async (reason) => {
    const { server, streets } = await setUp();
    server.results[EAST.x] = { ok: false, reason };
    expect(await streets.downloadAreas([WEST, EAST])).toEqual({ ok: false, reason });
    expect(listAreas(streets)).toEqual([WEST]);
  },
);

test("skips a square without data", async () => {
  const { server, streets } = await setUp();
  server.results[WEST.x] = { ok: false, reason: "noData" };
  expect(await streets.downloadAreas([WEST, EAST])).toEqual({ ok: true, changedCount: 1, unavailableCount: 1 });
});

test("fails when no square has data", async () => {
  const { server, streets } = await setUp();
  server.results[WEST.x] = { ok: false, reason: "noData" };
  expect(await streets.downloadAreas([WEST])).toEqual({ ok: false, reason: "noData" });
});

test("rejects the page of a captive portal", async () => {
  const { server, streets } = await setUp();
  server.results[WEST.x] = { ok: true, packBytes: new TextEncoder().encode("<html>") };
  expect(await streets.downloadAreas([WEST])).toEqual({ ok: false, reason: "serverError" });
});

test.each([0, 3, 6])("leaves the old tiles when the disk is full after %d writes of an update", async (writeCount) => {
  const { adapters, server, streets, copyFiles } = await setUp();
  await streets.downloadAreas([WEST]);
  const expectedFiles = copyFiles();
  server.fillByte = 2;
  adapters.mapFiles.remainingWriteCount = writeCount;
  expect(await streets.downloadAreas([WEST])).toEqual({ ok: false, reason: "diskFull" });
  expect(copyFiles()).toEqual(expectedFiles);
});

test("leaves no file when the extraction is cancelled", async () => {
  const { streets, copyFiles } = await setUp();
  const download = streets.downloadAreas([WEST]);
  streets.cancelDownload();
  expect(await download).toEqual({ ok: false, reason: "cancelled" });
  expect(copyFiles().size).toBe(0);
});

test("sends the content hash of an installed square", async () => {
  const { adapters, streets } = await setUp();
  await streets.downloadAreas([WEST]);
  await streets.downloadAreas([WEST]);
  const [{ contentHash }] = streets.store.getState().areas;
  expect(adapters.placesApi.downloadMapArea).toHaveBeenLastCalledWith(WEST, expect.objectContaining({ contentHash }));
});

test("keeps the shared tiles of a neighbour when a square is removed", async () => {
  const { streets, copyFiles } = await setUp();
  await streets.downloadAreas([WEST]);
  const expectedFiles = copyFiles();
  await streets.downloadAreas([EAST]);
  await streets.removeAreas([EAST]);
  expect(copyFiles()).toEqual(expectedFiles);
});

test("has a whole square or none after the process ends at any file change", async () => {
  const { adapters, streets, copyFiles } = await setUp();
  const fileStates = [];
  const unsubscribe = adapters.mapFiles.subscribeToChanges(() => fileStates.push(copyFiles()));
  await streets.downloadAreas([WEST]);
  const installedFiles = copyFiles();
  await streets.removeAreas([WEST]);
  unsubscribe();

  for (const fileState of fileStates) {
    adapters.mapFiles.contentsByPath.clear();
    fileState.forEach((content, path) => adapters.mapFiles.contentsByPath.set(path, content));
    await launchLibrary(adapters);
    expect([new Map(), installedFiles]).toContainEqual(copyFiles());
  }
});
