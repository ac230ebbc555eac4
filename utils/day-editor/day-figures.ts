import type { DayDelta, DayFigures } from "@/schemas/day-entry";
import { MAX_COUNT, MAX_MINUTES_PER_DAY } from "@/schemas/limits";
import { PLACEMENT_KINDS, type PlacementKind } from "@/schemas/publication";
import { combinePlacements, countPlacementsOfKind } from "@/utils/publications/placements";
import type { PublicationCatalog } from "@/utils/publications/publication-catalog";

const DURATION_FIGURES = ["minutes", "creditMinutes"] as const;
export const ACTIVITY_FIGURES = ["videos", "returnVisits", "studies"] as const;
export type ActivityFigure = (typeof ACTIVITY_FIGURES)[number];

/** A figure that has its own daily limit. */
export type FigureName = (typeof DURATION_FIGURES)[number] | ActivityFigure | PlacementKind;

export const ZERO_FIGURES: DayFigures = {
  minutes: 0,
  creditMinutes: 0,
  placements: {},
  videos: 0,
  returnVisits: 0,
  studies: 0,
};

function combineFigures(left: DayDelta, right: DayDelta, combine: (left: number, right: number) => number): DayFigures {
  return {
    minutes: combine(left.minutes ?? 0, right.minutes ?? 0),
    creditMinutes: combine(left.creditMinutes ?? 0, right.creditMinutes ?? 0),
    placements: combinePlacements(left.placements ?? {}, right.placements ?? {}, combine),
    videos: combine(left.videos ?? 0, right.videos ?? 0),
    returnVisits: combine(left.returnVisits ?? 0, right.returnVisits ?? 0),
    studies: combine(left.studies ?? 0, right.studies ?? 0),
  };
}

/** Returns `figures + delta`, with each figure clamped at 0. */
export function addFigures(figures: DayDelta, delta: DayDelta): DayFigures {
  return combineFigures(figures, delta, (value, difference) => Math.max(0, value + difference));
}

/** Returns `figures - delta`, with each figure clamped at 0. */
export function subtractFigures(figures: DayDelta, delta: DayDelta): DayFigures {
  return combineFigures(figures, delta, (value, difference) => Math.max(0, value - difference));
}

export function minFigures(left: DayDelta, right: DayDelta): DayFigures {
  return combineFigures(left, right, Math.min);
}

/** Returns the signed delta that turns `before` into `after`. */
export function diffFigures(before: DayDelta, after: DayDelta): Required<DayDelta> {
  return combineFigures(before, after, (beforeValue, afterValue) => afterValue - beforeValue);
}

export function negateDelta(delta: DayDelta): Required<DayDelta> {
  return diffFigures(delta, ZERO_FIGURES);
}

/** Returns `delta` with 0 for every figure that is 0 in `mask`. */
export function maskDelta(delta: DayDelta, mask: DayDelta): Required<DayDelta> {
  return combineFigures(delta, mask, (difference, maskValue) => (maskValue === 0 ? 0 : difference));
}

export function hasNonZeroFigure(figures: DayDelta): boolean {
  return (
    [...DURATION_FIGURES, ...ACTIVITY_FIGURES].some((name) => (figures[name] ?? 0) !== 0) ||
    Object.values(figures.placements ?? {}).some((count) => count !== 0)
  );
}

/** Returns the first figure that is above its daily limit. */
export function findExceededFigure(figures: DayFigures, catalog: PublicationCatalog): FigureName | undefined {
  return (
    DURATION_FIGURES.find((name) => figures[name] > MAX_MINUTES_PER_DAY) ??
    ACTIVITY_FIGURES.find((name) => figures[name] > MAX_COUNT) ??
    PLACEMENT_KINDS.find((kind) => countPlacementsOfKind(figures.placements, kind, catalog) > MAX_COUNT)
  );
}
