import { sql } from "kysely";

import type { Database } from "./tables";
import type { RateLimitRepository } from "../http/rate-limit-repository";

export function createPostgresRateLimitRepository(database: Database): RateLimitRepository {
  return {
    incrementCounter(key, now, windowMs, amount = 1) {
      const isExpired = sql`rate_limits.expires_at <= ${now}`;
      return database
        .insertInto("rateLimits")
        .values({ key, count: amount, expiresAt: new Date(now.getTime() + windowMs) })
        .onConflict((conflict) =>
          conflict.column("key").doUpdateSet({
            count: sql`case when ${isExpired} then 0 else rate_limits.count end + excluded.count`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
          }),
        )
        .returning(["count", "expiresAt"])
        .executeTakeFirstOrThrow();
    },

    async decrementCounter(key, amount = 1) {
      await database
        .updateTable("rateLimits")
        .set({ count: sql`greatest(count - ${amount}, 0)` })
        .where("key", "=", key)
        .execute();
    },

    async deleteExpired(now) {
      await database.deleteFrom("rateLimits").where("expiresAt", "<=", now).execute();
    },
  };
}
