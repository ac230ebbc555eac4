import type { LocalTime } from "@/schemas/primitives";
import type { DayPart } from "@/schemas/visit";

const AFTERNOON_START = "12:00";
const EVENING_START = "17:00";

export function getDayPart(time: LocalTime): DayPart {
  if (time < AFTERNOON_START) return "morning";
  return time < EVENING_START ? "afternoon" : "evening";
}
