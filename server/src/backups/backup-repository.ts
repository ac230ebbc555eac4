import type { BackupMeta } from "@/schemas/backup-api";

export const MAX_BACKUPS_PER_ACCOUNT = 10;

/** Backups, keyed by account and `meta.id`. Every method is atomic. */
export interface BackupRepository {
  /**
   * Stores a backup unless the account has one with `meta.id`, and keeps the newest `MAX_BACKUPS_PER_ACCOUNT`.
   * Returns the metadata stored under that id, or undefined when the account does not exist.
   */
  saveBackup: (accountId: string, meta: BackupMeta, content: Buffer) => Promise<BackupMeta | undefined>;
  /** Most recently received first: a phone's clock, and so `createdAt`, can be wrong. */
  listBackups: (accountId: string) => Promise<BackupMeta[]>;
  /** Without `backupId`, returns the most recently received. */
  findBackup: (accountId: string, backupId?: string) => Promise<{ id: string; content: Buffer } | undefined>;
}
