import { readSettings, serverSettingsSchema } from "@/server/src/settings";

const ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/doorleaf",
  SMTP_URL: "smtps://user:password@mail.example.org",
  MAIL_FROM: "Doorleaf <backup@example.org>",
  SECRET_KEY: Buffer.alloc(32).toString("base64"),
};

const readWithOverrides = (overrides) => readSettings(serverSettingsSchema, { ...ENVIRONMENT, ...overrides });

test("listens on loopback and trusts no proxy by default", () => {
  expect(readWithOverrides({})).toMatchObject({ HOST: "127.0.0.1", PORT: 3000, TRUSTED_PROXIES: [] });
});

test("splits the list of trusted proxies", () => {
  expect(readWithOverrides({ TRUSTED_PROXIES: "10.0.0.0/8, ::1" }).TRUSTED_PROXIES).toEqual(["10.0.0.0/8", "::1"]);
});

test("names every missing setting", () => {
  expect(() => readSettings(serverSettingsSchema, {})).toThrow(
    /DATABASE_URL is missing.*\nSMTP_URL is missing.*\nMAIL_FROM is missing.*\nSECRET_KEY is missing/,
  );
});

test.each([
  ["DATABASE_URL", "mysql://localhost/doorleaf"],
  ["SMTP_URL", "mail.example.org:587"],
  ["MAIL_FROM", "Doorleaf"],
  ["SECRET_KEY", Buffer.alloc(16).toString("base64")],
  ["PORT", "70000"],
  ["ACCOUNT_QUOTA_MB", "0"],
  ["NEW_ACCOUNTS_PER_IP", "many"],
  ["TRUSTED_PROXIES", "true"],
])("rejects %s=%s", (name, value) => {
  expect(() => readWithOverrides({ [name]: value })).toThrow(`${name} is invalid: it must be`);
});
