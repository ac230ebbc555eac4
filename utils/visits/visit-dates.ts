import type { LocalDate } from "@/schemas/primitives";
import type { CallRecord } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import { compareValues } from "@/utils/common/compare-values";

/** Returns `visits` by descending date. Within a date, the one added last is first. */
export function sortVisitsNewestFirst<Item extends Pick<Visit, "date">>(visits: readonly Item[]): Item[] {
  return [...visits].sort((left, right) => compareValues(left.date, right.date)).reverse();
}

export function findLatestVisitNotes(visits: readonly Visit[]): string | undefined {
  return sortVisitsNewestFirst(visits).find(({ notes }) => notes !== "")?.notes;
}

type DatedVisit = Pick<Visit, "date" | "outcome" | "isImported">;

/**
 * Returns the visits at which the person was at home, newest first. Imported ones count only until the user has made
 * one, because another phone's clock may have dated them in the future.
 */
export function listAnsweredVisits<Item extends DatedVisit>(visits: readonly Item[]): Item[] {
  const answeredVisits = visits.filter(({ outcome }) => outcome !== "notAtHome");
  const ownVisits = answeredVisits.filter(({ isImported }) => !isImported);
  return sortVisitsNewestFirst(ownVisits.length > 0 ? ownVisits : answeredVisits);
}

export function getLastVisitDate(visits: readonly DatedVisit[]): LocalDate | undefined {
  return listAnsweredVisits(visits)[0]?.date;
}

/** Returns whether `visit` may set the call's next visit: it was answered, and no other answered visit is later. */
export function isNewestVisit({ visits }: CallRecord, visitId: string | undefined, visit: DatedVisit): boolean {
  return listAnsweredVisits([...visits.filter(({ id }) => id !== visitId), visit])[0] === visit;
}
