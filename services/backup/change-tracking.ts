import type { RecordStore } from "@/stores/record-store";
import type { Clock } from "@/types/adapters/device";
import { recordChangeTime } from "@/utils/backup/backup-changes";

/** Returns `recordStore` with commits that also store, in the same write, when the user's changes outdated a backup. */
export function addChangeTracking(recordStore: RecordStore, clock: Clock): RecordStore {
  return {
    ...recordStore,
    commitChange: (change, options) =>
      recordStore.commitChange((previous) => {
        const result = change(previous);
        if (!result.ok || options?.isBackground) return result;
        return { ...result, records: recordChangeTime(previous, result.records, clock.getNow()) };
      }, options),
  };
}
