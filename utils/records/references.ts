import { COLLECTION_NAMES, COLLECTIONS, mapCollections, type CollectionName } from "@/schemas/collections";
import type { Collections, RecordLists } from "@/schemas/records";

import { listRecords } from "./collections";

/** `item`, a record of the collection `source`, references the `key` that the collection `target` lacks. */
export interface DanglingReference {
  source: CollectionName;
  item: object;
  target: CollectionName;
  key: string;
}

function collectKeys<Name extends CollectionName>(lists: RecordLists, name: Name): Set<string> {
  const { getKey, builtInKeys = [] } = COLLECTIONS[name];
  return new Set([...builtInKeys, ...lists[name].map((item) => getKey(item))]);
}

function listDanglingReferencesFrom<Name extends CollectionName>(
  lists: RecordLists,
  source: Name,
): DanglingReference[] {
  const references: DanglingReference[] = [];
  for (const target of COLLECTION_NAMES) {
    const getKeys = COLLECTIONS[source].references?.[target];
    if (!getKeys) continue;
    const existingKeys = collectKeys(lists, target);
    for (const item of lists[source]) {
      for (const key of getKeys(item)) if (!existingKeys.has(key)) references.push({ source, item, target, key });
    }
  }
  return references;
}

export function listDanglingReferences(lists: RecordLists): DanglingReference[] {
  return COLLECTION_NAMES.flatMap((source) => listDanglingReferencesFrom(lists, source));
}

/** Returns the distinct keys that `references` lack in `target`. */
export function listMissingKeys(references: readonly DanglingReference[], target: CollectionName): string[] {
  return [...new Set(references.filter((reference) => reference.target === target).map(({ key }) => key))];
}

/** Removes, transitively, each record whose reference dangles, or adds a placeholder where the target defines one. */
export function repairReferences(lists: RecordLists): RecordLists {
  const references = listDanglingReferences(lists);
  if (references.length === 0) return lists;
  const orphans = new Set(
    references.filter(({ target }) => !COLLECTIONS[target].createPlaceholder).map(({ item }) => item),
  );
  if (orphans.size > 0) {
    return repairReferences(mapCollections((name) => lists[name].filter((item) => !orphans.has(item))));
  }
  return mapCollections((name) => [
    ...lists[name],
    ...listMissingKeys(references, name).flatMap(
      (key, index) => COLLECTIONS[name].createPlaceholder?.(key, index) ?? [],
    ),
  ]);
}

/** Returns true when a record of any collection references `key` in `target`. */
export function isReferenced(collections: Collections, target: CollectionName, key: string): boolean {
  return COLLECTION_NAMES.some(<Name extends CollectionName>(source: Name) => {
    const getKeys = COLLECTIONS[source].references?.[target];
    return getKeys !== undefined && listRecords(collections[source]).some((item) => getKeys(item).includes(key));
  });
}
