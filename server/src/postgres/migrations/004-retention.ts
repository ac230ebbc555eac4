import { sql, type Migration } from "kysely";

export const RETENTION_MIGRATION: Migration = {
  async up(database) {
    await sql`
      -- An existing account does not count as new.
      alter table accounts add created_at timestamptz not null default 'epoch';
      alter table accounts alter created_at drop default;

      -- An account can have one code for each client.
      alter table sign_in_codes
        drop constraint sign_in_codes_pkey,
        add id bigint generated always as identity primary key,
        add client_hash text not null default '',
        add other_attempt_count integer not null default 0,
        alter attempt_count set default 0;
      create index on sign_in_codes (account_id);

      alter table backups
        add upload_bytes integer,
        add content_hash text,
        add received_at timestamptz not null default now(),
        add is_before_drop boolean not null default false;
      -- Only the phone's time is known for an existing backup, and only its month matters.
      update backups set received_at = least(now(), coalesce(
        (substring(meta_json from '"createdAt":"(2[0-9]{3}-[0-9]{2})-') || '-01T00:00Z')::timestamptz,
        now()
      ));
    `.execute(database);
  },
};
