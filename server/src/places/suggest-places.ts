import type { Place } from "@/schemas/places-api";

import { getBaseNumber, splitWords, toNumberToken } from "./address-tokens";
import { calculateTextCost, NUMBER_COSTS, rankMatches, type Match } from "./match-ranking";
import { createAddressPlace, createStreetPlace } from "./place-label";
import type { PlaceRepository, SearchTerm } from "./place-repository";
import { parseQuery, type ParsedQuery } from "./query-parser";
import { buildSearchTerms } from "./search-terms";
import { findCorrections, type Corrections } from "./typo-correction";

const MAX_SUGGESTION_COUNT = 8;
/** The number of streets that one look-up passes to ranking. */
const MAX_CANDIDATE_COUNT = 64;

/** Makes "12B", "12 b" and "12/b" equal. */
function normalizeHouseNumber(houseNumber: string): string {
  return splitWords(houseNumber).join("").replace(/[-/]/g, "");
}

async function findStreetMatches(
  repository: PlaceRepository,
  { words, houseNumber }: ParsedQuery,
  terms: SearchTerm[],
): Promise<Match[]> {
  const streets = await repository.findStreets(terms, MAX_CANDIDATE_COUNT);
  return streets.map((street) => ({
    place: createStreetPlace(street, houseNumber),
    streetId: street.id,
    textCost: calculateTextCost(words, street),
    numberCost: houseNumber === undefined ? NUMBER_COSTS.notTyped : NUMBER_COSTS.unknown,
  }));
}

async function findAddressMatches(
  repository: PlaceRepository,
  { words, houseNumber }: ParsedQuery,
  terms: SearchTerm[],
): Promise<Match[]> {
  if (houseNumber === undefined) return [];
  const baseNumber = getBaseNumber(houseNumber);
  const numberTerm = { tokens: [toNumberToken(baseNumber)], prefixes: [] };
  const streets = await repository.findStreets([...terms, numberTerm], MAX_CANDIDATE_COUNT);
  if (streets.length === 0) return [];

  const typedNumber = normalizeHouseNumber(houseNumber);
  const streetIds = streets.map(({ id }) => id);
  const addresses = (await repository.findAddresses(streetIds, baseNumber))
    .filter((address) => normalizeHouseNumber(address.houseNumber).startsWith(typedNumber))
    .sort((left, right) => left.houseNumber.localeCompare(right.houseNumber));
  return streets.flatMap((street) =>
    addresses
      .filter(({ streetId }) => streetId === street.id)
      .map((address) => ({
        place: createAddressPlace(street, address),
        streetId: street.id,
        textCost: calculateTextCost(words, street),
        numberCost:
          normalizeHouseNumber(address.houseNumber) === typedNumber ? NUMBER_COSTS.equal : NUMBER_COSTS.withSuffix,
      })),
  );
}

async function findPlaces(
  repository: PlaceRepository,
  queries: ParsedQuery[],
  corrections: Corrections,
): Promise<Place[]> {
  const searches = queries.flatMap((query) => {
    const terms = buildSearchTerms(query, corrections);
    return [findAddressMatches(repository, query, terms), findStreetMatches(repository, query, terms)];
  });
  return rankMatches((await Promise.all(searches)).flat()).slice(0, MAX_SUGGESTION_COUNT);
}

/** Typos are corrected only if nothing matches as typed. */
async function searchText(repository: PlaceRepository, text: string): Promise<Place[]> {
  const queries = parseQuery(text);
  const places = await findPlaces(repository, queries, new Map());
  if (places.length > 0) return places;

  const queryWords = queries.flatMap(({ words }) => words);
  return findPlaces(repository, queries, await findCorrections(repository, queryWords));
}

/** Returns the best places for `text`, whose last word can be incomplete. */
export async function suggestPlaces(repository: PlaceRepository, text: string): Promise<Place[]> {
  const places = await searchText(repository, text);
  // What follows the second comma is often a state or country, which the data does not have.
  const shortenedText = text.split(",", 2).join(",");
  return places.length > 0 || shortenedText === text ? places : searchText(repository, shortenedText);
}
