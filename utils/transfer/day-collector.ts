import { chunk } from "es-toolkit/array/chunk";

import type { DayDelta, DayFigures } from "@/schemas/day-entry";
import { MAX_COUNT, MAX_MINUTES_PER_DAY, MAX_NOTE_LENGTH } from "@/schemas/limits";
import { MAX_CREDIT_LABEL_LENGTH } from "@/schemas/monthly-report";
import type { LocalDate } from "@/schemas/primitives";
import { PLACEMENT_KINDS } from "@/schemas/publication";
import { addFigures, hasNonZeroFigure, ZERO_FIGURES } from "@/utils/day-editor/day-figures";

import {
  isMonthKey,
  type DateOrMonth,
  type ImportBatch,
  type ImportedFigures,
  type ImportedNote,
} from "./import-batch";
import { countReferencesOfKind } from "./title-references";

const MAX_DAYS_PER_MONTH = 31;

export interface DayCollector {
  /** Adds `delta` to its period. Returns false, and adds nothing, when the sum would pass a limit. */
  addToPeriod: (period: DateOrMonth, delta: DayDelta, creditLabel?: string) => boolean;
  /** Ignores an empty text, and splits one that is too long into several notes. */
  addNote: (note: ImportedNote) => void;
  getResult: () => Pick<ImportBatch, "figures" | "notes">;
}

function isWithinLimits(figures: DayFigures, dayCount: number): boolean {
  const placementCounts = PLACEMENT_KINDS.map((kind) => countReferencesOfKind(figures.placements, kind));
  return (
    Math.max(figures.minutes, figures.creditMinutes) <= MAX_MINUTES_PER_DAY * dayCount &&
    Math.max(figures.videos, figures.returnVisits, figures.studies, ...placementCounts) <= MAX_COUNT * dayCount
  );
}

function splitNoteText(text: string): string[] {
  if (text.length <= MAX_NOTE_LENGTH) return [text];
  // A code point has at most two code units.
  const partLength = text.length === [...text].length ? MAX_NOTE_LENGTH : MAX_NOTE_LENGTH / 2;
  return chunk([...text], partLength).map((codePoints) => codePoints.join(""));
}

/** Sums the entries of a source by period. */
export function createDayCollector(): DayCollector {
  const figuresByPeriod = new Map<string, ImportedFigures>();
  const notes: ImportedNote[] = [];

  function addNote(note: ImportedNote): void {
    if (note.text !== "") notes.push(...splitNoteText(note.text).map((text) => ({ ...note, text })));
  }

  /** A day has one label, so the labels of its entries are joined. One that has no room becomes a note. */
  function joinCreditLabels(date: LocalDate, dayLabel: string, label: string): string {
    if (label === "" || dayLabel.split(", ").includes(label)) return dayLabel;
    const joinedLabel = dayLabel === "" ? label : `${dayLabel}, ${label}`;
    if (joinedLabel.length <= MAX_CREDIT_LABEL_LENGTH) return joinedLabel;
    addNote({ date, text: label });
    return dayLabel;
  }

  function addToPeriod(period: DateOrMonth, delta: DayDelta, label = ""): boolean {
    if (!hasNonZeroFigure(delta)) return true;
    const previous = figuresByPeriod.get(period);
    const figures = addFigures(previous?.figures ?? ZERO_FIGURES, delta);
    if (!isWithinLimits(figures, isMonthKey(period) ? MAX_DAYS_PER_MONTH : 1)) return false;
    const creditLabel = isMonthKey(period) ? "" : joinCreditLabels(period, previous?.creditLabel ?? "", label);
    figuresByPeriod.set(period, { period, figures, creditLabel });
    return true;
  }

  return { addToPeriod, addNote, getResult: () => ({ figures: [...figuresByPeriod.values()], notes }) };
}
