import { getAdminDatabaseUrl, queryRows } from "@/server/__tests__/support/temporary-database";
import { describeError, runMain } from "@/server/src/process-lifecycle";

import { findChromium } from "./find-chromium";

async function checkPostgres(): Promise<void> {
  try {
    const roles = await queryRows(
      getAdminDatabaseUrl(),
      "select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)",
    );
    if (roles.length === 0) throw new Error("the role lacks CREATEDB");
  } catch (error) {
    throw new Error(
      `PostgreSQL is not available: ${describeError(error)}\n` +
        "Start the local server and give your user a role that can create databases " +
        "(sudo -u postgres createuser --createdb $USER), or set DATABASE_URL.",
      { cause: error },
    );
  }
}

runMain(async () => {
  findChromium();
  await checkPostgres();
});
