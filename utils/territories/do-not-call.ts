import type { Call } from "@/schemas/call";
import type { Records } from "@/schemas/records";
import type { Door, Street } from "@/schemas/territory";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";
import { normalizeSearchText } from "@/utils/common/search-text";
import { listGroup, listRecords } from "@/utils/records/collections";

export type CallLocation = Pick<Call, "address" | "lat" | "lng">;

const listDoNotCallDoors = memoizeByReference((doors: Records["doors"]) =>
  listRecords(doors).filter(({ doNotCallDate }) => doNotCallDate !== undefined),
);

/** Splits `text` into words and commas. A number keeps its letter, so "11A" and "11 a" both give "11a". */
function splitWords(text: string): string[] {
  const joinedText = normalizeSearchText(text).replace(/(\d)[ -]([a-z])(?=$|[ ,])/g, "$1$2");
  return joinedText.match(/,|[^\s,.#/-]+/g) ?? [];
}

/** Returns true when the letters of `shortWord` occur in `word` in order, from its first: "rd" for "road". */
function isAbbreviation(shortWord: string, word: string): boolean {
  if (!/^[a-z]+$/.test(shortWord)) return false;
  return new RegExp(`^${[...shortWord].join(".*")}`).test(word);
}

function isSameWord(left: string, right: string): boolean {
  return left === right || isAbbreviation(left, right) || isAbbreviation(right, left);
}

function hasWordsAt(words: readonly string[], expectedWords: readonly string[], startIndex: number): boolean {
  return expectedWords.every((word, index) => words[startIndex + index] === word);
}

function isDoorAddress(address: string, street: Street, door: Door): boolean {
  const words = splitWords(address);
  const streetWords = splitWords(street.name);
  const labelWords = splitWords(door.label);
  const startIndex = words.findIndex((_word, index) =>
    streetWords.every((streetWord, offset) => isSameWord(streetWord, words[index + offset] ?? "")),
  );
  if (startIndex === -1) return false;
  const endIndex = startIndex + streetWords.length;
  if (street.kind === "street") {
    // A comma may separate the label from the street, as in "Calle Mayor, 7".
    const wordsBefore = words.slice(0, words[startIndex - 1] === "," ? startIndex - 1 : startIndex);
    if (/^\d/.test(wordsBefore.at(-1) ?? "") && /^\d/.test(door.label)) {
      return hasWordsAt(wordsBefore, labelWords, wordsBefore.length - labelWords.length);
    }
    return hasWordsAt(words, labelWords, words[endIndex] === "," ? endIndex + 1 : endIndex);
  }
  const otherWords = [...words.slice(0, startIndex), ...words.slice(endIndex)];
  return otherWords.some((_word, index) => hasWordsAt(otherWords, labelWords, index));
}

/** Returns the do-not-call door that has the address of `location`, or the house with exactly its position. */
export function findDoNotCallDoor(
  records: Pick<Records, "streets" | "doors">,
  { address, lat, lng }: CallLocation,
): Door | undefined {
  return listDoNotCallDoors(records.doors).find((door) => {
    if (door.lat !== undefined && door.lat === lat && door.lng === lng) return true;
    const street = listGroup(records, "streets", door.territoryId).find(({ id }) => id === door.streetId);
    return street !== undefined && isDoorAddress(address, street, door);
  });
}
