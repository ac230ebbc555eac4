import { groupBy } from "es-toolkit/array/groupBy";
import { maxBy } from "es-toolkit/array/maxBy";
import { memoize } from "es-toolkit/function/memoize";

import { normalizeSearchText } from "@/utils/common/search-text";

/** A name counts as a typo only of a name that is at least this many times as frequent. */
const MIN_TYPO_FREQUENCY_RATIO = 10;

/** Ignores case, accents, hyphens and a suffix such as ", BC". */
function getComparisonKey(name: string): string {
  return normalizeSearchText(name).replace(/,.*/, "").replaceAll("-", " ").trim();
}

/** Returns `key` and every string that results from deleting one of its characters. */
function listDeletionVariants(key: string): string[] {
  return Array.from({ length: key.length + 1 }, (_, index) => key.slice(0, index) + key.slice(index + 1));
}

/** Keys that differ by one inserted, replaced or moved character have a deletion variant in common. */
function isSimilarKey(left: string, right: string): boolean {
  const rightVariants = listDeletionVariants(right);
  return listDeletionVariants(left).some((variant) => rightVariants.includes(variant));
}

/** The prefix keeps a name such as "constructor" apart from the properties of an object. */
function groupNames(names: string[], getKey: (name: string) => string): string[][] {
  return Object.values(groupBy(names, (name) => `key:${getKey(name)}`));
}

/** Returns "" when `names` is empty. */
export function findMostFrequentName(names: string[]): string {
  return maxBy(groupNames(names, String), ({ length }) => length)?.[0] ?? "";
}

/**
 * Maps each of `taggedNames`, which has one `addr:city` value per house, to its most frequent spelling.
 * A name in `settlementNames` is never treated as a typo.
 */
export function mapLocalitySpellings(taggedNames: string[], settlementNames: string[]): Map<string, string> {
  const settlementKeys = new Set(settlementNames.map(getComparisonKey));
  const groups = groupNames(taggedNames, memoize(getComparisonKey))
    .map((names) => ({ key: getComparisonKey(names[0] ?? ""), names, spelling: findMostFrequentName(names) }))
    .sort((left, right) => right.names.length - left.names.length);

  const spellingsByName = new Map<string, string>();
  for (const { key, names, spelling } of groups) {
    const minNameCount = MIN_TYPO_FREQUENCY_RATIO * names.length;
    const intendedGroup = settlementKeys.has(key)
      ? undefined
      : groups.find((other) => other.names.length >= minNameCount && isSimilarKey(key, other.key));
    for (const name of names) spellingsByName.set(name, intendedGroup?.spelling ?? spelling);
  }
  return spellingsByName;
}
