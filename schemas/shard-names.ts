import type { MonthKey } from "./primitives";

// A shard is the records stored under one key. These names are part of the storage format.

const BUCKET_COUNT = 256;

export function getMonthShardName(month: MonthKey): string {
  return `month/${month}`;
}

/** Returns `prefix/N`, where N is the base-31 polynomial hash of `id` modulo `BUCKET_COUNT`. */
export function getBucketShardName(prefix: string, id: string): string {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) % BUCKET_COUNT;
  return `${prefix}/${hash}`;
}
