import { z } from "zod";

import { localDateSchema, timestampSchema } from "./primitives";
import { recordCountsSchema } from "./record-counts";

/** A copy of the records outside the app: on the server, or in a file. */
const backupCopySchema = z.object({
  createdAt: timestampSchema,
  counts: recordCountsSchema,
  /** The time of the first change that this copy lacks. */
  outdatedAt: timestampSchema.optional(),
});
export type BackupCopy = z.infer<typeof backupCopySchema>;

const serverCopySchema = backupCopySchema.extend({
  id: z.uuid(),
  /** The account that holds it. Version 1.0 did not store this. */
  email: z.string().optional(),
  /** Absent when the backup is not encrypted. */
  keyId: z.string().optional(),
  /** The account's latest backup at the time when this one was restored. */
  latestIdAtRestore: z.uuid().optional(),
});
export type ServerCopy = z.infer<typeof serverCopySchema>;

const automaticFailureSchema = z.object({
  cause: z.enum([
    "needsSignIn",
    "needsPassword",
    "conflict",
    "incomplete",
    "quotaExceeded",
    "tooLarge",
    "offline",
    "server",
    "unexpected",
  ]),
  /** The date of the last failed attempt. */
  date: localDateSchema,
  /** The number of dates with a failed attempt since the last success. */
  dayCount: z.int().min(1),
});
export type AutomaticFailure = z.infer<typeof automaticFailureSchema>;

/** The part of the device state that concerns backups. */
export const backupStateSchema = z.object({
  /** Created before the first secret is stored. Secrets found without it belong to an earlier install. */
  installId: z.uuid().optional(),
  isBackupExplained: z.boolean().default(false),
  /** The signed-in address. */
  backupEmail: z.string().optional(),
  /** True after a 401: the token expired or was revoked, or the account was deleted. */
  isSessionRejected: z.boolean().optional(),
  /** The last sign-in code that was mailed and not yet used. */
  sentCode: z.object({ email: z.string(), sentAt: timestampSchema }).optional(),
  /** Absent until the user has been offered a password. `unconfirmed` makes the next backup ask again. */
  backupProtection: z.enum(["password", "none", "unconfirmed"]).optional(),
  /** The server backup that this install last made or restored. */
  lastBackup: serverCopySchema.optional(),
  /** The file that this install last saved or restored. */
  lastFileBackup: backupCopySchema.optional(),
  /** The time of the first change on this install. Version 1.0 did not store this. */
  firstChangeAt: timestampSchema.optional(),
  /** An upload whose response has not arrived, with the digest of its content. */
  unconfirmedUpload: z.object({ id: z.uuid(), digest: z.string() }).optional(),
  /** Absent until the user has answered the offer. It is not a setting, so that a restore cannot turn it on. */
  isAutomaticBackupOn: z.boolean().optional(),
  automaticFailure: automaticFailureSchema.optional(),
  backupPromptDismissedAt: timestampSchema.optional(),
});
export type BackupState = z.infer<typeof backupStateSchema>;
