import { randomBytes } from "node:crypto";

import type { FastifyRequest } from "fastify";

import { DAY_MS } from "../durations";
import { ApiError } from "../http/api-error";
import type { ServerContext } from "../server-context";

const TOKEN_BYTES = 32;
const SESSION_LIFETIME_MS = 180 * DAY_MS;

declare module "fastify" {
  interface FastifyRequest {
    /** Set by the authentication hook. */
    accountId: string;
  }
}

function hashBearerToken({ keys }: ServerContext, request: FastifyRequest): string {
  const [, token = ""] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "") ?? [];
  return keys.hashValue("token", token);
}

/** Returns the bearer token of a new session. */
export async function startSession({ repositories, clock, keys }: ServerContext, accountId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  const now = clock.getNow();
  await repositories.auth.createSession(
    {
      tokenHash: keys.hashValue("token", token),
      accountId,
      expiresAt: new Date(now.getTime() + SESSION_LIFETIME_MS),
    },
    now,
  );
  return token;
}

export function revokeSession(context: ServerContext, request: FastifyRequest): Promise<void> {
  return context.repositories.auth.deleteSession(hashBearerToken(context, request));
}

export function revokeOtherSessions(context: ServerContext, request: FastifyRequest): Promise<void> {
  return context.repositories.auth.deleteOtherSessions(request.accountId, hashBearerToken(context, request));
}

/** Returns an `onRequest` hook, which rejects a request before its body is read. */
export function createAuthenticationHook(context: ServerContext): (request: FastifyRequest) => Promise<void> {
  const { repositories, clock } = context;
  return async (request) => {
    const accountId = await repositories.auth.findAccountId(hashBearerToken(context, request), clock.getNow());
    if (accountId === undefined) throw new ApiError("unauthorized", { "www-authenticate": "Bearer" });
    request.accountId = accountId;
  };
}
