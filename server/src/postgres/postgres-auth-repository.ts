import type { Database } from "./tables";
import type { AuthRepository } from "../auth/auth-repository";

export function createPostgresAuthRepository(database: Database): AuthRepository {
  return {
    async saveCode(code) {
      const row = { ...code, attemptCount: 0 };
      await database
        .insertInto("signInCodes")
        .values(row)
        .onConflict((conflict) => conflict.column("accountId").doUpdateSet(row))
        .execute();
    },

    async incrementCodeAttempts(accountId, now) {
      const row = await database
        .updateTable("signInCodes")
        .set((expression) => ({ attemptCount: expression("attemptCount", "+", 1) }))
        .where("accountId", "=", accountId)
        .where("expiresAt", ">", now)
        .returning("attemptCount")
        .executeTakeFirst();
      return row?.attemptCount;
    },

    async consumeCode(accountId, codeHash) {
      const { numDeletedRows } = await database
        .deleteFrom("signInCodes")
        .where("accountId", "=", accountId)
        .where("codeHash", "=", codeHash)
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },

    async createSession(session) {
      await database.transaction().execute(async (transaction) => {
        await transaction
          .insertInto("accounts")
          .values({ id: session.accountId })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        await transaction.insertInto("sessions").values(session).execute();
      });
    },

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
