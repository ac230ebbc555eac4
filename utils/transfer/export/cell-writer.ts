import type { Placements } from "@/schemas/primitives";
import type { Language } from "@/schemas/settings";
import type { GetDisplayedTitle, PublicationCatalog } from "@/utils/publications/publication-catalog";
import { isOtherPublication } from "@/utils/publications/publication-text";

import { getValueName, type Field, type TermValue } from "../spreadsheet/terms";

/** A number is written in the user's notation, and a string as it is. User text must pass through `escapeText`. */
export type ExportRow = Partial<Record<Field, string | number>>;

export interface ExportTable {
  fields: readonly Field[];
  rows: ExportRow[];
}

/** Writes the values that `cell-values.ts` parses. */
export interface CellWriter {
  formatValue: (value: TermValue | undefined) => string | undefined;
  formatBoolean: (value: boolean | undefined) => string | undefined;
  formatTitle: (publicationId: string | undefined) => string | undefined;
  formatTitles: (placements: Placements) => string;
}

export function createCellWriter(
  language: Language,
  catalog: PublicationCatalog,
  getDisplayedTitle: GetDisplayedTitle,
): CellWriter {
  const formatValue: CellWriter["formatValue"] = (value) => value && getValueName(value, language);
  const titlesById = new Map(
    [...catalog.values()].map((publication) => {
      const kindName = getValueName(publication.kind, language);
      return [
        publication.id,
        isOtherPublication(publication) ? kindName : `${kindName}: ${getDisplayedTitle(publication)}`,
      ];
    }),
  );
  return {
    formatValue,
    formatBoolean: (value) => (value === undefined ? undefined : formatValue(value ? "yes" : "no")),
    formatTitle: (publicationId) => publicationId && titlesById.get(publicationId),
    formatTitles: (placements) =>
      Object.entries(placements)
        .filter(([, count]) => count > 0)
        .map(([id, count]) => `${count} × ${titlesById.get(id)}`)
        .join("\n"),
  };
}
