import { chunk } from "es-toolkit/array/chunk";
import Papa from "papaparse";

import type { Records } from "@/schemas/records";
import type { Language } from "@/schemas/settings";
import type { TaskOptions } from "@/types/task";
import type { Translator } from "@/utils/common/translator";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import { getPublicationTitle } from "@/utils/publications/publication-text";

import { forEachInSlices, scaleProgress } from "../slices";
import { createCallTable } from "./call-table";
import { createCellWriter } from "./cell-writer";
import { createDayTable } from "./day-table";
import { createDoorTable } from "./door-table";
import type { SheetKind } from "../spreadsheet/columns";
import { getFieldName } from "../spreadsheet/terms";

const TABLE_CREATORS = { days: createDayTable, calls: createCallTable, doors: createDoorTable };
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";
const LINE_END = "\r\n";
const ROWS_PER_CHUNK = 500;

export interface CsvFormat {
  translator: Translator;
  language: Language;
}

/** Returns the records of `kind` as CSV. As Excel expects, a locale with a decimal comma gets semicolons. */
export async function createCsv(
  records: Records,
  kind: SheetKind,
  { translator, language }: CsvFormat,
  options: TaskOptions = {},
): Promise<string> {
  const writer = createCellWriter(language, getPublicationCatalog(records.publications), (publication) =>
    getPublicationTitle(translator, publication),
  );
  const { fields, rows } = await TABLE_CREATORS[kind](records, writer, scaleProgress(options, 0, 0.5));

  const usesDecimalComma = translator.formatNumber(0.5).includes(",");
  const config = { delimiter: usesDecimalComma ? ";" : ",", newline: LINE_END };
  const formatCell = (cell: string | number = ""): string =>
    typeof cell === "number" && usesDecimalComma ? String(cell).replace(".", ",") : String(cell);
  const parts = [Papa.unparse([fields.map((field) => getFieldName(field, language))], config)];
  await forEachInSlices(
    chunk(rows, ROWS_PER_CHUNK),
    scaleProgress(options, 0.5, 1),
    (chunkRows) => {
      const cellRows = chunkRows.map((row) => fields.map((field) => formatCell(row[field])));
      parts.push(Papa.unparse(cellRows, config));
    },
    1,
  );
  return BYTE_ORDER_MARK + parts.join(LINE_END) + LINE_END;
}
