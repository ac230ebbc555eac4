import type { DayEntry } from "@/schemas/day-entry";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import { SCHEMA_VERSION, type MonthRecords, type Records } from "@/schemas/records";
import type { RecordCounts, Snapshot } from "@/schemas/snapshot";
import { compareValues } from "@/utils/common/compare-values";
import { getMonthKey, getYearKey } from "@/utils/common/local-date";
import { sumValues } from "@/utils/common/sum-values";
import { getCallBucketIndex, listActiveCallRecords } from "@/utils/records/call-records";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";
import { listMonthRecords } from "@/utils/records/month-records";

/** The part of `Records` that a backup holds and a restore replaces. */
export type BackedUpRecords = Omit<Records, "timer" | "device">;

interface MutableMonth extends Pick<Snapshot, "notes" | "callLinks" | "studiedCalls"> {
  dayEntries: Record<LocalDate, DayEntry>;
  report?: MonthRecords["report"];
}

interface MutableCallRecord extends Pick<Snapshot, "visits"> {
  call: Snapshot["calls"][number];
}

/** Returns the snapshot of `records`. A deleted call is omitted with its visits and links. */
export function createSnapshot(records: BackedUpRecords): Snapshot {
  const months = listMonthRecords(records)
    .sort(([leftMonth], [rightMonth]) => compareValues(leftMonth, rightMonth))
    .map(([, monthRecords]) => monthRecords);
  const callRecords = listActiveCallRecords(records.callBuckets);
  const callIds = new Set(callRecords.map(({ call }) => call.id));
  return {
    schemaVersion: SCHEMA_VERSION,
    days: months.flatMap(({ dayEntries }) => Object.values(dayEntries)),
    notes: months.flatMap(({ notes }) => notes).map(({ notificationId, ...note }) => note),
    calls: callRecords.map(({ call }) => ({ ...call, deleted: false })),
    visits: callRecords.flatMap(({ visits }) => visits),
    publications: [...records.publications],
    callLinks: months.flatMap(({ callLinks }) => callLinks).filter(({ callId }) => callIds.has(callId)),
    studiedCalls: months.flatMap(({ studiedCalls }) => studiedCalls),
    monthlyReports: months.flatMap(({ report }) => report ?? []),
    settings: records.settings,
  };
}

function groupByMonth(snapshot: Snapshot): Records["years"] {
  const years: Record<string, Record<MonthKey, MutableMonth>> = {};
  function getMonth(dateOrMonth: string): MutableMonth {
    const months = (years[getYearKey(dateOrMonth)] ??= {});
    return (months[getMonthKey(dateOrMonth)] ??= { dayEntries: {}, notes: [], callLinks: [], studiedCalls: [] });
  }

  for (const dayEntry of snapshot.days) getMonth(dayEntry.date).dayEntries[dayEntry.date] = dayEntry;
  for (const note of snapshot.notes) getMonth(note.date).notes.push(note);
  for (const link of snapshot.callLinks) getMonth(link.date).callLinks.push(link);
  for (const studiedCall of snapshot.studiedCalls) getMonth(studiedCall.date).studiedCalls.push(studiedCall);
  for (const report of snapshot.monthlyReports) getMonth(report.month).report = report;
  return years;
}

function groupByCallBucket({ calls, visits }: Snapshot): Records["callBuckets"] {
  const buckets: Record<number, Record<string, MutableCallRecord>> = {};
  const callRecordsById = new Map(calls.map((call): [string, MutableCallRecord] => [call.id, { call, visits: [] }]));
  for (const visit of visits) callRecordsById.get(visit.callId)?.visits.push(visit);
  for (const [callId, callRecord] of callRecordsById) (buckets[getCallBucketIndex(callId)] ??= {})[callId] = callRecord;
  return EMPTY_RECORDS.callBuckets.map((emptyBucket, index) => buckets[index] ?? emptyBucket);
}

/** Reverses `createSnapshot`. `snapshot` must have passed `parseSnapshot`. */
export function convertSnapshotToRecords(snapshot: Snapshot): BackedUpRecords {
  return {
    years: groupByMonth(snapshot),
    callBuckets: groupByCallBucket(snapshot),
    publications: snapshot.publications,
    settings: snapshot.settings,
  };
}

export function countRecords(records: BackedUpRecords): RecordCounts {
  const months = listMonthRecords(records);
  const callRecords = listActiveCallRecords(records.callBuckets);
  return {
    calls: callRecords.length,
    visits: sumValues(callRecords.map(({ visits }) => visits.length)),
    days: sumValues(months.map(([, { dayEntries }]) => Object.keys(dayEntries).length)),
    notes: sumValues(months.map(([, { notes }]) => notes.length)),
  };
}
