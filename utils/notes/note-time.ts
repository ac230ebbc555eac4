import type { LocalDate, LocalTime } from "@/schemas/primitives";
import { toLocalDate, toLocalTime } from "@/utils/common/local-date";

const DEFAULT_TIME = "10:00";
const LAST_TIME = "23:59";
const FULL_HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, "0")}:00`);
const PROPOSED_TIMES = [...FULL_HOURS, "23:30", "23:45"];

/** Returns the first time to show for a note on `date`. Today it is the next full hour, or a later time before midnight. */
export function proposeNoteTime(date: LocalDate, now: Date): LocalTime {
  if (date !== toLocalDate(now)) return DEFAULT_TIME;
  const currentTime = toLocalTime(now);
  return PROPOSED_TIMES.find((time) => time > currentTime) ?? LAST_TIME;
}
