import { MS_PER_MINUTE, MS_PER_SECOND } from "@/constants/time";
import { MINUTES_PER_HOUR } from "@/schemas/limits";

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

/** Parses "12", "12:30", "12.5" or "12,5" as a number of minutes. Returns undefined for any other `text`. */
export function parseDuration(text: string): number | undefined {
  const clockMatch = /^(\d*):([0-5]\d)$/.exec(text);
  if (clockMatch) return Number(clockMatch[1]) * MINUTES_PER_HOUR + Number(clockMatch[2]);
  if (/^(\d+[.,]?|\d*[.,]\d+)$/.test(text)) return Math.round(Number(text.replace(",", ".")) * MINUTES_PER_HOUR);
  return undefined;
}

/** Formats non-negative `elapsedMs` as `h:mm:ss`. */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.floor((elapsedMs % MS_PER_MINUTE) / MS_PER_SECOND);
  return `${formatDuration(Math.floor(elapsedMs / MS_PER_MINUTE))}:${padTwoDigits(seconds)}`;
}
