import { once } from "node:events";
import { setImmediate, setTimeout } from "node:timers/promises";

import { createInMemoryRepositories } from "@/dev/server/in-memory-repositories";
import { MAX_ACCOUNT_DOWNLOADS } from "@/server/src/backups/download-limits";
import { MAX_UPLOAD_BYTES } from "@/server/src/backups/upload-limits";

import { createBackupFixture, startUpload } from "./support/api-client";
import { createTestApi, getRejection, runConcurrently } from "./support/contract";

const LIMITS = { maxAccountBytes: 10_000, maxInstanceBytes: 20_000, stallTimeoutMs: 60_000 };
const LARGEST_UPLOAD_HEADERS = { "content-length": MAX_UPLOAD_BYTES };

let api;
let url;
let headers;

async function startApi(limits = {}) {
  api = await createTestApi(createInMemoryRepositories(), { uploadLimits: { ...LIMITS, ...limits } });
  url = await api.server.listen({ host: "127.0.0.1", port: 0 });
  headers = await api.signIn();
}

afterEach(async () => {
  api.server.server.closeAllConnections();
  await api.server.close();
});

const uploadSmallBackup = () => api.uploadBackup(headers, createBackupFixture());
const formatUpload = (byteCount) => JSON.stringify(createBackupFixture()).padEnd(byteCount);

async function readStatus(upload) {
  const [response] = await once(upload, "response");
  upload.destroy();
  return response.statusCode;
}

/** Declares the largest body, and resolves when the server has received the first `byteCount` bytes of it. */
async function startIncompleteUpload(accountHeaders, byteCount) {
  const upload = startUpload(url, { ...accountHeaders, ...LARGEST_UPLOAD_HEADERS }).on("error", () => {});
  const [serverRequest, serverResponse] = await once(api.server.server, "request");
  // With in-memory repositories, the hooks of a request finish within one turn of the event loop.
  await setImmediate();
  upload.write(" ".repeat(byteCount));
  await once(serverRequest, "data");
  return { upload, serverResponse };
}

describe("uploads", () => {
  beforeEach(() => startApi());

  test("rejects an unauthenticated upload before its body is sent", async () => {
    expect(await readStatus(startUpload(url, LARGEST_UPLOAD_HEADERS))).toBe(401);
  });

  test("rejects an oversized upload before its body is sent", async () => {
    expect(await readStatus(startUpload(url, { ...headers, "content-length": MAX_UPLOAD_BYTES + 1 }))).toBe(413);
  });

  test("counts only the bytes that an upload has sent", async () => {
    for (let index = 0; index < 3; index += 1) await startIncompleteUpload(headers, 1);
    expect(
      (await api.uploadBackup({ ...headers, "content-type": "application/json" }, formatUpload(9000))).statusCode,
    ).toBe(201);
  });

  test("rejects the largest incomplete upload when the instance is full", async () => {
    const { upload } = await startIncompleteUpload(await api.signIn("first@example.org"), 10_000);
    await startIncompleteUpload(await api.signIn("second@example.org"), 9999);
    const [largestStatus, smallResponse] = await Promise.all([readStatus(upload), uploadSmallBackup()]);
    expect([largestStatus, smallResponse.statusCode]).toEqual([429, 201]);
  });

  test("rejects the largest incomplete upload of an account that is full", async () => {
    const { upload } = await startIncompleteUpload(headers, 10_000);
    const [largestStatus, smallResponse] = await Promise.all([readStatus(upload), uploadSmallBackup()]);
    expect([largestStatus, smallResponse.statusCode]).toEqual([429, 201]);
  });

  test("releases the capacity of a completed upload", async () => {
    await readStatus(startUpload(url, headers).end(formatUpload(10_000)));
    expect((await uploadSmallBackup()).statusCode).toBe(201);
  });

  test("releases the capacity of a client that disconnects", async () => {
    const { upload, serverResponse } = await startIncompleteUpload(headers, 4000);
    upload.destroy();
    await once(serverResponse, "close");
    expect(await readStatus(startUpload(url, headers).end(formatUpload(10_000)))).toBe(201);
  });

  test("does not store the upload of a client that disconnects after the last byte", async () => {
    const lookupStarted = new Promise((resolve) => {
      jest
        .spyOn(api.repositories.auth, "findAccount")
        .mockImplementationOnce(() => new Promise((finish) => resolve(finish)));
    });
    const upload = startUpload(url, headers).on("error", () => {});
    upload.end(formatUpload(0));
    const [[, serverResponse], finishLookup] = await Promise.all([once(api.server.server, "request"), lookupStarted]);
    upload.destroy();
    await once(serverResponse, "close");
    finishLookup({ createdAt: new Date(0) });
    await setImmediate();
    expect(await api.getJson("/backups", headers)).toEqual({ backups: [] });
  });

  test("keeps the capacity of a client that disconnects while its upload is being stored", async () => {
    const saveStarted = new Promise((resolve) => {
      jest
        .spyOn(api.repositories.backups, "saveBackup")
        .mockImplementationOnce(() => new Promise(() => resolve(undefined)));
    });
    const upload = startUpload(url, headers).on("error", () => {});
    upload.end(formatUpload(10_000));
    const [[, serverResponse]] = await Promise.all([once(api.server.server, "request"), saveStarted]);
    upload.destroy();
    await once(serverResponse, "close");
    const response = await uploadSmallBackup();
    expect([...getRejection(response), response.headers["retry-after"]]).toEqual([429, "tooManyRequests", "60"]);
  });
});

describe("the stall timeout", () => {
  beforeEach(() => startApi({ stallTimeoutMs: 1000 }));

  test("disconnects an upload that sends nothing more", async () => {
    const { upload } = await startIncompleteUpload(headers, 1);
    expect(await once(upload, "error")).toMatchObject([{ code: "ECONNRESET" }]);
  });

  test("does not end a slow upload that keeps sending", async () => {
    const upload = startUpload(url, headers);
    for (let index = 0; index < 12; index += 1) {
      upload.write(" ");
      await setTimeout(100);
    }
    expect(await readStatus(upload.end(formatUpload(0)))).toBe(201);
  });
});

describe("downloads", () => {
  const downloadLatest = (accountHeaders) => api.server.inject({ url: "/backups/latest", headers: accountHeaders });

  async function startPendingDownloads(count) {
    const readContent = jest.spyOn(api.repositories.backups, "readContent");
    for (let index = 0; index < count; index += 1) {
      await new Promise((resolve) => {
        readContent.mockImplementationOnce(() => new Promise(() => resolve(undefined)));
        downloadLatest(headers).catch(() => {});
      });
    }
  }

  beforeEach(async () => {
    await startApi();
    await uploadSmallBackup();
  });

  test("rejects a download above the account's limit", async () => {
    await startPendingDownloads(MAX_ACCOUNT_DOWNLOADS);
    expect(getRejection(await downloadLatest(headers))).toEqual([429, "tooManyRequests"]);
  });

  test("serves another account while one is at its limit", async () => {
    await startPendingDownloads(MAX_ACCOUNT_DOWNLOADS);
    const otherHeaders = await api.signIn("other@example.org");
    await api.uploadBackup(otherHeaders, createBackupFixture());
    expect((await downloadLatest(otherHeaders)).statusCode).toBe(200);
  });

  test("does not count completed downloads", async () => {
    await runConcurrently(MAX_ACCOUNT_DOWNLOADS, () => downloadLatest(headers));
    expect((await downloadLatest(headers)).statusCode).toBe(200);
  });
});
