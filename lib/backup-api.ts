import { HttpStatusCode, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { z } from "zod";

import {
  apiErrorSchema,
  backupListSchema,
  backupSchema,
  sessionResponseSchema,
  uploadResponseSchema,
  type ApiErrorCode,
} from "@/schemas/backup-api";
import type { ApiFailure, ApiResult, BackupApi } from "@/types/adapters/backup-api";
import type { TaskOptions } from "@/types/task";

import { requestWithStallTimeout } from "./http-client";

const OFFLINE: ApiFailure = { ok: false, reason: "offline" };

/** The statuses that a reverse proxy can send without the API's error body. */
const ERROR_CODES_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  [HttpStatusCode.Unauthorized]: "unauthorized",
  [HttpStatusCode.PayloadTooLarge]: "tooLarge",
};

const anyObjectSchema = z.object({});
const noContentSchema = z.literal("").transform(() => ({}));

type ApiRequest = Pick<AxiosRequestConfig, "method" | "url" | "data"> & { token?: string };

function classifyErrorResponse({ status, data, headers }: AxiosResponse<unknown>): ApiFailure {
  if (status >= 500) return { ...OFFLINE, isServerError: true };
  const reason = apiErrorSchema.safeParse(data).data?.error ?? ERROR_CODES_BY_STATUS[status];
  if (reason === undefined || reason === "serverError") return OFFLINE;
  return { ok: false, reason, retryAfterSeconds: Number(headers["retry-after"]) || undefined };
}

export function createBackupApi(httpClient: AxiosInstance): BackupApi {
  async function sendRequest<Body extends object>(
    { token, ...config }: ApiRequest,
    bodySchema: z.ZodType<Body>,
    options?: TaskOptions,
  ): Promise<ApiResult<Body>> {
    const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
    let response: AxiosResponse<unknown>;
    try {
      response = await requestWithStallTimeout(httpClient, { ...config, headers, validateStatus: null }, options);
    } catch {
      return OFFLINE;
    }
    if (response.status >= 300) return classifyErrorResponse(response);
    // A captive portal answers every request with 200 and its own page.
    const body = bodySchema.safeParse(response.data);
    return body.success ? { ok: true, ...body.data } : OFFLINE;
  }

  return {
    serverName: (httpClient.defaults.baseURL ?? "").replace(/^https?:\/\/([^/]+).*$/, "$1"),
    checkHealth: (options) => sendRequest({ url: "/health" }, anyObjectSchema, options),
    requestCode: (email, language, options) =>
      sendRequest({ method: "POST", url: "/auth/codes", data: { email, language } }, anyObjectSchema, options),
    createSession: (email, code) =>
      sendRequest({ method: "POST", url: "/auth/sessions", data: { email, code } }, sessionResponseSchema),
    deleteSession: (token) => sendRequest({ method: "DELETE", url: "/auth/sessions/current", token }, noContentSchema),
    deleteOtherSessions: (token, options) =>
      sendRequest({ method: "DELETE", url: "/auth/sessions/others", token }, noContentSchema, options),
    deleteAccount: (token, options) =>
      sendRequest({ method: "DELETE", url: "/account", token }, noContentSchema, options),
    listBackups: (token, options) => sendRequest({ url: "/backups", token }, backupListSchema, options),
    uploadBackup: (token, backup, options) =>
      sendRequest({ method: "POST", url: "/backups", token, data: backup }, uploadResponseSchema, options),
    downloadBackup: (token, backupId, options) =>
      sendRequest({ url: `/backups/${backupId}`, token }, backupSchema, options),
  };
}
