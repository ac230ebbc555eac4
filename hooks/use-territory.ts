import type { Street, Territory } from "@/schemas/territory";
import { listGroup } from "@/utils/records/collections";
import { addDoorStatuses, type StatusedDoor } from "@/utils/territories/door-status";

import { useRecords } from "./use-records";

export interface TerritoryView {
  territory: Territory;
  streets: readonly Street[];
  doors: readonly StatusedDoor[];
}

/** Returns undefined once the territory is deleted. */
export function useTerritory(territoryId: string): TerritoryView | undefined {
  const territory = useRecords((records) => listGroup(records, "territories", territoryId)[0]);
  const streets = useRecords((records) => listGroup(records, "streets", territoryId));
  const doors = useRecords((records) => listGroup(records, "doors", territoryId));
  const calls = useRecords((records) => records.calls);
  return territory && { territory, streets, doors: addDoorStatuses(doors, calls) };
}
