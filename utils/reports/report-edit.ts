import { sum } from "es-toolkit/math/sum";
import { sumBy } from "es-toolkit/math/sumBy";

import type { DayDelta, DayFigures } from "@/schemas/day-entry";
import { MAX_COUNT, MAX_MINUTES_PER_DAY } from "@/schemas/limits";
import type { Totals } from "@/schemas/monthly-report";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import { PLACEMENT_KINDS, type PlacementKind } from "@/schemas/publication";
import type { Records } from "@/schemas/records";
import { listMonthDates } from "@/utils/common/local-date";
import { getDayFigures } from "@/utils/day-editor/day-entries";
import { diffFigures, type FigureName } from "@/utils/day-editor/day-figures";
import { countPlacementsOfKind, setPlacementKindCount } from "@/utils/publications/placements";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";

import { distributeCount, distributeMinutes } from "./distribution";
import { getUndatedFigures } from "./undated-figures";

export type TotalName = keyof Totals;

/** A signed change to one total of a period. */
export interface TotalEdit {
  totalName: TotalName;
  difference: number;
}

/** A day entry, or the undated figures of a month. */
export type EditTarget = { date: LocalDate } | { month: MonthKey };

/** A signed change to one figure of one target. Unlike a `TotalEdit`, it names the kind of a placement. */
export type FigureEdit = EditTarget & { figure: FigureName; difference: number };

export function isDurationFigure(name: TotalName | FigureName): boolean {
  return name === "minutes" || name === "creditMinutes";
}

export function isPlacementKind(figure: FigureName): figure is PlacementKind {
  return PLACEMENT_KINDS.some((kind) => kind === figure);
}

export function getDailyLimit(name: TotalName | FigureName): number {
  return isDurationFigure(name) ? MAX_MINUTES_PER_DAY : MAX_COUNT;
}

export function listTotalFigures(totalName: TotalName): readonly FigureName[] {
  return totalName === "placements" ? PLACEMENT_KINDS : [totalName];
}

export function listMonthTargets(month: MonthKey): EditTarget[] {
  return [{ month }, ...listMonthDates(month).map((date) => ({ date }))];
}

function getTargetFigures(records: Records, target: EditTarget): DayFigures {
  return "date" in target ? getDayFigures(records, target.date) : getUndatedFigures(records, target.month);
}

export function getFigureValue(records: Records, target: EditTarget, figure: FigureName): number {
  const figures = getTargetFigures(records, target);
  return isPlacementKind(figure)
    ? countPlacementsOfKind(figures.placements, figure, getPublicationCatalog(records.publications))
    : figures[figure];
}

/** Returns how far `figure` of `target` can move in the direction of `difference`. */
function getCapacity(records: Records, target: EditTarget, figure: FigureName, difference: number): number {
  const value = getFigureValue(records, target, figure);
  const dayCount = "date" in target ? 1 : listMonthDates(target.month).length;
  return difference < 0 ? value : getDailyLimit(figure) * dayCount - value;
}

/** Returns whether `figures` of `targets` together can take `difference` without passing 0 or a limit. */
export function canApplyDifference(
  records: Records,
  targets: readonly EditTarget[],
  figures: readonly FigureName[],
  difference: number,
): boolean {
  // An increase goes to one target, because spreading it would invent days.
  const capacities = targets.flatMap((target) =>
    figures.map((figure) => getCapacity(records, target, figure, difference)),
  );
  return difference < 0 ? sum(capacities) >= -difference : capacities.some((capacity) => capacity >= difference);
}

function distributeEvenly(
  records: Records,
  targets: readonly EditTarget[],
  figures: readonly FigureName[],
  amount: number,
): FigureEdit[] {
  const slots = targets.flatMap((target) => figures.map((figure) => ({ ...target, figure })));
  const capacities = slots.map((slot) => getFigureValue(records, slot, slot.figure));
  const distributeAmount = figures.some(isDurationFigure) ? distributeMinutes : distributeCount;
  const shares = distributeAmount(amount, capacities);
  return slots
    .map((slot, index) => ({ ...slot, difference: -(shares[index] ?? 0) }))
    .filter(({ difference }) => difference < 0);
}

/** Takes `amount` from `figures` of `targets`: from the undated figures first, then evenly from the days. */
export function distributeDecrease(
  records: Records,
  targets: readonly EditTarget[],
  figures: readonly FigureName[],
  amount: number,
): FigureEdit[] {
  const undatedEdits = distributeEvenly(
    records,
    targets.filter((target) => "month" in target),
    figures,
    amount,
  );
  const remainingAmount = amount + sumBy(undatedEdits, ({ difference }) => difference);
  const dayEdits = distributeEvenly(
    records,
    targets.filter((target) => "date" in target),
    figures,
    remainingAmount,
  );
  return [...undatedEdits, ...dayEdits];
}

export function createEditDelta(records: Records, edit: FigureEdit): DayDelta {
  const { figure, difference } = edit;
  if (!isPlacementKind(figure)) return { [figure]: difference };
  const { placements } = getTargetFigures(records, edit);
  const targetCount = getFigureValue(records, edit, figure) + difference;
  const catalog = getPublicationCatalog(records.publications);
  const updatedPlacements = setPlacementKindCount(placements, figure, targetCount, catalog);
  return diffFigures({ placements }, { placements: updatedPlacements });
}
