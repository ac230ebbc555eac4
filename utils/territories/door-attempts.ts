import type { Records } from "@/schemas/records";
import type { Attempt, AttemptOutcome, Door, DoorKey } from "@/schemas/territory";
import { toLocalDate, toLocalTime } from "@/utils/common/local-date";

import { advanceWalk } from "./door-walk";
import { getTerritoryRecords, putTerritoryRecords, updateById, type TerritoryRecords } from "./territory-records";
import { getTimeSimilarity, SIMILARITY } from "./time-of-week";

export function createAttempt(outcome: AttemptOutcome, now: Date): Attempt {
  return { date: toLocalDate(now), time: toLocalTime(now), outcome };
}

/** Adds `attempt` to the door `doorId`, and continues its street's walk from there. Returns undefined without that door. */
export function addAttempt(
  { streets, doors }: TerritoryRecords,
  doorId: string,
  attempt: Attempt,
  otherChanges?: Pick<Door, "callId">,
): Partial<TerritoryRecords> | undefined {
  const door = doors.find(({ id }) => id === doorId);
  const street = streets.find(({ id }) => id === door?.streetId);
  if (!door || !street) return undefined;
  const updatedDoors = updateById(doors, doorId, { ...otherChanges, attempts: [...door.attempts, attempt] });
  // A second attempt in the same part of the day is a correction or a late answer, which does not reverse the walk.
  if (getTimeSimilarity(door, attempt) === SIMILARITY.sameDate) return { doors: updatedDoors };
  const streetDoors = doors.filter(({ streetId }) => streetId === street.id);
  const walk = advanceWalk(street, streetDoors, doorId);
  return { streets: updateById(streets, street.id, { walk }), doors: updatedDoors };
}

/** Records that the user spoke at the door `key`, and makes it open `callId`. A missing door changes nothing. */
export function linkDoorToCall(records: Records, key: DoorKey, callId: string, now: Date): Records {
  const current = getTerritoryRecords(records, key.territoryId);
  const changes = addAttempt(current, key.id, createAttempt("spoke", now), { callId });
  return putTerritoryRecords(records, key.territoryId, changes ?? {});
}
