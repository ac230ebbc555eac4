import { groupBy } from "es-toolkit/array/groupBy";

import type { DayFigures } from "@/schemas/day-entry";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Visit, VisitContribution } from "@/schemas/visit";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";

import { addFigures, hasNonZeroFigure, ZERO_FIGURES } from "./day-figures";

export type ContributionFields = Pick<Visit, "contribution" | "dayEntryDate" | "deduction">;

// Cached by shard, so that a write does not read every visit again.
const groupByEntryDate = memoizeByReference((shard: readonly Visit[]) =>
  groupBy(shard, ({ dayEntryDate }) => dayEntryDate ?? ""),
);

/** Returns the visits whose stored contribution is part of the entry of `date`. */
export function listContributingVisits(records: Pick<Records, "visits">, date: LocalDate): Visit[] {
  return Object.keys(records.visits)
    .sort()
    .flatMap((shardName) => groupByEntryDate(records.visits[shardName] ?? [])[date] ?? []);
}

export function sumContributions(visits: readonly Visit[]): DayFigures {
  return visits.reduce((figures, visit) => addFigures(figures, visit.contribution ?? {}), ZERO_FIGURES);
}

/** Returns the part of the figures of `date` that visits added. */
export function sumVisitContributions(records: Pick<Records, "visits">, date: LocalDate): DayFigures {
  return sumContributions(listContributingVisits(records, date));
}

function toContribution({ placements, videos, returnVisits, studies }: VisitContribution): VisitContribution {
  return { placements, videos, returnVisits, studies };
}

/** A visit that adds nothing has neither `contribution` nor `dayEntryDate`. */
export function createContributionFields(
  date: LocalDate,
  contribution: VisitContribution,
  deduction?: VisitContribution,
): ContributionFields {
  const isCounted = hasNonZeroFigure(contribution);
  return {
    contribution: isCounted ? toContribution(contribution) : undefined,
    dayEntryDate: isCounted ? date : undefined,
    deduction: deduction && toContribution(deduction),
  };
}
