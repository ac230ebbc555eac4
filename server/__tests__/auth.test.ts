import { createBackupFixture } from "./support/api-client";
import { describeContract, EMAIL, getRejection, getWrongCode, runConcurrently } from "./support/contract";

const MINUTES_PER_DAY = 1440;

const countStatus = (responses, status) => responses.filter(({ statusCode }) => statusCode === status).length;

describeContract((openApi) => {
  let api;

  beforeEach(async () => {
    api = await openApi();
  });

  describe("POST /auth/codes", () => {
    test("answers alike for a known and a new address", async () => {
      await api.signIn();
      const responses = [await api.requestCode(EMAIL), await api.requestCode("new@example.org")];
      for (const response of responses) expect([response.statusCode, response.body]).toEqual([202, "{}"]);
    });

    test.each(["", "ruth", "a@example.org,b@example.org", "a@example.org\r\nBcc: b@example.org", null])(
      "rejects the address %j",
      async (email) => {
        expect(getRejection(await api.requestCode(email))).toEqual([400, "invalidRequest"]);
      },
    );

    test.each([
      [undefined, "is your Doorleaf code"],
      ["es", "es tu código de Doorleaf"],
      ["fr-CA", "est votre code Doorleaf"],
      ["it", "è il tuo codice Doorleaf"],
      ["pt-BR", "é o seu código do Doorleaf"],
      ["de", "ist dein Doorleaf-Code"],
      ["ja", "is your Doorleaf code"],
      ["toString", "is your Doorleaf code"],
    ])("writes the sign-in mail for language %s", async (language, expectedSubject) => {
      await api.server.inject({ method: "POST", url: "/auth/codes", payload: { email: EMAIL, language } });
      expect(api.messages[0].subject).toContain(expectedSubject);
    });

    test("mails at most 5 codes an hour to one client", async () => {
      await runConcurrently(8, () => api.requestCode());
      expect(api.messages).toHaveLength(5);
    });

    test("mails at most 10 codes a day to one client", async () => {
      for (let hour = 0; hour < 3; hour += 1) {
        await runConcurrently(5, () => api.requestCode());
        api.clock.advanceMinutes(60);
      }
      expect(api.messages).toHaveLength(10);
    });

    test("mails at most 50 codes a day to one address, from any number of IP addresses", async () => {
      await runConcurrently(52, (index) => api.requestCode(EMAIL, { remoteAddress: `192.0.2.${index}` }));
      expect(api.messages).toHaveLength(50);
    });

    test("does not count a rejected request", async () => {
      await runConcurrently(12, () => api.requestCode());
      api.clock.advanceMinutes(60);
      expect((await api.requestCode()).statusCode).toBe(202);
    });

    test("gives the remaining seconds of the window in Retry-After", async () => {
      await runConcurrently(5, () => api.requestCode());
      api.clock.advanceMinutes(20);
      const response = await api.requestCode();
      expect(getRejection(response)).toEqual([429, "tooManyRequests"]);
      expect(response.headers["retry-after"]).toBe("2400");
    });

    test("mails codes again when the window has expired", async () => {
      await runConcurrently(6, () => api.requestCode());
      api.clock.advanceMinutes(60);
      expect((await api.requestCode()).statusCode).toBe(202);
    });

    test("mails at most 300 codes an hour for one IPv6 network", async () => {
      await runConcurrently(302, (index) =>
        api.requestCode(`user${index}@example.org`, { remoteAddress: `2001:db8::${index}` }),
      );
      expect(api.messages).toHaveLength(300);
    });

    test("keeps the previous code valid when delivery fails", async () => {
      const code = await api.receiveCode();
      api.mailer.sendMail.mockRejectedValue(new Error("timeout"));
      await api.requestCode();
      expect((await api.submitCode(code)).statusCode).toBe(201);
    });

    test("withdraws the code of a failed delivery", async () => {
      api.mailer.sendMail.mockRejectedValue(new Error("connection rejected"));
      await api.requestCode();
      const [code] = api.mailer.sendMail.mock.lastCall[0].text.match(/\d{8}/);
      expect(getRejection(await api.submitCode(code))).toEqual([400, "expiredCode"]);
    });

    test("does not count failed deliveries against the address", async () => {
      for (let index = 0; index < 5; index += 1) {
        api.mailer.sendMail.mockRejectedValueOnce(new Error("timeout"));
        await api.requestCode();
      }
      expect((await api.requestCode()).statusCode).toBe(202);
    });
  });

  describe("POST /auth/sessions", () => {
    test("ignores the case and surrounding spaces of an address", async () => {
      const backup = createBackupFixture();
      await api.uploadBackup(await api.signIn("  Ruth@Example.ORG "), backup);
      expect(await api.getJson("/backups/latest", await api.signIn(EMAIL))).toEqual(backup);
    });

    test("rejects a wrong code", async () => {
      const code = await api.receiveCode();
      expect(getRejection(await api.submitCode(getWrongCode(code)))).toEqual([400, "wrongCode"]);
    });

    test("rejects a code that was sent to another address", async () => {
      const code = await api.receiveCode("other@example.org");
      expect(getRejection(await api.submitCode(code, EMAIL))).toEqual([400, "expiredCode"]);
    });

    test("rejects a used code", async () => {
      const code = await api.receiveCode();
      await api.submitCode(code);
      expect(getRejection(await api.submitCode(code))).toEqual([400, "expiredCode"]);
    });

    test("accepts a code once under concurrent requests", async () => {
      const code = await api.receiveCode();
      expect(countStatus(await runConcurrently(10, () => api.submitCode(code)), 201)).toBe(1);
    });

    test("rejects a code that a newer one replaced", async () => {
      const code = await api.receiveCode();
      await api.requestCode();
      expect(getRejection(await api.submitCode(code))).toEqual([400, "wrongCode"]);
    });

    test("accepts a code after 9 minutes", async () => {
      const code = await api.receiveCode();
      api.clock.advanceMinutes(9);
      expect((await api.submitCode(code)).statusCode).toBe(201);
    });

    test("rejects a code after 10 minutes", async () => {
      const code = await api.receiveCode();
      api.clock.advanceMinutes(10);
      expect(getRejection(await api.submitCode(code))).toEqual([400, "expiredCode"]);
    });

    test("accepts the code on the fifth attempt", async () => {
      const code = await api.receiveCode();
      await runConcurrently(4, () => api.submitCode(getWrongCode(code)));
      expect((await api.submitCode(code)).statusCode).toBe(201);
    });

    test("reports the fifth wrong attempt as the last", async () => {
      const wrongCode = getWrongCode(await api.receiveCode());
      await runConcurrently(4, () => api.submitCode(wrongCode));
      expect(getRejection(await api.submitCode(wrongCode))).toEqual([429, "tooManyAttempts"]);
    });

    test("rejects the code after five wrong attempts", async () => {
      const code = await api.receiveCode();
      await runConcurrently(5, () => api.submitCode(getWrongCode(code)));
      expect(getRejection(await api.submitCode(code))).toEqual([429, "tooManyAttempts"]);
    });

    test("resets the attempt count for a new code", async () => {
      const wrongCode = getWrongCode(await api.receiveCode());
      await runConcurrently(5, () => api.submitCode(wrongCode));
      expect((await api.submitCode(await api.receiveCode())).statusCode).toBe(201);
    });

    test("rejects a client after 20 failures, even with a new code", async () => {
      await runConcurrently(20, () => api.submitCode("00000000"));
      expect(getRejection(await api.submitCode(await api.receiveCode()))).toEqual([429, "tooManyRequests"]);
    });

    test("rejects an IP address after 300 failures", async () => {
      await runConcurrently(300, (index) => api.submitCode("00000000", `user${index}@example.org`));
      expect(getRejection(await api.submitCode(await api.receiveCode()))).toEqual([429, "tooManyRequests"]);
    });

    test("does not count a successful sign-in as a failure", async () => {
      await runConcurrently(19, () => api.submitCode("00000000"));
      await api.signIn();
      expect((await api.submitCode(await api.receiveCode())).statusCode).toBe(201);
    });
  });

  describe("sessions", () => {
    test.each([
      ["POST", "/backups"],
      ["GET", "/backups"],
      ["GET", "/backups/latest"],
      ["GET", "/backups/1"],
      ["DELETE", "/auth/sessions/current"],
      ["DELETE", "/auth/sessions/others"],
      ["DELETE", "/account"],
    ])("%s %s needs a token", async (method, url) => {
      expect(getRejection(await api.server.inject({ method, url }))).toEqual([401, "unauthorized"]);
    });

    test("a rejection names the Bearer scheme", async () => {
      expect((await api.server.inject({ url: "/backups" })).headers["www-authenticate"]).toBe("Bearer");
    });

    test.each([
      ["Not", ""],
      ["", " extra"],
    ])("rejects a valid authorization header with the prefix %j and the suffix %j", async (prefix, suffix) => {
      const { authorization } = await api.signIn();
      expect(await api.getJson("/backups", { authorization: prefix + authorization + suffix })).toEqual({
        error: "unauthorized",
      });
    });

    test("a token is valid after 179 days", async () => {
      const headers = await api.signIn();
      api.clock.advanceMinutes(179 * MINUTES_PER_DAY);
      expect(await api.getJson("/backups", headers)).toEqual({ backups: [] });
    });

    test("a token expires after 180 days", async () => {
      const headers = await api.signIn();
      api.clock.advanceMinutes(180 * MINUTES_PER_DAY);
      expect(await api.getJson("/backups", headers)).toEqual({ error: "unauthorized" });
    });

    test("signing out revokes only the current token", async () => {
      const [headers, otherHeaders] = [await api.signIn(), await api.signIn()];
      await api.server.inject({ method: "DELETE", url: "/auth/sessions/current", headers });
      expect(await api.getJson("/backups", headers)).toEqual({ error: "unauthorized" });
      expect(await api.getJson("/backups", otherHeaders)).toEqual({ backups: [] });
    });

    test("signing out other phones revokes every token but the current one", async () => {
      const [headers, otherHeaders] = [await api.signIn(), await api.signIn()];
      await api.server.inject({ method: "DELETE", url: "/auth/sessions/others", headers });
      expect(await api.getJson("/backups", headers)).toEqual({ backups: [] });
      expect(await api.getJson("/backups", otherHeaders)).toEqual({ error: "unauthorized" });
    });

    test("signing out other phones does not affect another account", async () => {
      const [headers, otherHeaders] = [await api.signIn(), await api.signIn("other@example.org")];
      await api.server.inject({ method: "DELETE", url: "/auth/sessions/others", headers });
      expect(await api.getJson("/backups", otherHeaders)).toEqual({ backups: [] });
    });

    test("deleting the account revokes every token", async () => {
      const [headers, otherHeaders] = [await api.signIn(), await api.signIn()];
      await api.server.inject({ method: "DELETE", url: "/account", headers });
      expect(await api.getJson("/backups", otherHeaders)).toEqual({ error: "unauthorized" });
    });
  });
});
