import type { FastifyInstance } from "fastify";

import { positionQuerySchema, searchQuerySchema } from "@/schemas/places-api";

import { MINUTE_MS } from "../durations";
import { parseInput } from "../http/api-error";
import { createRateLimiter, getClientIp, type RateLimit } from "../http/rate-limits";
import type { ServerContext } from "../server-context";
import { reverseGeocode } from "./reverse-geocode";
import { suggestPlaces } from "./suggest-places";

const LOOKUP_LIMIT: RateLimit = { name: "lookupsPerIp", maxCount: 300, windowMs: MINUTE_MS, getSubject: getClientIp };

export function registerPlaceRoutes(server: FastifyInstance, { repositories }: ServerContext): void {
  const { consumeQuota } = createRateLimiter(server, [LOOKUP_LIMIT]);

  server.get("/places/suggest", { onRequest: consumeQuota }, async ({ query }) => ({
    places: await suggestPlaces(repositories.places, parseInput(searchQuerySchema, query).q),
  }));

  server.get("/places/reverse", { onRequest: consumeQuota }, async ({ query }) => ({
    place: await reverseGeocode(repositories.places, parseInput(positionQuerySchema, query)),
  }));
}
