import { MIN_QUERY_LETTER_COUNT } from "@/schemas/places-api";

import { isOrdinal, splitWords } from "./address-tokens";

/** These limits bound the work of one request. */
const MAX_WORD_COUNT = 12;
const MAX_NUMBER_CANDIDATES = 2;
const MAX_HOUSE_NUMBER_LENGTH = 16;
/** PostgreSQL rejects a search word of 2 KiB, and quotes the whole query in its error log. */
export const MAX_WORD_LENGTH = 300;

const NUMBER_SUFFIX_PATTERN = /^(?:[a-z]{1,2}|bis|ter)$/;
/** These can be a suffix, as in "Zuilenstraat 15 E", but are more often a word, as in "12 E Main Street". */
const AMBIGUOUS_SUFFIX_PATTERN = /^(?:[nsew]|[a-z]{2})$/;

/** One way to split a query into a house number and the words of a street, locality and postcode. */
export interface ParsedQuery {
  houseNumber?: string;
  /** True when this parse holds only for a street that has `houseNumber`. */
  needsKnownNumber?: boolean;
  words: string[];
}

function isPossibleHouseNumber(word: string): boolean {
  return /\d/.test(word) && !isOrdinal(word) && word.length <= MAX_HOUSE_NUMBER_LENGTH;
}

function extractHouseNumber(words: string[], startIndex: number, wordCount: number): ParsedQuery {
  const endIndex = startIndex + wordCount;
  return {
    houseNumber: words.slice(startIndex, endIndex).join(" ").toUpperCase(),
    needsKnownNumber: wordCount > 1 && AMBIGUOUS_SUFFIX_PATTERN.test(words[endIndex - 1] ?? ""),
    words: [...words.slice(0, startIndex), ...words.slice(endIndex)],
  };
}

/**
 * Returns every plausible parse. A number can be the house number, part of the street's name ("Route 66")
 * or a postcode, and only the data can decide.
 */
export function parseQuery(text: string): ParsedQuery[] {
  const words = splitWords(text).slice(0, MAX_WORD_COUNT);
  const letterCount = words.join("").match(/\p{L}/gu)?.length ?? 0;
  if (letterCount < MIN_QUERY_LETTER_COUNT || words.some(({ length }) => length > MAX_WORD_LENGTH)) return [];

  const numberIndexes = words.flatMap((word, index) => (isPossibleHouseNumber(word) ? index : []));
  const numberedQueries = numberIndexes.slice(0, MAX_NUMBER_CANDIDATES).flatMap((index) => {
    const wordCounts = NUMBER_SUFFIX_PATTERN.test(words[index + 1] ?? "") ? [1, 2] : [1];
    return wordCounts.map((wordCount) => extractHouseNumber(words, index, wordCount));
  });
  return [{ words }, ...numberedQueries].filter((query) => query.words.length > 0);
}
