import { isPlainObject } from "es-toolkit/predicate/isPlainObject";

import { COLLECTION_NAMES, COLLECTIONS, mapCollections, type CollectionName } from "@/schemas/collections";
import { SINGLETON_NAMES, SINGLETON_SCHEMAS, type Records } from "@/schemas/records";
import { parseJson } from "@/utils/common/parse-json";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";
import { migrateShard } from "@/utils/records/migrations";

import { parsePartName } from "./storage-keys";

/** `shape` only checks that each record is an object. `schema` checks every field, which multiplies the load time. */
export type ValidationLevel = "shape" | "schema";

type MutableCollections = Record<CollectionName, Record<string, unknown[]>>;

function isValidRecord(name: CollectionName, item: unknown, level: ValidationLevel): boolean {
  return level === "schema"
    ? COLLECTIONS[name].schema.safeParse(item).success
    : typeof item === "object" && item !== null;
}

/** Appends the valid records in `value` to `collections`. Returns false when `value` holds anything else. */
function addShard(collections: MutableCollections, shardName: string, value: unknown, level: ValidationLevel): boolean {
  if (!isPlainObject(value)) return false;
  const results = Object.entries<unknown>(value).map(([key, items]) => {
    const name = COLLECTION_NAMES.find((collectionName) => collectionName === key);
    if (!name || !Array.isArray(items)) return false;
    const validItems: unknown[] = items.filter((item) => isValidRecord(name, item, level));
    if (validItems.length > 0) collections[name][shardName] = (collections[name][shardName] ?? []).concat(validItems);
    return validItems.length === items.length;
  });
  return results.length > 0 && results.every(Boolean);
}

/** Builds the records from JSON of `storedVersion` by name. They lack whatever is invalid in `malformedNames`. */
export function parseShards(
  values: ReadonlyMap<string, string>,
  storedVersion: number,
  level: ValidationLevel,
): { records: Records; malformedNames: string[] } {
  const collections = mapCollections<MutableCollections>(() => ({}));
  const singletons: Record<string, unknown> = {};
  const malformedNames: string[] = [];

  const parts = [...values].map(([name, json]) => ({ name, json, ...parsePartName(name) }));
  for (const { name, json, shardName } of parts.sort((left, right) => left.partIndex - right.partIndex)) {
    const value = migrateShard(shardName, parseJson(json), storedVersion);
    const singletonName = SINGLETON_NAMES.find((candidate) => candidate === name);
    const singleton = singletonName && SINGLETON_SCHEMAS[singletonName].safeParse(value).data;
    if (singleton) singletons[name] = singleton;
    else if (singletonName || !addShard(collections, shardName, value, level)) malformedNames.push(name);
  }
  return { records: { ...EMPTY_RECORDS, ...collections, ...singletons } as Records, malformedNames };
}
