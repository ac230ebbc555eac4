import { createRenderPool } from "@/server/src/map/render/render-pool";
import { openDatabase } from "@/server/src/postgres/database";
import { createPostgresAreaRenderer } from "@/server/src/postgres/postgres-area-renderer";
import { createPostgresRepositories } from "@/server/src/postgres/postgres-repositories";
import { runMain } from "@/server/src/process-lifecycle";
import { readSettings, serverSettingsSchema } from "@/server/src/settings";

import { createDevServer } from "./create-dev-server";
import { createInMemoryRepositories } from "./in-memory-repositories";
import { importSampleAddresses } from "./sample-addresses";

runMain(async () => {
  const { HOST, PORT } = readSettings(serverSettingsSchema.pick({ HOST: true, PORT: true }), process.env);
  const database = process.env.DATABASE_URL ? await openDatabase(process.env.DATABASE_URL) : undefined;
  const repositories = database ? createPostgresRepositories(database) : createInMemoryRepositories();
  await importSampleAddresses(repositories);
  const server = await createDevServer({
    repositories,
    importedAreas: database && createPostgresAreaRenderer(database, createRenderPool()),
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  const url = await server.listen({ host: HOST, port: PORT });
  console.log(`Development API (${database ? "PostgreSQL" : "in memory"}) listening at ${url}`);
});
