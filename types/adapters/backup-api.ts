import type { ApiErrorCode, Backup, BackupMeta } from "@/schemas/backup-api";
import type { Failure, Success } from "@/types/result";
import type { TaskOptions } from "@/types/task";

/** `offline` covers no connection, a stalled or aborted transfer, a 5xx status, and a response from another server. */
export type ApiFailure = Failure<
  "offline" | Exclude<ApiErrorCode, "serverError">,
  {
    retryAfterSeconds?: number;
    /** True for a 5xx status, which the phone's connection did not cause. */ isServerError?: boolean;
  }
>;

export type ApiResult<Value = unknown> = Success<Value> | ApiFailure;

/** The routes of the backup server. No method rejects. */
export interface BackupApi {
  /** The server's host name, which the user is told before anything is sent. */
  serverName: string;
  checkHealth: (options?: TaskOptions) => Promise<ApiResult>;
  requestCode: (email: string, language: string, options?: TaskOptions) => Promise<ApiResult>;
  createSession: (email: string, code: string) => Promise<ApiResult<{ token: string }>>;
  deleteSession: (token: string) => Promise<ApiResult>;
  deleteOtherSessions: (token: string, options?: TaskOptions) => Promise<ApiResult>;
  deleteAccount: (token: string, options?: TaskOptions) => Promise<ApiResult>;
  listBackups: (token: string, options?: TaskOptions) => Promise<ApiResult<{ backups: BackupMeta[] }>>;
  uploadBackup: (token: string, backup: Backup, options?: TaskOptions) => Promise<ApiResult<{ meta: BackupMeta }>>;
  /** `backupId` is an id or `latest`. */
  downloadBackup: (token: string, backupId: string, options?: TaskOptions) => Promise<ApiResult<Backup>>;
}
