/** Santiago skips midnight when daylight saving time starts; Auckland is up to 13 hours ahead of UTC. */
export const TIME_ZONES = ["UTC", "America/Santiago", "Pacific/Auckland"];

/** Sets the process's time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  globalThis.setTimeZone(timeZone);
}
