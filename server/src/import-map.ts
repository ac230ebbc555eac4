// `npm run map:import`: loads an OpenStreetMap extract's map features and addresses into PostgreSQL.
import { constants } from "node:os";
import { parseArgs } from "node:util";

import { convertExtract } from "./map/import/convert-extract";
import { deriveExtractName } from "./map/import/extract-name";
import { createProgressReporter, printWarning } from "./map/import/progress";
import { openDatabase } from "./postgres/database";
import { importExtract, removeExtract } from "./postgres/postgres-map-import";
import type { Database } from "./postgres/tables";
import { describeError, runMain } from "./process-lifecycle";
import { readSettings, serverSettingsSchema } from "./settings";

const USAGE = "usage: npm run map:import -- EXTRACT.osm.pbf [--name NAME]\n       npm run map:import -- --remove NAME";

async function runImport(database: Database, extractPath: string, name: string): Promise<void> {
  const batches = convertExtract({
    extractPath,
    reportProgress: createProgressReporter(),
    reportWarning: printWarning,
  });
  const { areaCount, addressCount, replacedCount } = await importExtract(database, name, batches).catch(
    (error: unknown) => {
      throw new Error(`Nothing was imported from ${extractPath}: ${describeError(error)}`, { cause: error });
    },
  );
  console.log(
    `Imported ${name} (squares: ${areaCount}, addresses: ${addressCount}, imports replaced: ${replacedCount})`,
  );
}

async function runRemoval(database: Database, name: string): Promise<void> {
  await removeExtract(database, name);
  console.log(`Removed ${name}`);
}

function parseCommand(): (database: Database) => Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { name: { type: "string" }, remove: { type: "string" } },
  });
  const { name, remove } = values;
  const [extractPath, ...extraArguments] = positionals;
  if (remove && !extractPath) return (database) => runRemoval(database, remove);
  if (remove || !extractPath || extraArguments.length > 0) throw new Error(USAGE);
  return (database) => runImport(database, extractPath, name?.trim() || deriveExtractName(extractPath));
}

// Unlike the default handlers, `process.exit` lets the temporary files be deleted. PostgreSQL rolls back.
for (const signal of ["SIGINT", "SIGTERM"] as const)
  process.on(signal, () => process.exit(128 + constants.signals[signal]));

runMain(async () => {
  const runCommand = parseCommand();
  const { DATABASE_URL } = readSettings(serverSettingsSchema.pick({ DATABASE_URL: true }), process.env);
  const database = await openDatabase(DATABASE_URL);
  await runCommand(database);
  await database.destroy();
});
