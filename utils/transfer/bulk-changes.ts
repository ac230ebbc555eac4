import { COLLECTIONS, type CollectionName, type RecordTypes } from "@/schemas/collections";
import type { Collections, Records } from "@/schemas/records";
import { createCollection } from "@/utils/records/collections";

/** Does `putRecord` for each of `putItems` and `removeRecord` for each of `removedItems`, copying each shard once. */
export function changeRecords<Name extends CollectionName>(
  records: Records,
  name: Name,
  { putItems = [], removedItems = [] }: Partial<Record<"putItems" | "removedItems", readonly RecordTypes[Name][]>>,
): Records {
  if (putItems.length + removedItems.length === 0) return records;
  const { getKey } = COLLECTIONS[name];
  const collections: Collections = records;
  const collection: Record<string, readonly RecordTypes[Name][]> = { ...collections[name] };
  const putShards = createCollection(name, putItems);
  const removedShards = createCollection(name, removedItems);
  for (const shardName of Object.keys({ ...putShards, ...removedShards })) {
    const items = [...(collection[shardName] ?? []), ...(putShards[shardName] ?? [])];
    const itemsByKey = new Map(items.map((item) => [getKey(item), item]));
    for (const item of removedShards[shardName] ?? []) itemsByKey.delete(getKey(item));
    if (itemsByKey.size > 0) collection[shardName] = [...itemsByKey.values()];
    else delete collection[shardName];
  }
  return { ...records, [name]: collection };
}
