import de from "@/constants/spreadsheet-terms/de.json";
import en from "@/constants/spreadsheet-terms/en.json";
import es from "@/constants/spreadsheet-terms/es.json";
import fr from "@/constants/spreadsheet-terms/fr.json";
import it from "@/constants/spreadsheet-terms/it.json";
import pt from "@/constants/spreadsheet-terms/pt.json";
import type { Language } from "@/schemas/settings";

import { getMatchKey } from "../match-keys";

/** The headers and cell values of each language. The first term of a list is the one that is shown and exported. */
const TERMS = { en, es, fr, it, pt, de } satisfies Record<Language, typeof en>;
const ALL_TERMS = Object.values(TERMS);

export type Field = keyof typeof en.fields;
export type TermValue = keyof typeof en.values;

const MIN_MONTH_PREFIX_LENGTH = 3;

export function getTermKey(text: string): string {
  return getMatchKey(text.normalize("NFKC"));
}

/** Maps the key of each term to its lowest index in a list. */
function rankTerms(termLists: readonly string[][]): Map<string, number> {
  const entries = termLists.flatMap((terms) => terms.map((term, index) => [getTermKey(term), index] as const));
  return new Map(entries.sort(([, leftIndex], [, rightIndex]) => rightIndex - leftIndex));
}

const FIELD_RANKS = new Map(
  (Object.keys(en.fields) as Field[]).map((field) => [field, rankTerms(ALL_TERMS.map(({ fields }) => fields[field]))]),
);
const VALUE_RANKS = new Map(
  (Object.keys(en.values) as TermValue[]).map((value) => [
    value,
    rankTerms(ALL_TERMS.map(({ values }) => values[value])),
  ]),
);
const MONTH_NAMES = [
  ...ALL_TERMS.flatMap(({ months }) =>
    months.map((name, index) => ({ key: getTermKey(name), monthNumber: index + 1 })),
  ),
  // German Excel's abbreviation is not a prefix of the name.
  { key: "mrz", monthNumber: 3 },
];

export function getFieldName(field: Field, language: Language): string {
  return TERMS[language].fields[field][0] ?? field;
}

export function getValueName(value: TermValue, language: Language): string {
  return TERMS[language].values[value][0] ?? value;
}

/** Returns how closely the `getTermKey` of a header names `field`, with 0 for the closest, or undefined. */
export function getHeaderRank(headerKey: string, field: Field): number | undefined {
  return FIELD_RANKS.get(field)?.get(headerKey);
}

/** Returns the one of `values` that `text` names in any language. */
export function findTermValue<Value extends TermValue>(text: string, values: readonly Value[]): Value | undefined {
  const key = getTermKey(text);
  return values.find((value) => VALUE_RANKS.get(value)?.has(key));
}

/** Returns the number, from 1, of the only month whose name in any language starts with `word`. */
export function findMonthNumber(word: string): number | undefined {
  const key = getTermKey(word);
  if (key.length < MIN_MONTH_PREFIX_LENGTH) return undefined;
  const [first, ...others] = MONTH_NAMES.filter((name) => name.key.startsWith(key));
  return others.every(({ monthNumber }) => monthNumber === first?.monthNumber) ? first?.monthNumber : undefined;
}
