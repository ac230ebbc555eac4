import type { House } from "@/schemas/places-api";
import {
  MAX_DOORS_PER_TERRITORY,
  type AttemptOutcome,
  type Door,
  type DoorKey,
  type Street,
  type Territory,
} from "@/schemas/territory";
import type { Failure, Success, Undo, WriteFailure } from "@/types/result";
import { toLocalDate } from "@/utils/common/local-date";
import { upsertById } from "@/utils/common/upsert-by-id";
import { NOT_FOUND } from "@/utils/records/call-records";
import { addAttempt, createAttempt } from "@/utils/territories/door-attempts";
import { addHousePositions, excludeExistingDoors, type NewDoor } from "@/utils/territories/street-form";
import {
  getTerritoryRecords,
  NO_TERRITORY_RECORDS,
  putTerritoryRecords,
  revertTerritoryChange,
  updateById,
  type TerritoryRecords,
} from "@/utils/territories/territory-records";

import type { ServiceContext } from "./service-context";

type TerritoryFailure = typeof NOT_FOUND | Failure<"territoryLimit">;
export type TerritoryResult = Success<{ undo: Undo }> | TerritoryFailure | WriteFailure;

/** Commits the lists that `getChanges` returns. It returns undefined when the record to change no longer exists. */
async function changeTerritory(
  context: ServiceContext,
  territoryId: string,
  getChanges: (current: TerritoryRecords) => Partial<TerritoryRecords> | undefined,
): Promise<TerritoryResult> {
  const result = await context.recordStore.commitChange((records) => {
    const before = getTerritoryRecords(records, territoryId);
    const changes = getChanges(before);
    if (!changes) return NOT_FOUND;
    const after = { ...before, ...changes };
    if (after.doors.length > Math.max(MAX_DOORS_PER_TERRITORY, before.doors.length)) {
      return { ok: false, reason: "territoryLimit" } as const;
    }
    return { ok: true, before, after, records: putTerritoryRecords(records, territoryId, changes) } as const;
  });
  if (!result.ok) return result;
  const undo: Undo = () =>
    changeTerritory(context, territoryId, (current) => revertTerritoryChange(current, result.before, result.after));
  return { ok: true, undo };
}

/** Adds `territory`, or changes the fields that it has. */
export function saveTerritory(context: ServiceContext, territory: Territory): Promise<TerritoryResult> {
  return changeTerritory(context, territory.id, ({ territories }) => ({
    territories: [{ ...territories[0], ...territory }],
  }));
}

export function deleteTerritory(context: ServiceContext, territoryId: string): Promise<TerritoryResult> {
  return changeTerritory(context, territoryId, () => NO_TERRITORY_RECORDS);
}

/** Erases the attempts, notes and return-by date. The doors, their do-not-calls and their links to calls stay. */
export function finishTerritory(context: ServiceContext, territoryId: string): Promise<TerritoryResult> {
  const lastFinishedDate = toLocalDate(context.adapters.clock.getNow());
  return changeTerritory(context, territoryId, ({ territories, streets, doors }) => ({
    territories: territories.map(({ returnBy, ...territory }) => ({ ...territory, lastFinishedDate })),
    streets: streets.map(({ walk, ...street }) => street),
    doors: doors.map(({ note, ...door }) => ({ ...door, attempts: [] })),
  }));
}

/** Adds or replaces `street`, and adds those of `newDoors` that it lacks. Its doors take their positions from `houses`. */
export function saveStreet(
  context: ServiceContext,
  street: Street,
  newDoors: readonly NewDoor[],
  houses: readonly House[] = [],
): Promise<TerritoryResult> {
  const { id: streetId, territoryId } = street;
  return changeTerritory(context, territoryId, ({ territories, streets, doors }) => {
    if (territories.length === 0) return undefined;
    const streetDoors = doors.filter((door) => door.streetId === streetId);
    const addedDoors = excludeExistingDoors(newDoors, streetDoors).map((door): Door => ({
      id: context.adapters.generateId(),
      territoryId,
      streetId,
      ...door,
      attempts: [],
    }));
    return {
      streets: upsertById(streets, street),
      doors: addHousePositions([...doors, ...addedDoors], streetId, houses),
    };
  });
}

export function deleteStreet(context: ServiceContext, { id, territoryId }: Street): Promise<TerritoryResult> {
  return changeTerritory(context, territoryId, ({ streets, doors }) => ({
    streets: streets.filter((street) => street.id !== id),
    doors: doors.filter(({ streetId }) => streetId !== id),
  }));
}

export function recordAttempt(
  context: ServiceContext,
  key: DoorKey,
  outcome: AttemptOutcome,
): Promise<TerritoryResult> {
  const attempt = createAttempt(outcome, context.adapters.clock.getNow());
  return changeTerritory(context, key.territoryId, (current) => addAttempt(current, key.id, attempt));
}

/** A do-not-call is often copied from a list before the user is at its door, so it does not move the walk. */
export function markDoNotCall(context: ServiceContext, key: DoorKey): Promise<TerritoryResult> {
  return updateDoor(context, key, { doNotCallDate: toLocalDate(context.adapters.clock.getNow()) });
}

/** Corrects a door without moving its street's walk. */
export function updateDoor(
  context: ServiceContext,
  key: DoorKey,
  changes: Partial<Pick<Door, "label" | "note" | "attempts" | "doNotCallDate">>,
): Promise<TerritoryResult> {
  return changeTerritory(context, key.territoryId, ({ doors }) => ({
    doors: updateById<Door>(doors, key.id, changes),
  }));
}

export function deleteDoor(context: ServiceContext, key: DoorKey): Promise<TerritoryResult> {
  return changeTerritory(context, key.territoryId, ({ doors }) => ({ doors: doors.filter(({ id }) => id !== key.id) }));
}
