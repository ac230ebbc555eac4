import { groupBy } from "es-toolkit/array/groupBy";

import type { DayFigures } from "@/schemas/day-entry";
import type { MonthKey } from "@/schemas/primitives";
import { PLACEMENT_KINDS } from "@/schemas/publication";
import type { Records } from "@/schemas/records";
import type { TaskOptions } from "@/types/task";
import { formatDuration } from "@/utils/common/duration";
import { getMonthKey } from "@/utils/common/local-date";
import { getDayFigures } from "@/utils/day-editor/day-entries";
import { ZERO_FIGURES } from "@/utils/day-editor/day-figures";
import { countPlacementsOfKind, filterPlacements } from "@/utils/publications/placements";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import { isOtherPublication } from "@/utils/publications/publication-text";
import { listGroup, listRecords } from "@/utils/records/collections";
import { getCreditLabel } from "@/utils/records/credit-labels";
import { getMonthlyReport } from "@/utils/records/monthly-reports";
import { deriveBibleStudies } from "@/utils/reports/bible-studies";

import { forEachInSlices, GROUPS_PER_SLICE } from "../slices";
import type { CellWriter, ExportRow, ExportTable } from "./cell-writer";
import { escapeText } from "../spreadsheet/text-escaping";

const FIELDS: ExportTable["fields"] = [
  ...(["date", "hours", "credit", "creditLabel", ...PLACEMENT_KINDS, "videos", "returnVisits", "studies"] as const),
  ...(["titles", "notes", "noteTime", "reportedStudies", "participated"] as const),
];

function createFigureCells(records: Records, figures: DayFigures, writer: CellWriter): ExportRow {
  const catalog = getPublicationCatalog(records.publications);
  const row: ExportRow = {
    hours: figures.minutes > 0 ? formatDuration(figures.minutes) : undefined,
    credit: figures.creditMinutes > 0 ? formatDuration(figures.creditMinutes) : undefined,
    videos: figures.videos || undefined,
    returnVisits: figures.returnVisits || undefined,
    studies: figures.studies || undefined,
    titles: writer.formatTitles(filterPlacements(figures.placements, catalog, (item) => !isOtherPublication(item))),
  };
  for (const kind of PLACEMENT_KINDS) row[kind] = countPlacementsOfKind(figures.placements, kind, catalog) || undefined;
  return row;
}

/** A day's first note shares its row, and each further note has its own. */
function createDayRows(records: Records, month: MonthKey, writer: CellWriter): ExportRow[] {
  const notesByDate = groupBy(listGroup(records, "notes", month), ({ date }) => date);
  const dates = new Set([...listGroup(records, "days", month).map(({ date }) => date), ...Object.keys(notesByDate)]);
  return [...dates].sort().flatMap((date) => {
    const figures = getDayFigures(records, date);
    const creditLabel = figures.creditMinutes > 0 ? escapeText(getCreditLabel(records, date)) : undefined;
    const [firstNoteRow, ...noteRows] = (notesByDate[date] ?? []).map(({ text, time }) => ({
      date,
      notes: escapeText(text),
      noteTime: time,
    }));
    return [{ date, creditLabel, ...createFigureCells(records, figures, writer), ...firstNoteRow }, ...noteRows];
  });
}

/** Returns a row for what the month's days do not show, if there is any such thing. */
function createMonthRows(records: Records, month: MonthKey, writer: CellWriter): ExportRow[] {
  const { undatedFigures, hasParticipated, bibleStudies, comments } = getMonthlyReport(records, month);
  const studentCount = deriveBibleStudies(records, month).count;
  // Without their visits, the days show only as many students as the busiest of them.
  const countFromDays = Math.max(0, ...listGroup(records, "days", month).map(({ studies }) => studies));
  const reportedStudies = bibleStudies ?? (studentCount === countFromDays ? undefined : studentCount);
  if ((undatedFigures ?? hasParticipated ?? reportedStudies) === undefined && comments === "") return [];
  return [
    {
      // The suffix stops a spreadsheet from turning the month into its first day.
      date: `${month} (${writer.formatValue("wholeMonth")})`,
      ...createFigureCells(records, undatedFigures ?? ZERO_FIGURES, writer),
      notes: escapeText(comments),
      reportedStudies,
      participated: writer.formatBoolean(hasParticipated),
    },
  ];
}

export async function createDayTable(records: Records, writer: CellWriter, options: TaskOptions): Promise<ExportTable> {
  const months = new Set([
    ...[...listRecords(records.days), ...listRecords(records.notes)].map(({ date }) => getMonthKey(date)),
    ...listRecords(records.monthlyReports).map(({ month }) => month),
  ]);
  const rows: ExportRow[] = [];
  await forEachInSlices(
    [...months].sort(),
    options,
    (month) => rows.push(...createDayRows(records, month, writer), ...createMonthRows(records, month, writer)),
    GROUPS_PER_SLICE,
  );
  return { fields: FIELDS, rows };
}
