import type { Place } from "@/schemas/places-api";

import { expandAbbreviation } from "./abbreviations";
import { listSearchWords, splitWords } from "./address-tokens";
import type { Street } from "./place-repository";

/** How a word of the query matches a street. Lower is better. */
const WORD_COSTS = { nameWord: 0, namePrefix: 1, areaWord: 2, areaPrefix: 3, unknownNumber: 3, correction: 6 };

/** How the query's house number matches. Lower is better. */
export const NUMBER_COSTS = { equal: 0, withSuffix: 1, notTyped: 2, unknown: 3 };

export interface Match {
  place: Place;
  streetId: number;
  textCost: number;
  numberCost: number;
}

export function calculateTextCost(queryWords: readonly string[], { name, locality, postcode }: Street): number {
  const nameWords = listSearchWords(name);
  const areaWords = listSearchWords(`${locality ?? ""} ${postcode ?? ""}`);

  function calculateWordCost(word: string): number {
    if (expandAbbreviation(word).some((fullWord) => nameWords.includes(fullWord))) return WORD_COSTS.nameWord;
    if (nameWords.some((nameWord) => nameWord.startsWith(word))) return WORD_COSTS.namePrefix;
    if (areaWords.includes(word)) return WORD_COSTS.areaWord;
    if (areaWords.some((areaWord) => areaWord.startsWith(word))) return WORD_COSTS.areaPrefix;
    return WORD_COSTS.correction;
  }

  const wordCosts = queryWords.map(calculateWordCost);
  // Both "st" of "st george st" match one word of "George Street", which must rank below "St George Street".
  const nameMatchCount = wordCosts.filter((cost) => cost === WORD_COSTS.nameWord).length;
  const repeatedMatchCount = Math.max(0, nameMatchCount - splitWords(name).length);
  return wordCosts.reduce((sum, cost) => sum + cost, repeatedMatchCount);
}

/** Several parses can match one street. It appears without an exact address at most once, and only if it has none. */
function removeRedundantMatches(matches: readonly Match[]): Match[] {
  const seenStreetIds = new Set<number>();
  return [...matches]
    .sort((left, right) => left.numberCost - right.numberCost)
    .filter(({ place, streetId }) => {
      const isFirstOfStreet = !seenStreetIds.has(streetId);
      seenStreetIds.add(streetId);
      return place.isExact || isFirstOfStreet;
    });
}

/** A number that the data lacks is unmatched text, so it ranks below the same number matched as a postcode. */
function calculateTotalCost({ textCost, numberCost }: Match): number {
  return numberCost === NUMBER_COSTS.unknown ? textCost + WORD_COSTS.unknownNumber : textCost;
}

/** Returns one place per label, best first. */
export function rankMatches(matches: readonly Match[]): Place[] {
  const sortedMatches = removeRedundantMatches(matches).sort(
    (left, right) => calculateTotalCost(left) - calculateTotalCost(right) || left.numberCost - right.numberCost,
  );
  const placesByLabel = new Map<string, Place>();
  for (const { place } of sortedMatches) if (!placesByLabel.has(place.label)) placesByLabel.set(place.label, place);
  return [...placesByLabel.values()];
}
