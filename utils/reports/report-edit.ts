import { sum } from "es-toolkit/math/sum";

import { MAX_COUNT, MAX_MINUTES_PER_DAY } from "@/schemas/limits";
import type { Totals } from "@/schemas/monthly-report";
import type { LocalDate } from "@/schemas/primitives";
import { PLACEMENT_KINDS, type PlacementKind } from "@/schemas/publication";
import type { Records } from "@/schemas/records";
import { getDayFigures, type DatedDelta } from "@/utils/day-editor/day-entries";
import { diffFigures, type FigureName } from "@/utils/day-editor/day-figures";
import { countPlacementsOfKind, setPlacementKindCount } from "@/utils/publications/placements";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";

import { distributeCount, distributeMinutes } from "./distribution";

export type TotalName = keyof Totals;

/** A signed change to one total of a period. */
export interface TotalEdit {
  totalName: TotalName;
  difference: number;
}

/** A signed change to one figure. It differs from a `TotalEdit` in naming the kind of a placement. */
interface FigureEdit {
  figure: FigureName;
  difference: number;
}

export interface DayEdit extends FigureEdit {
  date: LocalDate;
}

export function isDurationFigure(name: TotalName | FigureName): boolean {
  return name === "minutes" || name === "creditMinutes";
}

function isPlacementKind(figure: FigureName): figure is PlacementKind {
  return PLACEMENT_KINDS.some((kind) => kind === figure);
}

export function getDailyLimit(name: TotalName | FigureName): number {
  return isDurationFigure(name) ? MAX_MINUTES_PER_DAY : MAX_COUNT;
}

export function getFigureValue(records: Records, date: LocalDate, figure: FigureName): number {
  const figures = getDayFigures(records, date);
  return isPlacementKind(figure)
    ? countPlacementsOfKind(figures.placements, figure, getPublicationCatalog(records.publications))
    : figures[figure];
}

/** Returns how far the figure of `date` can move in the direction of `difference`. */
function getDayCapacity(records: Records, date: LocalDate, { figure, difference }: FigureEdit): number {
  const value = getFigureValue(records, date, figure);
  return difference < 0 ? value : getDailyLimit(figure) - value;
}

/** Returns whether `dates` together can take `edit` without a figure passing 0 or its daily limit. */
export function canApplyFigureEdit(records: Records, dates: readonly LocalDate[], edit: FigureEdit): boolean {
  return sum(dates.map((date) => getDayCapacity(records, date, edit))) >= Math.abs(edit.difference);
}

/** Returns whether `dates` together can take the edit. A placement edit must fit within one kind. */
export function canApplyTotalEdit(
  records: Records,
  dates: readonly LocalDate[],
  { totalName, difference }: TotalEdit,
): boolean {
  const figures = totalName === "placements" ? PLACEMENT_KINDS : [totalName];
  return figures.some((figure) => canApplyFigureEdit(records, dates, { figure, difference }));
}

/**
 * Distributes `edit` evenly over `dates`, using those after `today` only when the others cannot take it.
 * Returns undefined when it does not fit.
 */
export function distributeEdit(
  records: Records,
  dates: readonly LocalDate[],
  edit: FigureEdit,
  today: LocalDate,
): DayEdit[] | undefined {
  const elapsedDates = dates.filter((date) => date <= today);
  const targetDates = canApplyFigureEdit(records, elapsedDates, edit) ? elapsedDates : dates;
  const capacities = targetDates.map((date) => getDayCapacity(records, date, edit));
  const distributeDifference = isDurationFigure(edit.figure) ? distributeMinutes : distributeCount;
  const shares = distributeDifference(Math.abs(edit.difference), capacities);
  if (!shares) return undefined;
  return targetDates
    .map((date, index) => ({ ...edit, date, difference: Math.sign(edit.difference) * (shares[index] ?? 0) }))
    .filter(({ difference }) => difference !== 0);
}

export function toDatedDelta(records: Records, { date, figure, difference }: DayEdit): DatedDelta {
  if (!isPlacementKind(figure)) return { date, delta: { [figure]: difference } };
  const { placements } = getDayFigures(records, date);
  const targetCount = getFigureValue(records, date, figure) + difference;
  const catalog = getPublicationCatalog(records.publications);
  const updatedPlacements = setPlacementKindCount(placements, figure, targetCount, catalog);
  return { date, delta: diffFigures({ placements }, { placements: updatedPlacements }) };
}
