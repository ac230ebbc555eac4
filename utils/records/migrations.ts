import { migrateShardToVersion2 } from "./version-2-migration";

/** Converts from the previous version. A new collection, optional field or setting with a default needs no step. */
interface Migration {
  version: number;
  /** Returns undefined when `value` is malformed. */
  migrateShard?: (name: string, value: unknown) => unknown;
  migrateSnapshot?: (snapshot: Record<string, unknown>) => Record<string, unknown>;
}

/** One entry for each `SCHEMA_VERSION` after 1, in ascending order. */
export const MIGRATIONS: readonly Migration[] = [{ version: 2, migrateShard: migrateShardToVersion2 }];

function listMigrationsAfter(storedVersion: number): Migration[] {
  return MIGRATIONS.filter(({ version }) => version > storedVersion);
}

export function migrateShard(name: string, value: unknown, storedVersion: number): unknown {
  return listMigrationsAfter(storedVersion).reduce(
    (migrated, migration) => (migration.migrateShard ? migration.migrateShard(name, migrated) : migrated),
    value,
  );
}

export function migrateSnapshot(snapshot: Record<string, unknown>, storedVersion: number): Record<string, unknown> {
  return listMigrationsAfter(storedVersion).reduce(
    (migrated, migration) => migration.migrateSnapshot?.(migrated) ?? migrated,
    snapshot,
  );
}
