import { createInMemoryRepositories } from "@/dev/server/in-memory-repositories";

import { createBackupFixture, createBearerHeaders } from "./support/api-client";
import { createTestApi, EMAIL, getRejection, runConcurrently } from "./support/contract";

let api;

beforeEach(async () => {
  api = await createTestApi(createInMemoryRepositories(), { trustedProxies: ["10.0.0.0/8"] });
});

test.each([
  ["/unknown", [404, "notFound"]],
  ["/dev/mail", [404, "notFound"]],
  ["/backups/%zz", [400, "invalidRequest"]],
])("answers %s in the API's error format", async (url, expectedRejection) => {
  expect(getRejection(await api.server.inject({ url }))).toEqual(expectedRejection);
});

test("forbids caching of responses", async () => {
  const response = await api.server.inject({ url: "/backups", headers: await api.signIn() });
  expect(response.headers["cache-control"]).toBe("no-store");
});

test.each([
  ["uses X-Forwarded-For from a trusted proxy", "10.0.0.1", 6],
  ["ignores X-Forwarded-For from any other client", "192.0.2.1", 5],
])("%s", async (_title, remoteAddress, expectedMessageCount) => {
  await runConcurrently(6, (index) =>
    api.requestCode(EMAIL, {
      remoteAddress,
      headers: { "x-forwarded-for": `198.51.100.${index}` },
    }),
  );
  expect(api.messages).toHaveLength(expectedMessageCount);
});

describe("the log", () => {
  test("holds route patterns but no address, code, token, query or body", async () => {
    const code = await api.receiveCode();
    const { token } = (await api.submitCode(code)).json();
    await api.uploadBackup(createBearerHeaders(token), createBackupFixture({ name: "Alvarez" }));
    for (const url of ["/places/suggest?q=Orchard", "/unknown?q=Orchard", "/backups/Orchard%zz"])
      await api.getJson(url);

    const log = api.logLines.join("");
    expect(log).toContain('"route":"/places/suggest"');
    for (const value of [EMAIL, code, token, "Alvarez", "Orchard", "127.0.0.1"]) expect(log).not.toContain(value);
  });

  test("holds an error's code instead of its message", async () => {
    api.mailer.sendMail.mockRejectedValue(Object.assign(new Error(`550 ${EMAIL} unknown`), { code: "EENVELOPE" }));
    await api.requestCode();
    expect(api.logLines.join("")).toContain("EENVELOPE");
    expect(api.logLines.join("")).not.toContain(EMAIL);
  });
});
