import { SCHEMA_VERSION } from "@/schemas/records";
import { snapshotSchema, snapshotVersionSchema, type Snapshot, type SnapshotSection } from "@/schemas/snapshot";
import type { Failure, Success } from "@/types/result";
import { hasUnknownPublication } from "@/utils/publications/placements";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";

/** `section` is the first invalid part of the snapshot. It is absent when the snapshot could not be decoded at all. */
export type SnapshotFailure = Failure<"notBackup" | "newerVersion"> | Failure<"corrupt", { section?: SnapshotSection }>;

function hasDuplicateKey<Item>(items: readonly Item[], getKey: (item: Item) => string): boolean {
  return new Set(items.map(getKey)).size < items.length;
}

function findSectionWithDuplicate(snapshot: Snapshot): SnapshotSection | undefined {
  if (hasDuplicateKey(snapshot.days, ({ date }) => date)) return "days";
  if (hasDuplicateKey(snapshot.callLinks, ({ date, callId }) => date + callId)) return "callLinks";
  if (hasDuplicateKey(snapshot.monthlyReports, ({ month }) => month)) return "monthlyReports";
  return (["notes", "calls", "visits", "publications"] as const).find((section) =>
    hasDuplicateKey<{ id: string }>(snapshot[section], ({ id }) => id),
  );
}

/** `studiedCalls` is not checked, because a studied call outlives its call and its visit. */
function findSectionWithDanglingReference(snapshot: Snapshot): SnapshotSection | undefined {
  const callIds = new Set(snapshot.calls.map(({ id }) => id));
  const catalog = getPublicationCatalog(snapshot.publications);
  if (snapshot.days.some(({ placements }) => hasUnknownPublication(placements, catalog))) return "days";
  if (snapshot.callLinks.some(({ callId }) => !callIds.has(callId))) return "callLinks";
  const hasDanglingVisit = snapshot.visits.some(
    ({ callId, placements, contribution }) =>
      !callIds.has(callId) || hasUnknownPublication({ ...placements, ...contribution?.placements }, catalog),
  );
  return hasDanglingVisit ? "visits" : undefined;
}

/** Validates the version, every field, every unique key and every reference of `value`. */
export function parseSnapshot(value: unknown): Success<{ snapshot: Snapshot }> | SnapshotFailure {
  const version = snapshotVersionSchema.safeParse(value);
  if (!version.success) return { ok: false, reason: "notBackup" };
  if (version.data.schemaVersion > SCHEMA_VERSION) return { ok: false, reason: "newerVersion" };

  const { data: snapshot, error } = snapshotSchema.safeParse(value);
  if (error) return { ok: false, reason: "corrupt", section: error.issues[0]?.path[0] as SnapshotSection };

  const section = findSectionWithDuplicate(snapshot) ?? findSectionWithDanglingReference(snapshot);
  return section ? { ok: false, reason: "corrupt", section } : { ok: true, snapshot };
}
