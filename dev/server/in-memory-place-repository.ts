import { sortBy } from "es-toolkit/array/sortBy";

import { findNearest } from "@/server/src/places/nearest";
import type { Address, PlaceRepository, SearchTerm, Street } from "@/server/src/places/place-repository";
import { calculateDistanceMeters } from "@/utils/common/distance";

interface StoredStreet {
  street: Street;
  tokens: string[];
  addresses: Address[];
}

function isTermMatch(streetTokens: string[], { tokens, prefixes }: SearchTerm): boolean {
  return streetTokens.some((token) => tokens.includes(token) || prefixes.some((prefix) => token.startsWith(prefix)));
}

/** Scans every row, which is fast enough for a town. */
export function createInMemoryPlaceRepository(): PlaceRepository {
  const regions = new Map<string, { streets: StoredStreet[]; vocabulary: string[] }>();
  let lastStreetId = 0;
  const listStreets = (): StoredStreet[] => [...regions.values()].flatMap(({ streets }) => streets);
  const listAddresses = (): Address[] => listStreets().flatMap(({ addresses }) => addresses);

  return {
    async replaceRegion({ regionId, streets, vocabulary }) {
      const storedStreets = streets.map(({ street, tokens, addresses }) => {
        lastStreetId += 1;
        return {
          street: { ...street, id: lastStreetId },
          tokens,
          addresses: addresses.map((address) => ({ ...address, streetId: lastStreetId })),
        };
      });
      regions.set(regionId, { streets: storedStreets, vocabulary });
    },
    async findStreets(terms, limit, position) {
      const streets = listStreets()
        .filter(({ tokens }) => terms.every((term) => isTermMatch(tokens, term)))
        .map(({ street }) => street);
      const getRank = (street: Street): number =>
        position ? calculateDistanceMeters(position, street) : street.name.length;
      return sortBy(streets, [getRank, "id"]).slice(0, limit);
    },
    findStreet: async (streetId) => listStreets().find(({ street }) => street.id === streetId)?.street,
    findAddresses: async (streetIds, baseNumber) =>
      listAddresses().filter(
        (address) =>
          (baseNumber === undefined || address.baseNumber === baseNumber) && streetIds.includes(address.streetId),
      ),
    findAddressesInBounds: async ({ west, south, east, north }) =>
      listAddresses().filter(({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east),
    findNearestAddress: async (position) => findNearest(listAddresses(), position),
    async filterKnownPrefixes(prefixes) {
      const words = [...regions.values()].flatMap(({ vocabulary }) => vocabulary);
      return prefixes.filter((prefix) => words.some((word) => word.startsWith(prefix)));
    },
  };
}
