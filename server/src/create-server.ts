import { fastify, type FastifyInstance } from "fastify";

import { registerDeletionRoutes } from "./account-deletion/deletion-routes";
import { registerAuthRoutes } from "./auth/auth-routes";
import { registerBackupRoutes } from "./backups/backup-routes";
import { scheduleCleanup } from "./cleanup";
import { MINUTE_MS } from "./durations";
import { ApiError, handleError } from "./http/api-error";
import { createLoggerOptions, type LogStream } from "./http/logging";
import { registerRateLimitPlugin } from "./http/rate-limits";
import { deriveKeys } from "./keys";
import { registerAreaRoutes } from "./map/area-routes";
import { registerPlaceRoutes } from "./places/place-routes";
import { DEFAULT_QUOTAS, type Quotas } from "./quotas";
import type { ServerContext } from "./server-context";

/** Long enough for the largest upload on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;
const SOCKET_IDLE_TIMEOUT_MS = MINUTE_MS;

interface ServerOptions extends Omit<ServerContext, "keys" | "quotas"> {
  secretKey: Buffer;
  quotas?: Quotas;
  /** The reverse proxies whose `X-Forwarded-For` header identifies the client. */
  trustedProxies?: string[];
  /** Without it, nothing is logged. */
  logStream?: LogStream;
}

/** Returns the API, not yet listening. Hooks that the caller adds apply to every route. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { secretKey, trustedProxies = [], quotas = DEFAULT_QUOTAS, logStream, ...dependencies } = options;
  const context = { ...dependencies, quotas, keys: deriveKeys(secretKey) };
  const server = fastify({
    logger: logStream ? createLoggerOptions(logStream) : false,
    trustProxy: trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    frameworkErrors: handleError,
  });

  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError("notFound");
  });
  server.addHook("onRequest", (_request, response, done) => {
    response.header("cache-control", "no-store");
    done();
  });
  server.decorateRequest("accountId", "");
  await registerRateLimitPlugin(server, context);

  server.get("/health", async () => {
    await context.repositories.checkHealth();
    return { status: "ok" };
  });
  registerAuthRoutes(server, context);
  registerDeletionRoutes(server, context);
  registerBackupRoutes(server, context);
  registerPlaceRoutes(server, context);
  registerAreaRoutes(server, context);
  scheduleCleanup(server, context);
  return server;
}
