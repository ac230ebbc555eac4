import type { LocalDate, Placements } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Visit, VisitContribution, VisitOutcome } from "@/schemas/visit";
import { getDayEntry } from "@/utils/day-editor/day-entries";
import { diffFigures, hasNonZeroFigure } from "@/utils/day-editor/day-figures";
import { countPlacementsOfKind, filterPlacements } from "@/utils/publications/placements";
import type { PublicationCatalog } from "@/utils/publications/publication-catalog";

/** What the user enters for a visit. */
export interface VisitInput {
  date: LocalDate;
  outcome: VisitOutcome;
  notes: string;
  placements: Placements;
  countAsReturnVisit: boolean;
  /** Null clears the call's next visit. Undefined clears it only if it was due. */
  nextVisit?: LocalDate | null;
}

export function canCountAsReturnVisit(outcome: VisitOutcome): boolean {
  return outcome === "returnVisit" || outcome === "study";
}

/** An earlier date without an entry was not a day in the ministry, so a visit on it is not counted by default. */
export function isCountedByDefault(records: Pick<Records, "days">, date: LocalDate, today: LocalDate): boolean {
  return date === today || getDayEntry(records, date) !== undefined;
}

export function isCountedAsReturnVisit(visit: Visit): boolean {
  return (visit.contribution?.returnVisits ?? 0) > 0;
}

function calculateContribution(input: VisitInput, catalog: PublicationCatalog): VisitContribution {
  return {
    placements: filterPlacements(input.placements, catalog, ({ kind }) => kind !== "video"),
    videos: countPlacementsOfKind(input.placements, "video", catalog),
    returnVisits: input.countAsReturnVisit && canCountAsReturnVisit(input.outcome) ? 1 : 0,
    studies: input.outcome === "study" ? 1 : 0,
  };
}

/** Returns whether saving `input` replaces what `storedVisit` added to its day. An edit of the notes does not. */
export function isContributionChanged(input: VisitInput, storedVisit: Visit | undefined): boolean {
  if (!storedVisit) return true;
  if (storedVisit.isImported) return false;
  return (
    input.date !== storedVisit.date ||
    input.outcome !== storedVisit.outcome ||
    (input.countAsReturnVisit && canCountAsReturnVisit(input.outcome)) !== isCountedAsReturnVisit(storedVisit) ||
    hasNonZeroFigure(diffFigures({ placements: storedVisit.placements }, { placements: input.placements }))
  );
}

/** Returns the `contribution` and `dayEntryDate` of a visit made from `input`. Both are undefined when it adds nothing. */
export function getContributionFields(
  input: VisitInput,
  catalog: PublicationCatalog,
): Pick<Visit, "contribution" | "dayEntryDate"> {
  const contribution = calculateContribution(input, catalog);
  return hasNonZeroFigure(contribution)
    ? { contribution, dayEntryDate: input.date }
    : { contribution: undefined, dayEntryDate: undefined };
}
