import type { Call, Pin } from "@/schemas/call";
import { MAX_ADDRESS_LENGTH } from "@/schemas/limits";
import { MIN_QUERY_LETTER_COUNT, type Place } from "@/schemas/places-api";
import type { LookupFailure, LookupResult } from "@/types/adapters/places-api";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";
import { filterBySearchQuery, normalizeSearchText } from "@/utils/common/search-text";
import { getCallPin } from "@/utils/map/pins";

import { isSameBuilding, splitUnit } from "./address-text";

const MAX_SUGGESTION_COUNT = 8;
const MAX_OWN_SUGGESTION_COUNT = 3;
/** A number such as "7" or "14B" that stands as a word. */
const HOUSE_NUMBER_PATTERN = /\b\d{1,5}[a-z]?\b/i;

export interface AddressSuggestion {
  address: string;
  pin: Pin | null;
  source: "ownCall" | "address" | "street";
}

export type LookupFailureReason = LookupFailure["reason"] | "noData";

const getBuilding = memoizeByReference((call: Call) => splitUnit(call.address).building);
const getNormalizedBuilding = memoizeByReference((call: Call) => normalizeSearchText(getBuilding(call)));

export function isAddressQuery(text: string): boolean {
  return text.length <= MAX_ADDRESS_LENGTH && (text.match(/\p{L}/gu)?.length ?? 0) >= MIN_QUERY_LETTER_COUNT;
}

/** Returns undefined when the server could answer, even if nothing matched. */
export function getLookupFailureReason(result: LookupResult<{ hasData: boolean }>): LookupFailureReason | undefined {
  if (!result.ok) return result.reason;
  return result.hasData ? undefined : "noData";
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

/**
 * Returns the buildings of `calls` on the street in `query`. A typed house number replaces the call's own.
 * Once the user has typed a unit, only her own building is offered, for its pin.
 */
function listOwnSuggestions(calls: readonly Call[], query: string): AddressSuggestion[] {
  const { building: typedBuilding, unit } = splitUnit(query);
  const houseNumber = HOUSE_NUMBER_PATTERN.exec(typedBuilding)?.[0];
  const streetQuery = typedBuilding.replace(HOUSE_NUMBER_PATTERN, "");
  return filterBySearchQuery(calls, streetQuery, getNormalizedBuilding).flatMap((call) => {
    const building = getBuilding(call);
    if (unit !== "")
      return isSameBuilding(building, query) ? { address: query, pin: getCallPin(call), source: "ownCall" } : [];
    const address = houseNumber === undefined ? building : replaceHouseNumber(building, streetQuery, houseNumber);
    if (address === undefined) return [];
    return { address, pin: address === building ? getCallPin(call) : null, source: "ownCall" };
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
    pin: { lat, lng, isApproximate: !isExact },
    source: isExact ? "address" : "street",
  }));

  const ownSuggestions = new Map<string, AddressSuggestion>();
  for (const suggestion of listOwnSuggestions(calls, query)) {
    const { address, pin } = suggestion;
    const isRedundant =
      places.some(({ label, isExact }) => label.startsWith(address) && (isExact || !pin)) ||
      (address === query && !pin);
    if (!isRedundant && !ownSuggestions.get(address)?.pin) ownSuggestions.set(address, suggestion);
  }
  return [...[...ownSuggestions.values()].slice(0, MAX_OWN_SUGGESTION_COUNT), ...placeSuggestions].slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}
