/** A space continues a number, unless the digits just before it are already long enough to be one. */
const SPACE = String.raw`(?<!(?:\d[./)-]?){7}) `;
const AREA_CODE_START = String.raw`\((?=\d+\))`;
const SEPARATOR = String.raw`(?:[./-]|\)[ -]?|(?:${SPACE})?(?:${AREA_CODE_START})?)`;
/** The last digits must not be those of a time, such as "18:00", "18h" or "6pm". */
const NOT_A_TIME = String.raw`(?!\d|:\d|h| ?[ap]m\b)`;
const DIGIT_SEQUENCE_PATTERN = new RegExp(
  String.raw`(\+?(?:${AREA_CODE_START})?\d(?:${SEPARATOR}\d)+${NOT_A_TIME})`,
  "i",
);
const DATE_PATTERN = /^(\d{4}-\d\d-\d\d|\d\d?([./-])\d\d?\2\d{4})$/;
const MIN_DIGIT_COUNT = 7;
/** The limit of ITU-T E.164. */
const MAX_DIGIT_COUNT = 15;

interface PhoneNotePart {
  text: string;
  /** A `tel:` URL, when `text` is a phone number. */
  dialUrl?: string;
}

function getDialUrl(digitSequence: string): string | undefined {
  const isInternational = digitSequence.startsWith("+");
  const digits = (isInternational ? digitSequence.replace("(0)", "") : digitSequence).replace(/\D/g, "");
  if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT || DATE_PATTERN.test(digitSequence))
    return undefined;
  return `tel:${isInternational ? "+" : ""}${digits}`;
}

/** Splits `phoneNote` into phone numbers and other text. The parts concatenate to `phoneNote`. */
export function splitPhoneNote(phoneNote: string): PhoneNotePart[] {
  // `split` puts the captured sequences at the odd indexes.
  return phoneNote
    .split(DIGIT_SEQUENCE_PATTERN)
    .map((text, index) => ({ text, dialUrl: index % 2 === 1 ? getDialUrl(text) : undefined }))
    .filter(({ text }) => text !== "");
}
