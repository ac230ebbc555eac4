import { readFileSync } from "node:fs";

import { bundlePack } from "@/__tests__/support/map-fixtures";
import { createPackBytes, TILE_SIZE_BYTES } from "@/__tests__/support/pack-bytes";
import { createTestContext } from "@/__tests__/support/test-context";
import { createMapLibrary } from "@/services/map-library";

/** Two tiles in two themes, and the manifest. */
const FILES_PER_REGION = 5;

async function loadLibrary(adapters) {
  const library = createMapLibrary(adapters);
  await library.loadRegions();
  const addPack = async (packBytes) => library.addRegion(adapters.files.addFile("region.pmtiles", packBytes).uri);
  const listNames = () => library.store.getState().regions.map(({ name }) => name);
  return { ...library, addPack, listNames };
}

let adapters;
beforeEach(async () => {
  ({ adapters } = await createTestContext());
  bundlePack(adapters, await createPackBytes());
});

const createValleyPack = (overrides) =>
  createPackBytes({ regionId: "valley", name: "Valley", fillByte: 2, ...overrides });

describe("bundled packs", () => {
  test("are extracted as {z}/{x}/{y} files for each theme, with the manifest last", async () => {
    await loadLibrary(adapters);
    const relativePaths = [...adapters.mapFiles.contentsByPath.keys()].map((path) =>
      path.split("/").slice(4).join("/"),
    );
    expect(relativePaths.slice(0, -1).sort()).toEqual(["dark/6/10/0", "dark/6/10/1", "light/6/10/0", "light/6/10/1"]);
    expect(relativePaths.at(-1)).toBe("region.json");
  });

  test("are not extracted again at the next launch", async () => {
    await loadLibrary(adapters);
    adapters.mapFiles.remainingWriteCount = 0;
    expect((await loadLibrary(adapters)).store.getState().status).toBe("ready");
  });

  test("are extracted once when two views load them at the same time", async () => {
    const { loadRegions } = createMapLibrary(adapters);
    await Promise.all([loadRegions(), loadRegions()]);
    expect(adapters.mapFiles.contentsByPath.size).toBe(FILES_PER_REGION);
  });

  test("replace those of an earlier version of the app", async () => {
    await loadLibrary(adapters);
    bundlePack(adapters, await createValleyPack());
    expect((await loadLibrary(adapters)).listNames()).toEqual(["Valley"]);
  });

  test("are extracted by a retry after the disk was full", async () => {
    adapters.mapFiles.remainingWriteCount = 1;
    const { store, loadRegions } = await loadLibrary(adapters);
    expect(store.getState().status).toBe("failed");
    adapters.mapFiles.remainingWriteCount = Infinity;
    await loadRegions();
    expect(store.getState().status).toBe("ready");
  });

  test.each([1, 2, 3, 4])("are complete after the process ended following write %i", async (writeCount) => {
    await loadLibrary(adapters);
    const { contentsByPath } = adapters.mapFiles;
    for (const path of [...contentsByPath.keys()].slice(writeCount)) contentsByPath.delete(path);
    await loadLibrary(adapters);
    expect(contentsByPath.size).toBe(FILES_PER_REGION);
  });

  test("are extracted again when the manifest is truncated", async () => {
    const [{ directoryName }] = (await loadLibrary(adapters)).store.getState().regions;
    adapters.mapFiles.writeFile(`${directoryName}/region.json`, '{"regionId":"to');
    expect((await loadLibrary(adapters)).listNames()).toEqual(["Town"]);
  });
});

describe("addRegion", () => {
  test("keeps the region after a relaunch, above the bundled one", async () => {
    await (await loadLibrary(adapters)).addPack(await createValleyPack());
    expect((await loadLibrary(adapters)).listNames()).toEqual(["Town", "Valley"]);
  });

  test("records the size of the extracted tiles", async () => {
    const { region } = await (await loadLibrary(adapters)).addPack(await createValleyPack());
    expect(region.sizeBytes).toBe(4 * TILE_SIZE_BYTES);
  });

  test("recognizes a pack that is already installed", async () => {
    const { addPack } = await loadLibrary(adapters);
    expect(await addPack(await createPackBytes())).toMatchObject({ ok: true, isNew: false });
  });

  test("replaces an earlier version of the region", async () => {
    const { addPack, listNames } = await loadLibrary(adapters);
    await addPack(await createValleyPack());
    await addPack(await createValleyPack({ name: "Valley 2027", fillByte: 3 }));
    expect(listNames()).toEqual(["Town", "Valley 2027"]);
  });

  test("changes no file when the disk fills up during a replacement", async () => {
    const { addPack } = await loadLibrary(adapters);
    await addPack(await createValleyPack());
    const expectedPaths = [...adapters.mapFiles.contentsByPath.keys()];
    adapters.mapFiles.remainingWriteCount = 3;
    expect(await addPack(await createValleyPack({ fillByte: 3 }))).toEqual({ ok: false, reason: "extractionFailed" });
    expect([...adapters.mapFiles.contentsByPath.keys()]).toEqual(expectedPaths);
  });

  test("rejects a truncated pack", async () => {
    const { addPack } = await loadLibrary(adapters);
    expect(await addPack((await createValleyPack()).slice(0, -10))).toEqual({ ok: false, reason: "invalidPack" });
  });

  test("reports a file that cannot be opened", async () => {
    const { addRegion } = await loadLibrary(adapters);
    expect(await addRegion("file:///missing")).toEqual({ ok: false, reason: "unreadableFile" });
  });
});

test("removeRegion deletes the region's files", async () => {
  const { addPack, removeRegion } = await loadLibrary(adapters);
  await removeRegion((await addPack(await createValleyPack())).region);
  expect(adapters.mapFiles.contentsByPath.size).toBe(FILES_PER_REGION);
});

test("installs a region file that version 1.0 built", async () => {
  const { addPack, listNames } = await loadLibrary(adapters);
  await addPack(new Uint8Array(readFileSync("__tests__/fixtures/v1/region.pmtiles")));
  expect(listNames()).toContain("Wrenfield");
});
