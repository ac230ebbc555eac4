import { sql } from "kysely";

import type { BackupMeta } from "@/schemas/backup-api";

import type { Database } from "./tables";
import type { BackupRepository, StoredBackup } from "../backups/backup-repository";
import { planSave } from "../backups/retention";

async function listBackups(database: Database, accountId: string): Promise<StoredBackup[]> {
  const rows = await database
    .selectFrom("backups")
    .select([
      "metaJson",
      "receivedAt",
      "uploadBytes",
      "contentHash",
      "isBeforeDrop",
      sql<number>`octet_length(content)`.as("storedBytes"),
    ])
    .where("accountId", "=", accountId)
    .orderBy("sequenceNumber", "desc")
    .execute();
  return rows.map(({ metaJson, ...row }) => ({ ...row, meta: JSON.parse(metaJson) as BackupMeta }));
}

export function createPostgresBackupRepository(database: Database): BackupRepository {
  return {
    saveBackup: (accountId, upload, content, quotaBytes) =>
      database.transaction().execute(async (transaction) => {
        // The row lock serializes the account's uploads with each other and with its deletion.
        const account = await transaction
          .selectFrom("accounts")
          .select("id")
          .where("id", "=", accountId)
          .forNoKeyUpdate()
          .executeTakeFirst();
        if (!account) return undefined;
        const plan = planSave(await listBackups(transaction, accountId), upload, quotaBytes);
        if (plan.outcome !== "added") return plan;

        const { meta, storedBytes: _storedBytes, ...columns } = plan.added;
        const markedIds = plan.retained.filter((backup) => backup.isBeforeDrop).map((backup) => backup.meta.id);
        await transaction
          .insertInto("backups")
          .values({ accountId, id: meta.id, metaJson: JSON.stringify(meta), content, ...columns })
          .execute();
        await transaction
          .updateTable("backups")
          .set({ isBeforeDrop: true })
          .where("accountId", "=", accountId)
          .where(sql<boolean>`id = any(${markedIds})`)
          .execute();
        await transaction
          .deleteFrom("backups")
          .where("accountId", "=", accountId)
          .where(sql<boolean>`id = any(${plan.deletedIds})`)
          .execute();
        return plan;
      }),

    listBackups: (accountId) => listBackups(database, accountId),

    async readContent(accountId, backupId, offset, byteCount) {
      // The column is stored uncompressed, so PostgreSQL reads only the requested range.
      const row = await database
        .selectFrom("backups")
        .select(sql<Buffer>`substr(content, ${offset + 1}, ${byteCount})`.as("range"))
        .where("accountId", "=", accountId)
        .where("id", "=", backupId)
        .executeTakeFirst();
      return row?.range;
    },
  };
}
