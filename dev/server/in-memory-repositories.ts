import type { BackupMeta } from "@/schemas/backup-api";
import type { AuthRepository, Session, SignInCode } from "@/server/src/auth/auth-repository";
import { MAX_BACKUPS_PER_ACCOUNT, type BackupRepository } from "@/server/src/backups/backup-repository";
import type { RateLimitCounter, RateLimitRepository } from "@/server/src/http/rate-limit-repository";
import type { Repositories } from "@/server/src/server-context";

import { createInMemoryMapCache } from "./in-memory-map-cache";
import { createInMemoryPlaceRepository } from "./in-memory-place-repository";

/** Each account's backups, newest first. An account exists when it has an entry. */
type BackupsByAccountId = Map<string, { meta: BackupMeta; content: Buffer }[]>;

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

function createAuthRepository(backupsByAccountId: BackupsByAccountId): AuthRepository {
  const codes = new Map<string, SignInCode & { attemptCount: number }>();
  const sessions = new Map<string, Session>();
  return {
    async saveCode(code) {
      codes.set(code.accountId, { ...code, attemptCount: 0 });
    },
    async incrementCodeAttempts(accountId, now) {
      const code = getUnexpired(codes, accountId, now);
      if (code) code.attemptCount += 1;
      return code?.attemptCount;
    },
    consumeCode: async (accountId, codeHash) => codes.get(accountId)?.codeHash === codeHash && codes.delete(accountId),
    async createSession(session) {
      if (!backupsByAccountId.has(session.accountId)) backupsByAccountId.set(session.accountId, []);
      sessions.set(session.tokenHash, session);
    },
    findAccountId: async (tokenHash, now) => getUnexpired(sessions, tokenHash, now)?.accountId,
    async deleteSession(tokenHash) {
      sessions.delete(tokenHash);
    },
    async deleteOtherSessions(accountId, keptTokenHash) {
      deleteWhere(sessions, (session) => session.accountId === accountId && session.tokenHash !== keptTokenHash);
    },
    async deleteAccount(accountId) {
      backupsByAccountId.delete(accountId);
      deleteWhere(sessions, (session) => session.accountId === accountId);
    },
    async deleteExpired(now) {
      deleteWhere(codes, ({ expiresAt }) => expiresAt <= now);
      deleteWhere(sessions, ({ expiresAt }) => expiresAt <= now);
    },
  };
}

function createBackupRepository(backupsByAccountId: BackupsByAccountId): BackupRepository {
  return {
    async saveBackup(accountId, meta, content) {
      const backups = backupsByAccountId.get(accountId);
      if (!backups) return undefined;
      const storedBackup = backups.find((backup) => backup.meta.id === meta.id);
      if (storedBackup) return storedBackup.meta;
      backupsByAccountId.set(accountId, [{ meta, content }, ...backups].slice(0, MAX_BACKUPS_PER_ACCOUNT));
      return meta;
    },
    listBackups: async (accountId) => backupsByAccountId.get(accountId)?.map(({ meta }) => meta) ?? [],
    async findBackup(accountId, backupId) {
      const backup = backupsByAccountId.get(accountId)?.find(({ meta }) => !backupId || meta.id === backupId);
      return backup && { id: backup.meta.id, content: backup.content };
    },
  };
}

function createRateLimitRepository(): RateLimitRepository {
  const counters = new Map<string, RateLimitCounter>();
  return {
    async incrementCounter(key, now, windowMs) {
      const counter = getUnexpired(counters, key, now) ?? { count: 0, expiresAt: new Date(now.getTime() + windowMs) };
      counter.count += 1;
      counters.set(key, counter);
      return { ...counter };
    },
    async decrementCounter(key) {
      const counter = counters.get(key);
      if (counter && counter.count > 0) counter.count -= 1;
    },
    async deleteExpired(now) {
      deleteWhere(counters, ({ expiresAt }) => expiresAt <= now);
    },
  };
}

export function createInMemoryRepositories(): Repositories {
  const backupsByAccountId: BackupsByAccountId = new Map();
  return {
    auth: createAuthRepository(backupsByAccountId),
    backups: createBackupRepository(backupsByAccountId),
    mapCache: createInMemoryMapCache(),
    places: createInMemoryPlaceRepository(),
    rateLimits: createRateLimitRepository(),
    checkHealth: async () => undefined,
  };
}
