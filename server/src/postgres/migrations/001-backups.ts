import { sql, type Migration } from "kysely";

export const BACKUPS_MIGRATION: Migration = {
  async up(database) {
    await sql`
      create table accounts (id text primary key);

      create table sign_in_codes (
        account_id text primary key,
        code_hash text not null,
        attempt_count integer not null,
        expires_at timestamptz not null
      );

      create table sessions (
        token_hash text primary key,
        account_id text not null references accounts on delete cascade,
        expires_at timestamptz not null
      );
      create index on sessions (account_id);

      create table backups (
        account_id text not null references accounts on delete cascade,
        id text not null,
        sequence_number bigint generated always as identity,
        -- Not jsonb, which rejects a NUL character or a lone surrogate in a device label.
        meta_json text not null,
        content bytea not null,
        primary key (account_id, id)
      );
      -- Ciphertext does not compress.
      alter table backups alter content set storage external;

      -- Unlogged, so that counting a request does not wait for a disk flush. A database crash resets the counters.
      create unlogged table rate_limits (
        key text primary key,
        count integer not null,
        expires_at timestamptz not null
      );
    `.execute(database);
  },
};
