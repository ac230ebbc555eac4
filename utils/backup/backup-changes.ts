import type { BackupCopy, BackupState } from "@/schemas/backup-state";
import { COLLECTION_NAMES } from "@/schemas/collections";
import type { Records } from "@/schemas/records";
import { listRecords } from "@/utils/records/collections";

type ChangeTimes = Pick<BackupState, "firstChangeAt" | "lastBackup" | "lastFileBackup">;

/** Compares references, so a change that was reverted still counts. */
export function hasBackedUpChanges(previous: Records, next: Records): boolean {
  return previous.settings !== next.settings || COLLECTION_NAMES.some((name) => previous[name] !== next[name]);
}

export function hasRecords(records: Records): boolean {
  return COLLECTION_NAMES.some((name) => Object.keys(records[name]).length > 0);
}

export function markOutdated<Copy extends BackupCopy>(copy: Copy | undefined, changedAt?: string): Copy | undefined {
  return copy && !copy.outdatedAt && changedAt ? { ...copy, outdatedAt: changedAt } : copy;
}

/** Returns the stored times of change. For records of version 1.0, it estimates them from the days and calls. */
export function getChangeTimes({ device, days, calls }: Records): ChangeTimes {
  const { firstChangeAt, lastBackup, lastFileBackup } = device;
  if (firstChangeAt) return { firstChangeAt, lastBackup, lastFileBackup };
  const updateTimes = [...listRecords(days), ...listRecords(calls)].map(({ updatedAt }) => updatedAt).sort();
  const outdatedAt = lastBackup && updateTimes.find((updatedAt) => updatedAt > lastBackup.createdAt);
  return { firstChangeAt: updateTimes[0], lastBackup: markOutdated(lastBackup, outdatedAt), lastFileBackup };
}

/** Returns `next` with each copy that it outdates marked. A copy that the same change stores, as a restore does, is current. */
export function recordChangeTime(previous: Records, next: Records, now: Date): Records {
  if (!hasBackedUpChanges(previous, next)) return next;
  const changedAt = now.toISOString();
  const times = getChangeTimes(previous);
  const { lastBackup, lastFileBackup } = next.device;
  const nextTimes: ChangeTimes = {
    // Settings alone are not worth a prompt, so the week starts with the first record.
    firstChangeAt: times.firstChangeAt ?? (hasRecords(next) ? changedAt : undefined),
    lastBackup: lastBackup === previous.device.lastBackup ? markOutdated(times.lastBackup, changedAt) : lastBackup,
    lastFileBackup:
      lastFileBackup === previous.device.lastFileBackup ? markOutdated(lastFileBackup, changedAt) : lastFileBackup,
  };
  const isRecorded =
    nextTimes.firstChangeAt === next.device.firstChangeAt &&
    nextTimes.lastBackup === lastBackup &&
    nextTimes.lastFileBackup === lastFileBackup;
  return isRecorded ? next : { ...next, device: { ...next.device, ...nextTimes } };
}

/** Returns the time of the oldest change that no copy holds. */
export function findUnsavedSince(records: Records): string | undefined {
  const { firstChangeAt, lastBackup, lastFileBackup } = getChangeTimes(records);
  const copies = [lastBackup, lastFileBackup].filter((copy) => copy !== undefined);
  if (copies.length === 0) return firstChangeAt;
  const outdatedTimes = copies.flatMap(({ outdatedAt }) => outdatedAt ?? []);
  return outdatedTimes.length === copies.length ? outdatedTimes.sort().at(-1) : undefined;
}
