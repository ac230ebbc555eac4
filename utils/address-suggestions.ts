import type { Call, Coordinates } from "@/schemas/call";
import { MAX_ADDRESS_LENGTH } from "@/schemas/limits";
import { MIN_QUERY_LETTER_COUNT, type Place } from "@/schemas/places-api";

import { getCallCoordinates } from "./distance";
import { memoizeByReference } from "./memoize-by-reference";
import { filterBySearchQuery, normalizeSearchText } from "./search-text";

const MAX_SUGGESTION_COUNT = 8;
const MAX_OWN_SUGGESTION_COUNT = 3;
/** A number such as "7" or "14B" that stands as a word before the first comma. */
const HOUSE_NUMBER_PATTERN = /^([^,]*?)\b(\d{1,5}[a-z]?)\b/i;

export interface AddressSuggestion {
  address: string;
  coordinates?: Coordinates;
  source: "ownCall" | "address" | "street";
}

const getNormalizedAddress = memoizeByReference((call: Call) => normalizeSearchText(call.address));

export function isAddressQuery(text: string): boolean {
  return text.length <= MAX_ADDRESS_LENGTH && (text.match(/\p{L}/gu)?.length ?? 0) >= MIN_QUERY_LETTER_COUNT;
}

/** Returns the addresses of `calls` on the street in `query`. A typed house number replaces the call's own. */
function listOwnSuggestions(calls: readonly Call[], query: string): AddressSuggestion[] {
  const houseNumber = HOUSE_NUMBER_PATTERN.exec(query)?.[2];
  const streetQuery = query.replace(HOUSE_NUMBER_PATTERN, "$1");
  return filterBySearchQuery(calls, streetQuery, getNormalizedAddress).map((call) => {
    const address =
      houseNumber === undefined
        ? call.address
        : call.address.replace(HOUSE_NUMBER_PATTERN, (_match, prefix: string) => prefix + houseNumber);
    return { address, coordinates: address === call.address ? getCallCoordinates(call) : undefined, source: "ownCall" };
  });
}

/** Returns suggestions from the user's own `calls`, followed by the server's `places`, without duplicates. */
export function listAddressSuggestions(
  query: string,
  calls: readonly Call[],
  places: readonly Place[],
): AddressSuggestion[] {
  if (!isAddressQuery(query)) return [];
  const placeSuggestions = places.map(({ label, lat, lng, isExact }): AddressSuggestion => ({
    address: label,
    coordinates: { lat, lng },
    source: isExact ? "address" : "street",
  }));

  const ownSuggestions = new Map<string, AddressSuggestion>();
  for (const suggestion of listOwnSuggestions(calls, query)) {
    const isRedundant =
      places.some(({ label }) => label.startsWith(suggestion.address)) ||
      (suggestion.address === query && !suggestion.coordinates);
    if (!isRedundant && !ownSuggestions.get(suggestion.address)?.coordinates)
      ownSuggestions.set(suggestion.address, suggestion);
  }
  return [...[...ownSuggestions.values()].slice(0, MAX_OWN_SUGGESTION_COUNT), ...placeSuggestions].slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}
