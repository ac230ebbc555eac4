import { countBy } from "es-toolkit/array/countBy";
import { partition } from "es-toolkit/array/partition";

import type { CalendarNote } from "@/schemas/calendar-note";
import { PRIORITIES, type Call } from "@/schemas/call";
import type { LocalDate, LocalTime, MonthKey } from "@/schemas/primitives";
import type { CallRecord, Records } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import { compareValues } from "@/utils/common/compare-values";
import { getFirstDateOfMonth, getLaterDate, getMonthKey, shiftDate, shiftMonth } from "@/utils/common/local-date";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";
import { listLinkedCallIds } from "@/utils/records/call-links";
import { getCallRecord } from "@/utils/records/call-records";
import { listGroup } from "@/utils/records/collections";

import { getCurrentOccurrence, listOccurrences, type Occurrence } from "./occurrences";

export interface PlannedVisit {
  call: Call;
  occurrence: Occurrence;
}

export type AgendaItem = { key: string; time: LocalTime | undefined } & (
  | { type: "note"; note: CalendarNote }
  | ({ type: "planned" } & PlannedVisit)
  /** A call that is linked to the day, with its last answered visit on it. */
  | { type: "linked"; call: Call; visit: Visit | undefined }
);

const listScheduledCalls = memoizeByReference((calls: readonly Call[]) =>
  calls.filter(({ nextVisit }) => nextVisit !== undefined),
);

/** Returns the visits planned for `date`, one for each call. Today has the overdue ones, and a past day has none. */
export function listPlannedVisits(calls: readonly Call[], date: LocalDate, today: LocalDate): PlannedVisit[] {
  if (date < today) return [];
  return listScheduledCalls(calls).flatMap((call) => {
    const occurrence = date === today ? getCurrentOccurrence(call, today) : listOccurrences(call, date, date)[0];
    return occurrence && occurrence.date <= date ? [{ call, occurrence }] : [];
  });
}

export function countDueCalls(calls: readonly Call[], today: LocalDate): number {
  return listScheduledCalls(calls).filter(({ nextVisit = today }) => nextVisit <= today).length;
}

/** Returns the length of `listPlannedVisits` for today and each later date of `month` that has any. */
export function countPlannedVisits(
  calls: readonly Call[],
  month: MonthKey,
  today: LocalDate,
): Record<LocalDate, number> {
  const startDate = getLaterDate(getFirstDateOfMonth(month), shiftDate(today, 1));
  const endDate = shiftDate(getFirstDateOfMonth(shiftMonth(month, 1)), -1);
  const occurrences = listScheduledCalls(calls).flatMap((call) => listOccurrences(call, startDate, endDate));
  const laterCounts = countBy(occurrences, ({ date }) => date);
  return getMonthKey(today) === month ? { ...laterCounts, [today]: countDueCalls(calls, today) } : laterCounts;
}

/** Returns the calls that are linked to `date` and not deleted. */
export function listLinkedCallRecords(records: Records, date: LocalDate): CallRecord[] {
  return listLinkedCallIds(listGroup(records, "callLinks", getMonthKey(date)), date)
    .flatMap((callId) => getCallRecord(records, callId) ?? [])
    .filter(({ call }) => !call.deleted);
}

function createLinkedItem({ call, visits }: CallRecord, date: LocalDate): AgendaItem {
  const visit = visits.findLast((other) => other.date === date && other.outcome !== "notAtHome");
  const fulfilled = visit?.planChange && getCurrentOccurrence(visit.planChange.before, date);
  return {
    type: "linked",
    key: `linked/${call.id}`,
    time: fulfilled?.date === date ? fulfilled.time : undefined,
    call,
    visit,
  };
}

/** Returns a key that orders by time, then by priority and name. A note follows the calls of its time. */
function getSortKey(item: AgendaItem): string {
  const rank = item.type === "note" ? PRIORITIES.length : `${PRIORITIES.indexOf(item.call.priority)} ${item.call.name}`;
  return `${item.time ?? "24:00"} ${rank}`;
}

function sortItems(items: readonly AgendaItem[]): AgendaItem[] {
  return items
    .map((item) => ({ item, key: getSortKey(item) }))
    .sort((left, right) => compareValues(left.key, right.key))
    .map(({ item }) => item);
}

interface AgendaSources {
  date: LocalDate;
  plannedVisits: readonly PlannedVisit[];
  notes: readonly CalendarNote[];
  linkedCallRecords: readonly CallRecord[];
  /** The calls whose visits were just recorded. Each linked item keeps the position of its planned one. */
  recordedCallIds?: readonly string[];
}

/**
 * Returns the items of one day: the timed ones by time, then untimed and overdue visits by priority, untimed notes,
 * and linked calls.
 */
export function buildAgenda({
  date,
  plannedVisits,
  notes,
  linkedCallRecords,
  recordedCallIds = [],
}: AgendaSources): AgendaItem[] {
  const plannedItems = plannedVisits.map(({ call, occurrence }): AgendaItem => {
    const time = occurrence.date === date ? occurrence.time : undefined;
    return { type: "planned", key: `planned/${call.id}`, time, call, occurrence };
  });
  const noteItems = notes.map((note): AgendaItem => ({ type: "note", key: `note/${note.id}`, time: note.time, note }));
  const [recordedRecords, otherRecords] = partition(linkedCallRecords, ({ call }) => recordedCallIds.includes(call.id));
  const toLinkedItem = (callRecord: CallRecord): AgendaItem => createLinkedItem(callRecord, date);
  return [
    ...sortItems([...plannedItems, ...recordedRecords.map(toLinkedItem), ...noteItems]),
    ...otherRecords.map(toLinkedItem),
  ];
}

/** Omits the planned visits without a time that follow the first `limit` of them. */
export function limitUntimedVisits(items: readonly AgendaItem[], limit: number): AgendaItem[] {
  const omittedItems = new Set(items.filter(({ type, time }) => type === "planned" && time === undefined).slice(limit));
  return items.filter((item) => !omittedItems.has(item));
}

export function hasReminder(item: AgendaItem): boolean {
  if (item.type === "note") return item.note.remind;
  return item.type === "planned" && item.time !== undefined && item.call.appointment?.remind === true;
}
