import { fastifyRateLimit, normalizeIP, type FastifyRateLimitStore } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";

import type { ServerContext } from "../server-context";
import { ApiError } from "./api-error";

type StoreCallback = Parameters<FastifyRateLimitStore["incr"]>[1];

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** Requests with the same subject share a counter. */
  getSubject: (request: FastifyRequest) => string;
}

interface RateLimiter {
  /** Counts `request`. If it exceeds a limit, throws `tooManyRequests` and counts it against none. */
  consumeQuota: (request: FastifyRequest) => Promise<void>;
  /** Reverses `consumeQuota`. */
  refundQuota: (request: FastifyRequest) => Promise<void>;
}

/** Returns the client's IPv4 address or IPv6 /64 prefix. */
export function getClientIp(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** Registers the plugin with its counters in `repositories`, where every instance of the server shares them. */
export async function registerRateLimitPlugin(
  server: FastifyInstance,
  { repositories, clock, keys }: ServerContext,
): Promise<void> {
  class RepositoryStore implements FastifyRateLimitStore {
    incr(key: string, callback: StoreCallback, windowMs: number): void {
      const now = clock.getNow();
      repositories.rateLimits
        .incrementCounter(keys.hashValue("rateLimit", key), now, windowMs)
        .then(
          ({ count, expiresAt }) => callback(null, { current: count, ttl: expiresAt.getTime() - now.getTime() }),
          callback,
        );
    }

    decr(key: string, callback: StoreCallback): void {
      // `refundQuota` ignores the counter's new value.
      repositories.rateLimits
        .decrementCounter(keys.hashValue("rateLimit", key))
        .then(() => callback(null, { current: 0, ttl: 0 }), callback);
    }

    child(): this {
      return this;
    }
  }

  await server.register(fastifyRateLimit, { global: false, store: RepositoryStore });
}

export function createRateLimiter(server: FastifyInstance, limits: readonly RateLimit[]): RateLimiter {
  const limiters = limits.map(({ name, maxCount, windowMs, getSubject }) =>
    server.createRateLimit({
      max: maxCount,
      timeWindow: windowMs,
      keyGenerator: (request) => `${name}:${getSubject(request)}`,
    }),
  );
  return {
    async consumeQuota(request) {
      for (const [index, applyLimit] of limiters.entries()) {
        const status = await applyLimit(request);
        if (!status.isAllowed && status.isExceeded) {
          for (const appliedLimit of limiters.slice(0, index + 1)) await appliedLimit(request, { refund: true });
          throw new ApiError("tooManyRequests", { "retry-after": status.ttlInSeconds });
        }
      }
    },
    async refundQuota(request) {
      for (const applyLimit of limiters) await applyLimit(request, { refund: true });
    },
  };
}
