import type { Call } from "@/schemas/call";
import type { LocalDate } from "@/schemas/primitives";
import { compareValues } from "@/utils/common/compare-values";

/** Returns the calls planned for `date`. Today also has the overdue ones, most recently due first. */
export function listDueCalls(calls: readonly Call[], date: LocalDate, today: LocalDate): Call[] {
  return calls
    .filter(({ nextVisit }) => nextVisit !== undefined && (date === today ? nextVisit <= date : nextVisit === date))
    .sort((left, right) => compareValues(right.nextVisit, left.nextVisit) || compareValues(left.name, right.name));
}
