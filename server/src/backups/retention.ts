// Every list of backups in this module is most recently received first.
import { maxBy } from "es-toolkit/array/maxBy";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { sumBy } from "es-toolkit/math/sumBy";

import { LARGE_DROP_RATIO } from "@/schemas/backup-api";

import type { SavePlan, StoredBackup } from "./backup-repository";

const RECENT_BACKUP_COUNT = 10;
const MONTH_COUNT = 12;

const getUtcMonth = ({ receivedAt }: StoredBackup): string => receivedAt.toISOString().slice(0, "YYYY-MM".length);
const sumStoredBytes = (backups: readonly StoredBackup[]): number => sumBy(backups, ({ storedBytes }) => storedBytes);

/** Sets `isBeforeDrop` on each backup whose successor is much smaller. The mark outlasts that successor. */
function markDrops(earlierBackups: readonly StoredBackup[], latest: StoredBackup): StoredBackup[] {
  return earlierBackups.map((backup, index) => {
    const successor = earlierBackups[index - 1] ?? latest;
    const isBeforeDrop = backup.isBeforeDrop || backup.meta.sizeBytes > successor.meta.sizeBytes * LARGE_DROP_RATIO;
    return { ...backup, isBeforeDrop };
  });
}

function selectRetainedIds(backups: readonly StoredBackup[]): Set<string> {
  const backupsBeforeDrop = backups.filter(({ isBeforeDrop }) => isBeforeDrop);
  const retainedBackups = [
    ...backups.slice(0, RECENT_BACKUP_COUNT),
    ...uniqBy(backups, getUtcMonth).slice(0, MONTH_COUNT),
    backupsBeforeDrop[0],
    // Otherwise a second drop would displace the backup with the most records.
    maxBy(backupsBeforeDrop, ({ meta }) => meta.sizeBytes),
  ];
  return new Set(retainedBackups.flatMap((backup) => backup?.meta.id ?? []));
}

/** Decides what an account with `backups` stores after `upload`. No backup is ever deleted to meet `quotaBytes`. */
export function planSave(backups: readonly StoredBackup[], upload: StoredBackup, quotaBytes: number): SavePlan {
  const stored = backups.find(({ meta }) => meta.id === upload.meta.id);
  if (stored) return { outcome: "repeated", stored };

  // Unchanged content replaces the latest backup and stays in its month.
  const [latest] = backups;
  const isUnchanged = upload.contentHash !== null && latest?.contentHash === upload.contentHash;
  const added = isUnchanged ? { ...upload, receivedAt: latest.receivedAt } : upload;
  const earlierBackups = markDrops(isUnchanged ? backups.slice(1) : backups, added);
  const retainedIds = selectRetainedIds([added, ...earlierBackups]);
  const retained = earlierBackups.filter(({ meta }) => retainedIds.has(meta.id));

  // An account that is already above its quota can still upload, as long as it does not grow.
  const maxBytes = Math.max(quotaBytes, sumStoredBytes(backups));
  if (sumStoredBytes([added, ...retained]) > maxBytes) return { outcome: "quotaExceeded" };
  const deletedIds = backups.map(({ meta }) => meta.id).filter((id) => !retainedIds.has(id));
  return { outcome: "added", added, retained, deletedIds };
}
