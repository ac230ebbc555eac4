import type { Coordinates } from "@/schemas/call";
import type { LocalDate } from "@/schemas/primitives";

import { isMonthKey, type DateOrMonth, type ImportBatch, type ImportProblem, type ProblemCause } from "../import-batch";
import { parseMonthCell, parsePeriod, type DateOrder } from "./cell-dates";
import { parseNumber } from "./cell-values";
import type { TableRow } from "./table";
import type { Field } from "./terms";

/** What a person types for "nothing". */
const BLANK_PATTERN = /^[-–—]?$/;
const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

export interface SheetColumns {
  headers: readonly string[];
  columnIndexesByField: ReadonlyMap<Field, readonly number[]>;
  dateOrder: DateOrder;
  today: LocalDate;
  /** True when the header of the date column is "Month". */
  hasMonthColumn: boolean;
}

/** Rejects a row. */
export class RowError extends Error {
  constructor(readonly problem: ImportProblem) {
    super(`row ${problem.source} was rejected with cause ${problem.cause}`);
  }
}

/** Converts the rows of one kind of sheet. `addRow` throws `RowError` before it has changed anything. */
export interface RowConverter {
  addRow: (row: RowReader) => void;
  getResult: () => Partial<ImportBatch>;
}

/** Reads the cells of one row by field. */
export class RowReader {
  /** The cells that `readOrKeep` could not parse. */
  readonly keptCells: ImportProblem[] = [];

  constructor(
    private readonly row: TableRow,
    private readonly columns: SheetColumns,
  ) {}

  hasColumn(field: Field): boolean {
    return this.columns.columnIndexesByField.has(field);
  }

  /** Returns whether both fields have a column, and that of `field` is the earlier one. */
  isBefore(field: Field, otherField: Field): boolean {
    return (this.getColumnIndex(field) ?? Infinity) < (this.getColumnIndex(otherField) ?? -1);
  }

  /** Returns the non-empty cells of a repeatable field. */
  listTexts(field: Field): string[] {
    const columnIndexes = this.columns.columnIndexesByField.get(field) ?? [];
    return columnIndexes.map((index) => this.row.cells[index] ?? "").filter(Boolean);
  }

  getText(field: Field): string {
    const index = this.getColumnIndex(field);
    return index === undefined ? "" : (this.row.cells[index] ?? "");
  }

  createError(cause: ProblemCause, field?: Field): RowError {
    return new RowError(this.createProblem(cause, field));
  }

  /** Returns `text`, the value of `field`, or throws when it is longer than `maxLength`. */
  limitText(field: Field, maxLength: number, text = this.getText(field)): string {
    if (text.length > maxLength)
      throw new RowError({ column: field, ...this.createProblem("tooLong", field), maxLength });
    return text;
  }

  /** Returns undefined for a blank cell, and throws for one that `parse` rejects. */
  read<Value>(field: Field, parse: (cell: string) => Value | undefined, cause: ProblemCause): Value | undefined {
    const cell = this.getText(field);
    if (BLANK_PATTERN.test(cell)) return undefined;
    const value = parse(cell);
    if (value === undefined) throw this.createError(cause, field);
    return value;
  }

  /** Like `read`, but a cell that `parse` rejects is added to `keptCells`. */
  readOrKeep<Value>(field: Field, parse: (cell: string) => Value | undefined): Value | undefined {
    const cell = this.getText(field);
    if (BLANK_PATTERN.test(cell)) return undefined;
    const value = parse(cell);
    if (value === undefined) this.keepCell(field);
    return value;
  }

  keepCell(field: Field): void {
    if (this.getText(field) !== "") this.keptCells.push(this.createProblem("movedToNotes", field));
  }

  /** Returns `keptCells` as lines for a note. */
  listKeptLines(): string[] {
    return this.keptCells.map(({ column, value }) => `${column}: ${value}`);
  }

  /** Keeps both cells unless they are a valid pair. */
  readCoordinates(latitudeField: Field, longitudeField: Field): Coordinates | undefined {
    const lat = parseNumber(this.getText(latitudeField));
    const lng = parseNumber(this.getText(longitudeField));
    if (lat !== undefined && lng !== undefined && Math.abs(lat) <= MAX_LATITUDE && Math.abs(lng) <= MAX_LONGITUDE) {
      return { lat, lng };
    }
    this.keepCell(latitudeField);
    this.keepCell(longitudeField);
    return undefined;
  }

  readonly parsePeriod = (cell: string): DateOrMonth | undefined => {
    const { dateOrder, hasMonthColumn } = this.columns;
    return hasMonthColumn ? parseMonthCell(cell, dateOrder) : parsePeriod(cell, dateOrder);
  };

  readonly parseDate = (cell: string): LocalDate | undefined => {
    const period = this.parsePeriod(cell);
    return period && !isMonthKey(period) ? period : undefined;
  };

  readonly parsePastDate = (cell: string): LocalDate | undefined => {
    const date = this.parseDate(cell);
    return date && date <= this.columns.today ? date : undefined;
  };

  private getColumnIndex(field: Field): number | undefined {
    return this.columns.columnIndexesByField.get(field)?.[0];
  }

  private createProblem(cause: ProblemCause, field?: Field): ImportProblem {
    const index = field && this.getColumnIndex(field);
    if (index === undefined) return { cause, source: this.row.rowNumber };
    return { cause, source: this.row.rowNumber, column: this.columns.headers[index], value: this.row.cells[index] };
  }
}
