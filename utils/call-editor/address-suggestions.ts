import type { Call, Coordinates } from "@/schemas/call";
import { MAX_ADDRESS_LENGTH } from "@/schemas/limits";
import { MIN_QUERY_LETTER_COUNT, type Place } from "@/schemas/places-api";
import { getCallCoordinates } from "@/utils/common/distance";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";
import { filterBySearchQuery, normalizeSearchText } from "@/utils/common/search-text";

const MAX_SUGGESTION_COUNT = 8;
const MAX_OWN_SUGGESTION_COUNT = 3;
/** A number such as "7" or "14B" that stands as a word. */
const HOUSE_NUMBER_PATTERN = /\b\d{1,5}[a-z]?\b/i;

export interface AddressSuggestion {
  address: string;
  coordinates?: Coordinates;
  source: "ownCall" | "address" | "street";
}

const getNormalizedAddress = memoizeByReference((call: Call) => normalizeSearchText(call.address));

export function isAddressQuery(text: string): boolean {
  return text.length <= MAX_ADDRESS_LENGTH && (text.match(/\p{L}/gu)?.length ?? 0) >= MIN_QUERY_LETTER_COUNT;
}

/** Returns `address` from its street on, with `houseNumber`. Undefined when the street part has no number to replace. */
function replaceHouseNumber(address: string, streetQuery: string, houseNumber: string): string | undefined {
  const parts = address.split(",");
  const [streetPart] = filterBySearchQuery(parts, streetQuery, normalizeSearchText);
  if (streetPart === undefined || !HOUSE_NUMBER_PATTERN.test(streetPart)) return undefined;
  return [streetPart.replace(HOUSE_NUMBER_PATTERN, houseNumber), ...parts.slice(parts.indexOf(streetPart) + 1)]
    .join(",")
    .trim();
}

/** Returns the addresses of `calls` on the street in `query`. A typed house number replaces the call's own. */
function listOwnSuggestions(calls: readonly Call[], query: string): AddressSuggestion[] {
  const houseNumber = HOUSE_NUMBER_PATTERN.exec(query)?.[0];
  const streetQuery = query.replace(HOUSE_NUMBER_PATTERN, "");
  return filterBySearchQuery(calls, streetQuery, getNormalizedAddress).flatMap((call) => {
    const address =
      houseNumber === undefined ? call.address : replaceHouseNumber(call.address, streetQuery, houseNumber);
    if (address === undefined) return [];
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
