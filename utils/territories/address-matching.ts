import { normalizeSearchText } from "@/utils/common/search-text";

// A normalized address is lower-case words and commas with one space between them: "11 a n main st , apt 2".

/** The spellings of a word, with the one that replaces them first. */
const SYNONYM_LISTS = [
  ["st", "street", "saint", "sint", "sankt"],
  ["av", "ave", "avenue", "avda", "avenida"],
  ["blvd", "bd", "boulevard"],
  ["pl", "place", "plaza", "pza", "plza", "piazza", "praca"],
  ["dr", "drive", "doctor", "dokter", "doktor"],
  ["c", "calle", "carrer"],
  ["r", "rue", "rua"],
  ["rd", "road"],
  ["ln", "lane"],
  ["ct", "court"],
  ["cl", "close"],
  ["cres", "crescent"],
  ["cir", "circle"],
  ["sq", "square"],
  ["terr", "terrace"],
  ["gdns", "gardens"],
  ["hwy", "highway"],
  ["pkwy", "parkway"],
  ["ctra", "carretera"],
  ["gral", "general"],
  ["sta", "santa"],
  ["burg", "burgemeester"],
  ["n", "north"],
  ["s", "south"],
  ["e", "east"],
  ["w", "west"],
  ["ne", "northeast"],
  ["nw", "northwest"],
  ["se", "southeast"],
  ["sw", "southwest"],
] as const;
const CANONICAL_WORDS = new Map<string, string>(
  SYNONYM_LISTS.flatMap(([canonicalWord, ...synonyms]) => synonyms.map((word) => [word, canonicalWord] as const)),
);
/** "Calle de Alcalá" is also written "Calle Alcalá". */
const OPTIONAL_WORDS = new Set(["de", "del", "la", "las", "los", "du", "des", "di", "da", "do", "the"]);

/** Matches "No. ", "Nr " and "nº " before a number. */
const NUMBER_SIGN_PATTERN = /\b(?:n\.?[º°]|n\.|(?:no|nr|num|numero)\.?)\s*(?=\d+[a-z]?\b)/g;
/** Matches the end of "Hauptstraße", "Hauptstr." and "Kerkstraat". */
const COMPOUND_ENDING_PATTERN = /str(?:asse|aat)?\b/g;

const SUFFIX = "(?:[a-z]|bis|ter|hs)";
const DIRECTION = "(?:[ns][ew]?|[ew])";
const HOUSE_NUMBER = `\\d+(?: ${SUFFIX})?`;
const ATTACHED_SUFFIX_PATTERN = new RegExp(`\\b(\\d+)(${SUFFIX})\\b`, "g");
const LEADING_SUFFIX_PATTERN = new RegExp(`^ ${SUFFIX} `);
/** Matches the end of the text before a street when it is a house number: "7 ", "7 n ", or "7 , " but not "apt 7 , ". */
const PRECEDING_NUMBER_PATTERN = new RegExp(` ${HOUSE_NUMBER} (?:${DIRECTION} )?$|(?:^|,) ${HOUSE_NUMBER} , $`);
const NUMBER_FIRST_PATTERN = new RegExp(`^(${HOUSE_NUMBER}) (?:, )?([^,]*[^, ])`);
const NUMBER_LAST_PATTERN = new RegExp(`^([^,]*?) (?:, )?(${HOUSE_NUMBER})(?: ,|$)`);
const TRAILING_DIRECTION_PATTERN = new RegExp(` ${DIRECTION} $`);

export function normalizeAddress(text: string): string {
  const words = normalizeSearchText(text)
    .replace(NUMBER_SIGN_PATTERN, " ")
    .replace(COMPOUND_ENDING_PATTERN, " str")
    .replace(ATTACHED_SUFFIX_PATTERN, "$1 $2")
    .replaceAll("'", "")
    .replaceAll("\n", ",")
    .match(/,|[^\s,.#/()ºª°–-]+/g);
  return (words ?? [])
    .filter((word) => !OPTIONAL_WORDS.has(word))
    .map((word) => CANONICAL_WORDS.get(word) ?? word)
    .join(" ");
}

/** Returns the text before and after the first occurrence of `words`, each with a space at both ends. */
function splitAround(address: string, words: string): [before: string, after: string] | undefined {
  const paddedAddress = ` ${address} `;
  const index = paddedAddress.indexOf(` ${words} `);
  return index === -1 ? undefined : [paddedAddress.slice(0, index + 1), paddedAddress.slice(index + words.length + 1)];
}

/** Returns `address` without the street and the house number, or undefined when it names another house. */
function removeHouse(address: string, streetName: string, houseNumber: string): string | undefined {
  const [before, after] = splitAround(address, streetName) ?? [];
  if (before === undefined || after === undefined) return undefined;
  const number = ` ${houseNumber} `;

  if (PRECEDING_NUMBER_PATTERN.test(before)) {
    // The "n" of "7 n main st" is either the suffix of the number or the direction of the street.
    const readings = [before.replace(/, $/, ""), before.replace(TRAILING_DIRECTION_PATTERN, " ")];
    const reading = readings.find((text) => text.endsWith(number));
    if (reading) return `${reading.slice(0, -number.length)} ,${after}`;
    // A postal code or a flat can precede "Hauptstraße 7".
    if (!/^ \d/.test(after)) return undefined;
  }
  const textAfter = after.replace(/^ ,/, "");
  const remainder = textAfter.slice(number.length - 1);
  return textAfter.startsWith(number) && !LEADING_SUFFIX_PATTERN.test(remainder) ? `${before},${remainder}` : undefined;
}

/** Returns `address` without the building, whose name is an address such as "12 mill rd" or only "rose ct". */
function removeBuilding(address: string, buildingName: string): string | undefined {
  const [, firstNumber, followingStreet] = NUMBER_FIRST_PATTERN.exec(buildingName) ?? [];
  if (firstNumber && followingStreet) return removeHouse(address, followingStreet, firstNumber);
  const [, precedingStreet, lastNumber] = NUMBER_LAST_PATTERN.exec(buildingName) ?? [];
  if (precedingStreet && lastNumber) return removeHouse(address, precedingStreet, lastNumber);
  return splitAround(address, buildingName)?.join(",");
}

function hasLabel(text: string | undefined, label: string): boolean {
  const [, after] = splitAround(text ?? "", label) ?? [];
  return after !== undefined && !LEADING_SUFFIX_PATTERN.test(after);
}

/** All parameters are normalized. `label` is a house number, or a description such as "green gate". */
export function isHouseAddress(address: string, streetName: string, label: string): boolean {
  if (/^\d/.test(label)) return removeHouse(address, streetName, label) !== undefined;
  return hasLabel(splitAround(address, streetName)?.join(","), label);
}

/** All parameters are normalized. */
export function isFlatAddress(address: string, buildingName: string, label: string): boolean {
  return hasLabel(removeBuilding(address, buildingName), label);
}
