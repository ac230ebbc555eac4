import { normalizeSearchText } from "@/utils/common/search-text";

import { expandAbbreviation } from "./abbreviations";

/** A compound number such as "12-14" or "3/b", or else a run of letters and digits. */
const WORD_PATTERN = /\d+\p{L}?(?:[-/](?:\d+\p{L}?|\p{L})(?!\p{L}))+|[\p{L}\p{M}\p{N}]+/gu;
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
