import type { Call, Priority } from "@/schemas/call";
import { callFilterSchema, type CallFilter } from "@/schemas/call-list-view";

export const EMPTY_CALL_FILTER: CallFilter = callFilterSchema.parse({});

export type CallCounts = Record<Priority | "onRoute" | "offRoute" | "hasCoordinates", number>;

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
