import {
  create,
  type AxiosInstance,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
  type AxiosResponse,
} from "axios";

import type { TaskOptions } from "@/types/task";

const STALL_TIMEOUT_MS = 15_000;

/** Returns the client for the app's own server, which is the only host that the app contacts. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, allowAbsoluteUrls: false });
}

/**
 * Sends a request, and aborts it once no byte has been transferred for `STALL_TIMEOUT_MS`.
 * The first byte can take `processingTimeMs` longer.
 * The `timeout` option would fail a slow upload, because Android applies it to the whole transfer.
 */
export async function requestWithStallTimeout(
  httpClient: AxiosInstance,
  config: AxiosRequestConfig,
  { signal, onProgress, processingTimeMs = 0 }: TaskOptions & { processingTimeMs?: number } = {},
): Promise<AxiosResponse<unknown>> {
  const isUpload = config.data !== undefined;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimeout = setTimeout(abortRequest, STALL_TIMEOUT_MS + processingTimeMs);

  function restartStallTimeout(): void {
    clearTimeout(stallTimeout);
    stallTimeout = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  }

  function handleProgress({ progress }: AxiosProgressEvent): void {
    restartStallTimeout();
    if (progress !== undefined) onProgress?.(progress);
  }

  if (signal?.aborted) abortRequest();
  signal?.addEventListener("abort", abortRequest);
  try {
    return await httpClient.request<unknown>({
      ...config,
      signal: controller.signal,
      onUploadProgress: isUpload ? handleProgress : undefined,
      onDownloadProgress: isUpload ? restartStallTimeout : handleProgress,
    });
  } finally {
    clearTimeout(stallTimeout);
    signal?.removeEventListener("abort", abortRequest);
  }
}
