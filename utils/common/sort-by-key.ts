import { compareValues } from "@/utils/common/compare-values";

export type SortKey = string | number | undefined;

const PADDED_DIGIT_COUNT = 10;

/** Pads each number in `text` with zeros, so that a string key orders numbers by value: 2, 9, 10. */
export function padNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, "0"));
}

/** A stable ascending sort that calls `getKey` once for each item. An undefined key sorts last. */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => SortKey): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => compareValues(left.key, right.key))
    .map(({ item }) => item);
}
