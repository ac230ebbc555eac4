import { isWeekend } from "date-fns/isWeekend";

import type { Attempt, Door } from "@/schemas/territory";
import { getDayPart } from "@/utils/common/day-part";
import { parseLocalDate } from "@/utils/common/local-date";

export type WallClockTime = Pick<Attempt, "date" | "time">;

/** How closely an attempt resembles the present, in ascending order. */
export const SIMILARITY = { none: 0, sameKindOfDay: 1, sameWeekday: 2, sameDate: 3 } as const;

function getAttemptSimilarity(attempt: WallClockTime, now: WallClockTime): number {
  if (getDayPart(attempt.time) !== getDayPart(now.time)) return SIMILARITY.none;
  if (attempt.date === now.date) return SIMILARITY.sameDate;
  const [attemptDate, nowDate] = [parseLocalDate(attempt.date), parseLocalDate(now.date)];
  if (attemptDate.getDay() === nowDate.getDay()) return SIMILARITY.sameWeekday;
  return isWeekend(attemptDate) === isWeekend(nowDate) ? SIMILARITY.sameKindOfDay : SIMILARITY.none;
}

/** Returns the highest `SIMILARITY` of the attempts at `door`. Only attempts in the same part of the day have any. */
export function getTimeSimilarity({ attempts }: Door, now: WallClockTime): number {
  return Math.max(SIMILARITY.none, ...attempts.map((attempt) => getAttemptSimilarity(attempt, now)));
}
