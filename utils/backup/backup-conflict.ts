import { LARGE_DROP_RATIO, type BackupMeta } from "@/schemas/backup-api";
import type { BackupState } from "@/schemas/backup-state";

/** `smallerOtherInstall` is the one cause for which a restore is not recommended. */
export type ConflictCause = "emptyPhone" | "otherInstall" | "smallerOtherInstall" | "muchLarger";

export function isMuchSmaller(sizeBytes: number, otherSizeBytes: number): boolean {
  return otherSizeBytes > sizeBytes * LARGE_DROP_RATIO;
}

/** A backup of version 1.0 has no `recordCount`, and is assumed to hold records. */
function holdsRecords({ recordCount }: Pick<BackupMeta, "recordCount">): boolean {
  return recordCount !== 0;
}

/**
 * Returns why the `local` snapshot must not supersede the server's `backups`, most recent first, without a question.
 * A backup from another install is no conflict once this install has restored it, or chosen an earlier one over it.
 */
export function findConflictCause(
  backups: readonly BackupMeta[],
  local: { sizeBytes: number; recordCount: number },
  { installId, lastBackup }: Pick<BackupState, "installId" | "lastBackup">,
): ConflictCause | undefined {
  const [latest] = backups;
  if (!latest) return undefined;
  if (!holdsRecords(local) && backups.some(holdsRecords)) return "emptyPhone";
  const isKnown = latest.installId === installId || [lastBackup?.id, lastBackup?.latestIdAtRestore].includes(latest.id);
  if (isKnown) return isMuchSmaller(local.sizeBytes, latest.sizeBytes) ? "muchLarger" : undefined;
  const isLatestSmaller = !holdsRecords(latest) || isMuchSmaller(latest.sizeBytes, local.sizeBytes);
  return isLatestSmaller ? "smallerOtherInstall" : "otherInstall";
}

/** Returns the most recent of `backups` that precedes `meta` and holds much more. */
export function findFullerBackup(backups: readonly BackupMeta[], meta: BackupMeta): BackupMeta | undefined {
  return backups
    .slice(backups.findIndex(({ id }) => id === meta.id) + 1)
    .find(
      (earlier) => isMuchSmaller(meta.sizeBytes, earlier.sizeBytes) || (!holdsRecords(meta) && holdsRecords(earlier)),
    );
}
