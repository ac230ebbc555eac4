import { normalizeSearchText } from "@/utils/common/search-text";

const UNIT_WORDS =
  "apt|apartment|flat|unit|suite|ste|room|floor|apto|apartamento|depto|dpto|piso|puerta|appt|appartement|int|interno|scala|whg|wohnung|bus";
/** "Apt 5", "Flat B", "#12", "3º B", or the "5/" of "5/3 High Street". */
const UNIT_PATTERN = new RegExp(
  `\\b(?:${UNIT_WORDS})\\.?\\s+#?(?:\\d[\\w-]*|[a-z]\\d*\\b)|#\\s?[\\w-]+|\\b\\d+\\.?[º°ª]\\s?[a-z]?(?=,|$)|^\\w{1,4}/(?=\\d)`,
  "gi",
);
/** What follows the house number in "Mariastraat 43-BS" or "Zuilenstraat 15 E", with the text before it. */
const NUMBER_SUFFIX_PATTERN = /^([^,]*\d)(-\w{1,4}| [a-z])(?=,|$)/i;

/** Separates the flat or other unit from the address of its building. `unit` is empty when there is none. */
export function splitUnit(address: string): { building: string; unit: string } {
  const building = address
    .replace(UNIT_PATTERN, "")
    .split(",")
    .map((part) => part.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join(", ");
  const units = [...(address.match(UNIT_PATTERN) ?? []), NUMBER_SUFFIX_PATTERN.exec(building)?.[2] ?? ""];
  return { building: building.replace(NUMBER_SUFFIX_PATTERN, "$1"), unit: units.join(" ").trim() };
}

export function listWords(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the normalized words of the building's street and number, and those of the locality after them. */
export function listAddressWords(address: string): { streetWords: string[]; localityWords: string[] } {
  const [street = "", ...otherParts] = splitUnit(address).building.split(",");
  return { streetWords: listWords(street), localityWords: listWords(otherParts.join(" ")) };
}

/** Returns whether two addresses differ only in case, punctuation, the unit or an omitted locality. */
export function isSameBuilding(leftAddress: string, rightAddress: string): boolean {
  const [left, right] = [listAddressWords(leftAddress), listAddressWords(rightAddress)];
  const isSubset = (words: string[], others: string[]): boolean => words.every((word) => others.includes(word));
  return (
    left.streetWords.join("") === right.streetWords.join("") &&
    (isSubset(left.localityWords, right.localityWords) || isSubset(right.localityWords, left.localityWords))
  );
}
