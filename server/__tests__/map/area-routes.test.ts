import { range } from "es-toolkit/math/range";

import { MAX_QUEUED_RENDER_COUNT } from "@/server/src/map/area-packs";

import { createBackupFixture } from "../support/api-client";
import { createTestApi, describeContract, getRejection } from "../support/contract";

const AREA_URL = "/map/areas/4212/2702";

/** Has data in every square of row 2702. Its renders wait between `pause` and `resume`. */
function createFakeRenderer() {
  let resumption = Promise.resolve();
  const renderer = {
    version: "1",
    pause() {
      resumption = new Promise((resolve) => (renderer.resume = resolve));
    },
    getVersion: async () => renderer.version,
    hasData: async ({ y }) => y === 2702,
    renderPack: jest.fn(async ({ x }, version) => {
      await resumption;
      return { content: Buffer.from(`pack ${x}`), contentHash: `hash${version}` };
    }),
  };
  return renderer;
}

describeContract((openApi) => {
  let api;
  let areaRenderer;

  const openInstance = () => createTestApi(api.repositories, { areaRenderer });
  const requestArea = (x) => api.server.inject(`/map/areas/${x}/2702`).then((response) => response);

  beforeEach(async () => {
    areaRenderer = createFakeRenderer();
    api = await createTestApi((await openApi()).repositories, { areaRenderer });
  });

  test("returns the pack without a token", async () => {
    expect(await api.server.inject(AREA_URL)).toMatchObject({ statusCode: 200, body: "pack 4212" });
  });

  test("answers 404 for a square without data", async () => {
    expect(getRejection(await api.server.inject("/map/areas/1/1"))).toEqual([404, "notFound"]);
  });

  test.each(["8192/0", "-1/0", "1.5/0", "a/b"])("rejects the square %s", async (square) => {
    expect(getRejection(await api.server.inject(`/map/areas/${square}`))).toEqual([400, "invalidRequest"]);
  });

  test("answers 304 for the current content hash", async () => {
    expect((await api.server.inject({ url: AREA_URL, headers: { "if-none-match": '"hash1"' } })).statusCode).toBe(304);
  });

  test("renders a square once for simultaneous requests to several instances", async () => {
    const instances = [api, api, await openInstance(), await openInstance()];
    const responses = await Promise.all(instances.map(({ server }) => server.inject(AREA_URL)));
    expect(responses.map(({ body }) => body)).toEqual(Array(4).fill("pack 4212"));
    expect(areaRenderer.renderPack).toHaveBeenCalledTimes(1);
  });

  test("renders a square again after the data has changed", async () => {
    await api.server.inject(AREA_URL);
    areaRenderer.version = "2";
    expect((await api.server.inject(AREA_URL)).headers.etag).toBe('"hash2"');
  });

  test("renders a square again after a failure", async () => {
    areaRenderer.renderPack.mockRejectedValueOnce(new Error("render failed"));
    const statuses = [(await requestArea(1)).statusCode, (await requestArea(1)).statusCode];
    expect(statuses).toEqual([500, 200]);
  });

  test("logs no square", async () => {
    await api.server.inject(AREA_URL);
    expect(api.logLines.join()).not.toContain("4212/2702");
  });

  test("rejects an IP address after 120 renders in an hour", async () => {
    for (const x of range(120)) await requestArea(x);
    api.clock.advanceMinutes(2);
    expect(getRejection(await requestArea(120))).toEqual([429, "tooManyRequests"]);
  });

  describe("while the queue is full", () => {
    let pendingResponses;
    let rejectedResponse;

    beforeEach(async () => {
      await requestArea(100);
      areaRenderer.pause();
      pendingResponses = range(MAX_QUEUED_RENDER_COUNT + 1).map(requestArea);
      rejectedResponse = await Promise.race(pendingResponses);
    });

    afterEach(async () => {
      areaRenderer.resume();
      await Promise.all(pendingResponses);
    });

    test("asks a further request to retry", () => {
      expect([...getRejection(rejectedResponse), rejectedResponse.headers["retry-after"]]).toEqual([
        503,
        "serverBusy",
        "5",
      ]);
    });

    test("serves a cached square", async () => {
      expect((await requestArea(100)).statusCode).toBe(200);
    });

    test("stores a backup", async () => {
      expect((await api.uploadBackup(await api.signIn(), createBackupFixture())).statusCode).toBe(201);
    });
  });
});
