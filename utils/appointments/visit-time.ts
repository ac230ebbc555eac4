import type { LocalDate, LocalTime } from "@/schemas/primitives";
import { toLocalDate } from "@/utils/common/local-date";

const LAST_HOUR = 23;

/** Returns the current hour, at which the person was just found at home, or the next one for a visit today. */
export function proposeVisitTime(date: LocalDate, now: Date): LocalTime {
  const hour = now.getHours() + (date === toLocalDate(now) ? 1 : 0);
  return hour > LAST_HOUR ? "23:59" : `${String(hour).padStart(2, "0")}:00`;
}
