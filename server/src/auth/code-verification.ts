import type { FastifyInstance, FastifyRequest } from "fastify";

import { codeRequestSchema, sessionRequestSchema } from "@/schemas/backup-api";

import { DAY_MS, HOUR_MS, SECOND_MS } from "../durations";
import { parseInput } from "../http/api-error";
import { createRateLimiter, getClientIp, type RateLimit } from "../http/rate-limits";
import { composeCodeMail, type CodeMailOptions } from "../mail/code-mail";
import { UnconfirmedDeliveryError } from "../mail/mailer";
import type { ServerContext } from "../server-context";
import type { SignInCode } from "./auth-repository";
import { CODE_LIFETIME_MINUTES, createCode, formatClient, redeemCode, type Client } from "./sign-in-codes";

/** The app abandons a request after 15 s. A slower delivery continues after the response. */
export const DELIVERY_TIMEOUT_MS = 10 * SECOND_MS;

const emailBodySchema = codeRequestSchema.pick({ email: true });

function getClient(request: FastifyRequest): Client {
  return { email: parseInput(emailBodySchema, request.body).email, ip: getClientIp(request) };
}

const getClientSubject = (request: FastifyRequest): string => formatClient(getClient(request));

// One client cannot reach the limit per e-mail address, and the limits per IP address allow for a congregation on
// one Wi-Fi network. No window may exceed a day, because the privacy policy states how long an IP address is retained.
const SEND_LIMITS: RateLimit[] = [
  { name: "dailySendsPerClient", maxCount: 10, windowMs: DAY_MS, getSubject: getClientSubject },
  { name: "hourlySendsPerClient", maxCount: 5, windowMs: HOUR_MS, getSubject: getClientSubject },
  { name: "dailySendsPerEmail", maxCount: 50, windowMs: DAY_MS, getSubject: (request) => getClient(request).email },
  { name: "sendsPerIp", maxCount: 300, windowMs: HOUR_MS, getSubject: getClientIp },
];
const FAILURE_LIMITS: RateLimit[] = [
  { name: "failuresPerClient", maxCount: 20, windowMs: DAY_MS, getSubject: getClientSubject },
  { name: "failuresPerIp", maxCount: 300, windowMs: HOUR_MS, getSubject: getClientIp },
];

/** Proves that the sender of a request receives the mail of the `email` in its body. */
interface CodeVerification {
  sendCode: (request: FastifyRequest, options: CodeMailOptions) => Promise<void>;
  /** Consumes the `code` in the body and returns the account id. The account need not exist. */
  verifyCode: (request: FastifyRequest) => Promise<string>;
}

/** Resolves to false if `promise` is still pending after `timeoutMs`. */
function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(() => resolve(true), reject);
  });
}

export function createCodeVerification(server: FastifyInstance, context: ServerContext): CodeVerification {
  const { auth } = context.repositories;
  const sendLimiter = createRateLimiter(server, SEND_LIMITS);
  const failureLimiter = createRateLimiter(server, FAILURE_LIMITS);

  /** Withdraws a code that was certainly not delivered, so that retries during an outage count against no limit. */
  async function handleDeliveryError(request: FastifyRequest, record: SignInCode, error: unknown): Promise<never> {
    if (!(error instanceof UnconfirmedDeliveryError)) {
      await auth.deleteCode(record.accountId, record.codeHash);
      await sendLimiter.refundQuota(request);
    }
    throw error;
  }

  return {
    async sendCode(request, options) {
      const client = getClient(request);
      await sendLimiter.consumeQuota(request);
      // The code is stored first, because the mail can arrive before the mail server confirms it.
      const { code, record } = await createCode(context, client);
      const delivery = context.mailer
        .sendMail({ to: client.email, ...composeCodeMail(code, CODE_LIFETIME_MINUTES, options) })
        .catch((error: unknown) => handleDeliveryError(request, record, error));

      if (await waitWithTimeout(delivery, DELIVERY_TIMEOUT_MS)) await auth.deleteEarlierCodes(record);
      else delivery.catch((error: unknown) => request.log.error({ err: error }, "delayed mail delivery failed"));
    },

    async verifyCode(request) {
      const { code } = parseInput(sessionRequestSchema, request.body);
      // Every attempt counts as a failure until it has succeeded.
      await failureLimiter.consumeQuota(request);
      const accountId = await redeemCode(context, getClient(request), code);
      await failureLimiter.refundQuota(request);
      return accountId;
    },
  };
}
