import { toSingleLine } from "@/utils/common/single-line";

import { listDataRows, listHeaders, type Sheet } from "./convert-sheet";

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 24;

export interface FilledColumn {
  index: number;
  header: string;
  /** The column's first values. */
  sampleText: string;
}

/** Returns `text` on one line, with an ellipsis in place of what follows `maxLength` characters. */
export function abbreviateText(text: string, maxLength: number): string {
  const characters = [...toSingleLine(text.slice(0, 4 * maxLength))];
  return characters.slice(0, maxLength).join("") + (characters.length > maxLength ? "…" : "");
}

/** Returns the columns that have a value. An export of contacts has dozens without one. */
export function listFilledColumns(sheet: Sheet): FilledColumn[] {
  const rows = listDataRows(sheet);
  return listHeaders(sheet).flatMap((header, index) => {
    const samples: string[] = [];
    for (const { cells } of rows) {
      const cell = cells[index];
      if (cell && samples.push(abbreviateText(cell, MAX_SAMPLE_LENGTH)) === SAMPLE_COUNT) break;
    }
    return samples.length > 0
      ? { index, header: abbreviateText(header, 2 * MAX_SAMPLE_LENGTH), sampleText: samples.join(" · ") }
      : [];
  });
}
