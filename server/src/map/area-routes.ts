import { TimeoutError } from "es-toolkit/error/TimeoutError";
import { withTimeout } from "es-toolkit/promise/withTimeout";
import type { FastifyInstance } from "fastify";

import { mapAreaParamsSchema, MAX_AREA_WAIT_MS } from "@/schemas/map-areas-api";

import { HOUR_MS, MINUTE_MS } from "../durations";
import { ApiError, parseInput } from "../http/api-error";
import { createRateLimiter, getClientIp, type RateLimit } from "../http/rate-limits";
import type { ServerContext } from "../server-context";
import { BUSY_HEADERS, createAreaPackSource } from "./area-packs";
import type { CacheEntry } from "./map-repository";

const DOWNLOAD_LIMIT: RateLimit = { name: "areasPerIp", maxCount: 120, windowMs: MINUTE_MS, getSubject: getClientIp };
const RENDER_LIMIT: RateLimit = { name: "rendersPerIp", maxCount: 120, windowMs: HOUR_MS, getSubject: getClientIp };

export function registerAreaRoutes(server: FastifyInstance, { repositories, areaRenderer }: ServerContext): void {
  const downloadLimiter = createRateLimiter(server, [DOWNLOAD_LIMIT]);
  const renderLimiter = createRateLimiter(server, [RENDER_LIMIT]);
  const getAreaPack = createAreaPackSource(areaRenderer, repositories.mapCache);

  server.get("/map/areas/:x/:y", { onRequest: downloadLimiter.consumeQuota }, async (request, response) => {
    const area = parseInput(mapAreaParamsSchema, request.params);
    const loadPack = (): Promise<CacheEntry> => getAreaPack(area, () => renderLimiter.consumeQuota(request));
    // After a timeout the render continues, and the client's next request finds its result.
    const { content, contentHash } = await withTimeout(loadPack, MAX_AREA_WAIT_MS).catch((error: unknown) => {
      throw error instanceof TimeoutError ? new ApiError("serverBusy", BUSY_HEADERS) : error;
    });

    const etag = `"${contentHash}"`;
    response.header("etag", etag);
    if (request.headers["if-none-match"]?.includes(etag)) return response.code(304).send();
    return response.type("application/vnd.pmtiles").send(content);
  });
}
