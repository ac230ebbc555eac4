import type { BackupMeta } from "@/schemas/backup-api";
import type { RecordCounts } from "@/schemas/record-counts";
import type { ServiceContext } from "@/services/service-context";
import type { ApiFailure } from "@/types/adapters/backup-api";
import type { Failure, Success, Undo, WriteFailure } from "@/types/result";
import type { TaskOptions } from "@/types/task";
import type { ConflictCause } from "@/utils/backup/backup-conflict";
import type { SnapshotFailure } from "@/utils/backup/snapshot-validation";

/** The stages that Cancel cannot stop: their write or request takes effect whether or not the app waits for it. */
const UNCANCELLABLE_STAGES = ["restoring", "deleting", "signingOut", "cancelling"] as const;

export type BackupStage =
  | "connecting"
  | "derivingKey"
  | "encrypting"
  | "uploading"
  | "downloading"
  | "reading"
  | (typeof UNCANCELLABLE_STAGES)[number];

export function isCancellableStage(stage: BackupStage): boolean {
  return !UNCANCELLABLE_STAGES.some((other) => other === stage);
}

/** Shows `stage` until the next stage or question. The user's Cancel aborts the returned signal. */
export type StartStage = (stage: BackupStage) => TaskOptions;

export type SignInPurpose = "backup" | "account";
export type PasswordPurpose = "backups" | "file";
/** `renewal` is for a user whose backups have had a password that this phone cannot use. */
export type PasswordOffer = "offer" | "renewal";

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
  /** True when the backup holds much less than this phone. */
  isMuchSmaller: boolean;
  /** An earlier backup that holds much more. */
  fullerBackup?: BackupMeta;
  /** True when later backups will use this backup's password. */
  isPasswordReused: boolean;
}

/** The questions of a backup flow. Each rejects with `CancellationError` when the user dismisses it. */
export interface BackupPrompts {
  startStage: StartStage;
  endStage: () => void;
  /** Says what a backup sends and where. */
  explainBackup: () => Promise<void>;
  /** Asks for an address and then for its code, or returns to a code that was already sent. */
  signIn: (purpose: SignInPurpose) => Promise<Session>;
  /** Asks for the code that was just sent to `email`. */
  renewSession: (email: string) => Promise<Session>;
  confirmIncompleteBackup: () => Promise<void>;
  resolveConflict: (conflict: BackupConflict) => Promise<"restore" | "backUp">;
  /** Resolves to null when the user chooses to back up without a password. */
  offerPassword: (offer: PasswordOffer) => Promise<string | null>;
  choosePassword: (purpose: PasswordPurpose) => Promise<string>;
  askPassword: (meta: BackupMeta, isRetry: boolean) => Promise<string>;
  chooseBackup: (backups: readonly BackupMeta[]) => Promise<BackupMeta>;
  confirmRestore: (preview: RestorePreview) => Promise<"restore" | "openFuller">;
  /** If the records have reminders, asks for the permission, and says so when they stay off. It never rejects. */
  enableReminders: () => Promise<void>;
  confirmAccountDeletion: (email: string) => Promise<void>;
}

/** The first parameter of a use case that asks the user questions while it runs. */
export interface BackupContext extends ServiceContext {
  prompts: BackupPrompts;
  /** The language of the e-mail that carries a sign-in code. */
  language: string;
}

export type BackupFailure = ApiFailure | SnapshotFailure | Failure<"noBackup" | "unreadableFile" | "unexpected">;

export type BackupOutcome =
  | "backedUp"
  | "upToDate"
  | "finishedBeforeCancel"
  | "unconfirmedCancel"
  | "cancelled"
  | "fileCreated"
  | "restored"
  | "signedIn"
  | "signedOut"
  | "othersSignedOut"
  | "deleted"
  | "passwordSet"
  | "passwordRemoved";

/** `outcome` is absent when there is nothing to report. `callFileUri` is a chosen file that holds a shared call. */
export type BackupResult =
  Success<{ outcome?: BackupOutcome; undo?: Undo; callFileUri?: string }> | BackupFailure | WriteFailure;

export type BackupFlow = (context: BackupContext) => Promise<BackupResult>;
