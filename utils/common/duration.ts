import { MS_PER_MINUTE, MS_PER_SECOND } from "@/constants/time";
import { MINUTES_PER_HOUR } from "@/schemas/limits";

import { normalizeTypedNumber } from "./typed-number";

export function splitMinutes(totalMinutes: number): { hours: number; minutes: number } {
  return { hours: Math.floor(totalMinutes / MINUTES_PER_HOUR), minutes: totalMinutes % MINUTES_PER_HOUR };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Formats non-negative `totalMinutes` as `h:mm`. */
export function formatDuration(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  return `${hours}:${padTwoDigits(minutes)}`;
}

const HOURS_AND_MINUTES_PATTERNS = [
  /^(\d*):([0-5]\d)$/,
  /^(\d+)\s*(?:h|std\.?)\s*([0-5]?\d)\s*(?:m|min\.?)?$/i,
  /^()(\d+)\s*(?:m|min\.?)$/i,
];
const DECIMAL_HOURS_PATTERN = /^(\d+[.,]?|\d*[.,]\d+)\s*(?:h|std\.?)?$/i;

/**
 * Parses typed hours as a number of minutes: "12", "12.5", "12,5", "12:30", "12h", "12h30", "12 Std." or "45 min", in
 * the digits of any keyboard. Returns undefined for any other text.
 */
export function parseDuration(typedText: string): number | undefined {
  const text = normalizeTypedNumber(typedText);
  for (const pattern of HOURS_AND_MINUTES_PATTERNS) {
    const [match, hours, minutes] = pattern.exec(text) ?? [];
    if (match) return Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  }
  const [, decimalHours] = DECIMAL_HOURS_PATTERN.exec(text) ?? [];
  return decimalHours ? Math.round(Number(decimalHours.replace(",", ".")) * MINUTES_PER_HOUR) : undefined;
}

/** Formats non-negative `elapsedMs` as `h:mm:ss`. */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.floor((elapsedMs % MS_PER_MINUTE) / MS_PER_SECOND);
  return `${formatDuration(Math.floor(elapsedMs / MS_PER_MINUTE))}:${padTwoDigits(seconds)}`;
}
