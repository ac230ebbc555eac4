import { createInMemoryRepositories } from "@/dev/server/in-memory-repositories";

import { createTestApi, EMAIL, getWrongCode, runConcurrently } from "./support/contract";

let api;

beforeEach(async () => {
  api = await createTestApi(createInMemoryRepositories());
});

const submitForm = (fields, query = "") =>
  api.server.inject({
    method: "POST",
    url: `/delete-account${query}`,
    headers: { "content-type": "application/x-www-form-urlencoded" },
    payload: new URLSearchParams(fields).toString(),
  });

async function receiveCode() {
  await submitForm({ email: EMAIL });
  return api.messages.at(-1).text.match(/\d{8}/)[0];
}

test.each([
  ["", "", "Delete your account"],
  ["", "ja, pt-BR;q=0.9, en;q=0.8", "Excluir sua conta"],
  ["?lang=de", "fr", "Dein Konto löschen"],
  ["?lang=a&lang=b", "es", "Elimina tu cuenta"],
])("selects the language from the query %j and Accept-Language %j", async (query, languages, expectedTitle) => {
  const response = await api.server.inject({
    url: `/delete-account${query}`,
    headers: { "accept-language": languages },
  });
  expect(response.body).toContain(`<h1>${expectedTitle}</h1>`);
});

test("mails a code that names its purpose in the page's language", async () => {
  await submitForm({ email: EMAIL }, "?lang=pt");
  expect(api.messages[0].text).toContain("para excluir sua conta");
});

test("answers alike for a known and an unknown address before the code", async () => {
  const unknownResponse = await submitForm({ email: EMAIL });
  await api.signIn();
  expect((await submitForm({ email: EMAIL })).body).toBe(unknownResponse.body);
});

test("accepts a code with spaces", async () => {
  await api.signIn();
  const code = await receiveCode();
  const response = await submitForm({ email: EMAIL, code: ` ${code.slice(0, 4)} ${code.slice(4)}` });
  expect(response.body).toContain("Your account is deleted");
});

test("keeps the account after a wrong code", async () => {
  const headers = await api.signIn();
  const response = await submitForm({ email: EMAIL, code: getWrongCode(await receiveCode()) });
  expect(response.body).toContain("That code isn’t right");
  expect(await api.getJson("/backups", headers)).toEqual({ backups: [] });
});

test("says when the verified address has no account", async () => {
  expect((await submitForm({ email: EMAIL, code: await receiveCode() })).body).toContain("No account found");
});

test("escapes an invalid address when it shows it again", async () => {
  const response = await submitForm({ email: '"><b>' });
  expect([response.statusCode, response.body]).toEqual([400, expect.stringContaining('value="&quot;&gt;&lt;b&gt;"')]);
});

test("shares the limits of the sign-in route", async () => {
  await runConcurrently(5, () => api.requestCode());
  expect((await submitForm({ email: EMAIL })).body).toContain("Too many tries");
});

test("keeps the code field when a new code cannot be sent", async () => {
  await runConcurrently(5, receiveCode);
  expect((await submitForm({ email: EMAIL, resend: "" })).body).toMatch(/8-digit code.*Too many tries/s);
});

test("shows a failed delivery on the page", async () => {
  api.mailer.sendMail.mockRejectedValue(new Error("connection rejected"));
  expect((await submitForm({ email: EMAIL })).body).toContain("Something went wrong on our side");
});
