/** The code point of the digit 0 in Arabic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width text. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];

const ASCII_EQUIVALENTS = new Map([
  ...ZERO_CODE_POINTS.flatMap((zero) =>
    Array.from({ length: 10 }, (_, digit): [string, string] => [String.fromCodePoint(zero + digit), String(digit)]),
  ),
  ...Object.entries({ "٫": ".", "．": ".", "，": ",", "：": ":", "−": "-", "－": "-" }),
  // Text copied from a right-to-left context carries these direction marks.
  ...Object.entries({ "\u200e": "", "\u200f": "", "\u061c": "" }),
]);

/** Returns `text`, trimmed, with the digits and separators of other keyboards replaced by their ASCII forms. */
export function normalizeTypedNumber(text: string): string {
  return Array.from(text, (character) => ASCII_EQUIVALENTS.get(character) ?? character)
    .join("")
    .trim();
}
