const DIGIT_SEQUENCE_PATTERN = /(\+?\(?\d(?:[ .\-/()]{0,2}\d)+(?![\d:]))/;
const DATE_PATTERN = /^(\d{4}-\d\d-\d\d|\d\d?([./-])\d\d?\2\d{4})$/;
const MIN_DIGIT_COUNT = 7;
/** The limit of ITU-T E.164. */
const MAX_DIGIT_COUNT = 15;

export interface PhoneNotePart {
  text: string;
  /** A `tel:` URL, when `text` is a phone number. */
  dialUrl?: string;
}

function getDialUrl(digitSequence: string): string | undefined {
  const digits = digitSequence.replace(/\D/g, "");
  if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT || DATE_PATTERN.test(digitSequence))
    return undefined;
  return `tel:${digitSequence.startsWith("+") ? "+" : ""}${digits}`;
}

/** Splits `phoneNote` into phone numbers and other text. The parts concatenate to `phoneNote`. */
export function splitPhoneNote(phoneNote: string): PhoneNotePart[] {
  // `split` puts the captured sequences at the odd indexes.
  return phoneNote
    .split(DIGIT_SEQUENCE_PATTERN)
    .map((text, index) => ({ text, dialUrl: index % 2 === 1 ? getDialUrl(text) : undefined }))
    .filter(({ text }) => text !== "");
}
