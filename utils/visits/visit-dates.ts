import type { LocalDate } from "@/schemas/primitives";
import type { CallRecord } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import { compareValues } from "@/utils/common/compare-values";

import type { VisitInput } from "./visit-contribution";

/** Returns `visits` by descending date. Within a date, the one added last is first. */
export function sortVisitsNewestFirst<Item extends Pick<Visit, "date">>(visits: readonly Item[]): Item[] {
  return [...visits].sort((left, right) => compareValues(left.date, right.date)).reverse();
}

export function findLatestVisitNotes(visits: readonly Visit[]): string | undefined {
  return sortVisitsNewestFirst(visits).find(({ notes }) => notes !== "")?.notes;
}

/** Returns the latest date on which the person was at home. */
export function getLastVisitDate(visits: readonly Pick<Visit, "date" | "outcome">[]): LocalDate | undefined {
  return sortVisitsNewestFirst(visits).find((visit) => visit.outcome !== "notAtHome")?.date;
}

/** Returns whether a visit may set the call's next visit: it was answered, and no other answered visit is later. */
export function isNewestVisit(
  { visits }: CallRecord,
  visitId: string | undefined,
  { date, outcome }: Pick<Visit, "date" | "outcome">,
): boolean {
  const lastOtherDate = getLastVisitDate(visits.filter(({ id }) => id !== visitId));
  return outcome !== "notAtHome" && (lastOtherDate === undefined || date >= lastOtherDate);
}

/** Returns the call's `nextVisit` after saving `input` as the visit `visitId`. */
export function resolveNextVisit(callRecord: CallRecord, visitId: string, input: VisitInput): LocalDate | undefined {
  const { nextVisit } = callRecord.call;
  if (!isNewestVisit(callRecord, visitId, input)) return nextVisit;
  if (input.nextVisit !== undefined) return input.nextVisit ?? undefined;
  return nextVisit !== undefined && nextVisit > input.date ? nextVisit : undefined;
}
