import type { Records } from "@/schemas/records";
import type { AttemptOutcome, Door, DoorKey } from "@/schemas/territory";
import { toLocalDate, toLocalTime } from "@/utils/common/local-date";

import { advanceWalk } from "./door-walk";
import { getTerritoryRecords, putTerritoryRecords, updateById, type TerritoryRecords } from "./territory-records";

/** Changes the door `doorId` and continues its street's walk from there. Returns undefined when it does not exist. */
export function markDoor(
  { streets, doors }: TerritoryRecords,
  doorId: string,
  getChanges: (door: Door) => Partial<Door>,
): Partial<TerritoryRecords> | undefined {
  const door = doors.find(({ id }) => id === doorId);
  const street = streets.find(({ id }) => id === door?.streetId);
  if (!door || !street) return undefined;
  const streetDoors = doors.filter(({ streetId }) => streetId === street.id);
  return {
    streets: updateById(streets, street.id, { walk: advanceWalk(street, streetDoors, doorId) }),
    doors: updateById(doors, doorId, getChanges(door)),
  };
}

export function appendAttempt({ attempts }: Door, outcome: AttemptOutcome, now: Date): Pick<Door, "attempts"> {
  return { attempts: [...attempts, { date: toLocalDate(now), time: toLocalTime(now), outcome }] };
}

/** Records that the user spoke at the door `key`, and makes it open `callId`. A missing door changes nothing. */
export function linkDoorToCall(records: Records, key: DoorKey, callId: string, now: Date): Records {
  const changes = markDoor(getTerritoryRecords(records, key.territoryId), key.id, (door) => ({
    ...appendAttempt(door, "spoke", now),
    callId,
  }));
  return putTerritoryRecords(records, key.territoryId, changes ?? {});
}
