import type { Records } from "@/schemas/records";
import {
  MAX_DOORS_PER_STREET,
  MAX_DOORS_PER_TERRITORY,
  type Door,
  type Street,
  type Territory,
} from "@/schemas/territory";
import type { TaskOptions } from "@/types/task";
import { listRetainedCalls } from "@/utils/records/call-records";
import { listGroup, listRecords } from "@/utils/records/collections";
import { getLabelKey } from "@/utils/territories/door-labels";

import type { ImportedStreet, ImportedTerritory, ImportProblem } from "./import-batch";
import { getCallKey, getMatchKey } from "./match-keys";
import { forEachInSlices } from "./slices";

export interface PlannedTerritories {
  territories: Territory[];
  streets: Street[];
  doors: Door[];
  problems: ImportProblem[];
  rejectedDoorCount: number;
}

export function getStreetKey({ kind, name, locality = "" }: ImportedStreet["street"]): string {
  return [kind, getLabelKey(name), getMatchKey(locality)].join("\n");
}

/** Returns the territories, streets and doors that `records` lack, matched by name. A stored door stays as it is. */
export async function planTerritories(
  records: Records,
  importedTerritories: readonly ImportedTerritory[],
  generateId: () => string,
  options: TaskOptions,
): Promise<PlannedTerritories> {
  const planned: PlannedTerritories = { territories: [], streets: [], doors: [], problems: [], rejectedDoorCount: 0 };
  if (importedTerritories.length === 0) return planned;
  const territoryIdsByKey = new Map(listRecords(records.territories).map(({ id, name }) => [getLabelKey(name), id]));
  const callIdsByKey = new Map(
    listRetainedCalls(records).map(({ id, name, address }) => [getCallKey({ name, address }), id]),
  );

  /** Returns the number of doors added, which is at most `maxDoorCount`. */
  function addStreet(territoryId: string, { street, doors }: ImportedStreet, maxDoorCount: number): number {
    const streetKey = getStreetKey(street);
    const storedStreet = listGroup(records, "streets", territoryId).find((other) => getStreetKey(other) === streetKey);
    const streetId = storedStreet?.id ?? generateId();
    const storedDoors = listGroup(records, "doors", territoryId).filter((door) => door.streetId === streetId);
    const storedLabelKeys = new Set(storedDoors.map(({ label }) => getLabelKey(label)));
    const newDoors = doors.filter(({ label }) => !storedLabelKeys.has(getLabelKey(label)));
    if (newDoors.length > Math.min(maxDoorCount, MAX_DOORS_PER_STREET - storedDoors.length)) {
      planned.problems.push({ cause: "doorLimit", source: street.name });
      planned.rejectedDoorCount += newDoors.length;
      return 0;
    }

    if (!storedStreet) planned.streets.push({ ...street, id: streetId, territoryId });
    for (const { call, ...door } of newDoors) {
      const callId = call && callIdsByKey.get(getCallKey(call));
      planned.doors.push({ ...door, id: generateId(), territoryId, streetId, callId });
    }
    return newDoors.length;
  }

  await forEachInSlices(importedTerritories, options, ({ territory, streets }) => {
    const storedId = territoryIdsByKey.get(getLabelKey(territory.name));
    const id = storedId ?? generateId();
    if (!storedId) planned.territories.push({ ...territory, id });
    let doorCount = listGroup(records, "doors", id).length;
    for (const street of streets) doorCount += addStreet(id, street, MAX_DOORS_PER_TERRITORY - doorCount);
  });
  return planned;
}
