import { expandAbbreviation, isCommonWord } from "./abbreviations";
import { listJoinedWords, toAreaToken } from "./address-tokens";
import type { SearchTerm } from "./place-repository";
import type { ParsedQuery } from "./query-parser";
import type { Corrections } from "./typo-correction";

/** A shorter word inside a query is an abbreviation or an article, not a truncated word. */
const MIN_INNER_PREFIX_LENGTH = 3;
/** One edit to a shorter prefix matches a large part of the vocabulary. */
const MIN_CORRECTED_PREFIX_LENGTH = 5;

/** Returns one term per word. The first word must be in the street's name; the others can be in its area. */
export function buildSearchTerms({ words, houseNumber }: ParsedQuery, corrections: Corrections): SearchTerm[] {
  // The last two words can be the start of one word, as "oude gr" is of "Oudegracht".
  const joinedEndings = listJoinedWords(words, words.length - 1).filter((word) => /\p{L}$/u.test(word));
  return words.map((word, index) => {
    const isLast = index === words.length - 1;
    const isNumeric = /^\d+$/.test(word);
    // A prefix search reads every street that it matches, which for "street" is most of the index.
    const isInnerPrefix = word.length >= MIN_INNER_PREFIX_LENGTH && !isCommonWord(word);
    // Without a house number, the "2" of "Main Street 2" must not match the start of a postcode.
    const isPrefix = isNumeric ? isLast && houseNumber !== undefined : isLast || isInnerPrefix;
    const correctedWords = corrections.get(word) ?? [];
    const correctedPrefixes = correctedWords.filter(({ length }) => isLast && length >= MIN_CORRECTED_PREFIX_LENGTH);
    const listTokens = (text: string): string[] => (index === 0 ? [text] : [text, toAreaToken(text)]);
    const joinedPrefixes = index >= words.length - 2 ? joinedEndings : [];
    return {
      tokens: [...expandAbbreviation(word), ...correctedWords, ...listJoinedWords(words, index)].flatMap(listTokens),
      prefixes: [...(isPrefix ? [word, ...correctedPrefixes] : []), ...joinedPrefixes].flatMap(listTokens),
    };
  });
}
