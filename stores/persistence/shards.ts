import { z } from "zod";

import { deviceStateSchema } from "@/schemas/device-state";
import { publicationSchema } from "@/schemas/publication";
import type { CallBucket, MonthRecords, Records } from "@/schemas/records";
import { settingsSchema } from "@/schemas/settings";
import { timerStateSchema } from "@/schemas/timer-state";
import { EMPTY_RECORDS } from "@/utils/empty-records";
import { getYearKey } from "@/utils/local-date";

/** A part of `Records` that is stored under one key, as JSON. */
export type Shard = readonly [name: string, json: string];

/** A shard to write, or to remove when `json` is null. */
export type ShardChange = readonly [name: string, json: string | null];

const MONTH_PREFIX = "month/";
const CALL_BUCKET_PREFIX = "calls/";

/** The shards that are small enough to validate at each launch. Parsing also fills in new settings' defaults. */
const singletonShardsSchema = z.object({
  publications: z.array(publicationSchema),
  timer: timerStateSchema,
  settings: settingsSchema,
  device: deviceStateSchema,
});
const SINGLETON_SHARD_NAMES = singletonShardsSchema.keyof().options;

/** Returns the shards whose references differ between `previous` and `next`. */
export function diffShards(previous: Records, next: Records): ShardChange[] {
  const changes: ShardChange[] = [];
  const addChange = (name: string, value: object | undefined): void => {
    changes.push([name, value === undefined ? null : JSON.stringify(value)]);
  };

  for (const year of listChangedKeys(previous.years, next.years)) {
    for (const month of listChangedKeys(previous.years[year], next.years[year])) {
      addChange(MONTH_PREFIX + month, next.years[year]?.[month]);
    }
  }
  if (previous.callBuckets !== next.callBuckets) {
    next.callBuckets.forEach((bucket, index) => {
      if (bucket !== previous.callBuckets[index]) addChange(CALL_BUCKET_PREFIX + index, bucket);
    });
  }
  for (const name of SINGLETON_SHARD_NAMES) {
    if (previous[name] !== next[name]) addChange(name, next[name]);
  }
  return changes;
}

function listChangedKeys(previous: Record<string, unknown> = {}, next: Record<string, unknown> = {}): string[] {
  if (previous === next) return [];
  const removedKeys = Object.keys(previous).filter((key) => !(key in next));
  return [...Object.keys(next).filter((key) => previous[key] !== next[key]), ...removedKeys];
}

/** Builds the records from `shards`. A missing shard has its empty value. Throws when a shard is malformed. */
export function parseShards(shards: readonly Shard[]): Records {
  const years: Record<string, Record<string, MonthRecords>> = {};
  const callBuckets = [...EMPTY_RECORDS.callBuckets];
  const singletons: Record<string, unknown> = {};

  for (const [name, json] of shards) {
    const value: unknown = JSON.parse(json);
    if (name.startsWith(MONTH_PREFIX)) {
      const month = name.slice(MONTH_PREFIX.length);
      (years[getYearKey(month)] ??= {})[month] = value as MonthRecords;
    } else if (name.startsWith(CALL_BUCKET_PREFIX)) {
      callBuckets[Number(name.slice(CALL_BUCKET_PREFIX.length))] = value as CallBucket;
    } else {
      singletons[name] = value;
    }
  }
  return { ...EMPTY_RECORDS, ...singletonShardsSchema.partial().parse(singletons), years, callBuckets };
}
