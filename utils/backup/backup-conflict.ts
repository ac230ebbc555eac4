import type { BackupMeta } from "@/schemas/backup-api";
import type { DeviceState } from "@/schemas/device-state";

const MAX_SIZE_RATIO = 2;

export type ConflictCause = "otherInstall" | "muchLarger";

/**
 * Returns why a snapshot of `sizeBytes` must not supersede the server's `latest` backup without a question.
 * A backup from another install is no conflict once this install has restored it.
 */
export function findConflictCause(
  latest: BackupMeta,
  sizeBytes: number,
  { installId, lastBackup }: Pick<DeviceState, "installId" | "lastBackup">,
): ConflictCause | undefined {
  if (latest.installId !== installId && latest.id !== lastBackup?.id) return "otherInstall";
  return latest.sizeBytes > sizeBytes * MAX_SIZE_RATIO ? "muchLarger" : undefined;
}
