import { randomInt } from "node:crypto";

import { SIGN_IN_CODE_LENGTH } from "@/schemas/backup-api";

import { MINUTE_MS } from "../durations";
import { ApiError } from "../http/api-error";
import { composeSignInMail } from "../mail/sign-in-mail";
import type { ServerContext } from "../server-context";

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;

export async function sendSignInCode(
  { repositories, mailer, clock, keys }: ServerContext,
  email: string,
  language: string | undefined,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  // The mail goes first, so that a failed delivery leaves the previous code valid.
  await mailer.sendMail({ to: email, ...composeSignInMail(code, CODE_LIFETIME_MINUTES, language) });
  await repositories.auth.saveCode({
    accountId: keys.hashValue("email", email),
    codeHash: keys.hashValue("code", `${email}:${code}`),
    expiresAt: new Date(clock.getNow().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
}

/** Consumes `code` and returns the account id of `email`. */
export async function redeemSignInCode(
  { repositories, clock, keys }: ServerContext,
  email: string,
  code: string,
): Promise<string> {
  const accountId = keys.hashValue("email", email);
  // The attempt is counted before the comparison, so that concurrent guesses cannot exceed the limit.
  const attemptCount = await repositories.auth.incrementCodeAttempts(accountId, clock.getNow());
  if (attemptCount === undefined) throw new ApiError("expiredCode");
  if (attemptCount > MAX_CODE_ATTEMPTS) throw new ApiError("tooManyAttempts");

  const isConsumed = await repositories.auth.consumeCode(accountId, keys.hashValue("code", `${email}:${code}`));
  if (!isConsumed) throw new ApiError(attemptCount === MAX_CODE_ATTEMPTS ? "tooManyAttempts" : "wrongCode");
  return accountId;
}
