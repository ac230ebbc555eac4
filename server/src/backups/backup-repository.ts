import type { BackupMeta } from "@/schemas/backup-api";

export interface StoredBackup {
  meta: BackupMeta;
  /** When the server first received this content. A phone's clock, and so `meta.createdAt`, can be wrong. */
  receivedAt: Date;
  /** The size of the request body. Null for a backup that server 1.0 stored. */
  uploadBytes: number | null;
  /** The size after the server's compression and encryption. */
  storedBytes: number;
  /** Equal for two uploads of the same content from one install. Null when the content is unknown. */
  contentHash: string | null;
  /** Whether the next backup was much smaller. */
  isBeforeDrop: boolean;
}

export type SavePlan =
  | { outcome: "added"; added: StoredBackup; retained: StoredBackup[]; deletedIds: string[] }
  | { outcome: "repeated"; stored: StoredBackup }
  | { outcome: "quotaExceeded" };

/** Backups, keyed by account and `meta.id`. Every method is atomic. */
export interface BackupRepository {
  /** Applies and returns the result of `planSave`. Returns undefined when the account does not exist. */
  saveBackup: (
    accountId: string,
    upload: StoredBackup,
    content: Buffer,
    quotaBytes: number,
  ) => Promise<SavePlan | undefined>;
  /** Most recently received first. */
  listBackups: (accountId: string) => Promise<StoredBackup[]>;
  /** Returns a range of a backup's content, or undefined when the backup does not exist. */
  readContent: (accountId: string, backupId: string, offset: number, byteCount: number) => Promise<Buffer | undefined>;
}
