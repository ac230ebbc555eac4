import type { DayFigures } from "@/schemas/day-entry";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import { listAllCallRecords } from "@/utils/records/call-records";

import { addFigures, ZERO_FIGURES } from "./day-figures";

/** Returns the visits whose stored contribution is part of the entry of `date`. */
export function listContributingVisits(callBuckets: Records["callBuckets"], date: LocalDate): Visit[] {
  return listAllCallRecords(callBuckets).flatMap(({ visits }) => visits.filter((visit) => visit.dayEntryDate === date));
}

/** Returns the part of the figures of `date` that visits added. */
export function sumVisitContributions(callBuckets: Records["callBuckets"], date: LocalDate): DayFigures {
  return listContributingVisits(callBuckets, date).reduce(
    (figures, visit) => addFigures(figures, visit.contribution ?? {}),
    ZERO_FIGURES,
  );
}
