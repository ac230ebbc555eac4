import { MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";
import type { Failure, Success } from "@/types/result";
import type { TaskOptions } from "@/types/task";
import { parseJson } from "@/utils/common/parse-json";
import { isBinary, isJson, isWorkbook } from "@/utils/transfer/file-signature";
import type { Sheet } from "@/utils/transfer/spreadsheet/convert-sheet";
import { parseTable, type TableResult } from "@/utils/transfer/spreadsheet/table";
import {
  parseWitnessWorkFile,
  type WitnessWorkFile,
  type WitnessWorkResult,
} from "@/utils/transfer/witnesswork/backup-file";

import { decodeUtf8, readFileBytes } from "../json-file";
import type { ServiceContext } from "../service-context";

export const MAX_IMPORT_BYTES = MAX_SNAPSHOT_BYTES;

export type ImportSource = WitnessWorkFile | ({ kind: "sheet" } & Sheet);

export type SourceFailure =
  Failure<"unreadable" | "tooLarge" | "workbook" | "notUtf8"> | Extract<TableResult | WitnessWorkResult, { ok: false }>;
export type SourceResult = Success<{ source: ImportSource }> | SourceFailure;

/** Reads the spreadsheet or WitnessWork backup at `uri`, judging by content alone. It stores nothing. */
export async function readImportSource(
  { adapters }: ServiceContext,
  uri: string,
  options?: TaskOptions,
): Promise<SourceResult> {
  const file = await readFileBytes(adapters, uri, MAX_IMPORT_BYTES);
  if (!file.ok) return file;
  if (isWorkbook(file.bytes)) return { ok: false, reason: "workbook" };
  if (isBinary(file.bytes)) return { ok: false, reason: "unknownFormat" };
  const text = decodeUtf8(file.bytes);
  if (isJson(file.bytes)) {
    const value = parseJson(text ?? "");
    return value === undefined ? { ok: false, reason: "corrupt" } : parseWitnessWorkFile(value);
  }
  if (text === undefined) return { ok: false, reason: "notUtf8" };
  const table = await parseTable(text, options);
  return table.ok ? { ok: true, source: { kind: "sheet", rows: table.rows, layout: table.layout } } : table;
}
