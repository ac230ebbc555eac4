import type { BackupMeta } from "@/schemas/backup-api";
import type { RecordCounts } from "@/schemas/record-counts";
import type { ServiceContext } from "@/services/service-context";
import type { ApiFailure } from "@/types/adapters/backup-api";
import type { Failure, Success, Undo, WriteFailure } from "@/types/result";
import type { TaskOptions } from "@/types/task";
import type { ConflictCause } from "@/utils/backup/backup-conflict";
import type { SnapshotFailure } from "@/utils/backup/snapshot-validation";

export type BackupStage =
  "connecting" | "derivingKey" | "encrypting" | "uploading" | "downloading" | "reading" | "restoring";

export type SignInPurpose = "backup" | "account";
export type PasswordPurpose = "backups" | "file";

export interface Session {
  email: string;
  token: string;
}

export interface BackupConflict {
  cause: ConflictCause;
  latest: BackupMeta;
  localCounts: RecordCounts;
  localSizeBytes: number;
}

export interface RestorePreview {
  meta: BackupMeta;
  backupCounts: RecordCounts;
  localCounts: RecordCounts;
}

/** The questions of a backup flow. Each rejects with `CancellationError` when the user dismisses it. */
export interface BackupPrompts {
  /** Shows `stage` until the next stage or question. The user's Cancel aborts the returned signal. */
  startStage: (stage: BackupStage) => TaskOptions;
  endStage: () => void;
  /** Says what a backup sends and where. */
  explainBackup: () => Promise<void>;
  /** Asks for an address and then for its code. */
  signIn: (purpose: SignInPurpose) => Promise<Session>;
  /** Asks for the code that was just sent to `email`. */
  renewSession: (email: string) => Promise<Session>;
  confirmIncompleteBackup: () => Promise<void>;
  resolveConflict: (conflict: BackupConflict) => Promise<"restore" | "backUp">;
  /** Resolves to null when the user chooses to back up without a password. */
  offerPassword: () => Promise<string | null>;
  choosePassword: (purpose: PasswordPurpose) => Promise<string>;
  askPassword: (meta: BackupMeta, isRetry: boolean) => Promise<string>;
  chooseBackup: (backups: readonly BackupMeta[]) => Promise<BackupMeta>;
  confirmRestore: (preview: RestorePreview) => Promise<void>;
}

/** The first parameter of a use case that asks the user questions while it runs. */
export interface BackupContext extends ServiceContext {
  prompts: BackupPrompts;
  /** The language of the e-mail that carries a sign-in code. */
  language: string;
}

export type BackupFailure = ApiFailure | SnapshotFailure | Failure<"noBackup" | "unreadableFile" | "unexpected">;

export type BackupOutcome = "backedUp" | "restored" | "signedOut" | "deleted" | "passwordSet" | "passwordRemoved";

/** `outcome` is absent when the app cannot know it, as after the share sheet. */
export type BackupResult = Success<{ outcome?: BackupOutcome; undo?: Undo }> | BackupFailure | WriteFailure;

export type BackupFlow = (context: BackupContext) => Promise<BackupResult>;
