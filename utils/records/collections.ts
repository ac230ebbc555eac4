import { groupBy } from "es-toolkit/array/groupBy";

import { COLLECTIONS, mapCollections, type CollectionName, type RecordTypes } from "@/schemas/collections";
import type { Collection, Collections, RecordLists, Records } from "@/schemas/records";

const NO_RECORDS: readonly never[] = [];

// Both caches keep a result's reference stable until its source changes, which store selectors require.
const listsByCollection = new WeakMap<object, readonly unknown[]>();
const groupsByShard = new WeakMap<object, Map<string, readonly unknown[]>>();

/** Returns every record of `collection`, by shard name and then in insertion order. */
export function listRecords<Item>(collection: Collection<Item>): readonly Item[] {
  if (!listsByCollection.has(collection)) {
    const shardNames = Object.keys(collection).sort();
    listsByCollection.set(
      collection,
      shardNames.flatMap((shardName) => collection[shardName] ?? []),
    );
  }
  return listsByCollection.get(collection) as readonly Item[];
}

/** Returns the records whose `getGroup` is `group`, such as the notes of a month, in insertion order. */
export function listGroup<Name extends CollectionName>(
  records: Pick<Collections, Name>,
  name: Name,
  group: string,
): readonly RecordTypes[Name][] {
  const { getGroup, getShardName } = COLLECTIONS[name];
  const collection: Collection<RecordTypes[Name]> = records[name];
  const shard = collection[getShardName(group)] ?? NO_RECORDS;
  if (!groupsByShard.has(shard)) groupsByShard.set(shard, new Map(Object.entries(groupBy(shard, getGroup))));
  return (groupsByShard.get(shard)?.get(group) ?? NO_RECORDS) as readonly RecordTypes[Name][];
}

function updateShard<Name extends CollectionName>(
  records: Records,
  name: Name,
  group: string,
  update: (items: readonly RecordTypes[Name][]) => RecordTypes[Name][],
): Records {
  const shardName = COLLECTIONS[name].getShardName(group);
  const collections: Collections = records;
  const collection: Record<string, readonly RecordTypes[Name][]> = { ...collections[name] };
  const items = update(collection[shardName] ?? NO_RECORDS);
  if (items.length > 0) collection[shardName] = items;
  else delete collection[shardName];
  return { ...records, [name]: collection };
}

/** Replaces the records of `group` with `items`, which must belong to it. */
export function putGroup<Name extends CollectionName>(
  records: Records,
  name: Name,
  group: string,
  items: readonly RecordTypes[Name][],
): Records {
  const { getGroup } = COLLECTIONS[name];
  return updateShard(records, name, group, (shard) => [...shard.filter((item) => getGroup(item) !== group), ...items]);
}

/** Replaces the record that has the key of `item` in its shard, or appends `item`. */
export function putRecord<Name extends CollectionName>(records: Records, name: Name, item: RecordTypes[Name]): Records {
  const { getGroup, getKey } = COLLECTIONS[name];
  const key = getKey(item);
  return updateShard(records, name, getGroup(item), (shard) => {
    const index = shard.findIndex((other) => getKey(other) === key);
    return index === -1 ? [...shard, item] : shard.map((other, otherIndex) => (otherIndex === index ? item : other));
  });
}

export function removeRecord<Name extends CollectionName>(
  records: Records,
  name: Name,
  item: RecordTypes[Name],
): Records {
  const { getGroup, getKey } = COLLECTIONS[name];
  const key = getKey(item);
  return updateShard(records, name, getGroup(item), (shard) => shard.filter((other) => getKey(other) !== key));
}

export function createCollection<Name extends CollectionName>(
  name: Name,
  items: readonly RecordTypes[Name][],
): Collection<RecordTypes[Name]> {
  const { getGroup, getShardName } = COLLECTIONS[name];
  return groupBy(items, (item) => getShardName(getGroup(item)));
}

/** Appends `items`, whose keys must be new, in time proportional to their number. */
export function addRecords<Name extends CollectionName>(
  records: Records,
  name: Name,
  items: readonly RecordTypes[Name][],
): Records {
  if (items.length === 0) return records;
  const collections: Collections = records;
  const collection: Record<string, readonly RecordTypes[Name][]> = { ...collections[name] };
  for (const [shardName, addedItems] of Object.entries(createCollection(name, items))) {
    collection[shardName] = [...(collection[shardName] ?? []), ...addedItems];
  }
  return { ...records, [name]: collection };
}

/** A missing list gives an empty collection. */
export function createCollections(lists: Partial<RecordLists>): Collections {
  return mapCollections((name) => createCollection(name, lists[name] ?? []));
}

export function listCollections(collections: Collections): RecordLists {
  return mapCollections((name) => [...listRecords(collections[name])]);
}
