import type { Street } from "@/schemas/territory";

import { isNotAtHome, type StatusedDoor } from "./door-status";
import { listStreetDoors, type StreetDoor } from "./door-walk";
import { getTimeSimilarity, SIMILARITY, type WallClockTime } from "./time-of-week";

export interface NotAtHomeDoor extends StreetDoor {
  id: string;
  similarity: number;
}

/** Returns the doors that need another attempt, first those not yet tried at a time of the week like `now`. */
export function listNotAtHomeDoors(
  streets: readonly Street[],
  doors: readonly StatusedDoor[],
  now: WallClockTime,
): NotAtHomeDoor[] {
  return listStreetDoors(streets, doors.filter(isNotAtHome))
    .map((item) => ({ ...item, id: item.door.id, similarity: getTimeSimilarity(item.door, now) }))
    .sort((left, right) => left.similarity - right.similarity);
}

/** Returns true for a not-at-home that was not already tried in this part of today. */
export function isWorthRetrying(door: StatusedDoor, now: WallClockTime): boolean {
  return isNotAtHome(door) && getTimeSimilarity(door, now) < SIMILARITY.sameDate;
}
