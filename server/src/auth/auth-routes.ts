import type { FastifyInstance, FastifyRequest } from "fastify";

import { codeRequestSchema, sessionRequestSchema } from "@/schemas/backup-api";

import { DAY_MS, HOUR_MS } from "../durations";
import { parseInput } from "../http/api-error";
import { createRateLimiter, getClientIp, type RateLimit } from "../http/rate-limits";
import type { ServerContext } from "../server-context";
import { createAuthenticationHook, revokeOtherSessions, revokeSession, startSession } from "./sessions";
import { redeemSignInCode, sendSignInCode } from "./sign-in-codes";

const emailBodySchema = codeRequestSchema.pick({ email: true });

function getEmail(request: FastifyRequest): string {
  return parseInput(emailBodySchema, request.body).email;
}

// The limits per IP address allow for a congregation on one Wi-Fi network.
// Their windows must not exceed an hour, because the privacy policy states how long an IP address is retained.
const IP_SEND_LIMIT: RateLimit = { name: "sendsPerIp", maxCount: 60, windowMs: HOUR_MS, getSubject: getClientIp };
const EMAIL_SEND_LIMIT: RateLimit = { name: "sendsPerEmail", maxCount: 5, windowMs: HOUR_MS, getSubject: getEmail };
const FAILURE_LIMITS: RateLimit[] = [
  { name: "failuresPerIp", maxCount: 60, windowMs: HOUR_MS, getSubject: getClientIp },
  { name: "failuresPerEmail", maxCount: 20, windowMs: DAY_MS, getSubject: getEmail },
];

export function registerAuthRoutes(server: FastifyInstance, context: ServerContext): void {
  const authenticateRequest = createAuthenticationHook(context);
  const ipSendLimiter = createRateLimiter(server, [IP_SEND_LIMIT]);
  const emailSendLimiter = createRateLimiter(server, [EMAIL_SEND_LIMIT]);
  const failureLimiter = createRateLimiter(server, FAILURE_LIMITS);

  server.post("/auth/codes", async (request, response) => {
    const { email, language } = parseInput(codeRequestSchema, request.body);
    await ipSendLimiter.consumeQuota(request);
    await emailSendLimiter.consumeQuota(request);
    try {
      await sendSignInCode(context, email, language);
    } catch (error) {
      // Retries during an SMTP outage must not lock the user out once it ends.
      await emailSendLimiter.refundQuota(request);
      throw error;
    }
    return response.code(202).send({});
  });

  server.post("/auth/sessions", async (request, response) => {
    const { email, code } = parseInput(sessionRequestSchema, request.body);
    // Every attempt counts as a failure until it has succeeded.
    await failureLimiter.consumeQuota(request);
    const accountId = await redeemSignInCode(context, email, code);
    await failureLimiter.refundQuota(request);
    return response.code(201).send({ token: await startSession(context, accountId) });
  });

  server.delete("/auth/sessions/current", { onRequest: authenticateRequest }, async (request, response) => {
    await revokeSession(context, request);
    return response.code(204).send();
  });

  server.delete("/auth/sessions/others", { onRequest: authenticateRequest }, async (request, response) => {
    await revokeOtherSessions(context, request);
    return response.code(204).send();
  });

  server.delete("/account", { onRequest: authenticateRequest }, async (request, response) => {
    await context.repositories.auth.deleteAccount(request.accountId);
    return response.code(204).send();
  });
}
