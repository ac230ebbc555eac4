import type { Call, Coordinates, Pin } from "@/schemas/call";
import { calculateDistanceMeters } from "@/utils/common/distance";

import { MAX_NEAR_DISTANCE_METERS } from "./address-match";
import { listAddressSuggestions, type AddressSuggestion } from "./address-suggestions";
import { listAddressWords } from "./address-text";

/**
 * Returns where to open a map of `address`: at the best of its `suggestions`, or else at one of the `calls` on its
 * street. A place far from `origin` counts only when the address names a locality.
 */
export function findAddressCenter(
  address: string,
  suggestions: readonly AddressSuggestion[],
  calls: readonly Call[],
  origin: Coordinates | undefined,
): Pin | undefined {
  const { streetWords, localityWords } = listAddressWords(address);
  const streetName = streetWords.filter((word) => !/\d/.test(word)).join(" ");
  const pins = [
    ...suggestions.flatMap(({ pin }) => pin ?? []),
    ...listAddressSuggestions(streetName, calls, []).flatMap(({ pin }) => (pin ? { ...pin, isApproximate: true } : [])),
  ].filter(
    (pin) => !origin || localityWords.length > 0 || calculateDistanceMeters(origin, pin) <= MAX_NEAR_DISTANCE_METERS,
  );
  return pins.find(({ isApproximate }) => !isApproximate) ?? pins[0];
}
