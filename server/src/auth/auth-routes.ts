import type { FastifyInstance } from "fastify";

import { codeRequestSchema } from "@/schemas/backup-api";

import { DAY_MS } from "../durations";
import { createCodeVerification } from "./code-verification";
import { createAuthenticationHook, revokeOtherSessions, revokeSession, startSession } from "./sessions";
import { parseInput } from "../http/api-error";
import { createRateLimiter, getClientIp } from "../http/rate-limits";
import type { ServerContext } from "../server-context";
import { selectLanguage } from "../texts/languages";

export function registerAuthRoutes(server: FastifyInstance, context: ServerContext): void {
  const authenticateRequest = createAuthenticationHook(context);
  const { sendCode, verifyCode } = createCodeVerification(server, context);
  const signUpLimiter = createRateLimiter(server, [
    { name: "signUpsPerIp", maxCount: context.quotas.newAccountsPerIp, windowMs: DAY_MS, getSubject: getClientIp },
  ]);

  server.post("/auth/codes", async (request, response) => {
    const { language = "" } = parseInput(codeRequestSchema, request.body);
    await sendCode(request, { purpose: "signIn", language: selectLanguage([language]) });
    return response.code(202).send({});
  });

  server.post("/auth/sessions", async (request, response) => {
    const accountId = await verifyCode(request);
    if (!(await context.repositories.auth.findAccount(accountId))) await signUpLimiter.consumeQuota(request);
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
