import { maxBy } from "es-toolkit/array/maxBy";

import { getHeaderRank, getTermKey, type Field } from "./terms";

/** In order of precedence, for a header row that fits several equally well. */
export const SHEET_KINDS = ["days", "calls", "doors"] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

const DAY_FIGURE_FIELDS = [
  "hours",
  "minutes",
  "credit",
  "placements",
  "book",
  "brochure",
  "magazine",
  "tract",
  "videos",
  "returnVisits",
  "studies",
  "reportedStudies",
  "participated",
] as const;

export const SHEET_FIELDS: Record<SheetKind, readonly Field[]> = {
  days: ["date", ...DAY_FIGURE_FIELDS, "creditLabel", "titles", "notes", "noteTime"],
  calls: [
    ...(["name", "address", "phone", "notes", "visitDate", "nextVisit", "priority", "magazineRoute"] as const),
    ...(["firstName", "middleName", "lastName", "street", "houseNumber", "postalCode", "city", "email"] as const),
    ...(["latitude", "longitude", "approximate", "nextVisitTime", "topic", "repeatWeeks", "remind"] as const),
    ...(["study", "studyTitle", "lesson", "archived", "firstVisit", "outcome", "visitNotes", "titles"] as const),
    ...(["dayPart", "visitLesson", "callId"] as const),
  ],
  doors: [
    ...(["territory", "street", "houseNumber", "city", "notes", "doNotCall", "visitDate", "visitTime"] as const),
    ...(["outcome", "doorCall", "latitude", "longitude", "building", "numberFirst", "streetLatitude"] as const),
    ...(["streetLongitude", "returnBy", "lastFinished"] as const),
  ],
};

/** A sheet needs one field of each list. */
const REQUIRED_FIELDS: Record<SheetKind, readonly (readonly Field[])[]> = {
  days: [["date"], DAY_FIGURE_FIELDS],
  calls: [["name", "firstName", "lastName", "address", "street"]],
  doors: [["territory"], ["street"], ["houseNumber"]],
};

/** The fields that can take the text of several columns. */
const REPEATABLE_FIELDS: readonly Field[] = ["notes", "phone", "email"];

/** How the cells of a table are read. */
export interface SheetLayout {
  kind: SheetKind;
  /** The index of the header row, or -1 when the table has none. Earlier rows are titles. */
  headerIndex: number;
  /** The field of each column. A column without one is left out. */
  fields: readonly (Field | undefined)[];
}

/** Matches `header` as it is, or else without a unit in brackets, as in "Hours (h)". */
function matchHeader(header: string, kind: SheetKind): { field: Field; rank: number } | undefined {
  for (const key of [getTermKey(header), getTermKey(header.replace(/[([].*/, ""))]) {
    for (const field of SHEET_FIELDS[kind]) {
      const rank = getHeaderRank(key, field);
      if (rank !== undefined) return { field, rank };
    }
  }
  return undefined;
}

/** Returns the field of each of `headers`. Of several columns that name one field, the closest takes it. */
export function guessFields(headers: readonly string[], kind: SheetKind): (Field | undefined)[] {
  const matches = headers.map((header) => matchHeader(header, kind));
  return matches.map((match) => {
    if (!match || REPEATABLE_FIELDS.includes(match.field)) return match?.field;
    const rivals = matches.filter((other) => other?.field === match.field);
    return maxBy(rivals, (rival) => -(rival?.rank ?? 0)) === match ? match.field : undefined;
  });
}

export function hasRequiredFields({ kind, fields }: SheetLayout): boolean {
  return REQUIRED_FIELDS[kind].every((alternatives) => alternatives.some((field) => fields.includes(field)));
}

/** A usable layout scores above any other, and a tie goes to the number of recognized columns. */
export function scoreLayout(layout: SheetLayout): number {
  const fieldCount = layout.fields.filter(Boolean).length;
  return hasRequiredFields(layout) ? fieldCount : fieldCount / (layout.fields.length + 1);
}

/** Finds the header among `rows`, the first rows of a table, and what its columns hold. */
export function guessLayout(rows: readonly (readonly string[])[]): SheetLayout {
  const layouts = rows.flatMap((headers, headerIndex) =>
    SHEET_KINDS.map((kind) => ({ kind, headerIndex, fields: guessFields(headers, kind) })),
  );
  const layout = maxBy(layouts, scoreLayout);
  return layout && scoreLayout(layout) > 0 ? layout : { kind: "calls", headerIndex: -1, fields: [] };
}

/** Gives `field` to one column, and takes it from any other unless it is repeatable. */
export function assignField(layout: SheetLayout, columnIndex: number, field: Field | undefined): SheetLayout {
  const isExclusive = field !== undefined && !REPEATABLE_FIELDS.includes(field);
  const fields = Array.from(layout.fields, (other) => (isExclusive && other === field ? undefined : other));
  fields[columnIndex] = field;
  return { ...layout, fields };
}
