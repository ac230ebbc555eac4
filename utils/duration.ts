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

/** Formats non-negative `elapsedMs` as `h:mm:ss`. */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.floor((elapsedMs % MS_PER_MINUTE) / MS_PER_SECOND);
  return `${formatDuration(Math.floor(elapsedMs / MS_PER_MINUTE))}:${padTwoDigits(seconds)}`;
}
