import { PRIORITIES, type Call, type Priority } from "@/schemas/call";
import { callFilterSchema, type CallFilter } from "@/schemas/call-list-view";

export const EMPTY_CALL_FILTER: CallFilter = callFilterSchema.parse({});

export type CallCounts = Record<Priority | "onRoute" | "offRoute" | "hasCoordinates", number>;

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

/** Priorities combine with OR; the result combines with the other criteria with AND. */
export function filterCalls(calls: readonly Call[], { priorities, magazineRoute, hasCoordinates }: CallFilter): Call[] {
  return calls.filter(
    (call) =>
      (priorities.length === 0 || priorities.includes(call.priority)) &&
      (magazineRoute === "any" || call.magazineRoute === (magazineRoute === "on")) &&
      (!hasCoordinates || call.lat !== undefined),
  );
}

/** Returns the number of `calls` that each filter chip matches by itself. */
export function countCalls(calls: readonly Call[]): CallCounts {
  const counts: CallCounts = { high: 0, medium: 0, low: 0, onRoute: 0, offRoute: 0, hasCoordinates: 0 };
  for (const call of calls) {
    counts[call.priority] += 1;
    counts[call.magazineRoute ? "onRoute" : "offRoute"] += 1;
    if (call.lat !== undefined) counts.hasCoordinates += 1;
  }
  return counts;
}
