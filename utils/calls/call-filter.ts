import { PRIORITIES, type Call, type Priority } from "@/schemas/call";
import { callFilterSchema, type CallFilter } from "@/schemas/call-list-view";
import type { Records } from "@/schemas/records";
import { isStudying } from "@/utils/appointments/studies";

export const EMPTY_CALL_FILTER: CallFilter = callFilterSchema.parse({});

export type CallCounts = Record<Priority | "onRoute" | "offRoute" | "hasCoordinates" | "studying", number>;

export function togglePriority(filter: CallFilter, toggledPriority: Priority): CallFilter {
  const priorities = PRIORITIES.filter((priority) =>
    priority === toggledPriority ? !filter.priorities.includes(priority) : filter.priorities.includes(priority),
  );
  return { ...filter, priorities };
}

export function toggleMagazineRoute(filter: CallFilter, magazineRoute: "on" | "off"): CallFilter {
  return { ...filter, magazineRoute: filter.magazineRoute === magazineRoute ? "any" : magazineRoute };
}

export function toggleHasCoordinates(filter: CallFilter): CallFilter {
  return { ...filter, hasCoordinates: !filter.hasCoordinates };
}

export function toggleStudying(filter: CallFilter): CallFilter {
  return { ...filter, isStudying: !filter.isStudying };
}

/** Priorities combine with OR; the result combines with the other criteria with AND. */
export function filterCalls(calls: readonly Call[], filter: CallFilter): Call[] {
  const { priorities, magazineRoute, hasCoordinates } = filter;
  return calls.filter(
    (call) =>
      (priorities.length === 0 || priorities.includes(call.priority)) &&
      (magazineRoute === "any" || call.magazineRoute === (magazineRoute === "on")) &&
      (!hasCoordinates || call.lat !== undefined) &&
      (!filter.isStudying || isStudying(call)),
  );
}

export function putCallFilter(records: Records, callFilter: CallFilter): Records {
  return { ...records, settings: { ...records.settings, callFilter } };
}

/** Clears the list's filter if it would hide `call`. */
export function clearExcludingFilter(records: Records, call: Call): Records {
  const isExcluded = filterCalls([call], records.settings.callFilter).length === 0;
  return isExcluded ? putCallFilter(records, EMPTY_CALL_FILTER) : records;
}

/** Returns the number of `calls` that each filter chip matches by itself. */
export function countCalls(calls: readonly Call[]): CallCounts {
  const counts: CallCounts = { high: 0, medium: 0, low: 0, onRoute: 0, offRoute: 0, hasCoordinates: 0, studying: 0 };
  for (const call of calls) {
    counts[call.priority] += 1;
    counts[call.magazineRoute ? "onRoute" : "offRoute"] += 1;
    if (call.lat !== undefined) counts.hasCoordinates += 1;
    if (isStudying(call)) counts.studying += 1;
  }
  return counts;
}
