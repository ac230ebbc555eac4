import { HttpStatusCode, type AxiosInstance, type AxiosResponse } from "axios";
import { round } from "es-toolkit/math/round";
import type { z } from "zod";

import { MS_PER_SECOND } from "@/constants/time";
import type { Coordinates } from "@/schemas/call";
import { MAX_AREA_WAIT_MS, type MapArea } from "@/schemas/map-areas-api";
import {
  housesResponseSchema,
  reverseResponseSchema,
  SEARCH_POSITION_DECIMALS,
  streetsResponseSchema,
  suggestResponseSchema,
} from "@/schemas/places-api";
import type { AreaDownloadOptions, AreaDownloadResult, LookupResult, PlacesApi } from "@/types/adapters/places-api";

import { requestWithStallTimeout } from "./http-client";

const LOOKUP_TIMEOUT_MS = 15 * MS_PER_SECOND;

function roundPosition(position: Coordinates | undefined): Coordinates | undefined {
  if (!position) return undefined;
  return { lat: round(position.lat, SEARCH_POSITION_DECIMALS), lng: round(position.lng, SEARCH_POSITION_DECIMALS) };
}

function convertAreaResponse({ status, data, headers }: AxiosResponse<unknown>): AreaDownloadResult {
  const retryAfterSeconds = Number(headers["retry-after"]) || undefined;
  const resultsByStatus: Partial<Record<number, AreaDownloadResult>> = {
    [HttpStatusCode.NotModified]: { ok: true, packBytes: null },
    [HttpStatusCode.NotFound]: { ok: false, reason: "noData" },
    [HttpStatusCode.TooManyRequests]: { ok: false, reason: "tooManyRequests", retryAfterSeconds },
    [HttpStatusCode.ServiceUnavailable]: { ok: false, reason: "serverBusy", retryAfterSeconds },
  };
  if (status === 200) return { ok: true, packBytes: new Uint8Array(data as ArrayBuffer) };
  return resultsByStatus[status] ?? { ok: false, reason: "serverError" };
}

export function createPlacesApi(httpClient: AxiosInstance): PlacesApi {
  async function lookUp<Body extends object>(
    path: string,
    params: object,
    bodySchema: z.ZodType<Body>,
    signal: AbortSignal,
  ): Promise<LookupResult<Body>> {
    const response = await httpClient
      .get<unknown>(path, { params, signal, timeout: LOOKUP_TIMEOUT_MS, validateStatus: null })
      .catch(() => undefined);
    if (!response) return { ok: false, reason: "offline" };
    const body = bodySchema.safeParse(response.data);
    return body.success ? { ok: true, ...body.data } : { ok: false, reason: "serverError" };
  }

  async function downloadMapArea({ x, y }: MapArea, options: AreaDownloadOptions = {}): Promise<AreaDownloadResult> {
    const { contentHash, signal, onProgress } = options;
    const headers = contentHash === undefined ? {} : { "If-None-Match": `"${contentHash}"` };
    let hasReceivedBytes = false;
    function handleProgress(fraction: number): void {
      hasReceivedBytes = true;
      onProgress?.(fraction);
    }

    try {
      const response = await requestWithStallTimeout(
        httpClient,
        { url: `/map/areas/${x}/${y}`, headers, responseType: "arraybuffer", validateStatus: null },
        { signal, onProgress: handleProgress, processingTimeMs: MAX_AREA_WAIT_MS },
      );
      return convertAreaResponse(response);
    } catch {
      if (signal?.aborted) return { ok: false, reason: "cancelled" };
      return { ok: false, reason: hasReceivedBytes ? "interrupted" : "offline" };
    }
  }

  return {
    suggestPlaces: (query, signal, position) =>
      lookUp("/places/suggest", { q: query, ...roundPosition(position) }, suggestResponseSchema, signal),
    suggestStreets: (query, signal, position) =>
      lookUp("/places/streets", { q: query, ...roundPosition(position) }, streetsResponseSchema, signal),
    findNearestPlace: ({ lat, lng }, signal) => lookUp("/places/reverse", { lat, lng }, reverseResponseSchema, signal),
    listHouses: ({ position, ...query }, signal) =>
      lookUp("/places/houses", { ...query, lat: position?.lat, lng: position?.lng }, housesResponseSchema, signal),
    downloadMapArea,
  };
}
