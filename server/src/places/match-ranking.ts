import { sortBy } from "es-toolkit/array/sortBy";
import { memoize } from "es-toolkit/function/memoize";
import { sum } from "es-toolkit/math/sum";

import type { Coordinates } from "@/schemas/call";
import { calculateDistanceMeters } from "@/utils/common/distance";

import { expandAbbreviation } from "./abbreviations";
import { listJoinedWords, listSearchWords, normalizeHouseNumber, normalizeName, splitWords } from "./address-tokens";
import type { Address, Street } from "./place-repository";

/** How a word of the query matches a street. Lower is better. */
const WORD_COSTS = { nameWord: 0, namePrefix: 1, areaWord: 2, areaPrefix: 3, unknownNumber: 3, correction: 6 };
/** Exceeds `unknownNumber`, so that a street without the number ranks above a house that the query does not mean. */
const MISPLACED_NUMBER_COST = 4;
/** Each limit that a street's distance exceeds adds `DISTANCE_STEP_COST`. The first allows for the rounded position. */
const DISTANCE_LIMITS_METERS = [20_000, 60_000, 250_000];
const DISTANCE_STEP_COST = 2;

/** An import stores a street in parts, and neighbouring imports each store their own. The parts are this close. */
const MAX_STREET_PART_DISTANCE_METERS = 25_000;
/** Two imports can infer different localities for one house. */
const MAX_SAME_HOUSE_DISTANCE_METERS = 50;

/** How the query's house number matches. Lower is better. */
export const NUMBER_COSTS = { equal: 0, withSuffix: 1, notTyped: 2, unknown: 3 };

export interface Match {
  street: Street;
  /** Undefined when only the street matches. */
  address?: Address;
  typedNumber?: string;
  textCost: number;
  numberCost: number;
}

/** In "1e Buurkerksteeg 3", the final "3" does not mean the start of "3e Buurkerksteeg". */
function hasMisplacedNumber(queryWords: readonly string[], name: string): boolean {
  const [firstNameWord = ""] = splitWords(name);
  const index = queryWords.findIndex((word) => firstNameWord.startsWith(word));
  return index > 0 && /^\d/.test(firstNameWord);
}

function calculateTextCost(queryWords: readonly string[], { name, locality, postcode }: Street): number {
  const nameWords = listSearchWords(name);
  const areaWords = listSearchWords(`${locality ?? ""} ${postcode ?? ""}`);

  function calculateWordCost(word: string): number {
    if (expandAbbreviation(word).some((fullWord) => nameWords.includes(fullWord))) return WORD_COSTS.nameWord;
    if (nameWords.some((nameWord) => nameWord.startsWith(word))) return WORD_COSTS.namePrefix;
    if (areaWords.includes(word)) return WORD_COSTS.areaWord;
    if (areaWords.some((areaWord) => areaWord.startsWith(word))) return WORD_COSTS.areaPrefix;
    return WORD_COSTS.correction;
  }

  const wordCosts = queryWords.map((word, index) =>
    Math.min(...[word, ...listJoinedWords(queryWords, index)].map(calculateWordCost)),
  );
  // Both "st" of "st george st" match one word of "George Street", which must rank below "St George Street".
  const nameMatchCount = wordCosts.filter((cost) => cost === WORD_COSTS.nameWord).length;
  const repeatedMatchCount = Math.max(0, nameMatchCount - splitWords(name).length);
  return sum(wordCosts) + repeatedMatchCount + (hasMisplacedNumber(queryWords, name) ? MISPLACED_NUMBER_COST : 0);
}

/** Returns the text cost of a street for `queryWords`. Many candidates have the same text, which is scored once. */
export function createTextScorer(queryWords: readonly string[]): (street: Street) => number {
  return memoize((street: Street) => calculateTextCost(queryWords, street), {
    getCacheKey: ({ name, locality, postcode }) => [name, locality, postcode].join("\n"),
  });
}

/** Returns whether both are parts of one street. */
export function isSameStreet(left: Street, right: Street): boolean {
  return (
    calculateDistanceMeters(left, right) < MAX_STREET_PART_DISTANCE_METERS &&
    normalizeName(left.name) === normalizeName(right.name) &&
    normalizeName(left.locality) === normalizeName(right.locality)
  );
}

function isSameHouse(left: Match, right: Match): boolean {
  if (!left.address || !right.address) return false;
  if (normalizeHouseNumber(left.address.houseNumber) !== normalizeHouseNumber(right.address.houseNumber)) return false;
  if (left.address.postcode !== right.address.postcode) return false;
  const isAdjacent = calculateDistanceMeters(left.address, right.address) < MAX_SAME_HOUSE_DISTANCE_METERS;
  return isAdjacent
    ? normalizeName(left.street.name) === normalizeName(right.street.name)
    : isSameStreet(left.street, right.street);
}

/** Returns the best `limit` matches. A house appears once, and a street appears once and only without a house. */
export function rankMatches(matches: readonly Match[], position: Coordinates | undefined, limit: number): Match[] {
  const scoredMatches = matches.map((match) => {
    const distanceMeters = position ? calculateDistanceMeters(position, match.street) : 0;
    const distanceStepCount = DISTANCE_LIMITS_METERS.filter((limitMeters) => distanceMeters > limitMeters).length;
    // A number that the data lacks is unmatched text, so it ranks below the same number matched as a postcode.
    const unknownNumberCost = match.numberCost === NUMBER_COSTS.unknown ? WORD_COSTS.unknownNumber : 0;
    const totalCost = match.textCost + unknownNumberCost + distanceStepCount * DISTANCE_STEP_COST;
    return { ...match, totalCost, distanceMeters };
  });
  const houseMatches = matches.filter(({ address }) => address);

  const rankedMatches: Match[] = [];
  for (const match of sortBy(scoredMatches, ["totalCost", "numberCost", "distanceMeters"])) {
    const isRedundant = match.address
      ? rankedMatches.some((other) => isSameHouse(match, other))
      : [...rankedMatches, ...houseMatches].some((other) => isSameStreet(match.street, other.street));
    if (!isRedundant) rankedMatches.push(match);
    if (rankedMatches.length === limit) break;
  }
  return rankedMatches;
}
