import { createInMemoryRepositories } from "@/dev/server/in-memory-repositories";

import { createTestApi, describeContract } from "./support/contract";

test.each(["auth", "rateLimits"])("deletes the expired rows of %s at start-up", async (repositoryName) => {
  const api = await createTestApi(createInMemoryRepositories());
  const deleteExpired = jest.spyOn(api.repositories[repositoryName], "deleteExpired");
  await api.server.listen({ host: "127.0.0.1", port: 0 });
  await api.server.close();
  expect(deleteExpired).toHaveBeenCalledWith(api.clock.getNow());
});

describeContract((openApi) => {
  let api;

  beforeEach(async () => {
    api = await openApi();
  });

  test("deletes only expired codes", async () => {
    const { auth } = api.repositories;
    await auth.saveCode({ accountId: "expired", codeHash: "first", clientHash: "client", expiresAt: new Date(1000) });
    await auth.saveCode({ accountId: "valid", codeHash: "second", clientHash: "client", expiresAt: new Date(3000) });
    await auth.deleteExpired(new Date(2000));
    expect(await auth.incrementCodeAttempts("expired", "client", new Date(0))).toHaveLength(0);
    expect(await auth.incrementCodeAttempts("valid", "client", new Date(0))).toHaveLength(1);
  });

  test("deletes only expired sessions", async () => {
    const { auth } = api.repositories;
    await auth.createSession({ tokenHash: "expired", accountId: "account", expiresAt: new Date(1000) }, new Date(0));
    await auth.createSession({ tokenHash: "valid", accountId: "account", expiresAt: new Date(3000) }, new Date(0));
    await auth.deleteExpired(new Date(2000));
    expect(await auth.findAccountId("expired", new Date(0))).toBeUndefined();
    expect(await auth.findAccountId("valid", new Date(0))).toBe("account");
  });

  test("deletes only expired rate limit counters", async () => {
    const { rateLimits } = api.repositories;
    await rateLimits.incrementCounter("expired", new Date(0), 1000);
    await rateLimits.incrementCounter("valid", new Date(0), 3000);
    await rateLimits.deleteExpired(new Date(2000));
    expect((await rateLimits.incrementCounter("expired", new Date(0), 1000)).count).toBe(1);
    expect((await rateLimits.incrementCounter("valid", new Date(0), 3000)).count).toBe(2);
  });
});
