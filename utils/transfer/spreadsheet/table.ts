import { maxBy } from "es-toolkit/array/maxBy";
import Papa from "papaparse";

import type { Failure, Success } from "@/types/result";
import type { TaskOptions } from "@/types/task";
import { yieldToEventLoop } from "@/utils/common/task-progress";

import { guessLayout, scoreLayout, type SheetLayout } from "./columns";
import { unescapeText } from "./text-escaping";

/** In order of precedence. A comma is last, because text and decimals contain it. */
const DELIMITERS = ["\t", ";", ",", "|"];
const HEADER_SEARCH_ROW_COUNT = 20;
/** The preview draws a row for each column. */
export const MAX_COLUMN_COUNT = 200;
const SAMPLE_LENGTH = 32 * 1024;
const CHUNK_LENGTH = 128 * 1024;

export interface TableRow {
  /** The number that a spreadsheet shows for the row. */
  rowNumber: number;
  cells: readonly string[];
}

/** `rows` omits empty ones. */
export type TableResult =
  | Success<{ rows: TableRow[]; layout: SheetLayout }>
  | Failure<"empty" | "tooManyColumns">
  | Failure<"unclosedQuote", { rowNumber: number }>;

/** Unifies line ends, spaces and accents, and removes control characters, Excel's `sep=` line and a code fence. */
function normalizeText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(/[\u00a0\u202f]/g, " ")
    .replace(/\u001b\[[\d;]*m|[\u0000-\u0008\u000b-\u001f\ufeff]/g, "")
    .replace(/^(?:"?sep=.*|```.*)\n|\n```\s*$/g, "");
}

/** Papa Parse sees a quoted cell only directly after its delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "gm"), "$1$2");
}

/** Copied cells are not quoted for a quotation mark, so Papa Parse would reject one such as `"Awake!" left`. */
function escapeLeadingQuotes(text: string, delimiter: string): string {
  if (delimiter !== "\t") return text;
  return text.replace(
    /(^|\t)("[^"\t\n]+" *[^"\s][^\t\n]*)/gm,
    (_match, prefix: string, cell: string) => `${prefix}"${cell.replaceAll('"', '""')}"`,
  );
}

function toTableRows(cellRows: readonly string[][], firstRowNumber: number): TableRow[] {
  return cellRows
    .map((cells, index) => ({
      rowNumber: firstRowNumber + index,
      cells: cells.map((cell) => cell && unescapeText(cell.trim())),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

function listHeaderCandidates(rows: readonly TableRow[]): (readonly string[])[] {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells.slice(0, MAX_COLUMN_COUNT));
}

/** Prefers the delimiter that yields the best header row, and then the one that splits the most rows. */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = listHeaderCandidates(toTableRows(Papa.parse<string[]>(sample, { delimiter, newline: "\n" }).data, 1));
    const splitRowCount = rows.filter((cells) => cells.length > 1).length;
    return { delimiter, score: Math.floor(scoreLayout(guessLayout(rows))), splitRowCount };
  });
  const bestScore = Math.max(...candidates.map(({ score }) => score));
  const bestCandidates = candidates.filter(({ score }) => score === bestScore);
  // A single recognized header that no delimiter splits is a list, whose commas are text.
  const isList = bestScore > 0 && bestCandidates.length === DELIMITERS.length;
  return isList ? "\t" : (maxBy(bestCandidates, ({ splitRowCount }) => splitRowCount)?.delimiter ?? ",");
}

function createTable(rows: TableRow[]): TableResult {
  if (rows.length === 0) return { ok: false, reason: "empty" };
  if (rows.some(({ cells }) => cells.findLastIndex(Boolean) >= MAX_COLUMN_COUNT))
    return { ok: false, reason: "tooManyColumns" };
  return { ok: true, rows, layout: guessLayout(listHeaderCandidates(rows)) };
}

/** Parses CSV or pasted cells, and guesses their layout. An aborted parse resolves with the rows read so far. */
export function parseTable(rawText: string, { signal, onProgress }: TaskOptions = {}): Promise<TableResult> {
  const text = normalizeText(rawText);
  const delimiter = chooseDelimiter(text);
  const rows: TableRow[] = [];
  let rowCount = 0;
  return new Promise((resolve) => {
    Papa.parse<string[]>(escapeLeadingQuotes(removeSpacesBeforeQuotes(text, delimiter), delimiter), {
      delimiter,
      newline: "\n",
      chunkSize: CHUNK_LENGTH,
      chunk: ({ data, errors: [error], meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        if (error) resolve({ ok: false, reason: "unclosedQuote", rowNumber: rowCount + (error.row ?? 0) + 1 });
        if (error || signal?.aborted) return parser.abort();
        for (const row of toTableRows(data, rowCount + 1)) rows.push(row);
        rowCount += data.length;
        if (text.length <= CHUNK_LENGTH) return;
        onProgress?.(meta.cursor / text.length);
        parser.pause();
        void yieldToEventLoop().then(() => parser.resume());
      },
      complete: () => resolve(createTable(rows)),
    });
  });
}
