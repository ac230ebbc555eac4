import type { AxiosInstance } from "axios";

import { MS_PER_SECOND } from "@/constants/time";
import { reverseResponseSchema, suggestResponseSchema } from "@/schemas/places-api";
import type { PlacesApi } from "@/types/adapters/places-api";

const LOOKUP_TIMEOUT_MS = 15 * MS_PER_SECOND;

export function createPlacesApi(httpClient: AxiosInstance): PlacesApi {
  /** Resolves to undefined when the request fails: without a connection, the address is simply typed. */
  function fetchBody(path: string, params: object, signal: AbortSignal): Promise<unknown> {
    return httpClient.get<unknown>(path, { params, signal, timeout: LOOKUP_TIMEOUT_MS }).then(
      ({ data }) => data,
      () => undefined,
    );
  }

  return {
    suggestPlaces: async (query, signal) =>
      suggestResponseSchema.safeParse(await fetchBody("/places/suggest", { q: query }, signal)).data?.places ?? [],
    findNearestPlace: async ({ lat, lng }, signal) =>
      reverseResponseSchema.safeParse(await fetchBody("/places/reverse", { lat, lng }, signal)).data?.place ?? null,
  };
}
