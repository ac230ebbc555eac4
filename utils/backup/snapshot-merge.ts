import { COLLECTIONS, mapCollections, type CollectionName, type RecordTypes } from "@/schemas/collections";
import type { RecordLists, Records } from "@/schemas/records";
import type { Success } from "@/types/result";
import { pickChangedFields } from "@/utils/common/changed-fields";
import { applyDayDeltas, getDayFigures, type DayLimitFailure } from "@/utils/day-editor/day-entries";
import { diffFigures } from "@/utils/day-editor/day-figures";
import { listRetainedCallRecords, putCallRecord } from "@/utils/records/call-records";
import { createCollection, createCollections, listRecords } from "@/utils/records/collections";
import { listDanglingReferences, listMissingKeys } from "@/utils/records/references";
import { getLastVisitDate } from "@/utils/visits/visit-dates";

import { createSnapshot } from "./snapshot";

/** The inputs of a three-way merge, which applies the changes from `base` to `edited` onto `target`. */
interface MergeInputs<Value> {
  base: Value;
  edited: Value;
  target: Value;
}

function indexByKey<Name extends CollectionName>(lists: RecordLists, name: Name): Map<string, RecordTypes[Name]> {
  return new Map(lists[name].map((item) => [COLLECTIONS[name].getKey(item), item]));
}

/** Merges one collection, field by field. */
function mergeList<Name extends CollectionName>(lists: MergeInputs<RecordLists>, name: Name): RecordTypes[Name][] {
  const baseItems = indexByKey(lists.base, name);
  const editedItems = indexByKey(lists.edited, name);
  const mergedItems = indexByKey(lists.target, name);

  for (const key of baseItems.keys()) if (!editedItems.has(key)) mergedItems.delete(key);
  for (const [key, item] of editedItems) {
    const changes = pickChangedFields(baseItems.get(key) ?? COLLECTIONS[name].defaults ?? {}, item);
    if (Object.keys(changes).length > 0) mergedItems.set(key, { ...(mergedItems.get(key) ?? item), ...changes });
  }
  return [...mergedItems.values()];
}

/** Adds, transitively, each record that `merged` references but lacks. `target` or `edited` always has it. */
function addReferencedRecords(merged: RecordLists, lists: MergeInputs<RecordLists>): RecordLists {
  const references = listDanglingReferences(merged);
  if (references.length === 0) return merged;
  const completed = mapCollections<RecordLists>((name) => {
    const candidates = new Map([...indexByKey(lists.edited, name), ...indexByKey(lists.target, name)]);
    return [...merged[name], ...listMissingKeys(references, name).map((key) => candidates.get(key))];
  });
  return addReferencedRecords(completed, lists);
}

function recalculateLastVisits(records: Records): Records {
  return listRetainedCallRecords(records)
    .filter(({ call, visits }) => call.lastVisit !== getLastVisitDate(visits))
    .map(({ call, visits }) => ({ call: { ...call, lastVisit: getLastVisitDate(visits) }, visits }))
    .reduce(putCallRecord, records);
}

/**
 * Returns `target` with the changes from `base` to `edited`, and with the timer and device state of `edited`.
 * A day gains the difference in its figures, which fails when it would pass a limit.
 */
export function mergeRecords(
  { base, edited, target }: MergeInputs<Records>,
  now: Date,
): Success<{ records: Records }> | DayLimitFailure {
  const lists = { base: createSnapshot(base), edited: createSnapshot(edited), target: createSnapshot(target) };

  const dates = new Set([...lists.base.days, ...lists.edited.days].map(({ date }) => date));
  const deltas = [...dates]
    .filter((date) => getDayFigures(base, date) !== getDayFigures(edited, date))
    .map((date) => ({ date, delta: diffFigures(getDayFigures(base, date), getDayFigures(edited, date)) }));
  // `applyDayDeltas` drops the placements of an unknown publication, so it gets all of them.
  const publications = createCollection("publications", [...lists.target.publications, ...lists.edited.publications]);
  const dayResult = applyDayDeltas({ ...target, publications }, deltas, now);
  if (!dayResult.ok) return dayResult;

  const merged = mapCollections<RecordLists>((name) =>
    name === "days" ? listRecords(dayResult.records.days) : mergeList(lists, name),
  );
  const settings = { ...target.settings, ...pickChangedFields(base.settings, edited.settings) };
  const collections = createCollections(addReferencedRecords(merged, lists));
  return { ok: true, records: recalculateLastVisits({ ...edited, ...collections, settings }) };
}
