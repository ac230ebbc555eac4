import type { Records } from "@/schemas/records";
import type { Snapshot } from "@/schemas/snapshot";
import type { Success } from "@/types/result";
import { applyDayDeltas, getDayFigures, type DayLimitFailure } from "@/utils/day-editor/day-entries";
import { diffFigures } from "@/utils/day-editor/day-figures";
import { listUsedPublicationIds } from "@/utils/publications/publication-usage";
import { listActiveCallRecords, putCallRecord } from "@/utils/records/call-records";
import { getLastVisitDate } from "@/utils/visits/visit-dates";

import { convertSnapshotToRecords, createSnapshot } from "./snapshot";

/** The inputs of a three-way merge, which applies the changes from `base` to `edited` onto `target`. */
interface MergeInputs<Value> {
  base: Value;
  edited: Value;
  target: Value;
}

/** Records are immutable, so a field that was not written keeps its reference. */
function pickChangedFields<Item extends object>(base: Partial<Item>, edited: Item): Partial<Item> {
  const fieldNames = Object.keys({ ...base, ...edited }) as (keyof Item)[];
  const changedNames = fieldNames.filter((name) => base[name] !== edited[name]);
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]])) as Partial<Item>;
}

/** Merges one section of `snapshots`, field by field. An added item is compared with `defaults`. */
function mergeSection<Item extends object>(
  snapshots: MergeInputs<Snapshot>,
  getItems: (snapshot: Snapshot) => Item[],
  getKey: (item: Item) => string,
  defaults: Partial<Item> = {},
): Item[] {
  const indexItems = (snapshot: Snapshot): Map<string, Item> =>
    new Map(getItems(snapshot).map((item) => [getKey(item), item]));
  const baseItems = indexItems(snapshots.base);
  const editedItems = indexItems(snapshots.edited);
  const mergedItems = indexItems(snapshots.target);

  for (const key of baseItems.keys()) if (!editedItems.has(key)) mergedItems.delete(key);
  for (const [key, item] of editedItems) {
    const changes = pickChangedFields(baseItems.get(key) ?? defaults, item);
    if (Object.keys(changes).length > 0) mergedItems.set(key, { ...(mergedItems.get(key) ?? item), ...changes });
  }
  return [...mergedItems.values()];
}

/** Returns `items` and, for each of `referencedIds` that they lack, its item in `candidates`. */
function addReferencedItems<Item extends { id: string }>(
  items: readonly Item[],
  referencedIds: readonly string[],
  candidates: readonly Item[],
): Item[] {
  const missingIds = new Set(referencedIds);
  for (const { id } of items) missingIds.delete(id);
  return [...items, ...[...missingIds].flatMap((id) => candidates.find((candidate) => candidate.id === id) ?? [])];
}

/** Merges every section but `days`, which stays that of `target`. */
function mergeSnapshots(snapshots: MergeInputs<Snapshot>): Snapshot {
  const { base, edited, target } = snapshots;
  const getId = ({ id }: { id: string }): string => id;
  const visits = mergeSection(snapshots, ({ visits }) => visits, getId);
  const callLinks = mergeSection(
    snapshots,
    ({ callLinks }) => callLinks,
    ({ date, callId }) => date + callId,
  );
  const referencedCallIds = [...visits, ...callLinks].map(({ callId }) => callId);
  const calls = mergeSection(snapshots, ({ calls }) => calls, getId);
  return {
    ...target,
    visits,
    callLinks,
    calls: addReferencedItems(calls, referencedCallIds, [...target.calls, ...edited.calls]),
    notes: mergeSection(snapshots, ({ notes }) => notes, getId),
    publications: mergeSection(snapshots, ({ publications }) => publications, getId),
    studiedCalls: mergeSection(
      snapshots,
      ({ studiedCalls }) => studiedCalls,
      ({ visitId }) => visitId,
    ),
    monthlyReports: mergeSection(
      snapshots,
      ({ monthlyReports }) => monthlyReports,
      ({ month }) => month,
      { comments: "" },
    ),
    settings: { ...target.settings, ...pickChangedFields(base.settings, edited.settings) },
  };
}

function recalculateLastVisits(records: Records): Records {
  return listActiveCallRecords(records.callBuckets)
    .filter(({ call, visits }) => call.lastVisit !== getLastVisitDate(visits))
    .map(({ call, visits }) => ({ call: { ...call, lastVisit: getLastVisitDate(visits) }, visits }))
    .reduce(putCallRecord, records);
}

/**
 * Returns `target` with the changes from `base` to `edited`, and with the timer and device state of `edited`.
 * A day gains the difference in its figures, which fails when it would pass a limit. A call or publication that the
 * result references is always included.
 */
export function mergeRecords(
  { base, edited, target }: MergeInputs<Records>,
  now: Date,
): Success<{ records: Records }> | DayLimitFailure {
  const snapshots = { base: createSnapshot(base), edited: createSnapshot(edited), target: createSnapshot(target) };
  const merged = recalculateLastVisits({ ...edited, ...convertSnapshotToRecords(mergeSnapshots(snapshots)) });

  const dates = new Set([...snapshots.base.days, ...snapshots.edited.days].map(({ date }) => date));
  const deltas = [...dates]
    .filter((date) => getDayFigures(base, date) !== getDayFigures(edited, date))
    .map((date) => ({ date, delta: diffFigures(getDayFigures(base, date), getDayFigures(edited, date)) }));
  // `applyDayDeltas` drops the placements of an unknown publication, so it gets all of them.
  const allPublications = [...target.publications, ...edited.publications];
  const result = applyDayDeltas({ ...merged, publications: allPublications }, deltas, now);
  if (!result.ok) return result;

  const publications = addReferencedItems(merged.publications, listUsedPublicationIds(result.records), allPublications);
  return { ok: true, records: { ...result.records, publications } };
}
