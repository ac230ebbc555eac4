import type { Appointment } from "@/schemas/appointment";
import type { LocalDate, Placements } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Visit, VisitContribution, VisitOutcome } from "@/schemas/visit";
import { getMonthKey, shiftMonth } from "@/utils/common/local-date";
import { createContributionFields, type ContributionFields } from "@/utils/day-editor/day-contributions";
import {
  addFigures,
  diffFigures,
  hasNonZeroFigure,
  subtractFigures,
  ZERO_FIGURES,
} from "@/utils/day-editor/day-figures";
import { countPlacementsOfKind, filterPlacements } from "@/utils/publications/placements";
import type { PublicationCatalog } from "@/utils/publications/publication-catalog";
import { listGroup } from "@/utils/records/collections";

/** What the user enters for a visit. */
export interface VisitInput {
  date: LocalDate;
  outcome: VisitOutcome;
  notes: string;
  placements: Placements;
  countAsReturnVisit: boolean;
  dayPart?: Visit["dayPart"];
  lesson?: number;
  /** Null clears the call's next visit. Undefined leaves it to `resolveSchedule`. */
  nextVisit?: LocalDate | null;
  /** The details of `nextVisit`, when that is a date. */
  appointment?: Appointment;
  /** Sets the lesson of the call's study. */
  nextLesson?: number;
}

export function canCountAsReturnVisit(outcome: VisitOutcome): boolean {
  return outcome === "returnVisit" || outcome === "study";
}

/** A visit counts by default while its month's report is open: this month or the last, unless it was sent. */
export function isCountedByDefault(
  records: Pick<Records, "monthlyReports">,
  date: LocalDate,
  today: LocalDate,
): boolean {
  const month = getMonthKey(date);
  const [report] = listGroup(records, "monthlyReports", month);
  return month >= shiftMonth(getMonthKey(today), -1) && report?.submission === undefined;
}

/** Returns what `visit` added to its day before any correction of that day by hand. */
function getClaimedFigures({ contribution = ZERO_FIGURES, deduction = ZERO_FIGURES }: Visit): VisitContribution {
  return addFigures(contribution, deduction);
}

export function isCountedAsReturnVisit(visit: Visit): boolean {
  return getClaimedFigures(visit).returnVisits > 0;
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

/** Returns the fields of a visit made from `input`. An edit on the same date does not undo a correction of that day. */
export function getContributionFields(
  input: VisitInput,
  catalog: PublicationCatalog,
  storedVisit?: Visit,
): ContributionFields {
  const claimed = calculateContribution(input, catalog);
  if (!storedVisit?.deduction || storedVisit.date !== input.date) return createContributionFields(input.date, claimed);
  const withdrawn = subtractFigures(getClaimedFigures(storedVisit), claimed);
  const deduction = subtractFigures(storedVisit.deduction, withdrawn);
  return createContributionFields(input.date, subtractFigures(claimed, deduction), deduction);
}
