import { COLLECTIONS, mapCollections, type CollectionName, type RecordTypes } from "@/schemas/collections";
import type { RecordCounts } from "@/schemas/record-counts";
import { SCHEMA_VERSION, type Collections, type RecordLists, type Records } from "@/schemas/records";
import type { Snapshot } from "@/schemas/snapshot";
import { listRetainedCallRecords } from "@/utils/records/call-records";
import { createCollections, listRecords } from "@/utils/records/collections";
import { repairReferences } from "@/utils/records/references";

/** The part of `Records` that a backup holds and a restore replaces. */
export type BackedUpRecords = Omit<Records, "timer" | "device">;

function listBackedUpRecords<Name extends CollectionName>(collections: Collections, name: Name): RecordTypes[Name][] {
  const { convertForBackup } = COLLECTIONS[name];
  const items = listRecords<RecordTypes[Name]>(collections[name]);
  return convertForBackup ? items.map(convertForBackup).filter((item) => item !== undefined) : [...items];
}

/** Returns the snapshot of `records`. A record that is omitted, such as a deleted call, takes its dependents along. */
export function createSnapshot(records: BackedUpRecords): Snapshot {
  const lists = repairReferences(mapCollections<RecordLists>((name) => listBackedUpRecords(records, name)));
  return { schemaVersion: SCHEMA_VERSION, ...lists, settings: records.settings };
}

/** Reverses `createSnapshot`. `snapshot` must have passed `parseSnapshot`. */
export function convertSnapshotToRecords(snapshot: Snapshot): BackedUpRecords {
  return { ...createCollections(snapshot), settings: snapshot.settings };
}

export function countRecords(records: BackedUpRecords): RecordCounts {
  const callRecords = listRetainedCallRecords(records);
  return {
    calls: callRecords.length,
    visits: callRecords.flatMap(({ visits }) => visits).length,
    days: listRecords(records.days).length,
    notes: listRecords(records.notes).length,
    monthlyReports: listRecords(records.monthlyReports).length,
    territories: listRecords(records.territories).length,
  };
}
