import { isPlainObject } from "es-toolkit/predicate/isPlainObject";

function migrateMonth(value: unknown): unknown {
  if (!isPlainObject(value) || !isPlainObject(value.dayEntries)) return undefined;
  const { notes, callLinks, studiedCalls, report } = value as Record<string, unknown>;
  return {
    days: Object.values(value.dayEntries),
    notes,
    callLinks,
    studiedCalls,
    monthlyReports: report ? [report] : [],
  };
}

function migrateCallBucket(value: unknown): unknown {
  if (!isPlainObject(value)) return undefined;
  const callRecords = Object.values(value) as ({ call?: unknown; visits?: unknown } | null)[];
  return {
    calls: callRecords.map((callRecord) => callRecord?.call),
    visits: callRecords.flatMap((callRecord) => callRecord?.visits),
  };
}

/** Version 1 gave each kind of shard its own shape. Version 2 stores one array for each collection in the shard. */
export function migrateShardToVersion2(name: string, value: unknown): unknown {
  if (name.startsWith("month/")) return migrateMonth(value);
  if (name.startsWith("calls/")) return migrateCallBucket(value);
  return name === "publications" ? { publications: value } : value;
}
