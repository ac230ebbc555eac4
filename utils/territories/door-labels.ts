import { range } from "es-toolkit/math/range";

import { normalizeSearchText } from "@/utils/common/search-text";
import { padNumbers, sortByKey } from "@/utils/common/sort-by-key";

export const SIDES = ["all", "odd", "even"] as const;
export type Side = (typeof SIDES)[number];

/** Returns a key that is equal for labels that differ only in case, accents and punctuation: "11A", "11 a", "11-A". */
export function getLabelKey(label: string): string {
  return (normalizeSearchText(label).match(/\d+|[^\d\s\-/.,#]+/g) ?? [label]).join(" ");
}

/** Sorts by `getLabel`, with numbers in numeric order: 9, 11, 11A, green gate. */
export function sortByLabel<Item>(items: readonly Item[], getLabel: (item: Item) => string): Item[] {
  return sortByKey(items, (item) => padNumbers(getLabelKey(getLabel(item))));
}

/** Returns the number with which `label` starts. */
export function getHouseNumber(label: string): number | undefined {
  const digits = /^\d+/.exec(label)?.[0];
  return digits === undefined ? undefined : Number(digits);
}

/** Returns undefined for a label without a number. */
export function getLabelSide(label: string): Exclude<Side, "all"> | undefined {
  const houseNumber = getHouseNumber(label);
  if (houseNumber === undefined) return undefined;
  return houseNumber % 2 === 1 ? "odd" : "even";
}

export function isOnSide(label: string, side: Side): boolean {
  return side === "all" || getLabelSide(label) === side;
}

/** Lists the numbers on `side` between the inclusive bounds, which may be in either order. */
export function listRangeLabels(firstNumber: number, lastNumber: number, side: Side): string[] {
  return range(Math.min(firstNumber, lastNumber), Math.max(firstNumber, lastNumber) + 1)
    .map(String)
    .filter((label) => isOnSide(label, side));
}

/** Splits typed text at commas, semicolons and line breaks. */
export function splitLabels(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((label) => label.trim())
    .filter((label) => label !== "");
}

/** Parses flats such as "A-D", "1-12" or "left, right". */
export function parseFlats(text: string): string[] {
  return splitLabels(text).flatMap((part) => {
    const [, firstNumber, lastNumber] = /^(\d{1,4})\s*[-–—]\s*(\d{1,4})$/.exec(part) ?? [];
    if (firstNumber && lastNumber) return listRangeLabels(Number(firstNumber), Number(lastNumber), "all");
    const [, firstLetter, lastLetter] = /^([A-Z])\s*[-–—]\s*([A-Z])$/.exec(part.toUpperCase()) ?? [];
    if (!firstLetter || !lastLetter) return [part];
    const codes = listRangeLabels(firstLetter.charCodeAt(0), lastLetter.charCodeAt(0), "all");
    return codes.map((code) => String.fromCharCode(Number(code)));
  });
}

/** Returns "2B", "203" or "2 left". */
export function formatFlatLabel(floor: string, flat: string): string {
  if (/^\d+$/.test(flat)) return floor + flat.padStart(2, "0");
  return flat.length === 1 ? floor + flat.toUpperCase() : `${floor} ${flat}`;
}
