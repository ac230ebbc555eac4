import { sql } from "kysely";

import type { Database } from "./tables";
import type { AuthRepository } from "../auth/auth-repository";

export function createPostgresAuthRepository(database: Database): AuthRepository {
  return {
    async saveCode(code) {
      await database.insertInto("signInCodes").values(code).execute();
    },

    async deleteEarlierCodes({ accountId, clientHash, codeHash }) {
      const codeId = database
        .selectFrom("signInCodes")
        .select(({ fn }) => fn.max("id").as("id"))
        .where("accountId", "=", accountId)
        .where("codeHash", "=", codeHash);
      await database
        .deleteFrom("signInCodes")
        .where("accountId", "=", accountId)
        .where("clientHash", "=", clientHash)
        .where("id", "<", codeId)
        .execute();
    },

    incrementCodeAttempts(accountId, clientHash, now) {
      const isRequester = sql`(client_hash = ${clientHash})`;
      // Concurrent attempts lock the rows in the same order, so that they cannot deadlock.
      const codeIds = database
        .selectFrom("signInCodes")
        .select("id")
        .where("accountId", "=", accountId)
        .where("expiresAt", ">", now)
        .orderBy("id")
        .forUpdate();
      return database
        .updateTable("signInCodes")
        .set({
          attemptCount: sql`attempt_count + ${isRequester}::integer`,
          otherAttemptCount: sql`other_attempt_count + (not ${isRequester})::integer`,
        })
        .where("id", "in", codeIds)
        .returning([
          "codeHash",
          sql<number>`case when ${isRequester} then attempt_count else other_attempt_count end`.as("attemptCount"),
        ])
        .execute();
    },

    async deleteCode(accountId, codeHash) {
      const { numDeletedRows } = await database
        .deleteFrom("signInCodes")
        .where("accountId", "=", accountId)
        .where("codeHash", "=", codeHash)
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },

    async createSession(session, now) {
      await database.transaction().execute(async (transaction) => {
        await transaction
          .insertInto("accounts")
          .values({ id: session.accountId, createdAt: now })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        await transaction.insertInto("sessions").values(session).execute();
      });
    },

    findAccount: (accountId) =>
      database.selectFrom("accounts").select("createdAt").where("id", "=", accountId).executeTakeFirst(),

    async findAccountId(tokenHash, now) {
      const row = await database
        .selectFrom("sessions")
        .select("accountId")
        .where("tokenHash", "=", tokenHash)
        .where("expiresAt", ">", now)
        .executeTakeFirst();
      return row?.accountId;
    },

    async deleteSession(tokenHash) {
      await database.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
    },

    async deleteOtherSessions(accountId, keptTokenHash) {
      await database
        .deleteFrom("sessions")
        .where("accountId", "=", accountId)
        .where("tokenHash", "!=", keptTokenHash)
        .execute();
    },

    async deleteAccount(accountId) {
      await database.deleteFrom("accounts").where("id", "=", accountId).execute();
    },

    async deleteExpired(now) {
      await database.deleteFrom("signInCodes").where("expiresAt", "<=", now).execute();
      await database.deleteFrom("sessions").where("expiresAt", "<=", now).execute();
    },
  };
}
