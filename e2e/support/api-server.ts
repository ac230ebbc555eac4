import { createDevServer } from "@/dev/server/create-dev-server";
import type { ServerMode } from "@/dev/server/dev-api";
import { createInMemoryRepositories } from "@/dev/server/in-memory-repositories";
import { importSampleAddresses } from "@/dev/server/sample-addresses";
import { startProductionServer, type ProductionServer } from "@/server/__tests__/support/production-server";

import { test as appTest } from "./app-page";

/** Pass `url` to `openApp` as the `api` parameter. */
export interface ApiServer {
  url: string;
  getSignInCode: (email: string) => string;
}

interface DevServer extends ApiServer {
  setMode: (mode: ServerMode) => Promise<unknown>;
}

/** A test whose server fixtures each start a server of their own on a free loopback port. */
export const test = appTest.extend<{ productionServer: ProductionServer & ApiServer; devServer: DevServer }>({
  /** The production entry point on PostgreSQL and SMTP. It has no CORS, so the page's requests are forwarded. */
  productionServer: async ({ page }, runTest) => {
    const server = await startProductionServer();
    await page.route(`${server.url}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
    await runTest({ ...server, getSignInCode: server.smtp.getSignInCode });
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await server.stop();
  },

  /** The same routes in memory, which start faster, with the sample town's addresses. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
  devServer: async ({}, runTest) => {
    const codesByEmail = new Map<string, string>();
    const repositories = createInMemoryRepositories();
    await importSampleAddresses(repositories);
    const server = await createDevServer({
      repositories,
      onMail: ({ to, text }) => codesByEmail.set(to, /\d{8}/.exec(text)[0]),
    });
    await runTest({
      url: await server.listen({ host: "127.0.0.1", port: 0 }),
      getSignInCode: (email) => codesByEmail.get(email),
      setMode: (mode) => server.inject({ method: "PUT", url: "/dev/mode", body: { mode } }),
    });
    server.server.closeAllConnections();
    await server.close();
  },
});
