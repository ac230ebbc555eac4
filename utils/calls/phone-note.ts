import { isPossiblePhoneNumber, isSupportedCountry, parseIncompletePhoneNumber } from "libphonenumber-js/min";

const DIGIT = String.raw`[\d\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]`;
/** A time or a range of times, such as "18:00", "6-8pm", "18-20h" or "18.00-20.00 Uhr", or a date with its year. */
const TIME_OR_DATE_PATTERN =
  /(?<![\d.-])(?:(?:\d\d?(?:\.\d\d)?\s?[-–]\s?)?(?:2[0-4]|[01]?\d)(?::\d\d|(?:\.\d\d)?\s?uhr\b|\s?h(?:\d\d|rs?)?\b|\s?[ap]\.?m\b)|\d{4}-\d\d-\d\d|\d\d?([./-])\d\d?\1\d{4}(?![./-]?\d))/gi;
/** Groups of digits, joined by punctuation or by a space within the line. An area code is "(202)" or "030 / ". */
const DIGIT_RUN_PATTERN = new RegExp(
  String.raw`\+?(?:\(${DIGIT}+\)|0\d{2,4} / (?=\d)|${DIGIT}+)(?:(?:[./\u2010-\u2015-]|[^\S\n])?(?:\(${DIGIT}+\)|${DIGIT}))*`,
  "g",
);
/** A local number has no area code, so the library does not know its length. */
const MIN_DIGIT_COUNT = 7;
/** The limit of ITU-T E.164. */
const MAX_DIGIT_COUNT = 15;

interface PhoneNotePart {
  text: string;
  /** The digits to dial, after any plus sign, when `text` is a phone number. */
  phoneNumber?: string;
}

function toPhoneNumber(text: string): string {
  return parseIncompletePhoneNumber(text.startsWith("+") ? text.replace("(0)", "") : text);
}

function countDigits(text: string): number {
  return toPhoneNumber(text).replace("+", "").length;
}

/**
 * Returns the number at the start of `digitRun`. It ends, at the latest, with the first word that is long enough to be
 * a number, and sooner where that makes it a possible number in `regionCode`.
 */
function findLeadingNumber(digitRun: string, regionCode: string): string {
  const region = isSupportedCountry(regionCode) ? regionCode : undefined;
  const words: string[] = digitRun.match(/\s?\S+/g) ?? [];
  const wordCount = words.findIndex((word) => countDigits(word) >= MIN_DIGIT_COUNT) + 1 || words.length;
  const prefixes = Array.from({ length: wordCount }, (_, index) => words.slice(0, wordCount - index).join(""));
  return prefixes.find((prefix) => isPossiblePhoneNumber(toPhoneNumber(prefix), region)) ?? prefixes[0] ?? digitRun;
}

/** Splits `phoneNote` into phone numbers and other text. The parts concatenate to `phoneNote`. */
export function splitPhoneNote(phoneNote: string, regionCode = ""): PhoneNotePart[] {
  const maskedNote = phoneNote.replace(TIME_OR_DATE_PATTERN, (text) => "x".repeat(text.length));
  const pattern = new RegExp(DIGIT_RUN_PATTERN);
  const parts: PhoneNotePart[] = [];
  let endIndex = 0;
  for (let match = pattern.exec(maskedNote); match; match = pattern.exec(maskedNote)) {
    const text = findLeadingNumber(match[0], regionCode);
    pattern.lastIndex = match.index + text.length;
    if (countDigits(text) < MIN_DIGIT_COUNT || countDigits(text) > MAX_DIGIT_COUNT) continue;
    parts.push({ text: phoneNote.slice(endIndex, match.index) }, { text, phoneNumber: toPhoneNumber(text) });
    endIndex = pattern.lastIndex;
  }
  return [...parts, { text: phoneNote.slice(endIndex) }].filter(({ text }) => text !== "");
}
