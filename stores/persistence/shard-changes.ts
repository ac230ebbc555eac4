import { COLLECTION_NAMES } from "@/schemas/collections";
import { SINGLETON_NAMES, type Collection, type Records } from "@/schemas/records";

import { getPartName } from "./storage-keys";
import { fitsInOneValue } from "./value-size";

/** Writes the value `name`, or removes it when `json` is null. */
export type ShardChange = readonly [name: string, json: string | null];

/** The records of one shard, by collection name. Empty collections are omitted. */
type ShardContent = [collectionName: string, items: readonly object[]][];

function listChangedKeys(previous: Collection<unknown>, next: Collection<unknown>): string[] {
  if (previous === next) return [];
  return Object.keys({ ...previous, ...next }).filter((key) => previous[key] !== next[key]);
}

/** Returns the JSON of `content`, divided between records into as many parts as the size of a value requires. */
function serializeParts(content: ShardContent): string[] {
  const json = JSON.stringify(Object.fromEntries(content));
  if (fitsInOneValue(json)) return [json];
  if (content.length > 1) return content.flatMap((entry) => serializeParts([entry]));
  return content.flatMap(([name, items]) => {
    if (items.length === 1)
      throw new RangeError(`a record of ${name} must fit one value, got ${json.length} code units`);
    const middleIndex = Math.ceil(items.length / 2);
    return [items.slice(0, middleIndex), items.slice(middleIndex)].flatMap((half) => serializeParts([[name, half]]));
  });
}

function serializeShard(records: Records, shardName: string): ShardChange[] {
  const content: ShardContent = COLLECTION_NAMES.flatMap((name) => {
    const items = records[name][shardName];
    return items ? [[name, items]] : [];
  });
  if (content.length === 0) return [[shardName, null]];
  return serializeParts(content).map((json, partIndex) => [getPartName(shardName, partIndex), json]);
}

/** Returns the changes that store the shards whose references differ between `previous` and `next`. */
export function diffShards(previous: Records, next: Records): ShardChange[] {
  const shardNames = new Set(COLLECTION_NAMES.flatMap((name) => listChangedKeys(previous[name], next[name])));
  const singletonNames = SINGLETON_NAMES.filter((name) => previous[name] !== next[name]);
  return [
    ...[...shardNames].flatMap((shardName) => serializeShard(next, shardName)),
    ...singletonNames.map((name): ShardChange => [name, JSON.stringify(next[name])]),
  ];
}
