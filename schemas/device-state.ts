import { z } from "zod";

import { timestampSchema } from "./primitives";
import { recordCountsSchema } from "./record-counts";
import { startedRouteSchema } from "./started-route";

/** State that belongs to one install. It is never part of a backup. */
export const deviceStateSchema = z.object({
  isExactAlarmExplained: z.boolean().default(false),
  /** True after the user continued without an unreadable shard, until the next backup or restore. */
  hasQuarantinedData: z.boolean().default(false),
  isWelcomeDismissed: z.boolean().default(false),
  isStreetOfferDismissed: z.boolean().default(false),
  startedRoute: startedRouteSchema.optional(),
  /** Created before the first backup or secret. Secrets found without it belong to an earlier install. */
  installId: z.uuid().optional(),
  isBackupExplained: z.boolean().default(false),
  /** The signed-in address. */
  backupEmail: z.string().optional(),
  /** Absent until the user has been offered a password. */
  backupProtection: z.enum(["password", "none"]).optional(),
  /** The server backup that this install last made or restored. */
  lastBackup: z.object({ id: z.uuid(), createdAt: timestampSchema, counts: recordCountsSchema }).optional(),
  /** An upload whose response has not arrived, with the digest of its content. */
  unconfirmedUpload: z.object({ id: z.uuid(), digest: z.string() }).optional(),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;
