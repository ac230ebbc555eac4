import { sortBy } from "es-toolkit/array/sortBy";
import { uniqBy } from "es-toolkit/array/uniqBy";
import type { z } from "zod";

import type { Coordinates } from "@/schemas/call";
import { MAX_HOUSE_COUNT, type housesQuerySchema, type HousesResponse } from "@/schemas/places-api";
import { calculateDistanceMeters } from "@/utils/common/distance";

import { expandAbbreviation } from "./abbreviations";
import { splitWords, toAreaToken } from "./address-tokens";
import { isSameStreet } from "./match-ranking";
import { convertToStreetPlace } from "./place-label";
import type { Address, PlaceRepository, Street } from "./place-repository";
import { MAX_WORD_LENGTH } from "./query-parser";
import { MAX_CANDIDATE_COUNT } from "./suggest-places";

type HousesQuery = z.infer<typeof housesQuerySchema>;

const NATURAL_ORDER = new Intl.Collator("en", { numeric: true });

/** Returns the streets whose whole name and locality are those of the query, best first. */
async function findNamedStreets(
  repository: PlaceRepository,
  query: HousesQuery,
  position: Coordinates | undefined,
): Promise<Street[]> {
  const nameWords = splitWords(query.street);
  const localityWords = splitWords(query.locality ?? "");
  if (nameWords.length === 0 || [...nameWords, ...localityWords].some(({ length }) => length > MAX_WORD_LENGTH))
    return [];

  const tokenSets = [...nameWords.map(expandAbbreviation), ...localityWords.map((word) => [toAreaToken(word)])];
  const terms = tokenSets.map((tokens) => ({ tokens, prefixes: [] }));
  return (await repository.findStreets(terms, MAX_CANDIDATE_COUNT, position)).filter(
    ({ name, locality }) =>
      splitWords(name).length === nameWords.length &&
      (localityWords.length === 0 || splitWords(locality ?? "").length === localityWords.length),
  );
}

function isInRange({ baseNumber }: Address, { from = 0, to = Infinity }: HousesQuery): boolean {
  return Number(baseNumber) >= from && Number(baseNumber) <= to;
}

/** Returns the houses of one street, from all of its parts. Of two with one number, the nearer one is listed. */
export async function listHouses(
  repository: PlaceRepository,
  query: HousesQuery,
  position?: Coordinates,
): Promise<Omit<HousesResponse, "hasData">> {
  const streets = await findNamedStreets(repository, query, position);
  const [street] = streets;
  if (!street) return { street: null, houses: [], isTruncated: false };

  const partIds = streets.filter((other) => isSameStreet(street, other)).map(({ id }) => id);
  const addresses = (await repository.findAddresses(partIds)).filter(
    (address) => address.houseNumber !== "" && isInRange(address, query),
  );
  const nearestFirst = sortBy(addresses, [(address) => calculateDistanceMeters(position ?? street, address)]);
  const houses = uniqBy(nearestFirst, ({ houseNumber }) => houseNumber.toUpperCase())
    .sort((left, right) => NATURAL_ORDER.compare(left.houseNumber, right.houseNumber))
    .map(({ houseNumber, postcode, lat, lng }) => ({ houseNumber, postcode, lat, lng }));
  return {
    street: convertToStreetPlace(street),
    houses: houses.slice(0, MAX_HOUSE_COUNT),
    isTruncated: houses.length > MAX_HOUSE_COUNT,
  };
}
