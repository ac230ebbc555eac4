import { createFakeClock } from "@/dev/fakes/fake-clock";
import { createInMemoryRepositories } from "@/dev/server/in-memory-repositories";
import { createSampleAreaRenderer } from "@/dev/server/sample-area-renderer";
import { createServer } from "@/server/src/create-server";
import { openDatabase } from "@/server/src/postgres/database";
import { createPostgresRepositories } from "@/server/src/postgres/postgres-repositories";

import { createBearerHeaders } from "./api-client";
import { createTemporaryDatabase } from "./temporary-database";

export const EMAIL = "ruth@example.org";

/** Returns a server that is not listening, with a fake clock, a recording mailer and a recording log. */
export async function createTestApi(repositories, options = {}) {
  const clock = createFakeClock("2027-01-09T10:00Z");
  const messages = [];
  const logLines = [];
  const mailer = { sendMail: jest.fn(async (message) => void messages.push(message)) };
  const logStream = { write: (line) => logLines.push(line) };
  const server = await createServer({
    repositories,
    mailer,
    clock,
    areaRenderer: createSampleAreaRenderer(),
    secretKey: Buffer.alloc(32),
    logStream,
    ...options,
  });

  const api = {
    server,
    repositories,
    clock,
    mailer,
    messages,
    logLines,
    requestCode: (email = EMAIL, request = {}) =>
      server.inject({ method: "POST", url: "/auth/codes", payload: { email }, ...request }),
    submitCode: (code, email = EMAIL, request = {}) =>
      server.inject({ method: "POST", url: "/auth/sessions", payload: { email, code }, ...request }),
    async receiveCode(email = EMAIL, request = {}) {
      await api.requestCode(email, request);
      return messages.at(-1).text.match(/\d{8}/)[0];
    },
    /** Returns the headers that authenticate a request. */
    async signIn(email = EMAIL) {
      const response = await api.submitCode(await api.receiveCode(email), email);
      return createBearerHeaders(response.json().token);
    },
    uploadBackup: (headers, payload) => server.inject({ method: "POST", url: "/backups", headers, payload }),
    getJson: async (url, headers = {}) => (await server.inject({ url, headers })).json(),
  };
  return api;
}

/** Defines the same tests for both sets of repositories. `openApi` returns a server with empty storage. */
export function describeContract(defineTests) {
  describe("in memory", () => defineTests((options) => createTestApi(createInMemoryRepositories(), options)));

  describe("on PostgreSQL", () => {
    let temporaryDatabase;
    let database;

    beforeAll(async () => {
      temporaryDatabase = await createTemporaryDatabase();
      database = await openDatabase(temporaryDatabase.url);
    });

    afterAll(async () => {
      await database.destroy();
      await temporaryDatabase.drop();
    });

    defineTests(async (options) => {
      for (const { name } of await database.introspection.getTables()) await database.deleteFrom(name).execute();
      return createTestApi(createPostgresRepositories(database), options);
    });
  });
}

/** Returns the status and the error code of a rejection. */
export function getRejection(response) {
  return [response.statusCode, response.json().error];
}

export const getWrongCode = (code) => (code === "00000000" ? "11111111" : "00000000");

export function runConcurrently(count, runOperation) {
  return Promise.all(Array.from({ length: count }, (_, index) => runOperation(index)));
}
