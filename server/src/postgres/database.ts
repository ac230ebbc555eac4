import { CamelCasePlugin, Kysely, Migrator, PostgresDialect } from "kysely";
import { Pool } from "pg";

import { describeError } from "../process-lifecycle";
import { BACKUPS_MIGRATION } from "./migrations/001-backups";
import { PLACES_MIGRATION } from "./migrations/002-places";
import { MAP_MIGRATION } from "./migrations/003-map";
import { RETENTION_MIGRATION } from "./migrations/004-retention";
import type { Database, Tables } from "./tables";

const CONNECTION_TIMEOUT_MS = 5000;

/** Applied in key order. A released migration is never edited. */
const MIGRATIONS = {
  "001-backups": BACKUPS_MIGRATION,
  "002-places": PLACES_MIGRATION,
  "003-map": MAP_MIGRATION,
  "004-retention": RETENTION_MIGRATION,
};

function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits "error", which ends the process unless it has a listener. Nothing else is needed:
  // a query that uses the connection rejects, and the pool replaces it.
  const ignoreError = (): void => undefined;
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));
  return pool;
}

/** Connects and applies pending migrations, under a lock that lets several instances start at once. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl) }),
    plugins: [new CamelCasePlugin()],
  });
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await database.destroy();
    throw new Error(`Cannot open the database at DATABASE_URL: ${describeError(error)}`, { cause: error });
  }
  return database;
}
