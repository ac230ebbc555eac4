import { z } from "zod";

import { deviceStateSchema } from "@/schemas/device-state";
import { publicationSchema } from "@/schemas/publication";
import type { CallBucket, MonthRecords, Records } from "@/schemas/records";
import { settingsSchema } from "@/schemas/settings";
import { timerStateSchema } from "@/schemas/timer-state";
import { getYearKey } from "@/utils/common/local-date";
import { parseJson } from "@/utils/common/parse-json";
import type { Translator } from "@/utils/common/translator";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";

/** A shard is a part of `Records` that is stored under one key. This writes one, or removes it when `json` is null. */
export type ShardChange = readonly [name: string, json: string | null];

const MONTH_PREFIX = "month/";
const CALL_BUCKET_PREFIX = "calls/";

/** The shards that are small enough to validate at each launch. Parsing also fills in new settings' defaults. */
const singletonShardsSchema = z
  .strictObject({
    publications: z.array(publicationSchema),
    timer: timerStateSchema,
    settings: settingsSchema,
    device: deviceStateSchema,
  })
  .partial();
const SINGLETON_SHARD_NAMES = singletonShardsSchema.keyof().options;

/**
 * Returns the shards whose references differ between `previous` and `next`.
 * It reuses the JSON of `knownChanges`, which must be another diff to the same `next`.
 */
export function diffShards(previous: Records, next: Records, knownChanges: readonly ShardChange[] = []): ShardChange[] {
  const knownJson = new Map(knownChanges);
  const changes: ShardChange[] = [];
  const addChange = (name: string, value: object | undefined): void => {
    changes.push([name, value === undefined ? null : (knownJson.get(name) ?? JSON.stringify(value))]);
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

function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

// Validating every record would multiply the load time, so the large shards are checked only for their outer shape.
function isMonthRecords(value: unknown): value is MonthRecords {
  return (
    isPlainObject(value) &&
    isPlainObject(value.dayEntries) &&
    [value.notes, value.callLinks, value.studiedCalls].every(Array.isArray)
  );
}

function isCallBucket(value: unknown): value is CallBucket {
  return (
    isPlainObject(value) &&
    Object.values(value).every(
      (record) => isPlainObject(record) && isPlainObject(record.call) && Array.isArray(record.visits),
    )
  );
}

/** Builds the records from JSON by shard name. A missing or malformed shard has its empty value. */
export function parseShards(shards: ReadonlyMap<string, string>): { records: Records; malformedNames: string[] } {
  const years: Record<string, Record<string, MonthRecords>> = {};
  const callBuckets = [...EMPTY_RECORDS.callBuckets];
  const records = { ...EMPTY_RECORDS, years, callBuckets };
  const malformedNames: string[] = [];

  for (const [name, json] of shards) {
    const value = parseJson(json);
    if (name.startsWith(MONTH_PREFIX) && isMonthRecords(value)) {
      const month = name.slice(MONTH_PREFIX.length);
      (years[getYearKey(month)] ??= {})[month] = value;
    } else if (name.startsWith(CALL_BUCKET_PREFIX) && isCallBucket(value)) {
      callBuckets[Number(name.slice(CALL_BUCKET_PREFIX.length))] = value;
    } else {
      const singleton = singletonShardsSchema.safeParse({ [name]: value });
      if (singleton.success && value !== undefined) Object.assign(records, singleton.data);
      else malformedNames.push(name);
    }
  }
  return { records, malformedNames };
}

/** Returns what the shard or journal `name` holds, in the user's words. */
export function describeShard({ t, formatMonth }: Translator, name: string): string {
  if (name.startsWith(MONTH_PREFIX))
    return t("startup.shard.month", { month: formatMonth(name.slice(MONTH_PREFIX.length), "monthYear") });
  if (name.startsWith(CALL_BUCKET_PREFIX)) return t("startup.shard.calls");
  return t(`startup.shard.${SINGLETON_SHARD_NAMES.find((singletonName) => singletonName === name) ?? "journal"}`);
}
