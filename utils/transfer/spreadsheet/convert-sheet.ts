import type { LocalDate } from "@/schemas/primitives";
import type { Failure, Success } from "@/types/result";
import type { TaskOptions } from "@/types/task";

import { EMPTY_BATCH, type ImportBatch, type ImportProblem } from "../import-batch";
import { getOrCreate } from "../match-keys";
import { forEachInSlices, scaleProgress } from "../slices";
import { createCallConverter } from "./call-rows";
import { createDateOrderDetector, type DateOrder } from "./cell-dates";
import { parseNumber } from "./cell-values";
import { hasRequiredFields, type SheetKind, type SheetLayout } from "./columns";
import { createDayConverter } from "./day-rows";
import { createDoorConverter } from "./door-rows";
import { RowError, RowReader, type RowConverter } from "./row-reader";
import type { TableRow } from "./table";
import { findTermValue, type Field } from "./terms";

const CONVERTERS: Record<SheetKind, () => RowConverter> = {
  days: createDayConverter,
  calls: createCallConverter,
  doors: createDoorConverter,
};
const DATE_FIELDS: readonly Field[] = [
  "date",
  "visitDate",
  "firstVisit",
  "nextVisit",
  "doNotCall",
  "returnBy",
  "lastFinished",
];
/** The part of the progress that finding the date order takes. */
const DATE_ORDER_SHARE = 0.1;
const ALPHABET_LENGTH = 26;

export interface Sheet {
  rows: readonly TableRow[];
  layout: SheetLayout;
  /** The user's answer to an ambiguous date. */
  dateOrder?: DateOrder;
}

/** `ambiguousCell` is a date whose order only the user can settle. */
export type SheetResult =
  | Success<{ batch: ImportBatch; ambiguousCell?: string }>
  | Failure<"ambiguousDate", { ambiguousCell: string }>
  | Failure<"missingColumns">;

/** Returns a spreadsheet's name of a column: "A", "Z", "AA". */
function getColumnLetters(index: number): string {
  const prefix = index >= ALPHABET_LENGTH ? getColumnLetters(Math.floor(index / ALPHABET_LENGTH) - 1) : "";
  return prefix + String.fromCharCode("A".charCodeAt(0) + (index % ALPHABET_LENGTH));
}

export function listDataRows({ rows, layout }: Sheet): readonly TableRow[] {
  return rows.slice(layout.headerIndex + 1);
}

/** Returns the header of each column, or its letters where it has none. */
export function listHeaders({ rows, layout }: Sheet): string[] {
  const headerCells = rows[layout.headerIndex]?.cells;
  const columnCount = headerCells?.length ?? rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return Array.from({ length: columnCount }, (_, index) => headerCells?.[index] || getColumnLetters(index));
}

function hasTotalWord(cell: string): boolean {
  return cell.split(/[\s:]+/).some((word) => findTermValue(word, ["total"]));
}

/** A total has its word where the date or the name would be, or in any cell of a row without a date. */
function isTotalRow(kind: SheetKind, { cells }: TableRow, row: RowReader): boolean {
  if (kind === "doors") return false;
  if (kind === "calls") {
    // "Soma" is also a name, so the rest of the row must be sums.
    const [firstCell = "", ...otherCells] = cells.filter(Boolean);
    const isTotalWord = findTermValue(firstCell, ["total"]) !== undefined;
    return isTotalWord && row.getText("callId") === "" && otherCells.every((cell) => parseNumber(cell) !== undefined);
  }
  const dateCell = row.getText("date");
  return dateCell === "" ? cells.some(hasTotalWord) : /[a-z]{3}/i.test(dateCell) && hasTotalWord(dateCell);
}

/** Converts the rows below the header. A row that cannot be read becomes a problem, and the others are imported. */
export async function convertSheet(sheet: Sheet, today: LocalDate, options: TaskOptions = {}): Promise<SheetResult> {
  const { kind, fields, headerIndex } = sheet.layout;
  if (!hasRequiredFields(sheet.layout)) return { ok: false, reason: "missingColumns" };
  const rows = listDataRows(sheet);
  const headers = listHeaders(sheet);
  const columnIndexesByField = new Map<Field, number[]>();
  fields.forEach((field, index) => field && getOrCreate(columnIndexesByField, field, () => []).push(index));

  const detector = createDateOrderDetector();
  const dateColumnIndexes = DATE_FIELDS.flatMap((field) => columnIndexesByField.get(field) ?? []);
  await forEachInSlices(rows, scaleProgress(options, 0, DATE_ORDER_SHARE), ({ cells }) => {
    for (const index of dateColumnIndexes) detector.addCell(cells[index] ?? "");
  });
  const { order, ambiguousCell } = detector.getResult();
  if (ambiguousCell && !sheet.dateOrder) return { ok: false, reason: "ambiguousDate", ambiguousCell };

  const hasMonthColumn = findTermValue(headers[fields.indexOf("date")] ?? "", ["month"]) !== undefined;
  const columns = {
    headers,
    columnIndexesByField,
    dateOrder: (ambiguousCell && sheet.dateOrder) || order,
    today,
    hasMonthColumn,
  };
  const headerCells = sheet.rows[headerIndex]?.cells;
  const converter = CONVERTERS[kind]();
  const problems: ImportProblem[] = [];
  let totalRowCount = 0;
  await forEachInSlices(rows, scaleProgress(options, DATE_ORDER_SHARE, 1), (tableRow) => {
    const row = new RowReader(tableRow, columns);
    if (headerCells?.every((header, index) => tableRow.cells[index] === header)) return;
    if (isTotalRow(kind, tableRow, row)) {
      totalRowCount++;
      return;
    }
    try {
      if (tableRow.cells.slice(headers.length).some(Boolean)) throw row.createError("extraCells");
      converter.addRow(row);
      problems.push(...row.keptCells);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push(error.problem);
    }
  });
  const result = converter.getResult();
  const omissions = { totalRows: totalRowCount + (result.omissions?.totalRows ?? 0) };
  return { ok: true, batch: { ...EMPTY_BATCH, ...result, problems, omissions }, ambiguousCell };
}
