import type { BackupMeta } from "@/schemas/backup-api";

import type { Database } from "./tables";
import { MAX_BACKUPS_PER_ACCOUNT, type BackupRepository } from "../backups/backup-repository";

async function listBackups(database: Database, accountId: string): Promise<BackupMeta[]> {
  const rows = await database
    .selectFrom("backups")
    .select("metaJson")
    .where("accountId", "=", accountId)
    .orderBy("sequenceNumber", "desc")
    .execute();
  return rows.map(({ metaJson }) => JSON.parse(metaJson) as BackupMeta);
}

export function createPostgresBackupRepository(database: Database): BackupRepository {
  return {
    saveBackup: (accountId, meta, content) =>
      database.transaction().execute(async (transaction) => {
        // The row lock serializes the account's uploads with each other and with its deletion.
        const account = await transaction
          .selectFrom("accounts")
          .select("id")
          .where("id", "=", accountId)
          .forNoKeyUpdate()
          .executeTakeFirst();
        if (!account) return undefined;

        await transaction
          .insertInto("backups")
          .values({ accountId, id: meta.id, metaJson: JSON.stringify(meta), content })
          .onConflict((conflict) => conflict.doNothing())
          .execute();

        const backups = await listBackups(transaction, accountId);
        for (const { id } of backups.slice(MAX_BACKUPS_PER_ACCOUNT)) {
          await transaction.deleteFrom("backups").where("accountId", "=", accountId).where("id", "=", id).execute();
        }
        return backups.find(({ id }) => id === meta.id);
      }),

    listBackups: (accountId) => listBackups(database, accountId),

    findBackup(accountId, backupId) {
      const query = database.selectFrom("backups").select(["id", "content"]).where("accountId", "=", accountId);
      if (backupId) return query.where("id", "=", backupId).executeTakeFirst();
      return query.orderBy("sequenceNumber", "desc").limit(1).executeTakeFirst();
    },
  };
}
