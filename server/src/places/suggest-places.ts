import type { Coordinates } from "@/schemas/call";
import type { Place, StreetPlace } from "@/schemas/places-api";

import { getBaseNumber, normalizeHouseNumber, toNumberToken } from "./address-tokens";
import { createTextScorer, NUMBER_COSTS, rankMatches, type Match } from "./match-ranking";
import { convertToStreetPlace, createAddressPlace, createApproximatePlace } from "./place-label";
import type { PlaceRepository, SearchTerm } from "./place-repository";
import { parseQuery, type ParsedQuery } from "./query-parser";
import { extractUnit, listQueryVariants, type Unit } from "./query-variants";
import { buildSearchTerms } from "./search-terms";
import { findCorrections, type Corrections } from "./typo-correction";

const MAX_SUGGESTION_COUNT = 8;
/** The number of streets that one look-up passes to ranking. */
export const MAX_CANDIDATE_COUNT = 64;

interface SearchScope {
  repository: PlaceRepository;
  position: Coordinates | undefined;
}

async function findStreetMatches(
  { repository, position }: SearchScope,
  { words, houseNumber, needsKnownNumber }: ParsedQuery,
  terms: SearchTerm[],
): Promise<Match[]> {
  if (needsKnownNumber) return [];
  const streets = await repository.findStreets(terms, MAX_CANDIDATE_COUNT, position);
  const getTextCost = createTextScorer(words);
  return streets.map((street) => ({
    street,
    typedNumber: houseNumber,
    textCost: getTextCost(street),
    numberCost: houseNumber === undefined ? NUMBER_COSTS.notTyped : NUMBER_COSTS.unknown,
  }));
}

async function findAddressMatches(
  { repository, position }: SearchScope,
  { words, houseNumber }: ParsedQuery,
  terms: SearchTerm[],
): Promise<Match[]> {
  if (houseNumber === undefined) return [];
  const baseNumber = getBaseNumber(houseNumber);
  const numberTerm = { tokens: [toNumberToken(baseNumber)], prefixes: [] };
  const streets = await repository.findStreets([...terms, numberTerm], MAX_CANDIDATE_COUNT, position);
  if (streets.length === 0) return [];

  const typedNumber = normalizeHouseNumber(houseNumber);
  const streetIds = streets.map(({ id }) => id);
  const addresses = (await repository.findAddresses(streetIds, baseNumber))
    .filter((address) => normalizeHouseNumber(address.houseNumber).startsWith(typedNumber))
    .sort((left, right) => left.houseNumber.localeCompare(right.houseNumber));
  const getTextCost = createTextScorer(words);
  return streets.flatMap((street) =>
    addresses
      .filter(({ streetId }) => streetId === street.id)
      .map((address) => ({
        street,
        address,
        textCost: getTextCost(street),
        numberCost:
          normalizeHouseNumber(address.houseNumber) === typedNumber ? NUMBER_COSTS.equal : NUMBER_COSTS.withSuffix,
      })),
  );
}

async function findMatches(scope: SearchScope, queries: ParsedQuery[], corrections: Corrections): Promise<Match[]> {
  const searches = queries.flatMap((query) => {
    const terms = buildSearchTerms(query, corrections);
    return [findAddressMatches(scope, query, terms), findStreetMatches(scope, query, terms)];
  });
  return (await Promise.all(searches)).flat();
}

/** Returns the matches of the first variant of `text` that has any. Typos are corrected only if none has. */
async function searchText(scope: SearchScope, text: string): Promise<Match[]> {
  const queriesByVariant = listQueryVariants(text).map(parseQuery);
  for (const queries of queriesByVariant) {
    const matches = await findMatches(scope, queries, new Map());
    if (matches.length > 0) return matches;
  }

  const queryWords = queriesByVariant.flat().flatMap(({ words }) => words);
  const corrections = await findCorrections(scope.repository, queryWords);
  for (const queries of queriesByVariant) {
    const matches = await findMatches(scope, queries, corrections);
    if (matches.length > 0) return matches;
  }
  return [];
}

/** What looks like a unit can be a part of the address itself, as in "Alkali Flat 5" or "Calle 9 #12". */
async function searchAddress(scope: SearchScope, text: string): Promise<{ matches: Match[]; unit?: Unit }> {
  const extraction = extractUnit(text);
  if (!extraction) return { matches: await searchText(scope, text) };

  const hasHouse = (matches: Match[]): boolean => matches.some(({ address }) => address);
  const buildingResult = { matches: await searchText(scope, extraction.remainingText), unit: extraction.unit };
  if (hasHouse(buildingResult.matches)) return buildingResult;
  const literalMatches = await findMatches(scope, parseQuery(text), new Map());
  return hasHouse(literalMatches) || buildingResult.matches.length === 0 ? { matches: literalMatches } : buildingResult;
}

/** Returns the best places for `text`, whose last word can be incomplete. */
export async function suggestPlaces(
  repository: PlaceRepository,
  text: string,
  position?: Coordinates,
): Promise<Place[]> {
  const { matches, unit } = await searchAddress({ repository, position }, text);
  return rankMatches(matches, position, MAX_SUGGESTION_COUNT).map(({ street, address, typedNumber }) =>
    address ? createAddressPlace(street, address, unit) : createApproximatePlace(street, typedNumber, unit),
  );
}

/** Returns the best streets for `text`, whose last word can be incomplete. */
export async function suggestStreets(
  repository: PlaceRepository,
  text: string,
  position?: Coordinates,
): Promise<StreetPlace[]> {
  const matches = await searchText({ repository, position }, text);
  const streetMatches = matches.map((match) => ({ ...match, address: undefined }));
  return rankMatches(streetMatches, position, MAX_SUGGESTION_COUNT).map(({ street }) => convertToStreetPlace(street));
}
