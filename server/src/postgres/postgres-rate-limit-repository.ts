import { sql } from "kysely";

import type { Database } from "./tables";
import type { RateLimitRepository } from "../http/rate-limit-repository";

export function createPostgresRateLimitRepository(database: Database): RateLimitRepository {
  return {
    incrementCounter(key, now, windowMs) {
      const isExpired = sql`rate_limits.expires_at <= ${now}`;
      return database
        .insertInto("rateLimits")
        .values({ key, count: 1, expiresAt: new Date(now.getTime() + windowMs) })
        .onConflict((conflict) =>
          conflict.column("key").doUpdateSet({
            count: sql`case when ${isExpired} then 1 else rate_limits.count + 1 end`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
          }),
        )
        .returning(["count", "expiresAt"])
        .executeTakeFirstOrThrow();
    },

    async decrementCounter(key) {
      await database
        .updateTable("rateLimits")
        .set((expression) => ({ count: expression("count", "-", 1) }))
        .where("key", "=", key)
        .where("count", ">", 0)
        .execute();
    },

    async deleteExpired(now) {
      await database.deleteFrom("rateLimits").where("expiresAt", "<=", now).execute();
    },
  };
}
