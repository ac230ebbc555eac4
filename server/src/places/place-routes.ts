import type { FastifyInstance } from "fastify";

import type { Coordinates } from "@/schemas/call";
import {
  housesQuerySchema,
  optionalPositionQuerySchema,
  positionQuerySchema,
  searchQuerySchema,
  type HousesResponse,
  type ReverseResponse,
  type StreetsResponse,
  type SuggestResponse,
} from "@/schemas/places-api";
import { calculateDistanceMeters } from "@/utils/common/distance";

import { MINUTE_MS } from "../durations";
import { parseInput } from "../http/api-error";
import { createRateLimiter, getClientIp, type RateLimit } from "../http/rate-limits";
import type { ServerContext } from "../server-context";
import { listHouses } from "./list-houses";
import { reverseGeocode } from "./reverse-geocode";
import { suggestPlaces, suggestStreets } from "./suggest-places";

const LOOKUP_LIMIT: RateLimit = { name: "lookupsPerIp", maxCount: 300, windowMs: MINUTE_MS, getSubject: getClientIp };

/** The server has data at a position when an address is this near. A search's position is rounded by up to 8 km. */
const SEARCH_COVERAGE_METERS = 15_000;
const REVERSE_COVERAGE_METERS = 2000;
const ANY_POSITION: Coordinates = { lat: 0, lng: 0 };

export function registerPlaceRoutes(server: FastifyInstance, { repositories }: ServerContext): void {
  const { consumeQuota } = createRateLimiter(server, [LOOKUP_LIMIT]);
  const routeOptions = { onRequest: consumeQuota };

  /** Without a position, returns whether there is any address at all. */
  async function hasAddresses(position?: Coordinates, radiusMeters = SEARCH_COVERAGE_METERS): Promise<boolean> {
    const address = await repositories.places.findNearestAddress(position ?? ANY_POSITION);
    return address !== undefined && (!position || calculateDistanceMeters(position, address) <= radiusMeters);
  }

  server.get("/places/suggest", routeOptions, async ({ query }): Promise<SuggestResponse> => {
    const position = parseInput(optionalPositionQuerySchema, query);
    const places = await suggestPlaces(repositories.places, parseInput(searchQuerySchema, query).q, position);
    return { places, hasData: places.length > 0 || (await hasAddresses(position)) };
  });

  server.get("/places/streets", routeOptions, async ({ query }): Promise<StreetsResponse> => {
    const position = parseInput(optionalPositionQuerySchema, query);
    const streets = await suggestStreets(repositories.places, parseInput(searchQuerySchema, query).q, position);
    return { streets, hasData: streets.length > 0 || (await hasAddresses(position)) };
  });

  server.get("/places/houses", routeOptions, async ({ query }): Promise<HousesResponse> => {
    const position = parseInput(optionalPositionQuerySchema, query);
    const result = await listHouses(repositories.places, parseInput(housesQuerySchema, query), position);
    return { ...result, hasData: result.street !== null || (await hasAddresses(position)) };
  });

  server.get("/places/reverse", routeOptions, async ({ query }): Promise<ReverseResponse> => {
    const position = parseInput(positionQuerySchema, query);
    const result = await reverseGeocode(repositories.places, position);
    return { ...result, hasData: result.place !== null || (await hasAddresses(position, REVERSE_COVERAGE_METERS)) };
  });
}
