import { sql } from "kysely";

import { BYTES_PER_MEGABYTE } from "@/schemas/limits";

import type { Database } from "./tables";
import type { MapCacheRepository, MapDataRepository } from "../map/map-repository";

/** About 3,000 squares. */
const CACHE_CAPACITY_BYTES = 10_000 * BYTES_PER_MEGABYTE;

export function createPostgresMapCacheRepository(
  database: Database,
  capacityBytes = CACHE_CAPACITY_BYTES,
): MapCacheRepository {
  return {
    findEntry: (key) =>
      database.selectFrom("mapCache").select(["content", "contentHash"]).where("key", "=", key).executeTakeFirst(),

    async storeEntry(key, { content, contentHash }) {
      await database
        .insertInto("mapCache")
        .values({ key, content, contentHash })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      // An import holds locks on the entries that it has deleted, until it commits.
      await sql`
        delete from map_cache where key in (
          select key from map_cache
          where id <= (
            select max(id) from (select id, sum(length(content)) over (order by id desc) as total from map_cache) as totals
            where total > ${capacityBytes}
          )
          for update skip locked
        )
      `.execute(database);
    },

    // PostgreSQL releases the lock when the transaction ends, also if this instance dies.
    runExclusively: (key, runTask) =>
      database.transaction().execute(async (transaction) => {
        await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
        return runTask();
      }),
  };
}

export function createPostgresMapDataRepository(database: Database): MapDataRepository {
  return {
    async getDataVersion() {
      const { version } = await database
        .selectFrom("mapImports")
        .select(sql<string>`md5(coalesce(string_agg(id::text, ',' order by id), ''))`.as("version"))
        .executeTakeFirstOrThrow();
      return version;
    },

    findArea: ({ x, y }) =>
      database
        .selectFrom("mapAreas")
        .select("name")
        .where("x", "=", x)
        .where("y", "=", y)
        .orderBy("importId", "desc")
        .executeTakeFirst(),

    async findChunks({ z, x, y }) {
      const rows = await database
        .selectFrom("mapChunks")
        .select("content")
        .where((where) => where.and({ z, x, y }))
        .orderBy("importId", "desc")
        .orderBy("id")
        .execute();
      return rows.map(({ content }) => content);
    },
  };
}
