import type { CalendarNote } from "@/schemas/calendar-note";
import type { DayFigures } from "@/schemas/day-entry";
import type { Records } from "@/schemas/records";
import type { TaskOptions } from "@/types/task";
import { getMonthKey } from "@/utils/common/local-date";
import { getDayFigures } from "@/utils/day-editor/day-entries";
import { addFigures, findExceededFigure, hasNonZeroFigure } from "@/utils/day-editor/day-figures";
import { calculateMonthTotals, calculateTotals } from "@/utils/day-editor/totals";
import { createPublicationCatalog } from "@/utils/publications/publication-catalog";
import { listRecords } from "@/utils/records/collections";
import { getMonthlyReport } from "@/utils/records/monthly-reports";
import { getUndatedFigures } from "@/utils/reports/undated-figures";

import { isMonthKey, type ImportedFigures, type ImportedNote } from "./import-batch";
import { createMatcher, getMatchKey } from "./match-keys";
import { forEachInSlices } from "./slices";
import type { TitleResolver } from "./title-references";

const COUNT_NAMES = ["placements", "videos", "returnVisits", "studies"] as const;

export interface PlannedFigures extends ImportedFigures {
  /** True when the period may already include these figures, so that the user chooses whether to add them. */
  hasConflict: boolean;
  /** True when the sum with the stored day would pass a daily limit. Such figures are never added. */
  exceedsLimit: boolean;
}

export function getPeriodFigures(records: Records, period: string): DayFigures {
  return isMonthKey(period) ? getUndatedFigures(records, period) : getDayFigures(records, period);
}

/** Returns a value for `MonthlyReport.importFingerprints`. It ignores titles, which depend on the language. */
export function getFingerprint(period: string, figures: DayFigures): string {
  const { minutes, creditMinutes, placements, videos, returnVisits, studies } = calculateTotals([figures]);
  return [period, minutes, creditMinutes, placements, videos, returnVisits, studies].join(":");
}

function isAlreadyImported(records: Records, { period, figures }: ImportedFigures): boolean {
  const storedFigures = getPeriodFigures(records, period);
  if (!hasNonZeroFigure(storedFigures)) return false;
  const fingerprint = getFingerprint(period, figures);
  const { importFingerprints = [] } = getMonthlyReport(records, getMonthKey(period));
  return fingerprint === getFingerprint(period, storedFigures) || importFingerprints.includes(fingerprint);
}

/**
 * Returns whether the period has time, or a count that `figures` have too.
 * An undated total may already include any day of its month, and the reverse.
 */
function hasConflict(records: Records, { period, figures }: ImportedFigures): boolean {
  const stored = isMonthKey(period)
    ? calculateMonthTotals(records, period)
    : calculateTotals([getDayFigures(records, period), getUndatedFigures(records, getMonthKey(period))]);
  const imported = calculateTotals([figures]);
  return (
    stored.minutes + stored.creditMinutes > 0 || COUNT_NAMES.some((name) => stored[name] > 0 && imported[name] > 0)
  );
}

/** Returns the `importedFigures` that `records` lack, with publication ids in place of title references. */
export async function planFigures(
  records: Records,
  importedFigures: readonly ImportedFigures[],
  titles: TitleResolver,
  options: TaskOptions,
): Promise<PlannedFigures[]> {
  function exceedsDayLimit(period: string, figures: DayFigures): boolean {
    const storedFigures = getPeriodFigures(records, period);
    if (isMonthKey(period) || !hasNonZeroFigure(storedFigures)) return false;
    const catalog = createPublicationCatalog([...listRecords(records.publications), ...titles.newPublications]);
    return findExceededFigure(addFigures(storedFigures, figures), catalog) !== undefined;
  }

  const plannedFigures: PlannedFigures[] = [];
  await forEachInSlices(importedFigures, options, (imported) => {
    if (isAlreadyImported(records, imported)) return;
    const figures = { ...imported.figures, placements: titles.resolvePlacements(imported.figures.placements) };
    plannedFigures.push({
      ...imported,
      figures,
      hasConflict: hasConflict(records, imported),
      exceedsLimit: exceedsDayLimit(imported.period, figures),
    });
  });
  return plannedFigures;
}

/** Returns the `importedNotes` that `records` lack. */
export function planNotes(
  records: Records,
  importedNotes: readonly ImportedNote[],
  generateId: () => string,
): CalendarNote[] {
  if (importedNotes.length === 0) return [];
  const getNoteKey = ({ date, text }: ImportedNote): string => date + getMatchKey(text);
  const takeStoredNote = createMatcher(listRecords(records.notes), getNoteKey);
  return importedNotes
    .filter((note) => !takeStoredNote(getNoteKey(note)))
    .map((note) => ({ ...note, id: generateId(), remind: false }));
}
