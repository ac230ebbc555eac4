import type { Records } from "@/schemas/records";
import type { Door, Street, Territory } from "@/schemas/territory";
import { pickChangedFields } from "@/utils/common/changed-fields";
import { listGroup, putGroup } from "@/utils/records/collections";

/** Everything stored for one territory id. `territories` is empty when it does not exist. */
export interface TerritoryRecords {
  territories: readonly Territory[];
  streets: readonly Street[];
  doors: readonly Door[];
}

export const NO_TERRITORY_RECORDS: TerritoryRecords = { territories: [], streets: [], doors: [] };

export function getTerritoryRecords(records: Records, territoryId: string): TerritoryRecords {
  return {
    territories: listGroup(records, "territories", territoryId),
    streets: listGroup(records, "streets", territoryId),
    doors: listGroup(records, "doors", territoryId),
  };
}

/** Stores the lists in `changes`, and keeps the references of the others. */
export function putTerritoryRecords(
  records: Records,
  territoryId: string,
  changes: Partial<TerritoryRecords>,
): Records {
  const { territories, streets, doors } = changes;
  let updated = territories ? putGroup(records, "territories", territoryId, territories) : records;
  updated = streets ? putGroup(updated, "streets", territoryId, streets) : updated;
  return doors ? putGroup(updated, "doors", territoryId, doors) : updated;
}

/** Returns `items` with the fields of `changes` merged into the one that has `id`. */
export function updateById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

function revertItems<Item extends { id: string }>(
  current: readonly Item[],
  before: readonly Item[],
  after: readonly Item[],
): Item[] {
  const indexById = (items: readonly Item[]): Map<string, Item> => new Map(items.map((item) => [item.id, item]));
  const [currentById, beforeById, afterById] = [indexById(current), indexById(before), indexById(after)];
  const keptItems = current.flatMap((item) => {
    const [beforeItem, afterItem] = [beforeById.get(item.id), afterById.get(item.id)];
    if (!afterItem || beforeItem === afterItem) return item;
    return beforeItem ? { ...item, ...pickChangedFields(afterItem, beforeItem) } : [];
  });
  return [...keptItems, ...before.filter(({ id }) => !afterById.has(id) && !currentById.has(id))];
}

/** Returns `current` without the change from `before` to `after`. Other changes stay, unless their parent is gone. */
export function revertTerritoryChange(
  current: TerritoryRecords,
  before: TerritoryRecords,
  after: TerritoryRecords,
): TerritoryRecords {
  const territories = revertItems(current.territories, before.territories, after.territories);
  if (territories.length === 0) return NO_TERRITORY_RECORDS;
  const streets = revertItems(current.streets, before.streets, after.streets);
  const streetIds = new Set(streets.map(({ id }) => id));
  const doors = revertItems(current.doors, before.doors, after.doors).filter(({ streetId }) => streetIds.has(streetId));
  return { territories, streets, doors };
}
