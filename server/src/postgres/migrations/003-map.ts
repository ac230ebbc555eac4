import { sql, type Migration } from "kysely";

export const MAP_MIGRATION: Migration = {
  async up(database) {
    await sql`
      create table map_imports (
        id integer generated always as identity primary key,
        name text not null,
        -- In degrees. Null only inside the importing transaction.
        bounds box
      );

      create table map_areas (
        x integer not null,
        y integer not null,
        import_id integer not null,
        name text not null,
        primary key (x, y, import_id)
      );
      create index on map_areas (import_id);

      create table map_chunks (
        id bigint generated always as identity primary key,
        import_id integer not null,
        z integer not null,
        x integer not null,
        y integer not null,
        content bytea not null
      );
      create index on map_chunks (z, x, y);
      create index on map_chunks (import_id);

      create table map_cache (
        -- Orders the entries by age. There is no timestamp, which would record when a square was requested.
        id bigint generated always as identity,
        key text primary key,
        content_hash text not null,
        content bytea not null
      );

      -- Varints and PNG files do not compress.
      alter table map_chunks alter content set storage external;
      alter table map_cache alter content set storage external;
    `.execute(database);
  },
};
