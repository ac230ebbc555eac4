import { isSubset } from "es-toolkit/array/isSubset";
import { partition } from "es-toolkit/array/partition";

import type { Coordinates } from "@/schemas/call";
import type { Place } from "@/schemas/places-api";
import { calculateDistanceMeters, MAX_PRECISE_ACCURACY_METERS } from "@/utils/common/distance";

import { listAddressWords, listWords } from "./address-text";

/** A place that is farther from the user is probably a namesake in another region. */
export const MAX_NEAR_DISTANCE_METERS = 25_000;

const hasDigit = (word: string): boolean => /\d/.test(word);

/** Returns whether `typedWord` is a short form of `word`, as "rd" is of "road" and "blvd" of "boulevard". */
function isAbbreviation(typedWord: string, word: string): boolean {
  const isShortForm = !hasDigit(typedWord) && (typedWord.length <= 3 || !/[aeiou]/.test(typedWord));
  return isShortForm && new RegExp(`^${[...typedWord].join(".*")}`).test(word);
}

/** Returns whether the user wrote the street's name and the number, so that the server neither completed nor corrected them. */
function hasTypedStreet(address: string, { label }: Place): boolean {
  const typedWords = listWords(address);
  const typedText = typedWords.join("");
  return listAddressWords(label).streetWords.every(
    (word) => typedText.includes(word) || typedWords.some((typedWord) => isAbbreviation(typedWord, word)),
  );
}

/** Returns whether `address` names a locality that is not the place's, as "Den Ham" is not "Den Dolder". */
function hasOtherLocality(address: string, { label }: Place): boolean {
  const { streetWords, localityWords } = listAddressWords(label);
  const typedWords = listAddressWords(address).localityWords.filter((word) => !streetWords.includes(word));
  const [postcodeWords, nameWords] = partition(localityWords, hasDigit);
  const typedNameWords = typedWords.filter((word) => !hasDigit(word));
  const hasTypedPostcode = postcodeWords.length > 0 && typedWords.join("").includes(postcodeWords.join(""));
  return !hasTypedPostcode && !isSubset(nameWords, typedNameWords) && !isSubset(typedNameWords, nameWords);
}

/**
 * Returns the building that `address` names among the server's `places`, or undefined when that would be a guess:
 * a street alone, another spelling or locality, several buildings, or one far from `origin` whose locality was not typed.
 */
export function selectExactPlace(address: string, places: readonly Place[], origin?: Coordinates): Place | undefined {
  const typedWords = listWords(address);
  const buildings = places.filter(
    (place) => place.isExact && hasTypedStreet(address, place) && !hasOtherLocality(address, place),
  );
  const inTypedLocality = buildings.filter(({ label }) =>
    listAddressWords(label).localityWords.some((word) => typedWords.includes(word)),
  );
  const near = (inTypedLocality.length > 0 ? inTypedLocality : buildings).filter(
    (place) => !origin || calculateDistanceMeters(origin, place) <= MAX_NEAR_DISTANCE_METERS,
  );
  const [best, ...others] = near.length > 0 ? near : inTypedLocality;
  return best && others.every((other) => calculateDistanceMeters(best, other) <= MAX_PRECISE_ACCURACY_METERS)
    ? best
    : undefined;
}
