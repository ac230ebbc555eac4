import { z } from "zod";

import { KEY_BYTES } from "./keys";
import { DEFAULT_QUOTAS } from "./quotas";

/** In kilobytes, the largest quota still fits the 32-bit counters of the rate limits. */
const MAX_QUOTA = 1_000_000;

function createIntegerSchema(min: number, max: number, defaultValue: number): z.ZodType<number> {
  return z
    .string()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(z.int().min(min).max(max))
    .default(defaultValue)
    .describe(`an integer in [${min}, ${max}]`);
}

/** Each description completes the sentence "NAME must be ...". */
export const serverSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe("a postgres:// URL"),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./ }).describe("an smtp:// or smtps:// URL"),
  MAIL_FROM: z.string().includes("@").describe("a sender, such as Doorleaf <backup@example.org>"),
  SECRET_KEY: z
    .base64()
    .transform((text) => Buffer.from(text, "base64"))
    .refine((key) => key.length === KEY_BYTES)
    .describe(`${KEY_BYTES} bytes in base64, such as the output of \`openssl rand -base64 ${KEY_BYTES}\``),
  HOST: z.string().min(1).default("127.0.0.1").describe("the address to listen on"),
  PORT: createIntegerSchema(0, 65_535, 3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => text.match(/[^\s,]+/g) ?? ([] as string[]))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([])
    .describe("comma-separated IP addresses or CIDR ranges"),
  ACCOUNT_QUOTA_MB: createIntegerSchema(1, MAX_QUOTA, DEFAULT_QUOTAS.accountMegabytes),
  NEW_ACCOUNT_QUOTA_MB_PER_IP: createIntegerSchema(1, MAX_QUOTA, DEFAULT_QUOTAS.newAccountMegabytesPerIp),
  NEW_ACCOUNTS_PER_IP: createIntegerSchema(1, MAX_QUOTA, DEFAULT_QUOTAS.newAccountsPerIp),
});

/** Throws an error that names every missing or invalid variable. Values are secret, so it quotes none. */
export function readSettings<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const invalidNames = new Set(result.error.issues.map((issue) => String(issue.path[0])));
  const messages = [...invalidNames].map(
    (name) => `${name} is ${environment[name] ? "invalid" : "missing"}: it must be ${schema.shape[name]?.description}`,
  );
  throw new Error(messages.join("\n"));
}
