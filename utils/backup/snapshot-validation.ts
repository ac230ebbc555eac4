import { COLLECTION_NAMES, COLLECTIONS, type CollectionName, type RecordTypes } from "@/schemas/collections";
import { createArraySchema } from "@/schemas/fail-fast";
import { SCHEMA_VERSION, type RecordLists } from "@/schemas/records";
import { settingsSchema } from "@/schemas/settings";
import { snapshotVersionSchema, type Snapshot, type SnapshotSection } from "@/schemas/snapshot";
import type { Failure, Success } from "@/types/result";
import { migrateSnapshot } from "@/utils/records/migrations";
import { listDanglingReferences } from "@/utils/records/references";

/** `section` is the first invalid part of the snapshot. It is absent when the snapshot could not be decoded at all. */
export type SnapshotFailure = Failure<"notBackup" | "newerVersion"> | Failure<"corrupt", { section?: SnapshotSection }>;

/** Returns undefined when a record is invalid, does not belong in a backup, or repeats a key. */
function parseSection<Name extends CollectionName>(name: Name, value: unknown): RecordTypes[Name][] | undefined {
  const { schema, getKey, convertForBackup } = COLLECTIONS[name];
  const parsedItems = createArraySchema(schema).safeParse(value).data;
  if (!parsedItems) return undefined;
  const items = convertForBackup ? parsedItems.map(convertForBackup).filter((item) => item !== undefined) : parsedItems;
  return new Set(items.map(getKey)).size === parsedItems.length ? items : undefined;
}

/** Migrates `value` to `SCHEMA_VERSION`, then validates every field, unique key and reference, up to the first error. */
export function parseSnapshot(value: unknown): Success<{ snapshot: Snapshot }> | SnapshotFailure {
  const { data: versioned } = snapshotVersionSchema.safeParse(value);
  if (!versioned) return { ok: false, reason: "notBackup" };
  if (versioned.schemaVersion > SCHEMA_VERSION) return { ok: false, reason: "newerVersion" };
  const migrated = migrateSnapshot(versioned, versioned.schemaVersion);

  const sections: Partial<Record<CollectionName, unknown[]>> = {};
  for (const name of COLLECTION_NAMES) {
    const isInVersion = COLLECTIONS[name].sinceVersion <= versioned.schemaVersion;
    sections[name] = parseSection(name, isInVersion ? migrated[name] : (migrated[name] ?? []));
    if (!sections[name]) return { ok: false, reason: "corrupt", section: name };
  }
  const { data: settings } = settingsSchema.safeParse(migrated.settings);
  if (!settings) return { ok: false, reason: "corrupt", section: "settings" };

  const lists = sections as RecordLists;
  const [danglingReference] = listDanglingReferences(lists);
  if (danglingReference) return { ok: false, reason: "corrupt", section: danglingReference.source };
  return { ok: true, snapshot: { schemaVersion: SCHEMA_VERSION, ...lists, settings } };
}
