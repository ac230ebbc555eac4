// Removes the parts of a typed address that the data does not have: units, states and countries.
import { uniq } from "es-toolkit/array/uniq";

const UNIT_DESIGNATORS = [
  ...["apartment", "apt", "flat", "unit", "suite", "ste", "room", "rm", "floor", "lot", "bldg"],
  ...["apartamento", "apto", "departamento", "depto", "dpto", "piso", "puerta", "andar"],
  ...["appartement", "appt", "app", "étage", "etage", "interno", "int", "scala", "wohnung", "whg"],
].join("|");
/** "5", "12B", "B", "B12" or "3-2". */
const UNIT_ID = String.raw`(?:\p{L}?-?\d{1,5}(?:-\d{1,4}|-?\p{L})?|\p{L})(?![\p{L}\d])`;
const ONE_UNIT = String.raw`(?:(?<!\p{L})(?:${UNIT_DESIGNATORS})(?!\p{L})\.? ?#?|#) ?${UNIT_ID}`;
const UNIT_PATTERN = new RegExp(`${ONE_UNIT}(?:,? ${ONE_UNIT})?`, "iu");

/** The code of a state or province, such as "MD" or "NSW", before a postcode or after the locality. "Rye" alone is none. */
const STATE_CODE_PATTERN =
  /(?<=,.*) \p{L}{2,3}(?=,? \p{L}?\d)|(?<=,.*\S) \p{L}{2,3}$|(?<=(?: \S+){3}) \p{L}{2}(?= \d{5}|$)/u;
/** The "-1234" of the ZIP+4 code "21133-1234". */
const ZIP_EXTENSION_PATTERN = /(?<=\b\d{5})-\d{4}\b/;
const TRAILING_POSTCODE_PATTERN = /(?<=,.*)\b\d{4,6}$/;

export interface Unit {
  /** As typed, such as "Apt 5" or "#5". */
  text: string;
  isLeading: boolean;
}

/** Returns undefined when `text` names no unit. */
export function extractUnit(text: string): { unit: Unit; remainingText: string } | undefined {
  const spacedText = text.replace(/\s+/g, " ").trim();
  const match = UNIT_PATTERN.exec(spacedText);
  if (!match) return undefined;
  const remainingText = spacedText
    .replace(UNIT_PATTERN, "")
    .replace(/^[\s,]+/, "")
    .replace(/,\s*,/, ",");
  return { unit: { text: match[0], isLeading: match.index === 0 }, remainingText };
}

/** Returns `text`, and then the shorter forms to try when it matches nothing. Each keeps the locality or postcode. */
export function listQueryVariants(text: string): string[] {
  const baseText = text.replace(ZIP_EXTENSION_PATTERN, "").trim();
  const [streetLine = "", locality = ""] = baseText.split(",");
  const postcode = TRAILING_POSTCODE_PATTERN.exec(baseText)?.[0];
  const twoPartText = locality ? `${streetLine},${locality}` : baseText;
  return uniq([
    text.trim(),
    baseText.replace(STATE_CODE_PATTERN, ""),
    twoPartText,
    twoPartText.replace(STATE_CODE_PATTERN, ""),
    ...(postcode ? [`${streetLine}, ${postcode}`] : []),
  ]);
}
