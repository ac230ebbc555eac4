import type { FastifyInstance } from "fastify";

import { HOUR_MS } from "./durations";
import type { ServerContext } from "./server-context";

const CLEANUP_INTERVAL_MS = HOUR_MS;

/** Deletes expired codes, sessions and rate limit counters while `server` listens. */
export function scheduleCleanup(server: FastifyInstance, { repositories, clock }: ServerContext): void {
  function deleteExpiredRows(): void {
    const now = clock.getNow();
    Promise.all([repositories.auth.deleteExpired(now), repositories.rateLimits.deleteExpired(now)]).catch(
      (error: unknown) => server.log.error({ err: error }, "deleting expired rows failed"),
    );
  }

  let timer: ReturnType<typeof setInterval> | undefined;
  server.addHook("onListen", (done) => {
    // An instance that is restarted more often than the interval would otherwise never delete a row.
    deleteExpiredRows();
    timer = setInterval(deleteExpiredRows, CLEANUP_INTERVAL_MS);
    done();
  });
  server.addHook("onClose", (_server, done) => {
    clearInterval(timer);
    done();
  });
}
