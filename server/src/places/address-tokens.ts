import { normalizeSearchText } from "@/utils/common/search-text";

import { expandAbbreviation } from "./abbreviations";

/** A compound number such as "12-14", "3/b" or "43-bs", or else a run of letters and digits. */
const WORD_PATTERN = /\d+\p{L}?(?:[-/](?:\d+\p{L}?|\p{L}{1,3})(?!\p{L}))+|[\p{L}\p{M}\p{N}]+/gu;
/** Italian contractions, such as "p.za" and "c.so", whose period does not end a word. */
const CONTRACTION_PATTERN = /\b([clpv])\.(go|le|so|z?za)\b/g;
const ORDINAL_PATTERN = /^\d+(?:st|nd|rd|th|er|re|eme|º|ª)$/;

export function splitWords(text: string): string[] {
  return normalizeSearchText(text).replace(CONTRACTION_PATTERN, "$1$2").match(WORD_PATTERN) ?? [];
}

export function isOrdinal(word: string): boolean {
  return ORDINAL_PATTERN.test(word);
}

export function getBaseNumber(houseNumber: string): string {
  return /\d+/.exec(houseNumber)?.[0] ?? "";
}

/** Makes "12B", "12 b" and "12/b" equal. */
export function normalizeHouseNumber(houseNumber: string): string {
  return splitWords(houseNumber).join("").replace(/[-/]/g, "");
}

/** Ignores case, periods, spacing and Unicode form. Accents are kept, because they can distinguish two streets. */
export function normalizeName(name: string | null | undefined): string {
  return (name ?? "")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s.]+/g, " ")
    .trim();
}

/** Returns the word at `index` joined to the previous word, and to the next: "oudegracht" for "oude gracht". */
export function listJoinedWords(words: readonly string[], index: number): string[] {
  return [index - 1, index]
    .filter((firstIndex) => firstIndex >= 0 && firstIndex + 1 < words.length)
    .map((firstIndex) => words.slice(firstIndex, firstIndex + 2).join(""));
}

/** Returns the token of a word in a locality or postcode. A word in a street name is its own token. */
export function toAreaToken(word: string): string {
  return `@${word}`;
}

export function toNumberToken(baseNumber: string): string {
  return `#${baseNumber}`;
}

/** Returns the words of `text` in every form that a user may type: "4" for "4th", "oakwood" for "Oak Wood". */
export function listSearchWords(text: string): string[] {
  const words = splitWords(text);
  return [
    ...words.flatMap(expandAbbreviation),
    ...words.filter(isOrdinal).map(getBaseNumber),
    ...words.slice(1).map((word, index) => `${words[index]}${word}`),
  ];
}
