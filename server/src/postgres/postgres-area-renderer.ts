import { createPostgresMapCacheRepository, createPostgresMapDataRepository } from "./postgres-map-repositories";
import type { Database } from "./tables";
import type { AreaRenderer } from "../map/area-packs";
import { createAreaRenderer } from "../map/area-renderer";
import type { RenderPool } from "../map/render/render-pool";

export function createPostgresAreaRenderer(database: Database, pool: RenderPool): AreaRenderer {
  return createAreaRenderer(
    createPostgresMapDataRepository(database),
    createPostgresMapCacheRepository(database),
    pool,
  );
}
