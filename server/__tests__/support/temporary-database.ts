import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";

import { Client } from "pg";

const CONNECTION_TIMEOUT_MS = 5000;
/** Linux packages authenticate by peer on this socket, and need a password over TCP. */
const LINUX_SOCKET_DIRECTORY = "/var/run/postgresql";

export interface TemporaryDatabase {
  url: string;
  /** With false, terminates every connection and rejects new ones, as a stopped PostgreSQL does. */
  setAvailable: (isAvailable: boolean) => Promise<void>;
  drop: () => Promise<void>;
}

/** Returns `DATABASE_URL`, or the local server's URL for the current user. The role must be able to create databases. */
export function getAdminDatabaseUrl(): string {
  const host = existsSync(LINUX_SOCKET_DIRECTORY) ? encodeURIComponent(LINUX_SOCKET_DIRECTORY) : "localhost";
  return process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@${host}/postgres`;
}

/** Runs `statement` on a connection of its own. */
export async function queryRows<Row extends object>(databaseUrl: string, statement: string): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const adminUrl = getAdminDatabaseUrl();
  const name = `doorleaf_test_${randomBytes(8).toString("hex")}`;
  await queryRows(adminUrl, `create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    async setAvailable(isAvailable) {
      await queryRows(adminUrl, `alter database ${name} allow_connections ${isAvailable}`);
      if (isAvailable) return;
      await queryRows(
        adminUrl,
        `select pg_terminate_backend(pid, ${CONNECTION_TIMEOUT_MS}) from pg_stat_activity where datname = '${name}'`,
      );
    },
    async drop() {
      await queryRows(adminUrl, `drop database ${name} with (force)`);
    },
  };
}
