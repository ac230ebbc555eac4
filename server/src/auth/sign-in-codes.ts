import { randomInt } from "node:crypto";

import { SIGN_IN_CODE_LENGTH } from "@/schemas/backup-api";

import { MINUTE_MS } from "../durations";
import { ApiError } from "../http/api-error";
import type { ServerContext } from "../server-context";
import type { SignInCode } from "./auth-repository";

export const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;

/** An e-mail address as used from one IP address. Each client has its own code, attempts and limits. */
export interface Client {
  email: string;
  ip: string;
}

export function formatClient({ email, ip }: Client): string {
  return `${email}:${ip}`;
}

function hashCode({ keys }: ServerContext, client: Client, code: string): Omit<SignInCode, "expiresAt"> {
  return {
    accountId: keys.hashValue("email", client.email),
    codeHash: keys.hashValue("code", `${client.email}:${code}`),
    clientHash: keys.hashValue("client", formatClient(client)),
  };
}

/** Generates and stores a code. The client's earlier codes stay valid. */
export async function createCode(
  context: ServerContext,
  client: Client,
): Promise<{ code: string; record: SignInCode }> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const expiresAt = new Date(context.clock.getNow().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS);
  const record = { ...hashCode(context, client, code), expiresAt };
  await context.repositories.auth.saveCode(record);
  return { code, record };
}

/**
 * Consumes `code` and returns the account id. Another client's code is accepted too, because a phone's IP address
 * can change, but an attempt at it never counts against the client that requested it.
 */
export async function redeemCode(context: ServerContext, client: Client, code: string): Promise<string> {
  const { auth } = context.repositories;
  const { accountId, codeHash, clientHash } = hashCode(context, client, code);
  // The attempt is counted before the comparison, so that concurrent guesses cannot exceed the limit.
  const attempts = await auth.incrementCodeAttempts(accountId, clientHash, context.clock.getNow());
  if (attempts.length === 0) throw new ApiError("expiredCode");

  const isMatch = attempts.some(
    (attempt) => attempt.codeHash === codeHash && attempt.attemptCount <= MAX_CODE_ATTEMPTS,
  );
  if (isMatch && (await auth.deleteCode(accountId, codeHash))) return accountId;
  const hasAttemptsLeft = attempts.some(({ attemptCount }) => attemptCount < MAX_CODE_ATTEMPTS);
  throw new ApiError(hasAttemptsLeft ? "wrongCode" : "tooManyAttempts");
}
