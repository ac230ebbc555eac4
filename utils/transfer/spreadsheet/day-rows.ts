import { groupBy } from "es-toolkit/array/groupBy";
import { partition } from "es-toolkit/array/partition";
import { sumBy } from "es-toolkit/math/sumBy";

import type { DayFigures } from "@/schemas/day-entry";
import { MAX_COUNT } from "@/schemas/limits";
import { MAX_REPORT_COMMENTS_LENGTH } from "@/schemas/monthly-report";
import type { MonthKey, Placements } from "@/schemas/primitives";
import { PLACEMENT_KINDS } from "@/schemas/publication";
import { getMonthKey } from "@/utils/common/local-date";
import { toSingleLine } from "@/utils/common/single-line";
import { sumPlacements } from "@/utils/publications/placements";

import { createDayCollector } from "../day-collector";
import { hasAnswer, isMonthKey, type ImportBatch, type ImportedAnswers, type ImportedFigures } from "../import-batch";
import { countReferencesOfKind, parseTitleReference, toTitleReference } from "../title-references";
import { parseTime } from "./cell-dates";
import { parseBoolean, parseCount, parseHours, parseTitles } from "./cell-values";
import type { RowConverter, RowReader } from "./row-reader";
import type { Field } from "./terms";

function readCount(row: RowReader, field: Field): number {
  return row.read(field, parseCount, "invalidCount") ?? 0;
}

function parsePlacementTitles(cell: string): Placements | undefined {
  const placements = parseTitles(cell);
  const hasVideo = Object.keys(placements ?? {}).some((reference) => parseTitleReference(reference).kind === "video");
  return hasVideo ? undefined : placements;
}

/** Each count includes the more specific ones beside it. Placements of no stated kind become tracts. */
function readPlacements(row: RowReader, isUndated: boolean): Placements {
  if (isUndated) row.keepCell("titles");
  const placements = (!isUndated && row.readOrKeep("titles", parsePlacementTitles)) || {};
  const addUntitled = (reference: string, count: number): void => {
    if (count > 0) placements[reference] = (placements[reference] ?? 0) + count;
  };
  for (const kind of PLACEMENT_KINDS) {
    addUntitled(toTitleReference(kind), readCount(row, kind) - countReferencesOfKind(placements, kind));
  }
  addUntitled(toTitleReference("tract"), readCount(row, "placements") - sumPlacements(placements));
  return placements;
}

function readFigures(row: RowReader, isUndated: boolean): DayFigures {
  return {
    minutes: (row.read("hours", parseHours, "invalidDuration") ?? 0) + readCount(row, "minutes"),
    creditMinutes: row.read("credit", parseHours, "invalidDuration") ?? 0,
    placements: readPlacements(row, isUndated),
    videos: readCount(row, "videos"),
    returnVisits: readCount(row, "returnVisits"),
    studies: readCount(row, "studies"),
  };
}

/** In a row for a whole month, the studies are the report's number of Bible studies unless a column states that. */
function readAnswers(row: RowReader, month: MonthKey, earlier: ImportedAnswers | undefined): ImportedAnswers {
  const studiesField = row.hasColumn("reportedStudies") ? "reportedStudies" : "studies";
  const bibleStudies = row.read(studiesField, parseCount, "invalidCount") ?? earlier?.bibleStudies;
  if (bibleStudies !== undefined && bibleStudies > MAX_COUNT) throw row.createError("invalidCount", studiesField);
  const hasParticipated = row.readOrKeep("participated", parseBoolean) ?? earlier?.hasParticipated;
  const comments = [earlier?.comments, ...row.listTexts("notes"), ...row.listKeptLines()].filter(Boolean).join("\n");
  return {
    month,
    bibleStudies,
    hasParticipated,
    comments: row.limitText("notes", MAX_REPORT_COMMENTS_LENGTH, comments),
  };
}

/** Returns those of `months` whose undated hours only repeat the sum of their days. */
function findSubtotalMonths(figures: readonly ImportedFigures[], months: ReadonlySet<MonthKey>): Set<string> {
  const figuresByMonth = groupBy(figures, ({ period }) => getMonthKey(period));
  return new Set(
    [...months].filter((month) => {
      const [undated, dated] = partition(figuresByMonth[month] ?? [], ({ period }) => period === month);
      const [undatedMinutes, datedMinutes] = [undated, dated].map((entries) =>
        sumBy(entries, (entry) => entry.figures.minutes),
      );
      return undatedMinutes !== 0 && undatedMinutes === datedMinutes;
    }),
  );
}

/** Converts a sheet with a row for each day, outing or month. Rows of one period are summed. */
export function createDayConverter(): RowConverter {
  const days = createDayCollector();
  const answersByMonth = new Map<MonthKey, ImportedAnswers>();
  const possibleSubtotalMonths = new Set<MonthKey>();

  function addRow(row: RowReader): void {
    const period = row.read("date", row.parsePeriod, "invalidDate");
    if (period === undefined) throw row.createError("missingValue", "date");
    const isUndated = isMonthKey(period);
    const figures = readFigures(row, isUndated);
    const hasLabel = !isUndated && figures.creditMinutes > 0;
    if (!hasLabel) row.keepCell("creditLabel");
    const answers = isUndated ? readAnswers(row, period, answersByMonth.get(period)) : undefined;
    const creditLabel = hasLabel ? toSingleLine(row.getText("creditLabel")) : "";
    if (!days.addToPeriod(period, figures, creditLabel)) throw row.createError("dayLimit");
    // An export marks its undated figures with "(whole month)".
    if (isUndated && !row.getText("date").endsWith(")")) possibleSubtotalMonths.add(period);

    if (!answers) {
      row.keepCell("reportedStudies");
      row.keepCell("participated");
      const time = row.readOrKeep("noteTime", parseTime);
      days.addNote({ date: period, time, text: [...row.listTexts("notes"), ...row.listKeptLines()].join("\n") });
    } else if (hasAnswer(answers)) {
      answersByMonth.set(period, answers);
    }
  }

  function getResult(): Partial<ImportBatch> {
    const { figures, notes } = days.getResult();
    const subtotalMonths = findSubtotalMonths(figures, possibleSubtotalMonths);
    return {
      figures: figures.filter(({ period }) => !subtotalMonths.has(period)),
      notes,
      // A subtotal of studies counts sessions, not students.
      answers: [...answersByMonth.values()]
        .map((answers) => (subtotalMonths.has(answers.month) ? { ...answers, bibleStudies: undefined } : answers))
        .filter(hasAnswer),
      omissions: { totalRows: subtotalMonths.size },
    };
  }

  return { addRow, getResult };
}
