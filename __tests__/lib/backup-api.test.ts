import { createBackupApi } from "@/lib/backup-api";
import { createHttpClient } from "@/lib/http-client";

const OFFLINE = { ok: false, reason: "offline" };

function createApi(adapter) {
  const httpClient = createHttpClient("https://backup.doorleaf.example/api");
  httpClient.defaults.adapter = adapter;
  return createBackupApi(httpClient);
}

/** Starts an upload that ends only when it is aborted. */
async function startPendingUpload(options) {
  const adapter = jest.fn(({ signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)));
  const result = createApi(adapter).uploadBackup("token-1", {}, options);
  await jest.advanceTimersByTimeAsync(0);
  return { result, config: adapter.mock.calls[0][0] };
}

test("names the server by its host", () => {
  expect(createApi(jest.fn()).serverName).toBe("backup.doorleaf.example");
});

test("sends the token as a bearer header", async () => {
  const { config } = await startPendingUpload();
  expect(config.headers.Authorization).toBe("Bearer token-1");
});

test("aborts after 15 s without progress", async () => {
  const { result } = await startPendingUpload();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toEqual(OFFLINE);
});

test("continues past 15 s while the upload makes progress", async () => {
  const { config } = await startPendingUpload();
  await jest.advanceTimersByTimeAsync(14_999);
  config.onUploadProgress({ progress: 0.5 });
  await jest.advanceTimersByTimeAsync(14_999);
  expect(config.signal.aborted).toBe(false);
});

test("reports the upload's progress and not that of its response", async () => {
  const onProgress = jest.fn();
  const { config } = await startPendingUpload({ onProgress });
  config.onUploadProgress({ progress: 1 });
  config.onDownloadProgress({ progress: 0.5 });
  expect(onProgress.mock.calls).toEqual([[1]]);
});

test("aborts with the caller's signal", async () => {
  const controller = new AbortController();
  const { config } = await startPendingUpload({ signal: controller.signal });
  controller.abort();
  expect(config.signal.aborted).toBe(true);
});

test.each([
  [200, "<html></html>", "offline"],
  [200, '{"backups":[', "offline"],
  [404, "<html></html>", "offline"],
  [500, '{"error":"serverError"}', "offline"],
  [502, "Bad Gateway", "offline"],
  [401, "", "unauthorized"],
  [413, "<html></html>", "tooLarge"],
  [404, '{"error":"notFound"}', "notFound"],
])("classifies status %d with body %j as %s", async (status, data, reason) => {
  const api = createApi(async () => ({ status, data, headers: {} }));
  expect(await api.listBackups("token-1")).toEqual({ ok: false, reason, isServerError: status >= 500 || undefined });
});
