import { sql, type Migration } from "kysely";

export const PLACES_MIGRATION: Migration = {
  async up(database) {
    await sql`
      create table streets (
        id integer primary key,
        region_id text not null,
        name text not null,
        locality text,
        postcode text,
        is_number_first boolean not null,
        lat double precision not null,
        lng double precision not null,
        tokens tsvector not null
      );
      create index on streets (region_id);
      -- With fastupdate, every search after an import would scan the index's pending list.
      create index on streets using gin (tokens) with (fastupdate = off);

      create table addresses (
        -- No foreign key: one transaction writes both tables, and a check per row would dominate its duration.
        street_id integer not null,
        house_number text not null,
        base_number text collate "C" not null,
        postcode text,
        lat double precision not null,
        lng double precision not null
      );
      create index on addresses (street_id, base_number);
      -- Not SP-GiST, whose quadtree fails with "getQuadrant: impossible case" on points 1e-6 apart.
      create index on addresses using gist (point(lng, lat));

      create table vocabulary (
        -- In byte order, the words that share a prefix are adjacent.
        word text collate "C" not null,
        region_id text not null,
        primary key (word, region_id)
      );
    `.execute(database);
  },
};
