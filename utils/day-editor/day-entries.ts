import type { DayDelta, DayEntry, DayFigures } from "@/schemas/day-entry";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Failure, Success } from "@/types/result";
import { getMonthKey } from "@/utils/common/local-date";
import { filterPlacements } from "@/utils/publications/placements";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import { listGroup, putRecord, removeRecord } from "@/utils/records/collections";

import {
  addFigures,
  diffFigures,
  findExceededFigure,
  hasNonZeroFigure,
  ZERO_FIGURES,
  type FigureName,
} from "./day-figures";

export interface DatedDelta {
  date: LocalDate;
  delta: DayDelta;
}

export type DayLimitFailure = Failure<"dayLimit", { date: LocalDate; figure: FigureName }>;

export function getDayEntry(records: Pick<Records, "days">, date: LocalDate): DayEntry | undefined {
  return listGroup(records, "days", getMonthKey(date)).find((entry) => entry.date === date);
}

export function getDayFigures(records: Pick<Records, "days">, date: LocalDate): DayFigures {
  return getDayEntry(records, date) ?? ZERO_FIGURES;
}

/** Stores `figures` as the entry of `date`. A day whose figures are all 0 has no entry. */
function putDayFigures(records: Records, date: LocalDate, figures: DayFigures, now: Date): Records {
  const entry: DayEntry = { id: date, date, ...figures, updatedAt: now.toISOString() };
  return hasNonZeroFigure(figures) ? putRecord(records, "days", entry) : removeRecord(records, "days", entry);
}

/**
 * Adds each delta to its day, in order, clamping at 0. Fails as a whole when a figure would pass its limit.
 * `inverseDeltas` reverses what was applied, which is less than requested where a figure was clamped.
 */
export function applyDayDeltas(
  records: Records,
  deltas: readonly DatedDelta[],
  now: Date,
): Success<{ records: Records; inverseDeltas: DatedDelta[] }> | DayLimitFailure {
  const catalog = getPublicationCatalog(records.publications);
  const inverseDeltas: DatedDelta[] = [];
  let updatedRecords = records;
  for (const { date, delta } of deltas) {
    const before = getDayFigures(updatedRecords, date);
    const sum = addFigures(before, delta);
    // A draft or an undo can reference a custom publication that has since been deleted.
    const after = { ...sum, placements: filterPlacements(sum.placements, catalog) };
    const figure = findExceededFigure(after, catalog);
    if (figure) return { ok: false, reason: "dayLimit", date, figure };

    const inverseDelta = diffFigures(after, before);
    if (!hasNonZeroFigure(inverseDelta)) continue;
    inverseDeltas.unshift({ date, delta: inverseDelta });
    updatedRecords = putDayFigures(updatedRecords, date, after, now);
  }
  return { ok: true, records: updatedRecords, inverseDeltas };
}
