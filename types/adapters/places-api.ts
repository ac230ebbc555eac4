import type { Coordinates } from "@/schemas/call";
import type { MapArea } from "@/schemas/map-areas-api";
import type { HousesResponse, ReverseResponse, StreetsResponse, SuggestResponse } from "@/schemas/places-api";
import type { Failure, Success } from "@/types/result";
import type { TaskOptions } from "@/types/task";

/** `offline`: no response arrived, as also after an abort. `serverError`: any response other than the expected one. */
export type LookupFailure = Failure<"offline" | "serverError">;
export type LookupResult<Body extends object> = Success<Body> | LookupFailure;

export interface HousesQuery {
  street: string;
  locality?: string | null;
  /** Chooses among streets of the same name. It is sent as given, so pass the street's coordinates, not the user's. */
  position?: Coordinates;
  from?: number;
  to?: number;
}

export interface AreaDownloadOptions extends TaskOptions {
  /** That of the installed pack, when the request is for an update. */
  contentHash?: string;
}

export type AreaDownloadFailure =
  /** `interrupted`: the connection was lost after a part of the pack had arrived. */
  | Failure<"offline" | "interrupted" | "cancelled" | "noData" | "serverError">
  | Failure<"serverBusy" | "tooManyRequests", { retryAfterSeconds?: number }>;

/** `packBytes` is unvalidated, and null when the server's pack has the given `contentHash`. */
export type AreaDownloadResult = Success<{ packBytes: Uint8Array | null }> | AreaDownloadFailure;

/** Addresses and streets from the app's own server. Requests carry no token, and never reject. */
export interface PlacesApi {
  /** `position` is rounded to about 10 km before it is sent. */
  suggestPlaces: (query: string, signal: AbortSignal, position?: Coordinates) => Promise<LookupResult<SuggestResponse>>;
  /** `position` is rounded to about 10 km before it is sent. */
  suggestStreets: (
    query: string,
    signal: AbortSignal,
    position?: Coordinates,
  ) => Promise<LookupResult<StreetsResponse>>;
  findNearestPlace: (coordinates: Coordinates, signal: AbortSignal) => Promise<LookupResult<ReverseResponse>>;
  listHouses: (query: HousesQuery, signal: AbortSignal) => Promise<LookupResult<HousesResponse>>;
  downloadMapArea: (area: MapArea, options?: AreaDownloadOptions) => Promise<AreaDownloadResult>;
}
