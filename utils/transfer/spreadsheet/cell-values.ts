import { MAX_COUNT, MAX_PUBLICATION_TITLE_LENGTH } from "@/schemas/limits";
import type { Placements } from "@/schemas/primitives";
import { PUBLICATION_KINDS } from "@/schemas/publication";
import { parseDuration } from "@/utils/common/duration";
import { normalizeTypedNumber } from "@/utils/common/typed-number";

import { toTitleReference } from "../title-references";
import { findTermValue } from "./terms";

const SECONDS_PER_MINUTE = 60;
const NUMBER_PATTERN = /^[+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?$/i;
const HOUR_UNIT_PATTERN = /(?<=[\d\s])(?:hours?|hrs?|horas?|heures?|or[ae]|stunden?|std)\.?(?![a-z])/i;
const MINUTE_UNIT_PATTERN = /(?<=[\d\s])min(?:s|ut[a-z]+)?\.?$/i;

/** Parses a number with a decimal point or comma. It has no thousands separator. */
export function parseNumber(cell: string): number | undefined {
  const text = NUMBER_PATTERN.test(cell) ? cell : normalizeTypedNumber(cell);
  return NUMBER_PATTERN.test(text) ? Number(text.replace(",", ".")) : undefined;
}

export function parseCount(cell: string): number | undefined {
  const count = parseNumber(cell);
  return count !== undefined && Number.isSafeInteger(count) && count >= 0 ? count : undefined;
}

/** Returns minutes. Beyond `parseDuration`, it takes what spreadsheets write: seconds, exponents and unit words. */
export function parseHours(cell: string): number | undefined {
  const [, hoursAndMinutes, seconds] = /^(\d+:[0-5]\d):([0-5]\d)$/.exec(cell) ?? [];
  const text = hoursAndMinutes ?? parseNumber(cell)?.toString() ?? cell;
  const minutes = parseDuration(text.replace(HOUR_UNIT_PATTERN, "h").replace(MINUTE_UNIT_PATTERN, "min"));
  return minutes === undefined ? undefined : minutes + Math.round(Number(seconds ?? 0) / SECONDS_PER_MINUTE);
}

export function parseBoolean(cell: string): boolean | undefined {
  const value = findTermValue(cell, ["yes", "no"]);
  return value && value === "yes";
}

/** Parses "Book: Title", or a kind alone, as a title reference. */
export function parseTitle(text: string): string | undefined {
  const [, kindText = "", title = ""] = /^([^:]*):?\s*(.*)$/.exec(text) ?? [];
  const kind = findTermValue(kindText, PUBLICATION_KINDS);
  return kind && title.length <= MAX_PUBLICATION_TITLE_LENGTH ? toTitleReference(kind, title) : undefined;
}

/** Parses lines such as "2 × Book: Title" as counts by title reference. */
export function parseTitles(cell: string): Placements | undefined {
  const placements: Placements = {};
  for (const line of cell.split("\n")) {
    const [, countText = "1", titleText = ""] = /^(?:(\d+) ?[×x] )?(.*)$/.exec(line.trim()) ?? [];
    const reference = parseTitle(titleText);
    if (reference === undefined) return undefined;
    const count = (placements[reference] ?? 0) + Number(countText);
    if (count > MAX_COUNT) return undefined;
    if (count > 0) placements[reference] = count;
  }
  return placements;
}
