import { openDatabase } from "@/server/src/postgres/database";
import { createPostgresRepositories } from "@/server/src/postgres/postgres-repositories";
import { runMain } from "@/server/src/process-lifecycle";
import type { Repositories } from "@/server/src/server-context";
import { readSettings, serverSettingsSchema } from "@/server/src/settings";

import { createDevServer } from "./create-dev-server";
import { createInMemoryRepositories } from "./in-memory-repositories";
import { importSampleAddresses } from "./sample-addresses";

async function openRepositories(databaseUrl: string | undefined): Promise<Repositories> {
  return databaseUrl ? createPostgresRepositories(await openDatabase(databaseUrl)) : createInMemoryRepositories();
}

runMain(async () => {
  const { HOST, PORT } = readSettings(serverSettingsSchema.pick({ HOST: true, PORT: true }), process.env);
  const databaseUrl = process.env.DATABASE_URL;
  const repositories = await openRepositories(databaseUrl);
  await importSampleAddresses(repositories);
  const server = await createDevServer({
    repositories,
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  const url = await server.listen({ host: HOST, port: PORT });
  console.log(`Development API (${databaseUrl ? "PostgreSQL" : "in memory"}) listening at ${url}`);
});
