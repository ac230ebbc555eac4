import { takeWhile } from "es-toolkit/array/takeWhile";

import type { AuthRepository, Session, SignInCode } from "@/server/src/auth/auth-repository";
import type { BackupRepository, StoredBackup } from "@/server/src/backups/backup-repository";
import { planSave } from "@/server/src/backups/retention";
import type { RateLimitCounter, RateLimitRepository } from "@/server/src/http/rate-limit-repository";
import type { Repositories } from "@/server/src/server-context";

import { createInMemoryMapCache } from "./in-memory-map-cache";
import { createInMemoryPlaceRepository } from "./in-memory-place-repository";

interface Account {
  createdAt: Date;
  /** Newest first. */
  backups: StoredBackup[];
  contentsById: Map<string, Buffer>;
}

type AccountsById = Map<string, Account>;

function deleteWhere<Value>(map: Map<string, Value>, isMatch: (value: Value) => boolean): void {
  for (const [key, value] of map) if (isMatch(value)) map.delete(key);
}

function getUnexpired<Value extends { expiresAt: Date }>(
  map: Map<string, Value>,
  key: string,
  now: Date,
): Value | undefined {
  const value = map.get(key);
  return value && value.expiresAt > now ? value : undefined;
}

function createAuthRepository(accountsById: AccountsById): AuthRepository {
  /** By `codeHash`, oldest first. */
  const codes = new Map<string, SignInCode & { attemptCount: number; otherAttemptCount: number }>();
  const sessions = new Map<string, Session>();
  return {
    async saveCode(code) {
      codes.set(code.codeHash, { ...code, attemptCount: 0, otherAttemptCount: 0 });
    },
    async deleteEarlierCodes({ codeHash, clientHash }) {
      if (!codes.has(codeHash)) return;
      const earlierCodes = takeWhile([...codes.values()], (code) => code.codeHash !== codeHash);
      for (const code of earlierCodes) if (code.clientHash === clientHash) codes.delete(code.codeHash);
    },
    incrementCodeAttempts: async (accountId, clientHash, now) =>
      [...codes.values()]
        .filter((code) => code.accountId === accountId && code.expiresAt > now)
        .map((code) => {
          const countName = code.clientHash === clientHash ? "attemptCount" : "otherAttemptCount";
          code[countName] += 1;
          return { codeHash: code.codeHash, attemptCount: code[countName] };
        }),
    deleteCode: async (accountId, codeHash) => codes.get(codeHash)?.accountId === accountId && codes.delete(codeHash),
    async createSession(session, now) {
      if (!accountsById.has(session.accountId)) {
        accountsById.set(session.accountId, { createdAt: now, backups: [], contentsById: new Map() });
      }
      sessions.set(session.tokenHash, session);
    },
    findAccount: async (accountId) => accountsById.get(accountId),
    findAccountId: async (tokenHash, now) => getUnexpired(sessions, tokenHash, now)?.accountId,
    async deleteSession(tokenHash) {
      sessions.delete(tokenHash);
    },
    async deleteOtherSessions(accountId, keptTokenHash) {
      deleteWhere(sessions, (session) => session.accountId === accountId && session.tokenHash !== keptTokenHash);
    },
    async deleteAccount(accountId) {
      accountsById.delete(accountId);
      deleteWhere(sessions, (session) => session.accountId === accountId);
    },
    async deleteExpired(now) {
      deleteWhere(codes, ({ expiresAt }) => expiresAt <= now);
      deleteWhere(sessions, ({ expiresAt }) => expiresAt <= now);
    },
  };
}

function createBackupRepository(accountsById: AccountsById): BackupRepository {
  return {
    async saveBackup(accountId, upload, content, quotaBytes) {
      const account = accountsById.get(accountId);
      if (!account) return undefined;
      const plan = planSave(account.backups, upload, quotaBytes);
      if (plan.outcome === "added") {
        account.backups = [plan.added, ...plan.retained];
        account.contentsById.set(upload.meta.id, content);
        for (const id of plan.deletedIds) account.contentsById.delete(id);
      }
      return plan;
    },
    listBackups: async (accountId) => accountsById.get(accountId)?.backups ?? [],
    readContent: async (accountId, backupId, offset, byteCount) =>
      accountsById
        .get(accountId)
        ?.contentsById.get(backupId)
        ?.subarray(offset, offset + byteCount),
  };
}

function createRateLimitRepository(): RateLimitRepository {
  const counters = new Map<string, RateLimitCounter>();
  return {
    async incrementCounter(key, now, windowMs, amount = 1) {
      const counter = getUnexpired(counters, key, now) ?? { count: 0, expiresAt: new Date(now.getTime() + windowMs) };
      counter.count += amount;
      counters.set(key, counter);
      return { ...counter };
    },
    async decrementCounter(key, amount = 1) {
      const counter = counters.get(key);
      if (counter) counter.count = Math.max(counter.count - amount, 0);
    },
    async deleteExpired(now) {
      deleteWhere(counters, ({ expiresAt }) => expiresAt <= now);
    },
  };
}

export function createInMemoryRepositories(): Repositories {
  const accountsById: AccountsById = new Map();
  return {
    auth: createAuthRepository(accountsById),
    backups: createBackupRepository(accountsById),
    mapCache: createInMemoryMapCache(),
    places: createInMemoryPlaceRepository(),
    rateLimits: createRateLimitRepository(),
    checkHealth: async () => undefined,
  };
}
