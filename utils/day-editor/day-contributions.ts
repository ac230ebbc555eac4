import type { DayFigures } from "@/schemas/day-entry";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import { listRecords } from "@/utils/records/collections";

import { addFigures, ZERO_FIGURES } from "./day-figures";

/** Returns the visits whose stored contribution is part of the entry of `date`. */
export function listContributingVisits(records: Pick<Records, "visits">, date: LocalDate): Visit[] {
  return listRecords(records.visits).filter((visit) => visit.dayEntryDate === date);
}

/** Returns the part of the figures of `date` that visits added. */
export function sumVisitContributions(records: Pick<Records, "visits">, date: LocalDate): DayFigures {
  return listContributingVisits(records, date).reduce(
    (figures, visit) => addFigures(figures, visit.contribution ?? {}),
    ZERO_FIGURES,
  );
}
