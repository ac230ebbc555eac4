import { once } from "node:events";
import { setImmediate } from "node:timers/promises";

import { createInMemoryRepositories } from "@/dev/server/in-memory-repositories";
import { MAX_UPLOAD_BYTES } from "@/server/src/backups/upload-limits";

import { createBackupFixture, startUpload } from "./support/api-client";
import { createTestApi, getRejection } from "./support/contract";

const LARGEST_UPLOAD_HEADERS = { "content-length": MAX_UPLOAD_BYTES };

let api;
let url;
let headers;

beforeEach(async () => {
  api = await createTestApi(createInMemoryRepositories());
  url = await api.server.listen({ host: "127.0.0.1", port: 0 });
  headers = await api.signIn();
});

afterEach(async () => {
  api.server.server.closeAllConnections();
  await api.server.close();
});

/** With in-memory repositories, the hooks of a request finish within one turn of the event loop. */
const waitForHooks = () => setImmediate();
const uploadSmallBackup = () => api.uploadBackup(headers, createBackupFixture());

async function readStatus(upload) {
  const [response] = await once(upload, "response");
  upload.destroy();
  return response.statusCode;
}

/** Starts an upload whose body never arrives. Returns a function that disconnects its client. */
async function startStalledUpload(uploadHeaders) {
  const upload = startUpload(url, uploadHeaders).on("error", () => {});
  const [, serverResponse] = await once(api.server.server, "request");
  await waitForHooks();
  return () => {
    upload.destroy();
    return once(serverResponse, "close");
  };
}

async function startLargestUploadsOfOtherAccounts(accountCount) {
  for (let index = 0; index < accountCount; index += 1) {
    await startStalledUpload({ ...(await api.signIn(`user${index}@example.org`)), ...LARGEST_UPLOAD_HEADERS });
  }
}

test("rejects an unauthenticated upload before its body is sent", async () => {
  expect(await readStatus(startUpload(url, LARGEST_UPLOAD_HEADERS))).toBe(401);
});

test("rejects an oversized upload before its body is sent", async () => {
  expect(await readStatus(startUpload(url, { ...headers, "content-length": MAX_UPLOAD_BYTES + 1 }))).toBe(413);
});

test("accepts an upload while two other accounts send the largest body", async () => {
  await startLargestUploadsOfOtherAccounts(2);
  expect((await uploadSmallBackup()).statusCode).toBe(201);
});

test("asks for a retry while three other accounts send the largest body", async () => {
  await startLargestUploadsOfOtherAccounts(3);
  const response = await uploadSmallBackup();
  expect(getRejection(response)).toEqual([429, "tooManyRequests"]);
  expect(response.headers["retry-after"]).toBe("60");
});

test.each([
  ["the largest body", LARGEST_UPLOAD_HEADERS],
  ["a body of unknown size", { "transfer-encoding": "chunked" }],
])("rejects an upload while the same account sends %s", async (_description, sizeHeaders) => {
  await startStalledUpload({ ...headers, ...sizeHeaders });
  expect(getRejection(await uploadSmallBackup())).toEqual([429, "tooManyRequests"]);
});

test("releases the capacity of a completed upload", async () => {
  const chunkedUpload = startUpload(url, headers).end(JSON.stringify(createBackupFixture()));
  await once(chunkedUpload, "response");
  expect((await uploadSmallBackup()).statusCode).toBe(201);
});

test("releases the capacity of a client that disconnects", async () => {
  const disconnectClient = await startStalledUpload({ ...headers, ...LARGEST_UPLOAD_HEADERS });
  await disconnectClient();
  expect((await uploadSmallBackup()).statusCode).toBe(201);
});

test("releases the capacity of a client that disconnects during authentication", async () => {
  const { auth } = api.repositories;
  const { findAccountId } = auth;
  let resumeAuthentication;
  jest.spyOn(auth, "findAccountId").mockImplementationOnce(async (tokenHash, now) => {
    await new Promise((resolve) => (resumeAuthentication = resolve));
    return findAccountId(tokenHash, now);
  });
  const disconnectClient = await startStalledUpload({ ...headers, ...LARGEST_UPLOAD_HEADERS });
  await disconnectClient();
  resumeAuthentication();
  await waitForHooks();
  expect((await uploadSmallBackup()).statusCode).toBe(201);
});

test("keeps the capacity of a client that disconnects while its upload is being stored", async () => {
  const { backups } = api.repositories;
  const saveStarted = new Promise((resolve) => {
    jest.spyOn(backups, "saveBackup").mockImplementationOnce(() => {
      resolve(undefined);
      return new Promise(() => {});
    });
  });
  const chunkedUpload = startUpload(url, { ...headers, "transfer-encoding": "chunked" }).on("error", () => {});
  chunkedUpload.end(JSON.stringify(createBackupFixture()));
  const [[, serverResponse]] = await Promise.all([once(api.server.server, "request"), saveStarted]);
  chunkedUpload.destroy();
  await once(serverResponse, "close");
  expect(getRejection(await uploadSmallBackup())).toEqual([429, "tooManyRequests"]);
});
