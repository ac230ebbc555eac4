import { SAMPLE_TOWN_CENTER } from "@/dev/sample-data/sample-town";
import { createDevServer } from "@/dev/server/create-dev-server";
import { AREA_GRID_SIZE } from "@/schemas/map-areas-api";
import { projectToWorld } from "@/utils/map/web-mercator";
import { openTilePack } from "@/utils/map-regions/tile-pack";

import { createBearerHeaders } from "./support/api-client";
import { EMAIL, getRejection } from "./support/contract";
import { startServerProcess } from "./support/server-process";

let server;

beforeEach(async () => {
  server = await createDevServer({ delayMs: 500 });
});

const setMode = (mode) => server.inject({ method: "PUT", url: "/dev/mode", payload: { mode } });
const requestCode = (email) => server.inject({ method: "POST", url: "/auth/codes", payload: { email } });
const listMessages = async () => (await server.inject("/dev/mail")).json();

async function signIn() {
  await requestCode(EMAIL);
  const [code] = (await listMessages())[0].text.match(/\d{8}/);
  const response = await server.inject({ method: "POST", url: "/auth/sessions", payload: { email: EMAIL, code } });
  return createBearerHeaders(response.json().token);
}

test("lists sent mail, newest first", async () => {
  await requestCode("first@example.org");
  await requestCode("second@example.org");
  expect((await listMessages()).map(({ to }) => to)).toEqual(["second@example.org", "first@example.org"]);
});

test("answers 500 in fail mode", async () => {
  await setMode("fail");
  expect(getRejection(await server.inject("/health"))).toEqual([500, "serverError"]);
});

test("sends CORS headers with a failure", async () => {
  await setMode("fail");
  const response = await server.inject({ url: "/backups", headers: { origin: "http://localhost:8082" } });
  expect(response.headers["access-control-allow-origin"]).toBe("*");
});

test("rejects a valid token only while in reject mode", async () => {
  const headers = await signIn();
  await setMode("refuse");
  expect((await server.inject({ url: "/backups", headers })).statusCode).toBe(401);
  await setMode("normal");
  expect((await server.inject({ url: "/backups", headers })).statusCode).toBe(200);
});

test("delays API routes but not its own in delay mode", async () => {
  await setMode("delay");
  const responses = [server.inject("/health").end(), server.inject("/dev/mode").end()];
  expect((await Promise.race(responses)).json()).toEqual({ mode: "delay" });
  expect((await responses[0]).statusCode).toBe(200);
});

test("rejects an unknown mode", async () => {
  expect(getRejection(await setMode("slow"))).toEqual([400, "invalidRequest"]);
});

test("the entry point serves the sample town's addresses without a database", async () => {
  const command = { nodeArguments: ["--import", "tsx", "dev/server/main.ts"] };
  const { url, stop } = await startServerProcess({ DATABASE_URL: undefined }, command);
  try {
    const response = await fetch(`${url}/places/reverse?${new URLSearchParams(SAMPLE_TOWN_CENTER)}`);
    expect((await response.json()).place).toMatchObject({ isExact: true });
  } finally {
    await stop();
  }
});

test("serves the sample town's square as a tile pack", async () => {
  const { x, y } = projectToWorld(SAMPLE_TOWN_CENTER);
  const response = await server.inject(
    `/map/areas/${Math.floor(x * AREA_GRID_SIZE)}/${Math.floor(y * AREA_GRID_SIZE)}`,
  );
  const { pack } = await openTilePack(async (offset, length) => response.rawPayload.subarray(offset, offset + length));
  expect(pack.metadata).toMatchObject({ name: "Wrenfield", minZoom: 6, maxZoom: 17 });
});
