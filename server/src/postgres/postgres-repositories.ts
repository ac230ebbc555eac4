import { sql } from "kysely";

import type { Repositories } from "../server-context";
import { createPostgresAuthRepository } from "./postgres-auth-repository";
import { createPostgresBackupRepository } from "./postgres-backup-repository";
import { createPostgresMapCacheRepository } from "./postgres-map-repositories";
import { createPostgresPlaceRepository } from "./postgres-place-repository";
import { createPostgresRateLimitRepository } from "./postgres-rate-limit-repository";
import type { Database } from "./tables";

export function createPostgresRepositories(database: Database): Repositories {
  return {
    auth: createPostgresAuthRepository(database),
    backups: createPostgresBackupRepository(database),
    mapCache: createPostgresMapCacheRepository(database),
    places: createPostgresPlaceRepository(database),
    rateLimits: createPostgresRateLimitRepository(database),
    async checkHealth() {
      await sql`select 1`.execute(database);
    },
  };
}
